import { explainFault, isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { MasterFiles, Masters } from '@/imaging/calibration/masters';
import type { Job } from '@/imaging/job';
import { typeByPlace } from '@/imaging/masters/sorting/type-by-place';

import { masterFilesOf } from './choose-masters';
import { remarkOnChoice } from './remarks';
import type { Candidate } from './request';
import { settleChoice } from './settle-choice';

type MasterFile = Candidate & { file: FrameFile };

interface FileChoice<L> {
  groups: { lights: L[]; masters: MasterFiles }[];
  notes: Phrase[];
  warnings: Phrase[];
}

/** Some programs leave every header at "Light", and a raw frame is no master. */
const typeOf = (name: string, info: FrameInfo): MasterType | null => {
  const stated = info.imageType === 'light' ? null : info.imageType;
  const type = stated ?? typeByPlace(name, null);
  const isCombined =
    (info.combinedCount ?? 1) > 1 ||
    info.bitpix < 0 ||
    /master[^/]*$/i.test(name);
  return isCombined && type !== 'light' ? type : null;
};

/** The choice for files that have no records: `chosen` are by hand, and Automatic takes from `library`. */
export const chooseAmongFiles = async <
  L extends { file: FrameFile; info: FrameInfo },
>(
  lights: readonly L[],
  chosen: MasterFiles,
  library: readonly FrameFile[],
  job: Job,
): Promise<FileChoice<L>> => {
  const { fitDark = true, flatHoldsBias: holdsBias } = chosen;
  const byHand: Masters<MasterFile> = {};
  for (const type of MASTER_TYPES) {
    const file = chosen[type];
    byHand[type] = file && {
      key: type,
      name: file.name,
      type,
      info: (await inspectFrame(file)).info,
      holdsBias,
      file,
    };
  }

  const masters: MasterFile[] = [];
  const unused: Phrase[] = [];
  for (const [n, file] of library.entries()) {
    await job.checkpoint();
    try {
      const { name } = file;
      const { info } = await inspectFrame(file);
      const type = typeOf(name, info);
      if (type) masters.push({ key: String(n), name, type, info, file });
      else unused.push({ key: 'choice.untyped', values: { name } });
    } catch (error) {
      if (!isFault(error)) throw error;
      unused.push(explainFault(error));
    }
  }

  const fileOf = ({ file }: { file: FrameFile }): FrameFile => file;
  const { groups } = await settleChoice(
    {
      lights: lights.map((light, n) => ({ ...light, key: String(n) })),
      masters,
      byHand,
      fitDark,
      findings: {},
    },
    fileOf,
    job,
  );
  const { warnings, notes } = remarkOnChoice(groups, ({ file }) => file.name);
  return {
    groups: groups.map((group) => ({
      lights: group.lights,
      masters: masterFilesOf(group, fitDark, fileOf),
    })),
    warnings,
    notes: [...notes, ...unused],
  };
};
