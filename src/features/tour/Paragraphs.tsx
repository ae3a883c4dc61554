import { chooseText, type BookText } from '@core/content/language';
import { useFormat } from '@i18n/useFormat';
import { Text } from '@ui/Text';

/** A line must not break between a number and its unit. */
const BEFORE_UNIT = /(\d) (?=(m|km|Hm)\b)/g;

/** The guide's texts, one after the other. A description may repeat its teaser: it shows once. */
export function Paragraphs({ texts }: { texts: BookText[] }) {
  const wanted = useFormat().language;
  const paragraphs = texts
    .map((text) => chooseText(text, wanted))
    .filter(({ text }, at, all) => !all[at + 1]?.text.startsWith(text))
    .flatMap(({ text, language }) => text.split(/\n\s*\n/).map((words) => ({ words, language })))
    .filter(({ words }) => words !== '');
  return paragraphs.map(({ words, language }, at) => (
    <Text key={at} accessibilityLanguage={language}>
      {words.replace(BEFORE_UNIT, '$1\u00a0')}
    </Text>
  ));
}
