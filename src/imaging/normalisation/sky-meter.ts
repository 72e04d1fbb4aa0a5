import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';
import type { Calibration } from '@/imaging/calibration/calibration';
import type { Correction } from '@/imaging/calibration/correction';
import { readCorrection } from '@/imaging/calibration/correction';
import type { Job } from '@/imaging/job';
import type { Light } from '@/imaging/lights/request';
import { sampleStored } from '@/imaging/measure/sample';

import type { SkyMap } from './map-sky';
import { MAP_SKY } from './map-sky';
import { skyGridOf, startsOf } from './sky-grid';

/** Gives a map for each channel of the stack. */
type SkyMeter = (
  light: Pick<Light, 'frame' | 'darkFit' | 'placement'>,
) => Promise<SkyMap[]>;

const PARTS = ['offset', 'current', 'glow', 'gain'] as const;
const NO_CORRECTION = { offset: null, current: null, glow: null, gain: null };

/** The most that a sky meter holds while it reads `lights` at once. */
export const skyMeterBytes = (info: FrameInfo, lights: number): number => {
  const { rows } = skyGridOf(info);
  const correction = 4 * PARTS.length;
  const light = correction + bytesPerSample(info.bitpix);
  const samples = rows.count * rows.length * info.width;
  return samples * (info.channels * correction + lights * light);
};

/** Gives what maps the skies of the lights that share a calibration. */
export const createSkyMeter = async (
  { width, height, channels }: FrameInfo,
  calibration: Calibration,
  job: Job,
): Promise<SkyMeter> => {
  const { rows } = skyGridOf({ width, height });
  const runs = { starts: startsOf(rows), length: rows.length };
  const corrections: Correction[] = [];
  for (let plane = 0; plane < channels; plane++) {
    const joined: Correction = { ...NO_CORRECTION };
    for (const [n, first] of runs.starts.entries()) {
      await job.checkpoint();
      const range = { plane, first, count: rows.length };
      const correction = await readCorrection(calibration, range);
      for (const part of PARTS) {
        const values = correction[part];
        if (!values) continue;
        joined[part] ??= new Float32Array(rows.count * values.length);
        joined[part].set(values, n * values.length);
      }
    }
    corrections.push(joined);
  }

  return ({ frame, darkFit, placement }) =>
    withFrame(frame, async (open) => {
      const maps: SkyMap[] = [];
      for (let plane = 0; plane < channels; plane++) {
        const { offset, current, glow, gain } = corrections[plane]!;
        const { dx, dy, angle, scale, bend } = placement;
        const load = async () => ({
          bytes: await sampleStored(open, plane, runs),
          encoding: { ...frame.encoding },
          size: { width, height },
          pattern: frame.info.bayerPattern,
          darkFit: { scale: darkFit.scale, glow: darkFit.glow },
          placement: {
            dx,
            dy,
            angle,
            scale,
            ...(bend && { bend: { x: [...bend.x], y: [...bend.y] } }),
          },
          offset: offset && offset.slice(),
          current: darkFit.scale === 1 ? null : current && current.slice(),
          glow: darkFit.glow === 1 ? null : glow && glow.slice(),
          gain: gain && gain.slice(),
        });
        maps.push(...(await job.pool.run(MAP_SKY, load, job.checkpoint)));
      }
      return maps;
    });
};
