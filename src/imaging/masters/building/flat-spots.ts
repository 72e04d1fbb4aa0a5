import { meanOf, median } from '@/imaging/basics/statistics';
import { FLAT_STARS } from '@/imaging/masters/limits';

/** Whole rows of one plane, from row `top`. */
export interface Rows {
  values: Float32Array;
  width: number;
  top: number;
}

/** A disc that is brighter than the flat around it. Its brightest 2 × 2 block starts at x, y. */
export interface Spot {
  x: number;
  y: number;
  radius: number;
}

/** Along a row, a column and the diagonals. */
const LINES = [
  [1, 0],
  [0, 1],
  [1, 1],
  [1, -1],
] as const;

/** The mean of 2 × 2 pixels, which hold every colour of a mosaic. Past an edge, the nearest block. */
function blockAt({ values, width, top }: Rows, x: number, y: number): number {
  const row = Math.max(0, Math.min(y - top, values.length / width - 2));
  const i = row * width + Math.max(0, Math.min(x, width - 2));
  const below = i + width;
  return (
    (values[i]! + values[i + 1]! + values[below]! + values[below + 1]!) / 4
  );
}

/** The two ends of each line through a spot. */
const rimOf = (rows: Rows, { x, y, radius }: Spot): number[][] =>
  LINES.map(([across, down]) => {
    const steps = Math.round(radius / Math.hypot(across, down));
    return [steps, -steps].map((n) =>
      blockAt(rows, x + n * across, y + n * down),
    );
  });

/** The level along each line that no edge cuts short, since a gradient cancels only there. */
const levelsAcross = (rows: Rows, spot: Spot): number[] => {
  const { values, width, top } = rows;
  const row = spot.y - top;
  const roomX = Math.min(spot.x, width - 2 - spot.x);
  const roomY = Math.min(row, values.length / width - 2 - row);
  return rimOf(rows, spot)
    .filter((_, n) => {
      const [across, down] = LINES[n]!;
      const steps = spot.radius / Math.hypot(across, down);
      return (!across || steps <= roomX) && (!down || steps <= roomY);
    })
    .map(meanOf);
};

/** Opposite ends cancel a gradient, and the median a neighbouring star. */
const levelAround = (rows: Rows, spot: Spot): number =>
  median(rimOf(rows, spot).map(meanOf));

/** A spot's height, as a share of the light around it. */
export const contrastOf = (rows: Rows, spot: Spot, bias: number): number =>
  (blockAt(rows, spot.x, spot.y) - bias) / (levelAround(rows, spot) - bias) - 1;

function spotNear(
  rows: Rows,
  x: number,
  y: number,
  noise: number,
): Spot | null {
  const least = FLAT_STARS.sigmas * noise;
  const spot = { x, y, radius: FLAT_STARS.near };
  let peak = blockAt(rows, x, y);
  const above = blockAt(rows, x, y - spot.radius);
  const below = blockAt(rows, x, y + spot.radius);
  if (peak - Math.min(above, below) < least / 2) return null;
  // The brightest block has to be one of the four that hold this pixel, so that each spot is met once.
  for (let v = Math.max(0, y - 3); v <= y + 2; v++) {
    for (let u = Math.max(0, x - 3); u <= x + 2; u++) {
      const block = blockAt(rows, u, v);
      if (block > peak) [peak, spot.x, spot.y] = [block, u, v];
    }
  }
  if ((x - spot.x) >> 1 || (y - spot.y) >> 1) return null;

  const levelAt = (radius: number): number =>
    levelAround(rows, { ...spot, radius });
  // The clear flat, past any dust: the highest level around, after one that may be another star's.
  const sky =
    [FLAT_STARS.near, FLAT_STARS.far / 2, FLAT_STARS.far]
      .flatMap((radius) => levelsAcross(rows, { ...spot, radius }))
      .sort((a, b) => b - a)[1] ?? levelAt(FLAT_STARS.near / 2);
  if (!(peak - sky > least)) return null;
  const half = (peak + sky) / 2;
  const stillFalls = (radius: number): boolean =>
    levelAt(radius) > Math.min(half, levelAt(radius + 4) + noise / 2);
  for (spot.radius = 4; spot.radius < FLAT_STARS.far / 2; spot.radius += 2)
    if (!stillFalls(spot.radius - 2)) break;
  // On a dead column, its rim would give it more contrast than its own light does.
  if (sky - levelAt(spot.radius) > peak - sky) return null;
  const isLine = rimOf(rows, spot).some((ends) => Math.min(...ends) > half);
  return isLine || isOnePixel(rows, spot, noise) ? null : spot;
}

