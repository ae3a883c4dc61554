import type { TestServer } from './testServer';

/** Serves two free and twenty Pro tours with no map, for tests that need no long download. */
export async function publishShortEdition(server: TestServer): Promise<void> {
  await server.publish((edition) => {
    const first = (count: number, isFree: boolean) =>
      edition.tours.filter(({ tour }) => tour.isFree === isFree).slice(0, count);
    return { ...edition, tours: [...first(2, true), ...first(20, false)], notices: [], map: null };
  });
}
