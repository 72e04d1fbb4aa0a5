import type { Frame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { Runs } from '@/imaging/measure/sample';
import { samplePlane } from '@/imaging/measure/sample';

export const GRID = { columns: 12, rows: 8 } as const;

// A tile's mean is then good to about 0.03σ, far under the checks' floors.
const SAMPLES_PER_TILE = 1024;
const RUN_PIXELS = 64;
const RUNS_PER_TILE = 2;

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

/** About 100,000 pixels of each plane, from runs all over it. Every pixel keeps its place in the mosaic. */
export const sampleFrame = (
  target: Frame,
): Promise<{ width: number; samples: Float32Array[] }> =>
  withFrame(target, async (frame) => {
    const { info } = frame;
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
    const samples: Float32Array[] = [];
    for (let plane = 0; plane < info.channels; plane++)
      samples.push(await samplePlane(frame, plane, down, across));
    return { width, samples };
  });
