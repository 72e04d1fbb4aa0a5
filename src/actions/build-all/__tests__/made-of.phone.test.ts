import { createCamera, times } from '@testing/calibration-sets';
import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { files } from '@testing/memory-files';

import { frameFileOf } from '@/actions/files/files';
import { launch } from '@/actions/launch';
import { buildDraft } from '@/actions/master-builder/draft';
import { addFrames, clearDraft } from '@/actions/master-builder/frames';
import { findText } from '@/fits/cards';
import { BUILD_ALL, buildAllRecords } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import { listMasters, masterRecords } from '@/stores/masters.store';

import { buildSets } from '../building';
import { chooseFolder } from '../choose-folder';
import { changeFrames, checkFolder } from '../folder';
import { changeSet, listSets } from '../sets';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const camera = createCamera({ width: 96, height: 64, hotPixels: 12 });

const put = (folder, frames) =>
  frames.map(({ name, bytes }) => files.put(`${folder}/${name}`, bytes));
const darks = (count, cards = () => ({})) =>
  times(count, (n) => camera.dark({ cards: cards(n) }));
const dated = (n) => ({ 'DATE-OBS': `2026-10-12T20:0${n}:00` });
const plan = async (folder) => {
  files.queueFolderPick(folder);
  await chooseFolder();
  while (jobOf(BUILD_ALL)) await new Promise((next) => setTimeout(next, 5));
};
const ticks = () => listSets().map(({ ticked }) => ticked);
const buildSingly = async (frames) => {
  files.queuePick(...frames);
  await addFrames('files');
  await buildDraft();
  await clearDraft();
};
/** As for masters that were chosen as files, or built before format 3. */
const forgetFramesOfMasters = () =>
  masterRecords.put(masterRecords.all().map(({ madeOf, ...rest }) => rest));

beforeEach(async () => {
  await freshInstall();
  await launch();
});

describe.each([
  ['its record', () => {}],
  ['its header alone', forgetFramesOfMasters],
])('by %s', (_, prepare) => {
  test('a trial master of three frames does not stand for all six', async () => {
    const frames = put('night', darks(6, dated));
    await buildSingly(frames.slice(0, 3));
    prepare();
    await plan('night');
    expect(ticks()).toEqual([true]);

    await buildSingly(frames);
    prepare();
    expect(listSets()).toMatchObject([
      { ticked: false, master: { sourceCount: 6 } },
    ]);
  });

  test('a second night with no dates is built too', async () => {
    put('monday', darks(3));
    put('tuesday', darks(3));
    await plan('monday');
    await buildSets();
    prepare();
    expect(ticks()).toEqual([false]);
    await plan('tuesday');
    expect(ticks()).toEqual([true]);
  });
});

test('a set that has grown since it was built is built again, and choices stay', async () => {
  put('night', [...times(3, () => camera.bias()), ...darks(3)]);
  await plan('night');
  const [bias, dark] = listSets();
  changeSet(bias.key, { method: 'mean' });
  await buildSets(dark.key);
  put('night', darks(2));
  await plan('night');
  expect(listSets()).toMatchObject([
    { ticked: true, stored: { method: 'mean' } },
    { ticked: true, master: null },
  ]);
});

test('a flat loses the very bias that its card named', async () => {
  const biases = (tempC) =>
    times(3, () => camera.bias({ cards: { 'CCD-TEMP': tempC } }));
  const flats = times(3, () => camera.flat({ cards: { 'CCD-TEMP': null } }));
  put('night', [...biases(-10), ...biases(0), ...flats]);
  await plan('night');
  const named = listSets()[2].subtraction.planned.name;
  await buildSets();
  const flat = listMasters().find(({ type }) => type === 'flat');
  const { cards } = await readWhole(frameFileOf(flat.file));
  expect(findText(cards, 'CALIBIAS')).toBe(`${named}.fits`);
});

test('a type that format 2 held in the plan moves to the frames', async () => {
  const untyped = (n) => ({ name: `${n}.fits`, cards: { IMAGETYP: null } });
  put(
    'night',
    times(3, (n) => camera.dark(untyped(n))),
  );
  await plan('night');
  changeFrames(
    new Map(fileRecords.all().map(({ id }) => [id, { type: 'dark' }])),
  );
  await checkFolder();
  expect(listSets()).toMatchObject([{ planned: { type: 'dark' } }]);
  expect(buildAllRecords.find(BUILD_ALL).frames[0].type).toBeUndefined();
});
