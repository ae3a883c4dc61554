import type { Files, FolderChild } from '@core/services/storage';

const partsOf = (path: string) => ['documents', ...path.split('/').filter(Boolean)];

async function folderAt(parts: string[], create = false): Promise<FileSystemDirectoryHandle> {
  let folder = await navigator.storage.getDirectory();
  for (const name of parts) folder = await folder.getDirectoryHandle(name, { create });
  return folder;
}

async function handleAt(path: string, create = false): Promise<FileSystemFileHandle> {
  const parts = partsOf(path);
  return (await folderAt(parts.slice(0, -1), create)).getFileHandle(parts.at(-1)!, { create });
}

const fileAt = async (path: string) => (await handleAt(path)).getFile();

async function store(path: string, data: FileSystemWriteChunkType): Promise<void> {
  const stream = await (await handleAt(path, true)).createWritable();
  await stream.write(data);
  await stream.close();
}

const whenMissing =
  <Value>(value: Value) =>
  (error: unknown): Value => {
    if (error instanceof DOMException && error.name === 'NotFoundError') return value;
    throw error;
  };

async function childrenOf(folder: FileSystemDirectoryHandle): Promise<FolderChild[]> {
  const handles = await Array.fromAsync(folder.values());
  return Promise.all(
    handles.map(async (handle) => ({
      name: handle.name,
      bytes: handle.kind === 'file' ? (await handle.getFile()).size : null,
    })),
  );
}

/** The browser's private file system, in place of the phone's documents folder. */
export const browserFiles: Files = {
  write: (path, bytes) => store(path, bytes as Uint8Array<ArrayBuffer>),
  readBytes: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
  readText: async (path) => (await fileAt(path)).text(),
  list: (path) => folderAt(partsOf(path)).then(childrenOf, whenMissing([])),
  remove(path) {
    const parts = partsOf(path);
    return folderAt(parts.slice(0, -1))
      .then((folder) => folder.removeEntry(parts.at(-1)!, { recursive: true }))
      .catch(whenMissing(undefined));
  },
  // An image can only load a blob. The map view reads `opfs://` addresses below a folder itself.
  address: (path) =>
    folderAt(partsOf(path)).then(
      () => `opfs://${path}`,
      async () => URL.createObjectURL(await fileAt(path).catch(whenMissing(new Blob()))),
    ),
  async freeBytes() {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },
};
