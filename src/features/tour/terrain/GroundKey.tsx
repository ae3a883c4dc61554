import type { LegProfile } from '@core/content/terrain';
import { STEEP_FROM_DEG, STEEPNESS_CLASSES } from '@core/map/slopeClasses';
import type { GroundKind } from '@core/tour/legProfile';
import { themedStyles } from '@ui/look';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';
import { GroundPatches } from './GroundPatches';

const SIDE = 12;

function Entry({ ground, label }: { ground: GroundKind; label: string }) {
  const styles = useStyles();
  return (
    <View style={styles.entry}>
      <View aria-hidden style={styles.swatch}>
        <Svg width={SIDE} height={SIDE}>
          <GroundPatches patches={[{ ground, path: `M0 0H${SIDE}V${SIDE}H0Z` }]} />
        </Svg>
      </View>
      <Text kind="caption">{label}</Text>
    </View>
  );
}

/** Explains a profile's fills. Where nothing is known, it offers no colour to look for. */
export const GroundKey = memo(function GroundKey({ profile }: { profile: LegProfile }) {
  const { t } = useTranslation('tour', { keyPrefix: 'profile' });
  const styles = useStyles();
  const known = profile.slopesDeg.filter((slopeDeg) => slopeDeg !== null).length;
  return (
    <View style={styles.key}>
      <Text kind="caption">{t('key')}</Text>
      <View style={styles.entries}>
        {known > 0 && <Entry ground="belowSteep" label={t('below', { degrees: STEEP_FROM_DEG })} />}
        {known > 0 &&
          STEEPNESS_CLASSES.map((steep) => (
            <Entry key={steep.fromDeg} ground={steep} label={`${steep.fromDeg}°`} />
          ))}
        {known < profile.altitudesM.length && <Entry ground="unknown" label={t('unknown')} />}
      </View>
    </View>
  );
});

const useStyles = themedStyles((colours) => ({
  key: { gap: gap.xs },
  entries: { flexDirection: 'row', flexWrap: 'wrap', columnGap: gap.s, rowGap: gap.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  swatch: { overflow: 'hidden', borderRadius: 3, borderWidth: 1, borderColor: colours.outline },
}));
