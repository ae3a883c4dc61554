import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTextStyle } from './look';
import type { ColourRole, TextKind } from './tokens';

interface Props extends TextProps {
  kind?: TextKind;
  colour?: ColourRole;
  centred?: boolean;
}

export function Text({ kind = 'body', colour, centred, style, ...rest }: Props) {
  const quiet = kind === 'caption' || kind === 'label';
  return (
    <NativeText
      allowFontScaling={false}
      android_hyphenationFrequency="normal"
      style={[
        styles.text,
        useTextStyle(kind, colour ?? (quiet ? 'caption' : 'text')),
        kind === 'label' && styles.capitals,
        centred && styles.centred,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], flexShrink: 1 },
  capitals: { textTransform: 'uppercase', letterSpacing: 0.6 },
  centred: { textAlign: 'center' },
});
