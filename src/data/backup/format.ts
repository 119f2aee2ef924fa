import { strFromU8, strToU8 } from 'fflate';
import { z } from 'zod';

import {
  findEntryProblem,
  type JournalDraft,
  type JournalEntry,
  MAX_JOURNAL_DATE,
  MAX_PHOTO_COUNT,
  MIN_JOURNAL_DATE,
} from '@/domain/journal/entry';

import { BackupError } from './errors';
import { PHOTO_NAME_PATTERN } from '../journal/photoPaths';
import type { SavedPlaceRecord } from '../user/savedPlaces';
import { settingsSchema } from '../user/settings';

export const DATA_FILE_NAME = 'duskline-backup.json';
export const ARCHIVE_PHOTO_PREFIX = 'photos/';

const FORMAT_NAME = 'duskline-backup';
const FORMAT_VERSION = 1;

const idSchema = z.string().min(1).max(200);
const nameSchema = z.string().max(1_000);
const photoNameSchema = z.string().regex(PHOTO_NAME_PATTERN);
const scoreSchema = z.int().min(0).max(100);
const dateSchema = z.iso.date().refine((date) => date >= MIN_JOURNAL_DATE && date <= MAX_JOURNAL_DATE);

function createUniqueArraySchema<Item>(
  itemSchema: z.ZodType<Item>,
  getKey: (item: Item) => string,
): z.ZodArray<z.ZodType<Item>> {
  return z
    .array(itemSchema)
    .refine((items) => new Set(items.map(getKey)).size === items.length, 'Duplicate key');
}

const photoNamesSchema = createUniqueArraySchema(photoNameSchema, (name) => name);

const savedPlaceSchema: z.ZodType<SavedPlaceRecord> = z.object({
  placeId: idSchema,
  isUserSpot: z.boolean(),
  name: nameSchema,
  isRenamed: z.boolean(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  remindersOn: z.boolean(),
  threshold: scoreSchema,
  trip: z.nullable(
    z.object({
      nightDate: dateSchema,
      seenTotal: scoreSchema,
      seenClosureIds: z.array(z.string()).nullable(),
    }),
  ),
  createdAt: z.iso.datetime(),
});

const draftSchema = z.object({
  id: idSchema,
  nightDate: dateSchema,
  placeId: idSchema.nullable(),
  placeName: nameSchema.nullable(),
  notes: z.string(),
  photoNames: photoNamesSchema.max(MAX_PHOTO_COUNT),
  updatedAt: z.iso.datetime(),
}) satisfies z.ZodType<JournalDraft>;

const entrySchema: z.ZodType<JournalEntry> = draftSchema
  .extend({ createdAt: z.iso.datetime(), revisionIds: z.array(idSchema).min(1) })
  .refine((entry) => findEntryProblem(entry) !== 'notesTooLong', 'notes is too long');

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const backupSchema = z.object({
  exportedAt: z.iso.datetime(),
  settings: settingsSchema.partial(),
  savedPlaces: createUniqueArraySchema(savedPlaceSchema, ({ placeId }) => placeId),
  entries: createUniqueArraySchema(entrySchema, ({ id }) => id),
  drafts: createUniqueArraySchema<JournalDraft>(draftSchema, ({ id }) => id),
  /** The photos that the archive must contain. A record may name others, which the export left out. */
  photoNames: photoNamesSchema,
});

export type BackupData = z.infer<typeof backupSchema>;

export function serializeBackupData(data: BackupData): Uint8Array {
  return strToU8(JSON.stringify({ format: FORMAT_NAME, version: FORMAT_VERSION, ...data }, null, 1));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new BackupError('damaged', `${DATA_FILE_NAME} is not JSON: ${String(error)}`);
  }
}

export function parseBackupData(bytes: Uint8Array): BackupData {
  const json = parseJson(bytes);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('foreign', z.prettifyError(header.error));
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError('newer', `version ${header.data.version} is newer than ${FORMAT_VERSION}`);
  }
  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new BackupError('damaged', z.prettifyError(backup.error));
  return backup.data;
}
