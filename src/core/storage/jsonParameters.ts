// Passes a list to SQLite as one JSON parameter. Building a parameter for every cell of 500 rows
// stalls the screen, and a statement takes at most 32,766 parameters.
import { getTableColumns, sql, type SQL, type Table } from 'drizzle-orm';

/** Returns a subquery that yields `values`, for `inArray`. */
export function selectValues(values: readonly string[]): SQL {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
}

/** Returns a query that yields `rows` in the column order of `table`, for `insert().select()`. */
export function selectRows<TargetTable extends Table>(
  table: TargetTable,
  rows: readonly TargetTable['$inferSelect'][],
): SQL {
  const columns = Object.entries(getTableColumns(table));
  const cells = rows.map((row) =>
    columns.map(([fieldName, column]) => column.mapToDriverValue(row[fieldName])),
  );
  const elements = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite parses a following ON CONFLICT as the ON of a join.
  return sql`SELECT ${elements} FROM json_each(${JSON.stringify(cells)}) WHERE true`;
}
