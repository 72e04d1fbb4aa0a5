import { MemoryFile } from '@testing/memory-file';

import { createJob } from '@/imaging/job';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';
import { IN_PLACE } from '@/imaging/pool/pool';

import { frameSet } from '../../bench/case';
import { syntheticFiles } from '../../bench/frames';
import { warmUp } from '../warm-up';

test.each(['median', 'sigma'])(
  'each worker is warmed on the very kernel that a %s of darks then uses',
  async (method) => {
    const kernels = [];
    const run = async (task, load, checkpoint) => {
      kernels.push((await load()).kernel);
      return IN_PLACE.run(task, load, checkpoint);
    };
    const job = createJob({ pool: { threads: 2, run } });
    const files = syntheticFiles(frameSet('dark', 0.5, 5, { height: 60 }));
    const order = { type: 'dark', files, bias: null, method, kappa: 2.5 };
    await warmUp(files, order, job);
    await buildMasterFromFiles(order, new MemoryFile('dark.fits'), job);
    expect(kernels).toEqual(Array(3).fill(expect.any(String)));
    expect(new Set(kernels).size).toBe(1);
  },
);
