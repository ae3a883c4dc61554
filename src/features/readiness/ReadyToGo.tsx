import type { TourSummary } from '@core/content/listedTour';
import { Card } from '@ui/Card';
import { Section } from '@ui/Section';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCameNear } from '../tour/seenDepth';
import { CheckList } from './CheckList';
import { usePhoneChecks } from './usePhoneChecks';

function Checks({ card }: { card: TourSummary }) {
  return <CheckList checks={usePhoneChecks([card])} cards={[card]} />;
}

/** The checks hash every file of the map, so a mere glance at a tour does not start them. */
export function ReadyToGo({ card }: { card: TourSummary }) {
  const { t } = useTranslation('readiness');
  const [cameNear, onLayout] = useCameNear();
  return (
    <View onLayout={onLayout}>
      <Section title={t('title')}>
        <Card flush style={styles.card}>
          {cameNear && <Checks card={card} />}
        </Card>
      </Section>
    </View>
  );
}

/** About the height of the checks, so that the page does not jump when they appear. */
const styles = StyleSheet.create({ card: { minHeight: 260 } });
