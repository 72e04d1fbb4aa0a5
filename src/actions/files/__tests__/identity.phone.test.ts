import AsyncStorage from '@react-native-async-storage/async-storage';
import { memoryFits } from '@testing/frames';
import { Phone } from '@testing/phone/phone';
import { Platform } from 'react-native';

import { createJob } from '@/imaging/job';

// One file has one record, over the phone's real file service and across launches.

const isIos = Platform.OS === 'ios';

/** Frames differ only in their pixels, unless cards are given. */
const frame = (seed, cards = {}) =>
  memoryFits(
    { width: 8, height: 6 },
    Array.from({ length: 48 }, (_, i) => 1000 + ((i * seed) % 97)),
    { cards: { EXPTIME: 60, ...cards } },
  ).bytes;
const dark = (seed, count) =>
  frame(seed, { IMAGETYP: 'Dark', NCOMBINE: count });

let phone: Phone;
let app;

const relaunch = async () => {
  await app?.flushRecords();
  phone.relaunch();
  jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
  jest.doMock('expo-router', () => ({}));
  app = Object.assign(
    {},
    ...[
      require('../checks'),
      require('../files'),
      require('../sources'),
      require('@/actions/launch'),
      require('@/actions/masters/masters'),
      require('../outputs'),
      require('@/actions/project/project'),
      require('../rejecting'),
      require('../relink'),
      require('@/fits/frame'),
      require('@/stores/files.store'),
      require('@/stores/jobs.store'),
      require('@/stores/masters.store'),
      require('@/stores/project.store'),
      require('@/stores/question.store'),
      require('@/stores/record-storage'),
      require('@/stores/viewer.store'),
    ],
  );
  await app.launch();
};

let clock = 0;
const open = async (path, bytes?) => {
  if (bytes) phone.put(path, bytes);
  phone.queuePick(path);
  const [{ id }] = (await app.chooseFrames('files', null)).records;
  app.fileRecords.patch(id, {
    lastOpenedAt: new Date(1e12 + ++clock).toISOString(),
  });
  return id;
};
const addFolder = async (path) => {
  phone.queueFolderPick(path);
  return (await app.chooseFrames('folder', null)).records.map(({ id }) => id);
};
const projectOf = (ids, fields = {}) => {
  const id = app.addProject('M 31');
  const lights = ids.map((fileRefId) => ({ fileRefId, included: true }));
  app.projectRecords.patch(id, { lights, ...fields });
  return id;
};
const write = async (bytes) =>
  (
    await app.writeOutput('out', 'temporary', createJob(), (sink) =>
      sink.write(0, bytes),
    )
  ).record;
const saveAs = (id, path) => {
  phone.queueSave(path);
  return app.saveOutput(id);
};
const relinkTo = (id, path) => {
  const stop = app.useQuestion.subscribe(({ question }) =>
    question?.answer('yes'),
  );
  phone.queuePick(path);
  return app.relinkFile(id).finally(stop);
};
const relinkFolder = (path) => {
  phone.queueFolderPick(path);
  return app.relinkFolder();
};

const adjust = (id, gamma) => {
  app.amendView(id, { gamma, isAuto: false });
  app.fileRecords.patch(id, { patternByHand: 'BGGR' });
  app.setRejected(id, true);
};
const settingsOf = (id) => {
  const { patternByHand, rejected } = app.fileRecords.find(id);
  return [app.viewRecords.find(id)?.gamma, patternByHand, rejected];
};
const adjusted = (gamma) => [gamma, 'BGGR', true];
const UNTOUCHED = [undefined, null, false];

const library = () =>
  app.fileRecords.all().filter(({ lastOpenedAt }) => lastOpenedAt);
const accessWhenSeen = async (id) => {
  await app.checkAccess(id);
  return app.accessOf(app.fileRecords.find(id));
};

const SIX = [1, 2, 3, 4, 5, 6];
const putSix = (folder) =>
  SIX.forEach((n) => phone.put(`${folder}/${n}.fits`, frame(n)));
