/** Keeps a multi-row statement far below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 500;

/** Splits `rows` into groups that fit one statement each. Returns no group for no rows. */
export function splitIntoBatches<Row>(rows: readonly Row[]): Row[][] {
  const batches: Row[][] = [];
  for (let index = 0; index < rows.length; index += MAX_ROWS_PER_STATEMENT) {
    batches.push(rows.slice(index, index + MAX_ROWS_PER_STATEMENT));
  }
  return batches;
}
