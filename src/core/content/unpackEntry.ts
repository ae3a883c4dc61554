import { Inflate, inflateSync } from 'fflate';
import type { Services } from '../services/services';
import { damageIn } from '../sync/failure';
import { neverGiveWay, type GiveWay } from '../sync/pacing';
import type { IndexEntry } from './archive';

/** A phone inflates this much in about 10 ms. */
const STEP_BYTES = 16 * 1024;

/** The spare byte gives away an entry that is longer than it claims. */
const inflateAtOnce = (packed: Uint8Array, size: number) =>
  inflateSync(packed, { out: new Uint8Array(size + 1) });

async function inflateInSteps(packed: Uint8Array, size: number, giveWay: GiveWay) {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    // Throws as soon as the entry outgrows its stated size.
    bytes.set(piece, filled);
    filled += piece.length;
  });
  for (let at = 0; at < packed.length; at += STEP_BYTES) {
    inflater.push(packed.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= packed.length);
    await giveWay();
  }
  return bytes.subarray(0, filled);
}

async function inflateEntry(packed: Uint8Array, { name, size }: IndexEntry, giveWay: GiveWay) {
  try {
    // Most entries are small, and a streaming inflater starts by allocating 160 KB.
    return packed.length <= STEP_BYTES
      ? inflateAtOnce(packed, size).slice()
      : await inflateInSteps(packed, size, giveWay);
  } catch {
    throw damageIn(name, 'it does not inflate to its stated size');
  }
}

/** An entry's verified bytes, from its data in the zip file. */
export async function unpackEntry(
  packed: Uint8Array,
  entry: IndexEntry,
  { sha256, giveWay = neverGiveWay }: Pick<Services, 'sha256'> & { giveWay?: GiveWay },
): Promise<Uint8Array> {
  const bytes = entry.deflated ? await inflateEntry(packed, entry, giveWay) : packed;
  if (bytes.length !== entry.size) throw damageIn(entry.name, 'it is not of its stated size');
  if ((await sha256(bytes)) !== entry.sha256) throw damageIn(entry.name, 'its hash is wrong');
  return bytes;
}
