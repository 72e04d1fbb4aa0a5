import { BAYER_PATTERNS, channelAt } from '@/fits/bayer';
import { UNMOVED } from '@/imaging/basics/placement';
import { median } from '@/imaging/basics/statistics';
import {
  DARK_AS_IT_IS,
  NO_CALIBRATION,
} from '@/imaging/calibration/calibration';
import { createJob } from '@/imaging/job';
import { combineLights } from '@/imaging/lights/combine-lights';
import { AS_IT_IS } from '@/imaging/lights/request';
import { createRandom } from '@/imaging/simulation/random';

import { memoryFrame, readWhole } from './frames';
import { MemoryFile } from './memory-file';

/** Each light is a frame, or a frame with some of a placement, masters of its own, a dark's fit and a normalisation. */
export const combineLightsInMemory = async (
  { lights, calibration = NO_CALIBRATION, ...request },
  job = createJob(),
) => {
  const file = new MemoryFile('stack.fits');
  await combineLights(
    {
      method: 'sigma',
      kappa: 2.5,
      cards: [],
      skyLevels: [1000, 1000, 1000],
      ...request,
      lights: lights.map((light) => ({
        frame: light.frame ?? light,
        placement: { ...UNMOVED, ...light.placement },
        calibration: light.calibration ?? calibration,
        darkFit: { ...DARK_AS_IT_IS, ...light.darkFit },
        normalisation: { ...AS_IT_IS, ...light.normalisation },
      })),
    },
    file,
    job,
  );
  return { ...(await readWhole(file)), bytes: file.bytes };
};

const glowAt = (x, y, layer) => 3 + layer + 0.3 * x - 0.2 * y;

/** A glow that straight lines between squares of 4 px give exactly. */
const slopedGlow = ({ width, height, channels }, isMosaic, hasBias) => {
  const [columns, rows] = [width, height].map((pixels) => ({
    start: 0,
    side: 4,
    count: Math.max(2, pixels >> 2),
  }));
  const middle = (square, odd) => 4 * square + (isMosaic ? 1 + odd : 1.5);
  const layers = Array.from({ length: isMosaic ? 4 : channels }, (_, n) =>
    Float32Array.from({ length: columns.count * rows.count }, (_, i) =>
      glowAt(
        middle(i % columns.count, n & 1),
        middle(Math.floor(i / columns.count), n >> 1),
        n,
      ),
    ),
  );
  return {
    grid: { columns, rows, period: isMosaic ? 2 : 1, layers },
    overFloor: hasBias
      ? null
      : { floors: layers.map((_, n) => 2 * n), least: 5 },
  };
};

