import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ViewControl } from '@/actions/viewer';
import { ActionButton } from '@/components/ActionButton';
import { GlyphButton } from '@/components/GlyphButton';
import type { Camera } from '@/components/viewer/canvas/use-camera';
import type { Clipping } from '@/imaging/preview/full-pass';
import type { StretchKey } from '@/imaging/preview/stretch';

import { Figures } from './Figures';
import { Histogram } from './Histogram';
import { HistogramToggles } from './HistogramToggles';
import { StretchSlider } from './StretchSlider';
import { StretchTabs } from './StretchTabs';
import { ZoomButton } from './ZoomButton';

interface ControlPanelProps {
  control: ViewControl;
  camera: Camera;
  clipping: Clipping | null;
  /** Hears how many points at the bottom of the picture the panel hides. */
  onCover: (points: number) => void;
  onType: (name: StretchKey) => void;
}

const MARGIN = 6;

export const ControlPanel = ({
  control,
  camera,
  clipping,
  onCover,
  onType,
}: ControlPanelProps): ReactNode => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(insets.bottom, MARGIN);
  const [folded, setFolded] = useState(false);
  const [chosen, setChosen] = useState<StretchKey>('black');
  const toggleFold = (): void => {
    if (!folded) onCover(0);
    setFolded(!folded);
  };

  return (
    <View
      pointerEvents="box-none"
      className="absolute items-center"
      style={{
        bottom,
        left: insets.left + MARGIN,
        right: insets.right + MARGIN,
      }}
    >
      <View pointerEvents="box-none" className="w-full max-w-5xl gap-1.5">
        <View className="flex-row self-end rounded-xl bg-card/90">
          <ZoomButton camera={camera} />
          <GlyphButton
            icon={folded ? 'tune-variant' : 'chevron-down'}
            label={t(folded ? 'viewer.unfold' : 'viewer.fold')}
            onPress={toggleFold}
          />
        </View>
        {!folded && (
          <View
            role="group"
            aria-label={t('viewer.controls')}
            className="rounded-xl bg-card/90 px-1.5 pb-1.5"
            onLayout={({ nativeEvent }) =>
              onCover(nativeEvent.layout.height + bottom)
            }
          >
            <Figures channels={control.channels} clipping={clipping} />
            <View className="flex-row gap-1">
              <Histogram control={control} />
              <HistogramToggles control={control} />
              <View className="grow-[3] basis-[320px] gap-0.5">
                <StretchTabs {...{ control, chosen }} onChoose={setChosen} />
                <StretchSlider
                  key={chosen}
                  control={control}
                  name={chosen}
                  onType={() => onType(chosen)}
                />
              </View>
              <View className="gap-0.5">
                <ActionButton
                  fill="go"
                  label={t('viewer.auto')}
                  onPress={control.autoStretch}
                />
                <ActionButton
                  label={t('viewer.reset')}
                  onPress={control.reset}
                />
              </View>
            </View>
          </View>
        )}
      </View>
    </View>
  );
};
