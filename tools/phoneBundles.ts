import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumOf } from '@core/numbers';
import { exportEntry } from '../dev/scripts/expo';
import { cachePath } from '../dev/scripts/projectPaths';

export interface PhoneBundle {
  platform: string;
  codeBytes: number;
  assetBytes: number;
  /** The source files in it, relative to the project. */
  sources: string[];
}

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

/** Bundles one of the two entry points for iOS and Android, as a build does. */
export async function exportPhoneBundles(entry: 'release' | 'dev'): Promise<PhoneBundle[]> {
  const out = cachePath('bundles', entry);
  // Hermes' compiler is not built for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await exportEntry(entry, out, ['-p', 'ios', '-p', 'android', '--source-maps', ...bytecode]);

  const json = (name: string) => JSON.parse(readFileSync(path.join(out, name), 'utf8'));
  const size = (name: string) => statSync(path.join(out, name)).size;
  const { fileMetadata }: ExportMetadata = json('metadata.json');
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    codeBytes: size(bundle),
    assetBytes: sumOf(assets.map((asset) => size(asset.path))),
    sources: json(`${bundle}.map`).sources,
  }));
}
