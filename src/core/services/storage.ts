export type SqlValue = string | number | null;

/** One SQLite connection. Callers keep their statements from overlapping. */
export interface SqlConnection {
  exec(sql: string): Promise<void>;
  run(sql: string, values?: SqlValue[]): Promise<void>;
  all<Row>(sql: string, values?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Databases {
  open(name: string): Promise<SqlConnection>;
  /** The database must be closed. */
  remove(name: string): Promise<void>;
}

export interface KeyValues {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface FolderChild {
  name: string;
  /** Null for a folder. */
  bytes: number | null;
}

/** The folder of the app's files that holds all downloads. Backups leave it out. */
export const DOWNLOADS_FOLDER = 'content';

/** The app's own folder. Paths are relative to it, since its place changes with app updates. */
export interface Files {
  /** Creates the folders above the file, and replaces a file of that name. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Empty where the folder does not exist. */
  list(folder: string): Promise<FolderChild[]>;
  /** Removes a file or a whole folder, if it exists. */
  remove(path: string): Promise<void>;
  /** The address at which an image or map view loads a path. A folder's can be extended. */
  address(path: string): Promise<string>;
  /** Null where the system does not say. */
  freeBytes(): Promise<number | null>;
}
