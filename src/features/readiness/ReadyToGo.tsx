import type { TourSummary } from '@core/content/listedTour';
import { Card } from '@ui/Card';
import { Section } from '@ui/Section';
import { useTranslation } from 'react-i18next';
import { CheckList } from './CheckList';
import { usePhoneChecks } from './usePhoneChecks';

export function ReadyToGo({ card }: { card: TourSummary }) {
  const { t } = useTranslation('readiness');
  const checks = usePhoneChecks([card]);
  return (
    <Section title={t('title')}>
      <Card flush>
        <CheckList checks={checks} cards={[card]} />
      </Card>
    </Section>
  );
}
