import { memoryFits } from '@testing/frames';
import { createNight } from '@testing/lights';
import { files } from '@testing/memory-files';
import { putFrame } from '@testing/projects';
import { freshInstall, press, renderApp, see } from '@testing/render-app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

import { setRejected } from '@/actions/files/rejecting';
import { removeLight } from '@/actions/project/lights';
import { fileRecords } from '@/stores/files.store';
import { useFrameList } from '@/stores/frame-list.store';
import { projectRecords } from '@/stores/project.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let shots;
const stamp = () => ({
  'DATE-OBS': new Date(Date.UTC(2026, 7, 12, 11, shots++)).toISOString(),
});
const shoot = (path, cards = {}) =>
  putFrame(path, { IMAGETYP: 'Light', ...stamp(), ...cards });

/** Four good lights of 60 s, and a fifth in which cloud has left no star. */
const shootStarryNight = (folder) => {
  const night = createNight();
  const overcast = (light) => light.map(() => 1000);
  for (const n of [1, 2, 3, 4, 5])
    files.put(
      `${folder}/${n}.fits`,
      memoryFits(
        night.sensor,
        night.counts(n, 0, n === 5 ? overcast : undefined),
        { cards: { EXPTIME: 60, OBJECT: 'M 27', ...stamp() } },
      ).bytes,
    );
};

const open = async (folder) => {
  files.queueFolderPick(folder);
  await press('Open folder');
  await screen.findByRole('button', { name: `Folder ${folder}` });
};
const rows = () =>
  screen
    .queryAllByLabelText(/^Remove .* from the Library$/)
    .map(({ props }) => props.accessibilityLabel.slice(7, -17));
const expectRows = (...names) =>
  waitFor(() => expect(rows().sort()).toEqual(names));
const namesOf = (ids) => ids.map((id) => fileRecords.find(id).displayName);
const stepped = async (name) => {
  await press(name);
  await screen.findByRole('button', { name: 'Back' });
  const names = namesOf(useFrameList.getState().list.fileIds);
  await press('Back');
  return names.join(' ');
};
const returnToFront = () =>
  AppState.addEventListener.mock.calls.forEach(
    ([event, listener]) => event === 'change' && listener('active'),
  );

beforeEach(async () => {
  shots = 0;
  AppState.addEventListener.mockClear();
  await freshInstall();
});

test('a heading counts its folder, folds, and stays folded after a restart', async () => {
  shootStarryNight('monday');
  shoot('monday/darks/d.fits', { IMAGETYP: undefined });
  shoot('monday/f.fits', { IMAGETYP: 'Flat' });
  shoot('monday/stack.fits', { NCOMBINE: 9 });
  await renderApp();
  await open('monday');
  await see('5 lights · 5 min · 2 calibration frames · ▲1');
  await see('M 27 · 2026-08-12');

  await press('Folder monday');
  expect(rows()).toEqual([]);
  screen.unmount();
  await renderApp();
  await screen.findByRole('button', { name: 'Folder monday', expanded: false });
});

test('the list can show only the doubtful and the rejected, and the Viewer still has their night', async () => {
  shootStarryNight('monday');
  await renderApp();
  await open('monday');
  setRejected(
    fileRecords.all().find((file) => /2/.test(file.displayName)).id,
    true,
  );
  await press('Show only doubtful or rejected frames', 'switch');
  await expectRows('2.fits', '5.fits');
  expect(await stepped('5.fits')).toBe('1.fits 2.fits 3.fits 4.fits 5.fits');
});

test('by radius, a light with no stars comes first', async () => {
  shootStarryNight('monday');
  await renderApp();
  await open('monday');
  await see(/▲1$/);
  await press('Order by: Last opened');
  await press('Radius', 'radio');
  expect(await stepped('1.fits')).toMatch(/^5\.fits /);
  await see('no stars');
});

test('stepping stays within a folder, a target and a filter, in the order shot', async () => {
  shoot('tuesday/other.fits', { OBJECT: 'M 27', FILTER: 'Ha' });
  shoot('monday/z.fits', { OBJECT: 'M 27', FILTER: 'Ha' });
  shoot('monday/oiii.fits', { OBJECT: 'M 27', FILTER: 'OIII' });
  shoot('monday/m57.fits', { OBJECT: 'M 57', FILTER: 'Ha' });
  shoot('monday/a.fits', { OBJECT: 'm27', FILTER: 'Ha' });
  shoot('monday/flat.fits', { OBJECT: 'M 27', FILTER: 'Ha', IMAGETYP: 'Flat' });
  await renderApp();
  await open('tuesday');
  await open('monday');
  expect(await stepped('a.fits')).toBe('z.fits a.fits');
  expect(await stepped('flat.fits')).toBe('flat.fits');
});

