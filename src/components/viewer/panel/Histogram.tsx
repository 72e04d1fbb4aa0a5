import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ViewControl, ViewState } from '@/actions/viewer/view-control';
import { Words } from '@/components/layout/Words';
import { formatLevel } from '@/helpers/format';
import {
  clamp,
  countsOf,
  normalise,
  physicalAt,
} from '@/imaging/preview/stretch';

import { GraphCard } from './GraphCard';
import { HistogramCurves } from './HistogramCurves';

type Props = { control: ViewControl };

/** The counts at the histogram's two ends. */
const endsIn = ({ histFull, range, axis, scale }: ViewState): number[] =>
  histFull
    ? [range.min, range.max]
    : [physicalAt(axis.from, scale), physicalAt(axis.to, scale)];

/** A line with a flag, and a shade over what lies beyond it. */
const Marker = ({
  control,
  name,
}: Props & { name: 'black' | 'highlight' }): ReactNode => {
  const along = useStore(control.store, (state) => {
    const { stretch, scale, histFull } = state;
    const [min, max] = endsIn(state) as [number, number];
    const at = histFull
      ? countsOf(stretch, scale, control.channels.length)[name]
      : physicalAt(stretch[name], scale);
    return clamp(normalise(at, { min, max }), 0, 1);
  });
  const isBlack = name === 'black';
  return (
    <View
      testID={`${name}-marker`}
      className={`absolute inset-y-0 border-ink bg-black/50 ${isBlack ? 'left-0 items-end border-r' : 'right-0 items-start border-l'}`}
      style={{ width: `${100 * (isBlack ? along : 1 - along)}%` }}
    >
      <View
        className={`size-2 rounded-full border border-ink ${isBlack ? '-mr-[4.5px] bg-black' : '-ml-[4.5px] bg-ink'}`}
      />
    </View>
  );
};

export const Histogram = ({ control }: Props): ReactNode => {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const ends = useStore(control.store, useShallow(endsIn));
  return (
    <GraphCard
      aria-label={t('viewer.histogram.label')}
      className="grow-[3] basis-28 px-2 pb-0.5 pt-1"
    >
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      >
        {size.width > 0 && <HistogramCurves {...{ control, size }} />}
        <Marker control={control} name="black" />
        <Marker control={control} name="highlight" />
      </View>
      <View className="flex-row justify-between">
        {ends.map((counts, end) => (
          <Words key={end} kind="caption" tone="dim">
            {formatLevel(counts)}
          </Words>
        ))}
      </View>
    </GraphCard>
  );
};