const moveSix = (from, to) =>
  SIX.forEach((n) => phone.move(`${from}/${n}.fits`, `${to}/${n}.fits`));

beforeEach(async () => {
  await app?.flushRecords();
  await AsyncStorage.clear();
  phone = new Phone();
  await relaunch();
});

test('a moved folder that is added again gives the same six records', async () => {
  putSix('old');
  const ids = await addFolder('old');
  projectOf(ids);
  moveSix('old', 'new/lights');
  await relaunch();

  expect(await addFolder('new')).toEqual(ids);
  expect(app.fileRecords.all().map(({ folder }) => folder)).toEqual(
    SIX.map(() => 'new/lights'),
  );
});

test('a project that holds each light twice has six after Relink folder', async () => {
  putSix('old');
  putSix('new');
  const ids = await addFolder('old');
  const project = projectOf([...ids, ...(await addFolder('new'))]);
  SIX.forEach((n) => phone.remove(`old/${n}.fits`));
  const counts = [];
  app.useJobs.subscribe(
    ({ queue: [job] }) => job && counts.push(job.status.total),
  );
  await relinkFolder('new');
  await relaunch();

  expect(
    app.projectRecords.find(project).lights.map(({ fileRefId }) => fileRefId),
  ).toEqual(ids);
  expect(app.fileRecords.count()).toBe(6);
  expect(await accessWhenSeen(ids[5])).toBe('ok');
  expect(counts).toContain(6);
});

test('a file opened from its new place, under a new name, keeps its row and settings', async () => {
  const id = await open('a.fits', frame(1));
  adjust(id, 2);
  phone.move('a.fits', 'sorted/b.fits');
  await relaunch();

  expect(await open('sorted/b.fits')).toBe(id);
  expect(library()).toMatchObject([{ displayName: 'b.fits' }]);
  expect(settingsOf(id)).toEqual(adjusted(2));
});

test('a copy stays a second file, until the first is relinked to it and takes the newer settings', async () => {
  const first = await open('a.fits', frame(1));
  adjust(first, 2);
  const second = await open('backup/a.fits', frame(1));
  expect(library()).toHaveLength(2);
  expect(settingsOf(second)).toEqual(UNTOUCHED);

  adjust(second, 3);
  const project = projectOf([second]);
  phone.remove('a.fits');
  await relinkTo(first, 'backup/a.fits');
  await relaunch();
  expect(library()).toMatchObject([{ id: first }]);
  expect(settingsOf(first)).toEqual(adjusted(3));
  expect(app.projectRecords.find(project).lights).toMatchObject([
    { fileRefId: first },
  ]);
});

test.each([
  [undefined, UNTOUCHED],
  [3, adjusted(3)],
])(
  "a relink to another listed frame takes that frame's own settings (gamma %p)",
  async (gamma, expected) => {
    const lost = await open('a.fits', frame(1));
    const other = await open('b.fits', frame(2));
    if (gamma) adjust(other, gamma);
    adjust(lost, 2);
    phone.remove('a.fits');
    await relinkTo(lost, 'b.fits');

    expect(library()).toMatchObject([{ id: lost, displayName: 'b.fits' }]);
    expect(settingsOf(lost)).toEqual(expected);
  },
);

test('a file overwritten by another frame is read without the old pattern and stretch', async () => {
  const id = await open('a.fits', frame(1));
  adjust(id, 2);
  const file = app.frameFileOf(app.fileRecords.find(id));
  phone.put('a.fits', frame(2));

  expect((await app.inspectFrame(file)).info.colourFormat).toBe('mono');
  expect(settingsOf(id)).toEqual(UNTOUCHED);
  expect(library()).toMatchObject([{ id, accessState: 'ok' }]);
});

