import { createSensor, expose } from '@/imaging/simulation/sensor';
import { createSky, renderPanel, renderSky } from '@/imaging/simulation/sky';

import { memoryFits } from './frames';

const CAMERA = { GAIN: 100, OFFSET: 50, XBINNING: 1, 'CCD-TEMP': -10 };

/** A simulated camera that shoots in-memory frames, each with fresh noise. */
export const createCamera = ({
  seed = 1,
  width = 384,
  height = 256,
  ...options
} = {}) => {
  const sensor = createSensor({ seed, width, height, ...options });
  let shots = 0;
  /** `alter` gets each count and where it is, 0–1 across and down. */
  const shoot = (type, { cards, name, alter, bitpix, ...exposure }) => {
    const counts = expose(sensor, { seed: 1000 * seed + ++shots, ...exposure });
    const values = alter
      ? counts.map((value, i) =>
          alter(value, (i % width) / width, i / width / height),
        )
      : counts;
    return memoryFits(sensor, values, {
      name: name ?? `${type}_${shots}.fits`,
      bitpix,
      cards: Object.fromEntries(
        Object.entries({
          ...CAMERA,
          IMAGETYP: type,
          EXPTIME: exposure.exposureSec,
          ...cards,
        }).filter(([, value]) => value !== null),
      ),
    });
  };
  const sky = (skySeed, options) =>
    renderSky(sensor, createSky(sensor, { seed: skySeed, ...options }));
  return {
    sensor,
    bias: (options = {}) => shoot('Bias', { exposureSec: 0, ...options }),
    dark: (options = {}) => shoot('Dark', { exposureSec: 60, ...options }),
    flat: ({ level = 30000, ...options } = {}) =>
      shoot('Flat', {
        exposureSec: 0.5,
        light: renderPanel(sensor, [0.7 * level, level, 0.8 * level]),
        ...options,
        cards: { FILTER: 'L', ...options.cards },
      }),
    /** Twilight, with other stars in every frame. */
    skyFlat: (level, blueness = 1) =>
      shoot('Flat', {
        exposureSec: 0.5,
        light: sky(seed + shots, {
          stars: 25,
          brightest: 20000,
          background: [(0.6 * level) / blueness, level, 0.9 * level * blueness],
        }),
      }),
    light: (options = {}) =>
      shoot('Light', { exposureSec: 60, light: sky(seed, {}), ...options }),
  };
};

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));
