import { z } from 'zod';

import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/domain/geo/searchRadius';
import { LANGUAGES } from '@/domain/language';

import type { SqlDatabase } from '../sql';

export const settingsSchema = z.object({
  feeds: z.object({ alerts: z.boolean(), forecast: z.boolean(), smoke: z.boolean(), aurora: z.boolean() }),
  radiusKm: z.int().min(MIN_RADIUS_KM).max(MAX_RADIUS_KM),
  units: z.enum(['system', 'metric', 'imperial']),
  language: z.enum(['system', ...LANGUAGES]),
  nightVision: z.enum(['off', 'on', 'auto']),
  homePlaceId: z.nullable(z.string()),
  /** Where Tonight searches from. Without `placeId` it is the device's last known position. */
  origin: z.nullable(
    z.object({
      placeId: z.nullable(z.string()),
      lat: z.number().min(-90).max(90),
      lon: z.number().min(-180).max(180),
    }),
  ),
});

export type Settings = z.infer<typeof settingsSchema>;
export type FeedSwitch = keyof Settings['feeds'];

export const DEFAULT_SETTINGS: Settings = {
  feeds: { alerts: true, forecast: true, smoke: true, aurora: true },
  radiusKm: 150,
  units: 'system',
  language: 'system',
  nightVision: 'off',
  homePlaceId: null,
  origin: null,
};

export async function readSettings(database: Pick<SqlDatabase, 'getAllAsync'>): Promise<Settings> {
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
    [],
  );
  const stored = Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value) as unknown]));
  return settingsSchema.parse({ ...DEFAULT_SETTINGS, ...stored });
}

export async function writeSettings(transaction: SqlDatabase, changes: Partial<Settings>): Promise<void> {
  for (const [key, value] of Object.entries(settingsSchema.partial().parse(changes))) {
    await transaction.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
