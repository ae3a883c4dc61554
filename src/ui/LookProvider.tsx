import { useMemo, type ReactNode } from 'react';
import {
  configureFonts,
  DefaultTheme,
  PaperProvider,
  ThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { LookContext, type Look } from './look';
import { ToastHost } from './ToastHost';
import { themeColours } from './tokens';
import { faceOf } from './typeface';
import { useLessMotion } from './useLessMotion';

/** Paper's Babel plugin does not know `MD3DarkTheme`: importing it would bundle all of Paper. */
function paperTheme(dark: boolean, lessMotion: boolean): MD3Theme {
  const colours = themeColours[dark ? 'dark' : 'light'];
  return {
    ...DefaultTheme,
    dark,
    animation: { scale: lessMotion ? 0 : 1 },
    fonts: configureFonts({ config: { fontFamily: faceOf(400), fontWeight: '400' } }),
    colors: {
      ...DefaultTheme.colors,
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
      elevation: { ...DefaultTheme.colors.elevation, level2: colours.card, level3: colours.card },
    },
  };
}

export function LookProvider({ dark, textScale, children }: Look & { children: ReactNode }) {
  const look = useMemo(() => ({ dark, textScale }), [dark, textScale]);
  const lessMotion = useLessMotion();
  const theme = useMemo(() => paperTheme(dark, lessMotion), [dark, lessMotion]);
  return (
    <LookContext value={look}>
      <PaperProvider theme={theme}>
        {/* Given a theme, Paper's provider always sets its animations to full length. */}
        <ThemeProvider theme={theme}>
          <ToastHost>{children}</ToastHost>
        </ThemeProvider>
      </PaperProvider>
    </LookContext>
  );
}
