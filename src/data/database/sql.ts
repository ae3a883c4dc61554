import type { SqlConnection } from '@core/services/storage';

export type Sql = Pick<SqlConnection, 'run' | 'all'>;

export async function atomically<Result>(
  connection: SqlConnection,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
  try {
    await connection.exec('BEGIN');
    const result = await work(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and refuses to do so again.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

export const placeholdersFor = (values: readonly unknown[]): string =>
  values.map(() => '?').join(', ');
