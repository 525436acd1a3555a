export async function readSettings(connection) {
  const rows = await connection.getAllAsync('SELECT name, value FROM settings');
  return Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)]));
}

export function saveSetting(connection, name, value) {
  return connection.runAsync(
    'INSERT INTO settings (name, value) VALUES (?, ?) ON CONFLICT DO UPDATE SET value = excluded.value',
    [name, JSON.stringify(value)],
  );
}
