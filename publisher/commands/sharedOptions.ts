import { InvalidArgumentError, Option } from 'commander';
import type { Language } from '@core/content/language';

const CONTENT_FOLDER = {
  de: 'Der Inhaltsordner, den der Server ausliefert',
  en: 'The content folder that the server serves',
};
const ALLOW_REMOVALS = {
  de: 'Erlaubt, Touren zu entfernen. Sie verschwinden auch aus allen Favoriten',
  en: "Allow tours to be removed. They also vanish from everyone's favourites",
};

export const GUIDEBOOK_FOLDER = {
  de: 'Der Ordner mit guidebook.json',
  en: 'The folder that holds guidebook.json',
};

export const contentFolderOption = (language: Language) =>
  new Option('--out <dir>', CONTENT_FOLDER[language]).makeOptionMandatory();

export const allowRemovalsOption = (language: Language) =>
  new Option('--allow-removals', ALLOW_REMOVALS[language]);

export function wholeNumberArgument(typed: string): number {
  if (!/^\d+$/.test(typed)) throw new InvalidArgumentError('It must be a whole number.');
  return Number(typed);
}
