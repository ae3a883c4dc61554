import type { ListedTour } from '@core/content/listedTour';
import { useListedTour, useListedTours } from '@state/content/catalogue';
import { useTour } from '@state/content/tour';
import { useCallback, useState } from 'react';
import { useOpenTour } from '../common/useOpenTour';
import { ChosenTourCard } from './ChosenTourCard';
import { LiveMap } from './LiveMap';
import { SharedStartSheet } from './SharedStartSheet';
import { useChoiceAim } from './useChoiceAim';
import { useMapChoice } from './useMapChoice';

export function MapScreen() {
  const tours = useListedTours();
  const openTour = useOpenTour();
  const [choice, setChoice] = useMapChoice();
  const chosenId = choice?.tourId ?? null;
  const listed = useListedTour(chosenId);
  const view = useTour(chosenId);
  const aim = useChoiceAim(choice, view);
  const [sheet, setSheet] = useState({ open: false, tours: [] as ListedTour[] });

  const closeSheet = useCallback(() => setSheet((last) => ({ ...last, open: false })), []);
  const choose = useCallback(
    (tourId: string | null) => {
      closeSheet();
      setChoice({ tourId, spot: null });
    },
    [closeSheet, setChoice],
  );
  const onChoose = useCallback(
    (tapped: ListedTour[]) =>
      tapped.length > 1 ? setSheet({ open: true, tours: tapped }) : choose(tapped[0]!.card.id),
    [choose],
  );

  return (
    <>
      <LiveMap
        tour={view.status === 'open' ? view.tour : null}
        spot={choice?.spot}
        starts={{ tours, chosenId, onChoose }}
        aim={aim}
        panel={
          listed && (
            <ChosenTourCard
              listed={listed}
              view={view}
              onOpen={openTour}
              onClose={() => choose(null)}
            />
          )
        }
      />
      <SharedStartSheet {...sheet} onChoose={choose} onClose={closeSheet} />
    </>
  );
}
