import type { FrameType } from '@/fits/frame-info';

import { encodeRawFile } from './raw-file';
import type { Colour } from './sensor';
import { createSensor, expose } from './sensor';
import type { Sky } from './sky';
import { createSky, renderPanel, renderSky } from './sky';

export interface SampleFrame {
  name: string;
  encode(): Uint8Array;
}

const FIELD = { width: 720, height: 480, pattern: 'RGGB' } as const;
const DITHERS = [
  [0, 0],
  [5, -3],
  [-4, 6],
  [9, 2],
  [-7, -5],
  [2, 9],
  [-9, 1],
  [6, 7],
] as const;
const CALIBRATION_FRAMES = 5;
const DUSK = Date.UTC(2026, 7, 12, 21);

const times = ([red, green, blue]: Colour, share: number): Colour => [
  red * share,
  green * share,
  blue * share,
];

/** The focus slips: each star spreads its light twice as wide. */
const soft = (sky: Sky): Sky => ({
  ...sky,
  stars: sky.stars.map((star) => ({
    ...star,
    sigma: 2 * star.sigma,
    peak: times(star.peak, 1 / 4),
  })),
});

/** Thin cloud dims all that is behind it, and glows. */
const clouded = ({ background, stars, nebula }: Sky): Sky => {
  const dimmed = (glows: Sky['stars']): Sky['stars'] =>
    glows.map((glow) => ({ ...glow, peak: times(glow.peak, 0.35) }));
  return {
    background: times(background, 1.2),
    stars: dimmed(stars),
    nebula: dimmed(nebula),
  };
};

/** By the light's place in the night. */
const SPOILED: Record<number, (sky: Sky) => Sky> = { 3: soft, 6: clouded };

/** One seeded night with a colour camera, in which two lights are spoiled. Each frame is made when asked for. */
export const planSampleNight = (): SampleFrame[] => {
  const sensor = createSensor({ ...FIELD, seed: 1, hotPixels: 120 });
  const sky = createSky(FIELD, { seed: 2, stars: 420, nebula: true });
  let shot = 0;

  const shoot = (
    type: FrameType,
    count: number,
    exposureSec: number,
    light?: (index: number) => Float32Array,
  ): SampleFrame[] =>
    Array.from({ length: count }, (_, index) => {
      const seed = 100 + shot;
      const cards = {
        OBJECT: 'Simulated nebula',
        INSTRUME: 'FieldStack simulated camera',
        IMAGETYP: type.toUpperCase(),
        EXPTIME: exposureSec,
        GAIN: 100,
        OFFSET: 50,
        XBINNING: 1,
        'CCD-TEMP': -10,
        FILTER: 'UV/IR',
        BAYERPAT: FIELD.pattern,
        ROWORDER: 'TOP-DOWN',
        'DATE-OBS': new Date(DUSK + 70_000 * shot++).toISOString().slice(0, 19),
      };
      return {
        name: `sample_${type}_${index + 1}.fits`,
        encode: () =>
          encodeRawFile(
            { ...FIELD, channels: 1 },
            expose(sensor, { seed, exposureSec, light: light?.(index) }),
            cards,
          ),
      };
    });

  return [
    ...shoot('light', DITHERS.length, 60, (index) => {
      const [dx, dy] = DITHERS[index]!;
      return renderSky(FIELD, SPOILED[index]?.(sky) ?? sky, dx, dy);
    }),
    ...shoot('bias', CALIBRATION_FRAMES, 0.001),
    ...shoot('dark', CALIBRATION_FRAMES, 60),
    ...shoot('flat', CALIBRATION_FRAMES, 0.2, () =>
      renderPanel(FIELD, [24000, 34000, 28000]),
    ),
  ];
};
