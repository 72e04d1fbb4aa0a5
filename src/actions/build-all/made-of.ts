import type { PlannedSet } from '@/imaging/masters/plan';
import { matchMaster } from '@/imaging/matching/match';
import type { PlanFile } from '@/stores/build-all.store';
import type { ListedMaster } from '@/stores/masters.store';

type Planned = PlannedSet<PlanFile>;

/** A master bears the time and the exposure of one of its frames. */
const bearsTimeOf = ({ type, info }: ListedMaster, set: Planned): boolean =>
  type === set.type &&
  info.dateObs !== null &&
  set.files.some(
    (frame) =>
      frame.info.dateObs === info.dateObs &&
      frame.info.exposureSec === info.exposureSec,
  ) &&
  matchMaster(type, info, { kind: 'lights', frames: [set.info] }).fit ===
    'full';

/** Whether all the frames that a set keeps went into a master. */
export const isMadeOf = (
  master: ListedMaster,
  set: Planned,
  kept: PlanFile[],
  { sets, builtId }: { sets: Planned[]; builtId: string | undefined },
): boolean => {
  const { id, type, madeOf, sourceCount } = master;
  // Frames that are out of reach, as on a pulled card, still tell which set this is.
  const frames = kept.length > 0 ? kept : set.files;
  if (madeOf) {
    if (type !== set.type) return false;
    const known = new Set<string | null>(madeOf);
    const isIn = ({ record }: PlanFile): boolean =>
      known.has(record.fingerprint);
    return kept.length > 0 ? frames.every(isIn) : frames.some(isIn);
  }
  // One that was chosen as a file, or built before format 3, has only its header to go by.
  return (
    (sourceCount ?? 0) >= kept.length &&
    (id === builtId ||
      (bearsTimeOf(master, set) &&
        !sets.some((other) => other !== set && bearsTimeOf(master, other))))
  );
};
