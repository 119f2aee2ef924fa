import { z } from 'zod';

/** Raise it with every change that an installed watch app could not decode. */
export const SNAPSHOT_VERSION = 1;

const arcSchema = z
  .object({ start: z.number(), end: z.number() })
  .meta({ id: 'DialArc', description: 'A stretch of the night, from 0 at sunset to 1 at sunrise.' });

const partSchema = z.object({ label: z.string(), value: z.int().min(0).max(25) }).meta({ id: 'ScorePart' });

const nightSchema = z
  .object({
    nightDate: z.string(),
    dateLabel: z.string(),
    placeName: z.string(),
    url: z.string().describe('The link that opens this night in the phone app.'),
    total: z.int().min(0).max(100),
    band: z.enum(['excellent', 'good', 'fair', 'poor']).meta({ id: 'ScoreBand' }),
    rating: z.string(),
    parts: z.array(partSchema),
    bestHours: z.string(),
    bestHoursShort: z.string().describe('The times without their label, for small sizes.'),
    limit: z.string().nullable().describe('What caps or weakens the score.'),
    isCapped: z.boolean(),
    source: z.string().describe('The unknown feeds, the use of usual clouds, or the weather credit.'),
    spokenSummary: z.string(),
    darknessArc: arcSchema.nullable(),
    bestHoursArc: arcSchema.nullable(),
    moonArcs: z.array(arcSchema),
  })
  .meta({ id: 'OutlookNight' });

const entrySchema = z
  .object({
    // Not `int`: Swift's Int has 32 bits on some watches.
    startMs: z.number().describe('Unix milliseconds. The entry applies until the next one starts.'),
    tonightIndex: z.int().nullable().describe('Index into nights; null when the fallback applies.'),
    isNightVision: z.boolean(),
    staleNotice: z.string().nullable().describe('The age of an old forecast.'),
  })
  .meta({ id: 'OutlookEntry' });

const outlookSchema = z
  .object({
    nights: z.array(nightSchema),
    timeline: z.array(entrySchema).min(1),
    tonightLabel: z.string(),
    fallback: z
      .object({ title: z.string(), message: z.string(), url: z.string() })
      .meta({ id: 'OutlookFallback', description: 'Shown without a place, or after the last night.' }),
  })
  .meta({ id: 'Outlook' });

/** Everything that the widgets and the watch show, already localized. It holds no coordinates. */
export const snapshotSchema = z.object({
  version: z.literal(SNAPSHOT_VERSION),
  home: outlookSchema,
  bestSaved: outlookSchema,
});

export type Snapshot = z.infer<typeof snapshotSchema>;
export type Outlook = z.infer<typeof outlookSchema>;
export type OutlookNight = z.infer<typeof nightSchema>;
export type OutlookEntry = z.infer<typeof entrySchema>;
