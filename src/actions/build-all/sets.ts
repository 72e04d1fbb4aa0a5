import { frameFileOf } from '@/actions/files/files';
import type { Phrase } from '@/i18n/phrase';
import type { Ticks } from '@/imaging/masters/building/build-from-files';
import { isKept } from '@/imaging/masters/checking/verdict';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';
import type { KnownMaster, PlannedSet } from '@/imaging/masters/plan';
import { subtractionFor } from '@/imaging/masters/plan';
import type { PlanFile, PlanMaster, SetRecord } from '@/stores/build-all.store';
import { BUILD_ALL, buildAllRecords, usePlan } from '@/stores/build-all.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { BuilderFrame } from '@/stores/master-builder.store';
import type { ListedMaster } from '@/stores/masters.store';
import { listMasters } from '@/stores/masters.store';

import { isMadeOf } from './made-of';

/** A set of the plan, joined with the user's choices and the masters as they now are. */
export interface ListedSet {
  key: string;
  planned: PlannedSet<PlanFile>;
  stored: SetRecord;
  ticks: Ticks;
  /** The frames that go in. */
  kept: PlanFile[];
  /** Why it cannot be built. */
  obstacle: Phrase | null;
  /** The master that it has already. */
  master: ListedMaster | null;
  /** That master was built from this plan. */
  isBuilt: boolean;
  /** It is to be built. */
  ticked: boolean;
  /** What is subtracted from a flat: another set, or a master. Of one that was subtracted, only the name is kept. */
  subtraction: ListedSet | KnownMaster | string | null;
}

export const asPlanMaster = ({
  id,
  name,
  type,
  info,
  file,
}: ListedMaster): PlanMaster => ({
  id,
  name,
  type,
  info,
  file: frameFileOf(file),
});

export const mastersInReach = (): ListedMaster[] =>
  listMasters().filter(({ file }) => file.accessState === 'ok');

/** The masters that could be subtracted from a flat now, newest first. */
export const builtMasters = (): KnownMaster[] => [
  ...mastersInReach().map(asPlanMaster),
  ...(usePlan.getState().plan?.saved ?? []),
];

/** The user's choice for a flat; undefined where there is none, or its master has been removed. */
export const chosenBias = ({
  biasId,
}: SetRecord): PlanMaster | null | undefined =>
  biasId === null
    ? null
    : listMasters()
        .filter(({ id }) => id === biasId)
        .map(asPlanMaster)[0];

const findSubtraction = (
  { planned, stored, master, ticked, ticks, isBuilt }: ListedSet,
  sets: ListedSet[],
  masters: KnownMaster[],
): ListedSet['subtraction'] => {
  const setOf = (name: string | null | undefined): ListedSet | undefined =>
    sets.find((set) => !set.ticked && set.master && set.master.name === name);
  if (master && !ticked) {
    const name = (isBuilt && stored.built?.subtracted) || null;
    return setOf(name) ?? name;
  }
  const chosen = chosenBias(stored);
  if (chosen !== undefined) return setOf(chosen?.name) ?? chosen;
  const toBuild = sets.filter((set) => set.ticked);
  const best = subtractionFor(
    planned,
    [...toBuild.map((set) => set.planned), ...masters],
    ticks,
  );
  return (
    toBuild.find((set) => set.planned === best) ??
    setOf(best?.name) ??
    masters.find((known) => known === best) ??
    null
  );
};

/** In the order that they are built in. The ticks of `open` frames, in the builder, are newer than the stored ones. */
export const listSets = (open: BuilderFrame[] = []): ListedSet[] => {
  const buildAll = buildAllRecords.find(BUILD_ALL);
  const { plan } = usePlan.getState();
  if (!buildAll || !plan) return [];
  const frameTicks = new Map(
    buildAll.frames.map(({ fileRefId, ticked }) => [fileRefId, ticked]),
  );
  for (const { key, tickedByUser } of open) frameTicks.set(key, tickedByUser);
  const masters = mastersInReach();

  const sets = plan.sets.map((planned): ListedSet => {
    const key = planned.files[0]!.record.id;
    const stored = buildAll.sets[key] ?? {};
    const ticks = planned.files.map(
      ({ record }) =>
        frameTicks.get(record.id) ??
        (fileRecords.find(record.id)?.rejected ? false : undefined),
    );
    const kept = planned.verdicts.flatMap((verdict, n) =>
      isKept(verdict, ticks[n]) ? planned.files[n]! : [],
    );
    const obstacle: Phrase | null =
      kept.length >= FEWEST_FRAMES
        ? null
        : (planned.fault ?? {
            key: 'checks.tooFew',
            values: { usable: kept.length, fewest: FEWEST_FRAMES },
          });
    const builtId = stored.built?.masterId;
    const made = masters.filter((master) =>
      isMadeOf(master, planned, kept, { sets: plan.sets, builtId }),
    );
    const master = made.find(({ id }) => id === builtId) ?? made[0] ?? null;
    const ticked = !obstacle && (stored.ticked ?? !master);
    return {
      key,
      planned,
      stored,
      ticks,
      kept,
      obstacle,
      master,
      isBuilt: master !== null && master.id === builtId,
      ticked,
      subtraction: null,
    };
  });
  const sources = builtMasters();
  for (const set of sets) set.subtraction = findSubtraction(set, sets, sources);
  return sets;
};

/** The frames that a relink would bring back. */
export const lostFrames = (
  sets = usePlan.getState().plan?.sets ?? [],
): FileRecord[] =>
  sets
    .flatMap(({ files }) => files)
    .flatMap(({ record }) => fileRecords.find(record.id) ?? [])
    .filter(({ accessState }) => accessState === 'stale');

// A set whose frames are out of reach, as on a pulled card, still counts.
const isStillToBuild = ({
  ticked,
  stored,
  master,
  planned,
}: ListedSet): boolean =>
  ticked || ((stored.ticked ?? !master) && lostFrames([planned]).length > 0);

export const countToBuild = (): void =>
  buildAllRecords.patch(BUILD_ALL, {
    toBuild: listSets().filter(isStillToBuild).length,
  });

export const changeSet = (key: string, change: SetRecord): void => {
  const sets = buildAllRecords.find(BUILD_ALL)?.sets ?? {};
  buildAllRecords.patch(BUILD_ALL, {
    sets: { ...sets, [key]: { ...sets[key], ...change } },
  });
  countToBuild();
};
