import { nanoid } from 'nanoid/non-secure';
import type { ZodType } from 'zod';
import type { StoreApi, UseBoundStore } from 'zustand';
import { create } from 'zustand';

import { rowStorage } from '@/services/rows.service';

import type { KeyOf } from './record-index';
import { noteUnreadable } from './record-storage';
import type { FirstRecords, Migration, RecordRow } from './record-table';
import { RecordTable } from './record-table';

interface Records<T> {
  /** A view of the live table, with a new identity after each change. Not a snapshot. */
  byId: Readonly<Record<string, T>>;
}

export interface RecordChange<T> {
  before: T | undefined;
  after: T | undefined;
}

/** Stored records of one kind. Read them in components through `use` and a selector. */
export interface RecordStore<T> {
  use: UseBoundStore<StoreApi<Records<T>>>;
  /** With `first`, the store offers only those records until `offerAll`. It throws if they cannot be fetched. */
  load(first?: FirstRecords): Promise<void>;
  loadRest(checkpoint: () => Promise<void>): Promise<void>;
  offerAll(): void;
  rowHolding(id: string): Pick<RecordRow<T>, 'key' | 'ids'> | undefined;
  find(id: string | null): T | undefined;
  all(): T[];
  count(): number;
  /** Changed or removed records, as storage holds them until it has caught up. */
  stillStored(): T[];
  /** Give a long list as an array: spread, it would overflow the stack. */
  put(...records: (T | T[])[]): void;
  patch(id: string, change: Partial<T>): void;
  remove(...ids: (string | string[])[]): void;
  /** Hears what each put, patch and remove changed, until the returned function is called. */
  watch(listener: (changes: RecordChange<T>[]) => void): () => void;
  /** A look-up by any key, kept up to date. */
  index(keyOf: KeyOf<T>): (key: string) => T[];
}

export const newId = (): string => nanoid(12);

/** For kinds with a record for each file. */
export const MANY_PER_ROW = rowStorage.recordsPerRow;

export const createRecordStore = <T extends { id: string }>(
  kind: string,
  schema: ZodType<T>,
  recordsPerRow = 1,
  migrate?: Migration<T>,
): RecordStore<T> => {
  const indexed: KeyOf<T>[] = [];
  const newTable = (): RecordTable<T> => {
    const made = new RecordTable(`${kind}:`, recordsPerRow, schema, migrate);
    // Filled as the rows are read, an index never holds up the screen.
    indexed.forEach((keyOf) => made.indexBy(keyOf));
    return made;
  };
  let table = newTable();
  const view = (): Records<T> => ({ byId: new Proxy(table.byId, {}) });
  const use = create(view);
  const listeners = new Set<(changes: RecordChange<T>[]) => void>();

  const find = (id: string | null): T | undefined =>
    id === null ? undefined : table.byId[id];
  const all = (): T[] => Object.values(table.byId);
  const announce = (changes: RecordChange<T>[]): void => {
    if (changes.length === 0) return;
    listeners.forEach((listener) => listener(changes));
    use.setState(view());
  };
  const put: RecordStore<T>['put'] = (...records) =>
    announce(
      (records.flat() as T[]).map((after) => {
        const before = find(after.id);
        table.set(after);
        return { before, after };
      }),
    );

  return {
    use,
    async load(first) {
      const loaded = newTable();
      noteUnreadable(
        await (first ? loaded.load(first) : loaded.load().catch(() => 1)),
      );
      table = loaded;
      use.setState(view());
    },
    loadRest: async (checkpoint) =>
      noteUnreadable(await table.loadRest(checkpoint).catch(() => 1)),
    offerAll() {
      table.offerAll();
      use.setState(view());
    },
    rowHolding: (id) => table.rowHolding(id),
    find,
    all,
    count: () => table.size,
    stillStored: () => table.formerRecords(),
    put,
    patch(id, fields) {
      const record = find(id);
      if (record) put({ ...record, ...fields });
    },
    remove: (...ids) =>
      announce(
        ids.flat().flatMap((id) => {
          const before = find(id);
          if (!before) return [];
          table.delete(id);
          return { before, after: undefined };
        }),
      ),
    watch(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    index(keyOf) {
      indexed.push(keyOf);
      return (key) => table.lookUp(keyOf, key);
    },
  };
};
