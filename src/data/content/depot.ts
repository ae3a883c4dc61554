import type { Services } from '@core/services/services';
import type { GiveWay } from '@core/sync/pacing';
import type { Database } from '../database/database';

/** Where the phone keeps content, and what it takes to work there. It has no network. */
export interface Depot extends Pick<Services, 'files' | 'sha256'> {
  database: Database;
  giveWay: GiveWay;
}