/** A star lights most of its block, and a hot pixel or a pair of them does not. */
function isOnePixel(rows: Rows, spot: Spot, noise: number): boolean {
  const lit = [0, 1, 2, 3].filter((cell) => {
    const [x, y] = [spot.x + (cell & 1), spot.y + (cell >> 1)];
    const flat = interpolate(rows, x, y, (u, v) => covers(spot, u, v));
    return rows.values[(y - rows.top) * rows.width + x]! - flat > 2 * noise;
  });
  return lit.length < 3;
}

const covers = ({ x, y, radius }: Spot, u: number, v: number): boolean =>
  (u - x - 0.5) ** 2 + (v - y - 0.5) ** 2 < radius * radius;

/** The flat under a hidden pixel: along each line, between the nearest pixels of its colour that are not hidden. */
function interpolate(
  { values, width, top }: Rows,
  x: number,
  y: number,
  isHidden: (x: number, y: number) => boolean,
): number {
  const end = (across: number, down: number): [number, number] => {
    let steps = 2;
    while (isHidden(x + steps * across, y + steps * down)) steps += 2;
    const u = x + steps * across;
    const value = values[(y + steps * down - top) * width + u];
    return [u >= 0 && u < width ? (value ?? NaN) : NaN, steps];
  };
  return median(
    LINES.map(([across, down]) => {
      const [[a, toA], [b, toB]] = [end(across, down), end(-across, -down)];
      return (a * toB + b * toA) / (toA + toB) || a || b;
    }),
  );
}

/** The spots in rows `first`, which is even, up to `end`. */
export function findSpotsIn(
  rows: Rows,
  first: number,
  end: number,
  noise: number,
): Spot[] {
  const { values, width, top } = rows;
  const { near, sigmas } = FLAT_STARS;
  const nearer = near / 2;
  const rise = (sigmas * noise) / 2;
  const spots: Spot[] = [];
  for (let y = first; y < end; y += 2) {
    for (let x = 0, i = (y - top) * width; x < width; x += 2, i += 2) {
      // Pairs cancel a gradient, and one of the two may hold a brighter star.
      const floor = 2 * (values[i]! - rise);
      if (
        x >= near &&
        x + near < width &&
        values[i - near]! + values[i + near]! >= floor &&
        values[i - nearer]! + values[i + nearer]! >= floor
      )
        continue;
      const spot = spotNear(rows, x, y, noise);
      if (spot && !spots.some((other) => isSame(spot, other))) spots.push(spot);
    }
  }
  return spots;
}

/** A clipped or defocused star has several peaks. */
const isSame = (spot: Spot, other: Spot): boolean =>
  Math.hypot(spot.x - other.x, spot.y - other.y) + spot.radius / 2 <
  other.radius;

/** The flat under the spots in rows `first` up to `end`, by each pixel's place in `rows`. */
export function fillSpots(
  rows: Rows,
  spots: Spot[],
  first: number,
  end: number,
): Map<number, number> {
  const { values, width, top } = rows;
  const hidden = new Uint8Array(values.length);
  const places: number[] = [];
  for (const spot of spots) {
    for (let y = spot.y - spot.radius; y <= spot.y + spot.radius; y++) {
      for (let x = spot.x - spot.radius; x <= spot.x + spot.radius; x++) {
        const i = (y - top) * width + x;
        if (x < 0 || x >= width || hidden[i] || !covers(spot, x, y)) continue;
        hidden[i] = 1;
        if (y >= first && y < end) places.push(i);
      }
    }
  }
  const isHidden = (x: number, y: number): boolean =>
    hidden[(y - top) * width + x] === 1;
  return new Map(
    places.map((i) => [
      i,
      interpolate(rows, i % width, top + Math.floor(i / width), isHidden) ||
        values[i]!,
    ]),
  );
}
