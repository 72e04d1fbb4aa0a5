import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer/view-control';
import type { StretchKey } from '@/imaging/preview/stretch';

import { Histogram } from './Histogram';
import { StretchSlider } from './StretchSlider';
import { StretchTabs } from './StretchTabs';
import { HistogramSwitch } from './Switches';

interface StretchControlsProps {
  control: ViewControl;
  onType: (name: StretchKey) => void;
}

/** The histogram, and the values that move its markers. */
export const StretchControls = ({
  control,
  onType,
}: StretchControlsProps): ReactNode => {
  const curve = useStore(control.store, ({ stretch }) => stretch.curve);
  const names: StretchKey[] = [
    'black',
    'highlight',
    curve,
    'wbR',
    'wbG',
    'wbB',
  ];
  const usable = control.channels.length > 1 ? names : names.slice(0, 3);
  // By place, so that the choice outlasts a change of curve.
  const [place, setPlace] = useState(0);
  const chosen = usable[place] ?? 'black';
  return (
    <>
      <Histogram control={control} />
      <View className="w-[52px] gap-0.5">
        <HistogramSwitch control={control} name="histLog" />
        <HistogramSwitch control={control} name="histFull" />
      </View>
      <View className="shrink grow-[2] basis-[330px] gap-0.5">
        <StretchTabs
          {...{ control, names, usable, chosen }}
          onChoose={(name) => setPlace(names.indexOf(name))}
        />
        <StretchSlider
          key={chosen}
          control={control}
          name={chosen}
          onType={() => onType(chosen)}
        />
      </View>
    </>
  );
};
