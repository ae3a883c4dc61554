import type { TourSummary } from '@core/content/listedTour';
import { useListedTours } from '@state/content/catalogue';
import { useForeground, useOnline } from '@state/device';
import { useRefreshForecasts } from '@state/weather/forecasts';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { CheckList, CheckRows } from './CheckList';
import { usePhoneChecks } from './usePhoneChecks';
import { worksOffline } from './useRemedies';

/** The signs show a phone, so that a tick cannot be taken for a verdict on the day. */
const SIGNS = {
  ready: { name: 'cellphone-check', colour: 'text' },
  checking: { name: 'cellphone', colour: 'caption' },
  short: { name: 'cellphone-information', colour: 'warning' },
} as const;

interface SummaryProps {
  cards: TourSummary[];
  /** A forecast that is on its way is no shortfall, and must not push the tours down. */
  fetching: boolean;
  open: boolean;
  onToggle(): void;
}

/** Folded, it still shows what can be fixed now, so that each fix is one tap away. */
function Summary({ cards, fetching, open, onToggle }: SummaryProps) {
  const { t } = useTranslation('readiness');
  const largeText = useLargeText();
  const online = useOnline();
  const checks = usePhoneChecks(cards);
  const shortfalls = checks
    .filter((check) => check.state === 'short')
    .filter(({ remedy }) => !(fetching && remedy === 'refreshForecast'));
  const fixable = shortfalls.filter(({ remedy }) => online || worksOffline(remedy));
  const count = shortfalls.length;
  const unfinished = checks.some(({ state }) => state === 'checking' || state === 'short');
  const state = count > 0 ? 'short' : unfinished ? 'checking' : 'ready';
  return (
    <Card flush>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.head}>
        {!largeText && <Icon {...SIGNS[state]} />}
        <View style={styles.words}>
          <Text kind="label">{t('title')}</Text>
          <Text kind="name">{t(state, { count })}</Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="caption" />
      </Touchable>
      {(open || fixable.length > 0) && <Divider />}
      {open && <CheckList checks={checks} cards={cards} />}
      {!open && fixable.length > 0 && <CheckRows brief checks={fixable} cards={cards} />}
    </Card>
  );
}

/** Each visit verifies the files anew, and fetches the forecasts that are due in one request. */
export function ReadySummary({ tourIds }: { tourIds: ReadonlySet<string> }) {
  const tours = useListedTours();
  const cards = useMemo(
    () => tours.map(({ card }) => card).filter(({ id }) => tourIds.has(id)),
    [tours, tourIds],
  );
  const refreshForecasts = useRefreshForecasts();
  const online = useOnline();
  const foreground = useForeground();
  const [visit, setVisit] = useState(0);
  const [open, setOpen] = useState(false);
  const [fetches, setFetches] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (foreground) setVisit((last) => last + 1);
    }, [foreground]),
  );
  useFocusEffect(
    useCallback(() => {
      if (!online || !foreground) return;
      setFetches((running) => running + 1);
      void refreshForecasts(cards).then(() => setFetches((running) => running - 1));
    }, [online, foreground, refreshForecasts, cards]),
  );

  return (
    <Summary
      key={visit}
      cards={cards}
      fetching={fetches > 0}
      open={open}
      onToggle={() => setOpen(!open)}
    />
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.m,
    paddingHorizontal: gap.l,
    paddingVertical: gap.m,
  },
  words: { flex: 1 },
});
