import type { TourSummary } from '@core/content/listedTour';
import { useFormat } from '@i18n/useFormat';
import { useTranslation } from 'react-i18next';

const PARTS = ['list', 'common'] as const;

/** A tour's key numbers as two short lines, and as a sentence for a screen reader. */
export function useTourFacts(card: TourSummary) {
  const { t } = useTranslation(PARTS);
  const format = useFormat();
  const summit = format.metres(card.summitAltitudeM);
  const ascent = t('row.ascent', { metres: format.number(card.ascentM) });
  const level = t(`common:difficulty.${card.difficulty}`);
  const difficulty = card.grade ? `${level} (${card.grade})` : level;
  return {
    difficulty,
    figures: `${summit} · ${ascent}`,
    character: `${difficulty} · ${t(`common:aspectShort.${card.aspect}`)}`,
    spoken: t('row.spoken', {
      summit,
      ascent,
      difficulty,
      aspect: t(`common:aspect.${card.aspect}`),
    }),
  };
}
