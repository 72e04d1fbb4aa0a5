import AsyncStorage from '@react-native-async-storage/async-storage';

import { inBatches } from '@/helpers/batches';

/** The next row waits for it. `text` is null where storage has none. */
type OnRow = (key: string, text: string | null) => Promise<void> | void;

/** Text under keys, kept between launches. A write stores all of its rows or none. */
export interface RowStorage {
  /** For the kinds of record that there is one of for each file. */
  recordsPerRow: number;
  read(prefix: string, onRow: OnRow): Promise<void>;
  readKeys(keys: string[], onRow: OnRow): Promise<void>;
  write(rows: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** AsyncStorage takes quadratic time over the keys of one read. */
const READ_AT_ONCE = 64;

export const rowStorage: RowStorage = {
  // iOS keeps rows under 1 KB in one manifest, which it writes whole at every change.
  recordsPerRow: 64,
  async read(prefix, onRow) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) =>
      key.startsWith(prefix),
    );
    await rowStorage.readKeys(keys, onRow);
  },
  async readKeys(keys, onRow) {
    for (const batch of inBatches(keys, READ_AT_ONCE)) {
      for (const [key, text] of await AsyncStorage.multiGet(batch))
        await onRow(key, text);
    }
  },
  write: (rows) => AsyncStorage.multiSet(rows),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
