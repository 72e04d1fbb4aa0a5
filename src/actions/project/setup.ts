import { judgedLightsOf } from '@/actions/figures/measuring';
import { frameFileOf } from '@/actions/files/files';
import { CUT_SHORT } from '@/actions/files/short-files';
import { explainFault } from '@/fits/fault';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { MasterFiles } from '@/imaging/calibration/masters';
import { findMasterFault } from '@/imaging/calibration/masters';
import type { Ranked } from '@/imaging/matching/rank';
import { rankForLights } from '@/imaging/matching/rank';
import { chooseLights } from '@/imaging/stack/choose-lights';
import { withMosaics } from '@/imaging/stack/mosaics';
import type { LightVerdict } from '@/imaging/stars/judge-lights';
import { flawIn } from '@/imaging/stars/judge-lights';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf } from '@/stores/files.store';
import type { ListedMaster } from '@/stores/masters.store';
import { listMasters, masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';

export interface Slot {
  type: MasterType;
  /** Every master of this type, best first. */
  ranked: Ranked<ListedMaster>[];
  filled: Ranked<ListedMaster> | null;
  /** The user has made no choice, so a full match fills it. */
  automatic: boolean;
  /** Why the slot can do without a master, or null if it should have one. */
  excuse: 'calibrated' | 'spare' | null;
  /** The name of a master that was removed from it, while it is empty. */
  removed: string | null;
}

export interface SetupLight {
  file: FileRecord;
  /** Its tick, as shown. */
  included: boolean;
  verdict: LightVerdict | null;
  /** Its bad verdict or its rejection, which leaves it unticked unless the user ticks it. */
  flaw: Phrase | null;
  /** Why an included light will be skipped. */
  misfit: Phrase | null;
}

/** A project with its records joined: what a stack would be given, and what stops one. */
export interface ProjectSetup {
  lights: SetupLight[];
  included: FileRecord[];
  /** The included lights that fit each other, the reference first, each with the mosaic that it is stacked by. */
  usable: FileRecord[];
  slots: Record<MasterType, Slot>;
  /** Those that fill the slots, less a lost bias that is not needed. */
  masters: ListedMaster[];
  fitDark: boolean;
  /** The included lights and the chosen masters that need a relink. A stack can do without a light that is cut short, but not without such a master. */
  stale: FileRecord[];
  blocker: Phrase | null;
}

const REJECTED: Phrase = { key: 'projects.lights.rejected' };

const fillSlot = (
  type: MasterType,
  { chosenMasters, removedMasters }: ProjectRecord,
  masters: ListedMaster[],
  lights: FrameInfo[],
): Slot => {
  const ranked = rankForLights(type, masters, lights);
  const chosen = chosenMasters[type];
  const automatic = chosen === undefined;
  // Lights that have been calibrated would be spoiled by a second calibration.
  const calibrated = lights.some(({ biasRemoved }) => biasRemoved);
  const raw = lights.length > 0 && !calibrated;
  const filled = ranked.find(({ fit, master }) =>
    automatic ? raw && fit === 'full' : master.id === chosen,
  );
  return {
    type,
    ranked,
    automatic,
    filled: filled ?? null,
    excuse: calibrated ? 'calibrated' : null,
    removed: (!filled && removedMasters[type]) || null,
  };
};

const fillSlots = (
  project: ProjectRecord,
  masters: ListedMaster[],
  lights: FrameInfo[],
): ProjectSetup['slots'] => {
  const [bias, dark, flat] = MASTER_TYPES.map((type) =>
    fillSlot(type, project, masters, lights),
  ) as [Slot, Slot, Slot];
  const darkHoldsBias =
    dark.filled !== null &&
    !dark.filled.master.info.biasRemoved &&
    !dark.filled.master.foundBiasFree;
  const needsScaling = project.fitDark && dark.filled?.fit === 'differs';
  if (flat.filled?.master.holdsBias) bias.excuse = null;
  else if (darkHoldsBias && !needsScaling) bias.excuse ??= 'spare';
  return { bias, dark, flat };
};

const masterIn = ({ type, filled, excuse }: Slot): ListedMaster[] =>
  !filled ||
  (type === 'bias' && excuse && filled.master.file.accessState !== 'ok')
    ? []
    : [filled.master];

const holdsBias = (masters: ListedMaster[]): boolean =>
  masters.some(({ type, holdsBias }) => type === 'flat' && holdsBias);

export const masterFilesOf = ({
  masters,
  fitDark,
}: Pick<ProjectSetup, 'masters' | 'fitDark'>): MasterFiles => ({
  ...Object.fromEntries(
    masters.map(({ type, file }) => [type, frameFileOf(file)]),
  ),
  fitDark,
  flatHoldsBias: holdsBias(masters),
});

const nameStale = ([first, ...others]: FileRecord[]): Phrase | null => {
  if (!first) return null;
  const name = first.displayName;
  if (others.length > 0)
    return {
      key: 'projects.start.staleMany',
      values: { name, count: others.length },
    };
  const cause: Phrase | false = first.replaced
    ? { key: 'files.replaced' }
    : first.accessState === 'short' && CUT_SHORT;
  return cause
    ? { key: 'faults.inFile', values: { name, cause } }
    : { key: 'projects.start.stale', values: { name } };
};

/** All that the project lists, ticked or not. */
export const lightFilesOf = (
  { lights }: Pick<ProjectRecord, 'lights'>,
  filesById = fileRecords.use.getState().byId,
): FileRecord[] =>
  lights.flatMap(({ fileRefId }) => filesById[fileRefId] ?? []);

export const setupOf = (
  project: ProjectRecord,
  filesById = fileRecords.use.getState().byId,
  mastersById = masterRecords.use.getState().byId,
  judged = judgedLightsOf(lightFilesOf(project, filesById)),
): ProjectSetup => {
  const listed = project.lights.flatMap(({ fileRefId, included, choice }) => {
    const file = filesById[fileRefId];
    if (!file) return [];
    const verdict = judged.get(file.id)?.verdict ?? null;
    const flaw = flawIn(verdict) ?? (file.rejected ? REJECTED : null);
    const ticked = included && (!flaw || choice === 'kept');
    return [{ file, included: ticked, verdict, flaw }];
  });
  const included = listed
    .filter((light) => light.included)
    .map(({ file }) => file);
  const candidates = withMosaics(
    included.map((file) => ({
      name: file.displayName,
      info: infoOf(file),
      patternByHand: file.patternByHand,
      figures: judged.get(file.id)?.figures,
      verdict: judged.get(file.id)?.verdict,
      flaw: file.accessState === 'short' ? CUT_SHORT : null,
    })),
  );
  const fitting = chooseLights(candidates);
  // One light is too few to stack, but enough to find masters for.
  const usable = (included.length === 1 ? [0] : fitting.usable).map(
    (index) => ({
      ...included[index]!,
      patternByHand: candidates[index]!.patternByHand ?? null,
    }),
  );
  const misfits = new Map(
    fitting.skipped.map(({ index, reason }) => [included[index], reason]),
  );

  const library = listMasters(filesById, mastersById);
  const slots = fillSlots(project, library, usable.map(infoOf));
  const masters = Object.values(slots).flatMap(masterIn);
  const stale = [
    ...included.filter(({ accessState }) => accessState === 'stale'),
    ...masters
      .map(({ file }) => file)
      .filter(({ accessState }) => accessState !== 'ok'),
  ];
  const blocker =
    fitting.blocker ??
    findMasterFault(infoOf(usable[0]!), {
      ...Object.fromEntries(masters.map((master) => [master.type, master])),
      flatHoldsBias: holdsBias(masters),
    });
  return {
    lights: listed.map((light) => ({
      ...light,
      misfit: misfits.get(light.file) ?? null,
    })),
    included,
    usable,
    slots,
    masters,
    fitDark: project.fitDark,
    stale,
    blocker: nameStale(stale) ?? (blocker && explainFault(blocker)),
  };
};
