import { bilingual } from '../bilingual';

export const emergency = bilingual({}, {});
