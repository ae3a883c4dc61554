import type { SteepSection } from '@core/content/terrain';
import type { Tour } from '@core/content/tour';
import { retracesAscent } from '@core/geo/retrace';
import { steepnessClass } from '@core/map/slopeClasses';
import { useFormat } from '@i18n/useFormat';
import { Card } from '@ui/Card';
import { Icon } from '@ui/Icon';
import { useLargeText } from '@ui/look';
import { Text } from '@ui/Text';
import { TextAction } from '@ui/TextAction';
import { corner, gap, touch } from '@ui/tokens';
import { Touchable } from '@ui/Touchable';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShowOnMap } from '../useShowOnMap';
import { inkOnSlope } from './inkOnSlope';

/** A longer list folds away whole: its first rows alone could pass for all of it. */
const MOST_UNFOLDED = 4;

function SectionRow({ tour, section }: { tour: Tour; section: SteepSection }) {
  const { slopeDeg, aspect, lowestM, highestM } = section;
  const { t } = useTranslation(['tour', 'common']);
  const format = useFormat();
  const showOnMap = useShowOnMap(tour.id);
  const across = !useLargeText();
  const leg = retracesAscent(tour) ? t('steep.bothLegs') : t(section.leg);
  const ends = [section.fromM, section.toM].map((alongM) => format.number(alongM / 1000, 1));
  return (
    <Touchable
      accessibilityHint={t('showOnMap')}
      onPress={() => showOnMap(section.point)}
      style={[styles.row, across && styles.across]}
    >
      <View style={[styles.angle, { backgroundColor: steepnessClass(slopeDeg)?.colour }]}>
        <Text kind="name" colour={inkOnSlope(slopeDeg)}>
          {slopeDeg}°
        </Text>
      </View>
      <View style={across && styles.words}>
        <Text kind="smallBold">
          {t(`common:aspect.${aspect}`)} · {format.metresBetween(lowestM, highestM)}
        </Text>
        <Text kind="caption">{t('steep.place', { leg, km: [...new Set(ends)].join('–') })}</Text>
      </View>
      {across && <Icon name="map-outline" colour="caption" />}
    </Touchable>
  );
}

/** There must be at least one section. */
export function SteepSections({ tour, sections }: { tour: Tour; sections: SteepSection[] }) {
  const { t } = useTranslation('tour', { keyPrefix: 'steep' });
  const [folded, setFolded] = useState(sections.length > MOST_UNFOLDED);
  const steepest = sections.reduce((most, next) => (next.slopeDeg > most.slopeDeg ? next : most));
  return (
    <Card style={styles.card}>
      <Text kind="label">{t('steepest')}</Text>
      <SectionRow tour={tour} section={steepest} />
      {folded && (
        <TextAction
          label={t('showAll', { count: sections.length })}
          onPress={() => setFolded(false)}
        />
      )}
      {!folded && sections.length > 1 && (
        <>
          <Text kind="label" style={styles.next}>
            {t('sections')}
          </Text>
          {sections.map((section, at) => (
            <SectionRow key={at} tour={tour} section={section} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: gap.s },
  next: { marginTop: gap.m },
  row: { alignItems: 'flex-start', minHeight: touch.gloved, paddingVertical: gap.s },
  across: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
  angle: { paddingHorizontal: gap.s, paddingVertical: 6, borderRadius: corner.s },
  words: { flex: 1 },
});
