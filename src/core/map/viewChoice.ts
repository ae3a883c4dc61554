/** On one bar of signal the phone counts as online, and Google's map stays blank. */
export const GOOGLE_PATIENCE_MS = 3000;

/** What the signal has done during one visit to the map. */
export interface MapVisit {
  inFront: boolean;
  /** Stays true for the visit, so that a flickering signal never swaps views back and forth. */
  signalFailed: boolean;
}

/** The same object while nothing changes. Coming to the front starts a new visit. */
export function visitAfter(visit: MapVisit, inFront: boolean, online: boolean): MapVisit {
  const signalFailed = inFront
    ? !online || (visit.inFront && visit.signalFailed)
    : visit.signalFailed;
  const same = inFront === visit.inFront && signalFailed === visit.signalFailed;
  return same ? visit : { inFront, signalFailed };
}

interface Wishes {
  slopeShading: boolean;
  preferOfflineMap: boolean;
  onTheMove: boolean;
}

export const googleWillDo = (visit: MapVisit, wishes: Wishes): boolean =>
  !(visit.signalFailed || wishes.slopeShading || wishes.preferOfflineMap || wishes.onTheMove);
