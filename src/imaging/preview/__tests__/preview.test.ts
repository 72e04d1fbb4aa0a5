import { memoryFits } from '@testing/frames';
import { fill, job, preview, texelAt } from '@testing/preview';

import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { IN_PLACE } from '@/imaging/pool/pool';

import { readFullPass } from '../full-pass';
import { readFullPreview, readQuickPreview } from '../preview';
import { readTiles, tilesIn } from '../tiles';

const mean = (values) => values.reduce((a, b) => a + b, 0) / values.length;

describe('the full pass', () => {
  const cases = [8, 16, 32, -32, -64].flatMap((bitpix) => [
    [bitpix, { width: 23, height: 14 }, 5],
    [bitpix, { width: 9, height: 7, channels: 3 }, 2],
    [bitpix, { width: 22, height: 15, pattern: 'GBRG' }, 4],
  ]);
  it.each(cases)('averages BITPIX %d %j', async (bitpix, shape, step) => {
    const values = fill(shape, ({ random }) =>
      Math.floor(random.between(0, 256)),
    );
    const { picture } = await withFrame(
      memoryFits(shape, values, { bitpix }),
      (frame) => readFullPass(frame, step, job),
    );
    expect(picture.range).toEqual({
      min: Math.min(...values),
      max: Math.max(...values),
    });
    const blocks = picture.planes.map((plane) => Array.from(plane, () => []));
    let i = 0;
    fill(shape, ({ x, y, plane }) => {
      const colour = shape.pattern?.[(x % 2) + 2 * (y % 2)];
      const channel = colour ? 'RGB'.indexOf(colour) : plane;
      const block = Math.floor(y / step) * picture.width + Math.floor(x / step);
      blocks[channel][block].push(values[i++]);
    });
    expect(picture.planes.map((plane) => [...plane])).toEqual(
      blocks.map((channel) => channel.map(mean)),
    );
  });

  it('counts every clipped pixel, which a stride would miss', async () => {
    const shape = { width: 2100, height: 40 };
    const values = fill(shape, ({ random }) => 1000 + 9 * random.normal());
    for (let i = 0; i < 202; i++) values[3 + 411 * i] = 65535;
    values[1] = 3;
    const { full } = await preview(shape, values);
    expect(full.range).toEqual({ min: 3, max: 65535 });
    expect(full.clipping).toEqual({ low: 0, high: 202 / 84000 });
  });

  it('leaves out missing pixels', async () => {
    const shape = { width: 3, height: 2 };
    const blank = { cards: { BLANK: 7 - 32768 } };
    const { full } = await preview(shape, [7, 10, 10, 30, 20, 7], blank);
    expect(full.range).toEqual({ min: 10, max: 30 });
    expect(full.clipping.low).toBe(2 / 4);
    expect([0, 1].map((x) => texelAt(full.texture, x, 0))).toEqual([NaN, 10]);
  });

  it('gives the same from strips that come back in any order', async () => {
    const shape = { width: 1500, height: 1500, pattern: 'RGGB' };
    const values = fill(shape, ({ x, y }) => Math.min(9000, 1 + x * y));
    let delay = 30;
    const run = jest.fn(async (...call) => {
      await new Promise((resolve) => setTimeout(resolve, (delay -= 10)));
      return IN_PLACE.run(...call);
    });
    const { picture, clipping } = await withFrame(
      memoryFits(shape, values),
      (frame) =>
        readFullPass(frame, 2, createJob({ pool: { threads: 3, run } })),
    );
    expect(run).toHaveBeenCalledTimes(3);
    expect(picture.planes[2][700 * 750 + 2]).toBe(1 + 5 * 1401);
    expect(picture.range).toEqual({ min: 1, max: 9000 });
    expect(clipping.high).toBeCloseTo(
      values.filter((value) => value === 9000).length / values.length,
      2,
    );
  });

  it('stops when cancelled', async () => {
    const cancelled = createJob({ signal: { aborted: true } });
    const file = memoryFits({ width: 4, height: 4 }, new Array(16).fill(1));
    await expect(
      withFrame(file, (frame) => readFullPreview(frame, cancelled)),
    ).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('the quick preview', () => {
  it.each([16, -32, -64, 8])(
    'reads a few rows of BITPIX %d and keeps each in place',
    async (bitpix) => {
      const shape = { width: 5000, height: 60 };
      const values = fill(shape, ({ x, y }) => (x % 190) + y);
      const file = memoryFits(shape, values, { bitpix });
      const read = jest.spyOn(file, 'read');
      const { texture } = await withFrame(file, (frame) => {
        read.mockClear();
        return readQuickPreview(frame, job);
      });
      expect(texture).toMatchObject({ step: 5, width: 1000, height: 12 });
      expect(read).toHaveBeenCalledTimes(12);
      expect(texelAt(texture, 30, 4)).toBe(152 + 22);
    },
  );

  it('knows whether its figures come from every pixel', async () => {
    const isSampled = async (shape) =>
      (
        await preview(
          shape,
          fill(shape, ({ x }) => x),
        )
      ).first.isSampled;
    expect(await isSampled({ width: 1024, height: 4 })).toBe(false);
    expect(await isSampled({ width: 1025, height: 4 })).toBe(true);
    expect(await isSampled({ width: 8, height: 4, pattern: 'RGGB' })).toBe(
      true,
    );
  });

  it('meets every colour of a mosaic that has no pattern card', async () => {
    const shape = { width: 2000, height: 8 };
    const values = fill(shape, ({ x, y }) => 100 * (1 + (x % 2) + (y % 2)));
    const { first } = await preview(shape, values);
    expect(first.channels[0].levels).toEqual([100, 200, 300]);
  });

  it('keeps the faint steps of a float frame beside a bright star', async () => {
    const values = [0.25, 0.250001, 0.250002, 1];
    const { first } = await preview({ width: 4, height: 1 }, values, {
      bitpix: -64,
    });
    values.forEach((value, x) =>
      expect(texelAt(first.texture, x, 0)).toBeCloseTo(value, 7),
    );
  });
});

describe('tiles', () => {
  const readAll = (file, area) =>
    withFrame(file, async (frame) => {
      const textures = [];
      await readTiles(frame, tilesIn(area, frame.info), job, (row) =>
        textures.push(...row),
      );
      return textures;
    });

  it('hold the true pixels of the area asked for, and no others', async () => {
    const shape = { width: 600, height: 300, channels: 3 };
    const valueAt = ({ x, y, plane }) => 100 * x + y + 1000 * plane;
    const file = memoryFits(shape, fill(shape, valueAt));
    const tiles = await readAll(file, {
      x: 500,
      y: 270,
      width: 900,
      height: 90,
    });
    expect(tiles.map(({ x, y, width }) => [x, y, width])).toEqual([
      [512, 256, 88],
      [256, 256, 256],
    ]);
    expect(texelAt(tiles[0], 87, 43, 2)).toBe(
      valueAt({ x: 599, y: 299, plane: 2 }),
    );
  });

  it('debayer with no seam between them', async () => {
    const shape = { width: 300, height: 300, pattern: 'GRBG' };
    // Bilinear interpolation gives a ramp back exactly.
    const ramp = (x, y, channel) => 4 * x + 8 * y + 9000 * channel;
    const values = fill(shape, ({ x, y }) =>
      ramp(x, y, [1, 0, 2, 1][(x % 2) + 2 * (y % 2)]),
    );
    const tiles = await readAll(memoryFits(shape, values), {
      x: 0,
      y: 0,
      ...shape,
    });
    for (const [x, y] of [
      [255, 255],
      [256, 255],
      [255, 256],
      [256, 256],
    ]) {
      const tile = tiles.find((t) => t.x === (x & 256) && t.y === (y & 256));
      expect([0, 1, 2].map((c) => texelAt(tile, x % 256, y % 256, c))).toEqual(
        [0, 1, 2].map((c) => ramp(x, y, c)),
      );
    }
  });
});
