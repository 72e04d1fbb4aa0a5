import { memoryFits } from '@testing/frames';
import { createNight } from '@testing/lights';
import { files } from '@testing/memory-files';
import { createRig } from '@testing/nights';
import {
  answerNext,
  putFiles,
  putFrame,
  putMaster,
  putMasterFile,
  putProject,
  putStarryProject,
} from '@testing/projects';
import { freshInstall, renderApp } from '@testing/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { registerFile } from '@/actions/files/files';
import { launch } from '@/actions/launch';
import { addMaster } from '@/actions/masters/masters';
import { removeMaster } from '@/actions/masters/remove';
import { addLights } from '@/actions/project/lights';
import { addProject } from '@/actions/project/project';
import { chooseForSlot } from '@/actions/project/slots';
import { changeSettings } from '@/actions/settings';
import { i18n } from '@/i18n';
import { masterRecords } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => {}),
}));

const see = (words) => screen.findByText(words);
const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
};
const enterName = async (name) => {
  fireEvent.changeText(await screen.findByLabelText('Name'), name);
  await press('Done');
};

beforeEach(async () => {
  await freshInstall();
  await launch();
});

test('a project is created, renamed and deleted under any name, and its files stay', async () => {
  const name = `猎户座 🌌 "M42"/it's 100% {{name}} $t(common.save)`;
  changeSettings({ defaultKappa: 3 });
  await renderApp('/stacks');
  await see('Create a stack project');
  await press('New project');
  await enterName('First');
  files.queuePick(putFrame('a.fits'), putFrame('b.fits', { level: 1001 }));
  await press('Add files');
  await see('Rotation · Sigma-clip κ 3');
  expect(screen.getAllByText(/16×12/)).toHaveLength(1);
  expect(screen.getAllByHintText(/16×12 · 60 s/)).toHaveLength(2);

  await press('Rename');
  await enterName(name);
  await press('Back');
  await see(/^2 lights · /);
  await press(`Delete ${name}`);
  await see(`Delete ${name}?`);
  await press('Delete');
  await see('Create a stack project');
  expect(files.userFiles()).toHaveLength(2);
});

test('colour lights with no pattern card are pointed out before Start', async () => {
  const shape = { width: 96, height: 64 };
  const night = createNight({ ...shape, pattern: 'RGGB' }, { stars: 5 });
  const id = addProject('M 31');
  files.queuePick(
    ...['a.fits', 'b.fits'].map((name) =>
      files.put(name, memoryFits(shape, night.counts()).bytes),
    ),
  );
  await addLights(id, 'files');
  await renderApp(`/project/${id}`);
  expect(await see(/state no Bayer pattern/)).toBeTruthy();
});

test('a master that comes later fills its slot, and another can be chosen', async () => {
  await renderApp(`/project/${await putProject()}`);
  await see('Shoot with 60 s · gain 100');
  await act(async () => {
    await putMaster('dark', 'right.fits');
    await putMaster('dark', 'long.fits', { EXPTIME: 120 });
    await putMaster('bias', 'bias.fits');
  });
  await see('light − dark · the bias is not needed');
  // These frames have no hot pixels to know a dark by.
  expect(screen.getByHintText(/^right · Headers match/)).toBeTruthy();

  await press('Master dark');
  await press('long');
  await see(
    'The dark differs from the lights: Exposure 120 s, lights are 60 s',
  );
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a slot says how many masters are close, and that its own was removed', async () => {
  await putMaster('dark', 'short.fits', { EXPTIME: 2 });
  await putMaster('dark', 'loud.fits', { GAIN: 300 });
  await putMaster('dark', 'narrow.fits', { width: 8 });
  const flat = await putMaster('flat', 'panel.fits');
  await renderApp(`/project/${await putProject()}`);
  await see('2 are close');
  await see('The dark loud is not used. Gain 300, lights are 100');
  void answerNext('yes');
  await act(() => removeMaster(masterRecords.find(flat)));
  await see('panel was removed');
});

test('two nights take a flat each, which the slot and the preview show', async () => {
  const rig = createRig({ width: 256, height: 192 });
  const id = addProject('M 31');
  await putMasterFile(rig.dark('dark.fits'));
  for (const n of [0, 1]) {
    const shot = { night: 9 * n, motes: [n] };
    await putMasterFile(rig.flat(`flat${n}.fits`, shot));
    files.queuePick(
      ...putFiles(
        ['a', 'b'].map((name) => rig.light(`${name}${n}.fits`, shot)),
      ),
    );
    await addLights(id, 'files');
  }
  files.slow('flat1.fits', 30);
  await renderApp(`/project/${id}`);
  await see('2 flats, by night');
  expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  await see('(light − dark) / flat');
  expect(screen.getAllByText('Matches · auto')).toHaveLength(2);

  await press('Master flat');
  await see(/^2026-10-21.+2.lights$/);
  expect(screen.getAllByText('It evens out the lights')).toHaveLength(2);
  await press('Close');
  await press('Preview calibration');
  await press('Next night or setting');
  await screen.findByLabelText('a1.fits, calibrated');
  await see('flat1');
});

