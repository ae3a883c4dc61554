/** The classes and colours that Alpine slope maps share, gentlest first. */
export const STEEPNESS_CLASSES = [
  { fromDeg: 30, colour: '#F2E50A' },
  { fromDeg: 35, colour: '#F46F24' },
  { fromDeg: 40, colour: '#DE055B' },
  { fromDeg: 45, colour: '#C889BB' },
] as const;

export const STEEP_FROM_DEG = STEEPNESS_CLASSES[0].fromDeg;

/** Undefined below 30°. */
export const steepnessClass = (slopeDeg: number) =>
  STEEPNESS_CLASSES.findLast(({ fromDeg }) => slopeDeg >= fromDeg);
