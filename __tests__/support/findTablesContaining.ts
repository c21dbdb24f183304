import type { Pool } from "pg";

/** Returns the name of every table with a row whose text form contains `text`. */
export async function findTablesContaining(pool: Pool, text: string): Promise<string[]> {
  const tables = await pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const tableNames = [];
  for (const { tablename } of tables.rows) {
    const sql = `SELECT FROM "${tablename}" AS record WHERE strpos(record::text, $1) > 0`;
    if ((await pool.query(sql, [text])).rowCount) {
      tableNames.push(tablename);
    }
  }
  return tableNames;
}
