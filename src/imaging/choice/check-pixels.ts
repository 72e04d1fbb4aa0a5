import { isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import type { BiasOrDark } from '@/imaging/calibration/bias-and-dark';
import {
  findDepthFault,
  isAbove,
  lacksBias,
  levelOf,
  measureBeside,
} from '@/imaging/calibration/bias-and-dark';
import type { SubtractedMaster } from '@/imaging/calibration/calibration';
import type { HotPixelSample } from '@/imaging/calibration/dark-strength';
import {
  measureDarkStrength,
  sampleHotPixels,
} from '@/imaging/calibration/dark-strength';
import { biasOfFlat } from '@/imaging/calibration/flat-means';
import { DARK_FIT } from '@/imaging/calibration/limits';
import { blankFault, masterInRowOrderOf } from '@/imaging/calibration/masters';
import {
  masterWithoutPedestal,
  withoutPedestal,
} from '@/imaging/calibration/pedestal';
import { remembered } from '@/imaging/calibration/remembered';
import type { MeasuredFrame } from '@/imaging/calibration/units';
import { measureFrame } from '@/imaging/calibration/units';
import type { Job } from '@/imaging/job';

import { gridOf, measureCells } from './cell-map';
import type { Sky } from './flat-check';
import { holdFlatAgainst, skyOf } from './flat-check';
import { DARK_CHOICE, FLAT_CHECK } from './limits';
import type { Candidate, Check, Finding, Keyed } from './request';

const SILENT: Finding = { kind: 'silent' };

const once = <T>(found: Map<string, T>, key: string, find: () => T): T => {
  if (!found.has(key)) found.set(key, find());
  return found.get(key)!;
};

const cellsOf = remembered(measureCells);

const cellsLess = async (
  levels: Float32Array,
  masters: SubtractedMaster[],
  job: Job,
): Promise<Float32Array> => {
  const left = levels.slice();
  for (const { frame, scale } of masters) {
    const cells = await cellsOf(frame, job);
    for (let i = 0; i < left.length; i++) left[i]! -= scale * cells[i]! || 0;
  }
  return left;
};

/** What comes off a light, as nearly as judging a flat needs it. */
const pedestalOf = (
  light: MeasuredFrame,
  bias: BiasOrDark | undefined,
  dark: BiasOrDark | undefined,
  strength: number,
): SubtractedMaster[] => {
  const times = (master: BiasOrDark, by: number): SubtractedMaster => ({
    frame: master.frame,
    scale: by * master.scale,
  });
  if (light.frame.info.biasRemoved) return dark ? [times(dark, strength)] : [];
  if (!bias || !dark) return [bias ?? dark ?? []].flat();
  const inDark = lacksBias(dark, bias, light, strength) ? 0 : strength;
  return [times(dark, strength), times(bias, 1 - inDark)];
};

/**
 * Gives the function that makes a check. It samples each master once, however
 * many lights that is held against, and keeps only the latest light.
 */
export const createChecker = <L extends Keyed, M extends Candidate>(
  fileOf: (frame: L | M) => FrameFile,
  job: Job,
): ((check: Check<L, M>) => Promise<Finding>) => {
  const masters = new Map<string, Promise<Frame>>();
  const hotPixels = new Map<string, Promise<HotPixelSample>>();
  const lights = new Map<string, Promise<MeasuredFrame>>();
  const skies = new Map<string, Promise<Sky | null>>();

  const frameOf = (master: M): Promise<Frame> =>
    once(masters, master.key, () => inspectFrame(fileOf(master)));
  const measureLight = (light: L): Promise<MeasuredFrame> => {
    if (!lights.has(light.key)) [lights, skies].forEach((kept) => kept.clear());
    return once(lights, light.key, async () =>
      measureFrame(
        await withoutPedestal(await inspectFrame(fileOf(light)), job),
        job,
      ),
    );
  };
  const beside = async (light: MeasuredFrame, master: M): Promise<BiasOrDark> =>
    measureBeside(
      light,
      master.type === 'bias' ? 'bias' : 'dark',
      await frameOf(master),
      job,
    );

  const checkLevel = async (
    light: MeasuredFrame,
    master: M,
  ): Promise<Finding> => {
    const measured = await beside(light, master);
    const fault = findDepthFault(measured, light.frame.info);
    if (fault) throw fault;
    const tooBright = isAbove(levelOf(measured), light);
    if (master.type === 'bias')
      return { kind: 'level', tooBright, strength: null };
    // Which hot pixels tell depends on the light's units, and roughly on its noise.
    const alike = [
      master.key,
      measured.scale,
      light.frame.info.rowOrder,
      Math.round(Math.log2(light.noise)),
    ];
    const sample = await once(hotPixels, alike.join(), () =>
      sampleHotPixels(measured, light, job),
    );
    const found = await measureDarkStrength(sample, light.frame, job);
    const shows =
      found &&
      found.strength >
        Math.max(DARK_CHOICE.foreign, DARK_FIT.sureSigmas * found.error);
    return {
      kind: 'level',
      tooBright,
      strength: found && (shows ? found.strength : 0),
    };
  };

  const checkFlat = async (
    light: MeasuredFrame,
    { master, bias, dark, strength, flatHoldsBias }: Check<L, M>,
  ): Promise<Finding> => {
    const grid = gridOf(light.frame.info);
    if (Math.min(grid.columns, grid.rows) < FLAT_CHECK.leastCells)
      return SILENT;
    const sky = await once(skies, `${bias?.key} ${dark?.key}`, async () => {
      const pedestal = pedestalOf(
        light,
        bias && (await beside(light, bias)),
        dark && (await beside(light, dark)),
        strength ?? 1,
      );
      const levels = await measureCells(light.frame, job);
      return skyOf(await cellsLess(levels, pedestal, job), grid);
    });
    if (!sky) return SILENT;
    const flat = masterInRowOrderOf(
      await masterWithoutPedestal(await frameOf(master), job),
      light.frame.info,
    );
    const held =
      flatHoldsBias && bias
        ? [await biasOfFlat(flat, await frameOf(bias), job)]
        : [];
    const cells = await cellsLess(await cellsOf(flat, job), held, job);
    if (!cells.some((level) => level > 0)) throw blankFault(flat);
    return holdFlatAgainst(sky, cells) ?? SILENT;
  };

  return async (check) => {
    const light = await measureLight(check.light);
    if (Number.isNaN(light.level)) return SILENT;
    try {
      return await (check.master.type === 'flat'
        ? checkFlat(light, check)
        : checkLevel(light, check.master));
    } catch (error) {
      // Any other fault is the file's and not its pixels', and may pass.
      if (!isFault(error, 'bad-input')) throw error;
      return { kind: 'unusable', reason: error.phrase };
    }
  };
};
