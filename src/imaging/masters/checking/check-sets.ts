import type { FrameFile } from '@/fits/file';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { findFrameLimitFault } from '@/fits/limits';
import type { Job } from '@/imaging/job';
import type { PlacedFrame } from '@/imaging/masters/sorting/frame-sets';
import { lacksFilter } from '@/imaging/masters/sorting/frame-sets';

import { groupByDust } from './dust';
import type { CheckedFile } from './profile';
import { isProfile, profileFiles } from './profile';

/** A file, with the type that its place gives where its header has none. */
export interface TypedFile<F> extends PlacedFrame {
  source: F;
}

export interface CheckedSet<F> {
  type: MasterType;
  files: TypedFile<F>[];
  checked: CheckedFile[];
}

export const masterTypeOf = ({
  imageType,
}: FrameInfo): MasterType | undefined =>
  MASTER_TYPES.find((type) => type === imageType);

const splitByDust = <F>(set: CheckedSet<F>): CheckedSet<F>[] => {
  if (!lacksFilter(set.files[0]!.info)) return [set];
  const groups = groupByDust(set.checked.filter(isProfile));
  const groupOf = new Map<CheckedFile, number>(
    groups.flatMap((flats, group) => flats.map((flat) => [flat, group])),
  );
  return groups.map((_, group) => {
    const isMember = (_: unknown, n: number): boolean =>
      (groupOf.get(set.checked[n]!) ?? 0) === group;
    return {
      ...set,
      files: set.files.filter(isMember),
      checked: set.checked.filter(isMember),
    };
  });
};

/** Samples each frame once, with progress over all the sets. */
export const checkSets = async <F extends { file: FrameFile }>(
  sets: TypedFile<F>[][],
  job: Job,
): Promise<CheckedSet<F>[]> => {
  const total = sets.flat().length;
  const checkedSets: CheckedSet<F>[] = [];
  let before = 0;
  for (const files of sets) {
    const report: Job['report'] = (progress) => {
      const done = before + progress.done;
      job.report({ ...progress, done, total, fraction: done / total });
    };
    const checked = findFrameLimitFault(files.length)
      ? []
      : await profileFiles(
          files.map(({ source }) => source.file),
          { ...job, report },
        );
    const type = masterTypeOf(files[0]!.info)!;
    checkedSets.push(...splitByDust({ type, files, checked }));
    before += files.length;
  }
  return checkedSets;
};
