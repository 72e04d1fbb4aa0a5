import AsyncStorage from '@react-native-async-storage/async-storage';

/** Text under keys, kept between launches. A write stores all of its rows or none. */
export interface RowStorage {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<string[]>;
  write(rows: [key: string, text: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export const rowStorage: RowStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  read: async (keys) =>
    (await AsyncStorage.multiGet(keys)).map(([, text]) => text ?? ''),
  write: (rows) => AsyncStorage.multiSet(rows),
  remove: (keys) => AsyncStorage.multiRemove(keys),
};
