import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { findFrameLimitFault } from '@/fits/limits';
import type { FrameShape } from '@/fits/shape';
import { sameSize } from '@/fits/shape';
import { createFloatImageWriter } from '@/fits/writer';
import type { Job } from '@/imaging/job';
import { combiningReporter } from '@/imaging/job';

import type { CombineRequest } from './request';
import { writeStrips } from './write-strips';

interface CombineResult {
  /** Of all pixels, before `normalise`. */
  mean: number;
}

const check = ({ inputs, calibration }: CombineRequest): void => {
  const [reference] = inputs;
  if (!reference) throw new Fault('too-few-frames');
  const tooMany = findFrameLimitFault(inputs.length);
  if (tooMany) throw tooMany;
  for (const { frame } of [...inputs, ...(calibration?.subtract ?? [])]) {
    if (!sameSize(frame.info, reference.frame.info))
      throw Object.assign(new Fault('size-mismatch'), {
        fileName: frame.file.name,
      });
  }
};

/** The pixels of a float file whose header is yet to be written. */
const writtenSoFar = (
  sink: ByteSink,
  like: Frame,
  shape: FrameShape,
  dataOffset: number,
): Frame => ({
  ...like,
  info: { ...like.info, ...shape, bitpix: -32 },
  encoding: { bitpix: -32, bzero: 0, bscale: 1, blank: null },
  dataOffset,
  file: { name: '', open: () => sink.readBack() },
});

/** Combines calibration frames into one float FITS file. A pixel that all of them lack is 0. */
export const combineFrames = async (
  request: CombineRequest,
  sink: ByteSink,
  job: Job,
): Promise<CombineResult> => {
  check(request);
  const { inputs, normalise, kappa, cards } = request;
  const reference = inputs[0]!.frame;
  const { width, height, channels } = reference.info;
  const shape: FrameShape = { width, height, channels };
  const total = inputs.length;
  // Normalising costs about as much as one more frame.
  const combining = normalise ? total / (total + 1) : 1;
  const report = combiningReporter(job, total);

  report(0);
  let writer = createFloatImageWriter(sink, shape, cards);
  const mean = await writeStrips(request, writer, job, (share) =>
    report(share * combining),
  );
  if (normalise) {
    if (!(mean > 0)) throw new Fault('bad-input');
    const frame = writtenSoFar(sink, reference, shape, writer.dataOffset);
    const retouched = await request.retouch?.(frame);
    const scale = 1 / (mean + (retouched?.meanChange ?? 0));
    writer = createFloatImageWriter(sink, shape, retouched?.cards ?? cards);
    await writeStrips(
      { inputs: [{ frame, scale }], method: 'mean', kappa, cards },
      writer,
      job,
      (share) => report(1 - (1 - share) * (1 - combining)),
    );
  }
  await writer.finish();
  return { mean };
};
