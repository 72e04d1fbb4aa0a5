import { createSerialQueue } from '@/imaging/basics/serial-queue';
import type { Output, OwnFolder } from '@/services/file-access';
import { claims } from '@/services/files/claims';
import { claimNewOutput, neededOwnIds } from '@/services/files/own-address';

import { blobSource } from './blob-source';
import { rethrowAsFault } from './faults';

// A browser clears all of a site's storage or none, so one directory serves for
// both folders and only the address tells them apart.

const outputs = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('outputs', {
    create: true,
  });

export const ownFile = async (id: string): Promise<File> =>
  (await (await outputs()).getFileHandle(id)).getFile();

export const removeUnusedOwnFiles = async (): Promise<void> => {
  const directory = await outputs();
  const names: string[] = [];
  for await (const name of directory.keys()) names.push(name);
  const needed = neededOwnIds();
  // Chromium writes "ID" through "ID.crswap".
  const unused = names.filter((name) => !needed.has(name.split('.')[0]));
  await Promise.all(unused.map((name) => directory.removeEntry(name)));
};

export const createOwnOutput = async (
  name: string,
  folder: OwnFolder,
): Promise<Output> => {
  const { id, location } = claimNewOutput(name, folder);
  const directory = await outputs();
  const handle = await directory.getFileHandle(id, { create: true });
  const queue = createSerialQueue();
  const inTurn = <T>(task: () => Promise<T>): Promise<T> =>
    queue(task).catch(rethrowAsFault);
  let stream: FileSystemWritableFileStream | null = null;
  let written = Promise.resolve();

  // Written bytes reach the file only when the stream closes.
  const commit = async (): Promise<File> => {
    await written;
    await stream?.close();
    stream = null;
    return handle.getFile();
  };

  return {
    // A write is a slow trip, so the job goes on meanwhile, and hears of a failure at its next call.
    write(position, bytes) {
      const data = bytes.slice();
      const earlier = written;
      written = inTurn(async () => {
        await earlier;
        stream ??= await handle.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position, data });
      });
      written.catch(() => {});
      return earlier;
    },
    readBack: () => inTurn(async () => blobSource(await commit())),
    finish: () =>
      inTurn(async () => ({ ...location, sizeBytes: (await commit()).size })),
    async discard() {
      // What cannot be removed now goes with the next release.
      claims.drop(location);
      await Promise.allSettled([
        queue(async () => stream?.abort()),
        queue(() => directory.removeEntry(id)),
      ]);
    },
  };
};