test('a frame arrives by itself, and at once on a return to the front', async () => {
  shoot('monday/1.fits');
  await renderApp();
  await open('monday');
  shoot('monday/2.fits');
  await expectRows('1.fits', '2.fits');

  // Nothing of the folder is in view.
  await press('Settings', 'tab');
  const listed = jest.spyOn(files, 'listFolder');
  shoot('monday/3.fits');
  returnToFront();
  await waitFor(() => expect(fileRecords.count()).toBe(3));
  expect(listed).toHaveBeenCalledTimes(1);
  listed.mockRestore();
});

test('a Viewer on the last frame stays awake and moves on, and on any other stays put', async () => {
  const isAwake = () =>
    activateKeepAwakeAsync.mock.calls.length >
    deactivateKeepAwake.mock.calls.length;
  const arrive = (name, FILTER = 'Ha') => {
    shoot(`monday/${name}`, { FILTER });
    returnToFront();
  };
  arrive('1.fits');
  arrive('2.fits');
  await renderApp();
  await open('monday');
  await press('Latest light of monday');
  await see('2 / 2');
  expect(isAwake()).toBe(true);

  arrive('other.fits', 'OIII');
  arrive('3.fits');
  await see('3 / 3');
  await press('Previous frame');
  arrive('4.fits');
  await see('2 / 4');
  expect(isAwake()).toBe(false);
});

test('a folder that cannot be listed says so, until it is opened again', async () => {
  shoot('monday/1.fits');
  await renderApp();
  await open('monday');
  files.loseFolder('monday');
  returnToFront();
  await see('out of reach');
  await press('More for monday');
  files.queueFolderPick('monday');
  await press('Open again');
  await waitFor(() => expect(screen.queryByText('out of reach')).toBeNull());
});

test('a folder’s menu shares its list and removes it', async () => {
  shoot('monday/1.fits');
  await renderApp();
  await open('monday');
  await press('More for monday');
  await press('Share list');
  await waitFor(() => expect(files.sharedCsvs).toHaveLength(1));
  await press('More for monday');
  await press('Remove');
  await see('No files yet. Open a FITS file to start.');
});

test('Stack asks which target, names the project for it, and later brings it only the new lights', async () => {
  shoot('monday/1.fits', { OBJECT: 'M 27' });
  shoot('monday/2.fits', { OBJECT: 'M 57' });
  shoot('monday/3.fits', { OBJECT: 'M 57' });
  await renderApp();
  await open('monday');
  const stack = async (choice) => {
    await press('Stack monday');
    await press(choice);
    await press('Back');
    return projectRecords
      .all()
      .map(({ name, lights }) => [
        name,
        ...namesOf(lights.map(({ fileRefId }) => fileRefId)),
      ]);
  };
  expect(await stack('M 57 · 2 lights')).toEqual([
    ['M 57', '2.fits', '3.fits'],
  ]);
  const [project] = projectRecords.all();
  removeLight(project.id, fileRecords.find(project.lights[0].fileRefId));
  shoot('monday/4.fits', { OBJECT: 'M 57' });
  returnToFront();
  await see('4.fits');
  expect(await stack('M 57 · 3 lights')).toEqual([
    ['M 57', '3.fits', '4.fits'],
  ]);
});

/** Finds both first, since on a busy machine the search outlasts a double tap. */
const doubleTap = async (...names) => {
  const buttons = [];
  for (const name of names)
    buttons.push(await screen.findByRole('button', { name }));
  await act(async () => buttons.forEach((button) => fireEvent.press(button)));
};

test('namesakes show their folder, and a double tap on ✕ takes one row, here and in a project', async () => {
  for (const folder of ['a', 'b', 'c']) shoot(`monday/${folder}/1.fits`);
  await renderApp();
  await open('monday');
  await see(/^b · 16×12/);
  await doubleTap(
    'Remove 1.fits (a) from the Library',
    'Remove 1.fits (b) from the Library',
  );
  await expectRows('1.fits (b)', '1.fits (c)');
  await press('Undo');

  await press('Stack monday');
  await see(/^b · no stars · 60 s$/);
  await doubleTap('Remove 1.fits (a)', 'Remove 1.fits (b)');
  expect(projectRecords.all()[0].lights).toHaveLength(2);
  await new Promise((resolve) => setTimeout(resolve, 600));
  await press('Remove 1.fits (b)');
  expect(projectRecords.all()[0].lights).toHaveLength(1);
});
