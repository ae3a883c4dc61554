import type { ArchiveKind } from './archive';

/** The parts of a content folder. Everything under `public` may be served to anyone. */
export const contentPaths = {
  manifest: 'public/manifest.json',
  publicArchives: 'public/archives',
  proArchives: 'private/pro',
  versions: 'private/versions',
  cache: 'cache',
};

const PUBLIC_ADDRESS = /^\/archives\/(free|map)-[0-9a-f]{24}\.zip$/;
const PRO_ADDRESS = /^\/pro\/pro-[0-9a-f]{24}\.zip$/;

/** An address comes from the SHA-256 of the zip file, so its bytes can never change. */
export const archiveAddress = (kind: ArchiveKind, sha256: string): string =>
  `/${kind === 'pro' ? 'pro' : 'archives'}/${kind}-${sha256.slice(0, 24)}.zip`;

/** Where an address lies in a content folder; null for anything but an archive's address. */
export function archivePath(address: string): string | null {
  if (PUBLIC_ADDRESS.test(address)) return `public${address}`;
  return PRO_ADDRESS.test(address) ? `private${address}` : null;
}
