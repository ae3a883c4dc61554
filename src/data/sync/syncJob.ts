import type { CatalogueManifest } from '@core/content/manifest';
import type { Selection } from '@core/sync/selection';
import type { SyncProgress } from '@core/sync/status';
import type { Depot } from '../content/depot';
import type { ServerLink } from './serverLink';

/** A subscriber's claim to the Pro archive. */
export interface ProClaim {
  receipt: string;
  /** The server is then asked even if nothing is missing, since only it can lift a refusal. */
  wasRefused: boolean;
  onVerdict(verdict: 'accepted' | 'refused'): Promise<void>;
}

/** One attempt to bring the phone to a manifest. */
export interface SyncJob {
  depot: Depot;
  link: ServerLink;
  manifest: CatalogueManifest;
  selection: Selection;
  proClaim: ProClaim | null;
  onProgress(progress: SyncProgress): void;
  onInstalling(): void;
  /** Content has changed. The old files stay until this resolves. */
  onInstalled(): Promise<void>;
}
