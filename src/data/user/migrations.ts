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

  CREATE TABLE saved_sites (
    place_id TEXT PRIMARY KEY REFERENCES saved_places ON DELETE CASCADE,
    catalog_sha256 TEXT NOT NULL,
    site TEXT NOT NULL
  );

  CREATE TABLE journal_entries (
    id TEXT PRIMARY KEY,
    night_date TEXT NOT NULL,
    place_id TEXT,
    place_name TEXT,
    photo_names TEXT NOT NULL,
    revision_ids TEXT NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    notes TEXT NOT NULL,
    search_text TEXT NOT NULL
  );
  CREATE INDEX journal_entries_by_date ON journal_entries (night_date, created_at, id);

  CREATE TABLE journal_drafts (
    id TEXT PRIMARY KEY,
    night_date TEXT NOT NULL,
    place_id TEXT,
    place_name TEXT,
    photo_names TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    notes TEXT NOT NULL
  );

  -- Not a foreign key, because place_id may also name a catalog place that is not saved.
  CREATE TRIGGER clear_journal_place AFTER DELETE ON saved_places BEGIN
    UPDATE journal_entries SET place_id = NULL WHERE place_id = OLD.place_id;
    UPDATE journal_drafts SET place_id = NULL WHERE place_id = OLD.place_id;
  END;
  `,
];
