import type { Frame, OpenFrame } from '@/fits/frame';
import { openFrame, readStoredRows, readStoredRowsInto } from '@/fits/frame';
import { bytesPerSample } from '@/fits/samples';
import type { Job } from '@/imaging/job';
import type { StoredCutout } from '@/imaging/lights/tile-work';

interface Rows {
  first: number;
  end: number;
}

/** Hides a browser's delay on each read. */
export const READS_AT_ONCE = 4;
const READ_BYTES = 1e6;

export const READING_BYTES = 2 * READS_AT_ONCE * READ_BYTES;

/** The runs of a file's rows that the cutouts of `block` still lack. It marks them in `unserved` as handed to all blocks before `next`. */
export function takeRows(
  cutouts: StoredCutout[],
  unserved: Uint16Array,
  block: number,
  next: number,
): Rows[] {
  const runs: Rows[] = [];
  let run = { first: -1, end: -1 };
  let y = 0;
  const boxes = cutouts.map(({ cutout }) => cutout).sort((a, b) => a.y - b.y);
  for (const box of boxes) {
    const end = Math.min(unserved.length, box.y + box.height);
    for (y = Math.max(y, box.y); y < end; y++) {
      if (unserved[y]! > block) continue;
      unserved[y] = next;
      if (run.end < y) runs.push((run = { first: y, end: y }));
      run.end++;
    }
  }
  return runs;
}

/** Copies a cutout's spans among the rows that `bytes` hold. It takes no memory until it has one. */
function copySpans(
  { buffer }: Uint8Array,
  { first, end }: Rows,
  width: number,
  stored: StoredCutout,
): void {
  const { y: top, height, spans, pixels } = stored.cutout;
  if (top >= end || top + height <= first) return;
  const size = bytesPerSample(stored.encoding.bitpix);
  const into = (stored.bytes ??= new Uint8Array(size * pixels));
  const skipped = first > top ? first - top : 0;
  const last = 2 * (end < top + height ? end - top : height);
  const Bytes = Uint8Array;
  let filled = 0;
  let i = 0;
  for (; i < 2 * skipped; i += 2) filled += spans[i + 1]! - spans[i]!;
  for (
    let row = (top + skipped - first) * width;
    i < last;
    i += 2, row += width
  ) {
    const left = spans[i]!;
    const length = spans[i + 1]! - left;
    into.set(
      new Bytes(buffer as ArrayBuffer, size * (row + left), size * length),
      size * filled,
    );
    filled += length;
  }
}

type CutoutReader = (
  frame: Frame,
  plane: number,
  runs: Rows[],
  cutouts: StoredCutout[],
) => Promise<void>;

/** Step 1, on the main runtime: reads whole rows of a file that is being kept open, and gives each cutout its part of them, as stored. */
export const createCutoutReader = (job: Job): CutoutReader => {
  const spares: Uint8Array[] = [];
  const opened = new Map<Frame, OpenFrame>();

  return async (frame, plane, runs, cutouts) => {
    const open = opened.get(frame) ?? (await openFrame(frame));
    opened.set(frame, open);
    const { width, bitpix } = frame.info;
    const most = Math.floor(READ_BYTES / (bytesPerSample(bitpix) * width));
    // Fresh memory costs more than reading into it.
    const room = open.source.readInto
      ? (spares.pop() ?? new Uint8Array(READ_BYTES))
      : null;
    for (const run of runs) {
      for (let { first } = run; first < run.end; first += most) {
        await job.checkpoint();
        const held = { first, end: Math.min(run.end, first + most) };
        const rows = { plane, first, count: held.end - first };
        if (room) await readStoredRowsInto(open, rows, room);
        const bytes = room ?? (await readStoredRows(open, rows));
        for (const cutout of cutouts) copySpans(bytes, held, width, cutout);
      }
    }
    if (room) spares.push(room);
  };
};
