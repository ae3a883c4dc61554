import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LinkRow } from '../common/LinkRow';
import { useOpenLink } from '../common/useOpenLink';

/** The licence asks for both links beside the data, and for a word on what was changed. */
export function WeatherCredit() {
  const { t } = useTranslation('conditions');
  return (
    <View>
      <Text kind="caption">{t('caveat')}</Text>
      <WeatherLinks />
    </View>
  );
}

export function WeatherLinks() {
  const { t } = useTranslation('conditions');
  const openLink = useOpenLink();
  return (
    <LinkRow>
      <TextAction
        role="link"
        label={t('credit')}
        onPress={() => openLink('https://open-meteo.com/')}
      />
      <TextAction
        role="link"
        label="CC BY 4.0"
        onPress={() => openLink('https://creativecommons.org/licenses/by/4.0/')}
      />
    </LinkRow>
  );
}
