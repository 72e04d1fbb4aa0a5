import type {
  FileLocation,
  SavedFile,
  SaveFolder,
} from '@/services/file-access';
import { freeFileName } from '@/services/files/free-name';

import { rethrowAsFault, unlessDismissed } from './faults';

const createUnused = async (
  directory: FileSystemDirectoryHandle,
  wanted: string,
): Promise<FileSystemFileHandle> => {
  const present: string[] = [];
  for await (const name of directory.keys()) present.push(name);
  return directory.getFileHandle(freeFileName(wanted, present), {
    create: true,
  });
};

export const pickWebSaveFolder = async (
  write: (
    output: FileLocation,
    target: FileSystemFileHandle,
  ) => Promise<SavedFile>,
): Promise<SaveFolder | null> => {
  const directory = await unlessDismissed(
    showDirectoryPicker({ mode: 'readwrite' }),
  );
  return (
    directory && {
      async add(output, wanted) {
        const target = await createUnused(directory, wanted).catch(
          rethrowAsFault,
        );
        return write(output, target).catch(async (error: unknown) => {
          // The first failure is the one to report.
          await directory.removeEntry(target.name).catch(() => {});
          throw error;
        });
      },
      close: async () => undefined,
    }
  );
};
