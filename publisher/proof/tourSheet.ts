import type { Language } from '@core/content/language';
import type { Tour } from '@core/content/tour';
import { hoursAndMinutes } from '@core/time/duration';
import type { Guidebook } from '../guidebook/guidebook';
import type { Problem } from '../problem';
import { html } from './html';
import { noticeRemark, problemRemark } from './remarks';
import { terrainFigure } from './terrainFigure';
import { tourMap } from './tourMap';
import { printSizePt, tourTexts } from './tourTexts';
import { inMetres, proofWords } from './words';

export interface Proof {
  guidebook: Guidebook;
  tours: Tour[];
  problems: Problem[];
  /** Of the labels and problems. The texts are always shown in both languages. */
  language: Language;
}

export const baseMapFile = ({ id }: Tour): string => `maps/${id}.svg`;

export const figureTiles = (figures: [label: string, value: string | number][]) =>
  html`<dl class="figures">
    ${figures.map(
      ([label, value]) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${value}</dd>
        </div>`,
    )}
  </dl>`;

export const accessChip = ({ isFree }: Tour, language: Language) =>
  isFree
    ? html`<span class="chip free">${proofWords[language].free}</span>`
    : html`<span class="chip">Pro</span>`;

/** Everything about one tour, on one printed page. */
export function tourSheet(tour: Tour, { guidebook, problems, language }: Proof) {
  const { region, notices, landmarks, terrain } = guidebook;
  const words = proofWords[language];
  const remarks = [
    ...problems
      .filter(({ tourId }) => tourId === tour.id)
      .map((problem) => problemRemark(problem, language)),
    ...notices
      .filter(({ tourIds }) => tourIds.includes(tour.id))
      .map((notice) => noticeRemark(notice, language)),
  ];
  return html`<article class="sheet" style="--print-size:${printSizePt(tour, remarks.length)}pt">
    <header>
      <div>
        <h1>${tour.name}</h1>
        <p class="quiet">
          ${words.summit}: ${tour.summit} · id: ${tour.id}${region.sample && ` · ${words.sample}`}
        </p>
      </div>
      ${accessChip(tour, language)}
    </header>
    ${
      remarks.length > 0 &&
      html`<ul class="remarks">
        ${remarks}
      </ul>`
    }
    ${keyFigures(tour, language)}
    <div class="views">
      ${picture(tour, language)}
      <figure>
        ${tourMap(tour, landmarks, terrain && baseMapFile(tour), language)}
        <figcaption class="legend">
          <span><i class="stroke ascent"></i>${words.ascent}</span>
          <span><i class="stroke descent"></i>${words.descent}</span>
        </figcaption>
      </figure>
    </div>
    ${terrainFigure(tour, language)} ${tourTexts(tour, region.language)}
  </article>`;
}

function keyFigures(tour: Tour, language: Language) {
  const words = proofWords[language];
  return figureTiles([
    [words.summit, inMetres(tour.summitAltitudeM, language)],
    [words.climb, inMetres(tour.ascentM, language)],
    [words.ascentTime, `${hoursAndMinutes(tour.durationH)}\u00a0h`],
    [
      words.difficulty,
      words.difficulties[tour.difficulty] + (tour.grade ? ` (${tour.grade})` : ''),
    ],
    [words.aspect, words.aspects[tour.aspect]],
    [words.season, seasonInWords(tour.seasonMonths, words.locale)],
  ]);
}

function seasonInWords(months: number[], locale: string): string {
  const names = months.map((month) =>
    new Date(2000, month - 1, 15).toLocaleDateString(locale, { month: 'short' }),
  );
  const isUnbroken = months.every((month, at) => month % 12 === (months[0]! + at) % 12);
  return isUnbroken && names.length > 1 ? `${names[0]}–${names.at(-1)}` : names.join(', ') || '–';
}

function picture({ photo, summit }: Tour, language: Language) {
  const words = proofWords[language];
  if (!photo) return html`<figure><p class="picture quiet">${words.noPicture}</p></figure>`;
  return html`<figure>
    <img class="picture" src="${photo.entry}" alt="${summit}" />
    <figcaption>${photo.isDrawn ? words.drawn : photo.credit}</figcaption>
  </figure>`;
}
