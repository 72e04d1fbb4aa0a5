import type { ByteSink } from '@/fits/file';
import { createFloatImageWriter } from '@/fits/writer';
import { withOpenFiles } from '@/imaging/basics/open-files';
import { mapMasters } from '@/imaging/calibration/calibration';
import { remembered } from '@/imaging/calibration/remembered';
import type { Job } from '@/imaging/job';
import { combiningReporter } from '@/imaging/job';
import { inLanes, lanesFor } from '@/imaging/pool/lanes';

import { layOut } from './layout';
import { createTileLoader } from './load-tiles';
import { calibrationsOf, createTilePlanner, debayers } from './plan-tile';
import type { LightsRequest } from './request';
import { STACK_TILE } from './stack-tile';
import { createStripWriter } from './strip-writer';

const stackTiles = async (
  request: LightsRequest,
  sink: ByteSink,
  job: Job,
): Promise<void> => {
  const { lights, cards } = request;
  const { info } = lights[0]!.frame;
  const { width, height, channels } = info;
  const report = combiningReporter(job, lights.length);

  report(0);
  const writer = createFloatImageWriter(
    sink,
    { width, height, channels: debayers(request) ? 3 : channels },
    cards,
  );
  const planTile = createTilePlanner(request);
  await job.checkpoint();
  const strips = await layOut(request, planTile, job);
  const blocks = Array.from({ length: channels }, (_, plane) =>
    strips.flatMap((strip) => {
      const write = createStripWriter(writer, strip, plane, width);
      return strip.blocks.map((block) => ({ ...block, plane, write }));
    }),
  ).flat();
  const tasks = blocks.flatMap(({ tiles, write }, block) =>
    tiles.map((area, tile) => ({ block, tile, area, write })),
  );
  const loader = createTileLoader(blocks, planTile, job);
  let finished = 0;
  await inLanes(tasks.length, lanesFor(job.pool.threads), async (n) => {
    const { block, tile, area, write } = tasks[n]!;
    const load = () => loader.load(block, tile);
    await write(area, await job.pool.run(STACK_TILE, load, job.checkpoint));
    report(++finished / tasks.length);
  }).finally(loader.settled);
  await writer.finish();
};

/**
 * Makes one float FITS file of lights, tile by tile, with each file opened once.
 * `steps/` holds what happens to a light, and `stack-tile.ts` the order.
 */
export const combineLights = (
  request: LightsRequest,
  sink: ByteSink,
  job: Job,
): Promise<void> =>
  withOpenFiles((keepOpen) => {
    const keepMasterOpen = remembered(keepOpen);
    const kept = new Map(
      calibrationsOf(request.lights).map((calibration) => [
        calibration,
        { ...calibration, ...mapMasters(calibration, keepMasterOpen) },
      ]),
    );
    const lights = request.lights.map((light) => ({
      ...light,
      frame: keepOpen(light.frame),
      calibration: kept.get(light.calibration)!,
    }));
    return stackTiles({ ...request, lights }, sink, job);
  });