/** A seeded night that mixes encodings, gaps, mosaics, placements, masters, their fits and normalisations. */
export const randomLights = async (seed, method, noise = 30) => {
  const { uniform, between, normal } = createRandom(seed);
  const sometimes = (share) => uniform() < share;
  const oneOf = (...choices) => choices[Math.floor(between(0, choices.length))];
  const isMosaic = sometimes(0.5);
  const shape = {
    width: oneOf(9, 16, 31),
    height: oneOf(6, 14, 22),
    channels: !isMosaic && sometimes(0.3) ? 3 : 1,
  };
  const length = shape.width * shape.height * shape.channels;
  const pixels = (value) => Array.from({ length }, value);
  const master = (value) =>
    memoryFrame(
      shape,
      pixels(() => (sometimes(0.03) ? NaN : value())),
      { bitpix: -32 },
    );

  const [bias, dark] = [
    await master(() => between(9, 11)),
    await master(() => between(15, 40)),
  ];
  const hasDark = sometimes(0.6);
  const calibration = {
    subtract: hasDark ? [{ frame: dark, scale: 1 }] : [],
    darkCurrent: hasDark
      ? [
          { frame: dark, scale: 1 },
          { frame: bias, scale: -1 },
        ]
      : [],
    glow:
      hasDark && sometimes(0.6)
        ? slopedGlow(shape, isMosaic, sometimes(0.5))
        : undefined,
    hotPixels: Uint32Array.from(
      pixels((_, i) => i).filter(() => sometimes(0.08)),
    ),
    flat: sometimes(0.6)
      ? {
          frame: await master(() => between(90, 130)),
          subtract: sometimes(0.3) ? [{ frame: bias, scale: 1 }] : [],
          cellMeans: Array.from({ length: 12 }, () => between(95, 105)),
        }
      : null,
  };

  const turns = sometimes(0.6);
  const differ = sometimes(0.6);
  const terms = (count, most) =>
    Array.from({ length: count }, () => between(-most, most));
  const lights = [];
  for (let k = 0, count = oneOf(1, 2, 5, 12); k < count; k++) {
    const bitpix = oneOf(16, 16, 16, 16, -32, 32, -64);
    const hasGaps = sometimes(0.2);
    const sky = between(900, 1100);
    const values = pixels(() =>
      hasGaps && sometimes(0.1)
        ? bitpix < 0
          ? NaN
          : 7
        : Math.round(sky + 30 * normal()),
    );
    const cards =
      hasGaps && bitpix > 0 ? { BLANK: bitpix === 16 ? 7 - 32768 : 7 } : {};
    const pattern = isMosaic ? oneOf(...BAYER_PATTERNS) : null;
    const bendTerms = oneOf(0, 0, 6, 10);
    const turned = () => ({
      bend: bendTerms
        ? { x: terms(bendTerms, 3), y: terms(bendTerms, 3) }
        : undefined,
      dx: between(-6, 6),
      dy: between(-6, 6),
      angle: oneOf(between(-180, 180), between(-1, 1), 90, 180),
      scale: between(0.97, 1.03),
    });
    const shifted = () => ({
      ...UNMOVED,
      dx: Math.round(between(-4, 4)),
      dy: Math.round(between(-4, 4)),
    });
    lights.push({
      frame: await memoryFrame({ ...shape, pattern }, values, {
        bitpix,
        cards,
      }),
      placement:
        k === 0 ? UNMOVED : turns && sometimes(0.8) ? turned() : shifted(),
      darkFit: hasDark
        ? { scale: oneOf(1, 1, 0.6, 2), glow: oneOf(1, 1, 0.5) }
        : DARK_AS_IT_IS,
      normalisation: {
        scale: differ ? between(0.9, 1.1) : 1,
        sky: [0, 1, 2].map(() => terms(differ && sometimes(0.3) ? 6 : 1, 50)),
        noise: [noise, noise, noise],
        weight: differ ? oneOf(0.7, between(0.1, 3)) : 0.3,
      },
    });
  }
  if (sometimes(0.4)) {
    const frame = await master(() => between(90, 130));
    const own = {
      ...calibration,
      hotPixels: calibration.hotPixels.filter(() => sometimes(0.5)),
      flat: { frame, cellMeans: Array(12).fill(110) },
    };
    for (const light of lights) if (sometimes(0.5)) light.calibration = own;
  }
  return { lights, calibration, method, tileSide: oneOf(3, 8, 50) };
};

const pixelsOf = async ({ file }) =>
  (await readWhole(file)).planes.flatMap((plane) => [...plane]);

const sumOf = async (masters = []) => {
  const parts = await Promise.all(masters.map(({ frame }) => pixelsOf(frame)));
  return (i) =>
    parts.reduce((sum, part, n) => sum + (masters[n].scale * part[i] || 0), 0);
};

