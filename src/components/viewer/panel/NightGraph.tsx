import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { Words } from '@/components/layout/Words';
import { Fact } from '@/components/viewer/Fact';
import type { NightFrame } from '@/components/viewer/use-night-frames';
import { isDoubtful } from '@/components/viewer/use-night-frames';
import { formatLevel, formatRadius, joinFacts } from '@/helpers/format';
import { colours } from '@/helpers/theme';

import { GraphCard } from './GraphCard';
import type { Span } from './night-plot';
import { frameAt, heightsIn, lineThrough, slotOf, xOf } from './night-plot';
import { PanelButton } from './PanelButton';

export interface NightProps {
  frames: NightFrame[];
  index: number;
  onGo: (index: number) => void;
}

const RADIUS = {
  name: 'radius',
  colour: colours['channel-blue'],
  valueOf: ({ radius }: NightFrame) => radius,
  format: formatRadius,
} as const;
const SKY = {
  name: 'sky',
  colour: colours.dim,
  valueOf: ({ level }: NightFrame) => level ?? null,
  format: (level: number | null) => formatLevel(level ?? NaN),
} as const;

/** Calibration frames have a level, and neither stars nor a sky. */
const seriesOf = (frames: NightFrame[]) =>
  frames.some(({ radius, isWaiting }) => radius !== null || isWaiting)
    ? [RADIUS, SKY]
    : [{ ...SKY, name: 'level' } as const];

/** The height of the row of marks, above the lanes. */
const MARKS = 12;
const LANE_MARGIN = 4;
const WIDEST_BAND = 14;

const indicesOf = (
  frames: NightFrame[],
  test: (frame: NightFrame) => boolean,
): number[] => frames.flatMap((frame, index) => (test(frame) ? index : []));

const plot = (frames: NightFrame[], span: Span, height: number) => {
  const series = seriesOf(frames);
  const lane = (height - MARKS) / series.length;
  const marks = (test: (frame: NightFrame) => boolean, shape: string): string =>
    indicesOf(frames, test)
      .map((i) => `M${xOf(i, span).toFixed(1)} 0${shape}`)
      .join('');
  return {
    doubtful: indicesOf(frames, isDoubtful),
    bands: marks(isDoubtful, `v${height}`),
    triangles: marks((it) => it.ticked && isDoubtful(it), 'm0 2l4.5 8h-9z'),
    crosses: marks((it) => !it.ticked, 'm-3 3l6 6m0 -6l-6 6'),
    lanes: series.map(({ valueOf, colour }, n) => {
      const top = MARKS + n * lane;
      const heights = heightsIn(
        frames.map(valueOf),
        top + LANE_MARGIN,
        top + lane - LANE_MARGIN,
      );
      return { colour, heights, line: lineThrough(heights, span) };
    }),
  };
};

const Plot = ({
  frames,
  index,
  onGo,
  size,
}: NightProps & { size: { width: number; height: number } }): ReactNode => {
  const span = useMemo(
    () => ({ count: frames.length, width: size.width }),
    [frames.length, size.width],
  );
  const { doubtful, bands, triangles, crosses, lanes } = useMemo(
    () => plot(frames, span, size.height),
    [frames, span, size.height],
  );
  const touch = useMemo(
    () =>
      Gesture.Race(
        Gesture.Pan()
          .runOnJS(true)
          .onUpdate(({ x }) => onGo(frameAt(x, span))),
        Gesture.Tap()
          .runOnJS(true)
          .maxDuration(2000)
          .withTestId('night')
          .onEnd(({ x }, success) => {
            if (success) onGo(frameAt(x, span, doubtful));
          }),
      ),
    [onGo, span, doubtful],
  );
  const x = xOf(index, span);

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
          <Path
            d={`M${x} ${MARKS}V${size.height}`}
            stroke={colours.good}
            strokeWidth={2}
          />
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
            const y = heights[index] ?? null;
            return (
              y !== null && (
                <Circle key={colour} cx={x} cy={y} r={3} fill={colour} />
              )
            );
          })}
        </Svg>
      </View>
    </GestureDetector>
  );
};

/** Star radius and sky level by frame, with the doubtful and the rejected marked. A tap or a drag goes to a frame. */
export const NightGraph = (night: NightProps): ReactNode => {
  const { t } = useTranslation();
  const { frames, index } = night;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const tally = useMemo(() => {
    const [unmeasured, doubtful, rejected] = [
      ({ isWaiting }: NightFrame) => isWaiting,
      isDoubtful,
      ({ ticked }: NightFrame) => !ticked,
    ].map((test) => frames.filter(test).length) as [number, number, number];
    return joinFacts([
      unmeasured > 0
        ? t('viewer.night.measuring', {
            done: frames.length - unmeasured,
            total: frames.length,
          })
        : doubtful === 0 &&
          frames.some(({ verdict }) => verdict) &&
          t('viewer.night.allGood'),
      doubtful > 0 && t('viewer.night.doubtful', { doubtful }),
      rejected > 0 && t('viewer.night.rejected', { rejected }),
    ]);
  }, [frames, t]);

  return (
    <GraphCard
      aria-label={t('viewer.night.graph')}
      accessibilityHint={tally}
      className="flex-1 px-2 pt-0.5"
    >
      <View className="flex-row gap-3">
        {seriesOf(frames).map(({ name, colour, valueOf, format }) => (
          <View key={name} className="flex-row items-center gap-1">
            <View className="h-0.5 w-3" style={{ backgroundColor: colour }} />
            <Fact
              label={t(`viewer.night.${name}`)}
              value={format(valueOf(frames[index]!))}
            />
          </View>
        ))}
        <Words
          kind="caption"
          tone="dim"
          numberOfLines={1}
          className="flex-1 text-right"
        >
          {tally}
        </Words>
      </View>
      <View
        testID="night-plot"
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size.width > 0 && <Plot {...night} size={size} />}
      </View>
    </GraphCard>
  );
};

export const NextDoubtfulButton = ({
  frames,
  index,
  onGo,
}: NightProps): ReactNode => {
  const { t } = useTranslation();
  const doubtful = indicesOf(frames, isDoubtful).filter((it) => it !== index);
  const next = doubtful.find((it) => it > index) ?? doubtful[0];
  return (
    <PanelButton
      label={t('viewer.night.nextDoubtful')}
      disabled={next === undefined}
      onPress={() => onGo(next!)}
    />
  );
};
