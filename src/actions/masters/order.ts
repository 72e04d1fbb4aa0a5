import { isUnsaved } from '@/actions/files/outputs';
import { MASTER_TYPES } from '@/fits/frame-info';
import { formatMoment, formatSize } from '@/helpers/format';
import { naturalKey, sortedBy } from '@/helpers/natural-order';
import { groupBy } from '@/imaging/masters/sorting/frame-sets';
import type { ListedMaster } from '@/stores/masters.store';

import { stillHoldsBias } from './superseded';

/** One camera's saved masters. */
export interface CameraGroup {
  key: string;
  /** Null where the headers name none. */
  camera: string | null;
  masters: ListedMaster[];
}

/** The day that the frames were shot or, failing that, that the master came in. */
export const dayOf = ({ createdAt, info }: ListedMaster): string =>
  /^\d{4}-\d\d-\d\d/.exec(info.dateObs ?? '')?.[0] ??
  formatMoment(createdAt).slice(0, 10);

const dayNumber = (master: ListedMaster): number =>
  Number(dayOf(master).replace(/-/g, ''));

/** Cameras with no name are told apart by their size. */
export const cameraKeyOf = ({ info }: ListedMaster): string =>
  info.camera?.toLowerCase() ?? formatSize(info);

// Bias and darks are looked up by their settings, and flats by their night.
const keysOf = (master: ListedMaster): (string | number)[] => {
  const { gain, ccdTempC, exposureSec, filter } = master.info;
  const newestFirst = -dayNumber(master);
  return [
    MASTER_TYPES.indexOf(master.type),
    ...(master.type === 'flat'
      ? [newestFirst, naturalKey(filter ?? ''), gain ?? Infinity]
      : [
          gain ?? Infinity,
          Math.round(ccdTempC ?? Infinity),
          exposureSec ?? Infinity,
          newestFirst,
        ]),
    Number(stillHoldsBias(master)),
    -(master.sourceCount ?? 0),
  ];
};

/** The unsaved masters, then the rest by camera, the one last used first. */
export const orderMasters = (
  masters: ListedMaster[],
): { unsaved: ListedMaster[]; groups: CameraGroup[] } => {
  const saved = masters.filter(({ file }) => !isUnsaved(file));
  const groups = [...groupBy(saved, cameraKeyOf)].map(([key, own]) => ({
    key,
    camera: own[0]!.info.camera,
    masters: sortedBy(own, keysOf),
  }));
  return {
    unsaved: sortedBy(
      masters.filter(({ file }) => isUnsaved(file)),
      keysOf,
    ),
    groups: sortedBy(groups, (group) => [
      -Math.max(...group.masters.map(dayNumber)),
      group.key,
    ]),
  };
};
