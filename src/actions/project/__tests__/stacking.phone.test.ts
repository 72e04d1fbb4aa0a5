import { readWhole } from '@testing/frames';
import { freshInstall } from '@testing/fresh-install';
import { snapshot } from '@testing/killed-app';
import { say } from '@testing/lights';
import { files } from '@testing/memory-files';
import { answerNext, putMaster, putProject } from '@testing/projects';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { measureAll } from '@/actions/figures/measuring';
import { frameFileOf } from '@/actions/files/files';
import { isUnsaved } from '@/actions/files/outputs';
import { cancelJob } from '@/actions/jobs';
import { launch } from '@/actions/launch';
import { changeSettings } from '@/actions/settings';
import { Fault } from '@/fits/fault';
import { createJob } from '@/imaging/job';
import { freeMemory } from '@/services/memory.service';
import { fileRecords } from '@/stores/files.store';
import { jobOf } from '@/stores/jobs.store';
import { projectRecords } from '@/stores/project.store';

import { checkProjectFiles } from '../access';
import { deleteProject } from '../project';
import { saveResult } from '../results';
import { lightFilesOf, setupOf } from '../setup';
import { startStack } from '../stacking';

jest.mock('@/services/files.service', () => require('@testing/memory-files'));
jest.mock('@/services/memory.service', () => ({ freeMemory: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

let id;
const project = () => projectRecords.find(id);
const cancelStack = () => cancelJob(id);
const resultFile = () => fileRecords.find(project().result.fileRefId);

// Lights of 1000 less a dark of 100.
const expectWholeResult = async () =>
  expect([...(await readWhole(frameFileOf(resultFile()))).planes[0]]).toEqual(
    Array(192).fill(900),
  );

/** Awaits `before` ahead of every open, read and write until the returned function is called. */
const intercept = (before) => {
  const guard = (target, methods, wrap = (value) => value) =>
    methods.map((method) => {
      const original = target[method].bind(target);
      return jest
        .spyOn(target, method)
        .mockImplementation(async (...values) => {
          await before(method);
          return wrap(await original(...values));
        });
    });
  const spies = guard(files, ['open', 'createOutput'], (opened) => {
    guard(opened, 'write' in opened ? ['write', 'finish'] : ['read']);
    return opened;
  });
  return () => spies.forEach((spy) => spy.mockRestore());
};

/** Runs a stack in which `strike` meets operation number `at`. Resolves to all its operations. */
const runStruck = async (at, strike?) => {
  const operations = [];
  const stop = intercept(
    (method) => operations.push(method) - 1 === at && strike(),
  );
  await startStack(id);
  stop();
  return operations;
};

const setUp = async () => {
  await freshInstall();
  await launch();
  id = await putProject('M 27', 2);
  await putMaster('dark', 'dark.fits');
  await measureAll(lightFilesOf(project()), createJob());
};

beforeEach(() => {
  jest.clearAllMocks();
  freeMemory.mockResolvedValue({ bytes: 1e9, estimated: false });
  return setUp();
});

test('two starts at once make one stack, with the screen kept awake for it', async () => {
  await Promise.all([startStack(id), startStack(id)]);
  expect(project()).toMatchObject({
    status: 'done',
    result: { stacked: 2, skipped: [] },
  });
  expect(files.ownFiles('temporary')).toHaveLength(1);
  await expectWholeResult();
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake.mock.calls).toEqual(
    activateKeepAwakeAsync.mock.calls,
  );
});

describe('at every open, read and write of a stack', () => {
  const atEveryOperation = async (check) => {
    const operations = await runStruck(-1);
    expect(new Set(operations)).toEqual(
      new Set(['createOutput', 'open', 'read', 'write', 'finish']),
    );
    for (const at of operations.keys()) {
      await setUp();
      await check(at, operations);
      expect(jobOf(id)).toBeUndefined();
      expect([project().result, files.ownFiles()]).toEqual([null, []]);
      expect(
        files.userFiles().map((file) => files.file(file).openCount),
      ).toEqual([0, 0, 0]);
      await checkProjectFiles(id);
      await startStack(id);
      await expectWholeResult();
    }
  };

  test.each([
    ['moved', 'File no longer accessible'],
    ['denied', /Access denied|relink/],
    ['truncated', 'cut short'],
    ['disk-full', 'Not enough storage'],
  ])(
    '%s gives its reason, leaves no file and can be run again',
    (code, reason) =>
      atEveryOperation(async (at) => {
        await runStruck(at, () => Promise.reject(new Fault(code)));
        const { status, error } = project();
        expect(
          say(status === 'failed' ? error : setupOf(project()).blocker),
        ).toMatch(reason);
      }),
  );

  test('a cancel returns to draft and leaves no file', () =>
    atEveryOperation(async (at) => {
      await runStruck(at, cancelStack);
      expect(project()).toMatchObject({ status: 'draft', error: null });
    }));

  test('a killed app says Interrupted at its next launch', () =>
    atEveryOperation(async (at) => {
      let relaunch;
      await runStruck(at, async () => {
        relaunch = await snapshot();
      });
      await relaunch();
      expect([project().status, say(project().error)]).toEqual([
        'failed',
        'Interrupted',
      ]);
    }));
});

test('screens rebuilt in mid-stack do not interrupt it', async () => {
  let status;
  await runStruck(5, async () => {
    await launch();
    status = project().status;
  });
  expect([status, project().status]).toEqual(['running', 'done']);
});

describe('an unsaved result', () => {
  beforeEach(() => startStack(id));

  test('survives a refusal, and a second run that is cancelled or fails', async () => {
    const { result } = project();
    void answerNext(null);
    await startStack(id);
    for (const strike of [
      cancelStack,
      () => Promise.reject(new Fault('disk-full')),
    ]) {
      void answerNext('lose');
      expect(await runStruck(8, strike)).toContain('createOutput');
    }
    await launch();
    expect(project().result).toEqual(result);
    await expectWholeResult();
  });

  test('is replaced once the user agrees', async () => {
    const [first] = files.ownFiles();
    void answerNext('lose');
    await startStack(id);
    expect(files.ownFiles().map(({ uri }) => uri)).toEqual([resultFile().uri]);
    expect(resultFile().uri).not.toBe(first.uri);
  });

  test('holds up the deletion of its project until it is saved', async () => {
    void answerNext('save');
    await deleteProject(project());
    await expectWholeResult();
    files.queueSave();
    void answerNext('save');
    await deleteProject(project());
    expect([project(), files.ownFiles()]).toEqual([undefined, []]);
    expect(files.userFiles().map(({ displayName }) => displayName)).toEqual([
      'light1.fits',
      'light2.fits',
      'dark.fits',
      'M 27.fits',
    ]);
  });

  test.each(['disk-full', 'denied'])(
    'stays when a save fails with %s',
    async (code) => {
      files.failSave(code);
      await expect(saveResult(project())).rejects.toMatchObject({ code });
      expect(isUnsaved(resultFile())).toBe(true);
      files.queueSave();
      await saveResult(project());
      expect(isUnsaved(resultFile())).toBe(false);
      await expectWholeResult();
    },
  );

  test.each([true, false])(
    'still opens if the app is killed during a save (lasting access: %s)',
    async (lasting) => {
      const relaunches = [];
      const spies = ['save', 'keep', 'releaseAllBut'].map((method) => {
        const original = files[method].bind(files);
        return jest
          .spyOn(files, method)
          .mockImplementation(async (...values) => {
            const value = await original(...values);
            relaunches.push(await snapshot());
            return value;
          });
      });
      files.queueSave({ lasting });
      await saveResult(project());
      spies.forEach((spy) => spy.mockRestore());
      expect(relaunches.length).toBeGreaterThan(1);
      for (const relaunch of relaunches) {
        await relaunch();
        await checkProjectFiles(id);
        // Between the move to the kept folder and its record, only the user's copy is left.
        if (resultFile().accessState === 'ok') await expectWholeResult();
        else
          expect(files.file('M 27.fits').bytes.length).toBe(
            resultFile().sizeBytes,
          );
      }
    },
  );
});

describe('the memory guard', () => {
  beforeEach(() =>
    freeMemory.mockResolvedValue({ bytes: 1000, estimated: false }),
  );

  test('suggests the mean, and starts nothing if the user backs out', async () => {
    const asked = answerNext(null);
    await startStack(id);
    expect(say((await asked).message)).toMatch(
      /needs about \d+ MB.*Mean \(streaming\)/,
    );
    expect(project().status).toBe('draft');
    void answerNext('mean');
    await startStack(id);
    expect(project()).toMatchObject({ status: 'done', combine: 'mean' });
  });

  test.each([
    [266e6, ['mean', 'anyway'], undefined],
    [100e6, ['anyway', 'mean'], 'mean'],
  ])(
    'leads with the mean only if that helps: %d bytes for 268e6',
    async (bytes, order, leading) => {
      const estimate = jest
        .spyOn(require('@/imaging/stack/memory'), 'estimateStackMemory')
        .mockImplementation(({ method }) =>
          method === 'mean' ? bytes : 268e6,
        );
      const asked = answerNext(null);
      await startStack(id);
      estimate.mockRestore();
      const { choices } = await asked;
      expect(choices.map(({ value }) => value)).toEqual(order);
      expect(choices.find(({ fill }) => fill === 'go')?.value).toBe(leading);
    },
  );

  test('asks nothing when it is switched off', async () => {
    changeSettings({ memoryGuard: false });
    await startStack(id);
    expect(project()).toMatchObject({ status: 'done', combine: 'sigma' });
  });
});
