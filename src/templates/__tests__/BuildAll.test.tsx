import { createCamera, times } from '@testing/calibration-sets';
import { files } from '@testing/memory-files';
import { freshInstall, press, renderApp, see } from '@testing/render-app';
import { screen } from '@testing-library/react-native';

import { fileRecords } from '@/stores/files.store';
import { masterRecords } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const camera = createCamera({ width: 96, height: 64, hotPixels: 12 });
const put = (frames, folder = 'night') =>
  frames.forEach(({ name, bytes }) => files.put(`${folder}/${name}`, bytes));
const counts = () =>
  masterRecords.all().map(({ type, sourceCount }) => `${type} ${sourceCount}`);
const putNight = () =>
  put([
    ...times(3, () => camera.bias()),
    ...times(3, () => camera.dark()),
    camera.dark({
      name: 'leak.fits',
      alter: (value, x) => value + (x < 0.2 ? 60 : 0),
    }),
    ...times(4, (n) => camera.flat({ name: `flat${n}.fits` })),
  ]);
const plan = async () => {
  files.queueFolderPick('night');
  await press('Build all');
};

beforeEach(async () => {
  await freshInstall();
  await renderApp('/masters');
});

test('the plan shows verdicts and subtractions, and a set can be left out', async () => {
  putNight();
  await plan();
  await see('3 to build · 1 to look at');
  await see('Light leak');
  await see('3 frames · 1 left out');
  await see('4 frames · minus Bias');
  await press('Build Bias', 'checkbox');
  await see('No bias or dark-flat to take off');
  await press('Build Bias', 'checkbox');
  await press('Build Dark · 60 s', 'checkbox');
  await press('Build');
  files.queueFolderPick('masters');
  await press('Save all');
  await see('2 masters saved');
  expect(counts()).toEqual(['bias 3', 'flat 4']);

  await plan();
  await see('2 built · 1 to build · 1 to look at');
  expect(screen.getAllByText('Has a master')).toHaveLength(2);
});

test('what is changed in the builder goes back to the plan, and Build there builds the bias first', async () => {
  putNight();
  await plan();
  await press('Dark · 60 s');
  await press('Use leak.fits', 'checkbox');
  await press('Back');
  await press('Flat · L');
  await screen.findByRole('button', { name: 'Bias or dark-flat: Bias' });
  await press('Use flat2.fits', 'checkbox');
  await press('Build');
  await see('2 built · 1 to build · 1 to look at');
  expect(counts()).toEqual(['bias 3', 'flat 3']);

  await press('Back');
  await see('night: 1 master is still to build');
  await see('2 masters are not saved yet');
  await press('Continue');
  await press('Build');
  await see('3 built');
  expect(counts()).toEqual(['bias 3', 'flat 3', 'dark 4']);
  await press('Back');
  await press('New master');
  await see('Add at least 3 frames');
});

test('in the builder, what the plan takes off follows the ticks', async () => {
  put([
    ...times(3, () => camera.bias()),
    ...times(3, () => camera.dark({ exposureSec: 2 })),
    ...[2, 2, 2, 4].map((exposureSec, n) =>
      camera.flat({ name: `flat${n}.fits`, exposureSec }),
    ),
  ]);
  await plan();
  await press('Flat · L');
  await screen.findByRole('button', { name: 'Bias or dark-flat: Bias' });
  await press('Use flat3.fits', 'checkbox');
  await screen.findByRole('button', { name: /^Bias or dark-flat: Dark.* 2 s/ });
});

test('an unbuilt draft is not lost without a question', async () => {
  putNight();
  files.queuePick('night/flat0.fits');
  await press('New master');
  await press('Add files');
  await see('1 of 1 ticked');
  await press('Back');
  await plan();
  await press('Bias');
  await see('The builder holds other frames');
  await press('Cancel');
  await press('Back');
  await press('New master');
  await press('Keep the frames');
  await see('1 of 1 ticked');
});

test('a plan with sets still to build is not dropped without a question', async () => {
  putNight();
  put(
    times(3, () => camera.bias()),
    'other',
  );
  await plan();
  await press('Build Bias', 'checkbox');
  await press('Back');
  files.queueFolderPick('other');
  await press('Build all');
  await see(/^Planning other drops that plan/);
  await press('Cancel');
  await press('Continue');
  await see(/^2 to build/);

  await press('Back');
  await press('Library', 'tab');
  files.queueFolderPick('other');
  await press('Open folder');
  await press(/^Build .*other/);
  await press('Drop that plan');
  await see('Build all · other');
  await see('1 to build');
});

describe('from a Library folder', () => {
  const sky = createCamera();
  const asLights = (type, stem) =>
    times(3, (n) =>
      sky[type]({
        name: `${stem}${n}.fits`,
        cards: { IMAGETYP: 'Light', FILTER: 'L' },
      }),
    );
  const stack = async (frames) => {
    put(frames);
    await press('Library', 'tab');
    files.queueFolderPick('night');
    await press('Open folder');
    await press(/^Stack night/);
  };
  const stacked = async () => {
    await screen.findByRole('button', { name: 'Start' });
    return projectRecords
      .all()[0]
      .lights.map(({ fileRefId }) => fileRecords.find(fileRefId).displayName[0])
      .join('');
  };

  test('flats typed as lights are built, and stay out of the stack', async () => {
    await stack([
      ...asLights('flat', 'flat-dome'),
      ...asLights('light', 'm57-'),
    ]);
    await see('The header says light, but name and pixels say flat');
    await press('Build');
    await see('1 built');
    await press('Stack');
    expect([counts(), await stacked()]).toEqual([['flat 3'], 'mmm']);
  });

  test('lights of a dark nebula go straight to their stack', async () => {
    await stack(asLights('light', 'Dark Shark '));
    expect(await stacked()).toBe('DDD');
  });
});

test('a ladder of darks is one card until it is tapped', async () => {
  put([10, 20, 30].map((exposureSec) => camera.dark({ exposureSec })));
  await plan();
  await see('10 s · 20 s · 30 s');
  await press('Dark · 3 small sets');
  await see('Dark · 20 s');
});

test('frames of no known type join the plan when the user names it, and a wrong answer can be changed', async () => {
  put(
    times(3, (n) =>
      camera.dark({ name: `IMG_${n}.fits`, cards: { IMAGETYP: null } }),
    ),
    'night/capped',
  );
  files.put('night/cut.fits', camera.dark().bytes.subarray(0, 9000));
  await plan();
  await see(/^cut\.fits: The file is cut short/);
  await press('capped');
  await press('Light');
  await see('Light');
  await press('capped');
  await press('Flat');
  await press('Flat · capped');
  await press('Light', 'radio');
  await press('capped');
  await press('Bias');
  await press('Bias');
  await press('Dark', 'radio');
  await see('Dark · 60 s');
  await see('1 to build');
  await press('Build');
  await see('1 built');
  expect(counts()).toEqual(['dark 3']);
});

test('a folder of lights, or of nothing, says so', async () => {
  await plan();
  await see('That folder holds no FITS files');
  put([camera.light()]);
  await plan();
  await see('No bias, dark or flat frames in this folder');
});
