import assert from 'node:assert/strict';

import type { ByteSource } from '@/fits/file';

export interface Readable {
  open(): Promise<ByteSource>;
  remove(): unknown;
}

/** No two stretches alike, so that a wrong offset shows. */
export const patterned = (length: number, seed = 0) =>
  new Uint8Array(length).map((_, i) => i + 7 * (i >> 8) + 3 * (i >> 16) + seed);

export const assertSameBytes = (actual: Uint8Array, expected: Uint8Array) =>
  assert.ok(Buffer.from(actual).equals(expected), 'the bytes differ');

export const assertFault = (attempt: Promise<unknown>, code: string) =>
  assert.rejects(attempt, { code });

type Case = (make: (bytes: Uint8Array) => Promise<Readable>) => Promise<void>;

/** What every ByteSource promises. */
export const READING_CONTRACT: Record<string, Case> = {
  async 'overlapping reads each give their range in a buffer of its own'(make) {
    const bytes = patterned(70_000);
    const source = await (await make(bytes)).open();
    const ranges = [
      [69_999, 1],
      [0, 2880],
      [1001, 66_000],
      [2879, 2],
      [70_000, 0],
    ] as const;
    const results = await Promise.all(
      ranges.map(([offset, length]) => source.read(offset, length)),
    );
    await source.close();

    assert.equal(source.size, 70_000);
    ranges.forEach(([offset, length], i) => {
      assertSameBytes(results[i]!, bytes.subarray(offset, offset + length));
      assert.equal(results[i]!.buffer.byteLength, length);
    });
  },

  async 'a read past the end is truncated, and the file stays usable'(make) {
    const source = await (await make(patterned(100))).open();
    await assertFault(source.read(90, 11), 'truncated');
    await assertFault(source.read(200, 1), 'truncated');
    assertSameBytes(await source.read(0, 100), patterned(100));
    await source.close();
  },

  async 'an empty file opens with size 0'(make) {
    const source = await (await make(patterned(0))).open();
    assert.equal(source.size, 0);
    await source.close();
  },

  async 'closing one source leaves another on the same file open'(make) {
    const file = await make(patterned(100));
    const [first, second] = [await file.open(), await file.open()];
    await first.close();
    assertSameBytes(await second.read(0, 100), patterned(100));
    await second.close();
  },

  async 'a deleted file is moved'(make) {
    const file = await make(patterned(100));
    await file.remove();
    await assertFault(file.open(), 'moved');
  },

  async 'a file that vanishes mid-read gives its true bytes or is moved'(make) {
    const file = await make(patterned(100));
    const source = await file.open();
    await source.read(0, 50);
    await file.remove();
    await source.read(50, 50).then(
      (bytes) => assertSameBytes(bytes, patterned(100).subarray(50)),
      (fault) => assert.equal(fault.code, 'moved'),
    );
    await source.close();
  },
};
