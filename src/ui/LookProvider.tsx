import { useMemo, type ReactNode } from 'react';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  PaperProvider,
  type MD3Theme,
} from 'react-native-paper';
import { LookContext, type Look } from './look';
import { ToastHost } from './ToastHost';
import { themeColours } from './tokens';
import { faceOf } from './typeface';

/** Leaves `animation` out, so that Paper follows the system's setting for reduced motion. */
function paperTheme(dark: boolean): Omit<MD3Theme, 'animation'> {
  const { animation, ...base } = dark ? MD3DarkTheme : MD3LightTheme;
  const colours = themeColours[dark ? 'dark' : 'light'];
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: faceOf(400), fontWeight: '400' } }),
    colors: {
      ...base.colors,
      primary: colours.accent,
      onPrimary: colours.onPrimary,
      secondaryContainer: colours.selection,
      onSecondaryContainer: colours.text,
      background: colours.ground,
      surface: colours.card,
      surfaceVariant: colours.well,
      onSurface: colours.text,
      onSurfaceVariant: colours.caption,
      inverseSurface: colours.primary,
      outline: colours.outline,
      outlineVariant: colours.hairline,
      error: colours.danger,
      backdrop: colours.scrim,
      elevation: { ...base.colors.elevation, level2: colours.card, level3: colours.card },
    },
  };
}

export function LookProvider({ dark, textScale, children }: Look & { children: ReactNode }) {
  const look = useMemo(() => ({ dark, textScale }), [dark, textScale]);
  const theme = useMemo(() => paperTheme(dark), [dark]);
  return (
    <LookContext value={look}>
      <PaperProvider theme={theme}>
        <ToastHost>{children}</ToastHost>
      </PaperProvider>
    </LookContext>
  );
}
