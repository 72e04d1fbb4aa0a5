import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl, ViewState } from '@/actions/viewer';
import { Words } from '@/components/Words';
import { formatLevel } from '@/helpers/format';
import type { Axis } from '@/imaging/preview/histogram';
import { FULL_AXIS } from '@/imaging/preview/histogram';
import { physicalAt } from '@/imaging/preview/stretch';

import { HistogramCurves } from './HistogramCurves';

type Props = { control: ViewControl };

const axisIn = ({ histFull, axis }: ViewState): Axis =>
  histFull ? FULL_AXIS : axis;

/** A line with a flag, and a shade over what lies beyond it. */
const Marker = ({
  control,
  name,
}: Props & { name: 'black' | 'highlight' }): ReactNode => {
  const along = useStore(control.store, (state) => {
    const { from, to } = axisIn(state);
    return (state.stretch[name] - from) / (to - from);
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
  const axis = useStore(control.store, axisIn);
  const scale = useStore(control.store, (state) => state.scale);
  return (
    <View
      accessible
      role="img"
      aria-label={t('viewer.histogram.label')}
      className="min-w-0 shrink grow-[2] basis-36 rounded-lg border border-outline bg-black/60 px-2 pb-0.5 pt-1"
    >
      <View
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) => setSize(layout)}
      >
        {size.width > 0 && <HistogramCurves {...{ control, axis, size }} />}
        <Marker control={control} name="black" />
        <Marker control={control} name="highlight" />
      </View>
      <View className="flex-row justify-between">
        {[axis.from, axis.to].map((level, end) => (
          <Words key={end} kind="caption" tone="dim">
            {formatLevel(physicalAt(level, scale))}
          </Words>
        ))}
      </View>
    </View>
  );
};
