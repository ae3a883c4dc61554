/** One face of the app's typeface, such as "700Bold". */
export const fontFile = (face: string): string =>
  require.resolve(
    `@expo-google-fonts/atkinson-hyperlegible-next/${face}/AtkinsonHyperlegibleNext_${face}.ttf`,
  );
