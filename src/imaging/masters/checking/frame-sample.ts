import type { Frame } from '@/fits/frame';
import { readStoredRows, withFrame } from '@/fits/frame';
import { bytesPerSample, decodeSamples } from '@/fits/samples';

export const GRID = { columns: 12, rows: 8 } as const;

// A tile's mean is then good to about 0.03σ, far under the checks' floors.
const SAMPLES_PER_TILE = 1024;
const RUN_PIXELS = 64;
const RUNS_PER_TILE = 2;

/** A small picture sewn from runs all over a frame. Every pixel keeps its place in the mosaic. */
export interface FrameSample {
  width: number;
  height: number;
  planes: Float32Array[];
}

interface Runs {
  starts: number[];
  length: number;
}

/** Evenly spread runs that start on even pixels; one whole run where they would not fit. */
const spreadRuns = (count: number, length: number, extent: number): Runs =>
  count * length >= extent
    ? { starts: [0], length: extent }
    : {
        starts: Array.from(
          { length: count },
          (_, run) => (((run + 0.5) * extent) / count - length / 2) & ~1,
        ),
        length,
      };

/** Moves the runs of each row to the front of `rows`. */
function gather(
  rows: Uint8Array,
  { starts, length }: Runs,
  rowBytes: number,
  size: number,
): Uint8Array {
  const runBytes = length * size;
  let filled = 0;
  for (let row = 0; row < rows.length; row += rowBytes) {
    for (let run = 0; run < starts.length; run++, filled += runBytes) {
      const from = row + starts[run]! * size;
      rows.copyWithin(filled, from, from + runBytes);
    }
  }
  return rows.subarray(0, filled);
}

/** About 100,000 pixels a plane, whatever the frame's size. */
export const sampleFrame = (target: Frame): Promise<FrameSample> =>
  withFrame(target, async (frame) => {
    const { info, encoding } = frame;
    const across = spreadRuns(
      GRID.columns * RUNS_PER_TILE,
      RUN_PIXELS,
      info.width,
    );
    const width = across.starts.length * across.length;
    const pairsPerTile = Math.ceil(
      (SAMPLES_PER_TILE * GRID.columns) / (2 * width),
    );
    const down = spreadRuns(GRID.rows * pairsPerTile, 2, info.height);
    const height = down.starts.length * down.length;
    const size = bytesPerSample(info.bitpix);

    const planes: Float32Array[] = [];
    for (let plane = 0; plane < info.channels; plane++) {
      const bands = await Promise.all(
        down.starts.map((first) =>
          readStoredRows(frame, { plane, first, count: down.length }),
        ),
      );
      const sewn = new Uint8Array(width * height * size);
      bands.forEach((band, index) => {
        const bytes = gather(band, across, info.width * size, size);
        sewn.set(bytes, index * bytes.length);
      });
      planes.push(
        decodeSamples(sewn, encoding, new Float32Array(width * height)),
      );
    }
    return { width, height, planes };
  });
