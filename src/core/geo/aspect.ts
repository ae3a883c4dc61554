export const ASPECTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const aspectOf = (azimuthDeg: number): Aspect =>
  ASPECTS[((Math.round(azimuthDeg / 45) % 8) + 8) % 8]!;
