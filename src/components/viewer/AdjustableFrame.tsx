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
import type { Preview } from './canvas/use-previews';
import { fitZoom } from './canvas/viewport';
import { ControlPanel } from './panel/ControlPanel';
import type { TypedValue } from './panel/ValueDialog';

interface AdjustableFrameProps {
  fileId: string;
  preview: Preview;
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
  preview,
  onFault,
  onType,
}: AdjustableFrameProps): ReactNode => {
  const { t } = useTranslation();
  const [control] = useState(() =>
    openView(fileId, preview.channels, preview.range),
  );
  const opened = control.store.getInitialState();
  const [levels, show] = useLevels(levelsIn(opened, control));
  const camera = useCamera(preview.frame.info, opened.zoom);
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
    if (preview.clipping) control.setRange(preview.range);
  }, [control, preview]);
  useEffect(
    () => () => {
      const [{ zoom }, viewport] = [camera.view.get(), camera.viewport.get()];
      if (viewport) keepZoom(fileId, zoom > fitZoom(viewport) ? zoom : 0);
    },
    [fileId, camera],
  );

  return (
    <>
      <FrameCanvas
        {...{ preview, levels, camera, covered, onFault }}
        label={t('viewer.picture', { name: preview.frame.file.name })}
      />
      <ControlPanel
        {...{ control, camera }}
        clipping={preview.clipping}
        onCover={setCovered}
        onType={(name) => onType({ control, name })}
      />
    </>
  );
};
