import type { Services } from '@core/services/services';
import type { SqlConnection, SqlValue } from '@core/services/storage';
import { takingTurns } from '../takingTurns';
import { isDatabaseDamaged } from './diagnosis';
import { migrate } from './migrations';
import { rescueRows, returnRescuedRows } from './rescue';
import { atomically, type Sql } from './sql';

export const DATABASE_NAME = 'firnspur.db';

export interface Database extends Sql {
  /** The work must use the handle that it is given: the database's own waits for it to end. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
}

/**
 * The app's database, opened at first use. All work takes turns, since a statement issued during
 * another's transaction would be rolled back with it. A damaged file is replaced.
 */
export function queuedDatabase({
  databases,
  keyValues,
}: Pick<Services, 'databases' | 'keyValues'>): Database {
  const inTurn = takingTurns();
  let connection: SqlConnection | null = null;
  let isPrepared = false;

  async function connect(): Promise<SqlConnection> {
    connection ??= await databases.open(DATABASE_NAME);
    if (!isPrepared) {
      await migrate(connection);
      await returnRescuedRows(connection, keyValues);
      isPrepared = true;
    }
    return connection;
  }

  async function replace(): Promise<void> {
    if (connection) await rescueRows(connection, keyValues);
    await connection?.close().catch(() => {});
    connection = null;
    isPrepared = false;
    await databases.remove(DATABASE_NAME);
  }

  const queued = <Result>(work: (open: SqlConnection) => Promise<Result>) =>
    inTurn(async () => {
      try {
        return await work(await connect());
      } catch (error) {
        if (!(await isDatabaseDamaged(connection, error))) throw error;
        await replace();
        return work(await connect());
      }
    });

  return {
    run: (sql, values) => queued((open) => open.run(sql, values)),
    all: <Row>(sql: string, values?: SqlValue[]) => queued((open) => open.all<Row>(sql, values)),
    transaction: (work) => queued((open) => atomically(open, work)),
  };
}
