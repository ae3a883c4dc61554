import { remembered } from '@core/remembered';
import { createContext, use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { clamped } from '@core/numbers';
import { textStyles, themeColours, type ColourRole, type Colours, type TextKind } from './tokens';
import { faceOf } from './typeface';

export interface Look {
  dark: boolean;
  /** The system's text size: 1 is normal. */
  textScale: number;
}

export const LookContext = createContext<Look>({ dark: false, textScale: 1 });

export const useDark = (): boolean => use(LookContext).dark;

export const useColours = (): Colours => themeColours[useDark() ? 'dark' : 'light'];

/** True where text is so large that things side by side should stack. */
export const useLargeText = (): boolean => use(LookContext).textScale >= 1.4;

/** Made once for each look, since every line of every row asks for one. */
const textStyleOf = remembered((kind: TextKind, color: string, textScale: number): TextStyle => {
  const { size, line, weight, growth } = textStyles[kind];
  const scale = clamped(textScale, 1, growth);
  return StyleSheet.create({
    text: { color, fontFamily: faceOf(weight), fontSize: size * scale, lineHeight: line * scale },
  }).text;
});

/** The result is already scaled, so whatever draws it must turn `allowFontScaling` off. */
export const useTextStyle = (kind: TextKind, colour: ColourRole = 'text'): TextStyle =>
  textStyleOf(kind, useColours()[colour], use(LookContext).textScale);

/** Declares styles that depend on the theme. Returns the hook that gives the current ones. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(themeColours.light));
  const dark = StyleSheet.create(build(themeColours.dark));
  return function useStyles() {
    return useDark() ? dark : light;
  };
}
