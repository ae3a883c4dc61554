export interface Favourite {
  tourId: string;
  addedAt: string;
  /** The tour's revision when it was starred or last opened. */
  seenRevision: string;
}
