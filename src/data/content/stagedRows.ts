import type { Sql } from '../database/sql';
import type { Depot } from './depot';
import { importRow, TOUR_TABLES, type DueRow } from './importRows';

/** Put before a row's source, it hides the row from every reader. */
const STAGED = 'staged ';
const IS_STAGED = `source GLOB '${STAGED}*'`;

/** Every other use of the database waits for a transaction, so these are kept short. */
const ROWS_PER_TRANSACTION = 10;

/** Does the slow part of an import ahead of the swap. */
export async function stageRows(depot: Depot, rows: DueRow[]): Promise<void> {
  for (let at = 0; at < rows.length; at += ROWS_PER_TRANSACTION) {
    await depot.database.transaction(async (sql) => {
      for (const row of rows.slice(at, at + ROWS_PER_TRANSACTION)) {
        await importRow(depot, sql, row, STAGED + row.source);
      }
    });
  }
}

export async function adoptStagedRows(sql: Sql): Promise<void> {
  for (const table of TOUR_TABLES) {
    await sql.run(
      `UPDATE OR REPLACE ${table} SET source = substr(source, ${STAGED.length + 1})
       WHERE ${IS_STAGED}`,
    );
  }
}

export async function discardStagedRows(sql: Sql): Promise<void> {
  for (const table of TOUR_TABLES) await sql.run(`DELETE FROM ${table} WHERE ${IS_STAGED}`);
}
