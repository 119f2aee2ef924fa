import { z } from 'zod';

const requestSchema = z
  .object({
    parkId: z.string(),
    dateMs: z.number().describe('Any instant of the chosen day in deviceTimeZone, in Unix milliseconds.'),
    deviceTimeZone: z.string(),
    stepIndex: z
      .int()
      .optional()
      .describe('The position of the time control. Absent for the start of darkness.'),
    languageTags: z.array(z.string()),
  })
  .meta({ id: 'DomeRequest' });

const parkSchema = z.object({ id: z.string(), name: z.string() }).meta({ id: 'DomePark' });

const channelSchema = z.number().min(0).max(1);

const colorSchema = z
  .object({ red: channelSchema, green: channelSchema, blue: channelSchema })
  .meta({ id: 'DomeColor', description: 'sRGB.' });

const layerSchema = z
  .object({
    texture: z.enum(['disc', 'glow']).meta({ id: 'DomeTexture' }).optional(),
    color: colorSchema,
    opacity: channelSchema,
    corners: z
      .array(z.number())
      .min(12)
      .describe('x, y and z of the four corners of each quad, in order around it.'),
  })
  .meta({ id: 'DomeLayer', description: 'Quads of one material. A layer without a texture is opaque.' });

const labelSchema = z
  .object({
    text: z.string(),
    position: z.array(z.number()).length(3),
    fontSize: z.number(),
    color: colorSchema,
  })
  .meta({ id: 'DomeLabel' });

const sceneSchema = z
  .object({
    stepIndex: z.int(),
    lastStepIndex: z.int().min(1),
    timeLabel: z.string(),
    summary: z.string(),
    layers: z.array(layerSchema).describe('In drawing order.'),
    labels: z.array(labelSchema),
  })
  .meta({
    id: 'DomeScene',
    description: 'Metres from the viewer’s feet: x is west, y is up and z is north.',
  });

/** The values that the headset app and its script exchange as JSON. */
export const domeSchema = z.object({
  parks: z.array(parkSchema),
  request: requestSchema,
  scene: sceneSchema,
});

export type DomeRequest = z.infer<typeof requestSchema>;
export type DomePark = z.infer<typeof parkSchema>;
export type DomeColor = z.infer<typeof colorSchema>;
export type DomeLayer = z.infer<typeof layerSchema>;
export type DomeLabel = z.infer<typeof labelSchema>;
export type DomeScene = z.infer<typeof sceneSchema>;
