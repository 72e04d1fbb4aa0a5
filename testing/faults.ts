import { Fault } from '@/fits/fault';
import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';

import { MemoryFile } from './memory-file';

const READ_FAULTS = ['moved', 'denied', 'truncated', 'cancelled'];
const WRITE_FAULTS = ['disk-full', 'denied', 'cancelled'];

/**
 * Files and an output whose opens, reads and writes are counted together.
 * Operation number `at` meets `code`; a failing write lands half its bytes.
 */
const createInjector = (at = -1, code?) => {
  const signal = { aborted: false };
  const output = new MemoryFile('output.fits');
  const operations: { kind: string; name?: string }[] = [];
  let open = 0;

  const strikes = (kind, name?) => {
    if (operations.push({ kind, name }) - 1 !== at) return false;
    signal.aborted = code === 'cancelled';
    return !signal.aborted;
  };
  const watch = async (name, opening) => {
    if (strikes('read', name)) throw new Fault(code);
    const source = await opening();
    open++;
    return {
      size: source.size,
      async read(offset, length) {
        if (strikes('read', name)) throw new Fault(code);
        return source.read(offset, length);
      },
      close() {
        open--;
        return source.close();
      },
    };
  };

  return {
    // A turn for the interface would reorder parallel reads from run to run.
    job: createJob({ signal, timeSliceMs: Infinity }),
    /** Wraps an input. */
    file: (file) => ({
      name: file.name,
      patternByHand: file.patternByHand,
      open: () => watch(file.name, () => file.open()),
    }),
    sink: {
      async write(offset, bytes) {
        if (!strikes('write')) return output.write(offset, bytes);
        await output.write(offset, bytes.subarray(0, bytes.length >> 1));
        throw new Fault(code);
      },
      readBack: () => watch(undefined, () => output.readBack()),
    },
    output,
    operations,
    openFiles: () => open,
  };
};

const opensWhole = (file) =>
  inspectFrame(file).then(
    () => true,
    () => false,
  );

/**
 * Runs `work(injector)` cleanly, then once for every fault at every one of its
 * operations. Each must give that Fault, close every file and leave no FITS file.
 */
export const expectCleanFailures = async (work) => {
  const clean = createInjector();
  await work(clean);
  expect(await opensWhole(clean.output)).toBe(true);
  const whole = Buffer.from(clean.output.bytes);

  for (const [at, { kind, name }] of clean.operations.entries()) {
    for (const code of kind === 'read' ? READ_FAULTS : WRITE_FAULTS) {
      const injector = createInjector(at, code);
      const fault = await work(injector).then(
        () => null,
        (error) => error,
      );
      // A cancel that comes too late to be heard must leave the whole result.
      if (code === 'cancelled' && !fault) {
        expect(
          clean.operations.slice(at).map((each) => each.kind),
        ).not.toContain('read');
        expect(whole.equals(injector.output.bytes)).toBe(true);
        continue;
      }
      const named = name !== undefined && code !== 'cancelled';
      expect({
        at,
        kind,
        code: fault instanceof Fault ? fault.code : fault,
        name: named ? fault?.fileName : name,
        openFiles: injector.openFiles(),
        opensWhole: await opensWhole(injector.output),
      }).toEqual({ at, kind, code, name, openFiles: 0, opensWhole: false });
    }
  }
  return clean.operations;
};
