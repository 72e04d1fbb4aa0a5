import type { OpenFrame } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import type { Job } from '@/imaging/job';

import { columnReader } from './columns';
import type { Picture } from './picture';
import { closeRange, layoutOf, openRange } from './picture';
import type { ZeroRuns } from './zero-border';
import { blankBorder } from './zero-border';

// A browser answers each read after a delay, so several are kept in flight.
const READS_AT_ONCE = 16;

/** The cell nearest the middle of each block along one axis. */
const positions = (length: number, step: number, period: number): number[] => {
  const last = length - (length % period) - period;
  const middle = period * ((step / period - 1) >> 1);
  // An even step would meet one colour only of a mosaic that has no pattern card.
  const wobble = period === 1 && step % 2 === 0 ? 1 : 0;
  return Array.from({ length: Math.floor(last / step) + 1 }, (_, block) =>
    Math.min(last, block * step + middle + (block & wobble)),
  );
};

/** One sample of each channel from every block of `step` pixels; other rows are not read. */
export const readStride = async (
  frame: OpenFrame,
  step: number,
  job: Job,
): Promise<Picture & { zeroRuns: ZeroRuns }> => {
  const { period, channels, sites } = layoutOf(frame.info);
  const across = positions(frame.info.width, step, period);
  const down = positions(frame.info.height, step, period);
  const [width, height] = [across.length, down.length];
  const readColumns = columnReader(frame.encoding);
  const range = openRange();

  const planes = Array.from(
    { length: channels },
    () => new Float64Array(width * height),
  );
  const lines = planes.map((values, channel) => {
    const { plane, dx, dy } = sites.find((site) => site.channel === channel)!;
    return { values, plane, dy, columns: across.map((x) => x + dx) };
  });
  const readLine = (y: number): Promise<void>[] => {
    // Two colours of a mosaic share a row.
    const rows: Promise<Uint8Array>[] = [];
    return lines.map(async ({ values, plane, dy, columns }) => {
      const wanted = { plane, first: down[y]! + dy, count: 1 };
      const row = await (rows[plane + dy] ??= readStoredRows(frame, wanted));
      readColumns(row, columns, values.subarray(y * width), range);
    });
  };

  for (let top = 0; top < height; top += READS_AT_ONCE) {
    const count = Math.min(READS_AT_ONCE, height - top);
    await Promise.all(
      Array.from({ length: count }, (_, i) => readLine(top + i)).flat(),
    );
    await job.checkpoint();
  }
  const picture = {
    x: 0,
    y: 0,
    step,
    width,
    height,
    planes,
    range: closeRange(range),
  };
  const zeroRuns = blankBorder(picture);
  return { ...picture, zeroRuns };
};
