// Prints the most bytes in buffers, collected or not, while a `CombineLoad` is combined. A process of its own holds no others.
import { inspectFrame } from '@/fits/frame';
import { combineFrames } from '@/imaging/combine/combine-frames';
import { createJob } from '@/imaging/job';
import { IN_PLACE } from '@/imaging/pool/pool';

import { syntheticFiles } from '../tools/bench/frames';

const main = async ({
  shape,
  bitpix,
  frames,
  masters,
  debayer,
  method,
  threads,
}) => {
  const framesOf = (kind, count, bitpix) =>
    Promise.all(
      syntheticFiles({ ...shape, kind, count, bitpix, pattern: null }).map(
        inspectFrame,
      ),
    );
  const lights = await framesOf('dark', frames, bitpix);
  const [[dark], [flat]] = [
    await framesOf('masterDark', 1, -32),
    await framesOf('masterFlat', 1, -32),
  ];
  const before = process.memoryUsage().arrayBuffers;
  let peak = 0;
  const measure = async () => {
    peak = Math.max(peak, process.memoryUsage().arrayBuffers - before);
  };
  await combineFrames(
    {
      inputs: lights.map((frame, k) => ({ frame, dy: masters ? 7 * k : 0 })),
      calibration: masters
        ? {
            subtract: [{ frame: dark, scale: 1 }],
            flat: { frame: flat, cellMeans: [1, 1, 1, 1] },
          }
        : undefined,
      debayer: debayer ? 'RGGB' : null,
      method,
      kappa: 2.5,
      cards: [],
    },
    { write: measure },
    // Threads' strips are all held here, where they can be counted.
    {
      ...createJob({ pool: threads > 1 ? { ...IN_PLACE, threads } : IN_PLACE }),
      checkpoint: measure,
    },
  );
  console.log(peak);
};

main(JSON.parse(process.argv[2]));
