import { Canvas, Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { useDerivedValue } from 'react-native-reanimated';

import { PREVIEW_SIDE } from '@/imaging/preview/picture';
import type { Levels } from '@/imaging/preview/stretch';

import { drawFrame } from './draw-frame';
import type { Camera } from './use-camera';
import { useGestures } from './use-gestures';
import type { Preview } from './use-previews';
import { useTiles } from './use-tiles';
import { useWheel } from './use-wheel';
import type { Point, Viewport } from './viewport';
import { confine, zoomBy } from './viewport';

interface FrameCanvasProps {
  preview: Preview;
  levels: SharedValue<Levels>;
  camera: Camera;
  label: string;
  /** Points along the bottom that a panel hides. */
  covered?: number;
  onTap?: () => void;
  onFault: (error: unknown) => void;
}

const StagedFrame = ({
  preview: { frame, overview },
  levels,
  camera,
  viewport,
  onTap,
  onFault,
}: FrameCanvasProps & { viewport: Viewport }): ReactNode => {
  const { view } = camera;
  const { width, height, rowOrder } = frame.info;
  // A frame within the preview's size is shown from its own pixels at any zoom.
  const tilesFrom = Math.max(width, height) > PREVIEW_SIDE ? 1 : 0;
  const tiles = useTiles(frame, view, viewport, tilesFrom, onFault);
  const scene = useMemo(
    () => ({
      overview,
      tiles,
      tilesFrom,
      viewport,
      flipped: rowOrder === 'bottom-up',
      pixelRatio: PixelRatio.get(),
    }),
    [overview, tiles, tilesFrom, viewport, rowOrder],
  );
  const picture = useDerivedValue(() =>
    drawFrame(scene, confine(view.value, scene.viewport), levels.value),
  );

  useEffect(() => camera.viewport.set(viewport), [camera, viewport]);
  const surface = useRef<View>(null);
  const zoomByWheel = useCallback(
    (factor: number, focus: Point) =>
      view.set(zoomBy(view.get(), viewport, factor, focus)),
    [view, viewport],
  );
  useWheel(surface, zoomByWheel);

  return (
    <GestureDetector gesture={useGestures(view, viewport, onTap)}>
      <View ref={surface} style={StyleSheet.absoluteFill} collapsable={false}>
        {/* On its default P3 surface, iOS would convert the packed codes as if they were colours. */}
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
};

/** A frame that fills its parent, to pinch and drag. Gestures and `levels` reach it without a render. */
export const FrameCanvas = (props: FrameCanvasProps): ReactNode => {
  const { covered = 0, label } = props;
  const { width, height } = props.preview.frame.info;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => ({ ...size, frame: { width, height }, covered }),
    [size, width, height, covered],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that lies under another has no size in a browser.
        if (layout.width > 0 && layout.height > 0)
          setSize({ width: layout.width, height: layout.height });
      }}
    >
      {size.width > 0 && <StagedFrame {...props} viewport={viewport} />}
    </View>
  );
};
