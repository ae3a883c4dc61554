import { isAccurate } from '@core/position/fixQuality';
import { seaLevelAltitudeM } from '@core/position/seaLevel';
import { useFormat } from '@i18n/useFormat';
import { useRegion } from '@state/content/catalogue';
import { useLiveFix } from '@state/position';
import { Icon } from '@ui/Icon';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { corner, gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** The altitude, and how far the receiver can be trusted. */
export function ReceiverLine() {
  const { t } = useTranslation('follow');
  const format = useFormat();
  const styles = useStyles();
  const geoidOffsetM = useRegion()?.geoidOffsetM ?? null;
  const { fix, fresh } = useLiveFix();
  const altitudeM = fix && fresh ? seaLevelAltitudeM(fix, geoidOffsetM) : null;
  const sound = fix !== null && fresh && isAccurate(fix);
  const ink = sound ? 'text' : 'warning';

  function state(): string {
    if (!fix) return t('gps.none');
    if (!fresh) return t('gps.old');
    if (fix.accuracyM === null) return t('gps.unknown');
    return t('gps.good', { accuracy: format.metres(fix.accuracyM) });
  }

  return (
    <View style={styles.line}>
      <Text kind="section">{t('altitude', { altitude: format.metres(altitudeM) })}</Text>
      <View style={[styles.chip, !sound && styles.doubtful]}>
        <Icon name={sound ? 'crosshairs-gps' : 'crosshairs-question'} size={16} colour={ink} />
        <Text kind="smallBold" colour={ink}>
          {state()}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: gap.s,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    maxWidth: '100%',
    paddingHorizontal: 10,
    borderRadius: corner.pill,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
  doubtful: { borderColor: colours.warningGround, backgroundColor: colours.warningGround },
}));
