import { ZIP_HEADER_BYTES, type IndexEntry } from '@core/content/archive';

/**
 * The records around the data in a zip file. fflate writes a zip either whole in memory or with
 * each entry's size after its data, and an archive full of photos allows neither.
 */
export interface ZipMember extends IndexEntry {
  crc32: number;
}

const SIGNATURES = { localHeader: 0x04034b50, directoryRecord: 0x02014b50, end: 0x06054b50 };
const ZIP_VERSION = 20;
const METHODS = { stored: 0, deflated: 8 };
/** Noon on 1 January 2000. A real date would make every run's bytes differ. */
const FIXED_DATE = 0x28216000;
const MOST_COUNTED = 0xffff;

type Field = [bytes: number, value: number];

function record(fields: Field[], name = ''): Buffer {
  const packed = fields.map(([bytes, value]) => {
    const field = Buffer.allocUnsafe(bytes);
    field.writeUIntLE(value, 0, bytes);
    return field;
  });
  return Buffer.concat([...packed, Buffer.from(name)]);
}

const unused = (bytes: number): Field => [bytes, 0];

const memberFields = ({ name, deflated, crc32, length, size }: ZipMember): Field[] => [
  [2, ZIP_VERSION],
  unused(2),
  [2, deflated ? METHODS.deflated : METHODS.stored],
  [4, FIXED_DATE],
  [4, crc32],
  [4, length],
  [4, size],
  [2, Buffer.byteLength(name)],
  unused(2),
];

export const localHeaderBytes = (name: string): number =>
  ZIP_HEADER_BYTES + Buffer.byteLength(name);

export const localHeader = (member: ZipMember): Buffer =>
  record([[4, SIGNATURES.localHeader], ...memberFields(member)], member.name);

const directoryRecord = (member: ZipMember): Buffer =>
  record(
    [
      [4, SIGNATURES.directoryRecord],
      [2, ZIP_VERSION],
      ...memberFields(member),
      unused(6),
      unused(4),
      [4, member.start - localHeaderBytes(member.name)],
    ],
    member.name,
  );

/** All that follows the last member's data, which ends at `start`. */
export function zipDirectory(members: ZipMember[], start: number): Buffer {
  const directory = Buffer.concat(members.map(directoryRecord));
  const count: Field = [2, Math.min(members.length, MOST_COUNTED)];
  const place: Field[] = [
    [4, directory.length],
    [4, start],
  ];
  const end = record([[4, SIGNATURES.end], unused(4), count, count, ...place, unused(2)]);
  return Buffer.concat([directory, end]);
}
