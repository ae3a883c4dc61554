import type { Files } from '@core/services/storage';
import { Directory, File, Paths } from 'expo-file-system';

// Documents, not the cache: the system may empty the cache at any time.
const fileAt = (path: string) => new File(Paths.document, path);
const folderAt = (path: string) => new Directory(Paths.document, path);
const addressOf = (path: string) => Paths.join(Paths.document, path);

function withFolders(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const documentFiles: Files = {
  write: async (path, bytes) => withFolders(fileAt(path)).write(bytes),
  readBytes: async (path) => fileAt(path).bytes(),
  readText: async (path) => fileAt(path).text(),
  async list(path) {
    const folder = folderAt(path);
    if (!folder.exists) return [];
    return folder
      .list()
      .map((child) => ({ name: child.name, bytes: child instanceof File ? child.size : null }));
  },
  async remove(path) {
    const { exists, isDirectory } = Paths.info(addressOf(path));
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },
  address: async (path) => addressOf(path),
  freeBytes: async () => Paths.availableDiskSpace,
};
