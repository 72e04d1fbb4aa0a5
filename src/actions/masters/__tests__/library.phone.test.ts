import { testLimit } from '@testing/limit';

import { describeFrame } from '@/fits/frame-info';

import { orderMasters } from '../order';
import { findSuperseded } from '../superseded';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const hoursOn = (hours) =>
  new Date(Date.UTC(2026, 0, 1) + hours * 3.6e6).toISOString().slice(0, 19);

const master = (
  id,
  type,
  { hours = 0, frames = 20, place = 'user', accessState = 'ok', ...info } = {},
) => ({
  id,
  type,
  sourceCount: frames,
  createdAt: '2026-12-01T12:00:00Z',
  file: { uri: `memory://${place}/${id}`, accessState },
  info: {
    ...describeFrame([], { width: 60, height: 40, channels: 1 }, -32),
    camera: 'QHY268M',
    gain: 100,
    exposureSec: 120,
    ccdTempC: -10,
    dateObs: hoursOn(hours),
    ...info,
  },
});

const idsOf = (masters) => masters.map(({ id }) => id);

describe('the order', () => {
  test('is bias and darks by gain, temperature and exposure, then flats by night and filter', () => {
    const wanted = [
      master('bias', 'bias', { gain: 200 }),
      master('low gain', 'dark', { gain: 0, ccdTempC: 5, exposureSec: 600 }),
      master('cold', 'dark', { ccdTempC: -20, exposureSec: 300 }),
      master('short', 'dark', { ccdTempC: -9.8, exposureSec: 30 }),
      master('newer', 'dark', { ccdTempC: -10.2, hours: 48 }),
      master('older', 'dark'),
      master('no gain', 'dark', { gain: null }),
      master('tonight Ha', 'flat', { filter: 'Ha', hours: 48 }),
      master('tonight SII', 'flat', { filter: 'SII', hours: 48 }),
      master('earlier B', 'flat', { filter: 'B' }),
      master('its bias in', 'flat', { filter: 'B', builtWithoutBias: true }),
    ];
    const { groups } = orderMasters([...wanted].reverse());
    expect(groups.map(({ masters }) => idsOf(masters))).toEqual([
      idsOf(wanted),
    ]);
  });

  test('has the unsaved apart, the camera last used first, and nameless cameras by size', () => {
    const { unsaved, groups } = orderMasters([
      master('a', 'dark', { camera: 'Atik' }),
      master('b', 'dark', { camera: null, hours: 24 }),
      master('c', 'dark', { camera: null, hours: 48, width: 90 }),
      master('d', 'bias', { camera: 'ZWO' }),
      master('e', 'dark', { camera: 'zwo', hours: 72 }),
      master('waiting', 'flat', { place: 'temporary' }),
    ]);
    expect(idsOf(unsaved)).toEqual(['waiting']);
    expect(groups.map(({ masters }) => idsOf(masters).join(''))).toEqual([
      'de',
      'c',
      'b',
      'a',
    ]);
  });
});

describe('superseding', () => {
  const supersedes = (type, better, other = {}) => {
    const found = findSuperseded([
      master('other', type, other),
      master('better', type, better),
    ]);
    expect(found.has('better')).toBe(false);
    return found.has('other');
  };
  const MONTH = 720;

  test.each([
    ['dark', { hours: MONTH }],
    ['dark', { hours: MONTH, frames: 19 }],
    ['dark', { frames: 40 }],
    ['bias', { hours: MONTH, ccdTempC: null }],
    ['flat', { frames: 40 }],
    ['flat', {}, { builtWithoutBias: true }],
  ])('a %s with %j supersedes another', (...[type, better, other]) => {
    expect(supersedes(type, better, other)).toBe(true);
  });

  test.each([
    ['flat', { hours: MONTH, frames: 40 }],
    ['flat', { frames: 40, filter: 'Ha' }],
    ['flat', { frames: 40, builtWithoutBias: true }],
    ['flat', { frames: 40, dateObs: null }],
    ['dark', {}],
    ['dark', { hours: MONTH, frames: 5 }],
    ['dark', { hours: -MONTH, frames: 40 }],
    ['bias', { hours: MONTH, ccdTempC: 0 }],
    ...[
      { frames: null },
      { camera: 'Atik' },
      { width: 90 },
      { gain: 0 },
      { offset: 30 },
      { ccdTempC: null },
      { biasRemoved: true },
      { place: 'temporary' },
      { accessState: 'stale' },
    ].map((difference) => ['dark', { hours: MONTH, ...difference }]),
  ])('a %s with %j does not', (type, better) => {
    expect(supersedes(type, better)).toBe(false);
  });

  test('the one named is the best, not one that is superseded itself', () => {
    const found = findSuperseded(
      [0, 1, 2].map((n) => master(`${n}`, 'dark', { hours: n * MONTH })),
    );
    expect([...found].map(([id, by]) => id + by.id)).toEqual(['02', '12']);
  });

  testLimit('frames beside 20', 30, 29, (frames) =>
    supersedes('dark', { frames }),
  );
  testLimit('hours later', 24.1, 24, (hours) => supersedes('dark', { hours }));
  testLimit('hours between flats', 1, 1.1, (hours) =>
    supersedes('flat', { frames: 40, hours }),
  );
  testLimit('°C beside −10', -9, -8.9, (ccdTempC) =>
    supersedes('dark', { frames: 40, ccdTempC }),
  );
  testLimit('seconds beside 120', 121.1, 121.3, (exposureSec) =>
    supersedes('dark', { frames: 40, exposureSec }),
  );
});
