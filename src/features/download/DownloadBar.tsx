import type { SyncProgress } from '@core/sync/status';
import { useFormat } from '@i18n/useFormat';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { corner, gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface Props {
  title: string;
  /** Null while the size is not known. */
  progress: SyncProgress | null;
  /** From 0 to 100. */
  percent: number;
  onCancel?(): void;
}

export function DownloadBar({ title, progress, percent, onCancel }: Props) {
  const { t } = useTranslation(['download', 'common']);
  const { megabytes } = useFormat();
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View style={styles.words}>
        <Text kind="smallBold">{title}</Text>
        {progress && (
          <Text kind="small" colour="caption">
            {t('share', {
              done: megabytes(progress.doneBytes),
              total: megabytes(progress.totalBytes),
            })}
          </Text>
        )}
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
      {onCancel && (
        <TextAction label={t('common:cancel')} onPress={onCancel} style={styles.cancel} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  box: { gap: gap.s },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: gap.m,
  },
  track: { borderRadius: corner.s, overflow: 'hidden', backgroundColor: colours.hairline },
  fill: { height: gap.s, minWidth: gap.s, borderRadius: corner.s, backgroundColor: colours.accent },
  cancel: { marginVertical: -gap.s },
}));
