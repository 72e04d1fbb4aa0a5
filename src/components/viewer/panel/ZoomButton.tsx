import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Camera } from '@/components/viewer/canvas/use-camera';
import { glideTo } from '@/components/viewer/canvas/use-gestures';
import {
  centreOf,
  confine,
  nextStop,
} from '@/components/viewer/canvas/viewport';

import { PanelButton } from './PanelButton';

/** The zoom readout. A tap does what a double tap on the picture's centre does. */
export const ZoomButton = ({
  camera: { view, viewport },
  onLeaveCorners,
}: {
  camera: Camera;
  /** Given while Corners is on, which is always at 100%. */
  onLeaveCorners?: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const [zoomed, setPercent] = useState(0);
  useAnimatedReaction(
    () =>
      viewport.value
        ? Math.round(100 * confine(view.value, viewport.value).zoom)
        : 0,
    (now, before) => {
      if (now !== before) scheduleOnRN(setPercent, now);
    },
  );
  const percent = onLeaveCorners ? 100 : zoomed;
  const step = (): void => {
    const now = viewport.get();
    if (!now) return;
    glideTo(view, now, nextStop(view.get(), now, centreOf(now)));
  };
  return (
    <PanelButton
      label={t('viewer.zoom', { percent })}
      words={percent > 0 ? `${percent}%` : ''}
      onPress={onLeaveCorners ?? step}
    />
  );
};
