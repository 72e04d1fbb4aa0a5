import { median } from '@/imaging/basics/statistics';
import { rounded } from '@/imaging/basics/wording';

import { GRID } from './frame-sample';
import type { Profile } from './profile';
import type { Check } from './verdict';
import { verdictOf } from './verdict';

// So that a set which drifts as a whole is kept.
const TIMES_USUAL = 5;
const TILE_FLOOR_SIGMAS = 0.5;
const NOISE_FLOOR = 0.1;
// Far past an uncooled camera's drift.
const LIT = { sigmas: 10, timesNoise: 2 };

/** The figure that a frame has to pass to stand out from its set. */
export const outlierLimit = (figures: number[], floor: number): number =>
  Math.max(floor, TIMES_USUAL * median(figures));

export const medianGrid = (grids: number[][]): number[] =>
  grids[0]!.map((_, tile) => median(grids.map((grid) => grid[tile]!)));

/** How far a grid lies from the usual one at its worst tile, after `spared` worse ones. */
export const worstGap = (grid: number[], usual: number[], spared = 0): number =>
  Float64Array.from(
    grid,
    (tile, index) => Math.abs(tile - usual[index]!) || 0,
  ).sort()[grid.length - 1 - spared]!;

/** Tiles of a few pixels say nothing that could be held against a frame. */
export const canCompare = ([first]: Profile[]): boolean =>
  first !== undefined &&
  first.frame.info.width >= 2 * GRID.columns &&
  first.frame.info.height >= 2 * GRID.rows;

/** Noise makes every exposure unique, so equal tiles mean one exposure. */
export const twiceCheck: Check = (set) => {
  const seen = new Map<string, Profile>();
  return set.map((profile) => {
    const { tiles, noise, checksum, frame } = profile;
    const key =
      noise > 0 ? `${noise} ${checksum} ${tiles.join()}` : frame.file.name;
    const first = seen.get(key);
    if (first) return verdictOf('twice', { name: first.frame.file.name });
    seen.set(key, profile);
    return null;
  });
};

/** Under half a count, whole numbers show where the level lies and not how noisy it is. */
const noiseOf = ({ noise, frame: { info } }: Profile): number =>
  info.bitpix > 0 ? Math.max(noise, info.bscale / 2) : noise;

/** Half a set may be lights or flats, and would then widen every limit enough to pass. */
export const litCheck: Check = (set) => {
  const unlit = [...set].sort((a, b) => a.level - b.level)[
    (set.length - 1) >> 1
  ]!;
  if (!canCompare(set) || unlit.noise === 0) return [];
  return set.map(({ level, noise }) =>
    level - unlit.level > LIT.sigmas * noiseOf(unlit) &&
    noise > LIT.timesNoise * noiseOf(unlit)
      ? verdictOf('level', { counts: rounded(level - unlit.level) })
      : null,
  );
};

/** Bias and dark frames differ from one another by noise alone. */
export const darknessCheck: Check = (set) => {
  const sigma = median(set.map(noiseOf));
  const noiseless = sigma === 0 || set.every(({ noise }) => noise === 0);
  if (!canCompare(set) || noiseless) return [];
  const grids = set.map(({ tiles }) => tiles);
  const levels = grids.map(median);
  // With the level taken off, a leak shows in a drifting set too.
  const reliefs = grids.map((grid, index) =>
    grid.map((tile) => tile - levels[index]!),
  );
  const usual = {
    grid: medianGrid(grids),
    level: median(levels),
    relief: medianGrid(reliefs),
  };
  const figures = set.map((profile, index) => {
    const shift = levels[index]! - usual.level;
    return {
      shift,
      level: Math.abs(shift),
      tile: worstGap(profile.tiles, usual.grid),
      patch: worstGap(reliefs[index]!, usual.relief),
      noise: Math.abs(noiseOf(profile) / sigma - 1),
    };
  });
  const limitOf = (name: keyof (typeof figures)[number], floor: number) =>
    outlierLimit(
      figures.map((figure) => figure[name]),
      floor,
    );
  const { width, height } = set[0]!.frame.info;
  const levelLimit = limitOf('level', sigma);
  const tileLimit = limitOf('tile', TILE_FLOOR_SIGMAS * sigma);
  const patchLimit = limitOf('patch', TILE_FLOOR_SIGMAS * sigma);
  // A small frame's noise is itself known only roughly.
  const noiseLimit = limitOf(
    'noise',
    Math.max(NOISE_FLOOR, 5 / Math.sqrt(width * height)),
  );

  return figures.map(({ shift, level, tile, patch, noise }, index) => {
    if (patch > patchLimit && patch > level) {
      return verdictOf('leak', { counts: rounded(patch) });
    }
    if (level > levelLimit || tile > tileLimit) {
      return verdictOf(
        'level',
        { counts: rounded(level) },
        shift < 0 ? 'checks.reasons.lowLevel' : undefined,
      );
    }
    if (noise <= noiseLimit) return null;
    return verdictOf('noise', {
      found: rounded(set[index]!.noise),
      usual: rounded(sigma),
    });
  });
};
