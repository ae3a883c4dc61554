import type { WeatherDay } from '@core/weather/forecast';
import { skyOf, type Sky } from '@core/weather/sky';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import { Icon, type Glyph } from '@ui/Icon';
import { Text } from '@ui/Text';
import { gap, type ColourRole } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

const SKY_SIZE = 32;

const skyIcons: Record<Sky, { name: Glyph; colour: ColourRole }> = {
  clear: { name: 'weather-sunny', colour: 'star' },
  mainlyClear: { name: 'weather-sunny', colour: 'star' },
  partlyCloudy: { name: 'weather-partly-cloudy', colour: 'caption' },
  overcast: { name: 'weather-cloudy', colour: 'caption' },
  fog: { name: 'weather-fog', colour: 'caption' },
  drizzle: { name: 'weather-rainy', colour: 'cold' },
  freezingRain: { name: 'weather-snowy-rainy', colour: 'cold' },
  rain: { name: 'weather-rainy', colour: 'cold' },
  heavyRain: { name: 'weather-pouring', colour: 'cold' },
  lightSnow: { name: 'weather-snowy', colour: 'cold' },
  snow: { name: 'weather-snowy', colour: 'cold' },
  heavySnow: { name: 'weather-snowy-heavy', colour: 'cold' },
  rainShowers: { name: 'weather-partly-rainy', colour: 'cold' },
  snowShowers: { name: 'weather-partly-snowy', colour: 'cold' },
  thunder: { name: 'weather-lightning', colour: 'text' },
};

export function DayHeading({ day, isToday }: { day: WeatherDay; isToday: boolean }) {
  const { t } = useTranslation('conditions');
  const format = useFormat();
  const sky = skyOf(day.skyCode);
  return (
    <View accessible role="columnheader" style={styles.heading}>
      <Text kind="name">{isToday ? t('today') : format.day(day.date, 'weekday')}</Text>
      <Text kind="caption">{format.day(day.date, 'dayMonth')}</Text>
      <View style={styles.sky}>{sky && <Icon {...skyIcons[sky]} size={SKY_SIZE} />}</View>
      <Text kind="caption" colour="text" centred>
        {sky ? t(`sky.${sky}`) : DASH}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'center' },
  sky: { minHeight: SKY_SIZE, marginVertical: gap.xs },
});
