export type SyncFailure =
  | { kind: 'offline' }
  /** Cut, stalled or unreachable, although the phone reports a network. */
  | { kind: 'connection' }
  /** A web page answered in the server's place, as a Wi-Fi login does. */
  | { kind: 'portal' }
  | { kind: 'server'; status: number }
  /** The server did not accept the receipt. */
  | { kind: 'refused' }
  | { kind: 'appTooOld' }
  | { kind: 'damaged'; file: string }
  | { kind: 'noSpace'; neededBytes: number; freeBytes: number }
  | { kind: 'storage' };

/** Screens word the failure. The message is for developers. */
export class SyncError extends Error {
  readonly failure: SyncFailure;

  constructor(failure: SyncFailure, message: string = failure.kind) {
    super(message);
    this.failure = failure;
  }
}

export const damageIn = (file: string, detail: string): SyncError =>
  new SyncError({ kind: 'damaged', file }, `${file}: ${detail}`);

/** Requests and readers throw a SyncError, so anything else came from the disk or the database. */
export const failureOf = (error: unknown): SyncFailure =>
  error instanceof SyncError ? error.failure : { kind: 'storage' };

/** These can end with no word from the system, which counts the phone as online throughout. */
export const isPassing = ({ kind }: SyncFailure): boolean =>
  kind === 'connection' || kind === 'portal' || kind === 'server';
