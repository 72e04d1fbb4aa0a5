import { isFault } from '@/fits/fault';
import type { OpenFrame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import {
  AUTO_TARGET,
  autoStretch,
  measureForStretch,
} from '@/imaging/preview/auto-stretch';
import { medianOf } from '@/imaging/preview/distribution';
import { readFullPreview, readQuickPreview } from '@/imaging/preview/preview';
import { scaleOf } from '@/imaging/preview/stretch';
import { measureLight } from '@/imaging/stars/measure-light';

import type { Command } from './command';
import { inEnglish, print, UsageError } from './command';
import { nodeFile } from './node-files';

const describe = async (frame: OpenFrame): Promise<object> => {
  const job = createJob();
  const { channels } = await readQuickPreview(frame, job);
  const { range, clipping } = await readFullPreview(frame, job);
  const { curve, midtones, ...auto } = autoStretch(
    measureForStretch(channels, scaleOf(range)),
    AUTO_TARGET.initial,
  );
  const { count, hfr, elongation, zones } = (await measureLight(frame, job))
    .figures;
  return {
    ...frame.info,
    ...range,
    medians: channels.map(medianOf),
    clipping,
    auto,
    stars: { count, hfr, elongation, zones },
    headerCards: frame.cards.map(({ kind, ...card }) => card),
  };
};

/** A refusal is a result like any other; only a file that cannot be reached fails the run. */
export const info: Command = async (files) => {
  if (files.length === 0) throw new UsageError('info FILE…');
  for (const file of files) {
    try {
      print({ file, ...(await withFrame(nodeFile(file), describe)) });
    } catch (error) {
      if (!isFault(error)) throw error;
      print({ file, error: error.code, message: inEnglish(error.phrase) });
      if (isFault(error, 'moved', 'denied', 'io')) process.exitCode = 1;
    }
  }
};
