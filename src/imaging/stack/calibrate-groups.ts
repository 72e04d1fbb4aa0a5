import type { HeaderCard } from '@/fits/cards';
import type { FrameFile } from '@/fits/file';
import type { Frame } from '@/fits/frame';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo, MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { inRowOrderOf, storedOppositeWays } from '@/imaging/basics/row-order';
import { scaledCalibration } from '@/imaging/calibration/calibration';
import { cardsOfGroups } from '@/imaging/calibration/cards';
import { fitDark } from '@/imaging/calibration/dark-fit';
import { mergeRemarks } from '@/imaging/calibration/groups';
import type { MasterFiles, MasterFrames } from '@/imaging/calibration/masters';
import { findMasterFault } from '@/imaging/calibration/masters';
import { inspectLight } from '@/imaging/calibration/pedestal';
import type { FinishedPlan } from '@/imaging/calibration/plan-lights';
import { finishPlan } from '@/imaging/calibration/plan-lights';
import type { MeasuredFrame } from '@/imaging/calibration/units';
import { measureFrame } from '@/imaging/calibration/units';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import type { Light } from '@/imaging/lights/request';

import type { AlignedLight } from './align';
import { conformLight, scaledFrame, scaleToReference } from './conform';
import { planStackOn } from './plan-stack';

/** The masters of one group of lights. */
export interface GroupMasters {
  files: MasterFiles;
  frames: MasterFrames;
}

/** Null for a master that is not chosen, or that takes no part. */
export type MastersUsed = Record<MasterType, FrameFile | null>;

export interface CalibratedGroups {
  /** In the order of the aligned lights. */
  lights: (Omit<Light, 'normalisation'> & {
    index: number;
    masters: MastersUsed;
  })[];
  /** The first light, with all of its cards. */
  reference: Frame;
  cards: HeaderCard[];
  notes: Phrase[];
  warnings: Phrase[];
}

/** Inspects each file once, however many groups it serves, and refuses masters that cannot come off lights like `light`. */
export const openMasters = async (
  groups: readonly { masters: MasterFiles }[],
  light: FrameInfo,
  keepOpen: (frame: Frame) => Frame,
): Promise<GroupMasters[]> => {
  const opened = new Map<FrameFile, Frame>();
  const all: GroupMasters[] = [];
  for (const { masters: files } of groups) {
    const { fitDark, flatHoldsBias } = files;
    const frames: MasterFrames = { fitDark, flatHoldsBias };
    for (const type of MASTER_TYPES) {
      const file = files[type];
      if (!file) continue;
      if (!opened.has(file))
        opened.set(file, keepOpen(await inspectFrame(file)));
      frames[type] = opened.get(file);
    }
    const fault = findMasterFault(light, frames);
    if (fault) throw fault;
    all.push({ files, frames });
  }
  return all;
};

/** A master that states no row order lies as its own lights do, and has to be turned over with them. */
const lyingAs = (masters: MasterFrames, light: FrameInfo): MasterFrames => {
  const lying = { ...masters };
  for (const type of MASTER_TYPES) {
    const frame = masters[type];
    if (frame?.info.rowOrder !== null) continue;
    const info = { ...frame.info, rowOrder: light.rowOrder };
    lying[type] = { ...frame, info };
  }
  return lying;
};

/**
 * Plans each group's calibration on its first light, and fits its dark to each
 * of them. All come out in the units and row order of the first light of all.
 */
export const calibrateGroups = async (
  aligned: readonly AlignedLight[],
  mastersOf: (light: AlignedLight) => GroupMasters,
  job: Job,
): Promise<CalibratedGroups> => {
  const lights: CalibratedGroups['lights'] = [];
  const plans: (FinishedPlan & { name: string })[] = [];
  let reference: MeasuredFrame | undefined;
  let fitted = 0;

  for (const group of new Set(aligned.map(mastersOf))) {
    const own = aligned.filter((light) => mastersOf(light) === group);
    const first = await inspectLight(own[0]!.frame.file, group.files, job);
    const wanted = (reference?.frame ?? first).info;
    const plan = await planStackOn(
      inRowOrderOf(first, wanted),
      storedOppositeWays(first.info, wanted)
        ? lyingAs(group.frames, first.info)
        : group.frames,
      job,
      own.map(({ frame }) => frame.info),
    );
    const planned = await measureFrame(plan.reference, job);
    reference ??= planned;

    const conformed = [];
    for (const light of own) {
      await job.checkpoint();
      const frame = await conformLight(light.frame, planned, job);
      conformed.push({ frame, darkFit: await fitDark(plan, frame, job) });
      reportFrames(job, 'calibrating', ++fitted, aligned.length);
    }
    const fits = conformed.map(({ darkFit }) => darkFit);
    const finished = await finishPlan(plan, fits, job);
    plans.push({ ...finished, name: first.file.name });

    const scale = scaleToReference(planned, reference);
    const calibration = scaledCalibration(finished.calibration, scale);
    const used = (type: MasterType): FrameFile | null =>
      finished.used.includes(type) ? group.files[type]! : null;
    const masters = {
      bias: used('bias'),
      dark: used('dark'),
      flat: used('flat'),
    };
    conformed.forEach(({ frame, darkFit }, n) => {
      lights[aligned.indexOf(own[n]!)] = {
        ...own[n]!,
        frame: scaledFrame(frame, scale),
        calibration,
        darkFit,
        masters,
      };
    });
  }

  const merged = (kind: 'notes' | 'warnings'): Phrase[] =>
    mergeRemarks(
      plans.map(({ name, fits, [kind]: remarks }) => ({
        name,
        lights: fits.length,
        remarks,
      })),
    );
  return {
    lights,
    reference: reference!.frame,
    cards: cardsOfGroups(reference!.frame, plans),
    notes: merged('notes'),
    warnings: merged('warnings'),
  };
};
