import type { ByteSource } from '@/fits/file';

const LONGEST_CHUNK = 4e6;
const ALL_CHUNKS = 80e6;
/** Strips that are read at once may lie on both sides of a chunk's end. */
const CHUNKS_A_FILE = 2;

const chunkBytes = (files: number): number =>
  Math.floor(Math.min(LONGEST_CHUNK, ALL_CHUNKS / (CHUNKS_A_FILE * files)));

export const readAheadBytes = (files: number): number =>
  CHUNKS_A_FILE * files * chunkBytes(files);

/** Serves short reads that move through one of a job's `files` from a few long ones, where the source prefers that. */
export const readingAhead = (source: ByteSource, files: number): ByteSource => {
  if (!source.prefersLongReads) return source;
  const size = chunkBytes(files);
  const chunks = new Map<number, Promise<Uint8Array>>();
  const chunkAt = (start: number): Promise<Uint8Array> => {
    const chunk =
      chunks.get(start) ??
      source.read(start, Math.min(size, source.size - start));
    chunks.set(start, chunk);
    if (chunks.size > CHUNKS_A_FILE) chunks.delete(chunks.keys().next().value!);
    return chunk;
  };

  const readInto = async (
    offset: number,
    target: Uint8Array,
  ): Promise<void> => {
    const end = offset + target.length;
    if (target.length > size / 2 || end > source.size)
      return target.set(await source.read(offset, target.length));
    for (let start = offset - (offset % size); start < end; start += size) {
      const chunk = await chunkAt(start);
      target.set(
        chunk.subarray(Math.max(0, offset - start), end - start),
        Math.max(0, start - offset),
      );
    }
  };

  return {
    size: source.size,
    close: () => source.close(),
    readInto,
    async read(offset, length) {
      const bytes = new Uint8Array(length);
      await readInto(offset, bytes);
      return bytes;
    },
  };
};
