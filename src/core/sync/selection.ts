import * as z from 'zod/mini';
import { tourPartOf, type ArchiveKind } from '../content/archive';

/** What the user wants on the phone: everything or, after deleting it, the tours opened since. */
export const selectionSchema = z.union([z.literal('everything'), z.array(z.string())]);
export type Selection = z.infer<typeof selectionSchema>;

export const wantsArchive = (selection: Selection, kind: ArchiveKind): boolean =>
  selection === 'everything' || kind === 'free' || (kind === 'pro' && selection.length > 0);

/** The list and the names of places are always kept. */
export function wantsEntry(selection: Selection, name: string): boolean {
  if (selection === 'everything') return true;
  const entry = tourPartOf(name);
  return !entry || entry.part === 'card' || selection.includes(entry.tourId);
}

export const selectingTour = (selection: Selection, tourId: string): Selection =>
  selection === 'everything' || selection.includes(tourId) ? selection : [...selection, tourId];
