import AsyncStorage from '@react-native-async-storage/async-storage';
import { freshInstall } from '@testing/fresh-install';
import { files } from '@testing/memory-files';
import { putFrame } from '@testing/projects';

import { refreshSummaries } from '@/actions/files/checks';
import { registerFile } from '@/actions/files/files';
import { launch } from '@/actions/launch';
import { isResultOlder } from '@/actions/project/recipe';
import { i18n } from '@/i18n';
import { sayPhrase } from '@/i18n/phrase';

import { buildAllRecords } from '../build-all.store';
import { figuresRecords } from '../figures.store';
import { fileRecords } from '../files.store';
import { folderRecords } from '../folders.store';
import { judgingRecords } from '../judging.store';
import { masterRecords } from '../masters.store';
import { projectRecords } from '../project.store';
import { flushRecords, useStorageHealth } from '../record-storage';
import { settingsRecords } from '../settings.store';
import { viewRecords } from '../viewer.store';
// What users have stored. Never edit it: a new format gets a file of its own.
import format1 from './format-1.json';
// The labels that its projects can hold, each with the values stored for it.
import format1Labels from './format-1-labels.json';
// Each row as the list of its lines.
import format2 from './format-2.json';
import format3 from './format-3.json';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const STORES = {
  file: fileRecords,
  folder: folderRecords,
  view: viewRecords,
  judging: judgingRecords,
  master: masterRecords,
  project: projectRecords,
  settings: settingsRecords,
  figures: figuresRecords,
  night: buildAllRecords,
};

const launchWith = async (rows) => {
  await AsyncStorage.multiSet(
    Object.entries(rows).map(([key, row]) => [
      key,
      [row]
        .flat()
        .map((line) => JSON.stringify(line))
        .join('\n'),
    ]),
  );
  await launch();
};

beforeEach(freshInstall);

test('records of format 1 open whole', async () => {
  await launchWith(format1);

  expect(useStorageHealth.getState().unreadable).toBe(0);
  for (const [key, { record }] of Object.entries(format1)) {
    expect(STORES[key.split(':')[0]].find(record.id)).toMatchObject(record);
  }
  const say = (phrase) => sayPhrase(i18n.t, phrase);
  expect(say(projectRecords.find('failed000000').error)).toBe(
    'a.fits：文件不完整：缺少部分像素',
  );
  expect(
    say(projectRecords.find('6VVXmybu7ti2').result.skipped[0].reason),
  ).toContain('700×480');
});

test.each([
  [1, format1],
  [2, format2],
])('a result of format %d is not called older', async (_, rows) => {
  await launchWith(rows);
  const project = projectRecords.find('6VVXmybu7ti2');
  expect(project.result).not.toBeNull();
  expect(isResultOlder(project)).toBe(false);
});

test('what format 1 did not store leaves its records meaning what they did', async () => {
  await launchWith(format1);

  expect(fileRecords.find('9seEstDG26dy')).toMatchObject({
    rejected: false,
    folder: null,
    fingerprint: null,
    replaced: false,
    exportedTo: null,
    exportReplaced: false,
    info: { readoutMode: null, xTrans: false },
  });
  expect(viewRecords.find('9seEstDG26dy')).toMatchObject({
    curve: 'gamma',
    isBalanceAuto: false,
    centre: null,
  });
  expect(masterRecords.find('kciaXDJmUR7j')).toMatchObject({
    holdsBias: false,
    foundBiasFree: false,
  });
  expect(projectRecords.find('6VVXmybu7ti2')).toMatchObject({
    alignment: 'translation',
    lights: [{ choice: 'kept' }, { choice: 'kept' }, { included: false }],
    result: { exposureSec: null },
  });
  expect(settingsRecords.find('app')).toMatchObject({
    libraryOrder: 'opened',
  });
});

/** Stores every record again, and gives the lines of each row. */
const storeAgain = async () => {
  for (const store of Object.values(STORES)) store.put(store.all());
  await flushRecords();
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return Object.fromEntries(
    rows.map(([key, text]) => [
      key,
      text.split('\n').map((line) => JSON.parse(line)),
    ]),
  );
};

test('a record of format 1 is stored again as format 3, in its own row and whole', async () => {
  await launchWith(format1);
  expect(await storeAgain()).toMatchObject(
    Object.fromEntries(
      Object.entries(format1).map(([key, { record }]) => [
        key,
        [{ version: 3, record }],
      ]),
    ),
  );
});

test('records of format 2 open whole', async () => {
  await launchWith(format2);
  expect(useStorageHealth.getState().unreadable).toBe(0);
  for (const [key, lines] of Object.entries(format2))
    for (const { record } of lines)
      expect(STORES[key.split(':')[0]].find(record.id)).toMatchObject(record);
});

test('a row of format 2 that has only its folder’s name stands under that, unfollowed', async () => {
  await launchWith(format2);
  const [folder, ...others] = folderRecords.all();
  expect([folder.name, folder.reference, others]).toEqual(['M42', null, []]);
  expect(
    format2['file:9seEstDG26dy'].map(
      ({ record }) => fileRecords.find(record.id).folderId,
    ),
  ).toEqual([folder.id, null, null]);
});

