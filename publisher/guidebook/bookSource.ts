import type { ResultSource } from '../cache/resultCache';
import type { Reporter } from './reporter';
import type { SourceFolder } from './sourceFolder';

/** What every part of a guidebook is read with. */
export interface BookSource {
  folder: SourceFolder;
  report: Reporter;
  cache: ResultSource;
}
