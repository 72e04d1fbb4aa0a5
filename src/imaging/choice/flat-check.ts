import { medianInPlace, SIGMA_PER_MAD } from '@/imaging/basics/statistics';

import type { Grid } from './cell-map';
import { FLAT_CHECK } from './limits';
import type { FlatFinding } from './request';

// Maps hold logarithms, in which dividing by a flat is a subtraction and a difference is a share.
type Cells = Float32Array;

// As squares of the distance from the centre, where a corner is 1. The centre itself holds the target.
const INNER = { from: 0.15 ** 2, to: 0.4 ** 2 };
const OUTER = 0.75 ** 2;
// A noiseless frame still rounds.
const LEAST_SIGMA = 1e-4;

function logsOf(levels: Cells): Cells {
  const logs = new Float32Array(levels.length);
  for (let i = 0; i < logs.length; i++)
    logs[i] = levels[i]! > 0 ? Math.log(levels[i]!) : NaN;
  return logs;
}

function medianOf(cells: Cells, magnitudes = false): number {
  const known = new Float32Array(cells.length);
  let count = 0;
  for (let i = 0; i < cells.length; i++) {
    const value = cells[i]!;
    if (value === value)
      known[count++] = magnitudes && value < 0 ? -value : value;
  }
  return medianInPlace(known, count);
}

/** Each cell less the mean of those around it. The window stays centred, so that a gradient cancels up to the edge. */
function fineStructureOf(cells: Cells, { columns, rows }: Grid): Cells {
  const { reach } = FLAT_CHECK;
  const step = columns + 1;
  const sums = new Float64Array(step * (rows + 1));
  const counts = new Int32Array(sums.length);
  for (let y = 0; y < rows; y++) {
    for (let x = 0, sum = 0, count = 0; x < columns; x++) {
      const value = cells[y * columns + x]!;
      if (value === value) {
        sum += value;
        count++;
      }
      const above = y * step + x + 1;
      sums[above + step] = sums[above]! + sum;
      counts[above + step] = counts[above]! + count;
    }
  }
  const fine = new Float32Array(cells.length).fill(NaN);
  for (let y = 1; y < rows - 1; y++) {
    const down = Math.min(reach, y, rows - 1 - y);
    const [top, bottom] = [(y - down) * step, (y + down + 1) * step];
    for (let x = 1; x < columns - 1; x++) {
      const across = Math.min(reach, x, columns - 1 - x);
      const left = x - across;
      const right = x + across + 1;
      const sum =
        sums[bottom + right]! -
        sums[bottom + left]! -
        sums[top + right]! +
        sums[top + left]!;
      const count =
        counts[bottom + right]! -
        counts[bottom + left]! -
        counts[top + right]! +
        counts[top + left]!;
      fine[y * columns + x] = cells[y * columns + x]! - sum / count;
    }
  }
  // Vignetting curves every window alike.
  const curvature = medianOf(fine);
  for (let i = 0; i < fine.length; i++) fine[i]! -= curvature;
  return fine;
}

/** The outer sky over the inner, less 1. A gradient cancels between cells that face each other across the centre. */
function bowOf(cells: Cells, { columns, rows }: Grid): number {
  const [midX, midY] = [(columns - 1) / 2, (rows - 1) / 2];
  const corner = midX * midX + midY * midY;
  const inner: number[] = [];
  const outer: number[] = [];
  for (let i = 0, facing = cells.length - 1; i < facing; i++, facing--) {
    const level = (cells[i]! + cells[facing]!) / 2;
    if (level !== level) continue;
    const x = (i % columns) - midX;
    const y = Math.floor(i / columns) - midY;
    const far = (x * x + y * y) / corner;
    if (far > OUTER) outer.push(level);
    else if (far > INNER.from && far < INNER.to) inner.push(level);
  }
  return Math.exp(medianInPlace(outer) - medianInPlace(inner)) - 1 || 0;
}

/** A light's sky, ready to be held against any number of flats. */
export interface Sky {
  grid: Grid;
  /** Without the cells that stars or the target stand out in. */
  cells: Cells;
  fine: Cells;
  sigma: number;
  bow: number;
}

/** `levels` are the light's, less its dark. Null if too little sky is left to tell anything. */
export function skyOf(levels: Cells, grid: Grid): Sky | null {
  const cells = logsOf(levels);
  const starry = fineStructureOf(cells, grid);
  const sigma = Math.max(LEAST_SIGMA, SIGMA_PER_MAD * medianOf(starry, true));
  const clip = FLAT_CHECK.clipSigmas * sigma;
  let left = 0;
  for (let i = 0; i < cells.length; i++) {
    if (starry[i]! > clip) cells[i] = NaN;
    if (cells[i] === cells[i]) left++;
  }
  if (left < cells.length / 2) return null;
  const fine = fineStructureOf(cells, grid);
  return { grid, cells, fine, sigma, bow: bowOf(cells, grid) };
}

/** What dividing by a flat does to the sky. Null where the two share no lit cells. */
export function holdFlatAgainst(sky: Sky, flat: Cells): FlatFinding | null {
  const { grid, cells, fine, sigma } = sky;
  const divided = logsOf(flat);
  for (let i = 0; i < divided.length; i++) divided[i] = cells[i]! - divided[i]!;
  const left = fineStructureOf(divided, grid);

  const most = (FLAT_CHECK.clipSigmas * sigma) ** 2;
  const shadow = -Math.max(FLAT_CHECK.shadow, FLAT_CHECK.clipSigmas * sigma);
  let [count, before, after, shadows, missing, missingCells] = [
    0, 0, 0, 0, 0, 0,
  ];
  for (let i = 0; i < left.length; i++) {
    const was = fine[i]!;
    const is = left[i]!;
    if (is !== is) continue;
    count++;
    before += was * was < most ? was * was : most;
    after += is * is < most ? is * is : most;
    const inFlat = was - is;
    if (inFlat >= shadow) continue;
    shadows += inFlat * inFlat;
    if (was < inFlat / 2) continue;
    missing += inFlat * inFlat;
    missingCells++;
  }
  if (count === 0) return null;
  const floor = count * LEAST_SIGMA ** 2;
  return {
    kind: 'flat',
    roughness: (after + floor) / (before + floor),
    doubt: Math.max(FLAT_CHECK.leastDoubt, FLAT_CHECK.doubtCells / count),
    rawBow: sky.bow,
    bow: bowOf(divided, grid),
    strayDust: missingCells >= FLAT_CHECK.strayCells ? missing / shadows : 0,
  };
}
