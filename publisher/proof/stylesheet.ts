import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { corner, themeColours } from '@ui/tokens';

const FACES = {
  400: require.resolve('@expo-google-fonts/atkinson-hyperlegible-next/400Regular/AtkinsonHyperlegibleNext_400Regular.ttf'),
  700: require.resolve('@expo-google-fonts/atkinson-hyperlegible-next/700Bold/AtkinsonHyperlegibleNext_700Bold.ttf'),
  800: require.resolve('@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold/AtkinsonHyperlegibleNext_800ExtraBold.ttf'),
};

/** The app's typeface and its light theme, since a proof stands for paper, then the rules. */
export async function proofStylesheet(): Promise<string> {
  const fonts = Object.entries(FACES).map(async ([weight, file]) => {
    const source = `url(data:font/ttf;base64,${await readFile(file, 'base64')})`;
    return `@font-face { font-family: Book; font-weight: ${weight}; src: ${source}; }`;
  });
  const tokens = [
    ...Object.entries(themeColours.light).map(([role, colour]) => `--${role}: ${colour};`),
    ...Object.entries(corner).map(([size, radius]) => `--corner-${size}: ${radius}px;`),
  ];
  const rules = ['layout.css', 'drawings.css', 'print.css'].map((name) =>
    readFile(path.join(__dirname, name), 'utf8'),
  );
  return [`:root { ${tokens.join(' ')} }`, ...(await Promise.all([...rules, ...fonts]))].join('\n');
}
