import { Platform } from 'react-native';

import type { ByteSource } from '@/fits/file';

import { deviceModule } from './device-module';

/** The system's limit, less what the app's other parts hold. The local module raises iOS's from 256. */
const mostOpen = (): number => {
  if (Platform.OS === 'ios') return deviceModule() ? 4000 : 128;
  // 1,024 up to Android 8.
  return Number(Platform.Version) >= 28 ? 4000 : 700;
};

let held = 0;

/** A job keeps all its files open. Past the system's limit, one is opened anew for each read. */
export const withinOpenLimit = async (
  open: () => Promise<ByteSource>,
): Promise<ByteSource> => {
  const source = await open();
  if (held < mostOpen()) {
    held++;
    let closing: Promise<void> | undefined;
    return {
      ...source,
      close: () => (closing ??= source.close().finally(() => held--)),
    };
  }
  await source.close();
  return {
    size: source.size,
    prefersLongReads: true,
    async read(offset, length) {
      const again = await open();
      return again.read(offset, length).finally(again.close);
    },
    close: async () => {},
  };
};
