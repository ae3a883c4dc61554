import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColours } from './look';

const STEPS = 60;

/** The rings of an invented hill, whose spurs twist a little as they descend. */
function hill(x: number, y: number, rings: number): string {
  return Array.from({ length: rings }, (_, ring) => {
    const points = Array.from({ length: STEPS }, (__, step) => {
      const turn = (step / STEPS) * 2 * Math.PI;
      const spurs = 0.14 * Math.sin(3 * turn + ring * 0.2) + 0.05 * Math.sin(5 * turn - ring * 0.3);
      const reach = (16 + ring * 19) * (1 + spurs);
      return [x + 1.45 * reach * Math.cos(turn), y + reach * Math.sin(turn)];
    });
    return `M${points.map((point) => point.map((part) => part.toFixed(1))).join('L')}Z`;
  }).join('');
}

const drawings = {
  header: { height: 150, path: hill(300, 28, 6), anchor: 'xMaxYMin meet' },
  centre: { height: 340, path: hill(190, 140, 6), anchor: 'xMidYMin meet' },
};

/** Faint contour lines behind a title or an empty screen. */
export const Isolines = memo(function Isolines({ at }: { at: keyof typeof drawings }) {
  const { height, path, anchor } = drawings[at];
  return (
    <View aria-hidden style={styles.behind}>
      <Svg width="100%" height={height} viewBox={`0 0 390 ${height}`} preserveAspectRatio={anchor}>
        <Path d={path} fill="none" stroke={useColours().text} strokeOpacity={0.08} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
