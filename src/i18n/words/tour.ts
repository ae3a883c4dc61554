import { bilingual } from '../bilingual';

export const tour = bilingual({}, {});
