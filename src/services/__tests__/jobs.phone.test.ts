// Whole jobs over the phone's own files and pool.
import { pickFolderFiles } from '@testing/file-contract';
import { memoryFits, readWhole } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';
import { Phone } from '@testing/phone/phone';

const SHAPE = { width: 4, height: 6 };

/** A folder of frames whose pixels all hold the frame's number. */
const pickNight = async (phone, count) => {
  for (let n = 0; n < count; n++)
    phone.put(`night/${n}.fits`, memoryFits(SHAPE, Array(24).fill(n)).bytes);
  phone.queueFolderPick('night');
  return (await pickFolderFiles(phone)).map((location) => ({
    name: location.displayName,
    open: () => phone.files.open(location),
  }));
};

/** Its modules are those of the phone's latest launch. */
const medianOf = async (files, jobOptions = {}) => {
  const { inspectFrame } = require('@/fits/frame');
  const inputs = [];
  for (const file of files) inputs.push({ frame: await inspectFrame(file) });
  const out = new MemoryFile('out.fits');
  await require('@/imaging/combine/combine-frames').combineFrames(
    { inputs, method: 'median', kappa: 2.5, cards: [], stripRows: 2 },
    out,
    require('@/imaging/job').createJob(jobOptions),
  );
  return (await readWhole(out)).planes[0][23];
};

test('a job opens each of 1000 frames once for its header and once for its pixels', async () => {
  const phone = new Phone();
  expect(await medianOf(await pickNight(phone, 1000))).toBe(499.5);
  const { opens, openHandles, scopes } = phone.system;
  expect([opens.size, new Set(opens.values())]).toEqual([1000, new Set([2])]);
  expect([openHandles, scopes]).toEqual([0, []]);
  // The folder's, and those of the few files being opened.
  expect(phone.system.mostScopes).toBeLessThan(20);
});

test('1000 frames stay within a lower limit on open files', async () => {
  const phone = new Phone({ apiLevel: 26 });
  const files = await pickNight(phone, 1000);
  if (phone.system.os === 'ios') {
    phone.system.hasModule = false;
    phone.system.scopes.push('/');
  }
  expect(phone.system.mostOpen).toBeLessThan(1000);
  expect(await medianOf(files)).toBe(499.5);
  expect(phone.system.openHandles).toBe(0);
});

test('no read holds up the interface, or hands on memory that Hermes does not count', async () => {
  const phone = new Phone();
  const [file] = await pickNight(phone, 1);
  const output = await phone.files.createOutput('a.fits', 'temporary');
  await output.write(0, new Uint8Array(100));
  for (const source of [await file.open(), await output.readBack()]) {
    const { buffer } = await source.read(0, 100);
    expect(phone.system.uncounted.has(buffer)).toBe(false);
    // Filling a reused array would allocate nothing that brings on a collection.
    expect(source.readInto).toBeUndefined();
  }
  expect(phone.system.blockingReads).toBe(0);
});

test('worklet runtimes do the work, and the cause is kept while they cannot', async () => {
  const files = await pickNight(new Phone(), 5);
  const { devicePool } = require('@/services/pool.service');
  const { useThreadFailure } = require('@/services/thread-failure');
  const inPlace = jest.spyOn(require('@/imaging/pool/pool').IN_PLACE, 'run');
  jest
    .spyOn(require('react-native-worklets'), 'runOnRuntimeAsync')
    .mockRejectedValueOnce(new Error('Property does not exist'));

  expect(await medianOf(files, { pool: devicePool() })).toBe(2);
  expect(useThreadFailure.getState()).toBe('Property does not exist');

  inPlace.mockClear();
  expect(await medianOf(files, { pool: devicePool() })).toBe(2);
  expect([useThreadFailure.getState(), inPlace.mock.calls]).toEqual([null, []]);
});

test('a job resumes through the scheduler, and waits for a timer only when timers are starved', async () => {
  jest.resetModules();
  jest.useFakeTimers();
  const schedule = jest.fn((_, resume) => resume());
  jest.doMock('scheduler', () => ({ unstable_scheduleCallback: schedule }));
  const { createJob, giveTurnsBy } = require('@/imaging/job');
  giveTurnsBy(require('@/services/turns.service').giveTurn);
  const job = createJob();
  /** Works without letting any timer fire. */
  const slice = () => {
    jest.setSystemTime(Date.now() + 50);
    return job.checkpoint();
  };
  for (let n = 0; n < 4; n++) await slice();
  const starved = slice();
  expect(schedule).toHaveBeenCalledTimes(4);
  jest.runOnlyPendingTimers();
  await starved;
  await slice();
  expect(schedule).toHaveBeenCalledTimes(5);
  jest.useRealTimers();
});
