import { bilingual } from '../bilingual';

export const follow = bilingual({}, {});
