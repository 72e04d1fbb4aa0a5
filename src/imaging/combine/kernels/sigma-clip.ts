import { MEDIAN_KAPPAS, SEEING_SHARE } from '@/imaging/combine/limits';
import {
  clipCanReject,
  TIE_MARGIN,
} from '@/imaging/combine/methods/sigma-clip';

import { MEAN_KERNEL } from './mean';
import type { Comparator } from './network';
import { middleRanks, sortingNetwork } from './network';
import type { MethodKernel, Unrolled } from './unrolled';
import { each, readMoments } from './unrolled';

/** From this many frames, noise alone puts a sample beyond κσ so often that looking for one first saves no time. */
const MOSTLY_REJECTS = 32;

const swap = ({ low, high }: Comparator): string =>
  `if (v${low} > v${high}) { t = v${low}; v${low} = v${high}; v${high} = t; }`;

/** Whether a sample may lie beyond κσ, without a root: (v − mean)² > κ²σ², expanded and a little generous. */
const mayReject = (count: number, kappa: number): string => `(
  t = 2 * result,
  reach = ${kappa ** 2 / count} * (${1 - 1e-12} * squares - sum * result) - result * result,
  ${each(count, (v) => `${v} * (${v} - t) > reach`, ' || ')}
)`;

/** Each pass takes its rejects back out of the sums. */
const clip = (pixel: Unrolled): string => {
  const { count, whole, kappa } = pixel;
  // Below this share of the squares, a sum of floats is lost in their rounding.
  const requirePrecise = (part: string): string =>
    whole ? '' : `if (!(${part} > 1e-10 * squares)) { result = NaN; break; }`;
  const keepAll = `keptSum = sum; keptSquares = squares; kept = ${count};`;
  return `
    ${readMoments(pixel)}
    var spread, reach, low, high, kept, keptSum, keptSquares, pass;
    result = sum / ${count};
    if (${count < MOSTLY_REJECTS ? mayReject(count, kappa) : true}) {
      ${keepAll}
      for (pass = 0; pass < 2; pass++) {
        spread = (keptSquares * kept - keptSum * keptSum) / kept;
        ${requirePrecise('spread')}
        reach = ${TIE_MARGIN * kappa} * sqrt(spread / kept);
        low = result - reach;
        high = result + reach;
        ${keepAll}
        ${each(count, (v) => `if (${v} < low || ${v} > high) { keptSum -= ${v}; keptSquares -= ${v} * ${v}; kept--; }`)}
        ${requirePrecise('keptSquares')}
        result = keptSum / kept;
        if (kept === ${count}) break;
      }
    }`;
};

/** Most pixels' samples lie too close together for any to be dropped, which their spread shows without a sort. */
const meanNearMedian = (pixel: Unrolled): string => {
  const { count, kappa } = pixel;
  const [lower, upper] = middleRanks(count).map((rank) => `v${rank}`);
  return `
    ${readMoments(pixel)}
    var centre, reach, low, high, kept, keptSum;
    result = sum / ${count};
    reach = ${MEDIAN_KAPPAS * kappa} * sky.noise;
    if (2 * (${1 + 1e-12} * squares - sum * result) > reach * reach) {
      ${sortingNetwork(count).map(swap).join('\n')}
      centre = (${lower} + ${upper}) / 2;
      if (centre > sky.level) reach += ${SEEING_SHARE} * (centre - sky.level);
      low = centre - reach < ${lower} ? centre - reach : ${lower};
      high = centre + reach > ${upper} ? centre + reach : ${upper};
      keptSum = kept = 0;
      ${each(count, (v) => `if (${v} >= low && ${v} <= high) { keptSum += ${v}; kept++; }`)}
      result = keptSum / kept;
    }`;
};

export const SIGMA_CLIP_KERNEL: MethodKernel = {
  pixel(job) {
    if (clipCanReject(job.kappa, job.count)) return clip(job);
    return job.hasSky && job.count > 2
      ? meanNearMedian(job)
      : MEAN_KERNEL.pixel(job);
  },
};
