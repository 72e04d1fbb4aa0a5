import type { MasterType } from '@/fits/frame-info';

import { GRID } from './frame-sample';
import { medianGrid, minus } from './grids';
import type { CheckedFile, Profile } from './profile';

/** Two groups of frames, each of which agrees within itself. */
export interface TwoGroups {
  /** Places among the files. The checks keep the first group. */
  places: [number[], number[]];
  /** By how much the second's tiles are brighter, top row first: in percent for flats, else in counts. */
  difference: number[];
}

export const describeGroups = (
  type: MasterType,
  checked: CheckedFile[],
  [kept, other]: [Profile[], Profile[]],
): TwoGroups => {
  const placesOf = (group: Profile[]): number[] =>
    group.map((profile) => checked.indexOf(profile));
  const tilesOf = (group: Profile[]): number[] =>
    medianGrid(
      group.map(({ tiles, level }) =>
        type === 'flat' ? tiles.map((tile) => (100 * tile) / level) : tiles,
      ),
    );
  const stored = minus(tilesOf(other), tilesOf(kept));
  const isTurned = kept[0]!.frame.info.rowOrder === 'bottom-up';
  const turned = (n: number): number =>
    stored.length - GRID.columns - n + 2 * (n % GRID.columns);
  return {
    places: [placesOf(kept), placesOf(other)],
    difference: stored.map((_, n) => stored[isTurned ? turned(n) : n] || 0),
  };
};
