import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';

export const sha256 = (data: Uint8Array | string): string =>
  createHash('sha256').update(data).digest('hex');

export async function sha256OfPieces(pieces: AsyncIterable<Uint8Array>): Promise<string> {
  const hash = createHash('sha256');
  for await (const piece of pieces) hash.update(piece);
  return hash.digest('hex');
}

export const sha256OfFile = (file: string): Promise<string> =>
  sha256OfPieces(createReadStream(file));
