import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { Job } from '@/imaging/job';
import type { OwnFolder } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { showNotice } from '@/stores/notice.store';

import { readInfoAt, registerFile } from './files';
import { releaseUnusedFiles } from './housekeeping';

/** Runs `write` into a new file of the app's own. A failure or a cancel leaves no file. */
export const writeOutput = async <T>(
  name: string,
  folder: OwnFolder,
  job: Job,
  write: (sink: ByteSink) => Promise<T>,
): Promise<{ record: FileRecord; result: T }> => {
  const output = await files.createOutput(name, folder);
  try {
    const result = await write(output);
    const location = await output.finish();
    const info = await readInfoAt(location);
    // Closing a large file takes a while, and a cancel meanwhile still counts.
    await job.checkpoint();
    return { result, record: await registerFile(location, info) };
  } catch (error) {
    // The first failure is the one to report; the next launch sweeps up what stays.
    await output.discard().catch(() => {});
    throw error;
  }
};

export const isUnsaved = (record: FileRecord): boolean =>
  files.ownFolderOf(record) === 'temporary';

const requireRecord = (id: string): FileRecord => {
  const record = fileRecords.find(id);
  if (!record) throw new Fault('moved');
  return record;
};

/**
 * Saves an output through the system dialog; false if that is dismissed. The
 * record then points at the saved file or, with no lasting access to it, at the
 * app's own, which is kept.
 */
export const saveOutput = async (
  id: string,
  suggestedName?: string,
): Promise<boolean> => {
  const record = requireRecord(id);
  const saved = await files.save(record, suggestedName ?? record.displayName);
  if (!saved) return false;
  const { location, displayName } = saved;
  if (isUnsaved(record)) {
    const opensWhole =
      location && (await readInfoAt(location).catch(() => null));
    fileRecords.patch(id, {
      ...(opensWhole ? location : await files.keep(record)),
      displayName,
    });
    await releaseUnusedFiles([record]);
  }
  showNotice({ key: 'files.saved', values: { name: displayName } });
  return true;
};

export const shareFile = async (id: string): Promise<void> =>
  files.share(requireRecord(id));
