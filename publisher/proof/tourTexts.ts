import { LANGUAGES, type Language } from '@core/content/language';
import type { Tour } from '@core/content/tour';
import { sumOf } from '@core/numbers';
import { html } from './html';
import { proofWords } from './words';

const paragraphsOf = (text = ''): string[] => text.split(/\n+/).filter((line) => line.trim());

function passagesOf(tour: Tour, language: Language) {
  const words = proofWords[language];
  const { name, lat, lon, notes } = tour.parking;
  return [
    { heading: null, texts: tour.teaser },
    { heading: words.description, texts: tour.description },
    { heading: words.ascent, texts: tour.ascentText },
    { heading: words.descent, texts: tour.descentText },
    { heading: `${words.parking}: ${name} (${lat.toFixed(5)}, ${lon.toFixed(5)})`, texts: notes },
  ].map(({ heading, texts }) => ({ heading, paragraphs: paragraphsOf(texts[language]) }));
}

const isWrittenIn = (tour: Tour, language: Language): boolean =>
  passagesOf(tour, language).some(({ paragraphs }) => paragraphs.length > 0);

/** Both languages side by side, the book's own first. */
export function tourTexts(tour: Tour, bookLanguage: Language) {
  const languages = [...new Set([bookLanguage, ...LANGUAGES])];
  return html`<div class="texts">${languages.map((language) => column(tour, language))}</div>`;
}

function column(tour: Tour, language: Language) {
  const words = proofWords[language];
  if (!isWrittenIn(tour, language))
    return html`<p class="quiet" lang="${language}">${words.noTexts}</p>`;
  const passages = passagesOf(tour, language).map(({ heading, paragraphs }) => [
    heading && html`<h3>${heading}</h3>`,
    paragraphs.map((paragraph) => html`<p>${paragraph}</p>`),
    paragraphs.length === 0 && html`<p class="quiet">${words.noText}</p>`,
  ]);
  return html`<section class="card" lang="${language}">
    <h2 class="label">${words.languageName}</h2>
    ${passages}
  </section>`;
}

/** A4, inside the margins. */
const PAGE_PT = { width: 527, height: 773 };
const PRINT_SIZES_PT = [9, 8.5, 8, 7.5, 7, 6.5, 6];
/** Heights and widths in the stylesheet, in multiples of the text size. */
const EM = { aboveTexts: 48, line: 1.35, letter: 0.48, passage: 0.6, remark: 3.6, gutter: 2 };

/** The largest text size at which the tour fits one page. Past the smallest, it runs on. */
export function printSizePt(tour: Tour, remarkCount: number): number {
  const columns = LANGUAGES.filter((language) => isWrittenIn(tour, language));
  const fits = (sizePt: number) => {
    const lettersPerLine = (PAGE_PT.width / sizePt / columns.length - EM.gutter) / EM.letter;
    const heightEm = (text: string | null) =>
      Math.ceil((text?.length ?? 1) / lettersPerLine) * EM.line;
    const columnEm = (language: Language) =>
      sumOf(
        passagesOf(tour, language).flatMap(({ heading, paragraphs }) => [
          EM.passage,
          heightEm(heading),
          ...paragraphs.map(heightEm),
        ]),
      );
    const pageEm = EM.aboveTexts + remarkCount * EM.remark + Math.max(...columns.map(columnEm));
    return pageEm * sizePt <= PAGE_PT.height;
  };
  return PRINT_SIZES_PT.find(fits) ?? PRINT_SIZES_PT.at(-1)!;
}
