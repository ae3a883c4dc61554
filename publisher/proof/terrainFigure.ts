import type { Language } from '@core/content/language';
import type { LegProfile, SteepGround, TourProfile } from '@core/content/terrain';
import type { Tour } from '@core/content/tour';
import { measured } from '@core/geo/measuredLine';
import { STEEPNESS_CLASSES, steepnessClass } from '@core/map/slopeClasses';
import { html } from './html';
import { inKilometres, inMetres, proofWords } from './words';

const [WIDTH, HEIGHT] = [1800, 250];
const [TOP, LOWEST, FLOOR] = [42, 196, 212];

const GENTLE = 'var(--selection)';
const UNKNOWN = 'var(--well)';

const fillFor = (slopeDeg: number | null): string =>
  slopeDeg === null ? UNKNOWN : (steepnessClass(slopeDeg)?.colour ?? GENTLE);

/** The profile of both legs, coloured by the steepness of the ground. */
export function terrainFigure(tour: Tour, language: Language) {
  const words = proofWords[language];
  if (!tour.profile) return html`<p class="card quiet">${words.noProfile}</p>`;
  const key = (fill: string, label: string) =>
    html`<span><i class="swatch" style="background:${fill}"></i>${label}</span>`;
  return html`<figure class="card">
    ${profileChart(tour, tour.profile, language)}
    <figcaption>
      <span>${steepestGround(tour.steepGround, language)}</span>
      <span class="legend">
        ${key(UNKNOWN, words.unknown)} ${key(GENTLE, words.belowSteep)}
        ${STEEPNESS_CLASSES.map(({ colour, fromDeg }) => key(colour, `${fromDeg}°`))}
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
  const label = (x: number, y: number, anchor: string, text: string) =>
    html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
  const foot = HEIGHT - 6;
  return html`<svg
    class="profile"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    font-size="27"
    role="img"
    aria-label="${words.profile}"
  >
    ${legShapes(ascent, 0, turn, yOf)} ${legShapes(descent, turn, WIDTH, yOf)}
    ${label(turn, TOP - 14, 'middle', inMetres(ascent.altitudesM.at(-1)!, language))}
    ${label(0, foot, 'start', inMetres(ascent.altitudesM[0]!, language))}
    ${label(turn / 2, foot, 'middle', `${words.ascent} ${inKilometres(upM, language)}`)}
    ${label((turn + WIDTH) / 2, foot, 'middle', `${words.descent} ${inKilometres(downM, language)}`)}
    ${label(WIDTH, foot, 'end', inMetres(descent.altitudesM.at(-1)!, language))}
  </svg>`;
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
