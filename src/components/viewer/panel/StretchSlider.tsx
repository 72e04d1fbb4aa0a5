import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer/view-control';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { colours } from '@/helpers/theme';
import type { StretchKey } from '@/imaging/preview/stretch';

import { scaleFor } from './scales';

interface StretchSliderProps {
  control: ViewControl;
  name: StretchKey;
}

/** With no step, Android's slider has only 128 places. */
const STEP = 0.001;
/** `style` sizes only a wrapper; a bare layout prop reaches the native slider, which takes the touches. */
const TRACK_BOX = { minHeight: 44 };

const TRACKS: Partial<Record<StretchKey, string>> = {
  wbR: colours['channel-red'],
  wbG: colours['channel-green'],
  wbB: colours['channel-blue'],
};

export const StretchSlider = ({
  control,
  name,
}: StretchSliderProps): ReactNode => {
  const { t } = useTranslation();
  const label = t(`viewer.stretch.${name}.name`);
  const sky = useStore(control.store, (state) => state.sky);
  const scale = useMemo(() => scaleFor(name, sky), [name, sky]);
  // While a finger holds the thumb, the slider is not told where the thumb is.
  const [grabbedAt, setGrabbedAt] = useState<number | null>(null);
  const position = useStore(
    control.store,
    ({ stretch }) => grabbedAt ?? scale.toPosition(stretch[name]),
  );
  const nudge = (direction: number): void => {
    const { stretch } = control.store.getState();
    control.enter(name, scale.nudge(stretch[name], direction));
  };

  return (
    <View className="flex-1 flex-row items-center">
      <GlyphButton
        icon="minus"
        tone="dim"
        label={t('common.less', { label })}
        onPress={() => nudge(-1)}
      />
      <Slider
        accessibilityLabel={label}
        tapToSeek
        step={STEP}
        value={position}
        onSlidingStart={() => setGrabbedAt(position)}
        onValueChange={(to) => control.adjust(name, scale.toValue(to))}
        onSlidingComplete={() => {
          control.keep();
          setGrabbedAt(null);
        }}
        minimumTrackTintColor={TRACKS[name] ?? colours.good}
        maximumTrackTintColor={colours.outline}
        thumbTintColor={colours.dim}
        style={{ flex: 1, height: TRACK_BOX.minHeight }}
        {...TRACK_BOX}
      />
      <GlyphButton
        icon="plus"
        tone="dim"
        label={t('common.more', { label })}
        onPress={() => nudge(1)}
      />
    </View>
  );
};
