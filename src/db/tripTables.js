// Maps the trip aggregate's records to table rows. Table and column names in SQL come only from
// this file; every value is bound.
const CHILD_COLUMNS = ['id', 'tripId', 'sortIndex'];

const COLUMNS_BY_TABLE = {
  trips: [
    'id',
    'title',
    'destinationCode',
    'startDate',
    'endDate',
    'purpose',
    'purposeNote',
    'occupation',
    'companionCount',
    'companionRelation',
    'stayExemptDates',
    'status',
    'shelvedAt',
    'createdAt',
    'updatedAt',
  ],
  flights: [
    ...CHILD_COLUMNS,
    'direction',
    'flightNo',
    'airline',
    'fromIata',
    'toIata',
    'departLocal',
    'arriveLocal',
  ],
  stays: [
    ...CHILD_COLUMNS,
    'name',
    'address',
    'lat',
    'lng',
    'checkIn',
    'checkOut',
    'guestName',
    'bookingRef',
    'channel',
    'channelNote',
    'localName',
    'localAddress',
    'phone',
    'countryCode',
  ],
  places: [
    ...CHILD_COLUMNS,
    'name',
    'localName',
    'address',
    'date',
    'time',
    'note',
    'isDestinationCard',
    'countryCode',
  ],
  dietProfiles: [
    ...CHILD_COLUMNS,
    'personType',
    'personName',
    'items',
    'freeText',
    'severity',
    'severityOverrides',
  ],
};
const JSON_COLUMNS = ['stayExemptDates', 'items', 'severityOverrides'];
const BOOLEAN_COLUMNS = ['isDestinationCard'];

// Keeps a statement far below SQLite's limit of 32,766 bound values.
const INSERT_BATCH_SIZE = 200;

/** The trip's array properties. Each is stored in the table of the same name. */
export const CHILD_COLLECTIONS = ['flights', 'stays', 'places', 'dietProfiles'];

function encodeValue(column, value) {
  if (JSON_COLUMNS.includes(column)) return JSON.stringify(value);
  if (BOOLEAN_COLUMNS.includes(column)) return Number(value);
  return value ?? null;
}

export function decodeRow(row) {
  const record = { ...row };
  for (const column of JSON_COLUMNS) {
    if (column in row) record[column] = JSON.parse(row[column]);
  }
  for (const column of BOOLEAN_COLUMNS) {
    if (column in row) record[column] = row[column] === 1;
  }
  return record;
}

export async function insertRecords(connection, table, records) {
  const columns = COLUMNS_BY_TABLE[table];
  const placeholders = `(${columns.map(() => '?').join(', ')})`;

  for (let offset = 0; offset < records.length; offset += INSERT_BATCH_SIZE) {
    const batch = records.slice(offset, offset + INSERT_BATCH_SIZE);
    await connection.runAsync(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((record) => columns.map((column) => encodeValue(column, record[column]))),
    );
  }
}

/** Updates the columns named in `values`. Rejects when `table` has no row `id`. */
export async function updateRecord(connection, table, id, values) {
  const columns = COLUMNS_BY_TABLE[table].filter((column) => column in values);
  const { changes } = await connection.runAsync(
    `UPDATE ${table} SET ${columns.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`,
    [...columns.map((column) => encodeValue(column, values[column])), id],
  );
  if (changes === 0) throw new Error(`table ${table} has no row with id ${id}`);
}
