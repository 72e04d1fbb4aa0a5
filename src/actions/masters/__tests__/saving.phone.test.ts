import { createCamera, times } from '@testing/calibration-sets';
import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { files } from '@testing/memory-files';
import { monoNight } from '@testing/mono-night';
import { putProject } from '@testing/projects';

import { buildSets } from '@/actions/build-all/building';
import { chooseFolder } from '@/actions/build-all/choose-folder';
import { frameFileOf } from '@/actions/files/files';
import { saveOutput } from '@/actions/files/outputs';
import { launch } from '@/actions/launch';
import { chooseForSlot } from '@/actions/project/slots';
import { startStack } from '@/actions/project/stacking';
import { createJob } from '@/imaging/job';
import { buildMasterFromFiles } from '@/imaging/masters/building/build-from-files';
import { BUILD_ALL, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import { listMasters } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';

import { writeMaster } from '../masters';
import { awaitsSaving, saveMasters } from '../saving';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const camera = createCamera({ width: 16, height: 12, hotPixels: 0 });

const buildDark = async () => {
  const job = createJob();
  const darks = times(3, () => camera.dark());
  const { id } = await writeMaster('dark', 'dark', job, (sink) =>
    buildMasterFromFiles(
      { type: 'dark', files: darks, method: 'median', kappa: 2.5, bias: null },
      sink,
      job,
    ),
  );
  return listMasters().find((master) => master.id === id);
};

const save = ({ file }, answer) => {
  files.queueSave(answer);
  return saveOutput(file.id);
};

const saveAll = (masters = listMasters().filter(awaitsSaving)) => {
  files.queueFolderPick('masters');
  return saveMasters(masters);
};

/** Counts the opens and reads of a file, and awaits `strike` before the one numbered `at`. */
const strikeAt = (location, at, strike) => {
  const file = files.file(location);
  const touches = { count: 0 };
  for (const method of ['open', 'read']) {
    const proceed = file[method].bind(file);
    file[method] = async (...values) => {
      if (++touches.count === at) await strike();
      return proceed(...values);
    };
  }
  return touches;
};

beforeEach(async () => {
  await freshInstall();
  await launch();
});

test.each([
  ['Save', (master) => save(master, {})],
  ['Save with no lasting access', (master) => save(master, { lasting: false })],
  ['Save all', () => saveAll()],
])('a stack carries on, whenever %s moves its dark', async (_, saveIt) => {
  const original = await buildDark();
  const { bytes } = files.file(original.file);
  const stack = async (at) => {
    await freshInstall();
    await launch();
    const { id: darkId } = await writeMaster('dark', 'd', createJob(), (sink) =>
      sink.write(0, bytes).then(() => ({ frameNoise: 8 })),
    );
    const [dark] = listMasters();
    const id = await putProject();
    chooseForSlot(id, 'dark', darkId);
    const touches = strikeAt(dark.file, at, () => saveIt(dark));
    await startStack(id);
    const { status, error, result } = projectRecords.find(id);
    expect([status, error]).toEqual(['done', null]);
    expect(awaitsSaving(listMasters()[0])).toBe(at === Infinity);
    expect(listMasters()[0].file.accessState).toBe('ok');
    const output = fileRecords.find(result.fileRefId);
    return { ...touches, ...(await readWhole(frameFileOf(output))) };
  };

  const undisturbed = await stack(Infinity);
  expect(undisturbed.count).toBeGreaterThan(5);
  for (let at = 1; at <= undisturbed.count; at++)
    expect((await stack(at)).planes).toEqual(undisturbed.planes);
});

test('Build all carries on when the bias that a flat is losing is saved', async () => {
  for (const [path, bytes] of monoNight())
    if (/BIAS|FLAT/.test(path)) files.put(path, bytes);
  files.queueFolderPick('M 33');
  await chooseFolder();
  while (jobOf(BUILD_ALL)) await new Promise((next) => setTimeout(next, 5));
  const createOutput = files.createOutput.bind(files);
  const spy = jest.spyOn(files, 'createOutput');
  spy.mockImplementation((...values) => {
    const [bias, ...flats] = listMasters().reverse();
    if (bias && flats.length === 0) strikeAt(bias.file, 2, saveAll);
    return createOutput(...values);
  });
  await buildSets();
  spy.mockRestore();

  expect(usePlan.getState().failures).toEqual({});
  expect(listMasters().map((one) => [one.type, awaitsSaving(one)])).toEqual([
    ...times(7, () => ['flat', true]),
    ['bias', false],
  ]);
});

test('a reader waits while a file is saved over itself', async () => {
  const dark = await buildDark();
  await save(dark, { path: 'dark.fits' });
  const { bytes } = files.file('dark.fits');
  const source = await frameFileOf(dark.file).open();
  let reading;
  // As in a browser, whose dialog empties the file and so ends every read of it.
  jest.spyOn(files, 'save').mockImplementationOnce(async () => {
    files.remove('dark.fits');
    files.put('dark.fits', new Uint8Array(0));
    reading = Promise.all([
      source.read(0, 80),
      readWhole(frameFileOf(dark.file)),
    ]);
    await new Promise((next) => setTimeout(next, 20));
    return {
      displayName: 'dark.fits',
      location: files.put('dark.fits', bytes),
    };
  });
  await saveOutput(dark.file.id);

  const [first, { info }] = await reading;
  expect([first, info.combinedCount]).toEqual([bytes.slice(0, 80), 3]);
  await source.close();
  expect(files.file('dark.fits').openCount).toBe(0);
  expect(listMasters()[0].file.accessState).toBe('ok');
});

test('a reader of a master that another is saved over never gets the other’s pixels', async () => {
  const old = await buildDark();
  await save(old, { path: 'dark.fits' });
  const file = frameFileOf(listMasters()[0].file);
  const source = await file.open();
  await save(await buildDark(), { path: 'dark.fits' });

  const replaced = { phrase: { key: 'files.replaced' } };
  await expect(source.read(0, 80)).rejects.toMatchObject(replaced);
  await expect(file.open()).rejects.toMatchObject(replaced);
});

test('Save all passes over a master that Save has taken meanwhile', async () => {
  const masters = [await buildDark(), await buildDark()];
  await Promise.all([saveAll(masters), save(masters[1], { path: 'b.fits' })]);
  expect(listMasters().map(({ file }) => file.displayName)).toEqual([
    'b.fits',
    'dark.fits',
  ]);
  expect(files.userFiles()).toHaveLength(2);
});
