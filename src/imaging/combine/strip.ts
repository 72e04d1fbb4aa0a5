import type { BayerPattern } from '@/fits/bayer';
import { cellAt } from '@/fits/bayer';
import type { SampleEncoding } from '@/fits/samples';
import { debayerTile } from '@/imaging/basics/debayer';
import type { Tile } from '@/imaging/basics/tile';

import type { BlockSamples } from './block';
import { decoderOf, plainKernel, plainPixelOf } from './block';
import { compileKernel } from './kernels/compile';
import type { CombineMethod } from './method';
import { DEFINITIONS } from './methods';
import type { PixelRule } from './methods/definition';
import type { Region, Shift } from './regions';

/** One frame's part of a strip. Indices that may be absent are −1. */
export interface StripFrame extends Shift {
  /** The whole rows that were read. */
  held: Tile;
  /** Where they start in `stored`, in this frame's samples, and in `offset` and `gain`. */
  start: number;
  correctionStart: number;
  table: number;
  encoding: SampleEncoding;
  scale: number;
  cellScales: number[] | null;
  /** One for each of the strip's rules. */
  levels: number[];
}

/** All that it takes to make some rows of the output, as plain data for a worker. */
export interface Strip {
  area: Tile;
  stored: Uint8Array;
  offset: Float32Array | null;
  gain: Float32Array | null;
  tables: Float64Array[];
  kernels: string[];
  frames: StripFrame[];
  regions: (Region & { kernel: number })[];
  /** The frames become calibrated floats before they are combined. */
  calibratesApart: boolean;
  debayer: BayerPattern | null;
  method: CombineMethod;
  /** One for each plane that the strip makes. */
  rules: PixelRule[];
}

export interface CombinedRows {
  /** Big-endian floats. */
  bytes: Uint8Array;
  rowSums: Float64Array;
  maximum: number;
}

/** Work between two pauses: under 100 ms on an interpreter. */
export const SAMPLES_PER_STEP = 400_000;

function scaleCells(values: Float32Array, held: Tile, scales: number[]): void {
  'worklet';
  for (let row = 0; row < held.height; row++) {
    const end = (row + 1) * held.width;
    for (let column = 0; column < 2; column++) {
      const scale = scales[cellAt(column, held.y + row)]!;
      for (let i = row * held.width + column; i < end; i += 2)
        values[i]! *= scale;
    }
  }
}

/** Each frame's held rows as calibrated floats, one after another. */
function* calibrateFrames(strip: Strip): Generator<void, Float32Array[]> {
  'worklet';
  const floats = new Float32Array(
    strip.frames.reduce((sum, { held }) => sum + held.width * held.height, 0),
  );
  const calibrated: Float32Array[] = [];
  let at = 0;
  for (const frame of strip.frames) {
    const columns = frame.held.width * frame.held.height;
    const out = new Float32Array(floats.buffer, 4 * at, columns);
    const { encoding, start, correctionStart } = frame;
    const { offset, gain, stored, tables } = strip;
    const table = tables[frame.table];
    const decode = decoderOf({ buffer: stored.buffer, encoding, table });
    for (let i = 0; i < columns; i++) {
      let value = decode(start + i);
      if (offset) value -= offset[correctionStart + i]!;
      if (gain) value *= gain[correctionStart + i]!;
      // Infinity less itself is NaN.
      out[i] = value - value + value;
    }
    if (frame.cellScales) scaleCells(out, frame.held, frame.cellScales);
    calibrated.push(out);
    at += columns;
    yield;
  }
  return calibrated;
}

/** The samples of `tile` where they lie: as stored, or among the calibrated floats. */
function samplesInPlace(
  strip: Strip,
  calibrated: Float32Array[] | null,
  covering: number[],
  tile: Tile,
): BlockSamples {
  'worklet';
  const starts: number[] = [];
  const correctionStarts: number[] = [];
  covering.forEach((k) => {
    const { dx, dy, held, start, correctionStart } = strip.frames[k]!;
    const corner = (tile.y + dy - held.y) * held.width + tile.x + dx;
    starts.push((calibrated ? calibrated[k]!.byteOffset / 4 : start) + corner);
    correctionStarts.push(correctionStart + corner);
  });
  if (calibrated)
    return { buffer: calibrated[0]!.buffer, encoding: null, starts };
  return {
    buffer: strip.stored.buffer,
    encoding: strip.frames[0]!.encoding,
    starts,
    table: strip.tables[0],
    offset: strip.offset,
    gain: strip.gain,
    correctionStarts,
  };
}

