import { useRegion } from '@state/content/catalogue';
import { Screen } from '@ui/Screen';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BulletinButton } from '../bulletin/BulletinButton';
import { SubScreen } from '../common/SubScreen';
import { NoGuidebookYet } from '../download/NoGuidebookYet';
import { WeatherReport } from './WeatherReport';

function Conditions({ tourId, onChangePlace }: { tourId?: string; onChangePlace?(): void }) {
  const region = useRegion();
  const inView = useIsFocused();
  if (!region) return <NoGuidebookYet />;
  return (
    <ScrollColumn key={tourId}>
      <BulletinButton region={region} />
      <WeatherReport
        region={region}
        tourId={tourId}
        inView={inView}
        onChangePlace={onChangePlace}
      />
    </ScrollColumn>
  );
}

export function ConditionsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const { tour } = useLocalSearchParams<{ tour?: string }>();
  return (
    <Screen title={t('tabs.conditions')}>
      <Conditions
        tourId={tour}
        onChangePlace={() => router.navigate({ pathname: '/weather-place', params: { tour } })}
      />
    </Screen>
  );
}

/** Lies above the tour's page, so that Back returns there. */
export function TourConditionsScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SubScreen title={t('tabs.conditions')}>
      <Conditions tourId={id} />
    </SubScreen>
  );
}
