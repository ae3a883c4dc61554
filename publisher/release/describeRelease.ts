import { chooseText, type Language } from '@core/content/language';
import type { Notice } from '@core/content/notice';
import { oneLine, type Words } from '../problem';
import type { Release } from './addVersion';
import type { TourLabel, VersionChanges } from './changes';

const MOST_NAMES = 5;

const HEADINGS = {
  added: { de: 'Neue Touren', en: 'New tours' },
  revised: { de: 'Geänderte Touren', en: 'Changed tours' },
  touched: {
    de: 'Nur Bild, Gelände oder frei/Pro geändert',
    en: 'Only picture, terrain or free/Pro changed',
  },
  removed: { de: 'Entfernte Touren', en: 'Removed tours' },
  noticesAdded: { de: 'Neuer Hinweis', en: 'New notice' },
  noticesRemoved: { de: 'Entfernter Hinweis', en: 'Removed notice' },
  region: { de: 'Angaben zur Region geändert', en: "The region's details changed" },
  places: { de: 'Ortsnamen geändert', en: 'Place names changed' },
  map: { de: 'Karte geändert', en: 'The map changed' },
} satisfies Record<string, Words>;

export function sizeInWords(bytes: number, language: Language): string {
  if (bytes < 999_000) return `${Math.ceil(bytes / 1000)} KB`;
  return `${(bytes / 1e6).toLocaleString(language, { maximumFractionDigits: 1 })} MB`;
}

/** What changed, and what it costs a phone to download. */
export function describeRelease(
  { version, archives }: Release['manifest'],
  changes: VersionChanges,
  language: Language,
): string {
  const cost = (heading: Words, { manifest, free, pro, map }: VersionChanges['downloadBytes']) => {
    const freeSize = sizeInWords(manifest + free + map, language);
    const proSize = sizeInWords(manifest + free + map + pro, language);
    return `${heading[language]}: ${freeSize}, ${{ de: 'mit', en: 'with' }[language]} Pro ${proSize}`;
  };
  const update = cost(
    { de: 'Update auf dem Handy', en: 'Update on a phone' },
    changes.downloadBytes,
  );
  const whole = cost(
    { de: 'Erster Download', en: 'First download' },
    {
      ...changes.downloadBytes,
      free: archives.free.bytes,
      pro: archives.pro.bytes,
      map: archives.map?.bytes ?? 0,
    },
  );
  const changedParts = (['region', 'places', 'map'] as const)
    .filter((part) => changes.parts[part])
    .map((part) => `  ${HEADINGS[part][language]}`);
  return [
    ...changeLines(changes, language),
    ...(version > 1 ? [...changedParts, update] : []),
    whole,
  ].join('\n');
}

function changeLines(changes: VersionChanges, language: Language): string[] {
  const tourLines = (['added', 'revised', 'touched', 'removed'] as const)
    .filter((kind) => changes[kind].length > 0)
    .map(
      (kind) => `${HEADINGS[kind][language]} (${changes[kind].length}): ${names(changes[kind])}`,
    );
  const noticeLines = (['noticesAdded', 'noticesRemoved'] as const).flatMap((kind) =>
    changes[kind].map((notice) => `${HEADINGS[kind][language]}: ${gist(notice, language)}`),
  );
  return [...tourLines, ...noticeLines].map((line) => `  ${oneLine(line)}`);
}

const shortList = (items: string[]): string =>
  items.slice(0, MOST_NAMES).join(', ') + (items.length > MOST_NAMES ? ', …' : '');

const names = (tours: TourLabel[]): string => shortList(tours.map(({ name }) => name));

const gist = ({ text, tourIds }: Notice, language: Language): string =>
  `${chooseText(text, language).text} (${shortList(tourIds)})`;
