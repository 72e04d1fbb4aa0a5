import { atOnce } from './basics/steps';
import { COMBINE_STRIP } from './combine/strip';
import { STACK_TILE } from './lights/stack-tile';
import { SUM_COLUMNS } from './measure/cell-sums';
import { FIT_SKY } from './normalisation/fit-sky';
import { MAP_SKY } from './normalisation/map-sky';
import type { Reply, TaskCall } from './pool/messages';
import { buffersIn } from './pool/messages';
import type { Task } from './pool/pool';
import { AVERAGE_STRIP } from './preview/average-strip';
import { SEARCH_BINS } from './stars/faint-stars';
import { SEARCH_STRIP } from './stars/search-strip';

/** Every loop that a worker can run. One that is not listed here fails there. */
export const TASKS = [
  COMBINE_STRIP,
  STACK_TILE,
  SUM_COLUMNS,
  SEARCH_STRIP,
  SEARCH_BINS,
  AVERAGE_STRIP,
  MAP_SKY,
  FIT_SKY,
] as Task<never, unknown>[];

/** Runs a task to its end, as a worker does. */
export const runTask = ({ name, input }: TaskCall): unknown =>
  atOnce(TASKS.find((task) => task.name === name)!.steps(input as never));

/** The answer of a worker that can move buffers between threads. */
export const replyTo = (call: TaskCall): Reply => ({
  output: runTask(call),
  spare: buffersIn(call).sort((a, b) => b.byteLength - a.byteLength)[0],
});
