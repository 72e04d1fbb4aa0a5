import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';

import {
  combineInMemory,
  expectedPlanes,
  randomRequest,
  wrongPixels,
} from '@testing/combine-cases';
import { memoryFits } from '@testing/frames';
import { combineLightsInMemory, randomLights } from '@testing/light-cases';
import { createNight, stackChosen } from '@testing/lights';
import { drawLight, FIELD, starField } from '@testing/star-frames';

import { inspectFrame, withFrame } from '@/fits/frame';
import { COMBINE_METHODS } from '@/imaging/combine/method';
import { createJob } from '@/imaging/job';
import { sumCells } from '@/imaging/measure/frame-sums';
import { readFullPass } from '@/imaging/preview/full-pass';
import { findFaintStars } from '@/imaging/stars/faint-stars';
import { measureLight } from '@/imaging/stars/measure-light';
import { TASKS } from '@/imaging/tasks';

import { loadBundle, raced, retained } from './runtimes';

const HERMESC = join(
  dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
    process.platform
  ],
  'hermesc',
);

const master = async (job, method = 'median') => {
  const request = await randomRequest(1, { frames: 7, method });
  const { planes } = await combineInMemory(request, job);
  assert.deepEqual(wrongPixels(planes, await expectedPlanes(request)), []);
};

const everyOtherTask = async (job) => {
  const counts = drawLight(starField(1, 120, 4000), { seed: 1 });
  const light = await inspectFrame(memoryFits(FIELD, counts));
  const results = [
    await measureLight(light, job),
    await findFaintStars(light, job),
    await sumCells(light, job),
    await withFrame(light.file, (open) => readFullPass(open, 10, job)),
  ];
  for (const [seed, method] of COMBINE_METHODS.entries()) {
    const lights = await randomLights(seed, method);
    results.push((await combineLightsInMemory(lights, job)).planes);
  }
  const { shoot } = createNight();
  const lights = [shoot(0, 0), shoot(2, 1), shoot(4, 3)];
  results.push((await stackChosen(lights, {}, job)).planes);
  return results;
};

/** Of the typed arrays within reach of `root`, worklets' closures included. */
const bytesHeldBy = (root) => {
  const reached = new Set([root]);
  let bytes = 0;
  for (const value of reached) {
    if (ArrayBuffer.isView(value)) bytes += value.byteLength;
    else if (Object(value) === value)
      Object.values(value).forEach((part) => reached.add(part));
  }
  return bytes;
};

/** A bundle takes over its process's globals, so each platform has a test file. */
export const testBundle = (platform) => {
  const folder = `dist-phones/_expo/static/js/${platform}`;
  const file = join(
    folder,
    readdirSync(folder).find((name) => name.endsWith('.js')),
  );
  let spoil = () => {};
  const exported = loadBundle(file, (worker) => spoil(worker));
  const devicePool = exported('devicePool');
  const failure = () => exported('useThreadFailure').getState();

  // These come first, while no sound worker is there to be used again.
  const FAULTS = {
    'cannot start': () => {
      throw new Error('No thread');
    },
    'runs out of memory': (worker) => {
      worker.Float32Array = worker.Function('throw new Error("No memory")');
    },
  };
  for (const [fault, cause] of Object.entries(FAULTS)) {
    test(`${platform}: a worker that ${fault} costs only speed`, async (t) => {
      spoil = cause;
      t.after(() => (spoil = () => {}));
      await master(createJob({ pool: devicePool() }));
      assert.match(failure(), /^No (thread|memory)$/);
    });
  }

  test(`${platform}: workers run every task from the bundle`, async () => {
    const pool = devicePool();
    const sent = new Set();
    const run = (task, ...rest) => {
      sent.add(task.name);
      // With no steps, it cannot fall back to this thread.
      return pool.run({ name: task.name }, ...rest);
    };
    const job = createJob({ pool: { ...pool, run } });
    for (const method of COMBINE_METHODS) await master(job, method);
    assert.deepEqual(
      await everyOtherTask(job),
      await everyOtherTask(createJob()),
    );
    assert.deepEqual(sent, new Set(TASKS.map(({ name }) => name)));
    assert.equal(failure(), null);
  });

  test(`${platform}: the library is left holding no pixels of a finished call`, async () => {
    retained.length = 0;
    await master(createJob({ pool: devicePool() }));
    assert.ok(retained.length > 0);
    assert.equal(bytesHeldBy(retained), 0);
  });

  test(`${platform}: no two workers unpack the same worklet`, async () => {
    const job = createJob({ pool: devicePool() });
    await Promise.all([1, 2, 3, 4].map(() => master(job)));
    assert.deepEqual([failure(), raced], [null, []]);
  });

  test(`${platform}: the bundle compiles to Hermes bytecode`, () => {
    const bytecode = file.replace(/js$/, 'hbc');
    execFileSync(HERMESC, ['-w', '-emit-binary', '-out', bytecode, file]);
    assert.ok(statSync(bytecode).size > 0);
  });
};
