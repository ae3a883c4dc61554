import type { TourSummary } from '@core/content/listedTour';
import { useListedTours } from '@state/catalogue';
import { useForeground, useOnline } from '@state/device';
import { useRefreshForecasts } from '@state/forecasts';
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
import { CheckList } from './CheckList';
import { usePhoneChecks } from './usePhoneChecks';

/** The signs show a phone, so that a tick cannot be taken for a verdict on the day. */
const SIGNS = {
  ready: { name: 'cellphone-check', colour: 'text' },
  checking: { name: 'cellphone', colour: 'caption' },
  short: { name: 'cellphone-information', colour: 'warning' },
} as const;

function Summary(props: { cards: TourSummary[]; open: boolean; onToggle(): void }) {
  const { cards, open, onToggle } = props;
  const { t } = useTranslation('readiness');
  const largeText = useLargeText();
  const checks = usePhoneChecks(cards);
  const count = checks.filter(({ state }) => state === 'short').length;
  const unfinished = checks.some(({ state }) => state === 'checking');
  const state = count > 0 ? 'short' : unfinished ? 'checking' : 'ready';
  return (
    <Card flush>
      <Touchable aria-expanded={open} onPress={onToggle} style={styles.head}>
        {!largeText && <Icon size={26} {...SIGNS[state]} />}
        <View style={styles.words}>
          <Text kind="label">{t('title')}</Text>
          <Text kind="name">{t(state, { count })}</Text>
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} colour="caption" />
      </Touchable>
      {open && <Divider />}
      {open && <CheckList checks={checks} cards={cards} />}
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

  useFocusEffect(
    useCallback(() => {
      if (foreground) setVisit((last) => last + 1);
    }, [foreground]),
  );
  useFocusEffect(
    useCallback(() => {
      if (online && foreground) void refreshForecasts(cards);
    }, [online, foreground, refreshForecasts, cards]),
  );

  return <Summary key={visit} cards={cards} open={open} onToggle={() => setOpen(!open)} />;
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
