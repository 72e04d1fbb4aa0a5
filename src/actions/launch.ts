import { i18n } from '@/i18n';
import { giveTurnsBy } from '@/imaging/job';
import { giveTurn } from '@/services/turns.service';
import { buildAllRecords } from '@/stores/build-all.store';
import { figuresRecords } from '@/stores/figures.store';
import { fileRecords } from '@/stores/files.store';
import { folderRecords } from '@/stores/folders.store';
import { useJobs } from '@/stores/jobs.store';
import { judgingRecords } from '@/stores/judging.store';
import { reviseFolders, reviseLibrary } from '@/stores/library.store';
import { masterRecords } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';
import { useStorageHealth } from '@/stores/record-storage';
import { currentSettings, settingsRecords } from '@/stores/settings.store';
import { viewRecords } from '@/stores/viewer.store';

import { resumeMeasuring } from './figures/measuring-queue';
import { refreshSummaries } from './files/checks';
import { forgetFiles, freeFullStore } from './files/housekeeping';
import { prepareFolders } from './library/folders';
import { explainInterrupted, failInterrupted } from './project/interrupted';

const STORES = [
  settingsRecords,
  fileRecords,
  folderRecords,
  viewRecords,
  figuresRecords,
  judgingRecords,
  masterRecords,
  projectRecords,
  buildAllRecords,
];

/** Modules load only when first used, so none can do this on import. A listener added twice counts once. */
const connectParts = (): void => {
  giveTurnsBy(giveTurn);
  fileRecords.watch(reviseLibrary);
  folderRecords.watch(reviseFolders);
  fileRecords.watch(freeFullStore);
  fileRecords.watch(resumeMeasuring);
  useJobs.subscribe(resumeMeasuring);
};

/** `onLoaded` hears when the first screen can show, which need not wait for the tidying. */
export const launch = async (onLoaded?: () => void): Promise<void> => {
  // Android can rebuild the screens while this runtime, and a job in it, lives on.
  if (useJobs.getState().queue.some(({ alongside }) => !alongside)) return;
  connectParts();
  useStorageHealth.setState({ unreadable: 0 });
  await Promise.all(STORES.map((store) => store.load()));
  await i18n.changeLanguage(currentSettings().language);
  const interrupted = failInterrupted();
  prepareFolders();
  onLoaded?.();
  await forgetFiles();
  for (const id of interrupted) await explainInterrupted(id);
  void refreshSummaries();
};
