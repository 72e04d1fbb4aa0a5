import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { colours } from '@/helpers/theme';

const STROKE = 4;

interface ProgressRingProps {
  size: number;
  fraction: number;
  label: string;
}

export const ProgressRing = ({
  size,
  fraction,
  label,
}: ProgressRingProps): ReactNode => {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - STROKE) / 2,
    strokeWidth: STROKE,
    fill: 'none',
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={{ position: 'absolute', transform: [{ rotate: '-90deg' }] }}
    >
      <Svg width={size} height={size}>
        <Circle {...circle} stroke={colours.outline} />
        <Circle
          {...circle}
          stroke={colours.good}
          strokeDasharray={[length * fraction, length]}
        />
      </Svg>
    </View>
  );
};
