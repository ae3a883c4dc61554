import { damageIn } from '../sync/failure';
import { entryNames, tourPartOf, type IndexEntry } from './archive';
import type { CatalogueManifest } from './manifest';

const namesOf = (entries: readonly IndexEntry[]) => new Set(entries.map(({ name }) => name));

/**
 * Throws unless the archives hold exactly the manifest's tours. The Pro index is null for a user
 * who may not read it.
 */
export function checkCoverage(
  { tourIds }: CatalogueManifest,
  freeIndex: readonly IndexEntry[],
  proIndex: readonly IndexEntry[] | null,
): void {
  const free = namesOf(freeIndex);
  const pro = proIndex && namesOf(proIndex);
  for (const id of tourIds) {
    const card = entryNames.card(id);
    const tour = entryNames.tour(id);
    if (!free.has(card)) throw damageIn(card, 'the free archive lacks it');
    if (pro?.has(tour) === free.has(tour)) throw damageIn(tour, 'exactly one archive must hold it');
  }

  const listed = new Set(tourIds);
  for (const { name } of freeIndex.concat(proIndex ?? [])) {
    const tourId = tourPartOf(name)?.tourId;
    if (tourId && !listed.has(tourId)) throw damageIn(name, 'the manifest does not list its tour');
  }
}