/** A light calibrated and corrected whole. */
const wholeLight = async ({ frame, darkFit }, calibration) => {
  const { width, height, bayerPattern } = frame.info;
  const { flat } = calibration;
  const [offset, current, flatBias] = await Promise.all(
    [calibration.subtract, calibration.darkCurrent, flat?.subtract].map(sumOf),
  );
  const flats = flat && (await pixelsOf(flat.frame));
  const place = (i) => [
    i % width,
    Math.floor(i / width) % height,
    Math.floor(i / width / height),
  ];
  const channelOf = (i) => {
    const [x, y, plane] = place(i);
    return bayerPattern ? channelAt(bayerPattern, x, y) : plane;
  };
  const calibrated = (await pixelsOf(frame)).map((value, i) => {
    const [x, y, plane] = place(i);
    const response =
      flat &&
      (flats[i] - flatBias(i)) /
        flat.cellMeans[4 * plane + 2 * (y % 2) + (x % 2)];
    const layer = bayerPattern ? 2 * (y % 2) + (x % 2) : plane;
    const glow = calibration.glow ? glowAt(x, y, layer) : 0;
    const { floors, least = -Infinity } = calibration.glow?.overFloor ?? {};
    const rest = current(i) - glow - (floors?.[layer] ?? 0);
    const more =
      (rest > least ? (darkFit.scale - 1) * rest : 0) +
      (darkFit.glow - 1) * glow;
    return (value - offset(i) - more) / (response >= 0.01 ? response : 1);
  });
  const hot = new Set(darkFit.scale !== 1 ? calibration.hotPixels : []);
  const steps = bayerPattern ? [-2, 0, 2] : [-1, 0, 1];
  const corrected = calibrated.map((value, i) => {
    if (!hot.has(i)) return value;
    const [x, y] = place(i);
    const around = steps.flatMap((dy) =>
      steps
        .filter(
          (dx) =>
            x + dx >= 0 && x + dx < width && y + dy >= 0 && y + dy < height,
        )
        .map((dx) => i + dy * width + dx),
    );
    return (
      median(around.filter((at) => !hot.has(at)).map((at) => calibrated[at])) ||
      value
    );
  });
  return { channelOf, values: corrected };
};

/** The stack by plain arithmetic on whole frames. `combine` makes one `{ value, weight }` of those of a pixel's samples of one colour. */
export const expectedStack = async ({ lights, calibration }, combine) => {
  const { width, height, channels, bayerPattern } = lights[0].frame.info;
  const whole = await Promise.all(
    lights.map((light) => wholeLight(light, light.calibration ?? calibration)),
  );
  const samplesAt = (x, y, channel) =>
    lights.flatMap(({ placement, normalisation }, k) => {
      const { dx, dy, angle, scale, bend } = placement;
      const [across, down] = [x - (width - 1) / 2, y - (height - 1) / 2];
      const [cos, sin] = [Math.cos, Math.sin].map(
        (part) => scale * part((angle * Math.PI) / 180),
      );
      const [p, q] = [across, down].map(
        (pixels) => (2 * pixels) / Math.hypot(width, height),
      );
      const terms = [
        1,
        p,
        q,
        p * p,
        p * q,
        q * q,
        p ** 3,
        p * p * q,
        p * q * q,
        q ** 3,
      ];
      const here = (factors = []) =>
        factors.reduce((sum, factor, n) => sum + factor * terms[n], 0);
      const u = Math.round(
        (width - 1) / 2 + dx + here(bend?.x) + cos * across - sin * down,
      );
      const v = Math.round(
        (height - 1) / 2 + dy + here(bend?.y) + sin * across + cos * down,
      );
      if (u < 0 || v < 0 || u >= width || v >= height) return [];
      const i = ((bayerPattern ? 0 : channel) * height + v) * width + u;
      const { values, channelOf } = whole[k];
      return channelOf(i) === channel && !Number.isNaN(values[i])
        ? [
            {
              value:
                normalisation.scale * values[i] +
                here(normalisation.sky[channel]),
              weight: normalisation.weight,
            },
          ]
        : [];
    });
  return Array.from({ length: bayerPattern ? 3 : channels }, (_, channel) => {
    const blur = !bayerPattern
      ? [0, 0, 0, 0, 1, 0, 0, 0, 0]
      : channel === 1
        ? [0, 1, 0, 1, 4, 1, 0, 1, 0]
        : [1, 2, 1, 2, 4, 2, 1, 2, 1];
    return Array.from({ length: width * height }, (_, i) => {
      let [sum, count] = [0, 0];
      blur.forEach((weight, n) => {
        const samples = weight
          ? samplesAt(
              (i % width) + (n % 3) - 1,
              Math.floor(i / width) + Math.floor(n / 3) - 1,
              channel,
            )
          : [];
        if (samples.length === 0) return;
        const made = combine(samples);
        sum += weight * made.weight * made.value;
        count += weight * made.weight;
      });
      return sum / count || 0;
    });
  });
};

export const worstError = (planes, expected) =>
  Math.max(
    ...expected.flatMap((plane, n) =>
      plane.map((value, i) => Math.abs(planes[n][i] - value)),
    ),
  );
