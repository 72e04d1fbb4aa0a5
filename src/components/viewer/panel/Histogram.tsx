import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ViewControl, ViewState } from '@/actions/viewer/view-control';
import { Words } from '@/components/layout/Words';
import { formatCounts } from '@/helpers/format';
import {
  clamp,
  countsOf,
  normalise,
  physicalAt,
} from '@/imaging/preview/stretch';

import { HistogramCurves } from './HistogramCurves';

type Props = { control: ViewControl };

/** The counts at the histogram's two ends. */
const endsIn = ({ histFull, range, axis, scale }: ViewState): number[] =>
  histFull
    ? [range.min, range.max]
    : [physicalAt(axis.from, scale), physicalAt(axis.to, scale)];

/** A line with a flag. */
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
      className={`absolute inset-y-0 border-dim ${isBlack ? 'left-0 items-end border-r' : 'right-0 items-start border-l'}`}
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
  return (
    <View
      accessible
      role="img"
      aria-label={t('viewer.histogram.label')}
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
    >
      {size.width > 0 && <HistogramCurves {...{ control, size }} />}
      <Marker control={control} name="black" />
      <Marker control={control} name="highlight" />
    </View>
  );
};

export const HistogramEnds = ({ control }: Props): ReactNode => (
  <View className="flex-row justify-between">
    {useStore(control.store, useShallow(endsIn)).map((counts, end) => (
      <Words key={end} kind="caption" tone="dim" maxFontSizeMultiplier={1}>
        {formatCounts(counts)}
      </Words>
    ))}
  </View>
);
