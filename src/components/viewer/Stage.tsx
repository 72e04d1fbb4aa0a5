import type { ReactNode } from 'react';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Box } from './canvas/viewport';

interface StageProps {
  /** Fills the screen, under all the rest, and is told which part no control covers. */
  picture: (clear: Box | null) => ReactNode;
  /** Nothing but the picture shows. */
  isBare: boolean;
  top: ReactNode;
  left: ReactNode;
  pad: ReactNode;
  bottom: ReactNode;
  /** Lies over the clear part. */
  children: ReactNode;
}

const GAP = 4;
/** Under this width the panel has no room beside the pad, which goes below it. */
const WIDE = 640;

export const useIsWide = (): boolean => {
  const { left, right } = useSafeAreaInsets();
  return useWindowDimensions().width - left - right >= WIDE;
};

/** The picture is the screen, and the controls lie over its edges. A phone has room for the two columns beside a 3:2 frame. */
export const Stage = ({
  picture,
  isBare,
  top,
  left,
  pad,
  bottom,
  children,
}: StageProps): ReactNode => {
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const [stage, middle] = [useRef<View>(null), useRef<View>(null)];
  const [clear, setClear] = useState<Box | null>(null);
  const measure = (): void =>
    middle.current?.measureLayout(stage.current!, (x, y, width, height) => {
      if (width > 0 && height > 0) setClear({ x, y, width, height });
    });

  return (
    <View ref={stage} collapsable={false} className="flex-1">
      {picture(clear)}
      {!isBare && top}
      <View
        pointerEvents="box-none"
        className={`flex-1 gap-1 ${isWide ? 'flex-row' : 'flex-col'}`}
        style={{
          paddingTop: GAP,
          paddingRight: insets.right + GAP,
          paddingBottom: Math.max(insets.bottom, GAP),
          paddingLeft: insets.left + GAP,
        }}
      >
        <View pointerEvents="box-none" className="flex-1 gap-1">
          <View pointerEvents="box-none" className="flex-1 flex-row gap-1">
            {!isBare && (
              <View pointerEvents="box-none" className="w-[124px] gap-1">
                {left}
              </View>
            )}
            <View
              ref={middle}
              testID="clear"
              pointerEvents="box-none"
              className="flex-1"
              onLayout={measure}
            >
              {!isBare && children}
            </View>
          </View>
          {!isBare && bottom}
        </View>
        {!isBare && (
          <View
            pointerEvents="box-none"
            className={`gap-1 ${isWide ? 'w-[116px] self-end' : 'flex-row flex-wrap'}`}
          >
            {pad}
          </View>
        )}
      </View>
    </View>
  );
};
