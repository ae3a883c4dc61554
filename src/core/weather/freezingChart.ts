import type { WeatherDay } from './forecast';

/** Room above and below all that is drawn, as a share of its span. Labels sit in it. */
const MARGIN = 0.2;
const LEAST_SPAN_M = 500;

/**
 * Lays out the hourly freezing level, with an equal width for each day, on a scale that also
 * holds the marked altitudes. Null where no hour is known. A missing hour leaves a gap.
 */
export function layOutFreezingLevel(
  days: WeatherDay[],
  marksM: number[],
  { width, height }: { width: number; height: number },
) {
  const hours = days.flatMap((day) => day.freezingLevelsM);
  const known = hours.filter((level) => level !== null);
  if (known.length === 0) return null;

  const bottomM = Math.min(...known, ...marksM);
  const spanM = Math.max(Math.max(...known, ...marksM) - bottomM, LEAST_SPAN_M);
  const xOf = (hour: number) => ((width * hour) / (hours.length - 1)).toFixed(1);
  const yOf = (altitudeM: number) =>
    height * (1 - ((altitudeM - bottomM) / spanM + MARGIN) / (1 + 2 * MARGIN));

  let line = '';
  let frost = '';
  hours.forEach((level, hour) => {
    if (level === null) return;
    const point = `${xOf(hour)},${yOf(level).toFixed(1)}`;
    const opens = typeof hours[hour - 1] !== 'number';
    const closes = typeof hours[hour + 1] !== 'number';
    line += `${opens ? 'M' : 'L'}${point}`;
    frost += `${opens ? `M${xOf(hour)},0` : ''}L${point}${closes ? 'V0Z' : ''}`;
  });
  return { line, frost, yOf, lowestM: Math.min(...known), highestM: Math.max(...known) };
}
