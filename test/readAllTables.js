/** Returns every row of every table by table name, for comparing two states of a database. */
export async function readAllTables(connection) {
  const tables = await connection.getAllAsync(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    rowsByTable[name] = await connection.getAllAsync(`SELECT * FROM ${name} ORDER BY 1`);
  }
  return rowsByTable;
}
