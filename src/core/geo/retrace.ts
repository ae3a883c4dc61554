import type { Line } from './coordinates';

/** Whether the descent is exactly the ascent, backwards. */
export const retracesAscent = ({
  ascentLine,
  descentLine,
}: {
  ascentLine: Line;
  descentLine: Line;
}) =>
  ascentLine.length === descentLine.length &&
  ascentLine.every(([lat, lon], at) => {
    const twin = descentLine[descentLine.length - 1 - at]!;
    return twin[0] === lat && twin[1] === lon;
  });
