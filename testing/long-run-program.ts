// Runs on the Hermes VM: a flat or a stack of a given length.
import { createJob } from '@/imaging/job';
import { runtimeBytes } from '@/imaging/pool/memory';
import { buffersIn } from '@/imaging/pool/messages';
import { runTask } from '@/imaging/tasks';

import { frameSet } from '../tools/bench/case';
import { syntheticFiles } from '../tools/bench/frames';
import { master, stack } from '../tools/bench/job-cases';
import { forgetfulSink } from '../tools/bench/sink';

const length = Number(args[1]);
const { sets, run } =
  args[0] === 'flat'
    ? master('mean', frameSet('flat', 26, 30, { height: 150 * length }), '')
    : stack(frameSet('light', 2, 3, { height: 2000 * length }), '');

/** Buffers are copied to and from a phone's workers, and the copies wait for the collector. */
const leaveCopies = (message) => {
  buffersIn(message).forEach((buffer) => buffer.slice(0));
  return message;
};
const pool = {
  threads: 2,
  run: async ({ name }, load) =>
    leaveCopies(runTask(leaveCopies({ name, input: await load() }))),
};

run(sets.map(syntheticFiles), forgetfulSink(), createJob({ pool })).then(
  () => console.log(runtimeBytes(2)),
  (error) => console.log(error.stack),
);
