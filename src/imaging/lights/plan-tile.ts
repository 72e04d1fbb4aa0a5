import { channelAt } from '@/fits/bayer';
import type { Frame } from '@/fits/frame';
import { bytesPerSample, wordTable } from '@/fits/samples';
import { bendTerms, transformOf } from '@/imaging/basics/placement';
import { meanOf, median, selectRank } from '@/imaging/basics/statistics';
import type { Tile } from '@/imaging/basics/tile';
import type { Calibration } from '@/imaging/calibration/calibration';
import {
  isFitted,
  isScaled,
  mapMasters,
} from '@/imaging/calibration/calibration';
import { gridUnder } from '@/imaging/calibration/level-grid';

import type { Cutout } from './cutout';
import {
  boxAround,
  cutoutUnder,
  grown,
  overlapOf,
  straightened,
  wholeCutout,
} from './cutout';
import type { Light, LightsRequest } from './request';
import { COSMETIC_MARGIN } from './steps/cosmetic';
import { DEBAYER_MARGIN } from './steps/finish';
import { SPARSE_STACK_MARGIN } from './steps/sparse-stacks';
import type { StoredCutout, TileLight, TileWork } from './tile-work';

export interface TilePlan {
  /** What is to be read. */
  cutouts: { frame: Frame; stored: StoredCutout }[];
  bytes: number;
  /** The work, once they are read. */
  work(): TileWork;
}

/** Cutouts end at `sensor`: the frame's edges, unless the caller only wants their size. */
export type TilePlanner = (
  area: Tile,
  plane: number,
  sensor?: Tile,
) => TilePlan;

const CELLS = [0, 1, 2, 3];
const QUADRATIC = [0, 1, 2, 3, 4, 5];

export const debayers = ({ lights, keepMosaic }: LightsRequest): boolean =>
  !keepMosaic && lights[0]!.frame.info.bayerPattern !== null;

/** That of the reference comes first. */
export const calibrationsOf = (
  lights: readonly Pick<Light, 'calibration'>[],
): Calibration[] => [...new Set(lights.map(({ calibration }) => calibration))];

/** Scaled so that the usual one is exactly 1, since such lights are summed fastest. */
const relativeWeights = (lights: readonly Light[]): number[] => {
  const weights = lights.map(({ normalisation }) => normalisation.weight);
  const usual = selectRank([...weights], weights.length >> 1);
  return weights.map((weight) => weight / usual);
};

const sizeOf = ({ width, height }: Tile): number => width * height;

/** A light joins a group if that adds no more of the masters than it needs alone. */
const groupByPlace = (
  lights: TileLight[],
  sensor: Tile,
): { area: Tile; lights: TileLight[] }[] => {
  const groups: { area: Tile; lights: TileLight[] }[] = [];
  for (const light of lights) {
    const own = overlapOf(light.cutout, sensor);
    let n = groups.length - 1;
    while (
      n >= 0 &&
      sizeOf(boxAround(groups[n]!.area, own)) >
        sizeOf(groups[n]!.area) + sizeOf(own)
    )
      n--;
    const group = groups[n];
    if (!group) groups.push({ area: own, lights: [light] });
    else {
      group.area = boxAround(group.area, own);
      group.lights.push(light);
    }
  }
  return groups;
};

/** The dark's parts only where one of these lights needs them, and of its glow only their area. */
const partNeeded = (
  { subtract, flat, darkCurrent, glow }: Calibration,
  { area, lights }: { area: Tile; lights: TileLight[] },
): Calibration =>
  lights.some(({ darkFit }) => isFitted(darkFit))
    ? {
        subtract,
        flat,
        darkCurrent,
        glow: glow && { ...glow, grid: gridUnder(glow.grid, area) },
      }
    : { subtract, flat };

const hotPixelsIn = (
  hotPixels: Uint32Array,
  area: Tile,
  plane: number,
  { width, height }: Tile,
): Int32Array => {
  const found: number[] = [];
  let low = 0;
  for (let y = area.y; y < area.y + area.height; y++) {
    const first = (plane * height + y) * width + area.x;
    for (let high = hotPixels.length; low < high;) {
      const middle = (low + high) >> 1;
      if (hotPixels[middle]! < first) low = middle + 1;
      else high = middle;
    }
    for (; hotPixels[low]! < first + area.width; low++)
      found.push(area.x + hotPixels[low]! - first, y);
  }
  return Int32Array.from(found);
};

