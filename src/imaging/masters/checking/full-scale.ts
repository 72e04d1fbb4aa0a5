import type { FrameInfo } from '@/fits/frame-info';
import { formatScaleOf, WORD_SCALE } from '@/imaging/calibration/units';
import { NARROW_CEILINGS, SATURATION } from '@/imaging/masters/limits';

const SATURATION_SAMPLES = 16384;

/**
 * The camera's own ceiling, judged from the brightest pixel seen. A narrow one
 * counts only when a pixel sits on it, as a dim 16-bit frame looks the same.
 */
export const fullScaleOf = (info: FrameInfo, peak: number): number => {
  const format = formatScaleOf(info, { level: peak, highest: peak });
  if (format !== WORD_SCALE) return format;
  const narrow = NARROW_CEILINGS.find(
    ({ counts }) => peak <= counts && peak >= SATURATION.atCeiling * counts,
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
  const atCeiling =
    peak >= SATURATION.atCeiling * fullScale && peak <= fullScale;
  // Many DSLRs clip a little under 12 or 14 bits: their brightest pixels share one value.
  const mayClipLower =
    noise > SATURATION.clipNoise && peak > SATURATION.lowestClip;
  if (!atCeiling && !mayClipLower) return 0;

  const from = atCeiling ? SATURATION.atCeiling * fullScale : peak;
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
  // The brightest pixel alone is no sign of clipping, however small the frame.
  return saturated > 1 ? saturated / seen : 0;
}
