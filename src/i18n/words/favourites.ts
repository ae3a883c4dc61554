import { bilingual } from '../bilingual';

export const favourites = bilingual({}, {});
