import { chooseText, type BookText } from '@core/content/language';
import { useFormat } from '@i18n/useFormat';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';

/** Says so where any of these texts is shown in the other language. */
export function UntranslatedNote({ texts }: { texts: BookText[] }) {
  const { t } = useTranslation('tour');
  const { language } = useFormat();
  const fallsBack = texts.some((text) => chooseText(text, language).language !== language);
  return fallsBack ? <Text kind="caption">{t('untranslated')}</Text> : null;
}
