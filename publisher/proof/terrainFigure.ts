import type { Language } from '@core/content/language';
import type { LegProfile, SteepGround, TourProfile } from '@core/content/terrain';
import type { Tour } from '@core/content/tour';
import { measured } from '@core/geo/measuredLine';
import { STEEPNESS_CLASSES, steepnessClass } from '@core/map/slopeClasses';
import { html } from './html';
import { inKilometres, inMetres, proofWords } from './words';

const WIDTH = 1800;
const [TOP, LOWEST, FLOOR] = [3, 154, 170];

/** The blue of snow in shade: green would turn the classes into a traffic light. */
const GENTLE = 'color-mix(in srgb, var(--cold) 18%, white)';
const UNKNOWN = 'url(#hatch)';

/** Once in each page. */
export const hatchPattern = html`<svg width="0" height="0" aria-hidden="true">
  <pattern
    id="hatch"
    width="9"
    height="9"
    patternUnits="userSpaceOnUse"
    patternTransform="rotate(45)"
  >
    <rect width="2" height="9" />
  </pattern>
</svg>`;

const fillFor = (slopeDeg: number | null): string =>
  slopeDeg === null ? UNKNOWN : (steepnessClass(slopeDeg)?.colour ?? GENTLE);

/** The profile of both legs, coloured by the steepness of the ground. */
export function terrainFigure(tour: Tour, language: Language) {
  const words = proofWords[language];
  if (!tour.profile) return html`<p class="card quiet">${words.noProfile}</p>`;
  const key = (fill: string, label: string) =>
    html`<span
      ><svg class="swatch" viewBox="0 0 24 24" aria-hidden="true">
        <rect width="24" height="24" style="fill:${fill}" /></svg
      >${label}</span
    >`;
  const { ascent, descent } = tour.profile;
  const knowsSlopes = [...ascent.slopesDeg, ...descent.slopesDeg].some((deg) => deg !== null);
  const classKeys = STEEPNESS_CLASSES.map(({ colour, fromDeg }) => key(colour, `${fromDeg}°`));
  return html`<figure class="card">
    ${profileChart(tour, tour.profile, language)}
    <figcaption>
      <span>${steepestGround(tour.steepGround, language)}</span>
      <span class="legend">
        ${key(UNKNOWN, words.unknown)} ${knowsSlopes && [key(GENTLE, words.belowSteep), classKeys]}
      </span>
    </figcaption>
  </figure>`;
}

function profileChart(tour: Tour, { ascent, descent }: TourProfile, language: Language) {
  const words = proofWords[language];
  const [upM, downM] = [measured(tour.ascentLine).lengthM, measured(tour.descentLine).lengthM];
  const turn = Math.round((WIDTH * upM) / (upM + downM));
  const altitudesM = [...ascent.altitudesM, ...descent.altitudesM];
  const [lowM, highM] = [Math.min(...altitudesM), Math.max(...altitudesM)];
  const yOf = (altitudeM: number) =>
    LOWEST - ((LOWEST - TOP) * (altitudeM - lowM)) / (highM - lowM || 1);
  return html`<div class="profile" style="--turn:${(100 * turn) / WIDTH}%">
    <b>${inMetres(ascent.altitudesM.at(-1)!, language)}</b>
    <svg
      viewBox="0 0 ${WIDTH} ${FLOOR}"
      preserveAspectRatio="none"
      role="img"
      aria-label="${words.profile}"
    >
      ${legShapes(ascent, 0, turn, yOf)} ${legShapes(descent, turn, WIDTH, yOf)}
    </svg>
    <p>
      <span
        ><b>${inMetres(ascent.altitudesM[0]!, language)}</b> · ${words.ascent}
        ${inKilometres(upM, language)}</span
      >
      <span
        >${words.descent} ${inKilometres(downM, language)} ·
        <b>${inMetres(descent.altitudesM.at(-1)!, language)}</b></span
      >
    </p>
  </div>`;
}

function legShapes(
  { altitudesM, slopesDeg }: LegProfile,
  left: number,
  right: number,
  yOf: (altitudeM: number) => number,
) {
  const last = altitudesM.length - 1;
  const xOf = (at: number) => (left + ((right - left) * at) / last).toFixed(1);
  const points = altitudesM.map((altitudeM, at) => `${xOf(at)} ${yOf(altitudeM).toFixed(1)}`);
  const fills = slopesDeg.map(fillFor);
  const starts = fills.flatMap((fill, at) => (fill === fills[at - 1] ? [] : [at]));
  const areas = starts.map((from, run) => {
    const ridge = points.slice(from, (starts[run + 1] ?? last) + 1).join(' ');
    return html`<path d="M${xOf(from)} ${FLOOR}L${ridge}V${FLOOR}z" style="fill:${fills[from]}" />`;
  });
  return [areas, html`<path class="ridge" d="M${points.join(' ')}" />`];
}

function steepestGround(steepGround: SteepGround | null, language: Language): string {
  const words = proofWords[language];
  if (!steepGround) return words.steepUnknown;
  const heading = words.steepWithin(inMetres(steepGround.corridorM, language));
  const [steepest] = steepGround.sections.toSorted((one, other) => other.slopeDeg - one.slopeDeg);
  if (!steepest) return `${heading}: ${words.belowSteep}`;
  const { slopeDeg, aspect, lowestM, highestM } = steepest;
  const band = `${lowestM.toLocaleString(language)}–${inMetres(highestM, language)}`;
  return `${heading}: ${slopeDeg}°, ${words.aspects[aspect]}, ${band}`;
}
