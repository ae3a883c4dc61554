import type { Region } from '@core/content/region';
import { dayAt, MINUTE_MS } from '@core/time/calendar';
import type { WeatherCache } from '@core/weather/forecast';
import { outlookAt } from '@core/weather/outlook';
import { useFormat } from '@i18n/useFormat';
import { useNow, useOnline } from '@state/device';
import { useSpotForecast } from '@state/weather/forecasts';
import { Callout } from '@ui/Callout';
import { Card } from '@ui/Card';
import { Text } from '@ui/Text';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Waiting } from '../common/Waiting';
import { DayTable } from './DayTable';
import { FreezingLevelCard } from './FreezingLevelCard';
import { LatestFigures } from './LatestFigures';
import { PlaceHeading } from './PlaceHeading';
import { useChosenPlace } from './useChosenPlace';
import { SourceLine, WeatherCredit } from './WeatherCredit';

/** What a forecast says at this minute, with when it was fetched in words. */
function useOutlook(forecast: WeatherCache | null | undefined, timeZone: string) {
  const { t } = useTranslation('conditions');
  const format = useFormat();
  const now = useNow(MINUTE_MS);
  if (!forecast) return null;

  const outlook = outlookAt(now, forecast, timeZone);
  const at = Date.parse(forecast.fetchedAt);
  const time = format.moment(at, 'time', timeZone);
  const day = dayAt(at, timeZone);
  const fetched =
    day === outlook.today
      ? t('fetchedAt', { time })
      : t('fetchedOn', { time, day: format.day(day, 'dayMonth') });
  return { ...outlook, fetched, age: format.age(now - at).replaceAll(' ', '\u00a0') };
}

function UpdateFailure({ hasForecast, onRetry }: { hasForecast: boolean; onRetry(): void }) {
  const { t } = useTranslation(['conditions', 'common']);
  const online = useOnline();
  return (
    <Callout
      warning
      icon={online ? 'alert-outline' : 'cloud-off-outline'}
      title={t(hasForecast ? 'updateFailed' : 'unavailable')}
      detail={online ? undefined : t('offline')}
      action={online ? { label: t('common:retry'), onPress: onRetry } : undefined}
    />
  );
}

interface Props {
  region: Region;
  tourId: string | undefined;
  inView: boolean;
  onChangePlace?(): void;
}

export function WeatherReport({ region, tourId, inView, onChangePlace }: Props) {
  const { t } = useTranslation('conditions');
  const { timeZone } = region;
  const { tourName, spot, marks } = useChosenPlace(region, tourId);
  const { forecast, update, retry } = useSpotForecast(spot, timeZone, inView);
  const outlook = useOutlook(forecast, timeZone);
  const isUpdating = update === 'running';
  return (
    <>
      <Card slate>
        <PlaceHeading
          tourName={tourName}
          altitudeM={(forecast ?? spot).altitudeM}
          onChange={onChangePlace}
        />
        {outlook && <LatestFigures outlook={outlook} timeZone={timeZone} />}
        {outlook && (
          <SourceLine
            fetched={[outlook.fetched, outlook.age, isUpdating && t('updating')]
              .filter(Boolean)
              .join(' · ')}
          />
        )}
      </Card>
      {isUpdating && !outlook && <Waiting label={t('loading')} />}
      {outlook?.days.length === 0 && (
        <Callout icon="history" title={t('outOfDate')} detail={t('outOfDateDetail')} />
      )}
      {update === 'failed' && <UpdateFailure hasForecast={outlook !== null} onRetry={retry} />}
      {outlook && outlook.days.length > 0 && (
        <>
          <DayTable outlook={outlook} point={spot} timeZone={timeZone} footer={outlook.fetched} />
          <FreezingLevelCard days={outlook.days} marks={marks} footer={outlook.fetched} />
          <View>
            <Text kind="caption">{t('caveat')}</Text>
            <WeatherCredit />
          </View>
        </>
      )}
    </>
  );
}
