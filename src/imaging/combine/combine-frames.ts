import { Fault } from '@/fits/fault';
import type { ByteSink } from '@/fits/file';
import { inspectFrame, readRows, withFrame } from '@/fits/frame';
import { LIMITS } from '@/fits/limits';
import type { FrameShape } from '@/fits/shape';
import { sameSize } from '@/fits/shape';
import { createFloatImageWriter } from '@/fits/writer';
import { NO_CALIBRATION } from '@/imaging/calibration/calibration';
import { debayerTile, mosaicAround } from '@/imaging/debayer';
import type { Job } from '@/imaging/job';
import { medianInPlace } from '@/imaging/statistics';

import { readCalibratedRows } from './calibrated-rows';
import { stripRowsFor } from './memory';
import type { CombineRequest } from './request';

export interface CombineResult {
  shape: FrameShape;
  /** Of all pixels, before `normalise`. */
  mean: number;
}

const meanOf = (values: number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

const combinePixel = (
  values: number[],
  { method, kappa, background }: CombineRequest,
  channel: number,
): number => {
  if (values.length === 0) return 0;
  if (method === 'median') return medianInPlace(values);
  if (method === 'mean') return meanOf(values);
  let kept = values;
  if (background && kappa * kappa >= values.length - 1) {
    const centre = medianInPlace(values);
    const reach = Math.max(
      2 * kappa * background.noise[channel]! +
        Math.max(centre - background.levels[channel]!, 0) / 2,
      Math.min(...values.map((value) => Math.abs(value - centre))),
    );
    kept = values.filter((value) => Math.abs(value - centre) <= reach);
  }
  for (let pass = 0; pass < 2; pass++) {
    const mean = meanOf(kept);
    const reach =
      kappa * Math.sqrt(meanOf(kept.map((value) => (value - mean) ** 2)));
    kept = kept.filter((value) => Math.abs(value - mean) <= reach);
  }
  return meanOf(kept);
};

/** Calibrates, debayers, shifts and combines frames into one float FITS file. */
export const combineFrames = async (
  request: CombineRequest,
  sink: ByteSink,
  job: Job,
): Promise<CombineResult> => {
  const { inputs, calibration = NO_CALIBRATION, debayer, method } = request;
  if (inputs.length === 0) throw new Fault('too-few-frames');
  if (inputs.length > LIMITS.framesPerJob)
    throw new Fault('too-large', {
      key: 'faults.manyFrames',
      values: { frames: inputs.length, limit: LIMITS.framesPerJob },
    });
  const { info } = inputs[0]!.frame;
  const { width, height } = info;
  for (const used of [...inputs, ...calibration.subtract, calibration.flat])
    if (used && !sameSize(used.frame.info, info))
      throw new Fault('size-mismatch');
  const shape: FrameShape = {
    width,
    height,
    channels: debayer ? 3 : info.channels,
  };
  const step = Math.min(
    request.stripRows ?? 64,
    stripRowsFor({
      shape,
      bitpix: -32,
      frames: inputs.length,
      masters: 0,
      debayer: !!debayer,
      method,
      threads: 1,
    }),
  );
  const writer = createFloatImageWriter(sink, shape, request.cards);
  let sum = 0;
  for (let plane = 0; plane < info.channels; plane++) {
    for (let first = 0; first < height; first += step) {
      const count = Math.min(step, height - first);
      const strips = [];
      for (const { frame, dx = 0, dy = 0, scale = 1, levelOffsets } of inputs) {
        await job.checkpoint();
        const y = Math.max(0, first + dy);
        const tile = {
          x: 0,
          y,
          width,
          height: Math.min(height, first + count + dy) - y,
        };
        if (tile.height <= 0) continue;
        const held = debayer ? mosaicAround(tile, info) : tile;
        const values = await withFrame(frame, (open) =>
          readCalibratedRows(open, calibration, {
            plane,
            first: held.y,
            count: held.height,
          }),
        );
        strips.push({
          planes: debayer ? debayerTile(values, held, tile, debayer) : [values],
          dx,
          top: y - dy - first,
          scale,
          levelOffsets,
        });
      }
      for (let colour = 0; colour < (debayer ? 3 : 1); colour++) {
        const out = new Float32Array(count * width);
        for (let y = 0; y < count; y++) {
          await job.checkpoint();
          for (let x = 0; x < width; x++) {
            const values = [];
            for (const { planes, dx, top, scale, levelOffsets } of strips) {
              const value = planes[colour]![(y - top) * width + x + dx]!;
              if (x + dx >= 0 && x + dx < width && value - value === 0)
                values.push(
                  value * scale + (levelOffsets?.[plane + colour] ?? 0),
                );
            }
            sum += out[y * width + x] = combinePixel(
              values,
              request,
              plane + colour,
            );
          }
        }
        await writer.writeRows({ plane: plane + colour, first, count }, out);
      }
      const fraction =
        (plane * height + first + count) / (info.channels * height);
      job.report({
        stage: 'combining',
        done: Math.floor(fraction * inputs.length),
        total: inputs.length,
        fraction,
      });
    }
  }
  await writer.finish();
  const mean = sum / (width * height * shape.channels);
  if (request.normalise) {
    if (!(mean > 0)) throw new Fault('bad-input');
    const rewriter = createFloatImageWriter(sink, shape, request.cards);
    await withFrame(
      await inspectFrame({ name: '', open: () => sink.readBack() }),
      async (open) => {
        for (let plane = 0; plane < shape.channels; plane++) {
          for (let first = 0; first < height; first += step) {
            await job.checkpoint();
            const rows = {
              plane,
              first,
              count: Math.min(step, height - first),
            };
            await rewriter.writeRows(
              rows,
              (await readRows(open, rows)).map((value) => value / mean),
            );
          }
        }
      },
    );
    await rewriter.finish();
  }
  return { shape, mean };
};
