// Prints how far the whole process grows, in bytes, while it combines a `CombineLoad`.
import { inspectFrame } from '@/fits/frame';
import { combineFrames } from '@/imaging/combine/combine-frames';

import { syntheticFiles } from '../tools/bench/frames';
import { withThreads } from '../tools/engine/threads';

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
  const before = process.memoryUsage.rss();
  // Sampled, since the system's own peak is inherited from the parent process.
  let peak = before;
  const write = async () =>
    void (peak = Math.max(peak, process.memoryUsage.rss()));
  await withThreads(String(threads), (job) =>
    combineFrames(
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
      { write },
      job,
    ),
  );
  console.log(peak - before);
};

main(JSON.parse(process.argv[2]));
