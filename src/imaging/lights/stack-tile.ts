import { calibrate, correctionFor } from './steps/calibrate';
import { combine } from './steps/combine';
import type { FinishedPlane } from './steps/finish';
import { finishColour, finishGrey } from './steps/finish';
import { mend } from './steps/mend';
import { place } from './steps/place';
import { guardThinPiles } from './steps/thin-piles';
import type { CalibratedLight, Piles, TileWork } from './tile-work';

/** Work between two pauses: a few milliseconds on an interpreter. */
const SAMPLES_PER_STEP = 20_000;

function* calibrateAndMend(work: TileWork): Generator<void, CalibratedLight[]> {
  'worklet';
  const lights: CalibratedLight[] = [];
  for (const group of work.groups) {
    const correction = correctionFor(work, group);
    for (const light of group.lights) {
      yield;
      const room = new Float32Array(light.patch.width * light.patch.height);
      const calibrated = calibrate(work, light, correction, group.area, room);
      if (light.darkFit.mend && group.hotPixels)
        mend(calibrated, group.hotPixels);
      lights.push(calibrated);
    }
  }
  return lights;
}

function emptyPiles(count: number, depth: number): Piles {
  'worklet';
  const starts = new Int32Array(count);
  for (let pile = 0; pile < count; pile++) starts[pile] = pile;
  return {
    samples: new Float32Array(count * depth),
    ends: new Int32Array(count),
    starts,
    spare: new Float64Array(depth),
  };
}

/** The steps that follow `steps/read.ts`, in order, for one tile of the stack. */
function* stackTile(work: TileWork): Generator<void, FinishedPlane[]> {
  'worklet';
  const { area, rules } = work;
  const { x, y, width, height } = work.combined;
  const isMosaic = rules.length > 1;
  const lights = yield* calibrateAndMend(work);

  const row = rules.length * width;
  const piles = emptyPiles(row, lights.length);
  const combined = {
    sums: new Float64Array(row * height),
    counts: new Uint16Array(row * height),
  };
  const stackRow = (n: number): void => {
    place(lights, x, y + n, piles);
    rules.forEach((rule, colour) => {
      if (isMosaic && rule.method !== 'mean')
        guardThinPiles(lights, x, y + n, piles, colour, rule);
      const first = colour * width;
      combine(piles, first, first + width, rule, combined, n * row);
    });
  };
  const rowsPerStep = Math.ceil(SAMPLES_PER_STEP / (row * (lights.length + 1)));
  for (let n = 0; n < height; n++) {
    if (n % rowsPerStep === 0) yield;
    stackRow(n);
  }

  if (!isMosaic) return [finishGrey(combined)];
  const planes: FinishedPlane[] = [];
  for (let colour = 0; colour < 3; colour++) {
    yield;
    planes.push(finishColour(combined, colour, area.width, area.height));
  }
  return planes;
}

export const STACK_TILE = { name: 'stackTile', steps: stackTile };
