import type { GeoPoint } from '@core/geo/coordinates';
import type { WeatherDay } from '@core/weather/forecast';
import type { Outlook } from '@core/weather/outlook';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import { themedStyles, useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DayHeading } from './DayHeading';
import { useDayRows, type DayRow } from './dayRows';

function ValueRow({ row: { label, unit, cell }, days }: { row: DayRow; days: WeatherDay[] }) {
  const format = useFormat();
  const styles = useStyles();
  return (
    <View role="row" style={[styles.row, styles.ruled]}>
      <Text role="rowheader" kind="caption" centred={days.length === 1} style={styles.label}>
        {unit === undefined ? label : `${label} (${unit})`}
      </Text>
      {days.map((day) => {
        const { first, second, colour } = cell(day);
        // A phone's screen reader knows no tables, so each cell names its day and row.
        const values = [first, second && `/ ${second}`, unit].filter(Boolean).join(' ');
        const spoken = `${format.day(day.date, 'weekdayDate')}, ${label}: ${values}`;
        return (
          <View key={day.date} accessible role="cell" aria-label={spoken} style={styles.cell}>
            <Text kind="name" colour={colour} centred>
              {first}
            </Text>
            {second !== undefined && (
              <Text kind="small" colour="caption" centred>
                {second}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

interface Props {
  outlook: Outlook;
  point: GeoPoint;
  timeZone: string;
  footer: string;
}

/** The days side by side. With large text, each has a card of its own. */
export function DayTable({ outlook, point, timeZone, footer }: Props) {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const rows = useDayRows(point, timeZone);
  const tables = useLargeText() ? outlook.days.map((day) => [day]) : [outlook.days];
  return tables.map((days) => (
    <Card key={days[0]?.date} flush>
      <View role="table" aria-label={t('days')}>
        <View role="row" style={[styles.row, styles.headings]}>
          {days.map((day) => (
            <DayHeading key={day.date} day={day} isToday={day.date === outlook.today} />
          ))}
        </View>
        {rows.map((row) => (
          <ValueRow key={row.label} row={row} days={days} />
        ))}
      </View>
      <View style={[styles.ruled, styles.footer]}>
        <Text kind="caption">{footer}</Text>
      </View>
    </Card>
  ));
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 2,
    paddingHorizontal: gap.xs,
    paddingVertical: 6,
  },
  headings: { paddingVertical: gap.m },
  ruled: { borderTopWidth: 1, borderColor: colours.hairline },
  label: { width: '100%', paddingHorizontal: gap.m },
  cell: { flexGrow: 1, flexBasis: '20%' },
  footer: { paddingHorizontal: gap.l, paddingVertical: gap.m },
}));
