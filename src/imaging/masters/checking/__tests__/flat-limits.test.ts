import { times } from '@testing/calibration-sets';
import { testLimit } from '@testing/limit';
import { inOneTile, profileOf, withOddOne } from '@testing/profiles';

import { flickerCheck } from '../banding';
import { groupByDust } from '../dust';
import { evennessCheck } from '../evenness';
import { estimatePedestal, unlitCheck } from '../flat-light';
import { fullWellCheck } from '../full-well';
import { DOME } from '../grids';

const faults = (check, odd, usual?) => check(withOddOne(odd, usual))[4];

describe('a full well', () => {
  /** The `quiet` brightest tiles have this noise, and the rest 10. One pixel of each is `stuck` too high. */
  const isFull = ({
    noise = 1,
    quiet = 8,
    stuck = 0,
    width = 1000,
    fall = 0.32,
  }) =>
    fullWellCheck(
      [1, -1].map((sign) => {
        const cells = times(384, (n) => 1000 - (fall * n) / 32);
        const probes = Float32Array.from({ length: 16 * 384 }, (_, n) => {
          if (n >= 64 * quiet) return 1000 + 10 * sign * (-1) ** n;
          return (
            1000 +
            (n % 16 === 0 && sign > 0 && stuck
              ? stuck
              : noise * sign * (-1) ** n)
          );
        });
        return { ...profileOf({ width }), planes: [{ cells, probes }] };
      }),
    )[0];

  testLimit('leaves noise', 4.9, 5.1, (noise) => isFull({ noise }));
  testLimit('has grain', 18, 16, (noise) => isFull({ noise }));
  testLimit('on a plateau', 1.9, 2.1, (fall) => isFull({ noise: 30, fall }));
  testLimit('takes cells', 5, 4, (quiet) => isFull({ quiet }));
  testLimit('shows beside a hot pixel', 105, 95, (stuck) =>
    isFull({ stuck, fall: 3 }),
  );
  testLimit('shows in thousands of pixels', 25, 24, (width) =>
    isFull({ width }),
  );
});

describe('flicker', () => {
  const bands = (cycles, phase = 0) => ({
    row: (n) => 50 * Math.cos((Math.PI * cycles * n) / 32 + phase),
  });

  testLimit('rows ripple', 7.1, 6.9, (by) =>
    faults(flickerCheck, { row: (n) => by * (-1) ** n }),
  );
  testLimit('cycles that stay put get a note', 4.5, 4, (cycles) =>
    faults(flickerCheck, {}, bands(cycles)),
  );
  testLimit(
    'bands that move in one frame spoil a set',
    4,
    5,
    (count) =>
      flickerCheck(
        times(count, (n) =>
          profileOf({ ...bands(8, n ? 0 : 1.5), level: n ? 1000 : 900 }),
        ),
      )[1].finding === 'flicker',
  );
});

describe('dust', () => {
  const differs = (one, other, tileNoise = 0) =>
    groupByDust(
      times(6, (n) =>
        profileOf({ tile: inOneTile(n < 3 ? -one : -other), tileNoise }),
      ),
    )[1];

  // Fading excuses 40% of a shadow, so 2.5 counts take 4.17.
  testLimit('a shadow is new', 4.3, 4, (depth) => differs(depth, 0));
  testLimit('it is in noise', 22, 20.5, (depth) => differs(depth, 0, 1));
  testLimit('one of 100 has not just faded', 57, 58, (depth) =>
    differs(100, depth),
  );
});

describe('light', () => {
  const pedestalOf = (pedestal, ...levels) =>
    estimatePedestal(
      levels.map((level) =>
        profileOf({ level, tile: (n) => 0.3 * (level - pedestal) * DOME[n] }),
      ),
    );
  const tells = (level) => pedestalOf(50, 1000, 1000, level);

  testLimit('a flat has none', 49, 51, (level) =>
    faults(unlitCheck(0), { level }),
  );
  testLimit('one has faded enough to tell the pedestal', 905, 915, tells);
  testLimit('one is bright enough to', 205, 195, tells);
  testLimit(
    'a pedestal is believed',
    9800,
    9900,
    (pedestal) => pedestalOf(pedestal, 50_000, 50_000, 30_000) > pedestal - 1,
  );
});

describe('evenness', () => {
  const check = evennessCheck(times(96, () => 0));
  const inTiles = (count) => ({
    tile: (n) => 30 * +(n >= 40 && n < 40 + count),
  });

  testLimit('counts in a tile spoil it', 10.5, 9.8, (n) =>
    faults(check, { tile: inOneTile(n) }),
  );
  testLimit(
    'they do in a set that jitters',
    31.5,
    29.5,
    (counts) =>
      check([
        ...times(6, (n) => profileOf({ tile: inOneTile(20, 51 + n) })),
        profileOf({ tile: inOneTile(counts) }),
      ])[6],
  );
  testLimit('a tile counts in thousands of pixels', 100, 99, (width) =>
    faults(check, inTiles(1), { width }),
  );
  testLimit('tiles count in fewer', 4, 3, (n) =>
    faults(check, inTiles(n), { width: 99 }),
  );

  /** The middle is open `longer` seconds more than the corners. The second flat misses that law by a share. */
  const isShutter = (longer, misfit = 0, seconds = [1, 2, 4, 1000]) =>
    check(
      seconds.map((exposureSec, n) =>
        profileOf({
          exposureSec,
          tile: (i) =>
            (1000 *
              longer *
              (1 / exposureSec + (n === 1 ? misfit : 0)) *
              DOME[i]) /
            -DOME[0],
        }),
      ),
    )[0]?.finding === 'shutter';

  testLimit('seconds are a shutter’s', 0.049, 0.051, isShutter);
  testLimit('a flat follows its law', 0.09, 0.11, (misfit) =>
    isShutter(0.04, misfit),
  );
  testLimit('all but one of a set do', 5, 4, (count) =>
    isShutter(0.04, 0.2, [1, 2, 4, 8, 16].slice(0, count)),
  );
});
