import { i18n } from '@/i18n';
import { sayPhrase } from '@/i18n/phrase';
import { transformOf } from '@/imaging/basics/placement';
import { createJob } from '@/imaging/job';
import { createSensor, expose } from '@/imaging/simulation/sensor';
import { createSky, renderSky } from '@/imaging/simulation/sky';
import { stackFromFiles } from '@/imaging/stack/stack-from-files';
import { stackLights } from '@/imaging/stack/stack-lights';

import { memoryFits, readWhole } from './frames';
import { MemoryFile } from './memory-file';

export const say = (phrase) => sayPhrase(i18n.t, phrase);

/** A simulated camera under one sky. `light` and `counts` options edit an exposure. */
export const createNight = (sensorOptions = {}, skyOptions = {}) => {
  const sensor = createSensor({
    seed: 1,
    width: 320,
    height: 240,
    ...sensorOptions,
  });
  const sky = createSky(sensor, { seed: 2, stars: 80, ...skyOptions });
  let shots = 0;
  const counts = (dx = 0, dy = 0, edit = (light) => light) =>
    expose(sensor, {
      seed: 100 + shots++,
      exposureSec: 60,
      light: edit(renderSky(sensor, sky, dx, dy)),
    });
  return {
    sensor,
    sky,
    counts,
    shoot: (dx = 0, dy = 0, edit?) =>
      memoryFits(sensor, counts(dx, dy, edit), { name: `light${shots}.fits` }),
    /** A light whose stars have this placement. */
    shootTurned(placement) {
      const { cos, sin, x0, y0 } = transformOf(placement, sensor);
      const stars = sky.stars.map(({ x, y, ...star }) => ({
        ...star,
        x: cos * x - sin * y + x0,
        y: sin * x + cos * y + y0,
      }));
      return this.shoot(0, 0, () => renderSky(sensor, { ...sky, stars }));
    },
    /** Masters with no noise of their own. */
    dark: () =>
      memoryFits(
        sensor,
        sensor.darkCurrent.map((rate) => 500 + 60 * rate),
        { name: 'dark.fits', bitpix: -32 },
      ),
    flat: () =>
      memoryFits(sensor, sensor.response, { name: 'flat.fits', bitpix: -32 }),
  };
};

export const stackRequest = (lights, options = {}) => ({
  lights,
  masters: {},
  alignment: 'rotation',
  method: 'sigma',
  kappa: 2.5,
  ...options,
});

/** Gives the result of a stack together with the file that it wrote. */
const inMemory =
  (stack) =>
  async (lights, options = {}, job = createJob()) => {
    const sink = new MemoryFile('stack.fits');
    const request = stackRequest(lights, options);
    const result = await stack(request, sink, job);
    return {
      ...result,
      ...(await readWhole(sink)),
      offsets: result.frames.map(({ dx, dy }) => [dx, dy]),
    };
  };

export const stackInMemory = inMemory(stackFromFiles);

const chosen = (light) => (light.file ? light : { file: light });

/** Stacks all of the lights, unjudged. Each is a file, or a file with its stars. */
export const stackChosen = inMemory(
  ({ lights, masters, ...request }, ...rest) =>
    stackLights(
      { ...request, groups: [{ lights: lights.map(chosen), masters }] },
      ...rest,
    ),
);

/** As `stackChosen`, of groups of lights with their masters. */
export const stackGroups = inMemory(({ lights: groups, ...request }, ...rest) =>
  stackLights(
    {
      ...request,
      groups: groups.map(({ lights, masters }) => ({
        lights: lights.map(chosen),
        masters,
      })),
    },
    ...rest,
  ),
);

export const turnOver = (values, width) =>
  values.map(
    (_, i) =>
      values[values.length - width * (Math.floor(i / width) + 1) + (i % width)],
  );
