import AsyncStorage from '@react-native-async-storage/async-storage';

const bytesOf = (rows) =>
  Object.entries(rows).reduce(
    (sum, [key, text]) => sum + Buffer.byteLength(key + text),
    0,
  );

export const storedBytes = () =>
  bytesOf(AsyncStorage.__INTERNAL_MOCK_STORAGE__);

const write = AsyncStorage.multiSet.getMockImplementation();

/**
 * Caps the store as Android's is capped: a write is one transaction, which
 * fails whole when it would grow the database past the cap. Removals always work.
 */
export const capStore = (bytes: number) =>
  AsyncStorage.multiSet.mockImplementation(async (rows) => {
    const after = {
      ...AsyncStorage.__INTERNAL_MOCK_STORAGE__,
      ...Object.fromEntries(rows),
    };
    if (bytesOf(after) > bytes)
      throw new Error('database or disk is full (code 13 SQLITE_FULL)');
    return write(rows);
  });

export const uncapStore = () => AsyncStorage.multiSet.mockImplementation(write);
