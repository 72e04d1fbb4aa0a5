// Runs on the Hermes VM: full passes.
import { memoryFits } from '@testing/frames';
import { fill } from '@testing/preview';

import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { readFullPass } from '@/imaging/preview/full-pass';

/** A mosaic in each encoding: a border of zeros 10 px wide, a sky of 50 and more, and a saturated corner. */
const main = async () => {
  const shape = { width: 60, height: 40, pattern: 'RGGB' };
  const values = fill(shape, ({ x, y }) =>
    x < 10 ? 0 : x >= 50 && y < 10 ? 255 : 50 + x + y,
  );
  const passes = [];
  for (const bitpix of [8, 16, 32, -32, -64]) {
    const { picture, clipping } = await withFrame(
      memoryFits(shape, values, { bitpix }),
      (frame) => readFullPass(frame, 10, createJob()),
    );
    const green = Array.from(picture.planes[1]);
    passes.push({ range: picture.range, high: clipping.high, green });
  }
  console.log(JSON.stringify(passes));
};

main().catch((error) => console.log(error.stack));
