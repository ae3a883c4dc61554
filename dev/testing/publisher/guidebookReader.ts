import { expect } from '@jest/globals';
import { readGuidebook } from '../../../publisher/guidebook/readGuidebook';
import { problemLine } from '../../../publisher/problem';
import { scratchFolders } from '../scratchFolders';
import { writeGuidebookFolder, type FolderContents } from './guidebookFolder';

/** Gives a test file a way to write a guidebook and read it back, with its problems as printed. */
export function guidebookReader() {
  const newFolder = scratchFolders();
  return async (contents?: FolderContents, alter?: (folder: string) => void) => {
    const folder = newFolder();
    await writeGuidebookFolder(folder, contents);
    alter?.(folder);
    const { guidebook, problems } = await readGuidebook(folder);
    return { ...guidebook, problems: problems.map((problem) => problemLine(problem, 'en')) };
  };
}

/** Equals a list of printed problems that match the patterns, one each. */
export const like = (...patterns: RegExp[]) =>
  patterns.map((pattern) => expect.stringMatching(pattern));
