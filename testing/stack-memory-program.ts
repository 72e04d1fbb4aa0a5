// Prints how far the whole process grows while it stacks, beside the estimate.
import { inspectFrame } from '@/fits/frame';
import { estimateStackMemory } from '@/imaging/stack/memory';
import { stackLights } from '@/imaging/stack/stack-lights';

import { syntheticFiles } from '../tools/bench/frames';
import { withThreads } from '../tools/engine/threads';

const main = async ({
  method = 'sigma',
  threads = 1,
  nights = 1,
  ...frames
}) => {
  const set = { kind: 'light', bitpix: 16, pattern: null, ...frames };
  const lights = syntheticFiles(set);
  const [dark, flat] = ['masterDark', 'masterFlat'].map(
    (kind) => syntheticFiles({ ...set, kind, count: 1, bitpix: -32 })[0],
  );
  const { info } = await inspectFrame(lights[0]);
  const estimate = estimateStackMemory({
    lights: lights.map(() => info),
    masters: 2 * nights,
    groups: nights,
    method,
    threads,
  });

  const before = process.memoryUsage.rss();
  // Sampled, since the system's own peak is inherited from the parent process.
  let peak = before;
  let largestRead = 0;
  const sample = async () =>
    void (peak = Math.max(peak, process.memoryUsage.rss()));
  const watched = (file) => ({
    name: file.name,
    async open() {
      const source = await file.open();
      return {
        ...source,
        read(offset, length) {
          largestRead = Math.max(largestRead, length);
          void sample();
          return source.read(offset, length);
        },
      };
    },
  });
  const groups = Array.from({ length: nights }, (_, night) => ({
    lights: lights
      .filter((_, n) => n % nights === night)
      .map((file) => ({ file: watched(file) })),
    masters: { dark: watched(dark), flat: watched(flat) },
  }));
  const request = { groups, method, alignment: 'rotation', kappa: 2.5 };
  await withThreads(String(threads), (job) =>
    stackLights(request, { write: sample }, job),
  );
  console.log(JSON.stringify({ peak: peak - before, estimate, largestRead }));
};

main(JSON.parse(process.argv[2]));
