import { createStore, getMany, promisifyRequest } from 'idb-keyval';

import type { RowStorage } from './rows.service';

// AsyncStorage is localStorage here, which holds about 5,000 files.
const store = createStore('fieldstack-records', 'rows');

const FORMAT_1_KEY = /^(unreadable:)?(file|view|master|project|settings):/;

const change = (edit: (rows: IDBObjectStore) => void): Promise<void> =>
  store('readwrite', (rows) => {
    edit(rows);
    // Left to commit by itself, it would be lost if the page closed now.
    rows.transaction.commit();
    return promisifyRequest(rows.transaction);
  });

const takeOverFormat1 = async (): Promise<void> => {
  const old = Object.entries<string>(localStorage).filter(([key]) =>
    FORMAT_1_KEY.test(key),
  );
  if (old.length === 0) return;
  await rowStorage.write(old);
  old.forEach(([key]) => localStorage.removeItem(key));
};

let takenOver: Promise<void> | undefined;

type Fetched = [keys: IDBValidKey[], texts: string[]];

const fetchRows = async (prefix: string): Promise<Fetched> => {
  await (takenOver ??= takeOverFormat1());
  const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
  return store('readonly', (rows) =>
    Promise.all([
      promisifyRequest(rows.getAllKeys(range)),
      promisifyRequest<string[]>(rows.getAll(range)),
    ]),
  );
};

const ahead = new Map<string, Promise<Fetched>>();

/** Starts the next read of these rows now. */
export const readAhead = (prefix: string): void =>
  void ahead.set(prefix, fetchRows(prefix));

export const rowStorage: RowStorage = {
  // Two tabs that shared a row would write over each other's records.
  recordsPerRow: 1,
  async read(prefix, onRow) {
    const [keys, texts] = await (ahead.get(prefix) ?? fetchRows(prefix));
    ahead.delete(prefix);
    for (const [n, key] of keys.entries()) await onRow(String(key), texts[n]!);
  },
  async readKeys(keys, onRow) {
    const texts = await getMany<string | undefined>(keys, store);
    for (const [n, key] of keys.entries()) await onRow(key, texts[n] ?? null);
  },
  write: (written) =>
    change((rows) => written.forEach(([key, text]) => rows.put(text, key))),
  remove: (removed) =>
    change((rows) => removed.forEach((key) => rows.delete(key))),
};
