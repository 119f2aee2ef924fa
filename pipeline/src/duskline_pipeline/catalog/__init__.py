"""The catalog: places, countries, search terms and grids in one SQLite file."""
