/** SQLite binds at most 32,766 values in a statement, which 1,000 rows of up to 32 columns stay under. */
const ROWS_PER_STATEMENT = 1000;

export function* inChunks<Row>(rows: readonly Row[]): Generator<Row[]> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    yield rows.slice(start, start + ROWS_PER_STATEMENT);
  }
}
