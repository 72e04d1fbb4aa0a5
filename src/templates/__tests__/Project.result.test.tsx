import { files } from '@testing/memory-files';
import {
  answerNext,
  putFrame,
  putMaster,
  putProject,
  putStarryProject,
} from '@testing/projects';
import { freshInstall, press, renderApp, see } from '@testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { shareFile } from '@/actions/files/outputs';
import { setRejected } from '@/actions/files/rejecting';
import { cancelJob } from '@/actions/jobs';
import { launch } from '@/actions/launch';
import { addLights } from '@/actions/project/lights';
import { addProject } from '@/actions/project/project';
import { saveResult } from '@/actions/project/results';
import { startStack } from '@/actions/project/stacking';
import { i18n } from '@/i18n';
import { freeMemory } from '@/services/memory.service';
import { fileRecords } from '@/stores/files.store';
import { useJobs } from '@/stores/jobs.store';
import { projectRecords } from '@/stores/project.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('@/services/memory.service', () => ({ freeMemory: jest.fn() }));

let id;
const project = () => projectRecords.find(id);

const putFolder = async (name, cards) => {
  id = addProject(name);
  projectRecords.patch(id, { alignment: 'none' });
  cards.forEach((own, n) =>
    putFrame(`night/${n}.fits`, { ...own, level: 1000 + n }),
  );
  files.queueFolderPick('night');
  await addLights(id, 'folder');
};

const stackAndSave = async (path?) => {
  await startStack(id);
  files.queueSave({ path });
  await saveResult(project());
  return fileRecords.find(project().result.fileRefId).displayName;
};

beforeEach(async () => {
  freeMemory.mockResolvedValue({ bytes: 1e9, estimated: false });
  await freshInstall();
  await launch();
});

test.each(['L', 'B'])(
  'of a folder’s targets the project’s own is ticked, and a tap takes the other, shot through %s',
  async (FILTER) => {
    await putFolder('M31', [
      ...Array(4).fill({ OBJECT: 'M 31', FILTER: 'L' }),
      ...Array(6).fill({ OBJECT: 'M45', FILTER }),
    ]);
    await renderApp(`/project/${id}`);
    await see('4 of 4');
    await press('M45', 'radio');
    await see('6 of 6');
    await press('Back');
    expect(await stackAndSave()).toBe(`M31_M45_${FILTER}.fits`);
  },
);

test.each([
  ['M31 2026', 'M31 2026_L.fits'],
  ['m31-L', 'm31-L.fits'],
  ['Tuesday', 'Tuesday_M3_L.fits'],
])('a project %s of M3 and M31 saves %s', async (name, saved) => {
  await putFolder(
    name,
    ['M3', 'M3', 'M3', 'M31', 'M31'].map((OBJECT) => ({ OBJECT, FILTER: 'L' })),
  );
  expect(await stackAndSave()).toBe(saved);
});

test('a filter brings its lights into view, and names the result', async () => {
  await putFolder(
    'M33',
    ['L', 'L', 'L', 'R', 'R'].map((FILTER) => ({ FILTER })),
  );
  expect(await stackAndSave()).toBe('M33_L.fits');
  await renderApp(`/project/${id}`);
  await press('R', 'radio');
  await see('2 of 2');
  expect(screen.getByRole('radio', { name: 'R' })).toBeChecked();
  await press('Include the good lights', 'checkbox');
  await press('Include the good lights', 'checkbox');
  await see('2 of 2');
  expect(screen.queryByText('0.fits')).toBeNull();
  await press('3 other lights');
  await see('2 of 5');
  await press('Back');
  expect(await stackAndSave()).toBe('M33_R.fits');
});

test.each([
  ['a new master', () => putMaster('flat', 'flat.fits')],
  ['a rejected light', () => setRejected(project().lights[0].fileRefId, true)],
])(
  '%s marks the result as older, and it says what made it',
  async (_, change) => {
    id = await putProject();
    await putMaster('dark', 'dark60.fits');
    await startStack(id);
    await change();
    await renderApp('/stacks');
    await see(/^3 lights stacked · Older result/);
    expect(screen.queryByText('Done')).toBeNull();
    await press('M 27');
    await see(/made with 3 lights · dark60 · No alignment · Sigma-clip κ 2.5$/);
    await press('Older result');
    await see('Older result · 3 lights stacked · 3 min');
  },
);

test('a save, a launch and a spare bias leave it done, and its row counts what was stacked', async () => {
  id = await putProject('M 27', 4);
  setRejected(project().lights[0].fileRefId, true);
  await putMaster('dark', 'dark.fits');
  await stackAndSave();
  await putMaster('bias', 'bias.fits');
  await renderApp('/stacks');
  await see(/^3 lights stacked · \d/);
  await see('Done');
});

test.each([
  [
    'another project',
    async () => {
      id = await putProject('M 57', 2);
      await stackAndSave('M 27.fits');
    },
  ],
  ['another program', () => putFrame('M 27.fits')],
])(
  'a result that %s has replaced is neither saved nor shared',
  async (_, replace) => {
    id = await putProject();
    await stackAndSave();
    const first = project();
    await replace();
    const refusal = { phrase: { key: 'files.replaced' } };
    files.queueSave({ path: 'again.fits' });
    await expect(saveResult(first)).rejects.toMatchObject(refusal);
    await expect(shareFile(first.result.fileRefId)).rejects.toMatchObject(
      refusal,
    );
    expect(files.shared).toEqual([]);
  },
);

test('two taps on the heading’s box lead back to the good lights', async () => {
  await renderApp(`/project/${await putStarryProject(5, [0])}`);
  await see('4 of 5');
  await press(i18n.t('projects.lights.all'), 'checkbox');
  await see('0 of 5');
  await press(i18n.t('projects.lights.all'), 'checkbox');
  expect(screen.getByText('4 of 5')).toBeOnTheScreen();
});

test('a stack that fails out of view says so', async () => {
  id = await putProject();
  await renderApp('/settings');
  files.diskBytes = 100;
  await act(() => startStack(id));
  expect(
    screen.getByText(/^M 27 was not stacked\. Not enough storage/),
  ).toBeOnTheScreen();
});

test('a refused κ changes nothing', async () => {
  id = await putProject();
  await startStack(id);
  await renderApp(`/project/${id}`);
  const before = project();
  const kappa = screen.getByLabelText(i18n.t('common.method.kappa'));
  for (const text of ['4', '4.5', '4.5.'])
    await act(async () => fireEvent.changeText(kappa, text));
  expect(project()).toEqual(before);
});

test('“Use mean” changes nothing if the next question or the run is cancelled', async () => {
  id = await putProject();
  await startStack(id);
  const before = project();
  freeMemory.mockResolvedValue({ bytes: 1000, estimated: false });
  void answerNext('mean').then(() => answerNext(null));
  await startStack(id);
  expect(project()).toEqual(before);

  void answerNext('mean').then(() => answerNext('lose'));
  const stop = useJobs.subscribe(() => cancelJob(id));
  await startStack(id);
  stop();
  expect(project()).toMatchObject({ status: 'draft', combine: 'sigma' });
});
