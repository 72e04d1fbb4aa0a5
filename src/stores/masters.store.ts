import { z } from 'zod';

import type { FrameInfo } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';

import type { FileRecord } from './files.store';
import { fileRecords, infoOf } from './files.store';
import { createRecordStore } from './record-store';

// Size, exposure and the like are in the file record's summary.
const masterRecord = z.object({
  id: z.string(),
  name: z.string(),
  type: z.enum(MASTER_TYPES),
  fileRefId: z.string(),
  sourceCount: z.number().nullable(),
  /** One source frame's noise, known only of a master built here. */
  frameNoise: z.number().optional(),
  /** The fingerprints of its frames, likewise. */
  madeOf: z.array(z.string()).optional(),
  /** The user says that no bias was subtracted from this flat. */
  holdsBias: z.boolean().default(false),
  /** Comparing this dark with a bias showed it to be bias-subtracted, whatever its header says. */
  foundBiasFree: z.boolean().default(false),
  createdAt: z.iso.datetime(),
});

export type MasterRecord = z.infer<typeof masterRecord>;

export const masterRecords = createRecordStore('master', masterRecord);

export type ListedMaster = MasterRecord & { file: FileRecord; info: FrameInfo };

/** Newest first. */
export const listMasters = (
  filesById = fileRecords.use.getState().byId,
  mastersById = masterRecords.use.getState().byId,
): ListedMaster[] =>
  Object.values(mastersById)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .flatMap((master) => {
      const file = filesById[master.fileRefId];
      return file ? [{ ...master, file, info: infoOf(file) }] : [];
    });
