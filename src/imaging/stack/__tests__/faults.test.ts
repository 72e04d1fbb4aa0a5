import { expectCleanFailures } from '@testing/faults';
import { memoryFits } from '@testing/frames';
import { createNight, stackRequest, turnOver } from '@testing/lights';

import { calibrateLight } from '@/imaging/lights/calibrate-light';
import { stackFromFiles } from '@/imaging/stack/stack-from-files';

const night = createNight(
  { width: 100, height: 20, hotPixels: 9 },
  { stars: 0 },
);
night.sky.stars = [8, 21, 36, 53, 72, 90].map((x, n) => ({
  x,
  y: 7 + 2 * (n % 3),
  sigma: 1,
  peak: [0, 9000, 0],
}));
const stored = (values, name, ROWORDER) =>
  memoryFits(night.sensor, values, { name, cards: { ROWORDER } });
const lights = [
  stored(night.counts(), 'first.fits', 'TOP-DOWN'),
  stored(turnOver(night.counts(2, 1), 100), 'second.fits', 'BOTTOM-UP'),
];
const [dark, flat] = [night.dark(), night.flat()];

test('a fault at any read or write of a stack ends it cleanly', async () => {
  const operations = await expectCleanFailures(({ file, sink, job }) =>
    stackFromFiles(
      stackRequest(lights.map(file), {
        masters: { dark: file(dark), flat: file(flat) },
      }),
      sink,
      job,
    ),
  );
  expect(new Set(operations.map(({ name }) => name))).toEqual(
    new Set(['first.fits', 'second.fits', 'dark.fits', 'flat.fits', undefined]),
  );
});

test('a fault at any read or write of a calibration ends it cleanly', () =>
  expectCleanFailures(({ file, sink, job }) =>
    calibrateLight(
      file(lights[0]),
      { dark: file(dark), flat: file(flat) },
      sink,
      job,
    ),
  ));
