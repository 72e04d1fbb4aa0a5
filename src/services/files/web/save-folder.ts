import { Fault } from '@/fits/fault';
import { wholeFileSaver } from '@/services/files/save-whole';

import { rethrowAsFault, unlessDismissed } from './faults';

/** `move` is not in the standard yet, and a browser may lack it or refuse it. */
type Movable = FileSystemHandle & { move(name: string): Promise<void> };

/** The browser replaces the file's contents only when all are written. */
export const fillFile = async (
  target: FileSystemFileHandle,
  contents: Blob,
): Promise<void> => {
  try {
    await contents.stream().pipeTo(await target.createWritable());
  } catch (error) {
    const isFull =
      error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isFull
      ? new Fault('disk-full')
      : new Fault('io', { key: 'files.saveRefused' });
  }
};

/** Asks for a folder, and gives a function that saves a file there. Null if the dialog is dismissed. */
export const pickWebSaveFolder = async (): Promise<
  ((contents: Blob, name: string) => Promise<FileSystemFileHandle>) | null
> => {
  const directory = await unlessDismissed(
    showDirectoryPicker({ mode: 'readwrite' }),
  );
  if (!directory) return null;
  const save = wholeFileSaver<Blob, FileSystemHandle>({
    async list() {
      const entries: FileSystemHandle[] = [];
      for await (const entry of directory.values()) entries.push(entry);
      return entries;
    },
    create: (name) => directory.getFileHandle(name, { create: true }),
    fill: fillFile,
    async rename(entry, name) {
      try {
        await (entry as Movable).move(name);
      } catch {
        return null;
      }
      return directory.getFileHandle(name);
    },
    remove: ({ name }) => directory.removeEntry(name),
  });
  return (contents, name) =>
    save(contents, name).catch(rethrowAsFault) as Promise<FileSystemFileHandle>;
};
