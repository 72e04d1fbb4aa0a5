import { createCamera, times } from '@testing/calibration-sets';
import { review } from '@testing/review';

import { isKeptByDefault } from '@/imaging/masters/checking/verdict';

describe('flats and full scale', () => {
  const camera = createCamera({ width: 192, height: 128 });
  const flats = (options) => times(3, () => camera.flat(options));

  test.each([3692, 4095, 16383, 15300, 65520])(
    'saturate at %d',
    async (ceiling) => {
      const options = { ceiling, biasLevel: 100 };
      const files = [
        camera.flat({ ...options, level: 1.02 * ceiling }),
        ...flats({ ...options, level: ceiling / 2 }),
      ];
      const { verdicts } = await review('flat', files);
      expect(verdicts[0].finding).toBe('saturated');
      expect(verdicts.map(isKeptByDefault)).toEqual([false, true, true, true]);
    },
  );

  test('a pixel on a 12-bit ceiling sets the scale', async () => {
    const files = flats({ level: 2000, ceiling: 4095, exposureSec: 30 });
    const { fullScale, verdicts } = await review('flat', files);
    expect([fullScale, verdicts[0].finding]).toEqual([4095, 'good']);
  });

  test.each([
    // The simulated optics pass nine tenths of the light on average.
    [8000, 'checks.reasons.dimOrNarrow', { bits: 14, narrowPercent: 47 }],
    [200, 'checks.reasons.dim', { percent: 1 }],
    [60000, 'checks.reasons.bright', { percent: 83 }],
  ])('at %d counts get a note', async (level, key, values) => {
    const { verdicts } = await review('flat', flats({ level }));
    expect(verdicts[0]).toMatchObject({
      severity: 'note',
      reason: { key, values },
    });
  });

  const scaled = (perElectron) => (value) => 500 + perElectron * (value - 500);
  test.each([
    ['a 12-bit camera', { level: 2000 }, 4095, 'good'],
    [
      'a 14-bit camera',
      { level: 24000, alter: scaled(1 / 3), bitpix: 16 },
      16383,
      'good',
    ],
    ['a DSLR', { level: 8000, cards: { ISO: 800 } }, 16383, 'good'],
    [
      'a 16-bit camera at high gain',
      { level: 500, alter: scaled(4) },
      65535,
      'dim',
    ],
  ])('of %s are held to its own scale', async (_, options, scale, finding) => {
    const { fullScale, verdicts } = await review('flat', flats(options));
    expect([fullScale, verdicts[0].finding]).toEqual([scale, finding]);
  });

  test('say so when the dark is no dark-flat', async () => {
    const { warnings } = await review('flat', flats(), camera.dark());
    expect(warnings.map(({ values }) => values.reason.key)).toEqual([
      'matching.differs.exposure',
    ]);
  });

  test('say so when no bias is subtracted', async () => {
    expect((await review('flat', flats())).warnings).toEqual([
      { key: 'checks.noBias' },
    ]);
    expect((await review('flat', flats(), camera.bias())).warnings).toEqual([]);
  });
});
