// Prints how far the whole process grows while it stacks, beside the estimate.
import { stackRequest } from '@testing/lights';

import { inspectFrame } from '@/fits/frame';
import { estimateStackMemory } from '@/imaging/stack/memory';
import { stackFromFiles } from '@/imaging/stack/stack-from-files';

import { syntheticFiles } from '../tools/bench/frames';
import { withThreads } from '../tools/engine/threads';

const main = async ({ method = 'sigma', threads = 1, ...frames }) => {
  const set = { kind: 'light', bitpix: 16, pattern: null, ...frames };
  const lights = syntheticFiles(set);
  const [dark, flat] = ['masterDark', 'masterFlat'].map(
    (kind) => syntheticFiles({ ...set, kind, count: 1, bitpix: -32 })[0],
  );
  const { info } = await inspectFrame(lights[0]);
  const estimate = estimateStackMemory({
    lights: lights.map(() => info),
    masters: 2,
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
  const request = stackRequest(lights.map(watched), {
    method,
    alignment: 'rotation',
    masters: { dark: watched(dark), flat: watched(flat) },
  });
  await withThreads(String(threads), (job) =>
    stackFromFiles(request, { write: sample }, job),
  );
  console.log(JSON.stringify({ peak: peak - before, estimate, largestRead }));
};

main(JSON.parse(process.argv[2]));
