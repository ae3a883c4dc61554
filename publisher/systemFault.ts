import type { Words } from './problem';

const NO_PERMISSION: Words = { de: 'Die Berechtigung fehlt', en: 'Permission denied' };
const NOT_A_FOLDER: Words = {
  de: 'Hier steht eine Datei, wo ein Ordner sein müsste',
  en: 'A file stands where a folder is needed',
};

const FAULTS: Record<string, Words> = {
  ENOSPC: { de: 'Der Datenträger ist voll', en: 'The disk is full' },
  EROFS: { de: 'Der Datenträger ist schreibgeschützt', en: 'The disk is read-only' },
  EBUSY: { de: 'Ein anderes Programm benutzt die Datei', en: 'Another program is using the file' },
  ENOENT: { de: 'Datei oder Ordner nicht gefunden', en: 'No such file or folder' },
  EACCES: NO_PERMISSION,
  EPERM: NO_PERMISSION,
  ENOTDIR: NOT_A_FOLDER,
  EEXIST: NOT_A_FOLDER,
};

/** Words for a refusal of the file system, where the user can do something about it. */
export function systemFault(error: unknown): Words | undefined {
  const { code = '', path } = error as NodeJS.ErrnoException;
  const fault = FAULTS[code];
  const ending = path ? `: ${path}` : '.';
  return fault && { de: fault.de + ending, en: fault.en + ending };
}
