import { z } from 'zod';

import { isTimeZoneSupported } from '@/domain/time/timeZone';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const nightRequestSchema = coordinatesSchema.extend({
  timeZone: z.string().min(1).refine(isTimeZoneSupported, 'Expected an IANA time zone name'),
  nightDate: z.iso.date(),
});
