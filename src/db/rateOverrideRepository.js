export function listRateOverrides(connection) {
  return connection.getAllAsync(
    'SELECT currency, jpyPerUnit, updatedAt FROM rateOverrides ORDER BY currency',
  );
}

export function saveRateOverride(connection, { currency, jpyPerUnit, updatedAt }) {
  return connection.runAsync(
    `INSERT INTO rateOverrides (currency, jpyPerUnit, updatedAt) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE SET jpyPerUnit = excluded.jpyPerUnit, updatedAt = excluded.updatedAt`,
    [currency, jpyPerUnit, updatedAt],
  );
}

export function deleteRateOverride(connection, currency) {
  return connection.runAsync('DELETE FROM rateOverrides WHERE currency = ?', [currency]);
}
