import type { Frame } from '@/fits/frame';
import type { FloatImageWriter } from '@/fits/writer';
import { withOpenFiles } from '@/imaging/basics/open-files';
import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import type { Job } from '@/imaging/job';
import { inLanes } from '@/imaging/pool/lanes';
import { IN_PLACE } from '@/imaging/pool/pool';

import { createStripLoader } from './load-strip';
import type { Strips } from './memory';
import { planStrips } from './memory';
import { calibratesApart } from './plan-kernels';
import type { CombineRequest } from './request';
import { mastersOf } from './request';
import { COMBINE_STRIP } from './strip';

const stripsOf = (request: CombineRequest, threads: number): Strips => {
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

const keptOpen = (
  request: CombineRequest,
  keepOpen: (frame: Frame) => Frame,
): CombineRequest => {
  const opened = <T extends { frame: Frame }>(part: T): T => ({
    ...part,
    frame: keepOpen(part.frame),
  });
  const { subtract, flat } = request.calibration ?? NO_CALIBRATION;
  return {
    ...request,
    calibration: { subtract: subtract.map(opened), flat: flat && opened(flat) },
    inputs: request.inputs.map(opened),
  };
};

/** Combines and writes every row, and gives the mean of the pixels. */
export const writeStrips = (
  request: CombineRequest,
  writer: FloatImageWriter,
  job: Job,
  onProgress: (share: number) => void,
): Promise<number> =>
  withOpenFiles(async (keepOpen) => {
    const { width, height, channels } = request.inputs[0]!.frame.info;
    const loadStrip = createStripLoader(keptOpen(request, keepOpen), job);
    const { rows: stripRows, lanes } = stripsOf(request, job.pool.threads);
    const pool = lanes > 1 ? job.pool : IN_PLACE;
    const stripsPerPlane = Math.ceil(height / stripRows);
    const strips = channels * stripsPerPlane;
    // Added up in row order at the end, whatever order the strips finish in.
    const rowSums = new Float64Array((request.debayer ? 3 : channels) * height);
    let finished = 0;

    // A buffer that was sent is never filled again unless it came back: a worklet runtime would see its old bytes.
    let last: ArrayBuffer | undefined;
    const allocate = (length: number): Uint8Array => {
      const spare = pool === IN_PLACE ? last : pool.takeSpare?.();
      last =
        spare && spare.byteLength >= length ? spare : new ArrayBuffer(length);
      return new Uint8Array(last);
    };

    await inLanes(strips, lanes, async (n) => {
      const first = (n % stripsPerPlane) * stripRows;
      const rows = {
        plane: Math.floor(n / stripsPerPlane),
        first,
        count: Math.min(stripRows, height - first),
      };
      const planes = await pool.run(
        COMBINE_STRIP,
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
    return rowSums.reduce((a, b) => a + b) / (width * rowSums.length);
  });