/** The red, green and blue samples of `tile`, made in `room`. */
function samplesDebayered(
  strip: Strip,
  mosaics: Float32Array[],
  covering: number[],
  tile: Tile,
  room: Float32Array,
): BlockSamples[] {
  'worklet';
  const size = tile.width * tile.height;
  const planes = [0, 1, 2].map((plane) => ({
    buffer: room.buffer,
    encoding: null,
    starts: covering.map((_, n) => (3 * n + plane) * size),
  }));
  covering.forEach((k, n) => {
    const { dx, dy, held } = strip.frames[k]!;
    const shifted = {
      x: tile.x + dx,
      y: tile.y + dy,
      width: tile.width,
      height: tile.height,
    };
    debayerTile(
      mosaics[k]!,
      held,
      shifted,
      strip.debayer!,
      planes.map(
        ({ starts }) => new Float32Array(room.buffer, 4 * starts[n]!, size),
      ),
    );
  });
  return planes;
}

/** Cuts a region into tiles of at most `pixels`, always at the same columns, so that row sums add up alike. */
function tilesOf(region: Tile, pixels: number): Tile[] {
  'worklet';
  const width = Math.min(region.width, pixels & ~1);
  const height = Math.floor(pixels / width);
  const tiles: Tile[] = [];
  for (let y = 0; y < region.height; y += height) {
    for (let x = 0; x < region.width; x += width) {
      tiles.push({
        x: region.x + x,
        y: region.y + y,
        width: Math.min(width, region.width - x),
        height: Math.min(height, region.height - y),
      });
    }
  }
  return tiles;
}

function* combineStrip(strip: Strip): Generator<void, CombinedRows[]> {
  'worklet';
  const { area, frames, rules } = strip;
  const calibrated = strip.calibratesApart
    ? yield* calibrateFrames(strip)
    : null;
  const room = new Float32Array(strip.debayer ? SAMPLES_PER_STEP : 0);
  const planes = rules.map(() => ({
    bytes: new Uint8Array(4 * area.width * area.height),
    rowSums: new Float64Array(area.height),
    maximum: -Infinity,
  }));

  const combineTile = (
    tile: Tile,
    covering: number[],
    source: string | undefined,
  ): void => {
    const kernel = source ? compileKernel(source) : plainKernel;
    const samples = strip.debayer
      ? samplesDebayered(strip, calibrated!, covering, tile, room)
      : [samplesInPlace(strip, calibrated, covering, tile)];
    planes.forEach((plane, n) => {
      const block = Object.assign(samples[n]!, {
        scales: covering.map((k) => frames[k]!.scale),
        levels: covering.map((k) => frames[k]!.levels[n]!),
        rows: tile.height,
        columns: tile.width,
        stride: strip.debayer ? tile.width : area.width,
        rule: rules[n]!,
        out: new DataView(plane.bytes.buffer),
        outStart: (tile.y - area.y) * area.width + tile.x,
        outStride: area.width,
        rowSums: plane.rowSums.subarray(tile.y - area.y),
      });
      const maximum = kernel(
        block,
        plainPixelOf(block, DEFINITIONS[strip.method]),
      );
      plane.maximum = Math.max(plane.maximum, maximum);
    });
  };

  for (const region of strip.regions) {
    const pixels = Math.floor(
      SAMPLES_PER_STEP / (rules.length * (region.frames.length + 2)),
    );
    for (const tile of tilesOf(region, pixels)) {
      combineTile(tile, region.frames, strip.kernels[region.kernel]);
      yield;
    }
  }
  return planes;
}

export const COMBINE_STRIP = { name: 'combineStrip', steps: combineStrip };