/** Gives what works out which pixels of which files a tile of the stack needs. */
export const createTilePlanner = (request: LightsRequest): TilePlanner => {
  const { lights, method, kappa } = request;
  const { info, encoding: usual } = lights[0]!.frame;
  const frameArea = { x: 0, y: 0, width: info.width, height: info.height };
  const isMosaic = debayers(request);
  const weights = relativeWeights(lights);
  const rules = request.skyLevels.map((level, channel) => ({
    method,
    kappa,
    heaviest: Math.max(...weights),
    meanWeight: meanOf(weights.map(Math.sqrt)) ** 2,
    sky: {
      level: level || 0,
      noise:
        median(
          lights.map(
            ({ normalisation }, k) =>
              normalisation.noise[channel]! * Math.sqrt(weights[k]!),
          ),
        ) || 0,
    },
  }));
  const table = usual.bitpix === 16 ? wordTable(usual) : null;
  const known = lights.map(
    ({ frame, placement, darkFit, normalisation }, k) => {
      const { bayerPattern } = frame.info;
      const { scale, sky } = normalisation;
      const slopes = sky.some((terms) => terms.length > 1);
      const colours =
        isMosaic && bayerPattern
          ? CELLS.map((cell) => channelAt(bayerPattern, cell, cell >> 1))
          : null;
      const inPlane = (plane: number): Omit<TileLight, 'cutout' | 'bytes'> => ({
        encoding: { ...frame.encoding },
        darkFit: { scale: darkFit.scale, glow: darkFit.glow },
        usesTable:
          !!table && JSON.stringify(frame.encoding) === JSON.stringify(usual),
        transform: transformOf(placement, info),
        period: bayerPattern ? 2 : 1,
        bend: placement.bend ?? null,
        scale,
        weight: weights[k]!,
        levels: CELLS.map((cell) =>
          slopes ? 0 : sky[colours?.[cell] ?? plane]![0]!,
        ),
        sky: slopes
          ? (isMosaic ? sky : [sky[plane]!]).map((terms) =>
              QUADRATIC.map((n) => terms[n] ?? 0),
            )
          : null,
      });
      return {
        frame,
        redCell: colours && colours.indexOf(0),
        planes: Array.from({ length: info.channels }, (_, n) => inPlane(n)),
        margin:
          (isMosaic && method !== 'mean' ? SPARSE_STACK_MARGIN : 0) +
          (isScaled(darkFit) ? COSMETIC_MARGIN : 0),
      };
    },
  );

  const byMasters = calibrationsOf(lights).map((calibration) => ({
    calibration,
    own: known.filter((_, k) => lights[k]!.calibration === calibration),
  }));

  return (area, plane, sensor = frameArea) => {
    const combined = grown(area, isMosaic ? DEBAYER_MARGIN : 0);
    const [, x, y] = bendTerms(combined.x, combined.y, info);
    const step = bendTerms(combined.x + 1, combined.y, info)[1]! - x!;
    const cutouts: TilePlan['cutouts'] = [];
    let bytes = 0;
    const store = <Stored extends StoredCutout>(
      frame: Frame,
      stored: Stored,
    ): Stored => {
      cutouts.push({ frame, stored });
      bytes += stored.cutout.pixels * bytesPerSample(frame.info.bitpix);
      return stored;
    };

    const covering = ({
      frame,
      margin,
      redCell,
      planes,
    }: (typeof known)[number]): TileLight[] => {
      const light = planes[plane]!;
      const { transform, error } = straightened(light, combined, info);
      const cutout = cutoutUnder(
        combined,
        transform,
        margin + error,
        redCell,
        sensor,
      );
      return cutout.pixels > 0
        ? [store(frame, { ...light, cutout, bytes: null })]
        : [];
    };
    const groups = byMasters.flatMap(({ calibration, own }) =>
      groupByPlace(own.flatMap(covering), sensor).map((group) => {
        let cutout: Cutout | undefined;
        return {
          ...group,
          masters: mapMasters(partNeeded(calibration, group), (frame) =>
            store(frame, {
              cutout: (cutout ??= wholeCutout(group.area)),
              bytes: null,
              encoding: { ...frame.encoding },
            }),
          ),
          hotPixels:
            calibration.hotPixels &&
            group.lights.some(({ darkFit }) => isScaled(darkFit))
              ? hotPixelsIn(calibration.hotPixels, group.area, plane, frameArea)
              : null,
        };
      }),
    );
    return {
      cutouts,
      bytes,
      work: () => ({
        area,
        combined,
        field: { x: x!, y: y!, step },
        plane,
        // A worker takes the arrays that it is sent.
        table: table && table.slice(),
        groups,
        rules: isMosaic ? rules : [rules[plane]!],
      }),
    };
  };
};
