import {
  createStore,
  delMany,
  get,
  keys,
  promisifyRequest,
  set,
} from 'idb-keyval';
import { nanoid } from 'nanoid/non-secure';

import { Fault } from '@/fits/fault';
import { createSerialQueue } from '@/imaging/basics/serial-queue';
import type { FileLocation } from '@/services/file-access';
import { claims } from '@/services/files/claims';
import { isFitsName, isHidden } from '@/services/files/names';

const store = createStore('fieldstack-references', 'handles');

// One prompt may cover a whole folder, so the files after it must wait for it.
const promptInTurn = createSerialQueue();

const refuseWithoutTap = (): never => {
  throw new Fault('denied', { key: 'files.needsTap' });
};

const ensureReadable = async (handle: FileSystemFileHandle): Promise<void> => {
  const isGranted = async (): Promise<boolean> =>
    (await handle.queryPermission()) === 'granted';
  const ask = async (): Promise<boolean> =>
    (await isGranted()) ||
    (await handle.requestPermission().catch(refuseWithoutTap)) === 'granted';
  if (!(await isGranted()) && !(await promptInTurn(ask))) {
    throw new Fault('denied');
  }
};

/** A file that was picked before keeps its address. */
const uriOf = async (handle: FileSystemFileHandle): Promise<string> => {
  const prefix = `handle:${encodeURIComponent(handle.name)}/`;
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const namesakes = await store('readonly', (handles) =>
    promisifyRequest(handles.getAllKeys(range)),
  );
  for (const uri of namesakes) {
    const known = await get<FileSystemFileHandle>(uri, store);
    if (known && (await handle.isSameEntry(known))) return String(uri);
  }
  return prefix + nanoid();
};

export const rememberHandle = async (
  handle: FileSystemFileHandle,
): Promise<FileLocation> => {
  const [uri, { size }] = await Promise.all([uriOf(handle), handle.getFile()]);
  await set(uri, handle, store);
  return { displayName: handle.name, uri, bookmark: null, sizeBytes: size };
};

export const fileOfHandle = async (uri: string): Promise<File> => {
  const handle = await get<FileSystemFileHandle>(uri, store);
  if (!handle) throw new Fault('moved');
  await ensureReadable(handle);
  return handle.getFile();
};

export const forgetUnusedHandles = async (): Promise<void> => {
  const uris = await keys<string>(store);
  const needed = new Set(claims.needed().map(({ uri }) => uri));
  await delMany(
    uris.filter((uri) => !needed.has(uri)),
    store,
  );
};

interface FoundHandle {
  handle: FileSystemFileHandle;
  folder: string;
}

export const fitsHandlesIn = async (
  directory: FileSystemDirectoryHandle,
  folder = directory.name,
  found: FoundHandle[] = [],
): Promise<FoundHandle[]> => {
  for await (const entry of directory.values()) {
    if (entry.kind === 'file') {
      if (isFitsName(entry.name)) found.push({ handle: entry, folder });
    } else if (!isHidden(entry.name)) {
      await fitsHandlesIn(entry, `${folder}/${entry.name}`, found);
    }
  }
  return found;
};
