import type { FrameFile } from '@/fits/file';
import type { FrameType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import type { MasterHeader } from '@/imaging/matching/rank';

import type { Ticks } from './building/build-from-files';
import { keptFrames } from './building/build-from-files';
import { nameMaster, unusedName } from './building/master-name';
import type { TypedFile } from './checking/check-sets';
import { checkSets, masterTypeOf } from './checking/check-sets';
import { isProfile } from './checking/profile';
import { nearestForFlats } from './checking/subtraction';
import type { JudgedSet } from './judge-set';
import { judgeByNight } from './judge-set';
import type { PlacedFile } from './mistyped';
import { findMistyped, typeOf } from './mistyped';
import { groupIntoSets, isCombined } from './sorting/frame-sets';
import { folderLabel, titleSets } from './sorting/set-titles';

export type { PlacedFile };

/** A master that is built already. */
export interface KnownMaster extends MasterHeader {
  name: string;
  file: FrameFile;
}

export interface PlannedSet<F = PlacedFile> extends JudgedSet<F> {
  /** Unique in the plan and safe on any disk, with no extension. */
  name: string;
  /** What tells it from the other sets of its type. */
  title: Phrase[];
  /** Darks as long as some of the plan's flats. */
  isDarkFlat: boolean;
}

export interface MastersPlan<F = PlacedFile> {
  /** In the order to build them: bias, dark-flats, darks, flats. */
  sets: PlannedSet<F>[];
  /** Sets whose type neither header, name nor folder tells. */
  untyped: F[][];
  /** Sets that the user has called lights. */
  calledLights: F[][];
  /** The other lights. */
  lights: F[];
  /** Masters that lie among the frames. */
  saved: KnownMaster[];
}

/** The bias or dark-flat, built or planned, that comes off the frames that a set keeps. Of equals, the first. */
export const subtractionFor = <S extends MasterHeader>(
  { type, checked, verdicts }: JudgedSet<unknown>,
  sources: readonly S[],
  ticks?: Ticks,
): S | null => {
  if (type !== 'flat') return null;
  const kept = keptFrames(checked, verdicts, ticks);
  return nearestForFlats(
    sources,
    (kept.length > 0 ? kept : checked.filter(isProfile)).map(
      ({ frame }) => frame.info,
    ),
  );
};

const withType = <F extends PlacedFile>(
  source: F,
  imageType: FrameType | null,
): TypedFile<F> => ({
  source,
  folder: source.folder,
  info: { ...source.info, imageType },
});

const nameSets = <F>(judged: JudgedSet<F>[]): PlannedSet<F>[] => {
  const buildable = judged.filter(({ fault }) => !fault);
  const subtracted = new Set(
    buildable.map((set) => subtractionFor(set, buildable)),
  );
  const titles = titleSets(judged);
  const names: string[] = [];
  const place = ({ type, isDarkFlat }: PlannedSet<F>): number =>
    2 * MASTER_TYPES.indexOf(type) - Number(isDarkFlat);
  return judged
    .map((set, n) => {
      const name = unusedName(
        nameMaster(set.type, set.info, folderLabel(set.folder)),
        names,
      );
      names.push(name);
      const isDarkFlat = set.type === 'dark' && subtracted.has(set);
      return { ...set, name, title: titles[n]!, isDarkFlat };
    })
    .sort((a, b) => place(a) - place(b));
};

/** Sorts files into the masters that they make, and checks each set. */
export const planMasters = async <F extends PlacedFile>(
  files: readonly F[],
  job: Job,
): Promise<MastersPlan<F>> => {
  const found = await findMistyped(files, job);
  const typed = files
    .map((file) => ({ ...file, retyped: found.get(file) ?? file.retyped }))
    .map((file) => withType(file, typeOf(file)));
  const ofType = (type: 'light' | null): F[] =>
    typed
      .filter(({ info }) => info.imageType === type && !isCombined(info))
      .map(({ source }) => source);
  const asUntyped = (some: F[]): F[][] =>
    groupIntoSets(some.map((file) => withType(file, null))).map((set) =>
      set.map(({ source }) => source),
    );

  const judged: JudgedSet<F>[] = [];
  for (const set of await checkSets<F>(
    groupIntoSets(typed.filter(({ info }) => masterTypeOf(info))),
    job,
  )) {
    judged.push(...(await judgeByNight(set, job)));
  }

  const lights = ofType('light');
  return {
    sets: nameSets(judged),
    untyped: asUntyped(ofType(null)),
    calledLights: asUntyped(lights.filter(({ retyped }) => retyped?.byHand)),
    lights: lights.filter(({ retyped }) => !retyped?.byHand),
    saved: typed.flatMap(({ info, source: { file } }) => {
      const type = masterTypeOf(info);
      return type && isCombined(info)
        ? [{ type, info, file, name: file.name }]
        : [];
    }),
  };
};
