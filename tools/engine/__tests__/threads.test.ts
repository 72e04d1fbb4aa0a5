import { combineInMemory, randomRequest } from '@testing/combine-cases';

import { IN_PLACE } from '@/imaging/pool/pool';

import { withThreads } from '../threads';

test('worker threads do the work, and write the same file as one thread', async () => {
  const request = {
    ...(await randomRequest(4, { frames: 9, method: 'sigma' })),
    stripRows: 1,
  };
  const alone = await withThreads('1', (job) => combineInMemory(request, job));
  const inPlace = jest.spyOn(IN_PLACE, 'run');
  const shared = await withThreads('3', (job) => combineInMemory(request, job));
  expect(Buffer.compare(shared.bytes, alone.bytes)).toBe(0);
  expect(inPlace).not.toHaveBeenCalled();
});

test.each(['0', '1.5', 'many', '1000'])(
  '--threads %s is refused',
  async (flag) => {
    await expect(withThreads(flag, jest.fn())).rejects.toThrow('--threads');
  },
);
