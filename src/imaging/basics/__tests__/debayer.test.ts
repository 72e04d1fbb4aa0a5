import { BAYER_PATTERNS, channelAt } from '@/fits/bayer';
import { debayerTile, mosaicAround } from '@/imaging/basics/debayer';

const FRAME = { x: 0, y: 0, width: 7, height: 6 };

const sample = ({ x, y, width, height }, valueAt) =>
  Float32Array.from({ length: width * height }, (_, i) =>
    valueAt(x + (i % width), y + Math.floor(i / width)),
  );

describe.each(BAYER_PATTERNS)('%s', (pattern) => {
  test('an even colour stays even out to the edges', () => {
    const colour = [300, 20, 1];
    const mosaic = sample(FRAME, (x, y) => colour[channelAt(pattern, x, y)]);
    expect(debayerTile(mosaic, FRAME, FRAME, pattern)).toEqual(
      colour.map((level) => sample(FRAME, () => level)),
    );
  });

  test('slopes are recovered away from the edges', () => {
    const light = (channel, x, y) => 100 * channel + (channel + 1) * x - 7 * y;
    const mosaic = sample(FRAME, (x, y) =>
      light(channelAt(pattern, x, y), x, y),
    );
    const inner = { x: 1, y: 1, width: 5, height: 4 };
    expect(debayerTile(mosaic, FRAME, inner, pattern)).toEqual(
      [0, 1, 2].map((channel) => sample(inner, (x, y) => light(channel, x, y))),
    );
  });

  test('any tile equals its part of the whole frame', () => {
    const valueAt = (x, y) => (x * x * 31 + y * 17 + x * y) % 97;
    const whole = debayerTile(sample(FRAME, valueAt), FRAME, FRAME, pattern);
    for (let i = 0; i < FRAME.width * FRAME.height; i++) {
      const [x, y] = [i % FRAME.width, Math.floor(i / FRAME.width)];
      const tile = {
        x,
        y,
        width: Math.min(3, FRAME.width - x),
        height: Math.min(2, FRAME.height - y),
      };
      const held = mosaicAround(tile, FRAME);
      expect(debayerTile(sample(held, valueAt), held, tile, pattern)).toEqual(
        whole.map((plane) =>
          sample(tile, (u, v) => plane[v * FRAME.width + u]),
        ),
      );
    }
  });
});

test('a frame of one pixel gives numbers', () => {
  const dot = { x: 0, y: 0, width: 1, height: 1 };
  expect(
    debayerTile(Float32Array.of(5), dot, dot, 'RGGB').map(([value]) => value),
  ).toEqual([5, 5, 5]);
});
