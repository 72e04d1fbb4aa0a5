// Whole stacks of lights whose stars differ in place or shape, against the stars that were drawn.
import { memoryFits } from '@testing/frames';
import { onTripod, throughReducer } from '@testing/lenses';
import { say, stackInMemory } from '@testing/lights';
import { drawLight, FIELD, lightFile } from '@testing/star-frames';

import { median } from '@/imaging/basics/statistics';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { measureLight } from '@/imaging/stars/measure-light';

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const SEEDS = times(Number(process.env.FIELDSTACK_SEEDS ?? 1), (n) => n + 1);
const { width: WIDTH, height: HEIGHT } = FIELD;
const SKY = 800;

const isInside = ({ x, y }) =>
  x > 20 && y > 20 && x < WIDTH - 20 && y < HEIGHT - 20;

/** The share of its true peak that each star has in a stack. */
const peaksOf = ({ planes: [pixels] }, stars) =>
  stars.filter(isInside).map(({ x, y, peak }) => {
    const corner = Math.floor(y) * WIDTH + Math.floor(x);
    const around = [0, 1, WIDTH, WIDTH + 1].map(
      (step) => pixels[corner + step],
    );
    return (Math.max(...around) - SKY) / peak;
  });
const reasonsOf = ({ skipped }) => skipped.map(({ reason }) => say(reason));

describe.each(SEEDS)('with seed %d', (seed) => {
  let between;
  beforeEach(() => {
    ({ between } = createRandom(seed));
  });
  const wideField = () =>
    times(500, () => ({
      x: WIDTH * between(-0.5, 1.5),
      y: HEIGHT * between(-0.5, 1.5),
      peak: 1000 / between(0.04, 1),
    }));
  const dither = () => ({ dx: between(-5, 5), dy: between(-5, 5) });
  const anywhere = (edge) =>
    Math.floor(between(edge, HEIGHT - edge)) * WIDTH +
    Math.floor(between(edge, WIDTH - edge));

  test.each([
    ['a 24 mm lens on a tripod', times(5, (n) => onTripod(5 * n, FIELD))],
    [
      'a reducer across a flip',
      times(6, (n) => throughReducer(n > 1, FIELD, 0.06)),
    ],
  ])('%s leaves the stars sharp', async (_, lenses) => {
    const stars = wideField();
    const stack = await stackInMemory(
      lenses.map((lens) => lightFile(stars.map(lens))),
    );
    expect(reasonsOf(stack)).toEqual([]);
    const peaks = peaksOf(stack, stars.map(lenses[stack.frames[0].index]));
    expect(Math.min(...peaks)).toBeGreaterThan(0.7);
  });

  test('a first light shot before centring is stacked, and is not the reference', async () => {
    const stars = wideField();
    const { frames } = await stackInMemory(
      times(5, (n) =>
        lightFile(stars, { placement: n ? dither() : { dx: 160 } }),
      ),
    );
    expect(frames.map(({ index }) => index)).toEqual([1, 0, 2, 3, 4]);
  });

  test('focus lost for 5 of 8 lights leaves the stars their peaks', async () => {
    const stars = wideField();
    const stack = await stackInMemory(
      times(8, (n) =>
        lightFile(stars, {
          placement: n ? dither() : {},
          sigma: n < 3 ? 1.3 : 3.5,
        }),
      ),
    );
    expect(reasonsOf(stack)).toEqual(
      times(5, () => expect.stringMatching(/^Soft: .*best lights/)),
    );
    expect(median(peaksOf(stack, stars))).toBeGreaterThan(0.8);
  });

  test('a mount that jumps in 3 of 7 lights leaves no ghosts', async () => {
    const stars = wideField();
    const ghosts = stars.map(({ x, y, peak }) => ({
      x: x + 14,
      y: y + 5,
      peak: 0.28 * peak,
    }));
    const doubled = [
      ...stars.map((star) => ({ ...star, peak: 0.72 * star.peak })),
      ...ghosts,
    ];
    const stack = await stackInMemory(
      times(7, (n) =>
        lightFile(n < 4 ? stars : doubled, { placement: n ? dither() : {} }),
      ),
    );
    expect(reasonsOf(stack)).toEqual(
      times(3, () => 'Trailed: Stars doubled, 15 px apart'),
    );
    expect(median(peaksOf(stack, ghosts))).toBeLessThan(0.05);
  });

  describe('eight wide stars among cosmic rays', () => {
    const SIGMA = 5;
    const shoot = (heightOf) => {
      const stars = times(8, (n) => ({
        x: 70 + 105 * (n % 4) + between(-20, 20),
        y: 110 + 140 * (n >> 2) + between(-40, 40),
        peak: heightOf(n) * (SIGMA / 1.3) ** 2,
      }));
      return times(4, (n) => {
        const placement = { dx: 4 * n, dy: 3 * n };
        const counts = drawLight(stars, {
          seed: 10 * seed + n,
          sigma: SIGMA,
          placement,
        });
        for (let ray = 0; ray < 24; ray++) {
          const [start, length, height] = [
            anywhere(12),
            between(0, 5),
            between(100, 300),
          ];
          for (let along = 0; along < length; along++)
            for (let k = 0; k < 25; k++) {
              const [u, v] = [(k % 5) - 2, Math.floor(k / 5) - 2];
              counts[start + along + u + v * WIDTH] += Math.round(
                height * Math.exp(-u * u - v * v),
              );
            }
        }
        return memoryFits(FIELD, counts, { name: `${n}.fits` });
      });
    };
    const expectAligned = async (lights) => {
      const stack = await stackInMemory(lights);
      expect(reasonsOf(stack)).toEqual([]);
      for (const { index, dx, dy } of stack.frames) {
        const n = index - stack.frames[0].index;
        expect(Math.hypot(dx - 4 * n, dy - 3 * n)).toBeLessThan(1.5);
      }
    };

    test('give their own radius, and align', async () => {
      const lights = shoot(() => between(300, 800));
      const { figures } = await measureLight(lights[0], createJob());
      expect(Math.abs(figures.hfr / (1.177 * SIGMA) - 1)).toBeLessThan(0.1);
      await expectAligned(lights);
    });

    test('align when all but one are too faint for any one pixel', () =>
      expectAligned(shoot((n) => (n ? between(45, 70) : 400))));
  });

  test.each([10, 30, 100, 400])(
    'lights of no stars and %d ragged clumps of hot pixels are refused',
    async (count) => {
      const clumps = new Float32Array(WIDTH * HEIGHT);
      for (let n = 0; n < count; n++) {
        const [corner, height] = [anywhere(8), Math.exp(between(5.5, 9.5))];
        for (let k = 0; k < 9; k++)
          if (between(0, 1) < 0.8)
            clumps[corner + (k % 3) + WIDTH * Math.floor(k / 3)] = Math.round(
              height * Math.exp(between(-4, 0)),
            );
      }
      const lights = times(4, (n) =>
        memoryFits(
          FIELD,
          drawLight([], { seed: 10 * seed + n }).map(
            (value, i) => value + clumps[i],
          ),
        ),
      );
      const outcome = await stackInMemory(lights).then(
        ({ offsets }) => offsets,
        ({ code }) => code,
      );
      expect(outcome).toBe('too-few-frames');
    },
  );

  test.each([0.55, 0.7, 1.3])(
    'a few stars of σ %d that never move are no clumps',
    async (sigma) => {
      const stars = wideField().slice(0, 80);
      const stack = await stackInMemory(
        times(3, () => lightFile(stars, { sigma })),
      );
      expect(stack.offsets).toEqual(times(3, () => [0, 0]));
    },
  );
});
