export const initialSchema = `
  CREATE TABLE trips (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT,
    destinationCode TEXT NOT NULL,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL CHECK (endDate >= startDate),
    purpose TEXT,
    purposeNote TEXT,
    occupation TEXT,
    companionCount INTEGER NOT NULL,
    companionRelation TEXT,
    stayExemptDates TEXT NOT NULL,
    status TEXT NOT NULL CHECK (status IN ('active', 'shelved')),
    shelvedAt TEXT,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE UNIQUE INDEX singleActiveTrip ON trips (status) WHERE status = 'active';

  CREATE TABLE flights (
    id TEXT PRIMARY KEY NOT NULL,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    direction TEXT NOT NULL,
    flightNo TEXT,
    airline TEXT,
    fromIata TEXT,
    toIata TEXT,
    departLocal TEXT NOT NULL,
    arriveLocal TEXT
  );
  CREATE INDEX flightsByTrip ON flights (tripId, sortIndex);

  CREATE TABLE stays (
    id TEXT PRIMARY KEY NOT NULL,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    name TEXT,
    address TEXT,
    lat REAL,
    lng REAL,
    checkIn TEXT NOT NULL,
    checkOut TEXT NOT NULL CHECK (checkOut > checkIn),
    guestName TEXT,
    bookingRef TEXT,
    channel TEXT,
    channelNote TEXT,
    localName TEXT,
    localAddress TEXT,
    phone TEXT,
    countryCode TEXT
  );
  CREATE INDEX staysByTrip ON stays (tripId, sortIndex);

  CREATE TABLE places (
    id TEXT PRIMARY KEY NOT NULL,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    name TEXT,
    localName TEXT,
    address TEXT,
    date TEXT,
    time TEXT,
    note TEXT,
    isDestinationCard INTEGER NOT NULL,
    countryCode TEXT
  );
  CREATE INDEX placesByTrip ON places (tripId, sortIndex);

  CREATE TABLE dietProfiles (
    id TEXT PRIMARY KEY NOT NULL,
    tripId TEXT NOT NULL REFERENCES trips (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    personType TEXT NOT NULL,
    personName TEXT,
    items TEXT NOT NULL,
    freeText TEXT,
    severity TEXT NOT NULL,
    severityOverrides TEXT NOT NULL
  );
  CREATE INDEX dietProfilesByTrip ON dietProfiles (tripId, sortIndex);

  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE rateOverrides (
    currency TEXT PRIMARY KEY NOT NULL,
    jpyPerUnit TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );

  CREATE TABLE favoritePhrases (phraseId TEXT PRIMARY KEY NOT NULL);

  CREATE TABLE passportCopy (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    encryptedFields BLOB NOT NULL,
    imagePath TEXT,
    updatedAt TEXT NOT NULL
  );
`;
