import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Glyph } from '@/components/Glyph';
import { Tappable } from '@/components/Tappable';
import type { Camera } from '@/components/viewer/canvas/use-camera';
import { glideTo } from '@/components/viewer/canvas/use-gestures';
import { confine, nextStop } from '@/components/viewer/canvas/viewport';
import { Words } from '@/components/Words';

/** The zoom readout. A tap does what a double tap on the picture's centre does. */
export const ZoomButton = ({
  camera: { view, viewport },
}: {
  camera: Camera;
}): ReactNode => {
  const { t } = useTranslation();
  const [percent, setPercent] = useState(0);
  useAnimatedReaction(
    () =>
      viewport.value
        ? Math.round(100 * confine(view.value, viewport.value).zoom)
        : 0,
    (now, before) => {
      if (now !== before) scheduleOnRN(setPercent, now);
    },
  );
  const step = (): void => {
    const now = viewport.get();
    if (!now) return;
    const centre = { x: now.width / 2, y: now.height / 2 };
    glideTo(view, now, nextStop(view.get(), now, centre));
  };
  return (
    <Tappable
      label={t('viewer.zoom', { percent })}
      onPress={step}
      className="min-w-[76px] flex-row items-center justify-center gap-1 pl-2"
    >
      <Glyph name="magnify" size={18} tone="dim" />
      <Words kind="strong">{percent > 0 && `${percent}%`}</Words>
    </Tappable>
  );
};
