import { SCENE_INK } from '@core/map/scene/ink';
import type { Pin } from '@core/map/scene/pins';
import type { SceneViewProps } from '@core/map/scene/sceneView';
import { StyleSheet, Text, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** By the number of characters. */
const TEXT_SIZES = [16, 15, 13];
const SMALLEST_TEXT = 10;

export type PinProps = { pin: Pin } & Pick<SceneViewProps, 'typeface' | 'onTap'>;

/** The drawing inside a marker, the same in every map view. */
export function PinFace({ pin, typeface, onTap }: PinProps) {
  const { width, height, headY, text, pressable } = pin;
  return (
    <View
      accessible
      collapsable={false}
      role={pressable ? 'button' : 'img'}
      aria-label={pin.label}
      accessibilityActions={pressable ? [{ name: 'activate' }] : undefined}
      onAccessibilityAction={() => onTap?.(pin.point)}
      style={{ width, height }}
    >
      <Svg aria-hidden width={width} height={height}>
        {pin.paths.map((path, at) => (
          <Path key={at} {...path} strokeLinejoin="round" />
        ))}
      </Svg>
      {text !== undefined && (
        <View aria-hidden style={[styles.head, { width, top: headY - width / 2, height: width }]}>
          <Text
            allowFontScaling={false}
            style={[
              styles.text,
              { fontFamily: typeface, fontSize: TEXT_SIZES[text.length - 1] ?? SMALLEST_TEXT },
            ]}
          >
            {text}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  text: { color: SCENE_INK.pale, includeFontPadding: false },
});
