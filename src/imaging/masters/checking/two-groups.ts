import type { MasterType } from '@/fits/frame-info';

import { medianGrid, minus } from './grids';
import type { CheckedFile, Profile } from './profile';
import type { Verdict } from './verdict';

/** Two groups of frames, each of which agrees within itself. */
export interface TwoGroups {
  /** Places among the files. The checks keep the first group. */
  places: [number[], number[]];
  /** What they found in the second. */
  verdict: Verdict;
  /** By how much the second's tiles are brighter, in stored order: in percent for flats, else in counts. */
  difference: number[];
}

export const describeGroups = (
  type: MasterType,
  checked: CheckedFile[],
  [kept, other]: [Profile[], Profile[]],
  found: Map<CheckedFile, Verdict>,
): TwoGroups => {
  const placesOf = (group: Profile[]): number[] =>
    group.map((profile) => checked.indexOf(profile));
  const tilesOf = (group: Profile[]): number[] =>
    medianGrid(
      group.map(({ tiles, level }) =>
        type === 'flat' ? tiles.map((tile) => (100 * tile) / level) : tiles,
      ),
    );
  return {
    places: [placesOf(kept), placesOf(other)],
    verdict: found.get(other[other.length >> 1]!)!,
    difference: minus(tilesOf(other), tilesOf(kept)),
  };
};
