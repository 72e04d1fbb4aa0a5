import type { ReactNode } from 'react';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { InlineMessage } from '@/components/layout/InlineMessage';
import { explainFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Tile } from '@/imaging/basics/tile';
import { autoLevels } from '@/imaging/preview/auto-stretch';
import { useSetting } from '@/stores/settings.store';

import { FrameCanvas } from './canvas/FrameCanvas';
import type { Preview } from './canvas/preview-cache';
import { useCamera } from './canvas/use-camera';
import { useLevels } from './canvas/use-levels';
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
  onTiles: (tiles: Tile[]) => void;
}): ReactNode => {
  const target = useSetting('autoTarget');
  const { frame, channels, range } = preview;
  const wanted = useMemo(
    () => autoLevels(frame.info, channels, range, target),
    [frame, channels, range, target],
  );
  const [levels, show] = useLevels(wanted);
  const before = useRef(frame);
  useLayoutEffect(() => {
    show(wanted, before.current === frame);
    before.current = frame;
  }, [show, wanted, frame]);

  const camera = useCamera();
  return <FrameCanvas {...canvas} {...{ preview, levels, camera }} />;
};

/** An auto-stretched frame to pinch and drag, which fills its parent. */
export const FramePicture = ({
  files,
  shown = 0,
  ...canvas
}: FramePictureProps): ReactNode => {
  const { shown: outcome, cache } = usePreviews(
    useShallow((all: FrameFile[]) => [
      ...all.slice(shown),
      ...all.slice(0, shown),
    ])(files),
  );
  const { preview, fault } = outcome ?? {};
  return (
    <View className="flex-1 justify-center overflow-hidden bg-black">
      {fault ? (
        <View className="p-3">
          <InlineMessage phrase={explainFault(fault)} />
        </View>
      ) : preview ? (
        <AutoStretched {...canvas} preview={preview} onTiles={cache.setTiles} />
      ) : (
        <Reading />
      )}
    </View>
  );
};
