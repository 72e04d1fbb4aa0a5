import type { OpenFrame } from '@/fits/frame';
import { readStoredRows } from '@/fits/frame';
import { bytesPerSample, decodeSamples } from '@/fits/samples';
import type { FrameShape } from '@/fits/shape';
import { debayerTile, mosaicAround } from '@/imaging/basics/debayer';
import type { Tile } from '@/imaging/basics/tile';
import type { Job } from '@/imaging/job';

import { closeRange, layoutOf, openRange, widenRange } from './picture';
import { inSteps } from './steps';
import type { Texture } from './texture';
import { packTexture } from './texture';

export const TILE_SIDE = 256;
const READ_BYTES = 1 << 21;

/** The tiles of the frame's fixed grid that `area` touches, nearest its centre first. */
export const tilesIn = (
  area: Tile,
  frame: Pick<FrameShape, 'width' | 'height'>,
): Tile[] => {
  const starts = (from: number, length: number, limit: number): number[] => {
    const first = Math.floor(Math.max(0, from) / TILE_SIDE);
    const end = Math.ceil(Math.min(limit, from + length) / TILE_SIDE);
    return Array.from(
      { length: end - first },
      (_, i) => (first + i) * TILE_SIDE,
    );
  };
  const distance = ({ x, y }: Tile): number =>
    Math.hypot(
      x + (TILE_SIDE - area.width) / 2 - area.x,
      y + (TILE_SIDE - area.height) / 2 - area.y,
    );
  return starts(area.y, area.height, frame.height)
    .flatMap((y) =>
      starts(area.x, area.width, frame.width).map((x) => ({
        x,
        y,
        width: Math.min(TILE_SIDE, frame.width - x),
        height: Math.min(TILE_SIDE, frame.height - y),
      })),
    )
    .sort((a, b) => distance(a) - distance(b));
};

/** The stored samples of `areas`, which share their rows, so that those are read once. */
const cutOut = async (
  frame: OpenFrame,
  plane: number,
  areas: Tile[],
  job: Job,
): Promise<Uint8Array[]> => {
  const size = bytesPerSample(frame.info.bitpix);
  const rowBytes = frame.info.width * size;
  const stripRows = Math.ceil(READ_BYTES / rowBytes);
  const { y, height } = areas[0]!;
  const cuts = areas.map(({ width }) => new Uint8Array(width * height * size));
  for (let top = 0; top < height; top += stripRows) {
    const count = Math.min(stripRows, height - top);
    const strip = await readStoredRows(frame, { plane, first: y + top, count });
    areas.forEach(({ x, width }, i) => {
      for (let row = 0; row < count; row++) {
        const start = row * rowBytes + x * size;
        const cut = strip.subarray(start, start + width * size);
        cuts[i]!.set(cut, (top + row) * cut.length);
      }
    });
    await job.checkpoint();
  }
  return cuts;
};

/** Reads `tiles` at full resolution, debayered, and hands them over a row at a time, since each handing over costs a redraw. */
export const readTiles = async (
  frame: OpenFrame,
  tiles: Tile[],
  job: Job,
  onRow: (textures: Texture[]) => void,
): Promise<void> => {
  const { info, encoding } = frame;
  const pattern = layoutOf(info).period > 1 ? info.bayerPattern : null;
  const rowsOf = ({ y, height }: Tile): string => `${y}+${height}`;
  for (const rows of new Set(tiles.map(rowsOf))) {
    const row = tiles.filter((tile) => rowsOf(tile) === rows);
    const areas = pattern ? row.map((tile) => mosaicAround(tile, info)) : row;
    const cuts: Uint8Array[][] = [];
    for (let plane = 0; plane < info.channels; plane++)
      cuts.push(await cutOut(frame, plane, areas, job));

    const textures: Texture[] = [];
    for (const [i, tile] of row.entries()) {
      const area = areas[i]!;
      const range = openRange();
      const stored: Float32Array[] = [];
      for (const plane of cuts) {
        const values = new Float32Array(area.width * area.height);
        stored.push(decodeSamples(plane[i]!, encoding, values));
        await inSteps(values.length, job, (from, to) =>
          widenRange(range, values, from, to),
        );
      }
      const planes = pattern
        ? debayerTile(stored[0]!, area, tile, pattern)
        : stored;
      const picture = { ...tile, step: 1, planes, range: closeRange(range) };
      textures.push(await packTexture(picture, job));
    }
    onRow(textures);
  }
};
