import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { snapshot } from '@testing/killed-app';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { FLAT_SECONDS, monoNight, speckOf } from '@testing/mono-night';

import { frameFileOf, registerFiles } from '@/actions/files/files';
import { setRejected } from '@/actions/files/rejecting';
import { cancelJob } from '@/actions/jobs';
import { launch } from '@/actions/launch';
import { awaitsSaving, saveMasters } from '@/actions/masters/saving';
import { findText } from '@/fits/cards';
import { Fault } from '@/fits/fault';
import { BUILD_ALL, buildAllRecords, usePlan } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { jobOf, useJobs } from '@/stores/jobs.store';
import { isTicked, useBuilder } from '@/stores/master-builder.store';
import { listMasters, masterRecords } from '@/stores/masters.store';

import { buildSets } from '../building';
import { chooseFolder } from '../choose-folder';
import {
  changeFrames,
  checkFolder,
  dropFinishedPlan,
  relinkPlan,
} from '../folder';
import { leaveSet, openInBuilder } from '../open-set';
import { changeSet, listSets } from '../sets';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const NIGHT_FILES = monoNight();

const plan = async () => {
  files.queueFolderPick('M 33');
  await chooseFolder();
  while (jobOf(BUILD_ALL)) await new Promise((next) => setTimeout(next, 5));
};
const setNamed = (part) =>
  listSets().find(({ planned }) => planned.name.includes(part));
const toBuild = () =>
  listSets()
    .filter(({ ticked }) => ticked)
    .map(({ planned }) => planned.name);
const built = () => masterRecords.all().map(({ name }) => name);
const failures = () =>
  Object.fromEntries(
    listSets().flatMap(({ key, planned }) => {
      const failure = usePlan.getState().failures[key];
      return failure
        ? [[planned.name.split('_').slice(1, 3).join(' '), say(failure)]]
        : [];
    }),
  );
const read = (part) => readWhole(frameFileOf(setNamed(part).master.file));

/** Builds the plan, with `strike` awaited as the master numbered `at` is begun. */
const buildStruck = async (at, strike) => {
  const createOutput = files.createOutput.bind(files);
  let begun = 0;
  const spy = jest
    .spyOn(files, 'createOutput')
    .mockImplementation(async (...values) => {
      if (++begun === at) await strike();
      return createOutput(...values);
    });
  await buildSets();
  spy.mockRestore();
};

beforeEach(async () => {
  await freshInstall();
  await launch();
  NIGHT_FILES.forEach((bytes, path) => files.put(path, bytes));
});

test('a night is built in order, each flat with its own dust and its own dark-flat off', async () => {
  await plan();
  await Promise.all([buildSets(), buildSets()]);

  expect(built().map((name) => name.split('_').slice(1, 3).join(' '))).toEqual([
    'bias gain100',
    ...[1, 2, 4, 6, 60, 300].map((seconds) => `dark ${seconds}s`),
    ...Object.keys(FLAT_SECONDS).map((filter) => `flat ${filter}`),
  ]);
  expect(setNamed('dark_300s').master.sourceCount).toBe(4);
  for (const [filter, seconds] of Object.entries(FLAT_SECONDS)) {
    const { cards, planes } = await read(`flat_${filter}_`);
    expect(findText(cards, filter === 'L' ? 'CALIBIAS' : 'CALIBDRK')).toMatch(
      filter === 'L' ? 'master_bias' : `master_dark_${seconds}s`,
    );
    const [x, y] = speckOf(filter);
    const at = (down) =>
      planes[0][96 * Math.round(64 * down) + Math.round(96 * x)];
    expect(at(y) / at(1 - y)).toBeLessThan(0.95);
  }
});

test('one dialog saves them all, replacing no file, and the frames are let go', async () => {
  const theirs = new Uint8Array([1, 2, 3]);
  files.put('masters/master_bias_gain100_-10C_2026-09-14.fits', theirs);
  await plan();
  await buildSets();
  expect(await saveMasters(listMasters())).toBe(false);
  files.queueFolderPick('masters');
  await saveMasters(listMasters());
  await dropFinishedPlan();

  expect(
    files.file('masters/master_bias_gain100_-10C_2026-09-14.fits').bytes,
  ).toEqual(theirs);
  expect(listMasters().at(-1).file.displayName).toBe(
    'master_bias_gain100_-10C_2026-09-14_2.fits',
  );
  expect(fileRecords.all().map(({ uri }) => uri)).toEqual(
    Array(14).fill(expect.stringContaining('/masters/')),
  );
  expect(files.ownFiles()).toEqual([]);

  await plan();
  expect(toBuild()).toEqual([]);
});

