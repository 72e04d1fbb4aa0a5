import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ViewControl } from '@/actions/viewer';
import { colours } from '@/helpers/theme';
import type { Axis } from '@/imaging/preview/histogram';
import { histogramOf } from '@/imaging/preview/histogram';
import { channelScales } from '@/imaging/preview/stretch';

interface HistogramCurvesProps {
  control: ViewControl;
  axis: Axis;
  size: { width: number; height: number };
}

const CHANNEL_COLOURS = [
  colours['channel-red'],
  colours['channel-green'],
  colours['channel-blue'],
];
const HEADROOM = 4;

export const HistogramCurves = ({
  control: { store, channels },
  axis,
  size: { width, height },
}: HistogramCurvesProps): ReactNode => {
  const balance = useStore(
    store,
    useShallow(({ stretch: { wbR, wbG, wbB, fromZero } }) => ({
      wbR,
      wbG,
      wbB,
      fromZero,
    })),
  );
  const scale = useStore(store, (state) => state.scale);
  const histLog = useStore(store, (state) => state.histLog);

  const scales = channelScales(balance, scale, channels.length);
  const heights = histogramOf(channels, scales, axis).map((counts) =>
    histLog ? counts.map(Math.log1p) : counts,
  );
  const tallest = Math.max(...heights.flat()) || 1;
  const outline = (bins: number[]): string => {
    const points = bins.map((bin, i) => {
      const x = ((i + 0.5) * width) / bins.length;
      const y = height - (bin / tallest) * (height - HEADROOM);
      return `L${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return `M0 ${height}${points.join('')}L${width} ${height}`;
  };

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      {heights.map(outline).map((path, channel) => (
        <Group
          key={channel}
          color={channels.length > 1 ? CHANNEL_COLOURS[channel] : colours.dim}
        >
          <Path path={path} opacity={0.25} />
          <Path path={path} style="stroke" strokeWidth={1} strokeJoin="round" />
        </Group>
      ))}
    </Canvas>
  );
};
