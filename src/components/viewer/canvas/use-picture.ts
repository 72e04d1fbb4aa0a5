import type { SkPicture } from '@shopify/react-native-skia';
import { createPicture } from '@shopify/react-native-skia';
import { useEffect, useLayoutEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import type { Levels } from '@/imaging/preview/stretch';

import type { Scene } from './draw-frame';
import { drawFrame } from './draw-frame';
import { GRACE_MS } from './layer';
import type { View } from './viewport';

const BLANK = createPicture(() => {});
/** A canvas that is mounting may have just taken the one before the newest. */
const PICTURES_KEPT = 2;

/**
 * The scene, recorded anew on the UI thread at each change. A picture holds its
 * images but tells the collector only its own size, so each is disposed of here.
 */
export const usePicture = (
  scene: Scene,
  view: SharedValue<View>,
  levels: SharedValue<Levels>,
): SharedValue<SkPicture> => {
  const staged = useSharedValue<Scene | null>(null);
  useLayoutEffect(() => staged.set(scene), [staged, scene]);
  const recorded = useDerivedValue(() => {
    const now = staged.value;
    return now && drawFrame(now, view.value, levels.value);
  });

  const kept = useSharedValue<SkPicture[]>([]);
  useAnimatedReaction(
    () => recorded.value,
    (newest, previous) => {
      if (!newest || newest === previous) return;
      const pictures = [newest, ...kept.value];
      pictures.splice(PICTURES_KEPT).forEach((old) => old.dispose());
      kept.value = pictures;
    },
  );
  useEffect(() => {
    const release = (): void => {
      'worklet';
      kept.value.forEach((last) => last.dispose());
      kept.value = [];
    };
    return () => void setTimeout(() => scheduleOnUI(release), GRACE_MS);
  }, [kept]);
  return useDerivedValue(
    () => recorded.value ?? BLANK,
  ) as SharedValue<SkPicture>;
};
