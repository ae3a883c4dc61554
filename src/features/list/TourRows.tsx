import type { ListedTour } from '@core/content/listedTour';
import type { GeoPoint } from '@core/geo/coordinates';
import { distanceToStartM } from '@core/list/tourOrder';
import { useFormat } from '@i18n/useFormat';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { column } from '@ui/column';
import { EmptyPanel } from '@ui/EmptyPanel';
import { PillButton } from '@ui/PillButton';
import { gap } from '@ui/tokens';
import { useScrollEdge } from '@ui/useScrollEdge';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { SampleLine } from '../common/SampleLine';
import { useOpenTour } from '../common/useOpenTour';
import { BackgroundDownload } from './BackgroundDownload';
import { TourRow } from './TourRow';

interface Props {
  tours: ListedTour[];
  /** With one, each row tells its distance from there. */
  origin: GeoPoint | null;
  /** Stands for what the user asked to see. A new choice is shown from its top. */
  choice: string;
  onReset(): void;
}

const NO_ANCHOR = { disabled: true };
/** Rows beyond the edge are drawn anew at each keystroke too, so only a few are kept. */
const BEYOND_EDGE = 150;

function NoMatch({ onReset }: Pick<Props, 'onReset'>) {
  const { t } = useTranslation('list');
  return (
    <View style={styles.inset}>
      <EmptyPanel icon="binoculars" title={t('noMatch.title')} detail={t('noMatch.detail')}>
        <PillButton label={t('noMatch.action')} onPress={onReset} />
      </EmptyPanel>
    </View>
  );
}

function Remarks() {
  return (
    <View style={styles.inset}>
      <BackgroundDownload />
      <SampleLine />
    </View>
  );
}

const idOf = ({ card }: ListedTour) => card.id;

export function TourRows({ tours, origin, choice, onReset }: Props) {
  const { t } = useTranslation('list');
  const format = useFormat();
  const openTour = useOpenTour();
  const list = useRef<FlashListRef<ListedTour>>(null);
  useEffect(() => {
    list.current?.scrollToTop();
  }, [choice]);

  const renderRow = useCallback(
    ({ item }: { item: ListedTour }) => {
      const distance = origin && format.distance(distanceToStartM(origin, item));
      const note = distance ? t('row.away', { distance }) : undefined;
      return <TourRow tour={item} note={note} onPress={openTour} />;
    },
    [origin, format, t, openTour],
  );

  return (
    <View style={[column, styles.rows]}>
      <FlashList
        ref={list}
        {...useScrollEdge()}
        data={tours}
        drawDistance={BEYOND_EDGE}
        keyExtractor={idOf}
        renderItem={renderRow}
        ListHeaderComponent={Remarks}
        ListEmptyComponent={<NoMatch onReset={onReset} />}
        maintainVisibleContentPosition={NO_ANCHOR}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={Keyboard.dismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { flex: 1 }, inset: { paddingHorizontal: gap.l } });
