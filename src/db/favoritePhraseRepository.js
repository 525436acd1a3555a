export async function listFavoritePhraseIds(connection) {
  const rows = await connection.getAllAsync('SELECT phraseId FROM favoritePhrases ORDER BY rowid');
  return rows.map((row) => row.phraseId);
}

export function addFavoritePhrase(connection, phraseId) {
  return connection.runAsync(
    'INSERT INTO favoritePhrases (phraseId) VALUES (?) ON CONFLICT DO NOTHING',
    [phraseId],
  );
}

export function removeFavoritePhrase(connection, phraseId) {
  return connection.runAsync('DELETE FROM favoritePhrases WHERE phraseId = ?', [phraseId]);
}
