import { z } from 'zod';

import {
  CURVES,
  LINEAR_MIDTONES,
  plainStretch,
} from '@/imaging/preview/stretch';

import { fileRecords } from './files.store';
import { createRecordStore, MANY_PER_ROW } from './record-store';

export const viewRecord = z.object({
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
  /** The user chose this stretch for this file, so none is carried to it from another frame. */
  isOwn: z.boolean().default(false),
  /** No slider has been moved, so the stretch follows the auto-stretch setting. */
  isAuto: z.boolean(),
  /** The colour pattern has changed since the gains were set, so they are found anew. */
  isBalanceAuto: z.boolean().default(false),
  /** The physical values that black and highlight count from 0 to 1. */
  scale: z.object({ min: z.number(), max: z.number() }),
  /** 0 is fit. */
  zoom: z.number(),
  /** The pixel of the upright frame in the middle of the screen; null for the frame's own middle. */
  centre: z.object({ x: z.number(), y: z.number() }).nullable().default(null),
  histLog: z.boolean(),
  /** The histogram covers the full range, not the black–highlight window. */
  histFull: z.boolean(),
});

export type ViewRecord = z.infer<typeof viewRecord>;

export const viewRecords = createRecordStore(
  'view',
  viewRecord,
  MANY_PER_ROW,
  ({ isAuto, curve }) => ({ isOwn: !isAuto || curve !== 'gamma' }),
);

/** A file's record, or how a file with none is shown. */
export const viewOf = (id: string): ViewRecord =>
  viewRecords.find(id) ?? {
    id,
    ...plainStretch(1),
    isOwn: false,
    isAuto: true,
    isBalanceAuto: false,
    scale: { min: 0, max: 1 },
    zoom: 0,
    centre: null,
    histLog: true,
    histFull: false,
  };

export const amendView = (id: string, change: Partial<ViewRecord>): void => {
  if (fileRecords.find(id)) viewRecords.put({ ...viewOf(id), ...change });
};
