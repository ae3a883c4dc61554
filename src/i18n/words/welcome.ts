import { bilingual } from '../bilingual';

export const welcome = bilingual({}, {});
