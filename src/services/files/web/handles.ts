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
import type { FileLocation, Reference } from '@/services/file-access';
import { claims } from '@/services/files/claims';

const store = createStore('fieldstack-references', 'handles');

// One prompt may cover a whole folder, so the files after it must wait for it.
const promptInTurn = createSerialQueue();

const refuseWithoutTap = (): never => {
  throw new Fault('denied', { key: 'files.needsTap' });
};

const ensureReadable = async (handle: FileSystemHandle): Promise<void> => {
  const isGranted = async (): Promise<boolean> =>
    (await handle.queryPermission()) === 'granted';
  const ask = async (): Promise<boolean> =>
    (await isGranted()) ||
    (await handle.requestPermission().catch(refuseWithoutTap)) === 'granted';
  if (!(await isGranted()) && !(await promptInTurn(ask))) {
    throw new Fault('denied');
  }
};

/** What was picked before keeps its address. */
const uriOf = async (handle: FileSystemHandle): Promise<string> => {
  const prefix = `handle:${encodeURIComponent(handle.name)}/`;
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  const namesakes = await store('readonly', (handles) =>
    promisifyRequest(handles.getAllKeys(range)),
  );
  for (const uri of namesakes) {
    const known = await get<FileSystemHandle>(uri, store);
    if (known && (await handle.isSameEntry(known))) return String(uri);
  }
  return prefix + nanoid();
};

export const referTo = async (handle: FileSystemHandle): Promise<Reference> => {
  const uri = await uriOf(handle);
  await set(uri, handle, store);
  return { displayName: handle.name, uri, bookmark: null };
};

export const rememberHandle = async (
  handle: FileSystemFileHandle,
): Promise<FileLocation> => {
  const [reference, { size }] = await Promise.all([
    referTo(handle),
    handle.getFile(),
  ]);
  return { ...reference, sizeBytes: size };
};

export const readableHandle = async <T extends FileSystemHandle>(
  uri: string,
): Promise<T> => {
  const handle = await get<T>(uri, store);
  if (!handle) throw new Fault('moved');
  await ensureReadable(handle);
  return handle;
};

export const fileOfHandle = async (uri: string): Promise<File> =>
  (await readableHandle<FileSystemFileHandle>(uri)).getFile();

export const forgetUnusedHandles = async (): Promise<void> => {
  const uris = await keys<string>(store);
  const needed = new Set(claims.needed().map(({ uri }) => uri));
  await delMany(
    uris.filter((uri) => !needed.has(uri)),
    store,
  );
};
