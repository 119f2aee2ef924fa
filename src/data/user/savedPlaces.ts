import type { Coordinates } from '@/domain/place';
import type { Trip } from '@/domain/trip';

import type { SqlDatabase } from '../sql';

export const DEFAULT_REMINDER_THRESHOLD = 70;

/** Holds the name and coordinates too, so that it outlives a row removed from the catalog. */
export interface SavedPlaceRecord extends Coordinates {
  placeId: string;
  isUserSpot: boolean;
  name: string;
  /** True when `name` replaces the catalog's names. */
  isRenamed: boolean;
  remindersOn: boolean;
  threshold: number;
  trip: Trip | null;
  createdAt: string;
}

interface SavedPlaceRow extends Coordinates {
  place_id: string;
  is_user_spot: number;
  name: string;
  is_renamed: number;
  reminders_on: number;
  threshold: number;
  going_night: string | null;
  going_total: number | null;
  going_closure_ids: string | null;
  created_at: string;
}

function parseTrip(row: SavedPlaceRow): Trip | null {
  if (row.going_night === null || row.going_total === null) return null;
  return {
    nightDate: row.going_night,
    seenTotal: row.going_total,
    seenClosureIds: row.going_closure_ids === null ? null : (JSON.parse(row.going_closure_ids) as string[]),
  };
}

/** Reads all records in the order they were saved, or only the one with `placeId`. */
export async function readSavedPlaces(
  database: Pick<SqlDatabase, 'getAllAsync'>,
  placeId?: string,
): Promise<SavedPlaceRecord[]> {
  const rows = await database.getAllAsync<SavedPlaceRow>(
    `SELECT * FROM saved_places ${placeId === undefined ? 'ORDER BY rowid' : 'WHERE place_id = ?'}`,
    placeId === undefined ? [] : [placeId],
  );
  return rows.map((row) => ({
    placeId: row.place_id,
    isUserSpot: row.is_user_spot === 1,
    name: row.name,
    isRenamed: row.is_renamed === 1,
    lat: row.lat,
    lon: row.lon,
    remindersOn: row.reminders_on === 1,
    threshold: row.threshold,
    trip: parseTrip(row),
    createdAt: row.created_at,
  }));
}

export async function writeSavedPlace(transaction: SqlDatabase, record: SavedPlaceRecord): Promise<void> {
  await transaction.runAsync(
    `INSERT INTO saved_places (place_id, is_user_spot, name, is_renamed, lat, lon, reminders_on, threshold,
       going_night, going_total, going_closure_ids, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (place_id) DO UPDATE SET name = excluded.name, is_renamed = excluded.is_renamed,
       reminders_on = excluded.reminders_on, threshold = excluded.threshold, going_night = excluded.going_night,
       going_total = excluded.going_total, going_closure_ids = excluded.going_closure_ids`,
    [
      record.placeId,
      Number(record.isUserSpot),
      record.name,
      Number(record.isRenamed),
      record.lat,
      record.lon,
      Number(record.remindersOn),
      record.threshold,
      record.trip?.nightDate ?? null,
      record.trip?.seenTotal ?? null,
      record.trip?.seenClosureIds ? JSON.stringify(record.trip.seenClosureIds) : null,
      record.createdAt,
    ],
  );
}

export async function deleteSavedPlace(transaction: SqlDatabase, placeId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM saved_places WHERE place_id = ?', [placeId]);
}
