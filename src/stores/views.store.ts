import { z } from 'zod';

import { createRecordStore } from './record-store';

const viewRecord = z.object({
  /** The file record's. */
  id: z.string(),
  black: z.number(),
  highlight: z.number(),
  gamma: z.number(),
  wbR: z.number(),
  wbG: z.number(),
  wbB: z.number(),
  zoom: z.number(),
  histLog: z.boolean(),
});

export type ViewRecord = z.infer<typeof viewRecord>;

export const viewRecords = createRecordStore('view', viewRecord);
