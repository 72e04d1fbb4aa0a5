import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { Job } from '@/imaging/job';
import type { OwnFolder, SavedFile, SaveFolder } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, recordsAt } from '@/stores/files.store';
import { untilLoaded } from '@/stores/loading.store';
import { showNotice } from '@/stores/notice.store';

import { checkAccess } from './files';
import { mastersOfFile, retireMaster } from './holders';
import { releaseUnusedFiles } from './housekeeping';
import { identifyAt } from './identify';
import { isLost, settle } from './identity';
import { stopReaders, whileSaving } from './saves';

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
    const seen = await identifyAt(location);
    // Closing a large file takes a while, and a cancel meanwhile still counts.
    await job.checkpoint();
    return { result, record: settle([{ seen, record: undefined }])[0]! };
  } catch (error) {
    // The first failure is the one to report; the next launch sweeps up what stays.
    await output.discard().catch(() => {});
    throw error;
  }
};

export const isUnsaved = (record: FileRecord): boolean =>
  files.ownFolderOf(record) === 'temporary' || record.exportReplaced;

const requireRecord = (id: string): FileRecord => {
  const record = fileRecords.find(id);
  if (!record) throw new Fault('moved');
  return record;
};

/** A saved output is the user's file, and another may have taken its place. */
const requireSameFrame = async (id: string): Promise<void> => {
  const fault =
    !files.ownFolderOf(requireRecord(id)) && (await checkAccess(id));
  if (fault) throw fault;
};

const exportedTo = fileRecords.index((record) => record.exportedTo);

/** Tells the records of whatever was at `uri` that `record`'s file is there now. */
const noteOverwrite = async (
  record: FileRecord,
  uri: string,
): Promise<void> => {
  const isOther = ({ id }: FileRecord): boolean => id !== record.id;
  // On iOS a file that has left the place may be followed elsewhere.
  for (const other of recordsAt(uri).filter(isOther)) await isLost(other);
  for (const { id, fingerprint } of recordsAt(uri).filter(isOther))
    if (fingerprint !== record.fingerprint) stopReaders(id);
  const inPlace = recordsAt(uri).filter(
    (other) => isOther(other) && !other.replaced,
  );
  const exported = exportedTo(uri).filter(isOther);

  const [replacement] = mastersOfFile(record.id);
  const masters = [...inPlace, ...exported].flatMap(({ id }) =>
    mastersOfFile(id),
  );
  if (replacement)
    masters.forEach((master) => retireMaster(master, replacement));
  for (const { id } of exported)
    fileRecords.patch(id, { exportedTo: null, exportReplaced: true });
  for (const { id } of inPlace) await checkAccess(id);
};

/**
 * Points an output's record at the saved file or, with no lasting access to
 * that, at the app's own, which is kept. A master gives way to the master that
 * is saved over it; anything else that was overwritten is marked.
 */
const recordSaved = async (
  id: string,
  { location, displayName, uri = location?.uri }: SavedFile,
): Promise<void> => {
  const record = requireRecord(id);
  if (uri) await noteOverwrite(record, uri);
  if (!isUnsaved(record)) return;

  const seen = location && (await identifyAt(location).catch(() => null));
  if (seen) settle([{ seen, record }]);
  fileRecords.patch(id, {
    ...(!seen && { uri: (await files.keep(record)).uri }),
    displayName,
    exportedTo: seen ? null : (uri ?? null),
    exportReplaced: false,
  });
  await releaseUnusedFiles([record]);
};

/** Saves an output through the system dialog; false if that is dismissed. */
export const saveOutput = async (
  id: string,
  suggestedName?: string,
): Promise<boolean> => {
  await untilLoaded();
  await requireSameFrame(id);
  return whileSaving(id, async () => {
    const record = requireRecord(id);
    const saved = await files.save(record, suggestedName ?? record.displayName);
    if (!saved) return false;
    await recordSaved(id, saved);
    showNotice({ key: 'files.saved', values: { name: saved.displayName } });
    return true;
  });
};

/** Passes over an output that has been saved or removed while it waited. */
export const saveOutputInto = (
  folder: SaveFolder,
  id: string,
  name: string,
): Promise<void> =>
  whileSaving(id, async () => {
    const record = fileRecords.find(id);
    if (record && isUnsaved(record))
      await recordSaved(id, await folder.add(record, name));
  });

export const shareFile = async (id: string): Promise<void> => {
  await requireSameFrame(id);
  await files.share(requireRecord(id));
};
