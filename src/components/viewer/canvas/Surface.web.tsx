import type { SkPicture } from '@shopify/react-native-skia';
import { SkiaPictureView } from '@shopify/react-native-skia';
import type { ReactNode, Ref } from 'react';
import { useCallback, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';

import type { SurfaceProps } from './Surface';

/** On the web a Canvas wraps each picture in one of its own, which it never disposes of. */
export const Surface = ({ picture }: SurfaceProps): ReactNode => {
  const view = useRef<{ setPicture(picture: SkPicture): void }>(null);
  const show = useCallback(
    (now: SkPicture) => view.current?.setPicture(now),
    [],
  );
  useAnimatedReaction(() => picture.value, show);
  return (
    <SkiaPictureView
      // The library's types describe only the phones' view.
      ref={view as Ref<never>}
      style={StyleSheet.absoluteFill}
    />
  );
};
