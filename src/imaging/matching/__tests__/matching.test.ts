import { say } from '@testing/lights';
import { testLimit } from '@testing/limit';

import { describeFrame } from '@/fits/frame-info';

import { matchMaster, warnOfDifferences } from '../match';
import { warnOfMixedLights } from '../mixed-lights';
import { bestForFlats, rankForLights } from '../rank';

const BARE = describeFrame([], { width: 60, height: 40, channels: 1 }, 16);
const info = (stated = {}) => ({
  ...BARE,
  camera: 'ZWO ASI533MC',
  exposureSec: 60,
  gain: 100,
  offset: 50,
  binning: 1,
  ccdTempC: -10,
  filter: 'Ha',
  dateObs: '2026-08-12T23:30:00.123',
  ...stated,
});
const judge = (type, master, frames = [info()]) => {
  const { fit, reasons } = matchMaster(type, info(master), {
    kind: 'lights',
    frames,
  });
  return [fit, ...reasons.map(say)];
};
const master = (name, type, stated = {}) => ({
  name,
  type,
  info: info(stated),
});

test.each([
  ['dark', {}, 'full', 'Matches'],
  [
    'dark',
    { exposureSec: 66, ccdTempC: -8, camera: 'zwo asi533mc' },
    'full',
    'Matches',
  ],
  ['dark', { filter: 'L', dateObs: '2025-01-01' }, 'full', 'Matches'],
  [
    'dark',
    { exposureSec: 66.1 },
    'differs',
    'Exposure 66.1 s, lights are 60 s',
  ],
  [
    'dark',
    { exposureSec: 53.9 },
    'differs',
    'Exposure 53.9 s, lights are 60 s',
  ],
  ['dark', { gain: 0 }, 'differs', 'Gain 0, lights are 100'],
  ['dark', { ccdTempC: -2 }, 'differs', '8 °C warmer'],
  ['dark', { ccdTempC: -12.5 }, 'differs', '2.5 °C cooler'],
  ['dark', { ccdTempC: null }, 'unknown', 'Temperature unknown'],
  ['dark', { width: 61 }, 'other-size', 'Different size'],
  ['dark', { channels: 3 }, 'other-size', 'Different size'],
  ['bias', { exposureSec: 0, ccdTempC: 20, filter: null }, 'full', 'Matches'],
  ['bias', { offset: 10 }, 'differs', 'Offset 10, lights are 50'],
  ['bias', { binning: 2 }, 'differs', 'Binning 2, lights are 1'],
  ['bias', { camera: 'QHY' }, 'differs', 'Camera QHY, lights are ZWO ASI533MC'],
  [
    'flat',
    { exposureSec: 1, ccdTempC: 20, dateObs: '2026-08-13T23:29:00' },
    'full',
    'Matches',
  ],
  ['flat', { dateObs: '2026-08-12' }, 'full', 'Matches'],
  [
    'flat',
    { dateObs: '2026-08-13T23:45:00' },
    'differs',
    'Shot over a day later',
  ],
  [
    'flat',
    { dateObs: '2026-07-13T20:00:00' },
    'differs',
    'Shot 30 days earlier',
  ],
  ['flat', { dateObs: 'last night' }, 'unknown', 'Date unknown'],
  ['flat', { filter: 'OIII' }, 'differs', 'Filter OIII, lights are Ha'],
])('a %s with %j is %s: %s', (type, stated, ...expected) => {
  expect(judge(type, stated)).toEqual(expected);
});

test('what the lights do not state is not asked of a master', () => {
  expect(
    judge('dark', { gain: 0, ccdTempC: null }, [{ ...BARE, exposureSec: 60 }]),
  ).toEqual(['full', 'Matches']);
});

test('differences come before unknowns', () => {
  expect(judge('dark', { camera: null, gain: 0 })).toEqual([
    'differs',
    'Gain 0, lights are 100',
    'Camera unknown',
  ]);
});

test('a master is held against every light, not the median one', () => {
  const night = (stated) => [
    ...Array(5).fill(info()),
    ...Array(3).fill(info(stated)),
  ];
  expect(judge('dark', {}, night({ gain: 0 }))).toEqual([
    'differs',
    'Gain 100, 3 lights are 0',
  ]);
  expect(judge('dark', {}, night({ ccdTempC: 10 }))).toEqual([
    'differs',
    'Up to 20 °C cooler than 3 lights',
  ]);
  expect(judge('flat', {}, night({ dateObs: '2026-09-30T23:00:00' }))).toEqual([
    'differs',
    'Shot up to 49 days before 3 lights',
  ]);
  expect(judge('dark', {}, night({ ccdTempC: -8 }))).toEqual([
    'full',
    'Matches',
  ]);
});

