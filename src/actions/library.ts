import { explainFault } from '@/fits/fault';
import { createJob } from '@/imaging/job';
import { planSampleNight } from '@/imaging/simulation/sample-night';
import type { FileLocation } from '@/services/file-access';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import type { LibraryProblem } from '@/stores/library.store';
import { useLibrary } from '@/stores/library.store';
import { showNotice } from '@/stores/notice.store';

import {
  checkAccess,
  explainRefusal,
  needsRelink,
  registerFiles,
} from './files';
import { showInViewer } from './frame-list';
import { pickFrames } from './frame-sources';
import { writeOutput } from './outputs';
import { relinkFile, relinkFolder } from './relink';

const setProblems = (problems: LibraryProblem[]): void =>
  useLibrary.setState({ problems });

export const clearProblems = (): void => setProblems([]);

const reporting = async (work: () => Promise<void>): Promise<void> => {
  clearProblems();
  await work().catch((error: unknown) =>
    setProblems([{ phrase: explainFault(error) }]),
  );
};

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
  reporting(async () => openLocations(await pickFrames()));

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
  reporting(async () => {
    if (await relinkFile(id)) await openRecent(id);
  });

export const relinkRecentsInFolder = (): Promise<void> =>
  reporting(relinkFolder);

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

export const makeSampleFrames = (): Promise<void> =>
  reporting(async () => {
    const job = createJob();
    const records: FileRecord[] = [];
    useLibrary.setState({ sampleProgress: 0 });
    try {
      const night = planSampleNight();
      for (const { name, encode } of night) {
        records.push(
          (
            await writeOutput(name, 'kept', job, (sink) =>
              sink.write(0, encode()),
            )
          ).record,
        );
        useLibrary.setState({ sampleProgress: records.length / night.length });
      }
    } finally {
      useLibrary.setState({ sampleProgress: null });
    }
    addToRecents(records);
    await openRecent(records[0]!.id);
  });
