import AsyncStorage from '@react-native-async-storage/async-storage';
import { freshInstall } from '@testing/fresh-install';
import { capStore, storedBytes, uncapStore } from '@testing/full-store';
import { files } from '@testing/memory-files';
import { putFrame } from '@testing/projects';

import { registerFile, registerFiles } from '@/actions/files/files';
import { forgetFiles } from '@/actions/files/housekeeping';
import { launch } from '@/actions/launch';
import { addProject } from '@/actions/project/project';

import { figuresRecords } from '../figures.store';
import { fileRecords } from '../files.store';
import { projectRecords } from '../project.store';
import { flushRecords, useStorageHealth } from '../record-storage';
import { amendView } from '../viewer.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const TREE =
  'content://com.android.externalstorage.documents/tree/1234-ABCD%3AAutorun%2FLight';

let model;

/** Records as long as an ASIAIR's files give on Android. */
const night = (name, count, lastOpenedAt = '2026-08-12T21:00:00.000Z') =>
  Array.from({ length: count }, (_, n) => {
    const displayName = `Light_NGC7000_300.0s_Bin1_2600MC_gain100_20260812-210000_-10.0C_${n}.fit`;
    return {
      ...model,
      id: `${name}${n}`.padEnd(12, '-'),
      displayName,
      uri: `${TREE}/document/1234-ABCD%3AAutorun%2FLight%2F${name}%2F${displayName}`,
      bookmark: TREE,
      folder: `Light/${name}`,
      lastOpenedAt,
    };
  });

const projectOf = (records) => {
  const id = addProject('NGC 7000');
  const lights = records.map(({ id }) => ({ fileRefId: id, included: true }));
  fileRecords.put(records);
  projectRecords.patch(id, { lights });
  return id;
};
const isFailing = async () => {
  await flushRecords();
  return useStorageHealth.getState().saveFailed;
};

beforeEach(async () => {
  uncapStore();
  await freshInstall();
  await launch();
  model = await registerFile(
    putFrame('model.fits', {
      'CCD-TEMP': -10.203084036736,
      FILTER: 'L-eXtreme',
      INSTRUME: 'ZWO ASI2600MC Pro',
      'DATE-OBS': '2026-08-12T21:00:00.123456',
    }),
  );
  await forgetFiles([model.id]);
});

test('100,000 files open again, a change writes one short row, and one more file is refused unread', async () => {
  fileRecords.put(night('a', 100_000));
  await flushRecords();
  await launch();
  expect(fileRecords.count()).toBe(100_000);

  AsyncStorage.multiSet.mockClear();
  fileRecords.patch('a77777------', { rejected: true });
  await flushRecords();
  const written = AsyncStorage.multiSet.mock.calls.flat(2);
  expect(written).toHaveLength(1);
  expect(written[0][1].length).toBeLessThan(100_000);

  const extra = putFrame('extra.fits');
  const opened = jest.spyOn(files, 'open');
  await expect(registerFiles([extra])).rejects.toMatchObject({
    phrase: { key: 'files.tooMany', values: { limit: 100_000 } },
  });
  expect(opened).not.toHaveBeenCalled();
  fileRecords.patch('a1----------', { lastOpenedAt: null });
  expect((await registerFiles([extra])).records).toHaveLength(1);
});

test("100,000 lights with all that is kept of them would take half of Android's 512 MB", async () => {
  const records = night('a', 1000);
  projectOf(records);
  for (const { id, fingerprint } of records) {
    const third = 1 / 3;
    amendView(id, {
      black: third,
      highlight: third,
      gamma: third,
      wbR: third,
      wbB: third,
    });
    figuresRecords.put({
      id,
      fingerprint,
      patternByHand: null,
      figures: {
        count: 1000,
        hfr: 2.34,
        elongation: 1.23,
        sky: 1234.56,
        noise: 12.3,
        fingerprint,
        pattern: 'x'.repeat(384),
        target: 'NGC 7000',
      },
    });
  }
  await flushRecords();
  expect(100 * storedBytes()).toBeLessThan(256 * 2 ** 20);
});

test.each([
  [
    'deleting a project',
    null,
    async (project, old) => {
      projectRecords.remove(project);
      await forgetFiles(old.map(({ id }) => id));
    },
  ],
  [
    'removing Library rows',
    undefined,
    async (_project, old) => {
      fileRecords.put(old.map((record) => ({ ...record, lastOpenedAt: null })));
      await new Promise((resolve) => setTimeout(resolve));
    },
  ],
])(
  'a full store recovers by %s, with the records that it had refused',
  async (_how, listed, makeRoom) => {
    const old = night('old', 300, listed);
    const project = listed === null ? projectOf(old) : fileRecords.put(old);
    await flushRecords();
    capStore(storedBytes() + 1000);
    const tonight = projectOf(night('new', 200, null));
    expect(await isFailing()).toBe(true);

    await makeRoom(project, old);
    expect(await isFailing()).toBe(false);
    await launch();
    expect(projectRecords.all()).toMatchObject([{ id: tonight }]);
    expect(fileRecords.count()).toBe(200);
  },
);

test('a full store keeps the files of a project as it is stored', async () => {
  const old = night('old', 3, null);
  const project = projectOf(old);
  await flushRecords();
  capStore(storedBytes());
  projectRecords.patch(project, { lights: [], name: 'x'.repeat(1000) });
  await forgetFiles();

  await launch();
  expect(projectRecords.find(project).lights).toHaveLength(3);
  expect(fileRecords.count()).toBe(3);
});
