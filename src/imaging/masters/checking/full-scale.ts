import type { FrameInfo } from '@/fits/frame-info';
import { formatScaleOf, WORD_SCALE } from '@/imaging/calibration/units';

/**
 * Cameras that leave the upper bits of a 16-bit sample empty. A flat of theirs
 * holds more electrons to the count than a dim 16-bit flat of the same level.
 */
export const NARROW_CEILINGS = [
  { bits: 12, counts: 4095, leastElectrons: 0.6 },
  { bits: 14, counts: 16383, leastElectrons: 1.5 },
] as const;

// Takes in 65504, 65520 and 65532, where cameras that shift their bits stop.
const AT_CEILING = 0.999;
const SATURATION_SAMPLES = 16384;
// In counts. Quieter pixels share one value without being clipped.
const PILE_UP_NOISE = 10;

/**
 * The camera's own ceiling, judged from the brightest pixel seen. A narrow one
 * counts only when a pixel sits on it, as a dim 16-bit frame looks the same.
 */
export const fullScaleOf = (info: FrameInfo, peak: number): number => {
  const format = formatScaleOf(info, { level: peak, highest: peak });
  if (format !== WORD_SCALE) return format;
  const narrow = NARROW_CEILINGS.find(
    ({ counts }) => peak <= counts && peak >= AT_CEILING * counts,
  );
  return (
    narrow?.counts ??
    2 ** Math.max(16, Math.ceil(Math.log2(Math.max(peak, 1) + 1))) - 1
  );
};

/** The share of pixels at the camera's ceiling. */
export function measureSaturation(
  info: FrameInfo,
  planes: Float32Array[],
  { peak, noise }: { peak: number; noise: number },
): number {
  const fullScale = fullScaleOf(info, peak);
  const atCeiling = peak >= AT_CEILING * fullScale && peak <= fullScale;
  // Many DSLRs clip a little under 12 or 14 bits: their pixels pile up on one value.
  const mayPileUp = noise > PILE_UP_NOISE && peak > 0.8 * 4095;
  if (!atCeiling && !mayPileUp) return 0;

  const from = atCeiling ? AT_CEILING * fullScale : peak;
  let saturated = 0;
  let seen = 0;
  for (const plane of planes) {
    // Odd, so that the walk meets every cell of a mosaic.
    const stride = Math.floor(plane.length / SATURATION_SAMPLES) | 1;
    for (let i = 0, end = plane.length; i < end; i += stride) {
      if (plane[i]! >= from) saturated++;
    }
    seen += Math.ceil(plane.length / stride);
  }
  // The brightest pixel alone is no pile, however small the frame.
  return saturated > 1 ? saturated / seen : 0;
}
