import type { ReactNode } from 'react';
import { useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { InlineMessage } from '@/components/InlineMessage';
import { explainFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import { autoLevels } from '@/imaging/preview/auto-stretch';
import { useSetting } from '@/stores/settings.store';

import { FrameCanvas } from './canvas/FrameCanvas';
import { useCamera } from './canvas/use-camera';
import { useLevels } from './canvas/use-levels';
import type { Preview } from './canvas/use-previews';
import { usePreviews } from './canvas/use-previews';
import { Reading } from './Reading';

interface FramePictureProps {
  /** Frames of one size. Each is read again only when it is another object. */
  files: FrameFile[];
  /** Which of them is in view; all share one zoom and pan. */
  shown?: number;
  label: string;
  onTap?: () => void;
}

const AutoStretched = ({
  preview,
  ...canvas
}: Pick<FramePictureProps, 'label' | 'onTap'> & {
  preview: Preview;
  onFault: (error: unknown) => void;
}): ReactNode => {
  const target = useSetting('autoTarget');
  const wanted = useMemo(
    () =>
      autoLevels(preview.frame.info, preview.channels, preview.range, target),
    [preview, target],
  );
  const [levels, show] = useLevels(wanted);
  const before = useRef(preview.frame);
  useEffect(() => {
    show(wanted, before.current === preview.frame);
    before.current = preview.frame;
  }, [show, wanted, preview.frame]);

  const camera = useCamera(preview.frame.info);
  return <FrameCanvas {...canvas} {...{ preview, levels, camera }} />;
};

/** An auto-stretched frame to pinch and drag, which fills its parent. */
export const FramePicture = ({
  files,
  shown = 0,
  ...canvas
}: FramePictureProps): ReactNode => {
  const { previews, fault, fail } = usePreviews(files);
  const preview =
    previews.length === files.length ? previews[shown] : undefined;
  return (
    <View className="flex-1 justify-center overflow-hidden bg-black">
      {fault ? (
        <View className="p-3">
          <InlineMessage phrase={explainFault(fault)} />
        </View>
      ) : preview ? (
        <AutoStretched {...canvas} preview={preview} onFault={fail} />
      ) : (
        <Reading />
      )}
    </View>
  );
};
