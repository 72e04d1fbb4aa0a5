import { Fault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';
import type { Frame } from '@/fits/frame';

import { readingAhead } from './read-ahead';

/**
 * Runs `work` with `keepOpen`, whose frames stay open from their first read to its end.
 * Work that only samples them turns `readAhead` off, which would read them whole.
 */
export const withOpenFiles = async <T>(
  work: (keepOpen: (frame: Frame) => Frame) => Promise<T>,
  { readAhead = true } = {},
): Promise<T> => {
  const opened: Promise<ByteSource>[] = [];
  let kept = 0;
  let ended = false;

  const keepOpen = (frame: Frame): Frame => {
    kept++;
    let opening: Promise<ByteSource> | undefined;
    const open = async (): Promise<ByteSource> => {
      if (ended) throw new Fault('cancelled');
      if (!opening) {
        opening = frame.file
          .open()
          .then((source) => (readAhead ? readingAhead(source, kept) : source));
        opened.push(opening);
      }
      const source = await opening;
      return {
        size: source.size,
        prefersLongReads: source.prefersLongReads,
        read: source.read.bind(source),
        readInto: source.readInto?.bind(source),
        close: async () => {},
      };
    };
    return {
      ...frame,
      file: {
        name: frame.file.name,
        patternByHand: frame.file.patternByHand,
        open,
      },
    };
  };

  try {
    return await work(keepOpen);
  } finally {
    ended = true;
    // A file that failed to open has already thrown from `work`.
    for (const opening of opened)
      await opening.then((source) => source.close()).catch(() => {});
  }
};
