import { LEGS, type Leg } from '@core/content/terrain';
import type { Tour } from '@core/content/tour';
import { measured, pointAlong } from '@core/geo/measuredLine';
import { retracesAscent } from '@core/geo/retrace';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import { FigureRow } from '@ui/FigureRow';
import { themedStyles } from '@ui/look';
import { Section } from '@ui/Section';
import { Segments } from '@ui/Segments';
import { Text } from '@ui/Text';
import { corner } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TourMiniMap } from '../../map/TourMiniMap';
import { useCameNear } from '../seenDepth';
import { useShowOnMap } from '../useShowOnMap';
import { ProfileChart } from './ProfileChart';

export function RouteSection({ tour }: { tour: Tour }) {
  const { t } = useTranslation('tour');
  const format = useFormat();
  const styles = useStyles();
  const showOnMap = useShowOnMap(tour.id);
  const [cameNear, onLayout] = useCameNear();
  const lines = useMemo(
    () => ({ ascent: measured(tour.ascentLine), descent: measured(tour.descentLine) }),
    [tour],
  );
  const [leg, setLeg] = useState<Leg>('ascent');
  const [share, setShare] = useState<number | null>(null);
  const { lengthM } = lines[leg];
  const marker = share === null ? null : pointAlong(lines[leg], share * lengthM);
  const figures = [
    { label: t('profile.start'), value: format.metres(tour.profile?.ascent.altitudesM[0] ?? null) },
    { label: t('profile.ascentLength'), value: format.distance(lines.ascent.lengthM) },
    { label: t('profile.descentLength'), value: format.distance(lines.descent.lengthM) },
  ];

  return (
    <View onLayout={onLayout}>
      <Section title={t('profile.title')}>
        <View style={styles.map}>
          {cameNear && <TourMiniMap tour={tour} marker={marker} />}
          <Touchable
            aria-label={t('profile.enlarge')}
            onPress={() => showOnMap()}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Card>
          {tour.profile ? (
            <ProfileChart
              profile={tour.profile[leg]}
              lengthM={lengthM}
              share={share}
              onMove={setShare}
            />
          ) : (
            <Text kind="small">{t('profile.none')}</Text>
          )}
          {tour.profile && !retracesAscent(tour) && (
            <Segments
              label={t('profile.leg')}
              options={LEGS.map((value) => ({ value, label: t(value) }))}
              value={leg}
              onChange={(chosen) => {
                setLeg(chosen);
                setShare(null);
              }}
            />
          )}
          <FigureRow kind="value" figures={figures} />
        </Card>
      </Section>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  map: { minHeight: 220, borderRadius: corner.l, backgroundColor: colours.well },
}));
