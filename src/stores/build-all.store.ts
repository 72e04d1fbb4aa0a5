import { z } from 'zod';
import { create } from 'zustand';

import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { COMBINE_METHODS } from '@/imaging/combine/method';
import type {
  KnownMaster,
  MastersPlan,
  PlacedFile,
} from '@/imaging/masters/plan';

import type { FileRecord } from './files.store';
import { createRecordStore } from './record-store';

/** The kind and id of Build all's one record, as they are stored, and the owner of its jobs. */
export const BUILD_ALL = 'night';

// Optional fields are the user's choices. Without one, the plan decides.
const folderFrame = z.object({
  fileRefId: z.string(),
  /** Where format 2 held the user's word on a frame's type. The next plan moves it to the file's record. */
  type: z.enum(MASTER_TYPES).optional(),
  ticked: z.boolean().optional(),
});

const setRecord = z.object({
  ticked: z.boolean().optional(),
  method: z.enum(COMBINE_METHODS).optional(),
  kappa: z.number().optional(),
  /** Null to subtract nothing from a flat. */
  biasId: z.string().nullable().optional(),
  /** The master made of it, and the name of the master that was subtracted. */
  built: z
    .object({ masterId: z.string(), subtracted: z.string().nullable() })
    .optional(),
});

const buildAllRecord = z.object({
  id: z.literal(BUILD_ALL),
  /** The name of the folder that was picked. */
  name: z.string(),
  /** The Library's folder, if the plan came from there and so leads on to its lights. */
  folderId: z.string().nullable().default(null),
  frames: z.array(folderFrame),
  /** By the id of each set's first file. */
  sets: z.record(z.string(), setRecord),
  /** How many sets are still to build, so that the Masters list can say so without reading a frame. */
  toBuild: z.int(),
});

export type SetRecord = z.infer<typeof setRecord>;
export type BuildAllRecord = z.infer<typeof buildAllRecord>;

/** Stored, so that Build all can carry on after the app has been closed. */
export const buildAllRecords = createRecordStore(BUILD_ALL, buildAllRecord);

export const useBuildAllRecord = (): BuildAllRecord | undefined =>
  buildAllRecords.use(({ byId }) => byId[BUILD_ALL]);

export type PlanFile = PlacedFile & { record: FileRecord };
export type PlanMaster = KnownMaster & { id: string };

export interface PlanRun {
  keys: string[];
  /** The set being built, and its part of the whole job. */
  current: { key: string; from: number; to: number } | null;
}

interface PlanState {
  /** Null until the frames have been checked. */
  plan: MastersPlan<PlanFile> | null;
  /** Why files of the folder could not be opened. */
  refusals: Phrase[];
  /** Why sets could not be built. */
  failures: Record<string, Phrase>;
  run: PlanRun | null;
}

export const usePlan = create<PlanState>(() => ({
  plan: null,
  refusals: [],
  failures: {},
  run: null,
}));
