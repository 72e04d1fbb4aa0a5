import { MemoryFile } from '@testing/memory-file';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { judgeLights } from '@/imaging/stars/judge-lights';
import { measureLight } from '@/imaging/stars/measure-light';

import { planSampleNight } from '../sample-night';

test('the sample night shows a newcomer a soft and a clouded light', async () => {
  const lights = [];
  for (const { name, encode } of planSampleNight()) {
    if (!name.includes('light')) continue;
    const frame = await inspectFrame(new MemoryFile(name, encode()));
    lights.push({
      info: frame.info,
      ...(await measureLight(frame, createJob())),
    });
  }
  expect(
    judgeLights(lights)
      .map(({ kind }) => kind)
      .join(' '),
  ).toBe('good good good soft good good cloud good');
});
