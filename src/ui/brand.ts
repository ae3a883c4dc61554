/** Firnspur's mark in a square of 100: a peak with a skin track climbing it in kick turns. */
export const markPaths = {
  peak: 'M4 84 28 46l8 10L56 16l40 68z',
  track: 'M34 77l36-8-24-10 17-8-10-8 3-9',
  trackWidth: 5,
};
