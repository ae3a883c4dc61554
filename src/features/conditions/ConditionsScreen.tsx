import { useRegion } from '@state/catalogue';
import { Screen } from '@ui/Screen';
import { ScrollColumn } from '@ui/ScrollColumn';
import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { BulletinButton } from '../bulletin/BulletinButton';
import { NoGuidebookYet } from '../download/NoGuidebookYet';
import { WeatherReport } from './WeatherReport';

export function ConditionsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const region = useRegion();
  const inView = useIsFocused();
  const { tour } = useLocalSearchParams<{ tour?: string }>();
  return (
    <Screen title={t('tabs.conditions')}>
      {region ? (
        <ScrollColumn key={tour}>
          <BulletinButton region={region} />
          <WeatherReport
            region={region}
            tourId={tour}
            inView={inView}
            onChangePlace={() => router.navigate({ pathname: '/weather-place', params: { tour } })}
          />
        </ScrollColumn>
      ) : (
        <NoGuidebookYet />
      )}
    </Screen>
  );
}
