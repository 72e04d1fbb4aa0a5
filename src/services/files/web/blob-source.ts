import { Fault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';

import { rethrowAsFault } from './faults';

// Each read is a trip to the browser's own process, which costs about as much
// as this many bytes. So rows that are asked for together are read together.
const WIDEST_GAP = 256 * 2 ** 10;
const LONGEST_SPAN = 4 * 2 ** 20;

interface Span {
  start: number;
  end: number;
  readers: number;
  bytes: Promise<Uint8Array>;
}

export const blobSource = (blob: Blob): ByteSource => {
  /** Can still grow: it is read once the caller has finished asking. */
  let gathering: Span | null = null;

  const startSpan = (start: number): Span => {
    const span: Span = {
      start,
      end: start,
      readers: 0,
      bytes: Promise.resolve()
        .then(() => {
          if (gathering === span) gathering = null;
          return blob.slice(span.start, span.end).arrayBuffer();
        })
        .then((buffer) => new Uint8Array(buffer), rethrowAsFault),
    };
    return span;
  };

  return {
    size: blob.size,
    prefersLongReads: true,
    async read(offset, length) {
      const end = offset + length;
      if (end > blob.size) throw new Fault('truncated');
      if (
        !gathering ||
        offset < gathering.start ||
        offset > gathering.end + WIDEST_GAP ||
        end > gathering.start + LONGEST_SPAN
      ) {
        gathering = startSpan(offset);
      }
      const span = gathering;
      span.end = Math.max(span.end, end);
      span.readers++;
      const bytes = await span.bytes;
      return span.readers === 1
        ? bytes
        : bytes.slice(offset - span.start, end - span.start);
    },
    close: async () => undefined,
  };
};
