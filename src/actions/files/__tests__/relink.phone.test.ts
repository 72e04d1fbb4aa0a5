import { memoryFits } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { files } from '@testing/memory-files';

import { launch } from '@/actions/launch';
import { fileRecords } from '@/stores/files.store';
import { useQuestion } from '@/stores/question.store';

import { checkAccess, registerFile } from '../files';
import { relinkFile, relinkFolder } from '../relink';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const frameAt = (path, minute) =>
  files.put(
    path,
    memoryFits({ width: 2, height: 1 }, [1, 2], {
      cards: { 'DATE-OBS': `2026-08-12T21:0${minute}:00` },
    }).bytes,
  );

const answerNextQuestion = (value) => {
  const stop = useQuestion.subscribe(({ question }) => {
    stop();
    question.answer(value);
  });
};

beforeEach(async () => {
  await freshInstall();
  await launch();
});

test('a moved file goes stale, and a relink keeps its record', async () => {
  const { id } = await registerFile(frameAt('a.fits', 1));
  fileRecords.patch(id, { patternByHand: 'BGGR' });
  files.move('a.fits', 'elsewhere/b.fits');
  expect((await checkAccess(id)).code).toBe('moved');
  expect(fileRecords.find(id).accessState).toBe('stale');

  files.queuePick('elsewhere/b.fits');
  expect(await relinkFile(id)).toBe(true);
  expect(await checkAccess(id)).toBeNull();
  expect(fileRecords.all()).toMatchObject([
    { id, displayName: 'b.fits', accessState: 'ok', patternByHand: 'BGGR' },
  ]);
});

test.each([
  [null, 'a.fits'],
  ['yes', 'other.fits'],
])(
  'relinking to another frame asks first: %p leaves %s',
  async (answer, name) => {
    const { id } = await registerFile(frameAt('a.fits', 1));
    frameAt('other.fits', 2);
    files.queuePick('other.fits');
    answerNextQuestion(answer);
    await relinkFile(id);
    expect(fileRecords.find(id).displayName).toBe(name);
  },
);

test("one folder relinks all that moved there, but not another night's namesake", async () => {
  for (const minute of [1, 2, 3])
    await registerFile(frameAt(`old/${minute}.fits`, minute));
  files.move('old/1.fits', 'new/1.fits');
  files.move('old/2.fits', 'new/2.fits');
  files.remove('old/3.fits');
  frameAt('new/3.fits', 9);

  files.queueFolderPick('new');
  await relinkFolder();
  const faults = await Promise.all(
    fileRecords.all().map(({ id }) => checkAccess(id)),
  );
  expect(faults.map((fault) => fault?.code)).toEqual([
    undefined,
    undefined,
    'moved',
  ]);
});

test.each([
  [['mon'], ['mon'], 'ok'],
  [['mon'], ['mon', 'tue'], 'stale'],
  [['mon', 'tue'], ['tue'], 'stale'],
])(
  'undated namesakes of format 1 known from %j and found in %j end %s',
  async (known, found, state) => {
    const { bytes } = memoryFits({ width: 2, height: 1 }, [1, 2]);
    for (const night of known) {
      const { id } = await registerFile(
        files.put(`old/${night}/1.fits`, bytes),
      );
      fileRecords.patch(id, { fingerprint: null });
    }
    for (const night of known) files.remove(`old/${night}/1.fits`);
    for (const night of found) files.put(`new/${night}/1.fits`, bytes);

    files.queueFolderPick('new');
    await relinkFolder().catch(() => {});
    await checkAccess(fileRecords.all()[0].id);
    expect(fileRecords.all()[0].accessState).toBe(state);
  },
);
