import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { create } from 'zustand';
import type { PersistStorage } from 'zustand/middleware';

/** Raise it only with a migration in `readRecord`, and keep the old fixture. */
const FORMAT_VERSION = 2;
const SET_ASIDE = 'unreadable:';

export interface Records<T> {
  byId: Record<string, T>;
}

export const useStorageHealth = create(() => ({
  /** Stored records that this version cannot read. They stay as they are. */
  unreadable: 0,
  saveFailed: false,
}));

export const noteUnreadable = (count: number): void =>
  useStorageHealth.setState(({ unreadable }) => ({
    unreadable: unreadable + count,
  }));

const readRecord = <T>(schema: ZodType<T>, text: string): T | undefined => {
  try {
    const { version, record } = JSON.parse(text) as {
      version: unknown;
      record: unknown;
    };
    // Format 2 only adds fields, and their schemas' defaults fill them in.
    return version === 1 || version === FORMAT_VERSION
      ? schema.parse(record)
      : undefined;
  } catch {
    return undefined;
  }
};

const unsaved = new Set<() => Promise<void>>();
let saving = Promise.resolve();

/** Writes every change made so far, those that failed before included. */
export const flushRecords = (): Promise<void> =>
  (saving = saving.then(async () => {
    let saveFailed = false;
    for (const save of [...unsaved]) {
      unsaved.delete(save);
      await save().catch(() => {
        unsaved.add(save);
        saveFailed = true;
      });
    }
    useStorageHealth.setState({ saveFailed });
  }));

/** A row for each record, so that one damaged row costs only itself and no row grows large. */
export const recordStorage = <T>(
  kind: string,
  schema: ZodType<T>,
): PersistStorage<Records<T>> => {
  const prefix = `${kind}:`;
  const unreadable = new Map<string, string>();
  let stored: Record<string, T> = {};
  let latest = stored;

  const save = async (): Promise<void> => {
    const target = latest;
    const rows: [string, string][] = [];
    for (const [id, record] of Object.entries(target)) {
      if (record === stored[id]) continue;
      const damaged = unreadable.get(id);
      if (damaged !== undefined) rows.push([SET_ASIDE + prefix + id, damaged]);
      rows.push([
        prefix + id,
        JSON.stringify({ version: FORMAT_VERSION, record }),
      ]);
    }
    const removed = Object.keys(stored).filter((id) => !(id in target));
    if (rows.length > 0) await AsyncStorage.multiSet(rows);
    if (removed.length > 0)
      await AsyncStorage.multiRemove(removed.map((id) => prefix + id));
    stored = target;
  };

  return {
    async getItem() {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
        key.startsWith(prefix),
      );
      const byId: Record<string, T> = {};
      unreadable.clear();
      for (const [key, text] of await AsyncStorage.multiGet(keys)) {
        const id = key.slice(prefix.length);
        const record = readRecord(schema, text ?? '');
        if (record === undefined) unreadable.set(id, text ?? '');
        else byId[id] = record;
      }
      noteUnreadable(unreadable.size);
      stored = latest = byId;
      return { state: { byId } };
    },
    setItem(_name, { state }) {
      latest = state.byId;
      unsaved.add(save);
      void flushRecords();
    },
    removeItem() {},
  };
};
