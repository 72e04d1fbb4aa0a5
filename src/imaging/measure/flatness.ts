import { cellAt } from '@/fits/bayer';
import type { Frame, OpenFrame } from '@/fits/frame';
import { readRows, withFrame } from '@/fits/frame';
import { meanOf, median } from '@/imaging/basics/statistics';
import type { Job } from '@/imaging/job';

const PATCH_SHARE = 0.1;
const MOST_ROWS = 24;
const MOST_COLUMNS = 128;
const AROUND_CENTRE = [0.27, 0.5, 0.73];

/** The level of patches in one band of rows; 0 is the first column or row, 1 the last. */
const patchLevels = async (
  frame: OpenFrame,
  down: number,
  across: number[],
  job: Job,
): Promise<number[]> => {
  const { width, height, channels } = frame.info;
  const wide = Math.min(width, Math.max(2, Math.round(PATCH_SHARE * width)));
  const tall = Math.min(height, Math.max(2, Math.round(PATCH_SHARE * height)));
  const top = Math.round(down * (height - tall));
  // Each cell of a mosaic and each plane has its own median, so odd strides.
  const patches = across.map(() =>
    Array.from({ length: 4 * channels }, (): number[] => []),
  );
  for (let plane = 0; plane < channels; plane++) {
    for (let y = top; y < top + tall; y += Math.floor(tall / MOST_ROWS) | 1) {
      await job.checkpoint();
      const row = await readRows(frame, { plane, first: y, count: 1 });
      patches.forEach((cells, patch) => {
        const left = Math.round(across[patch]! * (width - wide));
        const stride = Math.floor(wide / MOST_COLUMNS) | 1;
        for (let x = left; x < left + wide; x += stride)
          cells[cellAt(x, y, plane)]!.push(row[x]!);
      });
    }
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
