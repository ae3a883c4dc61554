import { LANGUAGES, type Language } from '@core/content/language';
import type { Notice } from '@core/content/notice';
import { LEVEL_NAMES, problemPlace, type Problem } from '../problem';
import { html, type Markup } from './html';
import { proofWords } from './words';

export const problemRemark = (problem: Problem, language: Language, link?: Markup) =>
  html`<li class="${problem.level}">
    <b>${LEVEL_NAMES[problem.level][language]}</b> ${link} ${problem.message[language]}
    <small>(${problemPlace(problem, language)})</small>
  </li>`;

export function noticeRemark(
  { kind, binding, from, to, yearly, text }: Notice,
  language: Language,
) {
  const words = proofWords[language];
  const day = (date: string) =>
    new Date(date).toLocaleDateString(words.locale, {
      day: 'numeric',
      month: 'short',
      year: yearly ? undefined : 'numeric',
      timeZone: 'UTC',
    });
  const terms = [
    binding ? words.binding : words.advisory,
    from && `${words.from} ${day(from)}`,
    to && `${words.until} ${day(to)}`,
    yearly && words.yearly,
  ];
  return html`<li class="notice">
    <b>${words.notices[kind]}</b> ${LANGUAGES.flatMap((written) => text[written] || []).join(' / ')}
    <small>(${terms.filter(Boolean).join(', ')})</small>
  </li>`;
}
