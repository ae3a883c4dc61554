import { pacedBy } from '@core/sync/pacing';
import type { Depot } from '@data/content/depot';
import { queuedDatabase } from '@data/database/database';
import { oncePerApp } from './services';

export const databaseOf = oncePerApp(queuedDatabase);

export const depotOf = oncePerApp((services): Depot => ({
  database: databaseOf(services),
  files: services.files,
  sha256: services.sha256,
  giveWay: pacedBy(services.clock),
}));
