import { channelAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import type { Transform } from '@/imaging/basics/placement';
import { transformOf } from '@/imaging/basics/placement';
import { medianInPlace } from '@/imaging/basics/statistics';
import type { Calibration, DarkFit } from '@/imaging/calibration/calibration';
import { DARK_AS_IT_IS } from '@/imaging/calibration/calibration';
import type { RowCorrection } from '@/imaging/calibration/correction';
import { readCorrection } from '@/imaging/calibration/correction';
import type { Job } from '@/imaging/job';
import { medianNoise } from '@/imaging/measure/noise';
import { samplePlane } from '@/imaging/measure/sample';

import { FEWEST_SHARED_CELLS } from './limits';
import { calibrationsOf } from './plan-tile';
import type { Light, LightsRequest } from './request';

const ROW_PAIRS = 20;
const CELLS_PER_ROW = 128;

/** One calibrated light's sky and noise, one for each channel of the stack. */
export interface SkyLevels {
  levels: number[];
  noise: number[];
}

/** `count` mosaic cells, `step` pixels apart from `first` on. */
interface Spread {
  first: number;
  step: number;
  count: number;
}

/** A light's sky, with each channel's mean in a grid of cells. NaN where it has no pixels. */
interface SkyMap extends SkyLevels {
  rows: Spread;
  columns: Spread;
  grids: Float32Array[];
}

const spreadOver = (pixels: number, most: number): Spread => {
  const cells = Math.ceil(pixels / 2);
  const apart = Math.ceil(cells / most);
  const count = Math.ceil(cells / apart);
  const first = 2 * ((cells - 1 - apart * (count - 1)) >> 1);
  return { first, step: 2 * apart, count };
};

/** The most that a sky meter holds at once. */
export const skyMeterBytes = ({ width, channels }: FrameInfo): number =>
  2 * ROW_PAIRS * channels * (20 * width + 4 * 16 * CELLS_PER_ROW);

/** Gives what measures a calibrated light's sky, always on the same spread of rows. */
export const createSkyMeter = async (
  { width, height, channels }: FrameInfo,
  calibration: Calibration,
  job: Job,
): Promise<(frame: Frame, darkFit?: DarkFit) => Promise<SkyMap>> => {
  const rows = spreadOver(height, ROW_PAIRS);
  const columns = spreadOver(width, CELLS_PER_ROW);
  const starts = Array.from(
    { length: rows.count },
    (_, n) => rows.first + n * rows.step,
  );
  const corrections: RowCorrection[] = [];
  for (let plane = 0; plane < channels; plane++) {
    for (const first of starts) {
      await job.checkpoint();
      const count = Math.min(2, height - first);
      corrections.push(
        await readCorrection(calibration, { plane, first, count }),
      );
    }
  }

  return (frame, fit = DARK_AS_IT_IS) =>
    withFrame(frame, async (open) => {
      await job.checkpoint();
      const { bayerPattern } = frame.info;
      const colours = Array.from(
        { length: bayerPattern ? 3 : channels },
        () => ({
          grid: new Float32Array(rows.count * columns.count).fill(NaN),
          counts: new Uint8Array(rows.count * columns.count),
          values: [] as number[],
          differences: [] as number[],
        }),
      );
      const planes: Float32Array[] = [];
      for (let plane = 0; plane < channels; plane++)
        planes.push(await samplePlane(open, plane, { starts, length: 2 }));
      corrections.forEach(({ rows: pair, offset, current, glow, gain }, n) => {
        const nth = n % rows.count;
        const stored = planes[pair.plane]!.subarray(2 * nth * width);
        const calibrated = (i: number): number =>
          (stored[i]! -
            (offset ? offset[i]! : 0) -
            (current ? (fit.scale - 1) * current[i]! : 0) -
            (glow ? (fit.glow - 1) * glow[i]! : 0)) *
          (gain ? gain[i]! : 1);
        for (let cell = 0; cell < 2 * pair.count; cell++) {
          const [column, row] = [cell & 1, cell >> 1];
          const { grid, counts, values, differences } =
            colours[
              bayerPattern ? channelAt(bayerPattern, column, row) : pair.plane
            ]!;
          const end = (row + 1) * width;
          let i = row * width + columns.first + column;
          let at = nth * columns.count;
          const last = at + columns.count;
          for (; at < last && i < end; at++, i += columns.step) {
            const value = calibrated(i);
            if (value !== value) continue;
            values.push(value);
            const seen = counts[at]!++;
            grid[at] = seen ? (seen * grid[at]! + value) / (seen + 1) : value;
            const difference = i + 2 < end ? value - calibrated(i + 2) : NaN;
            if (difference === difference)
              differences.push(difference < 0 ? -difference : difference);
          }
        }
      });
      return {
        rows,
        columns,
        grids: colours.map(({ grid }) => grid),
        levels: colours.map(({ values }) => medianInPlace(values)),
        noise: colours.map(({ differences }) => medianNoise(differences)),
      };
    });
};

/**
 * A light's sky as it would be if it showed the reference's field. The two are
 * compared place for place: their own medians differ by whatever nebula has
 * entered or left the frame.
 */
const skyAgainst = (
  reference: SkyMap,
  { rows, columns, grids, levels, noise }: SkyMap,
  { cos, sin, x0, y0 }: Transform,
): SkyLevels => {
  if (cos === 1 && !sin && !x0 && !y0) return { levels, noise };
  const area = cos * cos + sin * sin;
  const gaps = new Float64Array(rows.count * columns.count);
  const levelOf = (grid: Float32Array, channel: number): number => {
    const usual = reference.grids[channel]!;
    let count = 0;
    for (let row = 0, at = 0; row < rows.count; row++) {
      const v = rows.first + row * rows.step - y0;
      for (let column = 0; column < columns.count; column++, at++) {
        const u = columns.first + column * columns.step - x0;
        const x = ((cos * u + sin * v) / area - columns.first) / columns.step;
        const y = ((cos * v - sin * u) / area - rows.first) / rows.step;
        if (x < 0 || y < 0 || x > columns.count - 1 || y > rows.count - 1)
          continue;
        // The grid's rows lie far apart, and its columns close together.
        const i = (y | 0) * columns.count + ((x + 0.5) | 0);
        const rise = y % 1 && (y % 1) * (usual[i + columns.count]! - usual[i]!);
        const gap = grid[at]! - usual[i]! - rise;
        if (gap === gap) gaps[count++] = gap;
      }
    }
    return count < FEWEST_SHARED_CELLS
      ? levels[channel]!
      : reference.levels[channel]! + medianInPlace(gaps, count);
  };
  return { levels: grids.map(levelOf), noise };
};

/** Brings each light's sky to that of the first. */
export const normaliseLights = async (
  lights: Omit<Light, 'normalisation'>[],
  job: Job,
): Promise<Pick<LightsRequest, 'lights' | 'skyLevels'>> => {
  const { info } = lights[0]!.frame;
  const normalised: Light[] = [];
  let reference: SkyMap | undefined;
  for (const calibration of calibrationsOf(lights)) {
    const measureSky = await createSkyMeter(info, calibration, job);
    for (const [k, light] of lights.entries()) {
      if (light.calibration !== calibration) continue;
      const map = await measureSky(light.frame, light.darkFit);
      reference ??= map;
      const transform = transformOf(light.placement, info);
      const { levels, noise } = skyAgainst(reference, map, transform);
      const sky = reference.levels.map((level, n) => [level - levels[n]! || 0]);
      normalised[k] = {
        ...light,
        normalisation: { scale: 1, sky, noise, weight: 1 },
      };
    }
  }
  return { lights: normalised, skyLevels: reference!.levels };
};
