import { bilingual } from '../bilingual';

export const bulletin = bilingual({}, {});
