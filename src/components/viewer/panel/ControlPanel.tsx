import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ViewControl } from '@/actions/viewer/view-control';
import type { Camera } from '@/components/viewer/canvas/use-camera';
import type { StretchKey } from '@/imaging/preview/stretch';

import type { NightProps } from './NightGraph';
import { NextDoubtfulButton, NightGraph } from './NightGraph';
import { PanelButton } from './PanelButton';
import { StretchControls } from './StretchControls';
import { CurveSwitch } from './Switches';
import { ZoomButton } from './ZoomButton';

interface ControlPanelProps {
  /** Null while there is no picture; the panel keeps its place, so that no button moves. */
  control: ViewControl | null;
  camera: Camera;
  night: NightProps;
  /** A phone has room for the night only in place of the histogram and sliders. */
  nightAt: 'above' | 'instead' | null;
  onType: (name: StretchKey) => void;
}

const ROW = 'min-h-[90px] flex-row gap-1';
const COLUMN = 'w-16 gap-0.5';

export const ControlPanel = ({
  control,
  camera,
  night,
  nightAt,
  onType,
}: ControlPanelProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('viewer.controls')}
      className={`gap-1 rounded-xl p-1 ${control || nightAt ? 'bg-card/90' : 'bg-transparent'}`}
    >
      {nightAt === 'above' && (
        <View className={ROW}>
          <NightGraph {...night} />
          <View className={COLUMN}>
            <NextDoubtfulButton {...night} />
          </View>
        </View>
      )}
      <View className={ROW}>
        {nightAt === 'instead' ? (
          <NightGraph {...night} />
        ) : (
          control && <StretchControls control={control} onType={onType} />
        )}
        <View className={COLUMN}>
          {control && (
            <>
              <PanelButton
                fill="go"
                label={t('viewer.auto')}
                onPress={control.autoStretch}
              />
              <PanelButton label={t('viewer.reset')} onPress={control.reset} />
            </>
          )}
        </View>
        <View className={COLUMN}>
          {nightAt === 'instead' ? (
            <NextDoubtfulButton {...night} />
          ) : (
            control && <CurveSwitch control={control} />
          )}
          {control && <ZoomButton camera={camera} />}
        </View>
      </View>
    </View>
  );
};
