import { memoryFits } from '@testing/frames';
import { createNight } from '@testing/lights';
import { createRig } from '@testing/nights';

const SETTINGS = {
  INSTRUME: 'Test camera',
  EXPTIME: 60,
  GAIN: 100,
  'CCD-TEMP': -10,
};

/** A simulated night on the user's disk. Each call resolves to the paths that it wrote. */
export const nightOnDisk = (disk, sensorOptions = {}) => {
  const { sensor, counts } = createNight({ hotPixels: 60, ...sensorOptions });
  const put = async (path, values, cards, bitpix = 16) => {
    await disk.put(
      path,
      memoryFits(sensor, values, { cards: { ...SETTINGS, ...cards }, bitpix })
        .bytes,
    );
    return path;
  };
  const light = (path, values, cards = {}) =>
    put(path, values, { IMAGETYP: 'Light', ...cards });
  return {
    counts,
    light,
    async lights(count) {
      const paths = [];
      for (let n = 1; n <= count; n++)
        paths.push(
          await light(
            `night/light_${n}.fits`,
            counts((n * 3) % 7, (n * 5) % 9),
          ),
        );
      return paths;
    },
    async darks(count, cards = {}) {
      const paths = [];
      for (let n = 1; n <= count; n++)
        paths.push(
          await put(
            `darks/${n}.fits`,
            counts(0, 0, (sky) => sky.fill(0)),
            { IMAGETYP: 'Dark', ...cards },
          ),
        );
      return paths;
    },
    dark: (path = 'dark.fits', cards = {}) =>
      put(
        path,
        sensor.darkCurrent.map((rate) => 500 + (cards.EXPTIME ?? 60) * rate),
        { IMAGETYP: 'Master Dark', NCOMBINE: 20, ...cards },
        -32,
      ),
    bias: () =>
      put(
        'bias.fits',
        sensor.response.map(() => 500),
        { IMAGETYP: 'Master Bias', NCOMBINE: 20, EXPTIME: 0 },
        -32,
      ),
    flat: (path = 'flat.fits') =>
      put(
        path,
        sensor.response,
        { IMAGETYP: 'Master Flat', NCOMBINE: 20, EXPTIME: 1 },
        -32,
      ),
  };
};

export const addLights = async ({ disk, tap, control }, paths) => {
  disk.queuePick(...paths);
  await tap('Add files');
  await control('checkbox', `Include ${paths[0].split('/').pop()}`).waitFor();
};

export const newProject = async (app, name, paths = []) => {
  await app.goTo('Stacks');
  await app.tap('New project');
  await app.control('textbox', 'Name').fill(name);
  await app.tap('Done');
  await app.see('Include at least 2 lights');
  if (paths.length > 0) await addLights(app, paths);
};

export const chooseMasterFile = async ({ disk, tap, page }, type, path) => {
  await tap(`Master ${type}`);
  disk.queuePick(path);
  await tap('Choose master file');
  await page.getByRole('dialog').first().waitFor({ state: 'detached' });
};

/** Presses Start and waits until the Viewer has read the whole result. */
export const stack = async ({ tap, seePicture }) => {
  await tap('Start');
  await seePicture();
};

/** Once a run is combining, every read waits as on a slow card, so that it can be caught midway. */
export const slowCombining = (page) =>
  page.evaluate(`{
    const read = Blob.prototype.arrayBuffer;
    let delayMs = 0;
    Blob.prototype.arrayBuffer = function () {
      if (document.body.textContent.includes('Combining')) delayMs = 600;
      return new Promise((resolve) => setTimeout(resolve, delayMs)).then(() => read.call(this));
    };
  }`);

/** Two nights under `M 31`, between which the dust moved, each with its flats. Resolves to their camera. */
export const twoNightsOnDisk = async (disk, size = {}) => {
  const rig = createRig(size);
  const put = async (folder, count, shoot, shot = {}) => {
    for (let n = 1; n <= count; n++) {
      const { name, bytes } = shoot(`M 31/${folder}_${n}.fits`, shot);
      await disk.put(name, bytes);
    }
  };
  await put('bias/bias', 3, rig.rawBias);
  await put('darks/dark', 3, rig.rawDark);
  for (const n of [0, 1]) {
    const shot = { night: 9 * n, motes: [n, 2] };
    await put(`night ${n + 1}/light`, 4, rig.light, shot);
    await put(`night ${n + 1}/flat`, 3, rig.rawFlat, shot);
  }
  return rig;
};
