import { fill, preview } from '@testing/preview';

// 64-bit floats are decoded row by row, so they check the loops that read 32-bit ones in place.
test.each([
  ['an odd number of blocks', { width: 2105, height: 41, channels: 3 }, {}],
  ['whole pairs of blocks', { width: 2100, height: 42 }, {}],
  ['blocks of one pixel', { width: 301, height: 200 }, {}],
  [
    'a mosaic with an odd last row',
    { width: 2107, height: 41 },
    { BAYERPAT: 'GRBG' },
  ],
])(
  'the full pass of floats in %s is that of doubles',
  async (_, shape, cards) => {
    for (const border of [0, 150]) {
      const values = fill(shape, ({ x, y, random }) => {
        const isNotch = y < 9 && Math.abs(x - shape.width / 2) < border / 4;
        if (isNotch || (border && x < border + y)) return x % 3 ? 0 : -0;
        const rare = [NaN, Infinity, -Infinity, 0, 1, 1, 1, 1];
        return (
          rare[Math.floor(random.between(0, 2000))] ??
          Math.fround(0.1 + 0.01 * random.normal())
        );
      });
      const [floats, doubles] = await Promise.all(
        [-32, -64].map(async (bitpix) => {
          const { full } = await preview(shape, values, { bitpix, cards });
          return {
            ...full,
            texture: Buffer.from(full.texture.texels).toString('base64'),
          };
        }),
      );
      expect(floats.clipping.high).toBeCloseTo(4 / 2000, 3);
      expect(floats).toEqual(doubles);
    }
  },
);
