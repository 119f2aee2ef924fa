import { DAY_MS } from '@/domain/time/units';

import { openDatabase } from '../database';
import type { SqlDatabase } from '../sql';

export type FeedName = 'forecasts' | 'alerts' | 'parkInfo' | 'aurora';

export interface CachedRecord<Data> {
  data: Data;
  /** When the device received the data. The provider's own time, if any, is inside `data`. */
  receivedAtMs: number;
}

/** Feed responses on disk. They can be downloaded again, so they stay out of the user database. */
export interface FeedCache {
  read<Data>(feed: FeedName, keys: string[]): Promise<[string, CachedRecord<Data>][]>;
  write<Data>(feed: FeedName, records: [string, CachedRecord<Data>][]): Promise<void>;
  readLatest<Data>(feed: FeedName): Promise<CachedRecord<Data> | null>;
  deleteExpiredForecasts(nowMs: number): Promise<void>;
}

const MIGRATIONS = [
  `CREATE TABLE feed_records (
     feed TEXT NOT NULL,
     key TEXT NOT NULL,
     received_at_ms INTEGER NOT NULL,
     body TEXT NOT NULL,
     PRIMARY KEY (feed, key)
   );
   CREATE INDEX feed_records_by_age ON feed_records (feed, received_at_ms)`,
];

/** By this age a forecast covers no future night. */
const FORECAST_RETENTION_MS = 14 * DAY_MS;

interface FeedRow {
  key: string;
  received_at_ms: number;
  body: string;
}

function parseRow<Data>(row: FeedRow): CachedRecord<Data> {
  return { data: JSON.parse(row.body) as Data, receivedAtMs: row.received_at_ms };
}

export async function openFeedCache(connection: SqlDatabase): Promise<FeedCache> {
  const database = await openDatabase(connection, MIGRATIONS);

  return {
    async read<Data>(feed: FeedName, keys: string[]) {
      const rows = await database.getAllAsync<FeedRow>(
        'SELECT * FROM feed_records WHERE feed = ? AND key IN (SELECT value FROM json_each(?))',
        [feed, JSON.stringify(keys)],
      );
      return rows.map((row) => [row.key, parseRow<Data>(row)]);
    },

    write: (feed, records) =>
      database.runTransaction(async (transaction) => {
        await transaction.runAsync(
          `INSERT OR REPLACE INTO feed_records (feed, key, received_at_ms, body)
           SELECT ?, value ->> '$[0]', value ->> '$[1].receivedAtMs', value -> '$[1].data' FROM json_each(?)`,
          [feed, JSON.stringify(records)],
        );
      }),

    async readLatest<Data>(feed: FeedName) {
      const row = await database.getFirstAsync<FeedRow>(
        'SELECT * FROM feed_records WHERE feed = ? ORDER BY received_at_ms DESC LIMIT 1',
        [feed],
      );
      return row && parseRow<Data>(row);
    },

    deleteExpiredForecasts: (nowMs) =>
      database.runTransaction(async (transaction) => {
        await transaction.runAsync(
          "DELETE FROM feed_records WHERE feed = 'forecasts' AND received_at_ms < ?",
          [nowMs - FORECAST_RETENTION_MS],
        );
      }),
  };
}
