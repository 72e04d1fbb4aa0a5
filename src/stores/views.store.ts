import { z } from 'zod';

import { CURVES, LINEAR_MIDTONES } from '@/imaging/preview/stretch';

import { createRecordStore } from './record-store';

const viewRecord = z.object({
  /** The file record's. */
  id: z.string(),
  black: z.number(),
  highlight: z.number(),
  curve: z.enum(CURVES).default('gamma'),
  gamma: z.number(),
  midtones: z.number().default(LINEAR_MIDTONES),
  wbR: z.number(),
  wbG: z.number(),
  wbB: z.number(),
  fromZero: z.boolean(),
  /** No slider has been moved, so the stretch follows the auto-stretch setting. */
  isAuto: z.boolean(),
  /** The physical values that black and highlight count from 0 to 1. */
  scale: z.object({ min: z.number(), max: z.number() }),
  /** 0 is fit. */
  zoom: z.number(),
  histLog: z.boolean(),
  /** The histogram covers the full range, not the black–highlight window. */
  histFull: z.boolean(),
});

export type ViewRecord = z.infer<typeof viewRecord>;

export const viewRecords = createRecordStore('view', viewRecord);
