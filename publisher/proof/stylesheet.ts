import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { corner, themeColours } from '@ui/tokens';
import { fontFile } from '../fontFile';

const FACES = { 400: '400Regular', 700: '700Bold', 800: '800ExtraBold' };

/** The app's typeface and its light theme, since a proof stands for paper, then the rules. */
export async function proofStylesheet(): Promise<string> {
  const fonts = Object.entries(FACES).map(async ([weight, face]) => {
    const source = `url(data:font/ttf;base64,${await readFile(fontFile(face), 'base64')})`;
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
