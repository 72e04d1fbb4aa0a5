import { File, FileMode } from 'expo-file-system';
import { Platform } from 'react-native';

import { Fault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';

import { deviceModule } from './device-module';

/** Android puts each read on the Java heap, which is small. */
export const CHUNK_BYTES = 4 * 2 ** 20;

interface NativeFile {
  size: number;
  /** May give fewer bytes than asked for; none at the end of the file. */
  readUpTo(offset: number, length: number): Uint8Array | Promise<Uint8Array>;
  close(): void | Promise<void>;
}

/** iOS gives memory that Hermes does not count, so holding it never brings on a collection. A copy does. */
const counted = (bytes: Uint8Array): Uint8Array =>
  Platform.OS === 'ios' ? new Uint8Array(bytes) : bytes;

/** Its reads hold up the interface. On Android it opens only documents, and lets their descriptors be collected. */
const openWithoutModule = (uri: string): NativeFile => {
  const handle = new File(uri).open(FileMode.ReadOnly);
  return {
    size: handle.size ?? -1,
    readUpTo(offset, length) {
      handle.offset = offset;
      return counted(handle.readBytes(length));
    },
    close: () => handle.close(),
  };
};

export const openReadOnly = async (uri: string): Promise<NativeFile> => {
  const module = deviceModule();
  if (!module) return openWithoutModule(uri);
  const { descriptor, size } = await module.openFile(uri);
  return {
    size,
    readUpTo: (offset, length) =>
      module.readFile(descriptor, offset, length).then(counted),
    close: () => module.closeFile(descriptor),
  };
};

/** `explain` finds out why a read failed: the card may have been pulled. */
export const rangedSource = (
  file: NativeFile,
  explain: (error: unknown) => Fault | Promise<Fault>,
): ByteSource => {
  let isClosed = false;

  const readChunk = async (
    offset: number,
    length: number,
  ): Promise<Uint8Array> => {
    // Seeking in a closed handle crashes iOS, and a closed descriptor may be another file's by now.
    if (isClosed) throw new Fault('io');
    let bytes: Uint8Array;
    try {
      bytes = await file.readUpTo(offset, Math.min(length, CHUNK_BYTES));
    } catch (error) {
      throw await explain(error);
    }
    if (bytes.length === 0) throw new Fault('truncated');
    return bytes;
  };

  return {
    size: file.size,
    async read(offset, length) {
      if (offset + length > file.size) throw new Fault('truncated');
      if (length === 0) return new Uint8Array(0);
      const first = await readChunk(offset, length);
      if (first.length === length && first.buffer.byteLength === length)
        return first;
      const bytes = new Uint8Array(length);
      bytes.set(first);
      for (let filled = first.length; filled < length;) {
        const chunk = await readChunk(offset + filled, length - filled);
        bytes.set(chunk, filled);
        filled += chunk.length;
      }
      return bytes;
    },
    async close() {
      if (isClosed) return;
      isClosed = true;
      try {
        await file.close();
      } catch {
        // Nothing was written, so nothing is lost.
      }
    },
  };
};

/** For a file that has a path. */
export const sourceOf = (file: NativeFile, path: File): ByteSource =>
  rangedSource(file, () => new Fault(path.exists ? 'io' : 'moved'));
