import type { Tour } from '@core/content/tour';
import { LEGS } from '@core/content/terrain';
import { routeStrokes } from '@core/map/scene/strokes';
import { usePreference } from '@state/preferences';
import { Text } from '@ui/Text';
import { gap } from '@ui/tokens';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Says which line is which, in the very strokes that the map draws. */
export function LineKey({ tour }: { tour: Tour }) {
  const { t } = useTranslation('map');
  const strokes = routeStrokes(tour, usePreference('slopeShading'));
  return (
    <View accessible role="img" aria-label={t('card.key')} style={styles.key}>
      {LEGS.map((leg) => (
        <View key={leg} style={styles.entry}>
          <Svg width={30} height={10}>
            {strokes
              .filter(({ id }) => id.startsWith(leg))
              .map(({ id, colour, widthDp, dashDp }) => (
                <Path
                  key={id}
                  d="M0 5h30"
                  stroke={colour}
                  strokeWidth={widthDp}
                  strokeDasharray={dashDp}
                />
              ))}
          </Svg>
          <Text kind="tag" colour="caption">
            {t(`card.${leg}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { gap: 2 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: gap.s },
});
