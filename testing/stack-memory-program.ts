// Prints what a whole stack holds at most, beside its estimate. Needs --expose-gc.
import { stackRequest } from '@testing/lights';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { estimateStackMemory } from '@/imaging/stack/memory';
import { stackLights } from '@/imaging/stack/stack-lights';

import { frameSet } from '../tools/bench/case';
import { syntheticFiles } from '../tools/bench/frames';

const held = () => {
  // The second waits for the buffers that the first is still freeing.
  gc();
  gc();
  const { arrayBuffers, heapUsed } = process.memoryUsage();
  return arrayBuffers + heapUsed;
};

const main = async (megapixels, format) => {
  const set = frameSet('light', megapixels, 3, format);
  const lights = syntheticFiles(set);
  const [dark, flat] = ['masterDark', 'masterFlat'].map(
    (kind) => syntheticFiles({ ...set, kind, count: 1, bitpix: -32 })[0],
  );
  const { info } = await inspectFrame(lights[0]);
  const estimate = estimateStackMemory({
    lights: [info, info, info],
    masters: 2,
    method: 'sigma',
    threads: 1,
  });

  const before = held();
  let peak = 0;
  let reads = 0;
  let writes = 0;
  let largestRead = 0;
  const watched = (file) => ({
    name: file.name,
    async open() {
      const source = await file.open();
      return {
        ...source,
        read(offset, length) {
          // A collection is slow, so not at every read.
          if (reads++ % 250 === 0 || length > largestRead) {
            peak = Math.max(peak, held() - before);
          }
          largestRead = Math.max(largestRead, length);
          return source.read(offset, length);
        },
      };
    },
  });
  await stackLights(
    stackRequest(lights.map(watched), {
      masters: { dark: watched(dark), flat: watched(flat) },
    }),
    {
      async write() {
        if (writes++ % 40 === 0) peak = Math.max(peak, held() - before);
      },
    },
    createJob(),
  );
  console.log(JSON.stringify({ peak, estimate, largestRead }));
};

main(...JSON.parse(process.argv[2]));
