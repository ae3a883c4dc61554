import type { SqlConnection } from '@core/services/storage';
import { SyncError } from '@core/sync/failure';

/** SQLite's own words, since the drivers pass on no result code. */
const SIGNS_OF_DAMAGE = [
  /disk image is malformed|malformed database schema/,
  /not a database|unsupported file format/,
  /no such (table|column)|has no column|table \w+ already exists/,
];

const namesDamage = (error: unknown) => SIGNS_OF_DAMAGE.some((sign) => sign.test(String(error)));

const SELF_CHECK = 'PRAGMA quick_check(1)';

async function failsSelfCheck(connection: SqlConnection): Promise<boolean> {
  try {
    const findings = await connection.all<{ quick_check: string }>(SELF_CHECK);
    // A page that the system would not hand over may well be sound.
    return findings.some(({ quick_check }) => !/^ok$|unable to get the page/.test(quick_check));
  } catch {
    // expo-sqlite can replace a query's error with one of its own, but passes on that of `exec`.
    return connection.exec(SELF_CHECK).then(() => false, namesDamage);
  }
}

/** Judges a failure. A busy, full or unreachable database is not damaged, and is never replaced. */
export async function isDatabaseDamaged(
  connection: SqlConnection | null,
  error: unknown,
): Promise<boolean> {
  if (error instanceof SyncError) return false;
  return namesDamage(error) || (connection !== null && failsSelfCheck(connection));
}
