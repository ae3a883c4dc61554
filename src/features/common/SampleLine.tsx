import { useRegion } from '@state/content/catalogue';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';

export function SampleLine() {
  const { t } = useTranslation();
  return useRegion()?.sample ? <Text kind="caption">{t('sampleEdition')}</Text> : null;
}
