import { bilingual } from '../bilingual';

export const readiness = bilingual({}, {});
