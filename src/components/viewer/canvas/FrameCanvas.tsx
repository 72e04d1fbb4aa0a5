import type { ReactNode } from 'react';
import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';

import type { Tile } from '@/imaging/basics/tile';
import { PREVIEW_SIDE } from '@/imaging/preview/picture';
import type { Levels } from '@/imaging/preview/stretch';

import { cornerPanes } from './area';
import type { Preview } from './preview-cache';
import { Surface } from './Surface';
import { useArea } from './use-area';
import type { Camera } from './use-camera';
import type { Touches } from './use-gestures';
import { useGestures } from './use-gestures';
import { usePicture } from './use-picture';
import { useWheel } from './use-wheel';
import type { Box, Point, Viewport } from './viewport';
import { carryView, zoomBy } from './viewport';

interface FrameCanvasProps extends Touches {
  preview: Preview;
  levels: SharedValue<Levels>;
  camera: Camera;
  label: string;
  /** The part of the canvas to show Corners in, in place of the whole frame. */
  corners?: Box | null;
  turned?: boolean;
  marked?: Point | null;
  onTiles: (tiles: Tile[]) => void;
}

const StagedFrame = ({
  preview: { frame, overview, tiles },
  levels,
  camera,
  viewport,
  marked = null,
  corners = null,
  onTiles,
  ...touches
}: FrameCanvasProps & { viewport: Viewport }): ReactNode => {
  const { view } = camera;
  const { width, height, rowOrder } = frame.info;
  useLayoutEffect(() => {
    const before = camera.viewport.get();
    if (before) camera.view.set(carryView(camera.view.get(), before, viewport));
    camera.viewport.set(viewport);
  }, [camera, viewport]);

  // A frame within the preview's size is shown from its own pixels at any zoom.
  const tilesFrom = Math.max(width, height) > PREVIEW_SIDE ? 1 : 0;
  const scene = useMemo(
    () => ({
      overview,
      tiles,
      tilesFrom,
      marked,
      viewport,
      corners: corners && cornerPanes(corners, viewport),
      flipped: rowOrder === 'bottom-up',
      pixelRatio: PixelRatio.get(),
    }),
    [overview, tiles, tilesFrom, marked, viewport, corners, rowOrder],
  );
  useArea(view, scene, onTiles);
  const picture = usePicture(scene, view, levels);

  const surface = useRef<View>(null);
  const zoomByWheel = useCallback(
    (factor: number, focus: Point) =>
      corners ?? view.set(zoomBy(view.get(), viewport, factor, focus)),
    [view, viewport, corners],
  );
  useWheel(surface, zoomByWheel);

  return (
    <GestureDetector gesture={useGestures(view, viewport, !corners, touches)}>
      <View ref={surface} style={StyleSheet.absoluteFill} collapsable={false}>
        <Surface picture={picture} />
      </View>
    </GestureDetector>
  );
};

/** A frame that fills its parent, to pinch and drag. Gestures and `levels` reach it without a render. */
export const FrameCanvas = (props: FrameCanvasProps): ReactNode => {
  const { turned = false, label, onTap, preview } = props;
  const { width, height } = preview.frame.info;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const viewport = useMemo(
    () => ({
      ...size,
      frame: { width, height },
      turned,
    }),
    [size, width, height, turned],
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-busy={!preview.clipping}
      onAccessibilityTap={onTap}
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
