import type { Databases, Files, KeyValues, SqlValue } from '@core/services/storage';
import initSqlJs, { type Database } from 'sql.js';
import type { PowerSupply } from './powerSupply';

/** All that a phone keeps between runs of the app. Tests may read it, and damage it. */
export const emptyDisk = () => ({
  files: new Map<string, Uint8Array>(),
  keyValues: new Map<string, string>(),
  /** A file's bytes until it is first opened. */
  databases: new Map<string, Database | Uint8Array>(),
  freeBytes: 8e9 as number | null,
  root: 'file:///documents',
});
type MemoryDisk = ReturnType<typeof emptyDisk>;

/** SQLite and the key-value store write wholly or not at all. */
const leaveNothing = () => {};

export function memoryFiles(disk: MemoryDisk, { read, write }: PowerSupply) {
  const pathsUnder = (folder: string) =>
    [...disk.files.keys()].filter((path) => path.startsWith(`${folder}/`));

  function contentsOf(path: string): Uint8Array {
    const bytes = disk.files.get(path);
    if (!bytes) throw new Error(`There is no file at ${path}.`);
    return bytes;
  }

  function childrenOf(folder: string) {
    const sizes = new Map<string, number | null>();
    for (const path of pathsUnder(folder)) {
      const [name, deeper] = path.slice(folder.length + 1).split('/');
      sizes.set(name!, deeper ? null : contentsOf(path).length);
    }
    return Array.from(sizes, ([name, bytes]) => ({ name, bytes }));
  }

  const files: Files = {
    write: (path, bytes) =>
      write(
        () => disk.files.set(path, new Uint8Array(bytes)),
        () => disk.files.set(path, bytes.slice(0, bytes.length >> 1)),
      ),
    readBytes: (path) => read(() => contentsOf(path)),
    readText: (path) => read(() => Buffer.from(contentsOf(path)).toString()),
    list: (folder) => read(() => childrenOf(folder)),
    remove: (path) =>
      write(() => [path, ...pathsUnder(path)].forEach((each) => disk.files.delete(each))),
    address: async (path) => `${disk.root}/${path}`,
    freeBytes: async () => disk.freeBytes,
  };
  return { ...files, setFreeBytes: (bytes: number | null) => void (disk.freeBytes = bytes) };
}

export const memoryKeyValues = (disk: MemoryDisk, { read, write }: PowerSupply): KeyValues => ({
  getItem: (key) => read(() => disk.keyValues.get(key) ?? null),
  setItem: (key, value) => write(() => disk.keyValues.set(key, value), leaveNothing),
});

function rowsOf<Row>(database: Database, sql: string, values?: SqlValue[]): Row[] {
  const [result] = database.exec(sql, values);
  const named = (row: unknown[]) => result!.columns.map((column, at) => [column, row[at]]);
  return (result?.values ?? []).map((row) => Object.fromEntries(named(row)));
}

/** What SQLite's journal does with the transaction of a process that was killed. */
function undoUnfinished(database: Database): void {
  database.exec('SAVEPOINT reopened; ROLLBACK');
}

export const memoryDatabases = (disk: MemoryDisk, { read, write }: PowerSupply): Databases => ({
  async open(name) {
    const engine = await initSqlJs();
    const database = await read(() => {
      const kept = disk.databases.get(name);
      const opened = kept instanceof engine.Database ? kept : new engine.Database(kept);
      if (opened === kept) undoUnfinished(opened);
      disk.databases.set(name, opened);
      return opened;
    });
    const run = (sql: string, values?: SqlValue[]) =>
      write(
        () => database.run(sql, values),
        /^(BEGIN|ROLLBACK)$/.test(sql) ? undefined : leaveNothing,
      );
    return {
      exec: run,
      run,
      all: <Row>(sql: string, values?: SqlValue[]) =>
        read(() => rowsOf<Row>(database, sql, values)),
      close: async () => {},
    };
  },
  remove: (name) => write(() => disk.databases.delete(name)),
});
