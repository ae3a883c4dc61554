import { useListedTour } from '@state/content/catalogue';
import { useTour } from '@state/content/tour';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useGoBack } from '../common/useGoBack';
import { ChosenTourCard } from './ChosenTourCard';
import { LiveMap } from './LiveMap';
import { useChoiceAim } from './useChoiceAim';
import { useMapChoice } from './useMapChoice';

/** The map of one tour. It lies above the tour's page, so that Back returns there. */
export function TourMapScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const router = useRouter();
  const goBack = useGoBack();
  const [choice] = useMapChoice();
  const listed = useListedTour(id);
  const view = useTour(id);
  const aim = useChoiceAim(choice, view);
  const returnToTour = () => router.dismissTo({ pathname: '/tour/[id]', params: { id } });
  return (
    <LiveMap
      tour={view.status === 'open' ? view.tour : null}
      spot={choice?.spot}
      aim={aim}
      onBack={goBack}
      panel={listed && <ChosenTourCard listed={listed} view={view} onOpen={returnToTour} />}
    />
  );
}
