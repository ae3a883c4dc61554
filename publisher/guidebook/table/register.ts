import { GuideError, type Words } from '../../problem';
import { idFrom } from '../cells/text';
import { excerpt, likelyMeant, plainSpelling, withSuggestion } from '../spelling';

/**
 * The entries of one table by id. A reference to a faulty row, or into a table that could not be
 * read, is not reported again: one fault brings one message.
 */
export class Register<Entry extends { id: string }> {
  private readonly rows = new Map<string, number>();
  private readonly entries = new Map<string, Entry>();

  constructor(
    private readonly isReadable: boolean,
    private readonly unknown: (id: string) => Words,
  ) {}

  get sound(): Entry[] {
    return [...this.entries.values()];
  }

  get isFaultless(): boolean {
    return this.isReadable && this.entries.size === this.rows.size;
  }

  claim(text: string, row: number): string {
    const id = idFrom(text);
    const first = this.rows.get(id);
    if (first !== undefined) {
      throw new GuideError({
        de: `Die Kennung „${id}“ ist doppelt: Sie steht schon in Zeile ${first}.`,
        en: `Duplicate id: "${id}" is already used in row ${first}.`,
      });
    }
    this.rows.set(id, row);
    return id;
  }

  keep(entry: Entry | undefined): void {
    if (entry) this.entries.set(entry.id, entry);
  }

  lookUp(text: string): Entry | undefined {
    const id = text.toLowerCase();
    if (this.rows.has(id) || !this.isReadable) return this.entries.get(id);
    const meant = likelyMeant(plainSpelling(text), [...this.rows.keys()]);
    throw new GuideError(withSuggestion(this.unknown(excerpt(text)), meant));
  }
}
