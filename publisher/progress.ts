import type { Words } from './problem';

export type ReportProgress = (step: Words, done: number, total: number) => void;

export const noProgress: ReportProgress = () => {};
