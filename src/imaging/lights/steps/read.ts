import type { Frame } from '@/fits/frame';
import { readStoredRows, readStoredRowsInto, withFrame } from '@/fits/frame';
import { bytesPerSample } from '@/fits/samples';
import type { Job } from '@/imaging/job';
import type { Cutout } from '@/imaging/lights/cutout';
import { inLanes } from '@/imaging/pool/lanes';

/** A cutout of a file, and where its spans go. */
export interface Target {
  cutout: Cutout;
  into: Uint8Array;
}

/** Hides a browser's delay on each read. */
const READS_AT_ONCE = 4;
const READ_BYTES = 1e6;

export const READING_BYTES = 2 * READS_AT_ONCE * READ_BYTES;

/** Runs of the rows that any target needs, none longer than `most`. */
const rowsOf = (
  targets: Target[],
  height: number,
  most: number,
): { first: number; count: number }[] => {
  const runs: { first: number; count: number }[] = [];
  let next = 0;
  for (const { cutout } of [...targets].sort(
    (a, b) => a.cutout.y - b.cutout.y,
  )) {
    const end = Math.min(height, cutout.y + cutout.height);
    next = Math.max(next, cutout.y);
    while (next < end) {
      let run = runs.at(-1);
      if (!run || run.first + run.count < next || run.count === most)
        runs.push((run = { first: next, count: 0 }));
      const added = Math.min(most - run.count, end - next);
      run.count += added;
      next += added;
    }
  }
  return runs;
};

/** Copies the spans among `count` rows from `first`, and gives how much of the target is then filled. */
const copySpans = (
  { buffer }: Uint8Array,
  first: number,
  count: number,
  width: number,
  size: number,
  { cutout: { y: top, height, spans }, into }: Target,
  filled: number,
): number => {
  const end = Math.min(first + count, top + height);
  for (let y = Math.max(first, top); y < end; y++) {
    const left = spans[2 * (y - top)]!;
    const length = size * (spans[2 * (y - top) + 1]! - left);
    const from = size * ((y - first) * width + left);
    into.set(new Uint8Array(buffer, from, length), filled);
    filled += length;
  }
  return filled;
};

/**
 * Step 1, on the main runtime: fills each file's targets as stored. A file is
 * read in whole rows, each once, however many tiles take a part of them.
 */
export const createCutoutReader = (
  job: Job,
): ((targets: Map<Frame, Target[]>, plane: number) => Promise<void>) => {
  const spares: Uint8Array[] = [];

  const readFile = (frame: Frame, targets: Target[], plane: number) =>
    withFrame(frame, async (open) => {
      const { width, height, bitpix } = frame.info;
      const size = bytesPerSample(bitpix);
      const most = Math.floor(READ_BYTES / (size * width));
      const filled = targets.map(() => 0);
      // Fresh memory costs more than reading into it.
      const room = open.source.readInto
        ? (spares.pop() ?? new Uint8Array(READ_BYTES))
        : null;
      for (const { first, count } of rowsOf(targets, height, most)) {
        await job.checkpoint();
        const rows = { plane, first, count };
        if (room) await readStoredRowsInto(open, rows, room);
        const bytes = room ?? (await readStoredRows(open, rows));
        targets.forEach((target, n) => {
          filled[n] = copySpans(
            bytes,
            first,
            count,
            width,
            size,
            target,
            filled[n]!,
          );
        });
      }
      if (room) spares.push(room);
    });

  return (targets, plane) => {
    const files = [...targets];
    return inLanes(files.length, READS_AT_ONCE, (n) =>
      readFile(...files[n]!, plane),
    );
  };
};
