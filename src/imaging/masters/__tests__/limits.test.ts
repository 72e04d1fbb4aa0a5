import { drawnFrame } from '@testing/frames';
import { testLimit } from '@testing/limit';

import { describeFrame } from '@/fits/frame-info';
import { createJob } from '@/imaging/job';

import { normaliseFlats } from '../building/normalise-flats';
import {
  exposureNote,
  saturationCheck,
  setFullScale,
} from '../checking/full-scale';
import { longBiasCheck } from '../checking/header-checks';
import { judgeLikeness, warnOfSetType } from '../checking/likeness';
import { groupIntoSets } from '../sorting/frame-sets';
import { typeByPlace } from '../sorting/type-by-place';

const job = createJob();
const infoOf = (more = {}) => ({
  ...describeFrame([], { width: 1, height: 1, channels: 1 }, 16),
  ...more,
});
const profileOf = (level, noise = 0, info = {}) => ({
  frame: { info: infoOf(info), cards: [] },
  level,
  noise,
  peak: level,
});

describe('sets', () => {
  const areCut = (imageType, key, values) =>
    groupIntoSets(
      values.map((value) => ({
        info: infoOf({ imageType, [key]: value }),
        folder: null,
      })),
    ).length > 1;
  const flatsOf = (...seconds) => areCut('flat', 'exposureSec', seconds);

  testLimit('hours cut flats', 13, 11, (hour) =>
    areCut('flat', 'dateObs', ['2026-01-01T00:00', `2026-01-01T${hour}:00`]),
  );
  testLimit('degrees cut darks', 4.5, 3.5, (tempC) =>
    areCut('dark', 'ccdTempC', [0, tempC]),
  );
  testLimit('degrees of wander leave a set point held', 0.45, 0.55, (by) =>
    areCut('bias', 'ccdTempC', [-by, 0, by, 3, 3, 3]),
  );
  testLimit('degrees part two set points', 2.1, 1.9, (tempC) =>
    areCut('bias', 'ccdTempC', [0, 0, 0, tempC, tempC, tempC]),
  );
  testLimit('seconds cut a dark from its series', 105, 104.7, (sec) =>
    areCut('dark', 'exposureSec', [100, 100, 100, 95.5, sec]),
  );
  testLimit('seconds make a second series', 1.011, 1.009, (sec) =>
    flatsOf(1, 1, 1, sec, sec, sec),
  );
  testLimit('six frames in series outweigh others', 3, 4, (others) =>
    flatsOf(1, 1, 1, 2, 2, 2, ...[3, 4, 5, 6].slice(0, others)),
  );
  testLimit('a folder gives a type', 'darks/a', 'darks/a/b', (folder) =>
    typeByPlace('1.fits', folder),
  );
});

describe('flats are normalised by colour', () => {
  /** One of three flats has `change` more red, which is ¾ of that in its tint. */
  const byColour = async (change, noise) => {
    const flats = await Promise.all(
      [0, 0, change / 0.75].map(async (more) => ({
        frame: await drawnFrame(2, 2, (x, y) => (x + y ? 1 : 1 + more), {
          cards: { BAYERPAT: 'RGGB' },
        }),
        level: 1,
        noise,
      })),
    );
    return (await normaliseFlats(flats, undefined, job))[0].cellScales;
  };

  testLimit('for a change of tint', 0.0033, 0.0027, (change) =>
    byColour(change, 0),
  );
  testLimit('and in a noise of 0.002', 0.011, 0.009, (change) =>
    byColour(change, 0.002),
  );
});

describe('types', () => {
  const isFlat = (...facts) => warnOfSetType('dark', [profileOf(...facts)]);
  /** Chequers of this noise, on a level that the corners have only a share of. */
  const typesOf = async (
    level,
    { corners = 1, noise = 0, cards = {} } = {},
  ) => {
    const frame = await drawnFrame(
      80,
      80,
      (x, y) =>
        level *
          (Math.abs(x - 39.5) > 28 && Math.abs(y - 39.5) > 28 ? corners : 1) +
        (x & 2 ? noise : -noise) / Math.SQRT2,
      { cards },
    );
    return (await judgeLikeness(frame, job)).plausible.join();
  };

  testLimit(
    'seconds are too long for a bias',
    1,
    0.9,
    (exposureSec) =>
      longBiasCheck([
        profileOf(0, 0, { exposureSec }),
        profileOf(0, 0, { exposureSec: 0 }),
      ])[0],
  );
  testLimit(
    'seconds make a bias',
    0.002,
    0.003,
    async (EXPTIME) => (await typesOf(500, { cards: { EXPTIME } })) === 'bias',
  );
  testLimit('a level makes a flat', 10_000, 9600, isFlat);
  testLimit('20,000 does in a noise', 2400, 2600, (noise) =>
    isFlat(20_000, noise),
  );
  testLimit('a float near 1 does', 1.29, 1.31, (level) =>
    warnOfSetType('dark', [
      { ...profileOf(level, 0, { bitpix: -32 }), peak: 3 },
    ]),
  );
  testLimit(
    'corners do',
    0.94,
    0.96,
    async (corners) => (await typesOf(1000, { corners })) === 'flat',
  );
  testLimit(
    'corners 100 counts down do in a noise',
    30,
    36,
    async (noise) => (await typesOf(1000, { corners: 0.9, noise })) === 'flat',
  );
  testLimit('a level may be a flat’s', 3400, 3200, async (level) =>
    (await typesOf(level)).includes('flat'),
  );
});

describe('levels and saturation', () => {
  const noteOn = (level) => exposureNote(65535)([profileOf(level)])[0];
  const isClipped = (peak, noise, share = 1) => {
    const probes = new Float32Array(1000).fill(peak, 0, 1000 * share);
    return saturationCheck([
      { ...profileOf(peak, noise), planes: [{ probes }] },
    ])[0];
  };
  const isNarrow = (level) => (electrons) =>
    setFullScale([profileOf(level, Math.sqrt(level / electrons))]) < 65535;

  testLimit('a flat is dim', 12_500, 13_200, noteOn);
  testLimit('a flat is bright', 53_000, 52_400, noteOn);
  test.each([
    [2000, 12],
    [8000, 14],
  ])('a flat of %d counts may be of %d bits', (level, bits) =>
    expect(noteOn(level).reason.values.bits).toBe(bits),
  );
  testLimit('electrons a count mean 12 bits', 0.65, 0.55, isNarrow(2000));
  testLimit('they mean 14 bits', 1.6, 1.4, isNarrow(8000));
  testLimit('a share spoils a flat', 0.011, 0.009, (share) =>
    isClipped(65535, 0, share),
  );
  testLimit('a pixel is at the ceiling', 65_480, 65_460, (peak) =>
    isClipped(peak, 0),
  );
  testLimit('equal peaks are clipped', 3300, 3250, (peak) =>
    isClipped(peak, 50),
  );
  testLimit('they are in a noise', 11, 9, (noise) => isClipped(9000, noise));
});
