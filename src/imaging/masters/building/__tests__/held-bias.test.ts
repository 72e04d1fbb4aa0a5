import { calibrateInMemory } from '@testing/calibrate';
import { createCamera, times } from '@testing/calibration-sets';
import { memoryFits } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';

import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { measureFlatness } from '@/imaging/measure/flatness';

import { buildMasterFromFiles } from '../build-from-files';

const camera = createCamera({ width: 192, height: 128, hotPixels: 0 });
const { sensor } = camera;
const drawn = (at) =>
  memoryFits(sensor, sensor.response.map(at), { bitpix: -32 });
const light = drawn((response) => 500 + 2000 * response);

const cornersWith = async (masters) => {
  const { planes } = await calibrateInMemory(light, masters);
  const calibrated = memoryFits(sensor, planes[0], { bitpix: -32 });
  return measureFlatness(await inspectFrame(calibrated), createJob());
};

test.each([
  ['median', 500],
  ['mean', 500 / 65535],
])(
  'a flat built by %s with no bias gives even corners once a bias of %d comes off it',
  async (method, level) => {
    const flat = new MemoryFile('flat.fits');
    const files = times(5, (n) => camera.flat({ level: 8000 * 0.9 ** n }));
    await buildMasterFromFiles(
      { type: 'flat', files, method, kappa: 2.5, bias: null },
      flat,
      createJob(),
    );
    const masters = { flat, bias: drawn(() => level) };
    expect((await inspectFrame(flat)).info.builtWithoutBias).toBe(true);
    expect(await cornersWith(masters)).toBeLessThan(0.98);
    expect(await cornersWith({ ...masters, flatHoldsBias: true })).toBeCloseTo(
      1,
      2,
    );
  },
);

test('a flat that has been divided by an unknown mean is refused, not left uneven', () =>
  expect(
    cornersWith({
      flat: drawn((response) => response / 0.9),
      bias: drawn(() => 500),
      flatHoldsBias: true,
    }),
  ).rejects.toMatchObject({ phrase: { key: 'calibration.flatLevelLost' } }));
