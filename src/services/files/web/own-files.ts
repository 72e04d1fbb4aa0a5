import { nanoid } from 'nanoid/non-secure';

import type { FileLocation, Output, OwnFolder } from '@/services/file-access';
import type { Claims } from '@/services/files/claims';
import { createTurns } from '@/services/files/in-turn';
import { fitsFileName } from '@/services/files/names';

import { blobSource } from './blob-source';
import { rethrowAsFault } from './faults';

// A browser clears all of a site's storage or none, so one directory serves for
// both folders and only the address tells them apart.

export const parseOwnUri = (
  uri: string,
): { folder: OwnFolder; id: string } | null => {
  const [, folder, id] = /^own:(temporary|kept)\/(.+)$/.exec(uri) ?? [];
  return id ? { folder: folder as OwnFolder, id } : null;
};

export const ownUri = (folder: OwnFolder, id: string): string =>
  `own:${folder}/${id}`;

const outputs = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('outputs', {
    create: true,
  });

export const ownFile = async (id: string): Promise<File> =>
  (await (await outputs()).getFileHandle(id)).getFile();

export const removeOwnFilesBut = async (needed: Set<string>): Promise<void> => {
  const ids = new Set([...needed].map((uri) => parseOwnUri(uri)?.id));
  const directory = await outputs();
  const unused: string[] = [];
  for await (const name of directory.keys()) {
    // Chromium writes "ID" through "ID.crswap".
    if (!ids.has(name.split('.')[0])) unused.push(name);
  }
  await Promise.all(unused.map((name) => directory.removeEntry(name)));
};

export const createOwnOutput = async (
  name: string,
  folder: OwnFolder,
  claims: Claims,
): Promise<Output> => {
  const id = nanoid();
  const location: FileLocation = claims.add({
    displayName: fitsFileName(name),
    uri: ownUri(folder, id),
    bookmark: null,
    sizeBytes: 0,
  });
  const directory = await outputs();
  const handle = await directory.getFileHandle(id, { create: true });
  const turns = createTurns();
  const inTurn = <T>(task: () => Promise<T>): Promise<T> =>
    turns(task).catch(rethrowAsFault);
  let stream: FileSystemWritableFileStream | null = null;

  // Written bytes reach the file only when the stream closes.
  const commit = async (): Promise<File> => {
    await stream?.close();
    stream = null;
    return handle.getFile();
  };

  return {
    write: (position, bytes) =>
      inTurn(async () => {
        stream ??= await handle.createWritable({ keepExistingData: true });
        const data = bytes as Uint8Array<ArrayBuffer>;
        await stream.write({ type: 'write', position, data });
      }),
    readBack: () => inTurn(async () => blobSource(await commit())),
    finish: () =>
      inTurn(async () => ({ ...location, sizeBytes: (await commit()).size })),
    async discard() {
      // What cannot be removed now goes with the next release.
      claims.settle([location]);
      await Promise.allSettled([
        turns(async () => stream?.abort()),
        turns(() => directory.removeEntry(id)),
      ]);
    },
  };
};
