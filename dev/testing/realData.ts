import { test } from '@jest/globals';
import path from 'node:path';

const folder = process.env.REAL_DATA;

/** A test on real files that are not part of the project. Skipped unless REAL_DATA names them. */
export const testWithRealData = folder ? test : test.skip;

export const realDataPath = (...parts: string[]): string => path.resolve(folder ?? '', ...parts);
