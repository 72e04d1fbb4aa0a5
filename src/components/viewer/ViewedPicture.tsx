import type { ComponentProps, ReactNode } from 'react';
import { useEffect, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import type { SharedValue } from 'react-native-reanimated';

import type { ViewControl } from '@/actions/viewer/view-control';
import type { Levels } from '@/imaging/preview/stretch';
import { levelsOf } from '@/imaging/preview/stretch';

import { FrameCanvas } from './canvas/FrameCanvas';
import { useLevels } from './canvas/use-levels';

type Props = Omit<ComponentProps<typeof FrameCanvas>, 'levels' | 'label'> & {
  control: ViewControl;
};

const levelsIn = ({ store, channels }: ViewControl): Levels => {
  const { stretch, scale } = store.getState();
  return levelsOf(stretch, scale, channels.length);
};

/** The shader's levels, which follow a control without a render. */
const useShownLevels = (control: ViewControl): SharedValue<Levels> => {
  const [levels, show] = useLevels(levelsIn(control));
  // In the same commit as the scene, so that no frame is drawn with another's levels.
  useLayoutEffect(() => {
    show(levelsIn(control), false);
    return control.store.subscribe((state, before) => {
      if (state.stretch !== before.stretch || state.scale !== before.scale)
        show(
          levelsIn(control),
          state.scale !== before.scale && state.origin === before.origin,
        );
    });
  }, [control, show]);
  return levels;
};

/** A frame as its control stretches it. */
export const ViewedPicture = ({ control, ...canvas }: Props): ReactNode => {
  const { t } = useTranslation();
  const { frame, range, clipping } = canvas.preview;
  const levels = useShownLevels(control);
  useEffect(() => {
    if (clipping) control.setRange(range);
  }, [control, clipping, range]);
  return (
    <FrameCanvas
      {...canvas}
      levels={levels}
      label={t('viewer.picture', { name: frame.file.name })}
    />
  );
};
