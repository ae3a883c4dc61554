import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { COVER_LAYERS, type TerrainSource } from '../terrain/ground';

const PROJECT = path.join(__dirname, '..', '..');

export async function filesFingerprint(files: string[]): Promise<string> {
  const hash = createHash('sha256');
  for (const file of files) {
    for await (const chunk of createReadStream(file)) hash.update(chunk);
  }
  return hash.digest('hex');
}

/** Of source files and folders, so that an update of the tool never serves an older one's work. */
export async function codeFingerprint(...sources: string[]): Promise<string> {
  const files: string[] = [];
  for (const source of sources.map((name) => path.join(PROJECT, name))) {
    const names = source.endsWith('.ts') ? [''] : await readdir(source, { recursive: true });
    files.push(...names.sort().map((name) => path.join(source, name)));
  }
  return filesFingerprint(files.filter((file) => /(?<!\.test)\.ts$/.test(file)));
}

/** By content, so that moving or copying a guidebook redraws nothing. */
export async function terrainFingerprint({ models, cover }: TerrainSource) {
  const contentOf = async (file: string | undefined) => file && filesFingerprint([file]);
  return {
    code: await codeFingerprint(
      'publisher/terrain',
      'src/core/geo',
      'src/core/map/slopeClasses.ts',
    ),
    models: await Promise.all(
      models.map(async (model) => ({ ...model, path: await contentOf(model.path) })),
    ),
    cover: await Promise.all(COVER_LAYERS.map((layer) => contentOf(cover[layer]))),
  };
}
