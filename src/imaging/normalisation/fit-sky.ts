import { bendTerms } from '@/imaging/basics/placement';
import { meanOf, medianInPlace } from '@/imaging/basics/statistics';
import type { Task } from '@/imaging/pool/pool';

import { ALIKE, SKY_FIT } from './limits';
import type { SkyMap, WantedSky } from './map-sky';
import { fitQuadratic, QUADRATIC_TERMS } from './quadratic';
import type { Size } from './sky-grid';
import { CELL_COUNT, fieldCellAt, middlesOf, skyGridOf } from './sky-grid';

interface Skies {
  own: SkyMap[];
  scale: number;
  wanted: WantedSky[];
  size: Size;
}

/** How one channel of a scaled light comes to another sky. */
export interface SkyFit {
  /** What to add: one offset, or a quadratic. */
  sky: number[];
  /** The median of what that adds. */
  offset: number;
  /** How far each cell lies above the other sky, after each of the two. NaN where either sky is missing. */
  excess: { offset: number[]; quadratic: number[] };
}

/** The patches of one cell that both skies have. */
interface Cell {
  index: number;
  gaps: number[];
  sumX: number;
  sumY: number;
}

function sharedCells(
  own: Float32Array,
  wanted: Float32Array,
  { scale, size }: Skies,
): Cell[] {
  const { rows, columns } = skyGridOf(size);
  const xs = middlesOf(columns);
  const ys = middlesOf(rows);
  const cells: Cell[] = [];
  for (let index = 0; index < CELL_COUNT; index++)
    cells.push({ index, gaps: [], sumX: 0, sumY: 0 });
  for (let at = 0; at < own.length; at++) {
    const gap = wanted[at]! - scale * own[at]!;
    if (gap !== gap) continue;
    const x = xs[at % xs.length]!;
    const y = ys[(at / xs.length) | 0]!;
    const cell = cells[fieldCellAt(x, y, size)]!;
    cell.gaps.push(gap);
    cell.sumX += x;
    cell.sumY += y;
  }
  return cells.filter(({ gaps }) => gaps.length > 0);
}

/** Nebula between the patches of two lights scatters their differences, and any scatter fits some shape. */
const isSure = (shape: number[], scatter: number): boolean => {
  const mean = meanOf(shape);
  const squares = shape.reduce((sum, value) => sum + (value - mean) ** 2, 0);
  return squares > (QUADRATIC_TERMS - 1) * (SKY_FIT.sureSigmas * scatter) ** 2;
};

/** Lights under one sky keep their values exactly. */
const offsetOf = (gaps: number[], scatter: number, noise: number): number => {
  const offset = medianInPlace(gaps);
  const error = scatter * Math.sqrt(Math.PI / 2 / gaps.length);
  const least = Math.min(SKY_FIT.sureSigmas * error, ALIKE.offset * noise);
  return Math.abs(offset) < least ? 0 : offset;
};

/** Both ways of bringing one channel over, and whether it needs the quadratic. */
interface Choice {
  flat: SkyFit;
  sloping: SkyFit;
  slopes: boolean;
}

const fitChannel = (own: SkyMap, wanted: WantedSky, skies: Skies): Choice => {
  const { scale, size } = skies;
  const cells = sharedCells(own.levels, wanted.levels, skies);
  const missing = new Array<number>(CELL_COUNT).fill(NaN);
  const excess = { offset: missing, quadratic: missing.slice() };
  const by = (offset: number): SkyFit => ({ sky: [offset], offset, excess });
  if (cells.length === 0) {
    const flat = by(wanted.level - scale * own.level || 0);
    return { flat, sloping: flat, slopes: false };
  }
  const noise = scale * own.noise;
  const gaps = cells.map((cell) => medianInPlace(cell.gaps));
  const terms = cells.map(({ sumX, sumY, gaps: { length } }) =>
    bendTerms(sumX / length, sumY / length, size),
  );
  const { coefficients, rest, scatter } = fitQuadratic(terms, gaps, noise);
  const shape = gaps.map((gap, n) => gap - rest[n]!);
  const offset = medianInPlace(shape);
  cells.forEach(({ index }, n) => {
    excess.offset[index] = offset - gaps[n]!;
    excess.quadratic[index] = -rest[n]!;
  });
  return {
    flat: by(offsetOf(gaps, scatter, noise)),
    sloping: { sky: coefficients, offset, excess },
    slopes:
      Math.max(...shape) - Math.min(...shape) > ALIKE.sky * noise &&
      isSure(shape, scatter),
  };
};

/** Fits the difference of two skies, place for place. A nebula is in both, and so stays. */
export const FIT_SKY: Task<Skies, SkyFit[]> = {
  name: 'fitSky',
  *steps(skies) {
    const { own, wanted } = skies;
    const choices: Choice[] = [];
    for (let channel = 0; channel < own.length; channel++) {
      choices.push(fitChannel(own[channel]!, wanted[channel]!, skies));
      yield;
    }
    // A gradient taken out of one colour alone would leave a tint.
    const slopes = choices.some((choice) => choice.slopes);
    return choices.map(({ flat, sloping }) => (slopes ? sloping : flat));
  },
};
