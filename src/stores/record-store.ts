import { nanoid } from 'nanoid/non-secure';
import type { ZodType } from 'zod';
import type { StoreApi, UseBoundStore } from 'zustand';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Records } from './record-storage';
import { noteUnreadable, recordStorage } from './record-storage';

/** Stored records of one kind. Read them in components through `use` and a selector. */
export interface RecordStore<T> {
  use: UseBoundStore<StoreApi<Records<T>>>;
  load(): Promise<void>;
  find(id: string | null): T | undefined;
  all(): T[];
  put(...records: T[]): void;
  patch(id: string, change: Partial<T>): void;
  remove(...ids: string[]): void;
}

export const newId = (): string => nanoid(12);

export const createRecordStore = <T extends { id: string }>(
  kind: string,
  schema: ZodType<T>,
): RecordStore<T> => {
  const use = create<Records<T>>()(
    persist(() => ({ byId: {} }), {
      name: kind,
      storage: recordStorage(kind, schema),
      skipHydration: true,
    }),
  );
  const find = (id: string | null): T | undefined =>
    id === null ? undefined : use.getState().byId[id];
  const change = (edit: (byId: Record<string, T>) => void): void => {
    const byId = { ...use.getState().byId };
    edit(byId);
    use.setState({ byId });
  };
  const put = (...records: T[]): void =>
    change((byId) => records.forEach((record) => (byId[record.id] = record)));

  return {
    use,
    async load() {
      await use.persist.rehydrate();
      if (!use.persist.hasHydrated()) noteUnreadable(1);
    },
    find,
    all: () => Object.values(use.getState().byId),
    put,
    patch(id, fields) {
      const record = find(id);
      if (record) put({ ...record, ...fields });
    },
    remove: (...ids) => change((byId) => ids.forEach((id) => delete byId[id])),
  };
};
