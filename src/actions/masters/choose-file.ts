import { frameFileOf, registerFile } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { inspectFrame } from '@/fits/frame';
import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { createJob } from '@/imaging/job';
import { typeName } from '@/imaging/masters/checking/header-checks';
import type { Likeness } from '@/imaging/masters/checking/likeness';
import {
  judgeLikeness,
  warnOfMasterType,
} from '@/imaging/masters/checking/likeness';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import { askChoice, askToConfirm } from '@/stores/question.store';

import { addMaster } from './masters';

const settleType = async (
  name: string,
  { stated, plausible }: Likeness,
  types: readonly MasterType[],
): Promise<MasterType | null> => {
  const known = types.find((type) => type === stated || types.length === 1);
  if (known) return known;
  // The header names a type that cannot go here; the warning that follows says so.
  if (stated && stated !== 'light') return types[0]!;
  const likely = plausible[0]!;
  return askChoice({
    title: { key: 'masters.askType.title' },
    message: {
      key: stated ? 'masters.askType.light' : 'masters.askType.message',
      values: { name, likely: typeName(likely) },
    },
    choices: types.map((value) => ({
      value,
      label: { key: `common.type.${value}` },
      fill: value === likely ? 'go' : 'raised',
    })),
  });
};

const adopt = async (
  file: FileRecord,
  types: readonly MasterType[],
): Promise<string | null> => {
  const known = masterRecords
    .all()
    .find(
      ({ fileRefId, type }) => fileRefId === file.id && types.includes(type),
    );
  if (known) return known.id;

  const name = file.displayName;
  const frame = await inspectFrame(frameFileOf(file));
  const likeness = await judgeLikeness(frame, createJob());
  const type = await settleType(name, likeness, types);
  if (!type) return null;
  const warning = warnOfMasterType(type, likeness);
  const accepted =
    !warning ||
    (await askToConfirm(
      warning,
      {
        key: 'masters.otherType.message',
        values: { name, type: typeName(type) },
      },
      { key: 'masters.otherType.accept' },
      'raised',
    ));
  return accepted ? addMaster(file, type) : null;
};

/**
 * Brings in an existing master of one of `types`, or of any type if none is
 * named. Resolves to its id, or null if the user backs out; throws a Fault.
 */
export const chooseMasterFile = async (
  ...types: MasterType[]
): Promise<string | null> => {
  const [location] = await files.pickFiles({ multiple: false });
  if (!location) return null;
  const file = await registerFile(location);
  try {
    return await adopt(file, types.length > 0 ? types : MASTER_TYPES);
  } finally {
    await forgetFiles([file.id]);
  }
};
