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
import type { Look } from './canvas/use-looks';
import { useLooks } from './canvas/use-looks';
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
  look,
  ...canvas
}: Pick<FramePictureProps, 'label' | 'onTap'> & {
  look: Look;
  onFault: (error: unknown) => void;
}): ReactNode => {
  const target = useSetting('autoTarget');
  const wanted = useMemo(
    () => autoLevels(look.frame.info, look.channels, look.range, target),
    [look, target],
  );
  const [levels, show] = useLevels(wanted);
  const before = useRef(look.frame);
  useEffect(() => {
    show(wanted, before.current === look.frame);
    before.current = look.frame;
  }, [show, wanted, look.frame]);

  const camera = useCamera(look.frame.info);
  return <FrameCanvas {...canvas} {...{ look, levels, camera }} />;
};

/** An auto-stretched frame to pinch and drag, which fills its parent. */
export const FramePicture = ({
  files,
  shown = 0,
  ...canvas
}: FramePictureProps): ReactNode => {
  const { looks, fault, fail } = useLooks(files);
  const look = looks.length === files.length ? looks[shown] : undefined;
  return (
    <View className="flex-1 justify-center overflow-hidden bg-black">
      {fault ? (
        <View className="p-3">
          <InlineMessage phrase={explainFault(fault)} />
        </View>
      ) : look ? (
        <AutoStretched {...canvas} look={look} onFault={fail} />
      ) : (
        <Reading />
      )}
    </View>
  );
};
