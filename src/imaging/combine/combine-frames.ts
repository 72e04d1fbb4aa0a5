import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import { LIMITS } from '@/fits/limits';
import type { FrameShape } from '@/fits/shape';
import { sameSize } from '@/fits/shape';
import { createFloatImageWriter } from '@/fits/writer';
import type { Calibration } from '@/imaging/calibration/calibration';
import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import type { Job } from '@/imaging/job';
import { inLanes } from '@/imaging/pool/lanes';
import { IN_PLACE } from '@/imaging/pool/pool';

import { createStripLoader } from './load-strip';
import { planStrips } from './memory';
import { withOpenFiles } from './open-files';
import { calibratesApart } from './plan-kernels';
import type { CombineRequest } from './request';

export interface CombineResult {
  shape: FrameShape;
  /** Of all pixels, before `normalise`. */
  mean: number;
}

const mastersOf = ({ subtract, flat }: Calibration = NO_CALIBRATION): {
  frame: Frame;
}[] => [...subtract, ...(flat ? [flat] : [])];

const check = ({ inputs, calibration }: CombineRequest): void => {
  const [reference] = inputs;
  if (!reference) throw new Fault('too-few-frames');
  if (inputs.length > LIMITS.framesPerJob) {
    throw new Fault('too-large', {
      key: 'faults.manyFrames',
      values: { frames: inputs.length, limit: LIMITS.framesPerJob },
    });
  }
  for (const { frame } of [...inputs, ...mastersOf(calibration)]) {
    if (!sameSize(frame.info, reference.frame.info))
      throw Object.assign(new Fault('size-mismatch'), {
        fileName: frame.file.name,
      });
  }
};

const stripsOf = (
  request: CombineRequest,
  threads: number,
): { rows: number; lanes: number } => {
  const {
    inputs,
    calibration,
    debayer,
    method,
    stripRows = Infinity,
  } = request;
  const dys = inputs.map(({ dy = 0 }) => dy);
  const { rows, lanes } = planStrips(
    {
      shape: inputs[0]!.frame.info,
      bitpix: inputs
        .map(({ frame }) => frame.info.bitpix)
        .reduce((a, b) => (Math.abs(b) > Math.abs(a) ? b : a)),
      frames: inputs.length,
      masters: mastersOf(calibration).length,
      debayer: !!debayer,
      method,
      threads,
    },
    {
      spread: Math.max(...dys) - Math.min(...dys),
      calibratesApart: calibratesApart(request),
    },
  );
  return { rows: Math.min(rows, stripRows), lanes };
};

const writeStrips = async (
  request: CombineRequest,
  sink: ByteSink,
  job: Job,
  onProgress: (share: number) => void,
): Promise<CombineResult> => {
  const { width, height, channels } = request.inputs[0]!.frame.info;
  const shape: FrameShape = {
    width,
    height,
    channels: request.debayer ? 3 : channels,
  };
  const writer = createFloatImageWriter(sink, shape, request.cards);
  const loadStrip = createStripLoader(request, job);
  const { rows: stripRows, lanes } = stripsOf(request, job.pool.threads);
  const stripsPerPlane = Math.ceil(height / stripRows);
  const strips = channels * stripsPerPlane;
  // Added up in row order at the end, whatever order the strips finish in.
  const rowSums = new Float64Array(shape.channels * height);
  let finished = 0;

  // Only what stays on this runtime can be filled again: a worklet runtime would see the old bytes.
  let room = new Uint8Array(0);
  const allocate = (length: number): Uint8Array => {
    if (job.pool !== IN_PLACE || room.length < length)
      room = new Uint8Array(length);
    return room;
  };

  await inLanes(strips, lanes, async (n) => {
    const first = (n % stripsPerPlane) * stripRows;
    const rows = {
      plane: Math.floor(n / stripsPerPlane),
      first,
      count: Math.min(stripRows, height - first),
    };
    const planes = await job.pool.run(
      'combineStrip',
      () => loadStrip(rows, allocate),
      job.checkpoint,
    );
    for (const [colour, made] of planes.entries()) {
      const plane = rows.plane + colour;
      rowSums.set(made.rowSums, plane * height + first);
      await writer.writeRows({ ...rows, plane }, made.bytes, made.maximum);
    }
    onProgress(++finished / strips);
  });
  await writer.finish();
  return {
    shape,
    mean: rowSums.reduce((a, b) => a + b) / (width * rowSums.length),
  };
};

const combineOnce = (
  request: CombineRequest,
  sink: ByteSink,
  job: Job,
  onProgress: (share: number) => void,
): Promise<CombineResult> =>
  withOpenFiles((keepOpen) => {
    const opened = <T extends { frame: Frame }>(part: T): T => ({
      ...part,
      frame: keepOpen(part.frame),
    });
    const { subtract, flat } = request.calibration ?? NO_CALIBRATION;
    const calibration = {
      subtract: subtract.map(opened),
      flat: flat && opened(flat),
    };
    return writeStrips(
      { ...request, calibration, inputs: request.inputs.map(opened) },
      sink,
      job,
      onProgress,
    );
  });

/** Calibrates, debayers, shifts and combines frames into one float FITS file. Pixels that none covers are 0. */
export const combineFrames = async (
  request: CombineRequest,
  sink: ByteSink,
  job: Job,
): Promise<CombineResult> => {
  check(request);
  const total = request.inputs.length;
  // Normalising costs about as much as one more frame.
  const combining = request.normalise ? total / (total + 1) : 1;
  const report = (fraction: number): void =>
    job.report({
      stage: 'combining',
      done: Math.floor(fraction * total),
      total,
      fraction,
    });

  report(0);
  const result = await combineOnce(request, sink, job, (share) =>
    report(share * combining),
  );
  if (!request.normalise) return result;

  if (!(result.mean > 0)) throw new Fault('bad-input');
  const frame = await inspectFrame({ name: '', open: () => sink.readBack() });
  await combineOnce(
    {
      inputs: [{ frame, scale: 1 / result.mean }],
      method: 'mean',
      kappa: request.kappa,
      cards: request.cards,
    },
    sink,
    job,
    (share) => report(1 - (1 - share) * (1 - combining)),
  );
  return result;
};
