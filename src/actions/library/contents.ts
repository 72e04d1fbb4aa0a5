import { timeOf } from '@/fits/frame-info';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import { targetKey } from '@/imaging/stars/nights';
import type { FileRecord } from '@/stores/files.store';
import { isCalibration, isLight, targetOf } from '@/stores/frame-kinds';

export interface Target {
  /** Null for the lights whose headers name none. */
  name: string | null;
  lights: FileRecord[];
}

/** What a folder holds. Masters and stacks count as neither lights nor calibration frames. */
export interface FolderContents {
  lights: FileRecord[];
  exposureSec: number;
  calibration: FileRecord[];
  targets: Target[];
}

export const contentsOf = (rows: FileRecord[]): FolderContents => {
  const lights = rows.filter(isLight);
  const byTarget = groupBy(lights, (file) => targetKey(targetOf(file)));
  return {
    lights,
    exposureSec: lights.reduce(
      (sum, { info }) => sum + (info.exposureSec ?? 0),
      0,
    ),
    calibration: rows.filter(isCalibration),
    targets: [...byTarget.values()].map((lights) => ({
      name: targetOf(lights[0]!),
      lights,
    })),
  };
};

/** When the first of these frames was taken, if any of them says. */
export const startOf = (files: FileRecord[]): number | null => {
  // FITS dates sort as text, and reading one takes far longer than that.
  const first = files.reduce<FileRecord | undefined>(
    (first, file) =>
      (file.info.dateObs ?? '~') < (first?.info.dateObs ?? '~') ? file : first,
    undefined,
  );
  return first ? timeOf(first.info) : null;
};
