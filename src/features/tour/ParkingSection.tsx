import type { Parking } from '@core/content/tour';
import { latLonText, parkingLinks } from '@core/export/parkingLinks';
import { useServices } from '@state/services';
import { Card } from '@ui/Card';
import { PillButton } from '@ui/PillButton';
import { Section } from '@ui/Section';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenLink } from '../common/useOpenLink';
import { Paragraphs } from './Paragraphs';

export function ParkingSection({ parking }: { parking: Parking }) {
  const { t } = useTranslation('tour');
  const { platform } = useServices().setup;
  const openLink = useOpenLink();
  return (
    <Section title={t('parking')}>
      <Card>
        <View>
          <Text kind="name">{parking.name}</Text>
          <Text kind="small" colour="caption" selectable>
            {latLonText(parking, ', ')}
          </Text>
        </View>
        <Paragraphs texts={[parking.notes]} />
        <PillButton
          variant="outlined"
          icon="car-outline"
          label={t('navigate')}
          onPress={() => openLink(...parkingLinks(parking, platform))}
        />
      </Card>
    </Section>
  );
}
