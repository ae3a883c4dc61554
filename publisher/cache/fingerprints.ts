import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { sha256, sha256OfFile } from '../sha256';
import { COVER_LAYERS, type TerrainSource } from '../terrain/ground';

const PUBLISHER = path.join(__dirname, '..');
const CORE = path.join(PUBLISHER, '..', 'src', 'core');
/** An import of our own code, or the file of a worker. Types have no effect on results. */
const OWN_MODULE = /(?:^import (?!type )[^']*|require\.resolve\(\s*)'(@core\/|(?=\.))([^']+)'/gm;

const knownCode = new Map<string, Promise<string>>();

/**
 * Of a module and all that it uses, so that an updated tool never serves an older one's work.
 * A relative path starts at `publisher/`.
 */
export function codeFingerprint(modulePath: string): Promise<string> {
  if (!knownCode.has(modulePath)) knownCode.set(modulePath, hashOfCode(modulePath));
  return knownCode.get(modulePath)!;
}

async function hashOfCode(modulePath: string): Promise<string> {
  const hash = createHash('sha256');
  const modules = new Set([path.resolve(PUBLISHER, modulePath)]);
  for (const name of modules) {
    const source = await readFile(path.extname(name) ? name : `${name}.ts`, 'utf8');
    hash.update(source);
    for (const [, isCore, used = ''] of source.matchAll(OWN_MODULE)) {
      modules.add(path.join(isCore ? CORE : path.dirname(name), used));
    }
  }
  return hash.digest('hex');
}

/** By content, so that moving or copying a guidebook redraws nothing. */
export async function terrainFingerprint({ models, cover }: TerrainSource): Promise<string> {
  const parts = await Promise.all([
    codeFingerprint('terrain/openGround'),
    ...models.map(async (model) => ({ ...model, path: await sha256OfFile(model.path) })),
    ...COVER_LAYERS.map((layer) => cover[layer] && sha256OfFile(cover[layer])),
  ]);
  return sha256(JSON.stringify(parts));
}
