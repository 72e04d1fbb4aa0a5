// Runs on the Hermes VM: a flat or a stack of a given length, with tasks copied as for a worklet runtime.
import { runtimeBytes } from '@/imaging/pool/memory';

import { frameSet } from '../tools/bench/case';
import { syntheticFiles } from '../tools/bench/frames';
import { master, stack } from '../tools/bench/job-cases';
import { forgetfulSink } from '../tools/bench/sink';
import { workletJob } from './worklet-job';

const length = Number(args[1]);
const { sets, run } =
  args[0] === 'flat'
    ? master('mean', frameSet('flat', 26, 30, { height: 150 * length }), '')
    : stack(frameSet('light', 2, 3, { height: 2000 * length }), '');

run(sets.map(syntheticFiles), forgetfulSink(), workletJob()).then(
  () => console.log(runtimeBytes(2)),
  (error) => console.log(error.stack),
);
