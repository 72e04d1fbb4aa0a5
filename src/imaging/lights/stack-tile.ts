import { isScaled } from '@/imaging/calibration/calibration';

import { calibrate, correctionFor } from './steps/calibrate';
import { combine } from './steps/combine';
import { correctHotPixels } from './steps/cosmetic';
import type { FinishedPlane } from './steps/finish';
import { finish } from './steps/finish';
import { orderForPlacing, place } from './steps/place';
import { clipSparseStacks } from './steps/sparse-stacks';
import type { CalibratedLight, TileWork } from './tile-work';

/** Work between two pauses: a few milliseconds on an interpreter. */
const SAMPLES_PER_STEP = 20_000;

/** Each tile reuses the last one's memory, since allocating it costs more than filling it. */
let spareRoom: Float32Array | undefined;

function takeRoom({ groups }: TileWork): Float32Array {
  let length = 0;
  for (const { lights } of groups)
    for (const { cutout } of lights) length += cutout.width * cutout.height;
  const room = spareRoom;
  spareRoom = undefined;
  return room && room.length >= length
    ? room
    : new Float32Array(Math.ceil(1.1 * length));
}

function* calibrateLights(
  work: TileWork,
  room: Float32Array,
): Generator<void, CalibratedLight[]> {
  const lights: CalibratedLight[] = [];
  let taken = 0;
  for (const group of work.groups) {
    const correction = correctionFor(work, group);
    for (const light of group.lights) {
      yield;
      const length = light.cutout.width * light.cutout.height;
      const values = new Float32Array(room.buffer, 4 * taken, length);
      taken += length;
      const calibrated = calibrate(work, light, correction, group.area, values);
      if (isScaled(light.darkFit) && group.hotPixels)
        correctHotPixels(calibrated, group.hotPixels);
      lights.push(calibrated);
    }
  }
  return lights;
}

/** The steps that follow `steps/read.ts`, in order, for one tile of the stack. */
function* stackTile(work: TileWork): Generator<void, FinishedPlane[]> {
  const { area, rules } = work;
  const { width, height } = work.combined;
  const isMosaic = rules.length > 1;
  const room = takeRoom(work);
  const order = orderForPlacing(yield* calibrateLights(work, room), isMosaic);
  const { lights } = order;

  const row = rules.length * width;
  const isWeighted = lights.some(({ weight }) => weight !== 1);
  const ends = new Float64Array(row);
  const stacks = {
    samples: new Float32Array(row * lights.length),
    weights: isWeighted ? new Float32Array(row * lights.length) : null,
    ends,
    alikeEnds: isWeighted ? new Float64Array(row) : ends,
    spare: new Float64Array(lights.length),
  };
  const combined = {
    sums: new Float64Array(row * height),
    totals: new Float64Array(row * height),
  };
  const stackRow = (n: number): void => {
    const tracks = place(order, work, n, stacks);
    rules.forEach((rule, colour) => {
      if (isMosaic && rule.method !== 'mean')
        clipSparseStacks(lights, tracks, stacks, colour, rule);
      const first = colour * width;
      combine(stacks, first, first + width, rule, combined, n * row);
    });
  };
  const rowsPerStep = Math.ceil(SAMPLES_PER_STEP / (row * (lights.length + 1)));
  for (let n = 0; n < height; n++) {
    if (n % rowsPerStep === 0) yield;
    stackRow(n);
  }
  spareRoom = room;

  const planes: FinishedPlane[] = [];
  for (let colour = 0; colour < rules.length; colour++) {
    yield;
    planes.push(
      finish(combined, area.width, area.height, isMosaic ? colour : null),
    );
  }
  return planes;
}

export const STACK_TILE = { name: 'stackTile', steps: stackTile };