/** The first line of a row of format 2, with `change` made to its record. */
const changed = (key, change) => {
  const [line] = format2[key];
  return {
    [key]: { ...line, record: { ...line.record, ...change(line.record) } },
  };
};

test('format 2’s default of not turning portrait frames gives way to the new one', async () => {
  await launchWith(changed('settings:app', () => ({ turnPortrait: false })));
  expect(settingsRecords.find('app')).toMatchObject({
    turnPortrait: true,
    curve: 'gamma',
    panelFolded: false,
  });
});

test.each([
  [false, 'gamma', true],
  [true, 'midtones', true],
  [true, 'gamma', false],
])(
  'a view of format 2 with isAuto %s and the %s curve is its file’s own: %s',
  async (isAuto, curve, isOwn) => {
    await launchWith({
      ...format2,
      ...changed('view:9seEstDG26dy', () => ({ isAuto, curve })),
    });
    expect(viewRecords.find('9seEstDG26dy').isOwn).toBe(isOwn);
  },
);

test('names that format 2 held garbled read as they now do from a header', async () => {
  const garbled = (text) => Buffer.from(text).toString('latin1');
  await launchWith({
    ...format2,
    ...changed('file:9seEstDG26dy', ({ info }) => ({
      info: { ...info, filter: garbled('Hα') },
    })),
    ...changed('figures:9seEstDG26dy', ({ figures }) => ({
      figures: { ...figures, target: garbled('猎户星云') },
    })),
  });
  expect(fileRecords.find('9seEstDG26dy').info.filter).toBe('Hα');
  expect(figuresRecords.find('9seEstDG26dy').figures).toMatchObject({
    target: '猎户星云',
    zones: null,
  });
});

// This fails for a field that the fixture lacks, which would be a new format.
test('records of format 3 open whole, and are exactly what the app stores', async () => {
  await launchWith(format3);
  expect(useStorageHealth.getState().unreadable).toBe(0);
  expect(Object.values(STORES).filter((store) => store.count() === 0)).toEqual(
    [],
  );
  expect(await storeAgain()).toEqual(format3);
});

test("a frame's fingerprint stays what records hold", async () => {
  await launch();
  const { fingerprint } = await registerFile(
    putFrame('a.fits', { 'DATE-OBS': '2026-08-12T21:00:00' }),
  );
  expect(fingerprint).toBe('1hiyaaa-ey5xv7');
});

test.each(['en', 'zh'])(
  'every label that format 1 can hold reads in %s with the values stored for it',
  (language) => {
    const broken = Object.entries(format1Labels).filter(([key, values]) => {
      const label = i18n.getResource(language, 'translation', key);
      const slots = label?.match?.(/(?<={{)\w+/g) ?? [];
      return (
        typeof label !== 'string' ||
        slots.some((slot) => !values.includes(slot))
      );
    });
    expect(broken).toEqual([]);
  },
);

/** The fixture's first light with its view, as format 1 would have read a new file. */
const oldRowsFor = (cards, info) => {
  const file = format1['file:9seEstDG26dy'];
  const record = {
    ...file.record,
    ...putFrame('old/a.fits', cards),
    patternByHand: 'GRBG',
    info: { ...file.record.info, width: 16, height: 12, ...info },
  };
  return {
    [`file:${record.id}`]: { ...file, record },
    [`view:${record.id}`]: format1[`view:${record.id}`],
  };
};
const DATED = { 'DATE-OBS': '2026-08-12T21:00:00' };

test.each([
  [
    'a temperature that went unread',
    { ...DATED, 'DET-TEMP': 28 },
    { ccdTempC: null },
    { ccdTempC: 28 },
  ],
  [
    "a live stack's total exposure",
    { EXPTIME: 600, SUBEXP: 10 },
    { dateObs: null, exposureSec: 600 },
    { exposureSec: 10, combinedCount: 60 },
  ],
])(
  'a launch repairs %s, and the settings stay',
  async (_what, cards, was, is) => {
    const refreshed = new Promise((resolve) => {
      const stop = fileRecords.watch(
        ([{ after }]) => after.fingerprint && (resolve(after) ?? stop()),
      );
    });
    await launchWith(oldRowsFor(cards, was));
    expect(await refreshed).toMatchObject({
      id: '9seEstDG26dy',
      info: is,
      patternByHand: 'GRBG',
      fingerprint: expect.any(String),
    });
    expect(viewRecords.find('9seEstDG26dy').wbG).toBe(1);
  },
);

test('a file of format 1 that moved before it was read again keeps its record', async () => {
  const rows = oldRowsFor(DATED, {});
  const moved = files.move('old/a.fits', 'new/a.fits');
  await launchWith(rows);
  await refreshSummaries();
  expect(await registerFile(moved)).toMatchObject({
    id: '9seEstDG26dy',
    patternByHand: 'GRBG',
  });
});
