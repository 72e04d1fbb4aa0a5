import { Canvas, Group, Path } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ViewControl } from '@/actions/viewer/view-control';
import { colours } from '@/helpers/theme';
import { FULL_AXIS, histogramOf } from '@/imaging/preview/histogram';
import { channelScales, NO_BALANCE } from '@/imaging/preview/stretch';

interface HistogramCurvesProps {
  control: ViewControl;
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
  size: { width, height },
}: HistogramCurvesProps): ReactNode => {
  // The full range shows the channels as they were captured.
  const { scale, axis, histLog, ...balance } = useStore(
    store,
    useShallow(({ histFull, histLog, stretch, scale, range, axis }) => {
      const { wbR, wbG, wbB, fromZero } = histFull ? NO_BALANCE : stretch;
      const over = histFull
        ? { scale: range, axis: FULL_AXIS }
        : { scale, axis };
      return { wbR, wbG, wbB, fromZero, histLog, ...over };
    }),
  );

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
