import type { Tour } from '@core/content/tour';
import { Section } from '@ui/Section';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { UntranslatedNote } from '../common/UntranslatedNote';
import { ReadyToGo } from '../readiness/ReadyToGo';
import { Paragraphs } from './Paragraphs';
import { ParkingSection } from './ParkingSection';
import { TakeAlong } from './share/TakeAlong';
import { RouteSection } from './terrain/RouteSection';
import { SteepGroundSection } from './terrain/SteepGroundSection';
import { TourActions } from './TourActions';

function BelowTheFold({ tour }: { tour: Tour }) {
  const { t } = useTranslation('tour');
  // Rendered in the background once the first screenful is up.
  if (!useDeferredValue(true, false)) return null;
  return (
    <>
      <Section title={t('ascent')}>
        <Paragraphs texts={[tour.ascentText]} />
      </Section>
      <Section title={t('descent')}>
        <Paragraphs texts={[tour.descentText]} />
      </Section>
      <ParkingSection parking={tour.parking} />
      <RouteSection tour={tour} />
      <SteepGroundSection tour={tour} />
      <ReadyToGo card={tour} />
      <TakeAlong tour={tour} />
    </>
  );
}

export const OpenTour = memo(function OpenTour({ tour }: { tour: Tour }) {
  const { t } = useTranslation('tour');
  const { teaser, description, ascentText, descentText, parking } = tour;
  return (
    <>
      <TourActions tour={tour} />
      <Section title={t('description')}>
        <UntranslatedNote texts={[teaser, description, ascentText, descentText, parking.notes]} />
        <Paragraphs texts={[teaser, description]} />
      </Section>
      <BelowTheFold tour={tour} />
    </>
  );
});
