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

/** The id of the one night that Build all has in hand, and the owner of its jobs. */
export const NIGHT = 'night';

// Whatever is left out is as the plan has it.
const nightFrame = z.object({
  fileRefId: z.string(),
  /** The user's word, for a frame whose type nothing else tells. */
  type: z.enum(MASTER_TYPES).optional(),
  ticked: z.boolean().optional(),
});

const setRecord = z.object({
  ticked: z.boolean().optional(),
  method: z.enum(COMBINE_METHODS).optional(),
  kappa: z.number().optional(),
  /** Null to take nothing off a flat. */
  biasId: z.string().nullable().optional(),
  /** The master made of it, and the name of the one that came off it. */
  built: z
    .object({ masterId: z.string(), subtracted: z.string().nullable() })
    .optional(),
});

const nightRecord = z.object({
  id: z.literal(NIGHT),
  /** The folder's. */
  name: z.string(),
  frames: z.array(nightFrame),
  /** By the id of each set's first file. */
  sets: z.record(z.string(), setRecord),
  /** Sets still to build, which the Masters list tells of without reading a frame. */
  toBuild: z.int(),
});

export type SetRecord = z.infer<typeof setRecord>;
export type NightRecord = z.infer<typeof nightRecord>;

/** Stored, so that the night can be taken up again after the app has been closed. */
export const nightRecords = createRecordStore('night', nightRecord);

export const useNightRecord = (): NightRecord | undefined =>
  nightRecords.use(({ byId }) => byId[NIGHT]);

export type PlanFile = PlacedFile & { record: FileRecord };
export type PlanMaster = KnownMaster & { id: string };

export interface PlanRun {
  keys: string[];
  /** The set being built, and its part of the whole job. */
  current: { key: string; from: number; to: number } | null;
}

interface PlanState {
  /** Null until the frames have been checked. */
  plan: MastersPlan<PlanFile, PlanMaster> | null;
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
