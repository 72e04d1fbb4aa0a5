import { blobSource } from '../files/web/blob-source';

const BYTES = Uint8Array.from(
  { length: 6e6 },
  (_, i) => (i * 7 + (i >> 11)) % 251,
);

test('rows that are asked for together come right in any order, and wide gaps are not read', async () => {
  const blob = new Blob([BYTES]);
  const slice = jest.spyOn(blob, 'slice');
  const source = blobSource(blob);
  const asked = [
    [10, 100],
    [50, 20],
    [90, 400],
    [5000, 7],
    [900_000, 300],
    [2e6, 9],
    [40, 5],
    [1e6, 4.5e6],
  ];
  const rows = await Promise.all(
    asked.map(([at, length]) => source.read(at, length)),
  );
  asked.forEach(([at, length], n) => {
    expect(Buffer.compare(rows[n], BYTES.subarray(at, at + length))).toBe(0);
    expect(rows[n].buffer.byteLength).toBe(length);
  });
  expect(slice.mock.calls.slice(0, 3)).toEqual([
    [10, 5007],
    [900_000, 900_300],
    [2e6, 2e6 + 9],
  ]);
});
