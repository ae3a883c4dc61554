const WMO_CODES = {
  clear: [0],
  mainlyClear: [1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingRain: [56, 57, 66, 67],
  rain: [61, 63],
  heavyRain: [65],
  lightSnow: [71, 77],
  snow: [73],
  heavySnow: [75],
  rainShowers: [80, 81, 82],
  snowShowers: [85, 86],
  thunder: [95, 96, 97, 99],
};
export type Sky = keyof typeof WMO_CODES;

const skies = new Map<number | null, Sky>(
  Object.entries(WMO_CODES).flatMap(([sky, codes]) => codes.map((code) => [code, sky as Sky])),
);

/** Null for a missing or unknown code. */
export const skyOf = (code: number | null): Sky | null => skies.get(code) ?? null;
