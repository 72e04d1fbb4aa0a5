import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { Words } from '@/components/layout/Words';
import type { Size } from '@/components/viewer/canvas/viewport';
import type { NightFrame } from '@/components/viewer/use-night-frames';
import { isDoubtful } from '@/components/viewer/use-night-frames';
import { colours } from '@/helpers/theme';

import {
  frameAt,
  laneOf,
  lineThrough,
  slotOf,
  timeTicks,
  xOf,
} from './night-plot';

export interface Series {
  name: 'radius' | 'stars' | 'sky' | 'level';
  colour: string;
  valueOf(frame: NightFrame): number | null | undefined;
  format(value: number): string;
}

interface NightPlotProps {
  frames: NightFrame[];
  series: Series[];
  inView: NightFrame;
  size: Size;
  onGo: (index: number) => void;
}

/** For the marks, the times and the scale. */
export const PLOT_MARGINS = { top: 10, bottom: 14, right: 40 };
const LANE_MARGIN = 8;
const WIDEST_BAND = 14;
const LABEL = { position: 'absolute', fontSize: 11, lineHeight: 12 } as const;
const TIME_WIDTH = 40;

const plot = (
  frames: NightFrame[],
  series: Series[],
  { width, height }: Size,
) => {
  const span = { count: frames.length, width: width - PLOT_MARGINS.right };
  const bottom = height - PLOT_MARGINS.bottom;
  const laneHeight = (bottom - PLOT_MARGINS.top) / series.length;
  const marks = (test: (frame: NightFrame) => boolean, shape: string): string =>
    frames
      .map((frame, i) =>
        test(frame) ? `M${xOf(i, span).toFixed(1)} 0${shape}` : '',
      )
      .join('');
  const lanes = series.map(({ valueOf, colour, format }, n) => {
    const top = PLOT_MARGINS.top + n * laneHeight;
    const values = frames.map((frame) => valueOf(frame) ?? null);
    const { heights, scale } = laneOf(
      values,
      top + LANE_MARGIN,
      top + laneHeight - LANE_MARGIN,
    );
    return { colour, format, heights, scale, line: lineThrough(heights, span) };
  });
  const times = timeTicks(frames, span).map(({ x, label }) => ({
    label,
    left: Math.max(0, x - TIME_WIDTH / 2),
  }));
  return {
    ...{ span, bottom, lanes },
    doubtful: frames.flatMap((frame, i) => (isDoubtful(frame) ? i : [])),
    bands: marks(isDoubtful, `v${bottom}`),
    triangles: marks((it) => it.ticked && isDoubtful(it), 'm0 1l4.5 8h-9z'),
    crosses: marks((it) => !it.ticked, 'm-3 2l6 6m0 -6l-6 6'),
    grid: lanes
      .flatMap(({ scale }) => scale.map(({ y }) => `M0 ${y}h${span.width}`))
      .join(''),
    labels: [
      ...lanes.flatMap(({ scale, format, colour }) =>
        scale.map(({ value, y }) => ({
          label: format(value),
          color: colour,
          left: span.width + 4,
          top: y - 6,
        })),
      ),
      ...times.map((time) => ({
        ...time,
        color: colours.dim,
        top: bottom + 1,
      })),
    ].map(({ label, ...style }, n) => (
      <Words key={n} maxFontSizeMultiplier={1} style={[LABEL, style]}>
        {label}
      </Words>
    )),
  };
};

/** A lane for each series, between the two ends of its scale. A tap or a drag goes to a frame. */
export const NightPlot = ({
  frames,
  series,
  inView,
  size,
  onGo,
}: NightPlotProps): ReactNode => {
  const {
    span,
    bottom,
    lanes,
    doubtful,
    bands,
    triangles,
    crosses,
    grid,
    labels,
  } = useMemo(() => plot(frames, series, size), [frames, series, size]);
  const touch = useMemo(() => {
    const goTo = (x: number, marked?: number[]): void =>
      onGo(frames[frameAt(x, span, marked)]!.index);
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .onUpdate(({ x }) => goTo(x)),
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(2000)
        .withTestId('night')
        .onEnd(({ x }, success) => {
          if (success) goTo(x, doubtful);
        }),
    );
  }, [onGo, frames, span, doubtful]);
  const at = frames.indexOf(inView);
  const x = xOf(at, span);

  return (
    <GestureDetector gesture={touch}>
      <View style={StyleSheet.absoluteFill} collapsable={false}>
        <Svg {...size} pointerEvents="none" fill="none">
          <Path
            testID="doubtful-frames"
            d={bands}
            stroke={colours.warn}
            strokeOpacity={0.2}
            strokeWidth={Math.max(2, Math.min(WIDEST_BAND, slotOf(span) - 1))}
          />
          <Path d={grid} stroke={colours.outline} strokeDasharray="3 4" />
          {at >= 0 && (
            <Path
              d={`M${x} ${PLOT_MARGINS.top}V${bottom}`}
              stroke={colours.good}
              strokeWidth={2}
            />
          )}
          <Path d={triangles} fill={colours.warn} />
          <Path d={crosses} stroke={colours.bad} strokeWidth={1.5} />
          {lanes.map(({ colour, line }) => (
            <Path
              key={colour}
              d={line}
              stroke={colour}
              strokeWidth={1.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
          {lanes.map(({ colour, heights }) => {
            const y = heights[at] ?? null;
            return (
              y !== null && (
                <Circle key={colour} cx={x} cy={y} r={3} fill={colour} />
              )
            );
          })}
        </Svg>
        {labels}
      </View>
    </GestureDetector>
  );
};
