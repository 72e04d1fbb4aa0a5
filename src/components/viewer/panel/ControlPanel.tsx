import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { ViewControl } from '@/actions/viewer/view-control';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import type { Camera } from '@/components/viewer/canvas/use-camera';
import { useIsWide } from '@/components/viewer/Stage';
import type { StretchKey } from '@/imaging/preview/stretch';

import { Histogram, HistogramEnds } from './Histogram';
import { PANEL_CARD, PanelButton } from './PanelButton';
import { StretchControls } from './StretchControls';
import { ZoomButton } from './ZoomButton';

interface ControlPanelProps {
  control: ViewControl;
  camera: Camera;
  /** Given while Corners is on. */
  onLeaveCorners?: () => void;
  onType: (name: StretchKey) => void;
  onFold: () => void;
}

export const ControlPanel = ({
  control,
  camera,
  onLeaveCorners,
  onType,
  onFold,
}: ControlPanelProps): ReactNode => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const histLog = useStore(control.store, (state) => state.histLog);
  const stretch = <StretchControls {...{ control, onType }} />;
  return (
    <View
      role="group"
      aria-label={t('viewer.controls')}
      className={`flex-row gap-x-1 ${isWide ? 'flex-nowrap' : 'flex-wrap'} ${PANEL_CARD}`}
    >
      <View className="h-[90px] shrink grow basis-24 px-1.5 pt-1">
        <Histogram control={control} />
        <HistogramEnds control={control} />
        <PanelButton
          role="switch"
          aria-checked={histLog}
          label={t('viewer.histogram.logSwitch')}
          words={t(`viewer.histogram.${histLog ? 'log' : 'linear'}`)}
          onPress={() => control.chooseHistogram({ histLog: !histLog })}
          className="absolute -top-1 right-[12%]"
        />
      </View>
      {isWide && stretch}
      <View className="w-16 gap-0.5">
        <PanelButton
          fill="go"
          label={t('viewer.auto')}
          onPress={control.autoStretch}
        />
        <PanelButton
          fill="raised"
          label={t('viewer.reset')}
          onPress={control.reset}
        />
      </View>
      <View className="w-11 gap-0.5">
        <ZoomButton {...{ camera, onLeaveCorners }} />
        <GlyphButton
          icon="chevron-down"
          label={t('viewer.fold')}
          onPress={onFold}
        />
      </View>
      {!isWide && <View className="w-full flex-row">{stretch}</View>}
    </View>
  );
};

/** What is left of the panel: a small histogram, which opens it again. */
export const FoldedPanel = ({
  control,
  onUnfold,
}: {
  control: ViewControl;
  onUnfold: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <Tappable
      label={t('viewer.unfold')}
      onPress={onUnfold}
      className={PANEL_CARD}
    >
      <View pointerEvents="none" className="h-16 p-1">
        <Histogram control={control} />
        <View className="absolute right-[14%] top-0">
          <Glyph name="chevron-up" tone="dim" />
        </View>
      </View>
    </Tappable>
  );
};
