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
  byDistance: boolean;
  /** Given while a search or a filter is set. */
  onReset?(): void;
}

export function ResultLine({ shown, total, byDistance, onReset }: Props) {
  const { t } = useTranslation('list');
  const format = useFormat();
  const region = useRegion();
  const tours = t('count', { count: total, total: format.number(total) });
  const remark = byDistance ? t('straightLine') : region && format.bookText(region.name);
  return (
    <View style={styles.gutters}>
      <BackgroundDownload />
      <View style={styles.line}>
        <View style={styles.words}>
          <Text kind="small" colour="caption" aria-live="polite">
            <Text kind="smallBold">
              {onReset ? t('countOf', { shown: format.number(shown), tours }) : tours}
            </Text>
            {(byDistance || !onReset) && remark && ` · ${remark}`}
          </Text>
          <SampleLine />
        </View>
        {onReset && <TextAction label={t('reset')} onPress={onReset} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: gap.l },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: gap.m,
    minHeight: touch.least,
  },
  words: { flexGrow: 1, flexBasis: 160 },
});
