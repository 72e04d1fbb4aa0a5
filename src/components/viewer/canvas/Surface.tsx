import type { SkPicture } from '@shopify/react-native-skia';
import { Canvas, Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

export interface SurfaceProps {
  picture: SharedValue<SkPicture>;
}

/** Rendered once, since each render of a Canvas leaves a recorder that holds the picture of that moment. */
export const Surface = memo(({ picture }: SurfaceProps): ReactNode => (
  // On its default P3 surface, iOS would convert the packed codes as if they were colours.
  <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
    <Picture picture={picture} />
  </Canvas>
));
