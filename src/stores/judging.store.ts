import { z } from 'zod';

import { patternByHand, retyped } from './files.store';
import { createRecordStore, MANY_PER_ROW } from './record-store';
import { viewRecord } from './viewer.store';

/** What the user decided about a frame whose record has gone. It names no place, so it holds no grant or file. */
const judgingRecord = z.object({
  /** The frame's fingerprint. */
  id: z.string(),
  rejected: z.boolean(),
  patternByHand,
  retyped,
  view: viewRecord.nullable(),
  /** The file records that have had it, and so may take it back. */
  fileIds: z.array(z.string()),
  keptAt: z.iso.datetime(),
});

export type JudgingRecord = z.infer<typeof judgingRecord>;

export const judgingRecords = createRecordStore(
  'judging',
  judgingRecord,
  MANY_PER_ROW,
);
