import { runJob } from '@/actions/jobs';
import { Fault } from '@/fits/fault';
import type { FrameInfo } from '@/fits/frame-info';
import { formatExposure, formatSize, joinFacts } from '@/helpers/format';
import type { Job } from '@/imaging/job';
import { partOfJob } from '@/imaging/job';
import type { FileLocation, Reference } from '@/services/file-access';
import { files } from '@/services/files.service';
import { fileRecords, recordsAt } from '@/stores/files.store';
import {
  folderIdOf,
  folderRecords,
  listedFolder,
  pathOf,
} from '@/stores/folders.store';
import { showNotice } from '@/stores/notice.store';
import { askToConfirm } from '@/stores/question.store';

import type { SeenFile } from './identify';
import { identifyAll, identifyAt, isSameFrame } from './identify';
import type { Match } from './identity';
import {
  changeFrame,
  format1RecordsOf,
  isLost,
  matchLost,
  settle,
} from './identity';

/** The owner of the job that relinks a folder. */
export const RELINK = 'relink';

const summarise = (name: string, info: FrameInfo): string =>
  joinFacts([
    name,
    formatSize(info),
    formatExposure(info.exposureSec),
    info.dateObs,
  ]);

/** Asks for a record's file again. False if the user backs out; a Fault if it is unreadable. */
export const relinkFile = async (id: string): Promise<boolean> => {
  const [location] = await files.pickFiles({ multiple: false });
  const record = fileRecords.find(id);
  if (!location || !record) return false;
  const seen = await identifyAt(location);
  if (isSameFrame(record, seen)) {
    settle([{ seen, record }]);
    return true;
  }
  const accepted = await askToConfirm(
    { key: 'files.otherFrame.title' },
    {
      key: 'files.otherFrame.message',
      values: {
        was: summarise(record.displayName, record.info),
        picked: summarise(seen.displayName, seen.info),
      },
    },
    { key: 'files.otherFrame.accept' },
    'raised',
  );
  if (accepted) await changeFrame(id, seen);
  return accepted;
};

/** A moved file keeps its name, and a renamed one its size. */
const mayBeKnown = (found: FileLocation[]): FileLocation[] => {
  const records = fileRecords.all();
  const names = new Set(records.map(({ displayName }) => displayName));
  const sizes = new Set(records.map(({ sizeBytes }) => sizeBytes));
  return found.filter(
    ({ displayName, sizeBytes }) =>
      names.has(displayName) || sizes.has(sizeBytes),
  );
};

/** An undated record of format 1 is relinked only where no other night's frame could be meant. */
const matchUndated = async (seenFiles: SeenFile[]): Promise<Match[]> => {
  const fitting = new Map<string, SeenFile[]>();
  for (const seen of seenFiles) {
    const [record, rival] = format1RecordsOf(seen).filter(
      ({ uri }) => uri !== seen.uri,
    );
    if (record && !rival)
      fitting.set(record.id, [...(fitting.get(record.id) ?? []), seen]);
  }
  const matches: Match[] = [];
  for (const [id, [seen, rival]] of fitting) {
    const record = fileRecords.find(id);
    if (record && seen && !rival && (await isLost(record)))
      matches.push({ seen, record });
  }
  return matches;
};

/** Picking the folder may itself have given a stale file back. */
const regained = (seen: SeenFile): Match => ({
  seen,
  record: recordsAt(seen.uri).find(
    (record) => record.accessState === 'stale' && isSameFrame(record, seen),
  ),
});

/** A folder of the Library that cannot be listed any more goes where its rows are found, each at its old path. */
const followMovedFolders = async (
  matches: Match[],
  reference: Reference,
): Promise<void> => {
  const ids = matches.map(
    ({ seen, record }) =>
      pathOf(record!) === pathOf(seen) && folderIdOf(record!),
  );
  for (const id of new Set(ids)) {
    const old = id && listedFolder(id)?.reference;
    if (old && !(await files.listFolder(old).catch(() => null)))
      folderRecords.patch(id, { name: reference.displayName, reference });
  }
};

const relinkAll = async (folder: Reference, job: Job): Promise<number> => {
  const found = await (await files.listFolder(folder)).locate();
  const { seenFiles } = await identifyAll(
    mayBeKnown(found),
    partOfJob(job, 0, 0.7),
  );
  const byFrame = await matchLost(seenFiles, partOfJob(job, 0.7, 1));
  const rest = byFrame
    .filter(({ record }) => !record)
    .map(({ seen }) => regained(seen));
  const matches = [...byFrame, ...rest].filter(({ record }) => record);
  settle(matches);
  await followMovedFolders(matches, folder);
  const undated = await matchUndated(
    rest.filter(({ record }) => !record).map(({ seen }) => seen),
  );
  return matches.length + settle(undated).length;
};

/** Relinks every lost frame that one folder holds, whether or not it was known to be lost. */
export const relinkFolder = async (): Promise<void> => {
  const folder = await files.pickFolder();
  if (!folder) return;
  const count = await runJob(RELINK, (job) => relinkAll(folder, job), {
    alongside: true,
  });
  if (count === 0) throw new Fault('bad-input', { key: 'files.noneInFolder' });
  showNotice({ key: 'files.relinked', values: { count } });
};
