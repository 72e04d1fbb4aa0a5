import { memoryFits } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { putFrame, putStarryProject } from '@testing/projects';

import { registerFiles } from '@/actions/files/files';
import { setRejected } from '@/actions/files/rejecting';
import { cancelJob } from '@/actions/jobs';
import { launch } from '@/actions/launch';
import { lightFilesOf } from '@/actions/project/setup';
import { fileRecords } from '@/stores/files.store';
import { useJobs } from '@/stores/jobs.store';
import { LIBRARY } from '@/stores/library.store';
import { projectRecords } from '@/stores/project.store';

import { shareList } from '../share-list';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const HEADING =
  '\ufeff"path","time","filter","exposure","radius","stars","sky","verdict","kept"';

const sharedLines = () => files.sharedCsvs[0].text.split('\r\n');
const recordsOf = async (...locations) =>
  (await registerFiles(locations)).records;

beforeEach(async () => {
  await freshInstall();
  await launch();
});

test('a night that was never measured is listed with its figures, verdicts and rejections', async () => {
  const lights = lightFilesOf(
    projectRecords.find(await putStarryProject(6, [3])),
  );
  setRejected(lights[1].id, true);
  files.put('6.fits', files.file('6.fits').bytes.slice(0, 4000));
  await shareList('M 31', lights);

  const [heading, ...rows] = sharedLines();
  expect([files.sharedCsvs[0].name, heading]).toEqual(['M 31.csv', HEADING]);
  expect(
    rows.map((row) => row.replace(/,60,\d\.\d+,\d+,[\d.]+,/, ',figures,')),
  ).toEqual([
    '"1.fits",,,figures,"good","yes"',
    '"2.fits",,,figures,"good","no"',
    '"3.fits",,,figures,"good","yes"',
    '"4.fits",,,figures,"cloud","yes"',
    '"5.fits",,,figures,"good","yes"',
    '"6.fits",,,60,,,,"cut short","no"',
    '',
  ]);
});

test('a negative sky is a number, a filter that looks like one is text, and a flat has no figures', async () => {
  const cards = { 'DATE-OBS': '2026-08-12T21:00:00', FILTER: '-5' };
  const { bytes } = memoryFits(
    { width: 16, height: 12 },
    Array(192).fill(-12.5),
    { bitpix: -32, cards: { ...cards, EXPTIME: 0.5 } },
  );
  await shareList(
    'night',
    await recordsOf(
      { ...files.put('a.fits', bytes), folder: '猎户座/Ha' },
      putFrame('flat.fits', { IMAGETYP: 'Flat' }),
    ),
  );
  expect(sharedLines().slice(1)).toEqual([
    `"猎户座/Ha/a.fits","2026-08-12T21:00:00","'-5",0.5,,0,-12.5,,"yes"`,
    '"flat.fits",,,60,,,,,"yes"',
    '',
  ]);
});

test.each([
  ['=1+1', `"'=1+1"`],
  ['+1', `"'+1"`],
  ['-10C', `"'-10C"`],
  ['@A1', `"'@A1"`],
  ['\t=1', `"'\t=1"`],
  ['＝1', `"'＝1"`],
  ['=1\n+1', `"'=1\n+1"`],
  ['a;=1,"b"', '"a;=1,""b"""'],
])('the name %j stays text', async (displayName, cell) => {
  const [{ id }] = await recordsOf(putFrame('a.fits', { IMAGETYP: 'Dark' }));
  fileRecords.patch(id, { displayName });
  await shareList('night', fileRecords.all());
  expect(sharedLines()[1]).toBe(`${cell},,,60,,,,,"yes"`);
});

test('a cancel shares nothing, and a refusal is told', async () => {
  const records = await recordsOf(putFrame('a.fits'));
  const sharing = shareList('night', records);
  cancelJob(LIBRARY);
  await sharing;
  expect([files.sharedCsvs, useJobs.getState().failures]).toEqual([[], {}]);

  files.canShare = false;
  await shareList('night', records);
  expect(say(useJobs.getState().failures[LIBRARY])).toMatch('not available');
});
