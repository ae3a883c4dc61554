import { bilingual } from '../bilingual';

export const favourites = bilingual(
  {
    star: 'Favourite: {{name}}',
    added: 'Added {{date}}',
    changed: 'Changed since you last opened it',
    remove: 'Remove',
    removeNamed: 'Remove from favourites: {{name}}',
    removed: 'Removed {{name}}',
    undo: 'Undo',
    swipeHint: 'Swipe left or tap the star to remove a tour.',
    empty: 'No favourites yet – tap the star on a tour',
    browse: 'Browse tours',
  },
  {
    star: 'Favorit: {{name}}',
    added: 'Gemerkt am {{date}}',
    changed: 'Seit dem letzten Öffnen geändert',
    remove: 'Entfernen',
    removeNamed: 'Aus den Favoriten entfernen: {{name}}',
    removed: '{{name}} entfernt',
    undo: 'Rückgängig',
    swipeHint: 'Zum Entfernen nach links wischen oder auf den Stern tippen.',
    empty: 'Noch keine Favoriten – tipp bei einer Tour auf den Stern',
    browse: 'Touren ansehen',
  },
);
