import { freshInstall } from '@testing/fresh-install';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { putStarryProject } from '@testing/projects';

import { measureAll } from '@/actions/figures/measuring';
import { setRejected } from '@/actions/files/rejecting';
import { launch } from '@/actions/launch';
import { Fault } from '@/fits/fault';
import { createJob } from '@/imaging/job';
import { skipHeading } from '@/imaging/stack/skip-heading';
import { SEARCH_STRIP } from '@/imaging/stars/search-strip';
import { cache } from '@/services/cache.service';
import { fileRecords } from '@/stores/files.store';
import { projectRecords } from '@/stores/project.store';
import { flushRecords } from '@/stores/record-storage';

import { addLights, includeGoodLights, includeLight } from '../lights';
import { lightFilesOf, setupOf } from '../setup';
import { startStack } from '../stacking';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

let id;
const project = () => projectRecords.find(id);
const ticks = () =>
  setupOf(project()).lights.map(({ included }) => Number(included));
const idAt = (place) => project().lights[place].fileRefId;
const measure = () => measureAll(lightFilesOf(project()), createJob());

beforeEach(async () => {
  await freshInstall();
  await launch();
  id = await putStarryProject(5, [0]);
});

test('a clouded light comes unticked with its reason, and a good one leads', async () => {
  await measure();
  const { lights, usable } = setupOf(project());
  expect(ticks()).toEqual([0, 1, 1, 1, 1]);
  expect(say(lights[0].flaw)).toMatch(/^Cloud: /);
  expect(say({ key: skipHeading(lights[0].flaw) })).toBe('Cloud');
  expect(usable[0].displayName).toBe('2.fits');
});

test('Start measures first, also after all were ticked unseen', async () => {
  includeGoodLights(id, true);
  expect(ticks()).toEqual([1, 1, 1, 1, 1]);
  await startStack(id);
  expect(project().result).toMatchObject({
    stacked: 4,
    exposureSec: 240,
    skipped: [{ name: '1.fits' }],
  });
  expect(ticks()).toEqual([0, 1, 1, 1, 1]);
});

test('its own tick outranks a verdict that is shown, but makes no reference', async () => {
  await measure();
  includeLight(id, idAt(0), true);
  expect(
    setupOf(project())
      .usable.map(({ displayName }) => displayName[0])
      .join(''),
  ).toBe('21345');
  await startStack(id);
  expect(project().result).toMatchObject({ stacked: 5, skipped: [] });
});

test.each([
  ['Start', 5, async () => {}],
  ['an earlier step', 0, measure],
  ['an earlier launch', 0, () => measure().then(flushRecords).then(launch)],
  [
    'an earlier launch, with one’s stars cleared,',
    1,
    () => measure().then(() => cache.remove(`${idAt(2)}.stars`)),
  ],
])(
  'lights measured by %s take %d searches after Start',
  async (_, searches, before) => {
    await before();
    const search = jest.spyOn(SEARCH_STRIP, 'steps');
    await startStack(id);
    expect(project().result.stacked).toBe(4);
    expect(search).toHaveBeenCalledTimes(searches);
    search.mockRestore();
  },
);

test('the heading’s box spares the user’s unticks, unless there is nothing else', async () => {
  await measure();
  includeLight(id, idAt(2), false);
  includeGoodLights(id, false);
  includeGoodLights(id, true);
  expect(ticks()).toEqual([0, 1, 0, 1, 1]);
  for (const n of [0, 1, 3, 4]) includeLight(id, idAt(n), false);
  includeGoodLights(id, true);
  expect(ticks()).toEqual([0, 1, 1, 1, 1]);
});

test('a light rejected in the Library is unticked until the user ticks it', () => {
  setRejected(idAt(2), true);
  expect(ticks()).toEqual([1, 1, 0, 1, 1]);
  includeLight(id, idAt(2), true);
  expect(ticks()).toEqual([1, 1, 1, 1, 1]);
});

test('a rejection in the Library outranks an earlier tick', () => {
  includeLight(id, idAt(2), true);
  setRejected(idAt(2), true);
  expect(ticks()).toEqual([1, 1, 0, 1, 1]);
  setRejected(idAt(2), false);
  expect(ticks()).toEqual([1, 1, 1, 1, 1]);
});

test('a pattern set by hand on the first light does not make it Cloud', async () => {
  fileRecords.patch(idAt(1), { patternByHand: 'RGGB' });
  includeLight(id, idAt(0), false);
  await measure();
  expect(setupOf(project()).usable.map((file) => file.patternByHand)).toEqual(
    Array(4).fill('RGGB'),
  );
});

test('a copy is named before Start', async () => {
  files.queuePick(files.put('3 copy.fits', files.file('3.fits').bytes.slice()));
  await addLights(id, 'files');
  await measure();
  const { lights, usable } = setupOf(project());
  expect(usable).toHaveLength(4);
  expect(say(lights.at(-1).misfit)).toBe('It is a copy of 3.fits');
});

test('a light that could not be read for measuring is still judged', async () => {
  const open = jest.spyOn(files, 'open').mockRejectedValueOnce(new Fault('io'));
  await startStack(id);
  open.mockRestore();
  expect(project().result).toMatchObject({
    stacked: 4,
    skipped: [{ name: '1.fits' }],
  });
});
