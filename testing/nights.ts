import { createSensor, expose } from '@/imaging/simulation/sensor';
import { createSky, renderPanel, renderSky } from '@/imaging/simulation/sky';

import { memoryFits } from './frames';

const CAMERA = { INSTRUME: 'Test camera', GAIN: 100, 'CCD-TEMP': -10 };
const FIRST_DUSK = Date.UTC(2026, 9, 12, 20);

export const dateOf = (night, minute = 0) =>
  new Date(FIRST_DUSK + 864e5 * night + 6e4 * minute)
    .toISOString()
    .slice(0, 19);

/** One camera on many nights. A frame's `motes` list the dust on it, each number a mote with a place of its own. */
export const createRig = ({
  seed = 1,
  width = 384,
  height = 256,
  ...options
} = {}) => {
  const sensor = createSensor({
    seed,
    width,
    height,
    dustMotes: 0,
    hotPixels: 80,
    ...options,
  });
  const background = [2000, 2000, 2000];
  const sky = createSky(sensor, { seed: seed + 1, stars: 80, background });
  const radius = height / 12;
  const placeOf = (mote) => [
    width * (0.2 + 0.6 * ((0.1 + 0.618 * mote) % 1)),
    height * (0.25 + 0.5 * ((0.2 + 0.414 * mote) % 1)),
  ];
  const fromMote = (mote, i) => {
    const [x, y] = placeOf(mote);
    return Math.hypot((i % width) - x, Math.floor(i / width) - y) / radius;
  };
  const responses = new Map();
  const responseOf = (motes) => {
    if (!responses.has(`${motes}`))
      responses.set(
        `${motes}`,
        sensor.response.map((response, i) =>
          motes.reduce(
            (left, mote) =>
              left * (1 - 0.08 * Math.exp(-8 * (fromMote(mote, i) - 1) ** 2)),
            response,
          ),
        ),
      );
    return responses.get(`${motes}`);
  };

  let shots = 0;
  const file = (name, values, night, cards, bitpix) =>
    memoryFits(sensor, values, {
      name,
      bitpix,
      cards: Object.fromEntries(
        Object.entries({
          ...CAMERA,
          'DATE-OBS': dateOf(night, shots++ % 300),
          ...cards,
        }).filter(([, value]) => value !== null),
      ),
    });
  const raw = (
    type,
    name,
    light,
    { night = 0, motes = [], seconds = 60, tempC, cards },
  ) =>
    file(
      name,
      expose(
        { ...sensor, response: responseOf(motes) },
        { seed: 1000 * seed + shots, exposureSec: seconds, tempC, light },
      ),
      night,
      { IMAGETYP: type, EXPTIME: seconds, ...cards },
    );
  const master = (type, name, values, { night = 0, cards }) =>
    file(
      name,
      values,
      night,
      { IMAGETYP: `Master ${type}`, NCOMBINE: 20, ...cards },
      -32,
    );

  return {
    sensor,
    light: (name, shot = {}) =>
      raw(
        'Light',
        name,
        renderSky(sensor, sky, (3 * shots) % 7, (5 * shots) % 6),
        shot,
      ),
    rawBias: (name, shot = {}) =>
      raw('Bias', name, undefined, { ...shot, seconds: 0 }),
    rawDark: (name, shot = {}) => raw('Dark', name, undefined, shot),
    rawFlat: (name, { level = 25000, ...shot } = {}) =>
      raw('Flat', name, renderPanel(sensor, [level, level, level]), {
        seconds: 0.5,
        ...shot,
      }),
    bias: (name, { level = 500, ...shot } = {}) =>
      master(
        'Bias',
        name,
        sensor.response.map(() => level),
        shot,
      ),
    dark: (name, { seconds = 60, tempC = -10, cards, ...shot } = {}) =>
      master(
        'Dark',
        name,
        sensor.darkCurrent.map(
          (rate) => 500 + rate * seconds * 2 ** ((tempC + 10) / 6),
        ),
        { ...shot, cards: { EXPTIME: seconds, 'CCD-TEMP': tempC, ...cards } },
      ),
    flat: (name, { motes = [], ...shot } = {}) =>
      master('Flat', name, responseOf(motes), shot),
    /** How deep a mote's ring lies in a picture, as a share of the sky around it. */
    ringIn(plane, mote) {
      const levelAt = (from, to) => {
        const values = plane
          .filter(
            (value, i) =>
              value === value &&
              fromMote(mote, i) > from &&
              fromMote(mote, i) < to,
          )
          .sort();
        return values[values.length >> 1];
      };
      return 1 - levelAt(0.85, 1.15) / levelAt(1.8, 2.1);
    },
  };
};
