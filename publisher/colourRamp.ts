export type ColourStop = [at: number, red: number, green: number, blue: number];

export const RAMP_STEPS = 1024;

/** Red, green and blue at each of the equal steps from the first stop to the last, both included. */
export function colourRamp(stops: ColourStop[]): number[] {
  const [first, last] = [stops[0]![0], stops.at(-1)![0]];
  return Array.from({ length: RAMP_STEPS + 1 }, (_, step) => {
    const at = first + ((last - first) * step) / RAMP_STEPS;
    const next = stops.findIndex(([stopAt], index) => index > 0 && stopAt >= at);
    const [[fromAt, ...from], [toAt, ...to]] = [stops[next - 1]!, stops[next]!];
    return from.map(
      (value, channel) => value + ((to[channel]! - value) * (at - fromAt)) / (toAt - fromAt),
    );
  }).flat();
}
