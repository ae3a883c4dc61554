import type { SqlConnection } from '@core/services/storage';
import { atomically } from './sql';

/** Append only: a database's `user_version` counts the steps that it has had. */
const SCHEMA_STEPS = [
  `-- Deleting tours then gives their space back.
   PRAGMA auto_vacuum = FULL;

   CREATE TABLE records (key TEXT PRIMARY KEY, body TEXT NOT NULL);

   CREATE TABLE favourites (
     tour_id TEXT PRIMARY KEY,
     added_at TEXT NOT NULL,
     seen_revision TEXT NOT NULL
   );

   CREATE TABLE forecasts (
     key TEXT,
     altitude_m INTEGER,
     fetched_at TEXT,
     body TEXT,
     PRIMARY KEY (key, altitude_m)
   );

   -- Narrow, because every start reads all of it.
   CREATE TABLE listings (
     source TEXT,
     tour_id TEXT,
     archive TEXT NOT NULL,
     stamp TEXT,
     search TEXT NOT NULL,
     summary TEXT NOT NULL,
     PRIMARY KEY (source, tour_id)
   ) WITHOUT ROWID;

   CREATE TABLE tours (
     source TEXT,
     tour_id TEXT,
     updated_at TEXT NOT NULL,
     photo_sha256 TEXT,
     sketch TEXT NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (source, tour_id)
   );`,
];

export async function migrate(connection: SqlConnection): Promise<void> {
  const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version');
  for (let done = row?.user_version ?? 0; done < SCHEMA_STEPS.length; done++) {
    const step = `${SCHEMA_STEPS[done]} PRAGMA user_version = ${done + 1};`;
    await atomically(connection, () => connection.exec(step));
  }
}