test('a Seestar’s lights are not told to shoot darks and flats', async () => {
  const id = await putProject('M 27', 2, { INSTRUME: 'Seestar S50' });
  await renderApp(`/project/${id}`);
  await see('No calibration');
  expect(screen.getAllByText(/already calibrated/)).toHaveLength(3);
  await press('Master dark');
  expect(screen.queryByText(/Shoot/)).toBeNull();
});

test('a flat that is said to hold its bias asks for one, and then loses it', async () => {
  await putMaster('dark', 'dark.fits');
  await putMaster('flat', 'raw.fits', { level: 5000 });
  await renderApp(`/project/${await putProject()}`);
  await press('Master flat');
  await press('This flat still holds its bias', 'checkbox');
  await press('Close');
  await see('This flat still holds its bias – choose a master bias as well');
  await act(() => putMaster('bias', 'bias.fits'));
  await see('(light − dark) / (flat − bias)');
});

test('before Start, the dark is held against the pixels of every light', async () => {
  const night = createNight();
  const id = await putStarryProject(3, [], night);
  const warmer = night
    .counts()
    .map((value, i) => value + 60 * night.sensor.darkCurrent[i]);
  files.queuePick(
    files.put(
      'warm.fits',
      memoryFits(night.sensor, warmer, { cards: { EXPTIME: 60, GAIN: 100 } })
        .bytes,
    ),
  );
  await addLights(id, 'files');
  const dark = await registerFile(files.put('dark.fits', night.dark().bytes));
  chooseForSlot(id, 'dark', addMaster(dark, 'dark'));
  await renderApp(`/project/${id}`);
  await see(/^The dark does not fit 1 of 4 lights/);
  await press('Include warm.fits', 'checkbox');
  await see('light − dark');
  expect(screen.queryByText(/does not fit/)).toBeNull();
});

test('Start waits while κ is refused', async () => {
  await renderApp(`/project/${await putProject()}`);
  await see('No calibration');
  const start = () => screen.getByRole('button', { name: 'Start' });
  const kappa = screen.getByLabelText(i18n.t('common.method.kappa'));
  fireEvent.changeText(kappa, '25');
  expect(start()).toBeDisabled();
  fireEvent.changeText(kappa, '3');
  expect(start()).toBeEnabled();
});

test('skipped lights are told by their kind of reason', async () => {
  const id = await putProject('M 27', 4);
  files.queuePick(
    ...[1, 2, 3].map((n) =>
      putFrame(`narrow${n}.fits`, { width: 8, level: n }),
    ),
  );
  await addLights(id, 'files');
  await renderApp(`/project/${id}`);
  await press('Start');
  await see('4 lights stacked · 4 min · 3 skipped');
  await press('Skipped lights');
  await see(/^Another size: 3 lights, such as narrow1\.fits/);
  expect(screen.queryByText(/narrow2/)).toBeNull();
});

test('a failure gives its reason, and the corrected project stacks and shares', async () => {
  const id = await putProject();
  await renderApp(`/project/${id}`);
  files.diskBytes = 100;
  await press('Start');
  await see('The stack failed');
  await see('Not enough storage – free some space and try again');
  await press('Back to project');
  await see(/^The last run failed\. Not enough storage/);

  files.diskBytes = Infinity;
  await press('Start');
  await see('3 lights stacked · 3 min');
  files.canShare = false;
  await press('Share');
  await see('Sharing is not available here – save the file instead');
  files.canShare = true;
  await press('Share');
  expect(files.shared).toMatchObject([{ displayName: 'M 27.fits' }]);
  expect(screen.getByText('Unsaved')).toBeOnTheScreen();
});

test('Cancel is felt, and returns to the draft', async () => {
  const id = await putProject();
  await renderApp(`/project/${id}`);
  await see('No calibration');
  files.userFiles().forEach((file) => files.slow(file, 300));
  await press('Start');
  await press('Cancel');
  expect(impactAsync).toHaveBeenCalledTimes(1);
  await waitFor(() => expect(projectRecords.find(id).status).toBe('draft'));
  await see('Lights');
  expect(files.ownFiles()).toEqual([]);
});

test('the calibration preview switches, and leaves no file behind', async () => {
  await putMaster('dark', 'dark.fits');
  await renderApp(`/project/${await putProject()}`);
  await press('Preview calibration');
  await screen.findByLabelText('light1.fits, calibrated');
  await press('Raw', 'radio');
  await screen.findByLabelText('light1.fits, raw');
  expect(files.ownFiles()).toHaveLength(1);
  await press('Back');
  await waitFor(() => expect(files.ownFiles()).toEqual([]));
});

test('a list of 500 lights draws only those in view', async () => {
  await renderApp(`/project/${await putProject('Long night', 500)}`);
  await see('500 of 500');
  expect(screen.getAllByRole('checkbox').length).toBeLessThan(60);
  await press('Include the good lights', 'checkbox');
  await see('0 of 500');
  await see('Include at least 2 lights');
});
