import { times } from '@testing/calibration-sets';
import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { createRig } from '@testing/nights';
import { putFiles, putMasterFile } from '@testing/projects';

import { frameFileOf } from '@/actions/files/files';
import { launch } from '@/actions/launch';
import { makeMaster } from '@/actions/masters/masters';
import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { profileFiles } from '@/imaging/masters/checking/profile';
import { measureSkyFlatness } from '@/imaging/measure/flatness';
import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';
import { flushRecords } from '@/stores/record-storage';

import { checkProjectFiles } from '../access';
import { planGroups, summariseGroups } from '../calibration';
import { checkPixels } from '../choice';
import { addLights } from '../lights';
import { addProject } from '../project';
import { setupOf } from '../setup';
import {
  chooseForSlot,
  offerToSlot,
  projectsUsingMaster,
  stateFlatHoldsBias,
} from '../slots';
import { startStack } from '../stacking';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const rig = createRig({ width: 256, height: 192 });
const setup = (id) => setupOf(projectRecords.find(id));
const check = (id) => checkPixels(id, setup(id).request, createJob());
const namesOf = (id, type) =>
  setup(id).groups.map(({ masters }) => masters[type]?.name);
const resultOf = (id) =>
  frameFileOf(fileRecords.find(projectRecords.find(id).result.fileRefId));

const projectOf = async (...nights) => {
  const id = addProject('M 31');
  const lights = nights.flatMap((shot, night) =>
    times(2, (n) =>
      rig.light(`${night}-${n}.fits`, { night: 9 * night, ...shot }),
    ),
  );
  files.queuePick(...putFiles(lights));
  await addLights(id, 'files');
  return id;
};

const build = async (type, frames) => {
  const job = createJob();
  const recipe = { type, method: 'median', kappa: 2.5, subtraction: null };
  return makeMaster(
    { ...recipe, frames: await profileFiles(frames, job) },
    job,
  );
};

beforeEach(async () => {
  await freshInstall();
  await launch();
  await putMasterFile(rig.bias('bias.fits'));
});

test('Start asks the pixels first, and their answer holds after a relaunch until a file changes', async () => {
  const id = await projectOf({ motes: [0] });
  const wrong = await putMasterFile(
    rig.flat('near.fits', { night: 2, motes: [1] }),
  );
  const right = await putMasterFile(
    rig.flat('far.fits', { night: 20, motes: [0] }),
  );
  expect([setup(id).isChecked, namesOf(id, 'flat')]).toEqual([false, ['near']]);
  await startStack(id);
  const { planes } = await readWhole(resultOf(id));
  expect(Math.abs(rig.ringIn(planes[0], 0))).toBeLessThan(0.01);

  await flushRecords();
  await launch();
  expect(setup(id).isChecked).toBe(true);
  expect([wrong, right].map((one) => projectsUsingMaster(one).length)).toEqual([
    0, 1,
  ]);

  masterRecords.remove(right);
  await putMasterFile(rig.flat('far.fits', { night: 20, motes: [2] }));
  expect(setup(id).isChecked).toBe(false);
  await check(id);
  // The bias and two flats: what was found of the old file has gone.
  expect(
    Object.values(projectRecords.find(id).findings).flatMap(Object.keys),
  ).toHaveLength(3);
});

test('a flat built for one night leaves the other its own, and one chosen by hand holds for both', async () => {
  const id = await projectOf({ motes: [0] }, { motes: [1] });
  await putMasterFile(rig.flat('first.fits', { motes: [0] }));
  const second = await putMasterFile(
    rig.flat('second.fits', { night: 9, motes: [1] }),
  );
  offerToSlot(id, 'flat', second);
  await check(id);
  expect(namesOf(id, 'flat')).toEqual(['first', 'second']);
  chooseForSlot(id, 'flat', second);
  expect(namesOf(id, 'flat')).toEqual(['second', 'second']);
});

test('before Start, the corners and formula of a later night are told too', async () => {
  const id = await projectOf({}, { cards: { GAIN: 0 } });
  await putMasterFile(rig.dark('dark.fits'));
  await putMasterFile(
    rig.bias('high.fits', { level: 1100, cards: { GAIN: 0 } }),
  );
  chooseForSlot(id, 'flat', await putMasterFile(rig.flat('flat.fits')));
  await check(id);
  const { formula, warnings, notes } = summariseGroups(
    await planGroups(setup(id), createJob()),
    setup(id).groups,
  );
  expect([formula, notes[0]].map(say)).toEqual([
    expect.stringMatching(/^\(light − dark\) \/ flat.* · 2 of 4 lights$/),
    '(light − bias) / flat · 2 of 4 lights',
  ]);
  expect(warnings.map(say)).toContainEqual(
    expect.stringMatching(/^2026-10-21: Calibrated corners are \d+% too dark/),
  );
});

test('one flat for three nights is one warning', async () => {
  const id = await projectOf({}, {}, {});
  await putMasterFile(rig.flat('flat.fits'));
  await check(id);
  const plans = await planGroups(setup(id), createJob());
  expect(summariseGroups(plans, setup(id).groups).warnings.map(say)).toEqual([
    'The flat differs from the lights: Shot up to 18 days before 4 lights',
  ]);
});

test('“This flat still holds its bias” evens the corners under a flat built here with none', async () => {
  const flat = await build(
    'flat',
    times(3, () => rig.rawFlat('flat', { level: 5000 })),
  );
  const cornersOf = async (holdsBias) => {
    const id = await projectOf({});
    chooseForSlot(id, 'flat', flat);
    stateFlatHoldsBias(flat, holdsBias);
    await startStack(id);
    return measureSkyFlatness(await inspectFrame(resultOf(id)), createJob());
  };
  const even = await cornersOf(true);
  expect(even).toBeCloseTo(1, 1.7);
  expect(await cornersOf(false)).toBeLessThan(even - 0.02);
});

test.each(['on Automatic', 'by hand'])(
  'an unsaved master that the system clears from a slot %s gives way to the one that is built again',
  async (how) => {
    const id = await projectOf({});
    const darks = (count) => times(count, () => rig.rawDark('dark'));
    const first = await build('dark', darks(5));
    if (how === 'by hand') chooseForSlot(id, 'dark', first);
    await check(id);
    files.clearTemporary();
    await checkProjectFiles(id);
    expect(say(setup(id).blocker)).toMatch(/^The system cleared master_dark/);

    const second = await build('dark', darks(3));
    await check(id);
    expect(setup(id).masters.map((master) => master.id)).toContain(second);
    await startStack(id);
    expect(projectRecords.find(id).status).toBe('done');
  },
);

test('before Start, no flat is read whole', async () => {
  const id = await projectOf({});
  const flat = rig.flat('flat.fits');
  await putMasterFile(flat);
  const read = jest.spyOn(files.file('flat.fits'), 'read');
  await check(id);
  await planGroups(setup(id), createJob());
  const bytes = read.mock.calls.reduce((sum, [, length]) => sum + length, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(flat.bytes.length);
});

test('a lost master that is not the best blocks nothing', async () => {
  const id = await projectOf({ motes: [0] });
  await putMasterFile(rig.flat('tonight.fits', { motes: [0] }));
  await putMasterFile(rig.flat('old.fits', { night: -30 }));
  files.remove('old.fits');
  await startStack(id);
  expect(projectRecords.find(id).status).toBe('done');
});
