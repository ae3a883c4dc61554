import { siteOf } from '@core/bulletin/linkFate';
import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { Card } from '@ui/Card';
import { ScrollColumn } from '@ui/ScrollColumn';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '../common/SubScreen';
import { useOpenLink } from '../common/useOpenLink';

const PARTIES = ['server', 'google', 'weather', 'bulletin', 'store'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'privacy' });
  const { bookText } = useFormat();
  const openLink = useOpenLink();
  const region = useRegion();
  const policyUrl = region?.publisher?.privacyUrl;
  return (
    <SubScreen title={t('title')}>
      <ScrollColumn>
        <Card slate>
          <Text kind="value" colour="onSlate" role="heading">
            {t('headline')}
          </Text>
          <Text colour="onSlate">{t('summary')}</Text>
        </Card>
        {PARTIES.map((party) => (
          <Section key={party} title={t(`${party}.title`)}>
            {party === 'bulletin' && region && (
              <Text kind="smallBold" colour="caption">
                {siteOf(bookText(region.bulletinUrl))}
              </Text>
            )}
            <Text>{t(`${party}.text`)}</Text>
          </Section>
        ))}
        {policyUrl !== undefined && (
          <TextAction role="link" label={t('policy')} onPress={() => openLink(policyUrl)} />
        )}
      </ScrollColumn>
    </SubScreen>
  );
}
