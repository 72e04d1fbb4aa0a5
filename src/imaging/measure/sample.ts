import type { OpenFrame } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import { bytesPerSample, decodeSamples } from '@/fits/samples';
import { inLanes } from '@/imaging/pool/lanes';

/** Runs of neighbouring rows or columns, all of one length. */
export interface Runs {
  starts: number[];
  length: number;
}

/** Moves the runs of each row to the front of `rows`. */
function gather(
  rows: Uint8Array,
  { starts, length }: Runs,
  rowBytes: number,
  size: number,
): Uint8Array {
  const runBytes = length * size;
  let filled = 0;
  for (let row = 0; row < rows.length; row += rowBytes) {
    for (let run = 0; run < starts.length; run++, filled += runBytes) {
      const from = row + starts[run]! * size;
      rows.copyWithin(filled, from, from + runBytes);
    }
  }
  return rows.subarray(0, filled);
}

/** As `samplePlane`, but left as the file stores it. */
export const sampleStored = async (
  frame: OpenFrame,
  plane: number,
  { starts, length }: Runs,
  across?: Runs,
): Promise<Uint8Array> => {
  const { width, height, bitpix } = frame.info;
  const size = bytesPerSample(bitpix);
  const columns = across ? across.starts.length * across.length : width;
  const runSamples = length * columns;
  const stored = new Uint8Array(starts.length * runSamples * size);
  // Costly reads overlap. Others go in turn, since each may hold a chunk of read-ahead.
  const lanes = frame.source.prefersLongReads ? starts.length : 1;
  await inLanes(starts.length, lanes, (n) => {
    const first = starts[n]!;
    const count = Math.min(length, height - first);
    return readStoredRows(frame, { plane, first, count }).then((rows) =>
      stored.set(
        across ? gather(rows, across, width * size, size) : rows,
        n * runSamples * size,
      ),
    );
  });
  return stored;
};

/**
 * A small picture made of some of a plane's rows, whole or cut down to the
 * columns `across`. Rows past the frame's end are not read, and mean nothing.
 */
export const samplePlane = async (
  frame: OpenFrame,
  plane: number,
  down: Runs,
  across?: Runs,
): Promise<Float32Array> => {
  const stored = await sampleStored(frame, plane, down, across);
  const samples = stored.length / bytesPerSample(frame.info.bitpix);
  return decodeSamples(stored, frame.encoding, new Float32Array(samples));
};
