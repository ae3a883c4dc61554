import { aspectOf } from '@core/geo/aspect';
import type { GeoPoint } from '@core/geo/coordinates';
import type { WeatherDay } from '@core/weather/forecast';
import { freezingRange } from '@core/weather/outlook';
import { sunTimesOn } from '@core/weather/sunTimes';
import { DASH } from '@i18n/format';
import { useFormat } from '@i18n/useFormat';
import type { ColourRole } from '@ui/tokens';
import { useTranslation } from 'react-i18next';

interface DayCell {
  first: string;
  second?: string;
  colour?: ColourRole;
}

export interface DayRow {
  label: string;
  unit?: string;
  cell(day: WeatherDay): DayCell;
}

/** A trace of rain or snow must not be rounded to none. */
export const digitsOfAmount = (amount: number | null): number => (amount && amount < 1 ? 1 : 0);

/** The rows of the forecast's table. */
export function useDayRows(point: GeoPoint, timeZone: string): DayRow[] {
  const { t } = useTranslation(['conditions', 'common']);
  const { number, moment } = useFormat();
  const degrees = (tempC: number | null) => (tempC === null ? DASH : `${number(tempC)}°`);
  const time = (at: number | null) => (at === null ? DASH : moment(at, 'time', timeZone));

  const amount = (value: number | null): DayCell => ({
    first: number(value, digitsOfAmount(value)),
    colour: value ? 'cold' : 'caption',
  });

  function wind({ windMaxKmh, windFromDeg, gustMaxKmh }: WeatherDay): DayCell {
    const from = windFromDeg === null ? '' : ` ${t(`common:aspectShort.${aspectOf(windFromDeg)}`)}`;
    return { first: number(windMaxKmh) + from, second: number(gustMaxKmh) };
  }

  function freezing(day: WeatherDay): DayCell {
    const range = freezingRange(day);
    return range
      ? { first: number(range.highestM), second: number(range.lowestM) }
      : { first: DASH };
  }

  function sun({ date }: WeatherDay): DayCell {
    const { sunrise, sunset } = sunTimesOn(date, point);
    return { first: time(sunrise), second: time(sunset) };
  }

  return [
    {
      label: t('rows.temperature'),
      unit: '°C',
      cell: ({ tMaxC, tMinC }) => ({ first: degrees(tMaxC), second: degrees(tMinC) }),
    },
    { label: t('rows.snow'), unit: 'cm', cell: (day) => amount(day.snowCm) },
    { label: t('rows.precipitation'), unit: 'mm', cell: (day) => amount(day.precipMm) },
    { label: t('rows.wind'), unit: 'km/h', cell: wind },
    { label: t('rows.freezing'), unit: 'm', cell: freezing },
    { label: t('rows.sun'), cell: sun },
  ];
}
