import type { Frame } from '@/fits/frame';
import type { Tile } from '@/imaging/basics/tile';
import type { Job } from '@/imaging/job';

import type { TilePlanner } from './plan-tile';
import type { Target } from './steps/read';
import { createCutoutReader } from './steps/read';
import type { TileWork } from './tile-work';

export interface Block {
  plane: number;
  tiles: Tile[];
}

export interface TileLoader {
  /** Each tile is handed over once; asked for again, it is read again. */
  load(block: number, tile: number): Promise<TileWork>;
  /** Resolves when nothing is being read. */
  settled(): Promise<unknown>;
}

/** Reads `blocks` in order, and one ahead where workers can be busy meanwhile. */
export const createTileLoader = (
  blocks: Block[],
  planTile: TilePlanner,
  job: Job,
): TileLoader => {
  const readCutouts = createCutoutReader(job);
  const loaded: Promise<(TileWork | null)[]>[] = [];
  let latest: Promise<unknown> = Promise.resolve();

  const read = async ({ plane, tiles }: Block): Promise<TileWork[]> => {
    const targets = new Map<Frame, Target[]>();
    const works: TileWork[] = [];
    for (const tile of tiles) {
      await job.checkpoint();
      const { cutouts, bytes, workOn } = planTile(tile, plane);
      const stored = new Uint8Array(bytes);
      for (const { frame, cutout, start } of cutouts) {
        if (!targets.has(frame)) targets.set(frame, []);
        targets
          .get(frame)!
          .push({ cutout, into: new Uint8Array(stored.buffer, start) });
      }
      works.push(workOn(stored));
    }
    await readCutouts(targets, plane);
    return works;
  };

  const readUpTo = (last: number): void => {
    while (loaded.length <= Math.min(last, blocks.length - 1)) {
      const block = blocks[loaded.length]!;
      const works = latest.then(() => read(block));
      loaded.push(works);
      // A failure is thrown to whoever asks for one of its tiles.
      latest = works.then(
        () => null,
        () => null,
      );
    }
  };

  return {
    async load(block, tile) {
      readUpTo(block);
      const works = await loaded[block]!;
      if (job.pool.threads > 1) readUpTo(block + 1);
      const { plane, tiles } = blocks[block]!;
      const work =
        works[tile] ?? (await read({ plane, tiles: [tiles[tile]!] }))[0]!;
      works[tile] = null;
      return work;
    },
    settled: () => latest,
  };
};
