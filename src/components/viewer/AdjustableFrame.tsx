import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ViewControl, ViewState } from '@/actions/viewer';
import { keepZoom, openView } from '@/actions/viewer';
import type { Levels } from '@/imaging/preview/stretch';
import { levelsOf } from '@/imaging/preview/stretch';

import { FrameCanvas } from './canvas/FrameCanvas';
import { useCamera } from './canvas/use-camera';
import { useLevels } from './canvas/use-levels';
import type { Look } from './canvas/use-looks';
import { fitZoom } from './canvas/viewport';
import { ControlPanel } from './panel/ControlPanel';
import type { TypedValue } from './panel/ValueDialog';

interface AdjustableFrameProps {
  fileId: string;
  look: Look;
  onFault: (error: unknown) => void;
  onType: (value: TypedValue) => void;
}

const levelsIn = (
  { stretch, scale }: ViewState,
  { channels }: ViewControl,
): Levels => levelsOf(stretch, scale, channels.length);

/** The picture under its control panel, as the file was last left. */
export const AdjustableFrame = ({
  fileId,
  look,
  onFault,
  onType,
}: AdjustableFrameProps): ReactNode => {
  const { t } = useTranslation();
  const [control] = useState(() => openView(fileId, look.channels, look.range));
  const opened = control.store.getInitialState();
  const [levels, show] = useLevels(levelsIn(opened, control));
  const camera = useCamera(look.frame.info, opened.zoom);
  const [covered, setCovered] = useState(0);

  useEffect(
    () =>
      control.store.subscribe((state, before) => {
        if (state.stretch !== before.stretch || state.scale !== before.scale)
          show(levelsIn(state, control), state.scale !== before.scale);
      }),
    [control, show],
  );
  useEffect(() => {
    if (look.clipping) control.setRange(look.range);
  }, [control, look]);
  useEffect(
    () => () => {
      const [{ zoom }, stage] = [camera.view.get(), camera.stage.get()];
      if (stage) keepZoom(fileId, zoom > fitZoom(stage) ? zoom : 0);
    },
    [fileId, camera],
  );

  return (
    <>
      <FrameCanvas
        {...{ look, levels, camera, covered, onFault }}
        label={t('viewer.picture', { name: look.frame.file.name })}
      />
      <ControlPanel
        {...{ control, camera }}
        clipping={look.clipping}
        onCover={setCovered}
        onType={(name) => onType({ control, name })}
      />
    </>
  );
};
