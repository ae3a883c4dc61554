import { bilingual } from '../bilingual';

export const download = bilingual({}, {});
