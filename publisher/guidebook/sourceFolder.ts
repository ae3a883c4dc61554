import { existsSync, readdirSync, readFileSync, realpathSync, statSync } from 'node:fs';
import path from 'node:path';
import { GuideError } from '../problem';
import { BYTES_PER_MB } from './limits';
import { excerpt, likelyMeant, withSuggestion } from './spelling';

export interface SourceFile {
  /** Relative to the guidebook folder, with forward slashes. */
  name: string;
  path: string;
}

/** macOS stores umlauts decomposed, and it and Windows ignore letter case. */
const nameKey = (name: string): string => name.normalize('NFC').toLowerCase();

const isFolder = (place: string): boolean => existsSync(place) && statSync(place).isDirectory();

/** The one way to a guidebook's files: it finds them alike on every system, and only inside. */
export class SourceFolder {
  private readonly root: string;
  private readonly listings = new Map<string, Map<string, string[]>>();

  constructor(folder: string) {
    if (!isFolder(folder)) {
      throw new GuideError({
        de: `Den Ordner ${folder} gibt es nicht.`,
        en: `There is no folder ${folder}.`,
      });
    }
    this.root = realpathSync(folder);
  }

  has(name: string): boolean {
    return this.locate(name) !== undefined;
  }

  /** In lower case, without hidden files and the lock files of an open spreadsheet. */
  namesIn(subfolder: string): string[] {
    const place = this.locate(subfolder);
    return place ? [...this.listing(place).keys()].filter((name) => !/^(\.|~\$)/.test(name)) : [];
  }

  /** A file that the guide named, with or without its subfolder. */
  named(subfolder: string, typed: string, limitMb = Infinity): SourceFile {
    const parts = typed.split(/[\\/]/).filter((part) => part !== '.');
    if (parts.includes('..') || path.win32.isAbsolute(typed) || typed.includes('://')) {
      throw new GuideError({
        de: `„${excerpt(typed)}“ liegt nicht im Ordner ${subfolder}. Kopiere die Datei dorthin und trage nur ihren Namen ein.`,
        en: `"${excerpt(typed)}" is not inside the folder ${subfolder}. Copy the file there and give only its name.`,
      });
    }
    if (parts.length > 1 && nameKey(parts[0]!) === subfolder) parts.shift();
    return this.file([subfolder, ...parts].join('/'), limitMb);
  }

  file(name: string, limitMb = Infinity): SourceFile {
    const place = this.locate(name);
    if (!place || !existsSync(place) || !statSync(place).isFile()) throw this.missing(name);
    const real = realpathSync(place);
    if (!real.startsWith(path.join(this.root, path.sep))) {
      throw new GuideError({
        de: `${name} ist eine Verknüpfung, die aus dem Ordner des Tourenführers hinausführt. Kopiere die Datei selbst hinein.`,
        en: `${name} is a link that leads out of the guidebook folder. Copy the file itself into the folder.`,
      });
    }
    if (statSync(real).size > limitMb * BYTES_PER_MB) {
      throw new GuideError({
        de: `${name} ist größer als die erlaubten ${limitMb} MB.`,
        en: `${name} is larger than the limit of ${limitMb} MB.`,
      });
    }
    return { name, path: real };
  }

  private missing(name: string): GuideError {
    const { dir, base } = path.posix.parse(nameKey(name));
    const others = this.namesIn(dir).filter((other) => other !== base);
    const stem = `${path.posix.parse(base).name}.`;
    const meant = others.find((other) => other.startsWith(stem)) ?? likelyMeant(base, others);
    return new GuideError(
      withSuggestion({ de: `Die Datei ${name} fehlt.`, en: `The file ${name} is missing.` }, meant),
    );
  }

  private locate(name: string): string | undefined {
    let place = this.root;
    for (const part of name.split('/').filter(Boolean)) {
      const spellings = this.listing(place).get(nameKey(part)) ?? [];
      const found = spellings.length === 1 ? spellings[0] : spellings.find((one) => one === part);
      if (found === undefined) return undefined;
      place = path.join(place, found);
    }
    return place;
  }

  private listing(place: string): Map<string, string[]> {
    let listing = this.listings.get(place);
    if (!listing) {
      listing = new Map();
      for (const name of isFolder(place) ? readdirSync(place).sort() : []) {
        listing.set(nameKey(name), [...(listing.get(nameKey(name)) ?? []), name]);
      }
      this.listings.set(place, listing);
    }
    return listing;
  }
}

export function bytesOf(file: SourceFile): Buffer {
  try {
    return readFileSync(file.path);
  } catch {
    throw new GuideError({
      de: `${file.name} lässt sich nicht öffnen. Schließe die Datei in anderen Programmen und prüfe ihre Zugriffsrechte.`,
      en: `${file.name} cannot be opened. Close it in other programs and check its permissions.`,
    });
  }
}

export function textOf(file: SourceFile): string {
  const bytes = bytesOf(file);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new GuideError({
      de: 'Die Datei ist nicht als UTF-8 gespeichert, ihre Umlaute kämen falsch an. Speichere sie mit dem Zeichensatz UTF-8 (in Excel: Dateityp „CSV UTF-8“).',
      en: 'The file is not saved as UTF-8, so its umlauts would be garbled. Save it with the encoding UTF-8 (in Excel: file type "CSV UTF-8").',
    });
  }
}
