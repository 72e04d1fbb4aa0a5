import { cellAt } from '@/fits/bayer';
import type { Frame, OpenFrame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import { meanOf, median } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

import { FLATNESS } from './limits';
import { samplePlane } from './sample';

const MOST_ROWS = 24;
const MOST_COLUMNS = 128;
const AROUND_CENTRE = [-1, 0, 1].map(
  (side) => 0.5 + side * FLATNESS.aroundCentre,
);

/** The level of patches side by side. `down` and `across` run from 0 at one edge to 1 at the other. */
const patchLevels = async (
  frame: OpenFrame,
  down: number,
  across: number[],
  job: Job,
): Promise<number[]> => {
  const { width, height, channels } = frame.info;
  const wide = Math.min(width, Math.max(2, Math.round(FLATNESS.patch * width)));
  const tall = Math.min(
    height,
    Math.max(2, Math.round(FLATNESS.patch * height)),
  );
  const top = Math.round(down * (height - tall));
  // Odd steps, so that every cell of a mosaic is met. Each has its own median.
  const starts: number[] = [];
  for (let y = top; y < top + tall; y += Math.floor(tall / MOST_ROWS) | 1)
    starts.push(y);
  const stride = Math.floor(wide / MOST_COLUMNS) | 1;
  const patches = across.map(() =>
    Array.from({ length: 4 * channels }, (): number[] => []),
  );
  for (let plane = 0; plane < channels; plane++) {
    await job.checkpoint();
    const rows = await samplePlane(frame, plane, { starts, length: 1 });
    patches.forEach((cells, patch) => {
      const left = Math.round(across[patch]! * (width - wide));
      for (let n = 0; n < starts.length; n++) {
        const row = rows.subarray(n * width);
        const y = starts[n]!;
        for (let x = left; x < left + wide; x += stride)
          cells[cellAt(x, y, plane)]!.push(row[x]!);
      }
    });
  }
  return patches.map((cells) => meanOf(cells.map(median)));
};

const cornersOver = async (
  frame: OpenFrame,
  centre: number,
  job: Job,
): Promise<number | null> => {
  const corners = meanOf([
    ...(await patchLevels(frame, 0, [0, 1], job)),
    ...(await patchLevels(frame, 1, [0, 1], job)),
  ]);
  return centre > 0 && corners === corners ? corners / centre : null;
};

/** The corners' level as a share of the centre's; null where the centre has no light. */
export const measureFlatness = (
  frame: Frame,
  job: Job,
): Promise<number | null> =>
  withFrame(frame, async (open) =>
    cornersOver(open, meanOf(await patchLevels(open, 0.5, [0.5], job)), job),
  );

/**
 * The same for a light, whose target sits in the centre. The sky there is the
 * darkest pair of patches facing each other across it, in which a gradient cancels.
 */
export const measureSkyFlatness = (
  frame: Frame,
  job: Job,
): Promise<number | null> =>
  withFrame(frame, async (open) => {
    const levels: number[] = [];
    for (const down of AROUND_CENTRE)
      levels.push(...(await patchLevels(open, down, AROUND_CENTRE, job)));
    const pairs = levels.map(
      (level, i) => (level + levels[levels.length - 1 - i]!) / 2,
    );
    return cornersOver(open, Math.min(...pairs), job);
  });
