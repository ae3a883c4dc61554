import type { Favourite } from '@core/content/favourite';
import { deleteFavourite, readFavourites, saveFavourite } from '@data/favourites';
import { createStore, useStore } from 'zustand';
import { shallow } from 'zustand/shallow';
import { useListedTour } from './content/catalogue';
import { contentOf } from './content/contentStore';
import { databaseOf } from './database';
import { oncePerApp, useServices } from './services';

interface Favourites {
  newestFirst: readonly Favourite[];
  byTour: ReadonlyMap<string, Favourite>;
  tourIds: ReadonlySet<string>;
}

interface Edit {
  tourId: string;
  favourite: Favourite | null;
}

const NO_IDS: ReadonlySet<string> = new Set();

function applyEdit(favourites: Map<string, Favourite>, { tourId, favourite }: Edit): void {
  if (favourite) favourites.set(tourId, favourite);
  else favourites.delete(tourId);
}

/** An edit shows at once, and is taken back if it cannot be saved. */
export const favouritesOf = oncePerApp((services) => {
  const database = databaseOf(services);
  const content = contentOf(services).store;
  const store = createStore<Favourites>(() => ({
    newestFirst: [],
    byTour: new Map(),
    tourIds: NO_IDS,
  }));
  let saved = new Map<string, Favourite>();
  const unsaved = new Set<Edit>();
  const revisionOf = (tourId: string) => content.getState().listedById.get(tourId)?.card.revision;

  function show(): void {
    const byTour = new Map(saved);
    for (const edit of unsaved) applyEdit(byTour, edit);
    for (const tourId of byTour.keys()) if (revisionOf(tourId) === undefined) byTour.delete(tourId);
    const newestFirst = [...byTour.values()]
      .reverse()
      .sort((one, other) => Date.parse(other.addedAt) - Date.parse(one.addedAt));
    const before = store.getState().tourIds;
    const tourIds = new Set(byTour.keys());
    store.setState({ newestFirst, byTour, tourIds: shallow(before, tourIds) ? before : tourIds });
  }

  content.subscribe((now, before) => {
    if (now.listedById !== before.listedById) show();
  });

  async function change(tourId: string, favourite: Favourite | null): Promise<void> {
    const edit = { tourId, favourite };
    unsaved.add(edit);
    show();
    try {
      await (favourite ? saveFavourite(database, favourite) : deleteFavourite(database, tourId));
      applyEdit(saved, edit);
      unsaved.delete(edit);
    } catch (error) {
      unsaved.delete(edit);
      show();
      throw error;
    }
  }

  const actions = {
    remove: (tourId: string) => change(tourId, null),
    putBack: (favourite: Favourite) => change(favourite.tourId, favourite),
    async toggle(tourId: string): Promise<void> {
      const seenRevision = revisionOf(tourId);
      if (seenRevision === undefined) return;
      const addedAt = new Date(services.clock.now()).toISOString();
      const isStarred = store.getState().byTour.has(tourId);
      await change(tourId, isStarred ? null : { tourId, addedAt, seenRevision });
    },
    /** If it cannot be saved, the tour merely stays marked as changed. */
    async markOpened(tourId: string): Promise<void> {
      const favourite = store.getState().byTour.get(tourId);
      const seenRevision = revisionOf(tourId) ?? '';
      if (!favourite || favourite.seenRevision === seenRevision) return;
      await change(tourId, { ...favourite, seenRevision }).catch(() => {});
    },
  };

  async function load(): Promise<void> {
    const favourites = await readFavourites(database);
    saved = new Map(favourites.map((favourite) => [favourite.tourId, favourite]));
    show();
  }

  return { store, actions, load };
});

const useFavouritesStore = () => favouritesOf(useServices()).store;

export const useFavourites = (): readonly Favourite[] =>
  useStore(useFavouritesStore(), ({ newestFirst }) => newestFirst);

/** A caller that does not want them just now is not rendered again when a star changes. */
export const useFavouriteIds = (wanted = true): ReadonlySet<string> =>
  useStore(useFavouritesStore(), ({ tourIds }) => (wanted ? tourIds : NO_IDS));

export const useIsFavourite = (tourId: string): boolean =>
  useStore(useFavouritesStore(), ({ byTour }) => byTour.has(tourId));

/** A favourite that the guide has changed since it was last opened. */
export function useFavouriteChanged(tourId: string): boolean {
  const revision = useListedTour(tourId)?.card.revision;
  return useStore(
    useFavouritesStore(),
    ({ byTour }) => (byTour.get(tourId)?.seenRevision ?? revision) !== revision,
  );
}

export const useFavouriteActions = () => favouritesOf(useServices()).actions;
