import type { Favourite } from '@core/content/favourite';
import type { Sql } from './database/sql';

export const readFavourites = (sql: Sql): Promise<Favourite[]> =>
  sql.all<Favourite>(
    `SELECT tour_id AS tourId, added_at AS addedAt, seen_revision AS seenRevision
     FROM favourites WHERE date(added_at) IS NOT NULL ORDER BY rowid`,
  );

export const saveFavourite = (sql: Sql, { tourId, addedAt, seenRevision }: Favourite) =>
  sql.run(
    `INSERT INTO favourites (tour_id, added_at, seen_revision) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET added_at = excluded.added_at, seen_revision = excluded.seen_revision`,
    [tourId, addedAt, seenRevision],
  );

export const deleteFavourite = (sql: Sql, tourId: string) =>
  sql.run('DELETE FROM favourites WHERE tour_id = ?', [tourId]);

export const keepFavouritesOf = (sql: Sql, tourIds: string[]) =>
  sql.run('DELETE FROM favourites WHERE tour_id NOT IN (SELECT value FROM json_each(?))', [
    JSON.stringify(tourIds),
  ]);
