import { z } from 'zod';

import manifestFile from '@assets/data/manifest.json';

function createDatasetSchema<const Basis extends string>(...bases: Basis[]) {
  return z.object({
    /** What kind of evidence the values rest on. Labels in the app follow it. */
    basis: z.enum(bases),
    source: z.string(),
    period: z.string(),
    licence: z.string(),
    credit: z.string(),
    measuredError: z
      .object({
        statistic: z.enum(['medianAbsolute', 'meanAbsolute']),
        value: z.number(),
        unit: z.string(),
        reference: z.string(),
      })
      .nullable(),
  });
}

const manifestSchema = z.object({
  /** Changes whenever catalog.db does, so an installed copy can be recognized as outdated. */
  catalogSha256: z.string(),
  datasets: z
    .object({
      parks: createDatasetSchema('publishedData', 'modelWritten'),
      glow: createDatasetSchema('satelliteImage', 'satelliteRadiance'),
      clouds: createDatasetSchema('climateEstimate', 'weatherRecords'),
    })
    .catchall(
      createDatasetSchema(
        'publishedData',
        'modelWritten',
        'satelliteImage',
        'satelliteRadiance',
        'climateEstimate',
        'weatherRecords',
      ),
    ),
});

/** The provenance of each bundled data set, as written by the pipeline. */
export const dataManifest = manifestSchema.parse(manifestFile);
