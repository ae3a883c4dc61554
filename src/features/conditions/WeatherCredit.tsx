import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkRow } from '../common/LinkRow';
import { useOpenLink } from '../common/useOpenLink';

const SOURCE_URL = 'https://open-meteo.com/';
const LICENCE_URL = 'https://creativecommons.org/licenses/by/4.0/';

/** The foot of the dark card. The licence wants a link to the source beside the data. */
export function SourceLine({ fetched }: { fetched: string }) {
  const openLink = useOpenLink();
  return (
    <View style={styles.line}>
      <Text kind="caption" colour="onSlateCaption" style={styles.fetched}>
        {fetched}
      </Text>
      <TextAction
        role="link"
        centred
        label="Open-Meteo"
        colour="onSlateCaption"
        onPress={() => openLink(SOURCE_URL)}
        style={styles.link}
      />
    </View>
  );
}

export function WeatherCredit() {
  const { t } = useTranslation('conditions');
  const openLink = useOpenLink();
  return (
    <LinkRow>
      <TextAction role="link" label={t('credit')} onPress={() => openLink(SOURCE_URL)} />
      <TextAction role="link" label="CC BY 4.0" onPress={() => openLink(LICENCE_URL)} />
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.s,
  },
  fetched: { flexGrow: 1, flexBasis: '60%' },
  link: { marginVertical: -gap.m },
});