test('a readout mode has to agree', () => {
  expect(
    judge('bias', { readoutMode: 'Extended' }, [
      info({ readoutMode: 'High Gain' }),
    ]),
  ).toEqual(['differs', 'Readout mode Extended, lights are High Gain']);
});

test('R is not r', () => {
  const lights = [info({ filter: 'R' })];
  expect(judge('flat', { filter: 'r' }, lights)).toEqual([
    'differs',
    'Filter r, lights are R',
  ]);
  expect(
    warnOfMixedLights([...lights, info({ filter: 'r' })]).map(say),
  ).toEqual([expect.stringContaining('filters (R, r)')]);
});

test('only stated differences warn', () => {
  expect(
    warnOfDifferences('dark', info({ gain: null, exposureSec: 120 }), [
      info(),
    ]).map(say),
  ).toEqual([
    'The dark differs from the lights: Exposure 120 s, lights are 60 s',
  ]);
});

test('masters are ranked by the harm they would do, in whatever order they come', () => {
  const best = [
    master('deeper', 'dark', { combinedCount: 50 }),
    master('shallow', 'dark', { combinedCount: 5 }),
    master('unknown', 'dark', { gain: null }),
    master('a little warm', 'dark', { ccdTempC: -6 }),
    master('hot', 'dark', { ccdTempC: 20 }),
    master('90 s', 'dark', { exposureSec: 90 }),
    master('600 s', 'dark', { exposureSec: 600 }),
    master('gain', 'dark', { gain: 0 }),
    master('camera', 'dark', { camera: 'QHY' }),
    master('size', 'dark', { height: 2 }),
  ];
  const ranked = rankForLights(
    'dark',
    [master('a bias', 'bias'), ...[...best].reverse()],
    [info()],
  );
  expect(ranked.map((match) => match.master.name)).toEqual(
    best.map(({ name }) => name),
  );
});

test('a flat built with no bias ranks under any proper one that could be used', () => {
  const best = [
    master('tonight', 'flat', { combinedCount: 3 }),
    master('last month', 'flat', { dateObs: '2026-07-12' }),
    master('no bias', 'flat', { builtWithoutBias: true, combinedCount: 50 }),
    master('another filter', 'flat', { filter: 'L' }),
  ];
  const ranked = rankForLights('flat', [...best].reverse(), [info()]);
  expect(ranked.map((match) => match.master)).toEqual(best);
  expect(ranked[2].reasons.map(say)).toEqual(['Built with no bias']);
});

testLimit('a deeper dark beats a newer one, days before', 89, 91, (days) => {
  const dateObs = new Date(
    Date.parse(`${info().dateObs}Z`) - days * 864e5,
  ).toISOString();
  const darks = [
    master('newer', 'dark', { combinedCount: 20 }),
    master('deeper', 'dark', { combinedCount: 50, dateObs }),
  ];
  return rankForLights('dark', darks, [info()])[0].master.name === 'deeper';
});

describe('for flats', () => {
  const bias = master('bias', 'bias', { exposureSec: 0 });
  const darkFlat = master('dark-flat', 'dark', { exposureSec: 2 });
  const pick = (masters, flat = { exposureSec: 2 }) =>
    bestForFlats(masters, [info(flat)])?.name;

  test('a dark-flat is preferred to a bias', () => {
    expect(pick([bias, darkFlat])).toBe('dark-flat');
  });

  test('a dark is never taken unless it is known to be a dark-flat that holds the bias', () => {
    const darks = [
      {},
      { exposureSec: null },
      { exposureSec: 2, biasRemoved: true },
    ].map((stated) => master('dark', 'dark', stated));
    expect(pick(darks)).toBeUndefined();
    expect(pick([darkFlat, bias], { exposureSec: null })).toBe('bias');
  });

  test('a bias may lack a card, but may not differ', () => {
    expect(pick([master('silent', 'bias', { gain: null })])).toBe('silent');
    expect(pick([master('other', 'bias', { offset: 10 })])).toBeUndefined();
  });
});

test('lights of several filters are pointed out, and their exposures are not', () => {
  expect(
    warnOfMixedLights([
      info(),
      info({ filter: 'ha', exposureSec: 60.2 }),
      BARE,
    ]),
  ).toEqual([]);
  expect(
    warnOfMixedLights([info(), info({ filter: 'OIII', exposureSec: 300 })]).map(
      say,
    ),
  ).toEqual([expect.stringContaining('filters (Ha, OIII)')]);
});
