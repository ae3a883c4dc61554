import type { TourSummary } from '@core/content/listedTour';
import type { PhoneCheck, Remedy } from '@core/readiness/phoneChecks';
import { useFormat } from '@i18n/useFormat';
import { useClock, useOnline } from '@state/device';
import { Icon } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBusy } from '../common/useBusy';
import { useRemedies, worksOffline } from './useRemedies';

const STATE_SIGNS = {
  ready: { name: 'check', colour: 'accent' },
  checking: { name: 'timer-sand', colour: 'caption' },
  remark: { name: 'information-outline', colour: 'caption' },
  short: { name: 'alert-circle-outline', colour: 'warning' },
} as const;

const MOST_NAMES = 3;

interface Props {
  check: PhoneCheck;
  cards: readonly TourSummary[];
  /** Keeps the names of the tours to one line. */
  brief?: boolean;
}

function useFindingInWords({ finding, moment = 0 }: PhoneCheck): string {
  const { t } = useTranslation('readiness');
  const format = useFormat();
  const age = useClock((now) => moment && format.age(now - moment));
  const until = moment && `${format.moment(moment, 'date')}, ${format.moment(moment, 'time')}`;
  return t(`finding.${finding}`, { age, until });
}

function Names({ cards, brief }: Omit<Props, 'check'>) {
  const { t } = useTranslation('readiness');
  const names = cards
    .slice(0, MOST_NAMES)
    .map(({ name }) => name)
    .join(', ');
  const count = cards.length - MOST_NAMES;
  return (
    <Text kind="caption" numberOfLines={brief ? 1 : undefined}>
      {count > 0 ? t('more', { names, count }) : names}
    </Text>
  );
}

function RemedyButton({ remedy, cards }: Pick<Props, 'cards'> & { remedy: Remedy }) {
  const { t } = useTranslation('readiness');
  const remedies = useRemedies();
  const [busy, mend] = useBusy(() => remedies[remedy](cards));
  return (
    <TextAction
      label={t(`remedy.${remedy}`)}
      disabled={busy}
      onPress={mend}
      style={styles.remedy}
    />
  );
}

export function CheckRow({ check, cards, brief }: Props) {
  const { t } = useTranslation('readiness');
  const online = useOnline();
  const across = !useLargeText();
  const words = useFindingInWords(check);
  const concerned = cards.filter(({ id }) => check.tourIds?.includes(id) ?? true);
  const remedy = check.state === 'short' ? check.remedy : null;
  const mustWait = !online && remedy !== null && !worksOffline(remedy);
  const needsNames = check.tourIds && cards.length > (remedy ? 1 : concerned.length);
  return (
    <View style={styles.row}>
      <Icon {...STATE_SIGNS[check.state]} />
      <View style={[styles.body, across && styles.across]}>
        <View style={[styles.words, across && styles.fill]}>
          <Text kind={remedy ? 'smallBold' : 'small'}>{words}</Text>
          {needsNames && <Names cards={concerned} brief={brief} />}
          {mustWait && <Text kind="caption">{t('needsConnection')}</Text>}
        </View>
        {remedy && !mustWait && <RemedyButton remedy={remedy} cards={concerned} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.m, paddingHorizontal: gap.l },
  body: { flex: 1, alignItems: 'flex-start' },
  across: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
  words: { maxWidth: '100%', paddingVertical: 10 },
  fill: { flex: 1 },
  remedy: { alignSelf: 'auto' },
});
