import { explainFault } from '@/fits/fault';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { MasterFiles } from '@/imaging/calibration/masters';
import type { Ranked } from '@/imaging/matching/rank';
import { rankForLights } from '@/imaging/matching/rank';
import { checkStack } from '@/imaging/stack/check';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';
import { masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/projects.store';

import { frameFileOf, infoOf } from './files';

export type ListedMaster = MasterRecord & { file: FileRecord; info: FrameInfo };

export interface Slot {
  type: MasterType;
  /** Every master of this type, best first. */
  ranked: Ranked<ListedMaster>[];
  filled: Ranked<ListedMaster> | null;
  /** The user has made no choice, so a full match fills it. */
  automatic: boolean;
}

export interface SetupLight {
  file: FileRecord;
  included: boolean;
  /** Why an included light will be skipped. */
  misfit: Phrase | null;
}

/** A project with its records joined: what a run would be given, and what stops one. */
export interface ProjectSetup {
  lights: SetupLight[];
  included: FileRecord[];
  /** The included lights that fit each other, the reference first. */
  usable: FileRecord[];
  slots: Record<MasterType, Slot>;
  /** Those that fill the slots. */
  masters: ListedMaster[];
  /** The included lights and the chosen masters that need a relink. */
  stale: FileRecord[];
  blocker: Phrase | null;
}

const fillSlot = (
  type: MasterType,
  chosen: string | null | undefined,
  masters: ListedMaster[],
  lights: FrameInfo[],
): Slot => {
  const ranked = rankForLights(type, masters, lights);
  const automatic = chosen === undefined;
  // Lights that have been calibrated would be spoiled by a second calibration.
  const raw =
    lights.length > 0 && !lights.some(({ biasRemoved }) => biasRemoved);
  const filled = ranked.find(({ fit, master }) =>
    automatic ? raw && fit === 'full' : master.id === chosen,
  );
  return { type, ranked, automatic, filled: filled ?? null };
};

export const masterFilesOf = (masters: ListedMaster[]): MasterFiles =>
  Object.fromEntries(
    masters.map(({ type, file }) => [type, frameFileOf(file)]),
  );

const nameStale = ([first, ...others]: FileRecord[]): Phrase | null =>
  first
    ? {
        key:
          others.length > 0
            ? 'projects.start.staleMany'
            : 'projects.start.stale',
        values: { name: first.displayName, count: others.length },
      }
    : null;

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

export const setupOf = (
  project: ProjectRecord,
  filesById = fileRecords.use.getState().byId,
  mastersById = masterRecords.use.getState().byId,
): ProjectSetup => {
  const listed = project.lights.flatMap(({ fileRefId, included }) => {
    const file = filesById[fileRefId];
    return file ? [{ file, included }] : [];
  });
  const included = listed
    .filter((light) => light.included)
    .map(({ file }) => file);
  const headers = included.map((file) => ({
    info: infoOf(file),
    patternByHand: file.patternByHand,
  }));
  const fitting = checkStack(headers, {});
  // One light is too few to stack, but enough to find masters for.
  const usable =
    included.length === 1
      ? included
      : fitting.usable.map((index) => included[index]!);
  const misfits = new Map(
    fitting.skipped.map(({ index, reason }) => [included[index], reason]),
  );

  const library = listMasters(filesById, mastersById);
  const infos = usable.map(infoOf);
  const slot = (type: MasterType): Slot =>
    fillSlot(type, project.chosenMasters[type], library, infos);
  const slots = { bias: slot('bias'), dark: slot('dark'), flat: slot('flat') };

  const masters = MASTER_TYPES.flatMap(
    (type) => slots[type].filled?.master ?? [],
  );
  const stale = [...included, ...masters.map(({ file }) => file)].filter(
    ({ accessState }) => accessState === 'stale',
  );
  const { blocker } = fitting.blocker
    ? fitting
    : checkStack(
        headers,
        Object.fromEntries(masters.map((master) => [master.type, master])),
      );
  return {
    lights: listed.map((light) => ({
      ...light,
      misfit: misfits.get(light.file) ?? null,
    })),
    included,
    usable,
    slots,
    masters,
    stale,
    blocker: nameStale(stale) ?? (blocker && explainFault(blocker)),
  };
};
