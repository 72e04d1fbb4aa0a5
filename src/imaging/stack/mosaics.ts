import { shiftPattern } from '@/fits/bayer';
import type { FrameFile } from '@/fits/file';
import type { FrameInfo } from '@/fits/frame-info';
import { withPatternByHand } from '@/fits/frame-info';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { sizeText } from '@/imaging/basics/wording';

interface LightHeader extends Pick<FrameFile, 'patternByHand'> {
  info: FrameInfo;
}

type Pattern = FrameFile['patternByHand'];

const patternOf = ({ info, patternByHand }: LightHeader): Pattern =>
  patternByHand ?? info.bayerPattern;

const lend = (from: LightHeader, to: FrameInfo): Pattern => {
  const pattern = patternOf(from);
  return pattern && pattern !== 'mono' && storedOppositeWays(from.info, to)
    ? shiftPattern(pattern, 0, to.height - 1)
    : pattern;
};

/**
 * Each light with the mosaic that it is stacked by. A pattern set by hand on the first
 * light of a size holds for all, and a light that states none takes another's.
 */
export const withMosaics = <T extends LightHeader>(
  lights: readonly T[],
): T[] => {
  const firsts = new Map<string, LightHeader>();
  const stated = new Map<string, LightHeader>();
  for (const light of lights) {
    const size = sizeText(light.info);
    if (!firsts.has(size)) firsts.set(size, light);
    if (!stated.has(size) && patternOf(light)) stated.set(size, light);
  }
  const lenderTo = ({ info }: LightHeader): LightHeader | undefined => {
    const first = firsts.get(sizeText(info))!;
    if (first.patternByHand) return first;
    const other = stated.get(sizeText(info));
    // Some programs leave the pattern out; a mono camera has another name.
    const otherCamera =
      info.camera && other?.info.camera && info.camera !== other.info.camera;
    return info.bayerPattern || otherCamera ? undefined : other;
  };
  return lights.map((light) => {
    const lender = light.patternByHand ? undefined : lenderTo(light);
    const patternByHand = lender
      ? lend(lender, light.info)
      : light.patternByHand;
    const info = withPatternByHand(light.info, patternByHand);
    return { ...light, info, patternByHand };
  });
};
