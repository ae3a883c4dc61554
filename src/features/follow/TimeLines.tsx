import { daylightAt } from '@core/follow/daylight';
import type { GeoPoint } from '@core/geo/coordinates';
import { HOUR_MS, MINUTE_MS } from '@core/time/calendar';
import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { useNow } from '@state/device';
import { Icon, type Glyph } from '@ui/Icon';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const ARRIVAL_STEP_MS = 5 * MINUTE_MS;

function Line({ icon, text, warning }: { icon: Glyph; text: string; warning?: boolean }) {
  return (
    <View style={styles.line}>
      <Icon
        name={warning ? 'alert-outline' : icon}
        size={18}
        colour={warning ? 'warning' : 'caption'}
      />
      <Text kind={warning ? 'smallBold' : 'small'} colour={warning ? 'warning' : 'text'}>
        {text}
      </Text>
    </View>
  );
}

/** When the user should arrive, against when the light goes. */
export function TimeLines({ place, hoursToGo }: { place: GeoPoint; hoursToGo: number | null }) {
  const { t } = useTranslation('follow');
  const format = useFormat();
  const timeZone = useRegion()?.timeZone;
  const now = useNow(MINUTE_MS);
  const daylight = daylightAt(now, place, timeZone);
  const arrival = Math.ceil((now + (hoursToGo ?? 0) * HOUR_MS) / ARRIVAL_STEP_MS) * ARRIVAL_STEP_MS;
  const clock = (moment: number) => format.moment(moment, 'time', timeZone);
  return (
    <View style={styles.lines}>
      {hoursToGo !== null && (
        <Line icon="flag-outline" text={t('arrival', { time: clock(arrival) })} />
      )}
      {daylight && (
        <Line
          icon="weather-sunset"
          warning={daylight.phase !== 'beforeSunrise' && arrival > daylight.moment}
          text={t(`daylight.${daylight.phase}`, {
            time: clock(daylight.moment),
            left: format.hours(Math.max(0, daylight.moment - now) / HOUR_MS),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: gap.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
});
