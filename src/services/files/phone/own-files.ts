import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { Fault, isFault, toFault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';
import type { Output, OwnFolder } from '@/services/file-access';
import { claims } from '@/services/files/claims';
import { claimNewOutput, neededOwnIds } from '@/services/files/own-address';

import type { IosModule } from './device-module';
import { deviceModule } from './device-module';
import { isDiskFull } from './dialogs';
import { CHUNK_BYTES, openReadOnly, sourceOf } from './ranged-source';

// Each output has a directory to itself, outputs/ID, so that it can bear the
// name that the share sheet and the save dialog show.

const FOLDERS: OwnFolder[] = ['kept', 'temporary'];

const outputsIn = (folder: OwnFolder): Directory =>
  new Directory(folder === 'kept' ? Paths.document : Paths.cache, 'outputs');

const entriesOf = (directory: Directory): (File | Directory)[] =>
  directory.exists ? directory.list() : [];

/** iOS words its errors in the user's language, so look at the disk as well. */
const isOutOfSpace = (error: unknown): boolean =>
  isDiskFull(error) || Paths.availableDiskSpace < CHUNK_BYTES;

export const rethrowWriteFault = (error: unknown): never => {
  if (isFault(error)) throw error;
  throw isOutOfSpace(error) ? new Fault('disk-full') : toFault(error);
};

export const refuseSave = (error?: unknown): never => {
  throw isOutOfSpace(error)
    ? new Fault('disk-full')
    : new Fault('io', { key: 'files.saveRefused' });
};

const makeDirectory = async (
  folder: OwnFolder,
  id: string,
): Promise<Directory> => {
  const directory = new Directory(outputsIn(folder), id);
  directory.create({ intermediates: true, idempotent: true });
  if (folder === 'kept' && Platform.OS === 'ios') {
    await deviceModule<IosModule>()?.excludeFromBackup(directory.uri);
  }
  return directory;
};

export const remove = (entry: File | Directory): void => {
  try {
    entry.delete();
  } catch {
    // Gone already, or left for the next release.
  }
};

export const ownFile = (id: string): File => {
  const file = FOLDERS.flatMap((folder) =>
    entriesOf(new Directory(outputsIn(folder), id)),
  ).find((entry) => entry instanceof File);
  if (!file) throw new Fault('moved');
  return file;
};

/** The share sheet, and iOS's save dialog, have no other way to be told a name. */
export const named = (file: File, name: string): File => {
  if (file.name !== name) file.rename(name);
  return file;
};

export const openOwnFile = async (id: string): Promise<ByteSource> => {
  const file = ownFile(id);
  try {
    return sourceOf(await openReadOnly(file.uri), file);
  } catch (error) {
    if (file.exists) throw error;
    // It was renamed or kept meanwhile.
    return openOwnFile(id);
  }
};

export const moveToKept = async (id: string): Promise<void> => {
  const file = ownFile(id);
  if (!entriesOf(new Directory(outputsIn('kept'), id)).length) {
    await file.move(await makeDirectory('kept', id));
  }
  remove(new Directory(outputsIn('temporary'), id));
};

export const removeUnusedOwnFiles = (): void => {
  const needed = neededOwnIds();
  FOLDERS.flatMap((folder) => entriesOf(outputsIn(folder)))
    .filter(({ name }) => !needed.has(name))
    .forEach(remove);
};

export const createFileIn = (directory: Directory, name: string): File => {
  // Joining would leave "[" and "^" unescaped, which Android then refuses.
  const file = new File(
    directory.uri.replace(/\/?$/, '/') + encodeURIComponent(name),
  );
  file.create();
  return file;
};

export const createOwnOutput = async (
  name: string,
  folder: OwnFolder,
): Promise<Output> => {
  const { id, location } = claimNewOutput(name, folder);
  const directory = await makeDirectory(folder, id);
  const file = createFileIn(directory, location.displayName);
  const handle = file.open(FileMode.ReadWrite);
  let isOpen = true;

  const close = (): void => {
    if (!isOpen) return;
    isOpen = false;
    handle.close();
  };
  const attempt = async <T>(step: () => T): Promise<T> => {
    try {
      return step();
    } catch (error) {
      return rethrowWriteFault(error);
    }
  };

  return {
    write: (offset, bytes) =>
      attempt(() => {
        if (!isOpen) throw new Fault('io');
        handle.offset = offset;
        for (let done = 0; done < bytes.length; done += CHUNK_BYTES) {
          handle.writeBytes(bytes.subarray(done, done + CHUNK_BYTES));
        }
      }),
    readBack: () => openOwnFile(id).catch(rethrowWriteFault),
    finish: () =>
      attempt(() => {
        close();
        // A system that is short of space clears caches even while they are written.
        if (!file.exists) throw new Fault('disk-full');
        return { ...location, sizeBytes: file.size };
      }),
    async discard() {
      claims.drop(location);
      await attempt(close).catch(() => undefined);
      remove(directory);
    },
  };
};
