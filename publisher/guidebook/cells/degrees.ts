import { decimalOf } from './quantities';
import { unreadableCell } from './text';

const ANGLE =
  /^([a-z+-]?)([\d.,]+)(?:[°º](?:([\d.,]+)(?:['’′](?:([\d.,]+)(?:["”“″]|'')?)?)?)?)?([a-z]?)$/;

type Signs = Partial<Record<string, number>>;
const PLAIN_SIGNS: Signs = { '': 1, '+': 1, '-': -1 };

export const latitudeFrom = (text: string): number =>
  degreesFrom(text, { n: 1, s: -1 }, '47.21345, 47°12\'48"N');

/** "O" is the German for east. */
export const longitudeFrom = (text: string): number =>
  degreesFrom(text, { e: 1, o: 1, w: -1 }, '11.02345, 11°01\'24"E');

function degreesFrom(text: string, hemispheres: Signs, examples: string): number {
  const compact = text
    .toLowerCase()
    .replace(/[−–]/, '-')
    .replace(/(?<!\d)\s|\s(?!\d)/g, '');
  const [, before = '', whole = '', minutes, seconds, after = ''] = ANGLE.exec(compact) ?? [];
  const sign = { ...PLAIN_SIGNS, ...hemispheres }[before + after] ?? NaN;
  const sixtieths = [minutes, seconds].map((part) => decimalOf(part ?? '0'));
  const degrees = sign * (decimalOf(whole) + sixtieths[0]! / 60 + sixtieths[1]! / 3600);
  if (Math.abs(degrees) <= 180 && sixtieths.every((part) => part < 60)) return keptDegrees(degrees);
  throw unreadableCell(text, {
    de: `Erwartet sind Grad (WGS84), keine Landeskoordinaten. Beispiele: ${examples}. Falls das Tabellenprogramm die Zahl verändert hat, tippe sie neu ein, mit ° dahinter.`,
    en: `Give degrees (WGS84), not a national grid. Examples: ${examples}. If the spreadsheet has changed the number, type it again with ° after it.`,
  });
}

/** Six decimals are a tenth of a metre. */
export const keptDegrees = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
