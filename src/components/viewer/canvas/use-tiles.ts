import { useEffect, useMemo, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { Tile } from '@/imaging/basics/tile';
import { createJob } from '@/imaging/job';
import { readTiles, TILE_SIDE, tilesIn } from '@/imaging/preview/tiles';

import type { Layer } from './layer';
import { releaseLayers, toLayer } from './layer';
import type { View, Viewport } from './viewport';
import { confine } from './viewport';

/** Tiles held beyond those in view: 19 MB in colour. */
const SPARE_TILES = 24;

interface Held {
  frame: Frame;
  layer: Layer;
}

/** The stored pixels in view, rounded out to tiles so that it seldom changes. */
function areaInView(view: View, viewport: Viewport, flipped: boolean): Tile {
  'worklet';
  const span = (centre: number, points: number) => {
    const reach = points / view.zoom / 2;
    const from = Math.floor((centre - reach) / TILE_SIDE) * TILE_SIDE;
    return [from, Math.ceil((centre + reach) / TILE_SIDE) * TILE_SIDE - from];
  };
  const [x, width] = span(view.x, viewport.width);
  const [y, height] = span(
    flipped ? viewport.frame.height - view.y : view.y,
    viewport.height,
  );
  return { x, y, width, height } as Tile;
}

const samePlace = (a: Tile, b: Tile): boolean => a.x === b.x && a.y === b.y;

/** The frame's full-resolution tiles that are in view, read as they come into it from the zoom `from` up. */
export const useTiles = (
  frame: Frame,
  view: SharedValue<View>,
  viewport: Viewport,
  from: number,
  onFault: (error: unknown) => void,
): Layer[] => {
  const [area, setArea] = useState<Tile | null>(null);
  const [shown, setShown] = useState<Held[]>([]);
  const held = useRef<Held[]>([]);
  const flipped = frame.info.rowOrder === 'bottom-up';

  useAnimatedReaction(
    () => {
      const now = confine(view.value, viewport);
      return now.zoom >= from ? areaInView(now, viewport, flipped) : null;
    },
    (next, previous) => {
      if (JSON.stringify(next) !== JSON.stringify(previous))
        scheduleOnRN(setArea, next);
    },
  );

  useEffect(() => {
    if (!area) return;
    const wanted = tilesIn(area, frame.info);
    // Another frame's tiles count as in view too, so that a switch back to it is at once.
    const inView = ({ layer }: Held): boolean =>
      wanted.some((tile) => samePlace(tile, layer));
    const spare = held.current.filter((tile) => !inView(tile));
    const dropped = spare.splice(0, spare.length - SPARE_TILES);
    held.current = [...spare, ...held.current.filter(inView)];
    const show = (): void => setShown(held.current.filter(inView));
    show();
    releaseLayers(dropped.map(({ layer }) => layer));

    const missing = wanted.filter(
      (tile) =>
        !held.current.some(
          (it) => it.frame === frame && samePlace(it.layer, tile),
        ),
    );
    if (missing.length === 0) return;
    const leaving = new AbortController();
    const { signal } = leaving;
    withFrame(frame, (open) =>
      readTiles(open, missing, createJob({ signal }), (texture) => {
        if (signal.aborted) return;
        held.current.push({ frame, layer: toLayer(texture) });
        show();
      }),
    ).catch((error) => signal.aborted || onFault(error));
    return () => leaving.abort();
  }, [frame, area, onFault]);

  useEffect(
    () => () => releaseLayers(held.current.splice(0).map(({ layer }) => layer)),
    [],
  );

  return useMemo(
    () => shown.filter((it) => it.frame === frame).map(({ layer }) => layer),
    [shown, frame],
  );
};
