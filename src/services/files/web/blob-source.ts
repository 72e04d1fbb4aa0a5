import { Fault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';

import { rethrowAsFault } from './faults';

// Each read is a trip to the browser's own process, so rows that are asked for
// together are read together, as one blob of their ranges.
/** Bytes between two ranges that cost less to read than a range more. */
const WIDEST_GAP = 64 * 2 ** 10;
const LONGEST_TRIP = 4 * 2 ** 20;

interface Trip {
  /** Rising, and apart. */
  ranges: { start: number; end: number }[];
  length: number;
  readers: number;
  bytes: Promise<Uint8Array>;
}

export const blobSource = (blob: Blob): ByteSource => {
  /** Can still grow: it is made once the caller has finished asking. */
  let gathering: Trip | null = null;

  const startTrip = (start: number): Trip => {
    const trip: Trip = {
      ranges: [{ start, end: start }],
      length: 0,
      readers: 0,
      bytes: Promise.resolve()
        .then(() => {
          if (gathering === trip) gathering = null;
          const parts = trip.ranges.map((it) => blob.slice(it.start, it.end));
          return (parts.length > 1 ? new Blob(parts) : parts[0]!).arrayBuffer();
        })
        .then((buffer) => new Uint8Array(buffer), rethrowAsFault),
    };
    return trip;
  };

  return {
    size: blob.size,
    prefersLongReads: true,
    async read(offset, length) {
      const end = offset + length;
      if (end > blob.size) throw new Fault('truncated');
      if (
        !gathering ||
        offset < gathering.ranges.at(-1)!.start ||
        gathering.length + length > LONGEST_TRIP
      ) {
        gathering = startTrip(offset);
      }
      const trip = gathering;
      if (offset > trip.ranges.at(-1)!.end + WIDEST_GAP)
        trip.ranges.push({ start: offset, end: offset });
      const range = trip.ranges.at(-1)!;
      const at = trip.length + offset - range.end;
      trip.length += Math.max(0, end - range.end);
      range.end = Math.max(range.end, end);
      trip.readers++;
      const bytes = await trip.bytes;
      return trip.readers === 1 ? bytes : bytes.slice(at, at + length);
    },
    close: async () => undefined,
  };
};
