import { isUnsaved, saveOutputInto } from '@/actions/files/outputs';
import { runJob } from '@/actions/jobs';
import { explainFault, Fault, toFault } from '@/fits/fault';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import type { SaveFolder } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { ListedMaster } from '@/stores/masters.store';
import { showNotice } from '@/stores/notice.store';

/** The owner of the job that saves masters to a folder. */
export const SAVING = 'saving';

export const awaitsSaving = ({ file }: ListedMaster): boolean =>
  file.accessState === 'ok' && isUnsaved(file);

const saveInto = async (
  folder: SaveFolder,
  masters: ListedMaster[],
  job: Job,
): Promise<void> => {
  const total = masters.length;
  const faults: Fault[] = [];
  for (const [done, { name, file }] of masters.entries()) {
    reportFrames(job, 'reading', done, total);
    try {
      await saveOutputInto(folder, file.id, name);
    } catch (error) {
      faults.push(Object.assign(toFault(error), { fileName: name }));
    }
  }
  if (faults[0])
    throw new Fault(faults[0].code, {
      key: 'masters.saving.failed',
      values: { failed: faults.length, total, cause: explainFault(faults[0]) },
    });
};

/** Saves masters to one folder, replacing no file. False if its dialog is dismissed; one failure stops no other. */
export const saveMasters = async (
  masters: ListedMaster[],
): Promise<boolean> => {
  const folder = await files.pickSaveFolder();
  if (!folder) return false;
  await runJob(SAVING, (job) => saveInto(folder, masters, job), {
    alongside: true,
  }).finally(folder.close);
  showNotice({
    key: 'masters.saving.saved',
    values: { count: masters.length },
  });
  return true;
};
