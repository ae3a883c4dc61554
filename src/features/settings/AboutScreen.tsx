import type { Region } from '@core/content/region';
import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { useServices } from '@state/services';
import { ActionRow } from '@ui/ActionRow';
import { BrandMark } from '@ui/BrandMark';
import { Card } from '@ui/Card';
import { RowGroup } from '@ui/RowGroup';
import { ScrollColumn } from '@ui/ScrollColumn';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SubScreen } from '../common/SubScreen';
import { useOpenLink } from '../common/useOpenLink';
import { WeatherCredit } from '../conditions/WeatherCredit';
import { LegalLinks } from '../paywall/LegalLinks';

function Imprint({ region }: { region: Region | null }) {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const openLink = useOpenLink();
  if (!region?.publisher) return <Text>{t(region ? 'noImprint' : 'notYet')}</Text>;
  const { name, address, email } = region.publisher;
  return (
    <RowGroup>
      <ActionRow icon="domain" title={name} description={address} />
      <ActionRow
        external
        icon="email-outline"
        title={t('contact')}
        description={email}
        onPress={() => openLink(`mailto:${email}`)}
      />
    </RowGroup>
  );
}

export function AboutScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const { bookText } = useFormat();
  const { appVersion } = useServices().setup;
  const region = useRegion();
  return (
    <SubScreen title={t('title')}>
      <ScrollColumn>
        <Card style={styles.brand}>
          <BrandMark size={64} />
          <View style={styles.names}>
            <Text kind="headline">Firnspur</Text>
            {region && <Text kind="small">{bookText(region.name)}</Text>}
            <Text kind="caption">{t('version', { version: appVersion })}</Text>
          </View>
        </Card>
        <Section title={t('imprint')}>
          <View>
            <Imprint region={region} />
            <LegalLinks />
          </View>
        </Section>
        <Section title={t('credits')}>
          <View>
            <Card>
              {[...(region?.credits ?? []), t('ownCredits')].map((credit) => (
                <Text key={credit} kind="small">
                  {credit}
                </Text>
              ))}
            </Card>
            <WeatherCredit />
          </View>
        </Section>
      </ScrollColumn>
    </SubScreen>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: gap.l },
  names: { flex: 1 },
});
