export const ON_HERMES = 'HermesInternal' in globalThis;

/** Each thread's own heap, and the buffers that it is done with but has yet to collect. */
const RUNTIME_BYTES = ON_HERMES
  ? { main: 32e6, worker: 24e6 }
  : { main: 104e6, worker: 40e6 };

/**
 * Worklets keeps a copy of each buffer sent until the main runtime's next full
 * collection. That comes once garbage, which counts the originals but not the
 * copies, is as large as the app's live heap.
 */
const AWAITING_COLLECTION = ON_HERMES ? 100e6 : 0;

/** What a job costs whatever its size. */
export const runtimeBytes = (threads: number): number =>
  RUNTIME_BYTES.main +
  (threads > 1 ? threads * RUNTIME_BYTES.worker + AWAITING_COLLECTION : 0);

/**
 * What one call on a worker costs beyond the bytes that it sends and gets back.
 * Worklets copies both twice, and an earlier call's buffers linger with their
 * copy. Other workers move buffers, and leave as much garbage.
 */
export const crossingBytes = (sent: number, returned: number): number =>
  2 * (sent + returned) + (ON_HERMES ? 2 * sent : 0);
