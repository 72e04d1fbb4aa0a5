import type { Frame } from '@/fits/frame';
import type { Job } from '@/imaging/job';
import { inLanes } from '@/imaging/pool/lanes';

import type { Block } from './layout';
import type { TilePlan, TilePlanner } from './plan-tile';
import { createCutoutReader, READS_AT_ONCE, takeRows } from './steps/read';
import type { StoredCutout, TileWork } from './tile-work';

type PlaneBlock = Block & { plane: number };

interface PlannedBlock {
  tiles: (TilePlan | null)[];
  cutouts: Map<Frame, StoredCutout[]>;
}

export interface TileLoader {
  /** Each tile is handed over once; asked for again, it is read again. */
  load(block: number, tile: number): Promise<TileWork>;
  /** Resolves when nothing is being read. */
  settled(): Promise<unknown>;
}

/** Reads `blocks` in order, and one ahead where workers can be busy meanwhile. */
export const createTileLoader = (
  blocks: PlaneBlock[],
  planTile: TilePlanner,
  job: Job,
): TileLoader => {
  const readCutouts = createCutoutReader(job);
  const loaded: Promise<PlannedBlock['tiles']>[] = [];
  let latest: Promise<unknown> = Promise.resolve();
  /** The block being read, and those ahead of it. */
  const open: PlannedBlock[] = [];
  /** For each row of a file, the first block that it has not been handed to. */
  const unserved = new Map<Frame, Uint16Array>();

  const plan = async ({ plane, tiles }: PlaneBlock): Promise<PlannedBlock> => {
    const planned: PlannedBlock = { tiles: [], cutouts: new Map() };
    for (const area of tiles) {
      await job.checkpoint();
      const tile = planTile(area, plane);
      planned.tiles.push(tile);
      tile.cutouts.forEach(({ frame, stored }) => {
        const others = planned.cutouts.get(frame);
        if (others) others.push(stored);
        else planned.cutouts.set(frame, [stored]);
      });
    }
    return planned;
  };

  const read = async (
    n: number,
    window: PlannedBlock[],
    marks: typeof unserved,
  ): Promise<PlannedBlock['tiles']> => {
    const { tiles, cutouts } = window[0]!;
    const frames = [...cutouts.keys()];
    await inLanes(frames.length, READS_AT_ONCE, (k) => {
      const frame = frames[k]!;
      if (!marks.has(frame))
        marks.set(frame, new Uint16Array(frame.info.height));
      return readCutouts(
        frame,
        blocks[n]!.plane,
        takeRows(cutouts.get(frame)!, marks.get(frame)!, n, n + window.length),
        window.flatMap((block) => block.cutouts.get(frame) ?? []),
      );
    });
    return tiles;
  };

  const readNext = async (n: number): Promise<PlannedBlock['tiles']> => {
    for (const block of blocks.slice(n + open.length, n + blocks[n]!.ahead + 1))
      open.push(await plan(block));
    const tiles = await read(n, open, unserved);
    open.shift();
    return tiles;
  };

  const readUpTo = (last: number): void => {
    for (let n = loaded.length; n <= last && n < blocks.length; n++) {
      // A failure is thrown to whoever asks for a tile of that block, or of a later one.
      loaded[n] = Promise.resolve(loaded[n - 1]).then(() => readNext(n));
      latest = loaded[n]!.catch(() => null);
    }
  };

  const readAgain = async (n: number, tile: number): Promise<TilePlan> => {
    const block = { ...blocks[n]!, tiles: [blocks[n]!.tiles[tile]!] };
    return (await read(n, [await plan(block)], new Map()))[0]!;
  };

  return {
    async load(block, tile) {
      readUpTo(block);
      const tiles = await loaded[block]!;
      if (job.pool.threads > 1) readUpTo(block + 1);
      const planned = tiles[tile] ?? (await readAgain(block, tile));
      tiles[tile] = null;
      return planned.work();
    },
    settled: () => latest,
  };
};
