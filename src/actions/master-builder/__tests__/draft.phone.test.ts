import { createCamera, times } from '@testing/calibration-sets';
import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { snapshot } from '@testing/killed-app';
import { MemoryFile } from '@testing/memory-file';
import { files } from '@testing/memory-files';

import { launch } from '@/actions/launch';
import { masterRecords } from '@/stores/masters.store';

import { buildDraft, saveMaster } from '../draft';
import { addFrames } from '../frames';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const camera = createCamera({ width: 96, height: 64, hotPixels: 12 });

const addBiases = async () => {
  files.queuePick(
    ...times(3, () => camera.bias()).map(({ name, bytes }) =>
      files.put(name, bytes),
    ),
  );
  await addFrames('files');
};

beforeEach(async () => {
  await freshInstall();
  await launch();
  await addBiases();
});

test('two taps on Build make one master', async () => {
  await Promise.all([buildDraft(), buildDraft()]);
  expect([masterRecords.all().length, files.ownFiles().length]).toEqual([1, 1]);
});

test('an app killed at any write of a build leaves nothing, and builds again', async () => {
  const relaunches = [];
  const { write } = MemoryFile.prototype;
  const spy = jest
    .spyOn(MemoryFile.prototype, 'write')
    .mockImplementation(async function (...values) {
      await write.apply(this, values);
      relaunches.push(await snapshot());
    });
  await buildDraft();
  spy.mockRestore();
  expect(relaunches.length).toBeGreaterThan(2);

  for (const relaunch of relaunches) {
    await freshInstall();
    await relaunch();
    expect([masterRecords.all(), files.ownFiles()]).toEqual([[], []]);
  }
  await addBiases();
  await buildDraft();
  expect(masterRecords.all()).toMatchObject([{ type: 'bias', sourceCount: 3 }]);
});

test('a master of any name is saved as one file, and keeps the name', async () => {
  const name = '../偏置 🔭 "a/b" 100%';
  await buildDraft();
  masterRecords.patch(masterRecords.all()[0].id, { name });
  files.queueSave();
  await saveMaster(masterRecords.all()[0], false);
  await launch();

  const saved = files
    .userFiles()
    .find(({ displayName }) => displayName.includes('偏置'));
  expect(saved.displayName).toMatch(/^[^/]*偏置 🔭 [^/]*100%\.fits$/);
  expect((await readWhole(files.file(saved))).info.combinedCount).toBe(3);
  expect(masterRecords.all()).toMatchObject([{ name }]);
});