test('a header that a plate solver has lengthened is still the same frame', async () => {
  const id = await open('a.fits', frame(1));
  adjust(id, 2);
  const solved = Object.fromEntries(
    Array.from({ length: 40 }, (_, n) => [`A_${n}`, n]),
  );
  phone.put('a.fits', frame(1, { ...solved, FILTER: 'Ha' }));
  await app.checkAccess(id);

  expect(settingsOf(id)).toEqual(adjusted(2));
  expect(app.fileRecords.find(id).info.filter).toBe('Ha');
});

test('settings follow frames that are renumbered', async () => {
  putSix('night');
  const ids = await addFolder('night');
  adjust(ids[1], 2);
  phone.remove('night/1.fits');
  SIX.slice(1).forEach((n) =>
    phone.move(`night/${n}.fits`, `night/${n - 1}.fits`),
  );

  expect(await addFolder('night')).toEqual(ids.slice(1));
  expect(app.fileRecords.find(ids[1]).displayName).toBe('1.fits');
  expect(settingsOf(ids[1])).toEqual(adjusted(2));
});

test.each(['picked', 'built'])(
  'a master saved over a %s one takes its row and its slot',
  async (how) => {
    const fileId =
      how === 'picked'
        ? await open('dark.fits', dark(1, 5))
        : (await write(dark(1, 5))).id;
    const old = app.addMaster(app.fileRecords.find(fileId), 'dark');
    if (how === 'built') await saveAs(fileId, 'dark.fits');
    const project = projectOf([], { chosenMasters: { dark: old } });

    const built = await write(dark(2, 9));
    const id = app.addMaster(built, 'dark');
    await saveAs(built.id, 'dark.fits');
    await relaunch();
    expect(app.masterRecords.all()).toMatchObject([{ id, sourceCount: 9 }]);
    expect(app.projectRecords.find(project).chosenMasters).toEqual({
      dark: id,
    });
    expect(await accessWhenSeen(built.id)).toBe('ok');
  },
);

test.each([
  ['a raw light', frame(2)],
  ['a text file', new TextEncoder().encode('not a frame at all')],
])(
  "a master's file replaced by %s is marked and refused, until it is back",
  async (_what, bytes) => {
    const id = await open('dark.fits', dark(1, 5));
    app.addMaster(app.fileRecords.find(id), 'dark');
    phone.put('dark.fits', bytes);
    await relaunch();

    const record = app.fileRecords.find(id);
    await expect(app.inspectFrame(app.frameFileOf(record))).rejects.toThrow();
    expect(app.accessOf(app.fileRecords.find(id))).toBe('replaced');
    expect(library()).toHaveLength(1);
    expect(phone.system.openHandles).toBe(0);

    phone.put('dark.fits', dark(1, 5));
    expect(await accessWhenSeen(id)).toBe('ok');
    expect(library()).toMatchObject([{ id }]);
  },
);

test("one project's stack saved over another's is never shown as the first's", async () => {
  const [first, second] = [await write(frame(1)), await write(frame(2))];
  for (const { id } of [first, second]) {
    projectOf([], { result: { fileRefId: id, stacked: 2, skipped: [] } });
    await saveAs(id, 'stack.fits');
  }
  await relaunch();

  // iOS gives no access to a saved file, so the app still has the first picture, now the only copy.
  const record = app.fileRecords.find(first.id);
  expect([app.accessOf(record), app.isUnsaved(record)]).toEqual(
    isIos ? ['ok', true] : ['replaced', false],
  );
  expect(await accessWhenSeen(second.id)).toBe('ok');
  expect(app.isUnsaved(app.fileRecords.find(second.id))).toBe(false);
});

test('a result that the system has cleared says so, and a new output does not take its record', async () => {
  const { id } = await write(frame(1));
  projectOf([], { result: { fileRefId: id, stacked: 2, skipped: [] } });
  phone.clearTemporary();
  await relaunch();

  expect(await accessWhenSeen(id)).toBe('cleared');
  expect((await write(frame(1))).id).not.toBe(id);
});
