import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const nightRequestSchema = coordinatesSchema.extend({
  timeZone: z.string().min(1),
  nightDate: z.iso.date(),
});
