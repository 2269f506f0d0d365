export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Sizes that hold for every rider. What depends on the tier is in tiers.js. */
export const LIMITS = {
  minAge: 18,
  maxAge: 120,
  codeDigits: 6,
  bodyBytes: 64 * 1024,
  bytesPerCharacter: 16,
  displayName: { min: 2, max: 30 },
  eventTitle: { min: 3, max: 60 },
  eventCapacity: { min: 2, max: 50 },
  note: 200,
  message: 2000,
  reportText: 1000,
  meetPoint: 120,
  wearing: 60,
  ridesPerPair: 30,
  search: 100,
  experienceYears: 90,
  choices: 30,
  photos: 6,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 60_000_000,
  loosePhotos: 12,
  tripDays: 200,
  daysAhead: 731,
  rooms: 50,
  markedResorts: 50,
  trips: 200,
  sockets: 10,
  bundledCalls: 20,
  asksPerRider: 2,
  page: { usual: 30, max: 100 },
};

/** How long things last, in milliseconds. */
export const LIFETIMES = {
  resendWait: MINUTE,
  code: 10 * MINUTE,
  idleSession: 90 * DAY,
  loosePhoto: DAY,
  request: 14 * DAY,
  askAgainWait: 14 * DAY,
  genderChangeWait: 30 * DAY,
  position: 30 * MINUTE,
  event: 12 * HOUR,
  notice: 14 * DAY,
  local: 30 * DAY,
  pastRide: 30 * DAY,
  evidence: 30 * DAY,
  deletedAccountTrace: 365 * DAY,
};

/** Guards against spam. The server is handed these, so tests and benchmarks can raise them. */
export const RATES = {
  messages: { max: 60, per: MINUTE },
  requests: { max: 60, per: HOUR },
  reports: { max: 30, per: HOUR },
  writes: { max: 300, per: MINUTE },
  planChanges: { max: 20, per: HOUR },
  newEvents: { max: 20, per: DAY },
  listedPlaces: { max: 60, per: HOUR },
  furtherPages: { max: 200, per: HOUR },
  exports: { max: 5, per: HOUR },
  codesPerNetworkAddress: { max: 60, per: HOUR },
  wrongCodesPerAddress: { max: 20, per: DAY },
};
