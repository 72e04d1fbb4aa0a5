import type { ReactNode } from 'react';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Box } from './canvas/viewport';

interface StageProps {
  /** Fills the stage, under all the rest, and is told which part stays clear. */
  picture: (clear: Box) => ReactNode;
  left: ReactNode;
  right: ReactNode;
  bottom: ReactNode;
  /** Lies over the clear part. */
  children: ReactNode;
}

const GAP = 4;

/** Cards stand beside a frame and under it, where a landscape screen has room to spare. */
export const Stage = ({
  picture,
  left,
  right,
  bottom,
  children,
}: StageProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const [clear, setClear] = useState<Box | null>(null);
  // About a quarter of the screen, and even, so that the clear part's middle falls on a whole point.
  const leftWidth = 2 * Math.round(0.13 * useWindowDimensions().width);
  const sides = {
    paddingLeft: insets.left + GAP,
    paddingRight: insets.right + GAP,
  };
  return (
    <View
      className="flex-1"
      style={{ paddingBottom: Math.max(insets.bottom, GAP) }}
    >
      {clear && picture(clear)}
      <View
        pointerEvents="box-none"
        className="flex-1 flex-row gap-1"
        style={sides}
      >
        {left && (
          <View
            pointerEvents="box-none"
            className="min-w-44 max-w-60 py-1"
            style={{ width: leftWidth }}
          >
            {left}
          </View>
        )}
        <View
          testID="clear"
          pointerEvents="box-none"
          className="flex-1"
          onLayout={({ nativeEvent: { layout } }) => {
            const { x, y, width, height } = layout;
            if (width > 0 && height > 0) setClear({ x, y, width, height });
          }}
        >
          {children}
        </View>
        <View pointerEvents="box-none" className="justify-end gap-1 py-1">
          {right}
        </View>
      </View>
      <View pointerEvents="box-none" style={sides}>
        {bottom}
      </View>
    </View>
  );
};
