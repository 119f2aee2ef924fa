/** The user database's schema history. Append to this list, and never edit a released entry. */
export const USER_MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE settings (
    key TEXT PRIMARY KEY,
    value TEXT NOT NULL
  );

  CREATE TABLE saved_places (
    place_id TEXT PRIMARY KEY,
    is_user_spot INTEGER NOT NULL,
    name TEXT NOT NULL,
    is_renamed INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    reminders_on INTEGER NOT NULL,
    threshold INTEGER NOT NULL,
    going_night TEXT,
    going_total INTEGER,
    going_closure_ids TEXT,
    created_at TEXT NOT NULL
  );
  `,
];
