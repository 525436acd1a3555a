export function findPassportRow(connection) {
  return connection.getFirstAsync('SELECT encryptedFields, imagePath FROM passportCopy');
}

export async function findPassportImagePath(connection) {
  const row = await connection.getFirstAsync('SELECT imagePath FROM passportCopy');
  return row?.imagePath ?? null;
}

export function savePassportFields(connection, { encryptedFields, updatedAt }) {
  return connection.runAsync(
    `INSERT INTO passportCopy (id, encryptedFields, updatedAt) VALUES (1, ?, ?)
     ON CONFLICT DO UPDATE SET encryptedFields = excluded.encryptedFields, updatedAt = excluded.updatedAt`,
    [encryptedFields, updatedAt],
  );
}

/** `initialEncryptedFields` is stored only when the row does not exist yet. */
export function savePassportImagePath(
  connection,
  { imagePath, initialEncryptedFields, updatedAt },
) {
  return connection.runAsync(
    `INSERT INTO passportCopy (id, encryptedFields, imagePath, updatedAt) VALUES (1, ?, ?, ?)
     ON CONFLICT DO UPDATE SET imagePath = excluded.imagePath, updatedAt = excluded.updatedAt`,
    [initialEncryptedFields, imagePath, updatedAt],
  );
}

export function deletePassportRow(connection) {
  return connection.runAsync('DELETE FROM passportCopy');
}
