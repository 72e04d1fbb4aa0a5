import type { OpenFrame, RowRange } from '@/fits/frame';
import { readRows } from '@/fits/frame';
import { readingAhead } from '@/imaging/basics/read-ahead';
import type { Job } from '@/imaging/job';

// About 10 ms of decoding on an interpreter.
const STRIP_SAMPLES = 1 << 17;

/**
 * Hands over every row once, in physical values. `margin` more rows lie before
 * and after `rows` in `values` where the frame has them; `top` is its first.
 */
export const forEachStrip = async (
  frame: OpenFrame,
  job: Job,
  visit: (values: Float32Array, rows: RowRange, top: number) => void,
  margin = 0,
): Promise<void> => {
  const { width, height, channels } = frame.info;
  const step = Math.min(height, Math.ceil(STRIP_SAMPLES / width) + 4 * margin);
  const buffer = new Float32Array((step + 2 * margin) * width);
  const ahead = { ...frame, source: readingAhead(frame.source, 1) };
  for (let plane = 0; plane < channels; plane++) {
    for (let first = 0; first < height; first += step) {
      await job.checkpoint();
      const count = Math.min(step, height - first);
      const top = Math.max(0, first - margin);
      const held = Math.min(height, first + count + margin) - top;
      const values = buffer.subarray(0, held * width);
      await readRows(ahead, { plane, first: top, count: held }, values);
      visit(values, { plane, first, count }, top);
    }
  }
};
