import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GRID } from '@/imaging/masters/checking/frame-sample';

/** A frame's tiles in grey, from the lowest to the highest. It stops well short of white, for the sake of night vision. */
export const DifferenceMap = ({
  tiles,
  label,
}: {
  tiles: number[];
  label: string;
}): ReactNode => {
  // With 0 in the range, an even change of level does not show as stretched noise.
  const [low, high] = [Math.min(0, ...tiles), Math.max(0, ...tiles)];
  return (
    <View
      role="img"
      aria-label={label}
      className="h-16 w-24 overflow-hidden rounded bg-black"
    >
      {Array.from({ length: GRID.rows }, (_, row) => (
        <View key={row} className="flex-1 flex-row">
          {tiles
            .slice(row * GRID.columns, (row + 1) * GRID.columns)
            .map((tile, column) => (
              <View
                key={column}
                className="flex-1 bg-dim"
                style={{
                  opacity: 0.1 + 0.6 * ((tile - low) / (high - low) || 0),
                }}
              />
            ))}
        </View>
      ))}
    </View>
  );
};
