PRAGMA page_size = 2048;

CREATE TABLE countries (
  code TEXT PRIMARY KEY,
  names TEXT NOT NULL, -- JSON object by language
  park_count INTEGER NOT NULL
) WITHOUT ROWID;

CREATE TABLE regions (code TEXT PRIMARY KEY, name TEXT NOT NULL) WITHOUT ROWID;

CREATE TABLE time_zones (id INTEGER PRIMARY KEY, name TEXT NOT NULL);

CREATE TABLE places (
  rank INTEGER PRIMARY KEY, -- 1 is the most prominent; not stable across builds
  id TEXT NOT NULL UNIQUE,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  local_names TEXT, -- JSON object by language
  country_code TEXT NOT NULL REFERENCES countries,
  region_code TEXT REFERENCES regions,
  lat_e4 INTEGER NOT NULL, -- degrees × 10,000
  lon_e4 INTEGER NOT NULL,
  time_zone_id INTEGER NOT NULL REFERENCES time_zones,
  glow_step INTEGER, -- the cell of the glow grid; null outside it
  cloud_pct BLOB NOT NULL, -- the cell of the cloud grid
  elevation_m INTEGER,
  dark_sky_category TEXT,
  us_park_code TEXT
);

CREATE INDEX parks_by_position ON places (lat_e4, lon_e4) WHERE kind <> 'town';
CREATE INDEX towns_by_position ON places (lat_e4, lon_e4) WHERE kind = 'town';

CREATE TABLE name_terms (
  term TEXT NOT NULL,
  rank INTEGER NOT NULL REFERENCES places,
  is_whole_name INTEGER NOT NULL,
  PRIMARY KEY (term, rank)
) WITHOUT ROWID;

-- Words that narrow a search. `code` is a country code, a region code or a kind.
CREATE TABLE qualifier_terms (
  term TEXT NOT NULL,
  code TEXT NOT NULL,
  PRIMARY KEY (term, code)
) WITHOUT ROWID;

CREATE TABLE grids (
  name TEXT PRIMARY KEY,
  south INTEGER NOT NULL,
  north INTEGER NOT NULL,
  cells_per_degree INTEGER NOT NULL,
  tile_size INTEGER NOT NULL, -- cells along each side of a tile
  band_count INTEGER NOT NULL
) WITHOUT ROWID;

-- Tiles and their cells are row-major from the south-west corner. An absent tile is all zeros.
CREATE TABLE tiles (
  grid TEXT NOT NULL REFERENCES grids,
  tile_index INTEGER NOT NULL,
  data BLOB NOT NULL, -- zlib of the differences between consecutive cells, modulo 256
  PRIMARY KEY (grid, tile_index)
);
