import type { TourCard } from '@core/content/tour';
import type { ReactNode } from 'react';
import { UntranslatedNote } from '../common/UntranslatedNote';
import { Paragraphs } from './Paragraphs';
import { ConditionsButton } from './TourActions';

/** What everyone may read of a tour, around the reason why there is no more. */
export function TourPreview({ card, children }: { card: TourCard; children: ReactNode }) {
  return (
    <>
      <UntranslatedNote texts={[card.teaser]} />
      <Paragraphs texts={[card.teaser]} />
      {children}
      <ConditionsButton tourId={card.id} />
    </>
  );
}
