import { i18n } from '@/i18n';
import type { Job } from '@/imaging/job';
import { createJob, giveTurnsBy } from '@/imaging/job';
import { giveTurn } from '@/services/turns.service';
import { buildAllRecords } from '@/stores/build-all.store';
import { figuresRecords } from '@/stores/figures.store';
import { fileRecords } from '@/stores/files.store';
import { readFirstScreen, reviseFirstScreen } from '@/stores/first-screen';
import { folderRecords } from '@/stores/folders.store';
import { useJobs } from '@/stores/jobs.store';
import { judgingRecords } from '@/stores/judging.store';
import { reviseFolders, reviseLibrary } from '@/stores/library.store';
import { useIsLoading } from '@/stores/loading.store';
import { masterRecords } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';
import { useStorageHealth } from '@/stores/record-storage';
import type { FirstRecords } from '@/stores/record-table';
import { currentSettings, settingsRecords } from '@/stores/settings.store';
import { dropStars } from '@/stores/star-cache';
import { viewRecords } from '@/stores/viewer.store';

import { resumeMeasuring } from './figures/measuring-queue';
import { refreshSummaries } from './files/checks';
import { forgetFiles, freeFullStore } from './files/housekeeping';
import { prepareFolders } from './library/folders';
import { explainInterrupted, failInterrupted } from './project/interrupted';

const SMALL_STORES = [
  settingsRecords,
  folderRecords,
  masterRecords,
  projectRecords,
  buildAllRecords,
];
/** With a record for each file. */
const LARGE_STORES = [fileRecords, viewRecords, figuresRecords, judgingRecords];

/** Modules load only when first used, so none can do this on import. A listener added twice counts once. */
const connectParts = (): void => {
  giveTurnsBy(giveTurn);
  fileRecords.watch(reviseLibrary);
  folderRecords.watch(reviseFolders);
  fileRecords.watch(freeFullStore);
  fileRecords.watch(resumeMeasuring);
  for (const store of [fileRecords, viewRecords, figuresRecords])
    store.watch(reviseFirstScreen);
  figuresRecords.watch(dropStars);
  useJobs.subscribe(resumeMeasuring);
};

/** Of a large Library, reads only the top rows. True if it has left the rest. */
const loadFirstScreen = async (first?: FirstRecords): Promise<boolean> => {
  useStorageHealth.setState({ unreadable: 0 });
  let hasFailed = false;
  await Promise.all([
    ...SMALL_STORES.map((store) => store.load()),
    ...LARGE_STORES.map((store) =>
      store.load(first).catch(() => (hasFailed = true)),
    ),
  ]);
  return !!first && (!hasFailed || loadFirstScreen());
};

const loadRest = async ({ checkpoint }: Job): Promise<void> => {
  for (const store of LARGE_STORES) await store.loadRest(checkpoint);
  // All at once, so that no file is seen without its view or its figures.
  LARGE_STORES.forEach((store) => store.offerAll());
};

/** `onShown` hears when the first screen can show, which waits neither for a whole season nor for the tidying. */
export const launch = async (onShown?: () => void): Promise<void> => {
  // Android can rebuild the screens while this runtime, and a job in it, lives on.
  if (useJobs.getState().queue.some(({ alongside }) => !alongside)) return;
  if (useIsLoading.getState()) return;
  connectParts();
  const isPartial = await loadFirstScreen(await readFirstScreen());
  useIsLoading.setState(isPartial);
  await i18n.changeLanguage(currentSettings().language);
  const interrupted = failInterrupted();
  const job = createJob({ timeSliceMs: isPartial ? 10 : Infinity });
  if (isPartial) {
    onShown?.();
    await loadRest(job).finally(() => useIsLoading.setState(false));
  }
  prepareFolders();
  if (!isPartial) onShown?.();
  await job.checkpoint();
  await forgetFiles();
  for (const id of interrupted) await explainInterrupted(id);
  await job.checkpoint();
  void refreshSummaries();
};
