import type { FrameFile } from '@/fits/file';
import { MASTER_TYPES } from '@/fits/frame-info';
import { findFrameLimitFault } from '@/fits/limits';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { matchMaster } from '@/imaging/matching/match';
import type { MasterHeader } from '@/imaging/matching/rank';
import { bestForFlats } from '@/imaging/matching/rank';

import { findTooFewFault, keptFrames } from './building/build-from-files';
import { describeMaster } from './building/master-header';
import { nameMaster, unusedName } from './building/master-name';
import type { CheckedSet, TypedFile } from './checking/check-sets';
import { checkSets, masterTypeOf } from './checking/check-sets';
import type { CheckedFile } from './checking/profile';
import { isProfile } from './checking/profile';
import { alikeFrames, reviewSet } from './checking/review';
import type { Verdict } from './checking/verdict';
import type { PlacedFrame } from './sorting/frame-sets';
import { groupIntoSets, isCombined } from './sorting/frame-sets';
import { folderLabel, titleSets } from './sorting/set-titles';
import { typeByPlace } from './sorting/type-by-place';

export interface PlacedFile extends PlacedFrame {
  file: FrameFile;
}

/** A master that is built already. */
export interface KnownMaster extends MasterHeader {
  name: string;
  file: FrameFile;
}

/** One master to be. `info` is the header that it will have. */
export interface PlannedSet<
  F = PlacedFile,
  M = KnownMaster,
> extends MasterHeader {
  /** Unique in the plan and safe on any disk, with no extension. */
  name: string;
  /** What tells it from the other sets of its type. */
  title: Phrase[];
  /** Darks as long as some of the plan's flats. */
  isDarkFlat: boolean;
  files: F[];
  /** One for each file. Both are empty for a set past the frame limit. */
  checked: CheckedFile[];
  verdicts: Verdict[];
  usable: number;
  warnings: Phrase[];
  /** Why it cannot be built. */
  fault: Phrase | null;
  /** The master that these very frames have made before. */
  existing: M | null;
}

export interface MastersPlan<F = PlacedFile, M = KnownMaster> {
  /** In the order to build them: bias, dark-flats, darks, flats. */
  sets: PlannedSet<F, M>[];
  /** Sets whose type neither header, name nor folder tells. */
  untyped: F[][];
  lights: F[];
  /** Masters that lie among the frames. */
  saved: KnownMaster[];
}

type JudgedSet<F> = PlacedFrame &
  Omit<PlannedSet<F>, 'name' | 'title' | 'isDarkFlat' | 'existing'>;

const judgeSet = async <F extends PlacedFile>(
  { type, files, checked }: CheckedSet<F>,
  job: Job,
): Promise<JudgedSet<F>> => {
  const { verdicts, warnings } = await reviewSet(type, checked, null, job);
  const kept = keptFrames(checked, verdicts);
  const sources = files.map(({ source }) => source);
  const fault =
    findFrameLimitFault(files.length) ??
    findTooFewFault(
      sources.map(({ file }) => file),
      verdicts,
    );
  return {
    type,
    info: kept.length > 0 ? describeMaster(type, kept) : files[0]!.info,
    folder: files[0]!.folder,
    files: sources,
    checked,
    verdicts,
    usable: kept.length,
    // What comes off a flat is settled only when it is built.
    warnings: warnings.filter(({ key }) => key !== 'checks.noBias'),
    fault: fault?.phrase ?? null,
  };
};

/** The bias or dark-flat, built or planned, that comes off a set. Of equals, the first. */
export const subtractionFor = <S extends MasterHeader>(
  { type, checked }: Pick<PlannedSet, 'type' | 'checked'>,
  sources: readonly S[],
): S | null =>
  type === 'flat'
    ? bestForFlats(
        sources,
        alikeFrames(type, checked.filter(isProfile)).map(
          ({ frame }) => frame.info,
        ),
      )
    : null;

/** A master bears the time of one of its frames. */
const couldBeMadeOf = (
  { type, info }: MasterHeader,
  set: MasterHeader & { files: PlacedFile[] },
): boolean =>
  type === set.type &&
  set.files.some(
    (frame) =>
      frame.info.dateObs === info.dateObs &&
      frame.info.exposureSec === info.exposureSec,
  ) &&
  matchMaster(type, info, { kind: 'lights', frames: [set.info] }).fit ===
    'full';

/** Sorts files into the masters that they make, and checks each set. */
export const planMasters = async <F extends PlacedFile, M extends KnownMaster>(
  files: readonly F[],
  masters: readonly M[],
  job: Job,
): Promise<MastersPlan<F, M>> => {
  const typed = files.map((source): TypedFile<F> => {
    const { info, folder, file } = source;
    const imageType = info.imageType ?? typeByPlace(file.name, folder);
    return { source, folder, info: { ...info, imageType } };
  });
  const groups = groupIntoSets(typed);
  const groupsOf = (type: 'light' | null): F[][] =>
    groups
      .filter(([first]) => first!.info.imageType === type)
      .map((group) => group.map(({ source }) => source));

  const judged: JudgedSet<F>[] = [];
  for (const set of await checkSets(
    groups.filter(([first]) => masterTypeOf(first!.info)),
    job,
  )) {
    judged.push(await judgeSet(set, job));
  }

  const buildable = judged.filter(({ fault }) => !fault);
  const subtracted = new Set(
    buildable.map((set) => subtractionFor(set, buildable)),
  );
  const titles = titleSets(judged);
  const names: string[] = [];
  const sets = judged.map((set, n): PlannedSet<F, M> => {
    const { folder, ...rest } = set;
    const name = unusedName(
      nameMaster(set.type, set.info, folderLabel(folder)),
      names,
    );
    names.push(name);
    // Where the time does not tell one set from another, the name has to.
    const existing = masters.find(
      (master) =>
        couldBeMadeOf(master, set) &&
        (master.name === name ||
          (master.info.dateObs !== null &&
            !judged.some(
              (other) => other !== set && couldBeMadeOf(master, other),
            ))),
    );
    return {
      ...rest,
      name,
      title: titles[n]!,
      isDarkFlat: set.type === 'dark' && subtracted.has(set),
      existing: existing ?? null,
    };
  });
  const place = ({ type, isDarkFlat }: PlannedSet<F, M>): number =>
    2 * MASTER_TYPES.indexOf(type) - Number(isDarkFlat);

  return {
    sets: sets.sort((a, b) => place(a) - place(b)),
    untyped: groupsOf(null),
    lights: groupsOf('light').flat(),
    saved: typed.flatMap(({ info, source: { file } }) => {
      const type = masterTypeOf(info);
      return type && isCombined(info)
        ? [{ type, info, file, name: file.name }]
        : [];
    }),
  };
};
