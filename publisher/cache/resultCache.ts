import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { namesIn, readIfPresent } from '../files';
import { sha256 } from '../sha256';

const HASH_LENGTH = 64;
const CACHE_FILE = /^[0-9a-f]{64}\.result$/;

export type ResultSource = Pick<ResultCache, 'resultOf'>;

export const noCache: ResultSource = { resultOf: (_inputs, make) => make() };

/**
 * Costly results on disk, each under a hash of all that it depends on. New ones wait in memory
 * until `startSaving`, so that a command which is refused has written nothing.
 */
export class ResultCache {
  private readonly used = new Set<string>();
  private readonly unsaved: { name: string; bytes: Buffer }[] = [];
  private isSaving = false;

  constructor(private readonly folder: string) {}

  async startSaving(): Promise<void> {
    await mkdir(this.folder, { recursive: true });
    this.isSaving = true;
    await this.save();
  }

  async resultOf<Result>(inputs: unknown, make: () => Promise<Result>): Promise<Result> {
    const makeAll = async () => [await make()];
    return (await this.resultsFor([inputs], () => inputs, makeAll)).get(inputs)!;
  }

  /** A result for each item. `make` is called once, with the items that have none yet, if any. */
  async resultsFor<Item, Result>(
    items: Item[],
    inputsOf: (item: Item) => unknown,
    make: (missing: Item[]) => Promise<Result[]>,
  ): Promise<Map<Item, Result>> {
    const results = new Map<Item, Result>();
    const missing = new Map<Item, string>();
    for (const item of items) {
      // Only the engine that wrote a result is sure to read it.
      const name = `${sha256(JSON.stringify([process.versions.v8, inputsOf(item)]))}.result`;
      this.used.add(name);
      const stored = await this.read(name);
      if (stored) results.set(item, deserialize(stored));
      else missing.set(item, name);
    }
    if (missing.size === 0) return results;

    const made = await make([...missing.keys()]);
    for (const [at, [item, name]] of [...missing].entries()) {
      this.unsaved.push({ name, bytes: serialize(made[at]) });
      results.set(item, made[at]!);
    }
    if (this.isSaving) await this.save();
    return results;
  }

  /** Deletes the results that this run had no use for. */
  async sweep(): Promise<void> {
    for (const name of await namesIn(this.folder)) {
      const isUnused = CACHE_FILE.test(name) && !this.used.has(name);
      if (isUnused) await rm(path.join(this.folder, name), { force: true });
    }
  }

  private async save(): Promise<void> {
    for (const { name, bytes } of this.unsaved.splice(0)) {
      await writeFile(path.join(this.folder, name), [sha256(bytes), bytes]);
    }
  }

  /** Each file starts with its own hash, so one that is half written or damaged counts as absent. */
  private async read(name: string): Promise<Buffer | null> {
    const file = await readIfPresent(path.join(this.folder, name));
    if (!file) return null;
    const bytes = file.subarray(HASH_LENGTH);
    return file.toString('latin1', 0, HASH_LENGTH) === sha256(bytes) ? bytes : null;
  }
}
