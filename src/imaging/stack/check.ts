import type { BayerPattern } from '@/fits/bayer';
import { shiftPattern } from '@/fits/bayer';
import { Fault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { FrameInfo } from '@/fits/frame-info';
import { withPatternByHand } from '@/fits/frame-info';
import { findFrameLimitFault } from '@/fits/limits';
import { sameSize } from '@/fits/shape';
import type { Phrase } from '@/i18n/phrase';
import { storedOppositeWays } from '@/imaging/basics/row-order';
import { sizeText } from '@/imaging/basics/wording';
import type { Masters } from '@/imaging/calibration/masters';
import { findMasterFault } from '@/imaging/calibration/masters';

export const FEWEST_LIGHTS = 2;

interface LightHeader extends Pick<FrameFile, 'patternByHand'> {
  info: FrameInfo;
}

export interface SkippedLight {
  index: number;
  reason: Phrase;
}

/** Lights are named by their place in the list that was checked. */
interface StackCheck {
  /** Why the stack cannot start. */
  blocker: Fault | null;
  reference: number;
  /** The reference comes first. */
  usable: number[];
  skipped: SkippedLight[];
}

export const findCountFault = (count: number): Fault | null =>
  count < FEWEST_LIGHTS
    ? new Fault('too-few-frames', { key: 'stacking.needTwo' })
    : findFrameLimitFault(count);

const patternBeside = (
  light: LightHeader,
  reference: FrameInfo,
): BayerPattern | null => {
  const info = withPatternByHand(light.info, light.patternByHand);
  return info.bayerPattern && storedOppositeWays(info, reference)
    ? shiftPattern(info.bayerPattern, 0, info.height - 1)
    : info.bayerPattern;
};

const colourName = (pattern: BayerPattern | null): string | Phrase =>
  pattern ?? { key: 'stacking.mono' };

const findMisfit = (
  light: LightHeader,
  { info: reference, patternByHand }: LightHeader,
): Phrase | null => {
  const { info } = light;
  if (!sameSize(info, reference)) {
    return {
      key: 'stacking.otherSize',
      values: { size: sizeText(info), wanted: sizeText(reference) },
    };
  }
  const pattern = patternBeside(light, reference);
  if (patternByHand || pattern === reference.bayerPattern) return null;
  // Some programs leave the pattern out; a mono camera has another name.
  const otherCamera =
    info.camera && reference.camera && info.camera !== reference.camera;
  if (!pattern && !otherCamera) return null;
  return {
    key: 'stacking.otherPattern',
    values: {
      pattern: colourName(pattern),
      wanted: colourName(reference.bayerPattern),
    },
  };
};

/** The Start rules, from the headers of the included lights and the masters. */
export const checkStack = (
  lights: readonly LightHeader[],
  masters: Masters<{ info: FrameInfo }>,
): StackCheck => {
  const countFault = findCountFault(lights.length);
  if (countFault)
    return { blocker: countFault, reference: 0, usable: [], skipped: [] };

  // A first light that no other fits would leave nothing to stack.
  const partnered = lights.findIndex((candidate, at) =>
    lights.some(
      (light, index) => index !== at && !findMisfit(light, candidate),
    ),
  );
  const reference = Math.max(0, partnered);
  const usable = [reference];
  const skipped: SkippedLight[] = [];
  lights.forEach((light, index) => {
    if (index === reference) return;
    const reason = findMisfit(light, lights[reference]!);
    if (reason) skipped.push({ index, reason });
    else usable.push(index);
  });
  const blocker =
    partnered < 0
      ? new Fault('too-few-frames', {
          key: 'stacking.noTwoAlike',
          values: { reason: skipped[0]!.reason },
        })
      : findMasterFault(lights[reference]!.info, masters);
  return { blocker, reference, usable, skipped };
};
