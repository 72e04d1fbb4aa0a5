import { frameFileOf } from '@/actions/files/files';
import type { FrameType } from '@/fits/frame-info';
import type { Job } from '@/imaging/job';
import { findMistyped } from '@/imaging/masters/mistyped';
import type { PlanFile } from '@/stores/build-all.store';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf } from '@/stores/files.store';

// What frames are taken for is kept in their file records, so that the Library and every plan agree.

export const asPlanFile = (record: FileRecord): PlanFile => ({
  record,
  info: infoOf(record),
  folder: record.folder,
  file: frameFileOf(record),
  retyped: record.retyped,
});

const putTypes = (types: [PlanFile, FileRecord['retyped']][]): void =>
  fileRecords.put(
    types.flatMap(([{ record }, retyped]) => {
      const current = fileRecords.find(record.id);
      return current ? { ...current, retyped } : [];
    }),
  );

/** Looks at the pixels of lights that are named like calibration frames. */
export const settleTypes = async (files: PlanFile[], job: Job): Promise<void> =>
  putTypes([...(await findMistyped(files, job))]);

export const typeByHand = (files: PlanFile[], type: FrameType): void =>
  putTypes(files.map((file) => [file, { type, byHand: true }]));

/** The frames of a set whose type is most in doubt, and so may be changed. None where headers state it. */
export const retypableIn = (files: PlanFile[]): PlanFile[] =>
  [
    files.filter(({ retyped }) => retyped?.byHand),
    files.filter(({ retyped }) => retyped?.type),
    files.filter(({ info }) => info.imageType === null),
  ].find(({ length }) => length > 0) ?? [];
