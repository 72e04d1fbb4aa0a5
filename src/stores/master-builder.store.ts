import { create } from 'zustand';

import type { MasterType } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { CombineMethod } from '@/imaging/combine/method';
import { MASTER_METHOD } from '@/imaging/masters/building/build-master';
import type { CheckedFile, Profile } from '@/imaging/masters/checking/profile';
import { isProfile } from '@/imaging/masters/checking/profile';
import type { Review } from '@/imaging/masters/checking/review';
import type { Verdict } from '@/imaging/masters/checking/verdict';
import { isKeptByDefault } from '@/imaging/masters/checking/verdict';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';

import type { FileRecord } from './files.store';

/** The owner of the builder's jobs and failures. */
export const BUILDER = 'builder';

export interface BuilderFrame {
  /** The file record's id or, for a file too broken to have one, its name. */
  key: string;
  name: string;
  file: FileRecord | null;
  candidate: CheckedFile;
  /** Null until the type is known. */
  verdict: Verdict | null;
  /** Overrides the verdict. */
  tickedByUser?: boolean;
}

export interface ProjectSlot {
  projectId: string;
  type: MasterType;
}

/** The master being put together. It outlives its screen, and is never stored. */
export interface Draft {
  type: MasterType | null;
  typeByUser: boolean;
  frames: BuilderFrame[];
  review: Review | null;
  method: CombineMethod;
  /** Null for the default in Settings. */
  kappa: number | null;
  biasId: string | null;
  biasByUser: boolean;
  /** Why the chosen bias cannot be used. */
  biasFault: Phrase | null;
  /** The slot whose Build button led here. */
  slot: ProjectSlot | null;
  /** The set of Build all's plan that these frames are. */
  setKey: string | null;
  /** The master last built from these frames. */
  builtId: string | null;
}

export interface SetOffer {
  sets: FileRecord[][];
  answer(taken: FileRecord[] | null): void;
}

interface BuilderState extends Draft {
  offer: SetOffer | null;
  reviewing: boolean;
}

export const EMPTY_DRAFT: Draft = {
  type: null,
  typeByUser: false,
  frames: [],
  review: null,
  method: MASTER_METHOD,
  kappa: null,
  biasId: null,
  biasByUser: false,
  biasFault: null,
  slot: null,
  setKey: null,
  builtId: null,
};

export const useBuilder = create<BuilderState>(() => ({
  ...EMPTY_DRAFT,
  offer: null,
  reviewing: false,
}));

export const canTick = ({ candidate, verdict }: BuilderFrame): boolean =>
  isProfile(candidate) && verdict?.severity !== 'unusable';

export const isTicked = (frame: BuilderFrame): boolean =>
  canTick(frame) &&
  (frame.tickedByUser ??
    (!frame.file?.rejected &&
      (!frame.verdict || isKeptByDefault(frame.verdict))));

/** Which of the review's two groups a frame is in; −1 for neither. */
export const groupOf = ({ frames, review }: Draft, key: string): number =>
  review?.groups?.places.findIndex((group) =>
    group.some((n) => frames[n]?.key === key),
  ) ?? -1;

export const filesOf = (frames: BuilderFrame[]): FileRecord[] =>
  frames.flatMap(({ file }) => file ?? []);

export const tickedProfiles = (frames: BuilderFrame[]): Profile[] =>
  frames
    .filter(isTicked)
    .map(({ candidate }) => candidate)
    .filter(isProfile);

export const canBuild = (state: BuilderState): boolean =>
  state.review !== null &&
  !state.reviewing &&
  !state.biasFault &&
  tickedProfiles(state.frames).length >= FEWEST_FRAMES;
