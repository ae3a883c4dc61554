import { chooseText } from '@core/content/language';
import { SKETCH_SIDE, type Tour } from '@core/content/tour';
import { isError, LEVEL_NAMES } from '../problem';
import { html, type Markup } from './html';
import { problemRemark } from './remarks';
import { hatchPattern } from './terrainFigure';
import { accessChip, figureTiles, type Proof } from './tourSheet';
import { inMetres, proofWords } from './words';

export const PROOF_FILES = { index: 'index.html', book: 'book.html', styles: 'proof.css' };

/** Prefixed, so that a tour may be called "index". */
export const tourFile = ({ id }: Tour): string => `tour-${id}.html`;

const bookTitle = ({ guidebook, language }: Proof) =>
  chooseText(guidebook.region.name, language).text;

const wholePage = ({ guidebook, language }: Proof, title: string, body: Markup): string =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · ${proofWords[language].proof}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${PROOF_FILES.styles}" />
      </head>
      <body>
        ${hatchPattern} ${body}
        <footer class="quiet">${guidebook.region.credits.join(' · ')}</footer>
      </body>
    </html>`.source;

const homeLink = ({ language }: Proof) =>
  html`<a class="home" href="${PROOF_FILES.index}">${proofWords[language].allTours}</a>`;

export function tourPage(proof: Proof, at: number, sheet: Markup): string {
  const [previous, next] = [proof.tours[at - 1], proof.tours[at + 1]];
  const body = html`<nav>
      ${homeLink(proof)}
      ${previous && html`<a rel="prev" href="${tourFile(previous)}">‹ ${previous.name}</a>`}
      ${next && html`<a rel="next" href="${tourFile(next)}">${next.name} ›</a>`}
    </nav>
    <main>${sheet}</main>`;
  return wholePage(proof, proof.tours[at]!.name, body);
}

export const bookPage = (proof: Proof, sheets: Markup[]): string =>
  wholePage(
    proof,
    bookTitle(proof),
    html`<nav>${homeLink(proof)}</nav>
      <main>${sheets}</main>`,
  );

export function indexPage(proof: Proof): string {
  const { guidebook, tours, problems, language } = proof;
  const words = proofWords[language];
  const errorCount = problems.filter(isError).length;
  const body = html`<main class="overview">
    <header>
      <div>
        <p class="label">Firnspur · ${words.proof}</p>
        <h1>${bookTitle(proof)}</h1>
        <p class="quiet">${guidebook.region.sample && `${words.sample}. `}${words.keepPrivate}</p>
      </div>
      <a class="button" href="${PROOF_FILES.book}">${words.wholeBook}</a>
    </header>
    ${figureTiles([
      [words.tours, tours.length],
      [words.free, tours.filter(({ isFree }) => isFree).length],
      [words.errors, errorCount],
      [words.warnings, problems.length - errorCount],
    ])}
    <h2>${words.problems}</h2>
    ${errorCount > 0 && html`<p>${words.leftOut}</p>`}
    ${problems.length > 0 ? allProblems(proof) : html`<p class="quiet">${words.noProblems}</p>`}
    <h2>${words.tours}</h2>
    <ol class="rows">
      ${tours.map((tour) => tourRow(tour, proof))}
    </ol>
  </main>`;
  return wholePage(proof, bookTitle(proof), body);
}

function allProblems({ tours, problems, language }: Proof) {
  const errorsFirst = problems.toSorted(
    (one, other) => Number(isError(other)) - Number(isError(one)),
  );
  const remarks = errorsFirst.map((problem) => {
    const tour = tours.find(({ id }) => id === problem.tourId);
    return problemRemark(
      problem,
      language,
      tour && html`<a href="${tourFile(tour)}">${tour.name}</a>:`,
    );
  });
  return html`<ul class="remarks">
    ${remarks}
  </ul>`;
}

function tourRow(tour: Tour, { problems, language }: Proof) {
  const words = proofWords[language];
  const levels = new Set(
    problems.filter(({ tourId }) => tourId === tour.id).map(({ level }) => level),
  );
  const figures = [
    inMetres(tour.summitAltitudeM, language),
    `+${inMetres(tour.ascentM, language)}`,
    words.difficulties[tour.difficulty],
    words.aspects[tour.aspect],
  ];
  return html`<li>
    <a href="${tourFile(tour)}">
      <svg class="sketch" viewBox="0 0 ${SKETCH_SIDE} ${SKETCH_SIDE}" aria-hidden="true">
        <path d="${tour.sketch.contours}" />
        <path class="route" d="${tour.sketch.route}" />
      </svg>
      <span class="name"><b>${tour.name}</b><small>${figures.join(' · ')}</small></span>
      ${[...levels].map((level) => html`<span class="chip ${level}">${LEVEL_NAMES[level][language]}</span>`)}
      ${accessChip(tour, language)}
    </a>
  </li>`;
}
