import { MemoryFile } from '@testing/memory-file';

import { readingAhead } from '@/imaging/basics/read-ahead';

test('overlapping short reads give the file’s bytes from a few long reads', async () => {
  const bytes = Uint8Array.from({ length: 1_000_003 }, (_, i) => (i * i) % 251);
  const source = await new MemoryFile('frame.fits', bytes).open();
  const read = jest.spyOn(source, 'read');
  const ahead = readingAhead({ ...source, prefersLongReads: true }, 100);
  for (let offset = 3; offset + 30_000 <= bytes.length; offset += 10_000)
    expect(
      Buffer.compare(
        await ahead.read(offset, 30_000),
        bytes.subarray(offset, offset + 30_000),
      ),
    ).toBe(0);
  expect(read).toHaveBeenCalledTimes(3);
  await expect(ahead.read(bytes.length - 1, 2)).rejects.toMatchObject({
    code: 'truncated',
  });
});
