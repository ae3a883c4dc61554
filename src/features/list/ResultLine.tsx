import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/catalogue';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { gap, touch } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SampleLine } from '../common/SampleLine';
import { BackgroundDownload } from './BackgroundDownload';

interface Props {
  shown: number;
  total: number;
  /** Given while a search or a filter is set. */
  onReset?(): void;
}

export function ResultLine({ shown, total, onReset }: Props) {
  const { t } = useTranslation('list');
  const format = useFormat();
  const region = useRegion();
  const tours = t('count', { count: total, total: format.number(total) });
  return (
    <View style={styles.block}>
      <BackgroundDownload />
      <View style={styles.line}>
        <Text kind="small" colour="caption" aria-live="polite" style={styles.count}>
          <Text kind="smallBold">
            {onReset ? t('countOf', { shown: format.number(shown), tours }) : tours}
          </Text>
          {!onReset && region && ` · ${format.bookText(region.name)}`}
        </Text>
        {onReset && <TextAction label={t('reset')} onPress={onReset} style={styles.reset} />}
      </View>
      <View style={styles.under}>
        <SampleLine />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: gap.l, paddingBottom: gap.xs },
  // As high without the reset as with it, so that the rows do not jump at the first keystroke.
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: gap.m,
    minHeight: touch.least,
    marginTop: -gap.s,
  },
  count: { paddingVertical: gap.m },
  reset: { alignItems: 'flex-end', paddingVertical: gap.m },
  under: { marginTop: -gap.m, pointerEvents: 'none' },
});
