// Lists of stars seen through a lens, against the lens's own formula.
import { onTripod, throughReducer } from '@testing/lenses';
import { testLimit } from '@testing/limit';

import { describeFrame } from '@/fits/frame-info';
import { placerFor } from '@/imaging/basics/placement';
import { atOnce } from '@/imaging/basics/steps';
import { createJob } from '@/imaging/job';
import { createRandom } from '@/imaging/simulation/random';
import { alignLights } from '@/imaging/stack/align';

import { matchStars } from '../match-stars';
import { packStars } from '../packed-stars';
import { spreadOverZones, zoneAt } from '../zones';

const times = (count, make) => Array.from({ length: count }, (_, n) => make(n));
const SIZE = { width: 6000, height: 4000 };
const isSeen = ({ x, y }) => zoneAt(x, y, SIZE) >= 0;
const asItIs = (star) => star;

const createSky = (seed, count = 800) => {
  const { between, normal, uniform } = createRandom(seed);
  const stars = times(count, () => ({
    x: SIZE.width * between(-0.5, 1.5),
    y: SIZE.height * between(-0.5, 1.5),
    ...{ flux: 1000 / uniform(), area: 12, wing: 0.15 },
  })).sort((a, b) => b.flux - a.flux);
  return {
    /** The stars that a search gives, each off by `error` on both axes. */
    through: (lens, error = 0.15) =>
      spreadOverZones(
        stars
          .map(lens)
          .map((star) => ({
            ...star,
            x: star.x + error * normal(),
            y: star.y + error * normal(),
          }))
          .filter(isSeen),
        SIZE,
      ),
    /** The share of the stars that a placement leaves over a pixel off. */
    smeared(placement, first, second) {
      const place = placerFor(placement, SIZE);
      const shared = stars.filter(
        (star) => isSeen(first(star)) && isSeen(second(star)),
      );
      const { length } = shared.filter((star) => {
        const { x, y } = place(first(star).x, first(star).y);
        return Math.hypot(x - second(star).x, y - second(star).y) > 1;
      });
      return length / shared.length;
    },
  };
};
const placementOf = (references, stars) =>
  atOnce(matchStars(references, stars, SIZE))?.placement;

test.each([
  ...[1, 3, 8].map((minutes) => [
    `${minutes} min on a tripod`,
    onTripod(0, SIZE),
    onTripod(minutes, SIZE),
  ]),
  ...[0.002, 0.01, 0.03].map((share) => [
    `a flip under ${100 * share}% of distortion`,
    throughReducer(false, SIZE, share),
    throughReducer(true, SIZE, share),
  ]),
])('%s is placed to a pixel, by 40 stars or by 128', (_, first, second) => {
  for (let seed = 1; seed <= 8; seed++) {
    const { through, smeared } = createSky(seed, seed % 2 ? 160 : 800);
    const placement = placementOf(through(first), through(second));
    expect(smeared(placement, first, second)).toBeLessThan(0.03);
  }
});

test('centres that are merely unsure earn no bend, and another field no place', () => {
  const dithered = (star) => ({ ...star, x: star.x + 30 });
  for (let seed = 1; seed <= 60; seed++) {
    const { through } = createSky(seed, 160);
    const [references, stars] = [asItIs, dithered].map((lens) =>
      through(lens, 0.45),
    );
    expect(placementOf(references, stars)).not.toHaveProperty('bend');
    expect(
      placementOf(references, createSky(seed + 100).through(asItIs)),
    ).toBeUndefined();
  }
});

/** The terms of the bend found for so many stars, bowed by so many pixels at the frame's sides. */
const termsFor = (count, pixels, power = 2, error = 0) => {
  const { normal } = createRandom(2);
  const references = createSky(1).through(asItIs, 0).slice(0, count);
  const stars = references.map((star) => ({
    ...star,
    x: star.x + 5 + error * normal(),
    y: star.y + pixels * (star.x / 3000 - 1) ** power + error * normal(),
  }));
  return placementOf(references, stars).bend?.x.length;
};
// A bow leaves a plain fit an error of 0.3 of its height.
testLimit('a bow is followed', 1.2, 0.85, (pixels) => termsFor(64, pixels));
testLimit('among unsure centres', 1.7, 1, (pixels) =>
  termsFor(128, pixels, 2, 0.3),
);
testLimit('stars give a quadratic', 18, 17, (count) => termsFor(count, 4));
testLimit(
  'stars give a cubic',
  30,
  29,
  (count) => termsFor(count, 4, 3) === 10,
);

test('80 minutes on a tripod are followed from light to light, either way from the reference', async () => {
  const { through, smeared } = createSky(3);
  const info = describeFrame([], { ...SIZE, channels: 1 }, 16);
  const minutes = [0, ...times(41, (n) => 2 * n - 40).filter(Boolean)];
  const lights = minutes.map((minute, index) => ({
    index,
    frame: {
      info: { ...info, dateObs: new Date(1e12 + 60e3 * minute).toISOString() },
    },
    stars: packStars(through(onTripod(minute, SIZE))),
  }));
  const { aligned } = await alignLights(lights, 'rotation', createJob());
  expect(aligned).toHaveLength(41);
  for (const { index, placement } of aligned)
    expect(
      smeared(placement, onTripod(0, SIZE), onTripod(minutes[index], SIZE)),
    ).toBeLessThan(0.05);
});

test('a search that fails gives the interface turns', () => {
  const [references, stars] = [1, 2].map((seed) =>
    createSky(seed).through(asItIs),
  );
  expect([...matchStars(references, stars, SIZE)].length).toBeGreaterThan(20);
});
