import type { ReadingModule } from '@/services/files/phone/device-module';

import type { StoredFile, System } from './system';

/** How the local module reads, on either platform. `fileAt` throws for a file that cannot be opened. */
export const readingModule = (
  system: System,
  fileAt: (uri: string) => StoredFile,
): ReadingModule => {
  const descriptors: StoredFile[] = [];
  return {
    async openFile(uri) {
      // It runs on another thread, while JavaScript goes on.
      await undefined;
      const file = fileAt(uri);
      system.open(file);
      return {
        descriptor: descriptors.push(file) - 1,
        size: system.pipes.has(uri) ? -1 : file.bytes.length,
      };
    },
    readFile: async (descriptor, offset, length) =>
      system.read(descriptors[descriptor]!, offset, length),
    closeFile: async () => void system.openHandles--,
  };
};
