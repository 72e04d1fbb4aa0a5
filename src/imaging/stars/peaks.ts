import { SPIKE } from './limits';
import type { StoredStrip } from './stored-strip';

/** A pixel of a strip that may belong to a star. */
export interface Peak {
  x: number;
  y: number;
  /** Above the sky beside it. */
  height: number;
}

const STRETCH = 32;

/** A quick test that spares most hot pixels a full measurement. Each difference is of one mosaic colour. */
export function isSpike(strip: StoredStrip, peak: Peak): boolean {
  const { width, height, at } = strip;
  const { x, y } = peak;
  if (x < 3 || y < 3 || x >= width - 3 || y >= height - 3) return false;
  const index = y * width + x;
  const most = at(index) - SPIKE.drop * peak.height;
  let spill = 0;
  for (let side = 0; side < 4; side++) {
    const step = (side & 1 ? -1 : 1) * (side & 2 ? width : 1);
    if (at(index + 2 * step) > most) return false;
    spill += at(index + step) - at(index + 3 * step);
  }
  return spill < SPIKE.spill * peak.height;
}

/** The brightest pixel of the same colour among those that a glance has passed over. */
export function brightestBeside(strip: StoredStrip, peak: Peak): number {
  const { width, height, at } = strip;
  const { x: column, y: row } = peak;
  let best = row * width + column;
  let highest = at(best);
  for (let y = row - 2; y <= row + 2 && y < height - 2; y += 2) {
    for (let x = column - 2; x <= column + 2 && x < width - 2; x += 2) {
      const value = x > 1 && y > 1 ? at(y * width + x) : highest;
      if (value > highest) {
        highest = value;
        best = y * width + x;
      }
    }
  }
  return best;
}

/** Adds each peak among every `step`th pixel of a row that stands `rise` above the sky beside it. */
export function scanRow(
  strip: StoredStrip,
  firstX: number,
  y: number,
  step: number,
  rise: number,
  peaks: Peak[],
): void {
  const { width, at, nextAbove } = strip;
  const down = step * width;
  const stretch = step * STRETCH;
  let start = y * width + step + firstX;
  const rowEnd = start + step * Math.floor((width - 1 - step - firstX) / step);
  let before = at(start - step);
  while (start < rowEnd) {
    const end = start + stretch < rowEnd ? start + stretch : rowEnd;
    const after = at(end);
    const sky = after < before || before !== before ? after : before;
    for (
      let i = nextAbove(start, end, step, sky + rise);
      i < end;
      i = nextAbove(i + step, end, step, sky + rise)
    ) {
      const value = at(i);
      if (
        value >= at(i + step) &&
        value > at(i - step) &&
        value > at(i - down) &&
        value >= at(i + down)
      )
        peaks.push({ x: i - y * width, y, height: value - sky });
    }
    start = end;
    before = after;
  }
}