test('a master that cannot be saved stops no other, and is named', async () => {
  await plan();
  await buildSets();
  const masters = listMasters();
  files.remove(setNamed('dark_60s').master.file);
  files.queueFolderPick('masters');
  const fault = await saveMasters(masters).catch((error) => error);
  expect(say(fault.phrase)).toMatch(
    /^1 of 14 could not be saved. master_dark_60s/,
  );
  expect(files.userFiles()).toHaveLength(NIGHT_FILES.size + 13);
});

test('a set that fails stops no other, and builds at the next try', async () => {
  await plan();
  await buildStruck(6, () => Promise.reject(new Fault('disk-full')));
  expect(failures()).toEqual({
    'dark 60s': expect.stringMatching('Not enough storage'),
  });
  expect(built()).toHaveLength(13);
  await buildSets();
  expect([built().length, failures(), files.ownFiles().length]).toEqual([
    14,
    {},
    14,
  ]);
});

test('a flat whose dark-flat fails takes the bias, and none is left with its bias in', async () => {
  await plan();
  await buildStruck(5, () => Promise.reject(new Fault('io')));
  expect(setNamed('flat_SII').subtraction.planned.type).toBe('bias');
  expect(findText((await read('flat_SII')).cards, 'CALIBIAS')).toMatch(
    'master_bias',
  );

  masterRecords.remove(masterRecords.all().map(({ id }) => id));
  await buildStruck(1, () => Promise.reject(new Fault('io')));
  expect(Object.keys(failures())).toEqual(['bias gain100', 'flat L']);
});

test('frames that move in mid-run are relinked by their folder', async () => {
  await plan();
  await buildStruck(8, () => {
    for (const path of NIGHT_FILES.keys())
      if (path.includes('/FLAT/'))
        files.move(path, path.replace('M 33', 'card'));
  });
  expect(built()).toHaveLength(7);
  files.queueFolderPick('card');
  await relinkPlan();
  expect([toBuild().length, failures()]).toEqual([7, {}]);
  await buildSets();
  expect(built()).toHaveLength(14);
});

test('a night whose card is out of the reader is not forgotten', async () => {
  await plan();
  for (const path of NIGHT_FILES.keys()) files.remove(path);
  await checkFolder();
  await dropFinishedPlan();
  expect([toBuild(), buildAllRecords.find(BUILD_ALL).toBuild]).toEqual([
    [],
    14,
  ]);
});

test('a cancel keeps the finished masters, and Build takes up the rest', async () => {
  await plan();
  await buildStruck(4, () => cancelJob(BUILD_ALL));
  expect([built().length, files.ownFiles().length, toBuild().length]).toEqual([
    3, 3, 11,
  ]);
  expect([failures(), useJobs.getState().failures]).toEqual([{}, {}]);
  await buildSets();
  expect(built()).toHaveLength(14);
});

test.each([1, 5, 13])(
  'an app killed at master %i takes up the night as it was left, with no dialog',
  async (at) => {
    await plan();
    changeSet(setNamed('dark_60s').key, { ticked: false });
    changeSet(setNamed('flat_SII').key, { method: 'mean' });
    const wanted = toBuild();
    let relaunch;
    await buildStruck(at, async () => {
      relaunch = await snapshot();
      cancelJob(BUILD_ALL);
    });
    await relaunch();

    expect(listMasters().filter(awaitsSaving)).toHaveLength(at - 1);
    expect(buildAllRecords.find(BUILD_ALL)).toMatchObject({
      name: 'M 33',
      toBuild: 14 - at,
    });
    await checkFolder();
    await buildSets();
    expect(built().sort()).toEqual(wanted.sort());
    expect(findText((await read('flat_SII')).cards, 'STACKMTH')).toMatch(
      /mean/i,
    );
  },
);

test('a frame rejected in the Library is left out', async () => {
  const { records } = await registerFiles(files.userFiles().slice(0, 1));
  setRejected(records[0].id, true);
  await plan();
  await buildSets(setNamed('flat_L').key);
  expect(masterRecords.all()).toMatchObject([
    { type: 'bias', sourceCount: 3 },
    { type: 'flat', sourceCount: 4 },
  ]);
});

test('the Library’s word reaches a plan and a draft that are already made', async () => {
  await plan();
  const bias = () => setNamed('bias');
  const drafted = () => useBuilder.getState().frames.map(isTicked);
  const [first, second] = bias().planned.files.map(({ record }) => record.id);
  changeFrames(new Map([[first, { ticked: true }]]));
  setRejected(first, true);
  expect(bias().kept).toHaveLength(3);

  await openInBuilder(bias());
  expect(drafted()).toEqual([false, true, true, true]);
  setRejected(second, true);
  expect(drafted()).toEqual([false, false, true, true]);
  await leaveSet();
  expect(bias().kept).toHaveLength(2);

  setRejected(first, false);
  await buildSets(bias().key);
  expect(masterRecords.all()).toMatchObject([{ sourceCount: 3 }]);
});
