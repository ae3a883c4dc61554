import { LANDMARK_KINDS, type Landmark } from '@core/content/landmark';
import type { Language } from '@core/content/language';
import type { Tour } from '@core/content/tour';
import type { Line } from '@core/geo/coordinates';
import { dotIn, dotsIn, frameAround, type Dot, type Frame } from '../tours/frame';
import { straightPath } from '../tours/svgPaths';
import { html } from './html';
import { inKilometres, inMetres, proofWords } from './words';

const [WIDTH, HEIGHT, MARGIN] = [1920, 1440, 170];
const NAME_SIZE = 44;
const MOST_NAMES = 10;

/** The parking is always in view: the guide must see when it lies far from the line. */
export const mapFrameOf = ({ ascentLine, descentLine, parking }: Tour): Frame =>
  frameAround([...ascentLine, ...descentLine, [parking.lat, parking.lon]], WIDTH, HEIGHT, MARGIN);

export function tourMap(
  tour: Tour,
  landmarks: Landmark[],
  base: string | null,
  language: Language,
) {
  const frame = mapFrameOf(tour);
  const pathOf = (line: Line) => straightPath(dotsIn(frame, line), 1);
  const [ascent, descent] = [pathOf(tour.ascentLine), pathOf(tour.descentLine)];
  const top = dotIn(frame, tour.ascentLine.at(-1)!);
  const parking = dotIn(frame, [tour.parking.lat, tour.parking.lon]);
  return html`<svg
    class="map"
    viewBox="0 0 ${WIDTH} ${HEIGHT}"
    font-size="${NAME_SIZE}"
    role="img"
    aria-label="${proofWords[language].map}"
  >
    ${base && html`<image href="${base}" width="${WIDTH}" height="${HEIGHT}" />`}
    <path class="halo" d="${ascent}${descent}" />
    <path class="ascent" d="${ascent}" />
    <path class="descent" d="${descent}" />
    <circle class="top" cx="${Math.round(top.x)}" cy="${Math.round(top.y)}" r="17" />
    ${placeNames(landmarks, frame, top)}
    <g class="parking" transform="translate(${Math.round(parking.x)} ${Math.round(parking.y)})">
      <path d="M0 0l16 20h18v66h-68v-66h18z" />
      <text y="69">P</text>
    </g>
    ${scaleBar(frame, language)}
  </svg>`;
}

/** The names nearest the top come first, and a name that would touch an earlier one is left out. */
function placeNames(landmarks: Landmark[], frame: Frame, top: Dot) {
  const fromTop = ({ x, y }: Dot) => Math.hypot(x - top.x, y - top.y);
  const candidates = landmarks
    .map(({ name, kind, lat, lon }) => ({
      name,
      isMinor: LANDMARK_KINDS.indexOf(kind) >= LANDMARK_KINDS.indexOf('hamlet'),
      reach: name.length * NAME_SIZE * 0.3,
      ...dotIn(frame, [lat, lon]),
    }))
    .filter(
      ({ x, y, reach }) =>
        x > reach && x < WIDTH - reach && y > 2 * NAME_SIZE && y < HEIGHT - MARGIN / 2,
    )
    .sort(
      (one, other) => Number(one.isMinor) - Number(other.isMinor) || fromTop(one) - fromTop(other),
    );
  const shown: typeof candidates = [];
  for (const next of candidates) {
    const touches = shown.some(
      ({ x, y, reach }) =>
        Math.abs(x - next.x) < reach + next.reach && Math.abs(y - next.y) < 2.5 * NAME_SIZE,
    );
    if (!touches && shown.length < MOST_NAMES) shown.push(next);
  }
  return shown.map(
    ({ name, x, y }) =>
      html`<g class="place" transform="translate(${Math.round(x)} ${Math.round(y)})">
        <circle r="7" />
        <text y="-28">${name}</text>
      </g>`,
  );
}

function scaleBar({ metresPerUnit }: Frame, language: Language) {
  const roomM = (metresPerUnit * WIDTH) / 4;
  const lengthM = [10_000, 5000, 2000, 1000, 500, 200].find((metres) => metres <= roomM) ?? 100;
  return html`<g class="scale" transform="translate(50 ${HEIGHT - 40})">
    <path d="M0-14v14h${Math.round(lengthM / metresPerUnit)}v-14" />
    <text x="16" y="-16">${(lengthM < 1000 ? inMetres : inKilometres)(lengthM, language)}</text>
  </g>`;
}
