import { explainFault } from '@/fits/fault';
import type { Job } from '@/imaging/job';
import { planSampleNight } from '@/imaging/simulation/sample-night';
import type { FileLocation } from '@/services/file-access';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { LibraryProblem } from '@/stores/library.store';
import { LIBRARY, useLibrary } from '@/stores/library.store';
import { showNotice } from '@/stores/notice.store';

import {
  checkAccess,
  explainRefusal,
  needsRelink,
  registerFiles,
} from './files';
import { showInViewer } from './frame-list';
import { pickFrames } from './frame-sources';
import { attempt, clearFailure, runJob } from './jobs';
import { writeOutput } from './outputs';
import { relinkFile, relinkFolder } from './relink';

const setProblems = (problems: LibraryProblem[]): void => {
  clearFailure(LIBRARY);
  useLibrary.setState({ problems });
};

export const clearProblems = (): void => setProblems([]);

const addToRecents = (records: FileRecord[]): void => {
  const lastOpenedAt = new Date().toISOString();
  fileRecords.put(...records.map((record) => ({ ...record, lastOpenedAt })));
};

/** The one way in for picked and handed-over files. A single good file opens at once. */
export const openLocations = async (
  locations: FileLocation[],
): Promise<void> => {
  const { records, refused } = await registerFiles(locations);
  addToRecents(records);
  setProblems(refused.map((file) => ({ phrase: explainRefusal(file) })));
  if (records[0] && locations.length === 1) showInViewer(records[0].id);
  else if (records.length > 0)
    showNotice({ key: 'library.added', values: { count: records.length } });
};

export const openFromPicker = (): Promise<void> =>
  attempt(LIBRARY, async () => openLocations(await pickFrames()));

export const openRecent = async (id: string): Promise<void> => {
  const fault = await checkAccess(id);
  if (fault) {
    setProblems([
      {
        phrase: explainFault(fault),
        relinkId: needsRelink(fault) ? id : undefined,
      },
    ]);
    return;
  }
  clearProblems();
  fileRecords.patch(id, { lastOpenedAt: new Date().toISOString() });
  showInViewer(id);
};

export const relinkRecent = (id: string): Promise<void> =>
  attempt(LIBRARY, async () => {
    if (await relinkFile(id)) await openRecent(id);
  });

export const relinkRecentsInFolder = (): Promise<void> =>
  attempt(LIBRARY, () => relinkFolder().finally(clearProblems));

/** The record stays until the next launch, and after that while a master or project uses it. */
export const removeFromRecents = ({
  id,
  displayName,
  lastOpenedAt,
}: FileRecord): void => {
  clearProblems();
  fileRecords.patch(id, { lastOpenedAt: null });
  showNotice({ key: 'library.removed', values: { name: displayName } }, () =>
    fileRecords.patch(id, { lastOpenedAt }),
  );
};

const writeSampleNight = async (job: Job): Promise<FileRecord[]> => {
  const night = planSampleNight();
  const records: FileRecord[] = [];
  for (const { name, encode } of night) {
    const { record } = await writeOutput(name, 'kept', job, (sink) =>
      sink.write(0, encode()),
    );
    const [done, total] = [records.push(record), night.length];
    job.report({ stage: 'reading', done, total, fraction: done / total });
  }
  return records;
};

export const makeSampleFrames = (): Promise<void> =>
  attempt(LIBRARY, async () => {
    const records = await runJob(LIBRARY, writeSampleNight, {
      alongside: true,
    });
    addToRecents(records);
    await openRecent(records[0]!.id);
  });
