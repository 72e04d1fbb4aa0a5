// Prints the most that combining holds and how far the process grows, beside its plan's bytes. Needs --expose-gc.
import { inspectFrame } from '@/fits/frame';
import { combineFrames } from '@/imaging/combine/combine-frames';
import { planStrips } from '@/imaging/combine/plan-strips';

import { syntheticFiles } from '../tools/bench/frames';
import { withThreads } from '../tools/engine/threads';

const held = () => {
  // The second waits for the buffers that the first is still freeing.
  gc();
  gc();
  return process.memoryUsage().arrayBuffers;
};

const main = async ({ count, bitpix, isTinted, threads }) => {
  const set = { width: 6248, height: 400, count, bitpix, pattern: null };
  const framesOf = (more) =>
    Promise.all(syntheticFiles({ ...set, ...more }).map(inspectFrame));
  const [bias] = await framesOf({ kind: 'masterBias', count: 1, bitpix: -32 });
  const cellScales = isTinted ? [1, 1, 1, 1] : undefined;
  const request = {
    inputs: (await framesOf({ kind: 'flat' })).map((frame) => ({
      frame,
      cellScales,
    })),
    calibration: { subtract: [{ frame: bias, scale: 1 }] },
    method: 'median',
    kappa: 2.5,
    cards: [],
  };
  const before = { held: held(), rss: process.memoryUsage.rss() };
  const peak = { held: 0, grown: 0 };
  let checkpoints = 0;
  await withThreads(String(threads), (job) => {
    // Sampled, since the system's own peak is inherited from the parent process.
    const checkpoint = async () => {
      peak.grown = Math.max(peak.grown, process.memoryUsage.rss() - before.rss);
      // Early only, since collecting hides the garbage.
      if (++checkpoints < 200 && checkpoints % 5 === 0)
        peak.held = Math.max(peak.held, held() - before.held);
    };
    return combineFrames(request, { async write() {} }, { ...job, checkpoint });
  });
  console.log(
    JSON.stringify({ ...peak, planned: planStrips(request, threads).bytes }),
  );
};

main(JSON.parse(process.argv[2]));
