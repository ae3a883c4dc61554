import { bilingual } from '../bilingual';

export const list = bilingual({}, {});
