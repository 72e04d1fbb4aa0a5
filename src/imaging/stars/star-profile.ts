import { cellAt } from '@/fits/bayer';
import { medianInPlace } from '@/imaging/basics/statistics';

import { APERTURE, MOST_WING, SHAPED_ABOVE } from './limits';
import type { Star } from './measure-star';
import { elongationOf, PIXEL_VARIANCE } from './measure-star';
import type { StoredStrip } from './stored-strip';

/** A star measured down to the sky, not only within its outline. */
export interface StarProfile extends Pick<
  Star,
  'x' | 'y' | 'level' | 'flux' | 'clipped'
> {
  /** The half-flux radius, in sensor pixels. */
  hfr: number;
  elongation: number;
}

const BINS_A_PIXEL = 4;

/** The sky of each mosaic cell, from the rim of a box. */
function skiesOnRim(
  strip: StoredStrip,
  left: number,
  right: number,
  top: number,
  bottom: number,
): number[] {
  const { width, at } = strip;
  const cells: number[][] = [[], [], [], []];
  for (let y = top; y <= bottom; y++) {
    const step = y === top || y === bottom ? 1 : right - left;
    for (let x = left; x <= right; x += step) {
      const value = at(y * width + x);
      if (value === value) cells[cellAt(x, y)]!.push(value);
    }
  }
  return cells.map((values) => medianInPlace(values));
}

/** Where half of `rings` is reached, if each pixel's light spreads over `span` rings. */
function halfFluxRadius(rings: number[], flux: number, span: number): number {
  let within = 0;
  let rate = 0;
  for (let ring = 0; ring < rings.length + span; ring++) {
    rate += ((rings[ring] ?? 0) - (rings[ring - span] ?? 0)) / span;
    if (within + rate >= flux / 2)
      return (ring + (flux / 2 - within) / rate - span / 2) / BINS_A_PIXEL;
    within += rate;
  }
  return NaN;
}

/** `green` is the parity of x + y at a mosaic's green pixels, which alone are used; −1 uses all. */
export function profileStar(
  strip: StoredStrip,
  star: Star,
  green: number,
  noise: number,
): StarProfile | null {
  const { width, height, at } = strip;
  const { x: centreX, y: centreY, level } = star;
  // A sharp star's outline is too few pixels to show how far it reaches.
  const xx = star.xx + PIXEL_VARIANCE;
  const yy = star.yy + PIXEL_VARIANCE;
  const { xy } = star;
  const determinant = xx * yy - xy * xy;
  const longest = Math.sqrt(xx > yy ? xx : yy);
  const reach = Math.min(
    APERTURE.widths,
    APERTURE.wide + APERTURE.pixels / longest,
  );
  const across = Math.ceil(reach * Math.sqrt(xx));
  const down = Math.ceil(reach * Math.sqrt(yy));
  const left = Math.max(0, Math.floor(centreX) - across);
  const right = Math.min(width - 1, Math.floor(centreX) + 1 + across);
  const top = Math.max(0, Math.floor(centreY) - down);
  const bottom = Math.min(height - 1, Math.floor(centreY) + 1 + down);
  const skies = skiesOnRim(strip, left, right, top, bottom);

  const rings: number[] = new Array(BINS_A_PIXEL * (across + down + 2)).fill(0);
  const shaped = Math.max(
    SHAPED_ABOVE.share * level,
    SHAPED_ABOVE.sigmas * noise,
  );
  const step = green < 0 ? 1 : 2;
  let flux = 0;
  let weight = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (let y = top; y <= bottom; y++) {
    const v = y - centreY;
    const first = green < 0 ? left : left + ((left + y + green) & 1);
    for (let x = first; x <= right; x += step) {
      const u = x - centreX;
      const squared = (yy * u * u - 2 * xy * u * v + xx * v * v) / determinant;
      if (squared > reach * reach) continue;
      let value = at(y * width + x) - skies[2 * (y & 1) + (x & 1)]!;
      if (value > shaped) {
        const most = (MOST_WING * level) / (squared * squared);
        if (value > most + shaped) value = most;
      } else if (value !== value) continue;
      flux += value;
      rings[(BINS_A_PIXEL * Math.sqrt(u * u + v * v) + 0.5) | 0]! += value;
      if (value <= shaped) continue;
      weight += value;
      sumXX += value * u * u;
      sumYY += value * v * v;
      sumXY += value * u * v;
    }
  }
  const span = green < 0 ? BINS_A_PIXEL : 1.5 * BINS_A_PIXEL;
  const hfr = halfFluxRadius(rings, flux, span);
  if (!(flux > 0 && weight > 0 && hfr > 0)) return null;
  const blur = step * PIXEL_VARIANCE;
  return {
    x: centreX,
    y: centreY,
    level,
    flux,
    clipped: star.clipped,
    hfr,
    elongation: elongationOf(
      sumXX / weight + blur,
      sumYY / weight + blur,
      sumXY / weight,
    ),
  };
}
