import { bilingual } from '../bilingual';

export const conditions = bilingual({}, {});
