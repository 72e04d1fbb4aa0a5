import { Fault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';
import { createSerialQueue } from '@/imaging/basics/serial-queue';

// A save moves or rewrites a file that a job or the Viewer may be reading.

interface Saves {
  inTurn: ReturnType<typeof createSerialQueue>;
  ended: number;
  /** How often another frame has been saved in this one's place. */
  overwritten: number;
}

/** By file record, since launch. */
const saves = new Map<string, Saves>();

const savesOf = (id: string): Saves => {
  if (!saves.has(id))
    saves.set(id, { inTurn: createSerialQueue(), ended: 0, overwritten: 0 });
  return saves.get(id)!;
};

/** Runs one save of a record's file at a time. */
export const whileSaving = <T>(
  id: string,
  save: () => Promise<T>,
): Promise<T> =>
  savesOf(id).inTurn(() => save().finally(() => savesOf(id).ended++));

/** Its readers fail from now on, rather than go on in another frame's pixels. */
export const stopReaders = (id: string): void => {
  savesOf(id).overwritten++;
};

/** `open`, such that an open or a read that fails during a save is made again where the file is afterwards. */
export const outlastingSaves = (
  id: string,
  open: () => Promise<ByteSource>,
): (() => Promise<ByteSource>) => {
  const count = (of: 'ended' | 'overwritten'): number =>
    saves.get(id)?.[of] ?? 0;
  const overwritten = count('overwritten');
  const begin = () => ({ source: open(), savesBefore: count('ended') });

  return async () => {
    let current = begin();
    const close = (): Promise<void> =>
      current.source.then(
        (source) => source.close(),
        () => undefined,
      );
    let isClosed = false;

    const withSource = async <T>(
      step: (source: ByteSource) => T | Promise<T>,
    ): Promise<T> => {
      const tried = current;
      try {
        const source = await tried.source;
        if (count('overwritten') === overwritten) return await step(source);
      } catch (error) {
        await saves.get(id)?.inTurn(async () => {});
        if (isClosed || count('ended') === tried.savesBefore) throw error;
        // Reads overlap, and only the first to fail opens the file again.
        if (current === tried) {
          void close();
          current = begin();
        }
        return withSource(step);
      }
      await close();
      throw new Fault('moved', { key: 'files.replaced' });
    };

    return withSource(({ size, prefersLongReads }) => ({
      size,
      prefersLongReads,
      read: (offset, length) =>
        withSource((source) => source.read(offset, length)),
      close() {
        isClosed = true;
        return close();
      },
    }));
  };
};
