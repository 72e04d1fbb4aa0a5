import { isFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { FrameType, MasterType } from '@/fits/frame-info';
import { sizeText } from '@/imaging/basics/wording';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';

import { judgeLikeness } from './checking/likeness';
import type { PlacedFrame } from './sorting/frame-sets';
import { groupBy, isCombined } from './sorting/frame-sets';
import { typeByPlace, typesNamed } from './sorting/type-by-place';

// A capture program types every frame "Light" until it is told otherwise.

/** What the user, or the frame's pixels, made of its type. */
export interface Retyped {
  /** Null where the pixels did not bear its name out. */
  type: FrameType | null;
  byHand: boolean;
}

export interface PlacedFile extends PlacedFrame {
  file: FrameFile;
  retyped?: Retyped;
}

/** Null where nothing tells. */
export const typeOf = ({
  retyped,
  info,
  file,
  folder,
}: PlacedFile): FrameType | null =>
  retyped?.type ?? info.imageType ?? typeByPlace(file.name, folder);

/** For a frame that would pass for a light, the other types that it is named after. */
const suspectedTypes = (placed: PlacedFile): MasterType[] => {
  const { retyped, info, file, folder } = placed;
  const stated = typeOf({ ...placed, retyped: undefined });
  return retyped?.byHand || isCombined(info) || (stated ?? 'light') !== 'light'
    ? []
    : typesNamed(file.name, folder, info);
};

/** Equal for the frames of one run of a capture program. */
const seriesOf = ({ file, folder, info }: PlacedFile): string =>
  JSON.stringify([
    folder,
    file.name.replace(/[^\p{L}]+/gu, ''),
    info.target,
    sizeText(info),
  ]);

/** Undefined if none can be read. Cloud hides the stars of some lights, so the first, middle and last must all agree. */
const judgeSeries = async (
  series: PlacedFile[],
  job: Job,
): Promise<MasterType | null | undefined> => {
  const named = suspectedTypes(series[0]!);
  let agreed: MasterType | undefined;
  for (const n of new Set([0, series.length >> 1, series.length - 1])) {
    try {
      const frame = await inspectFrame(series[n]!.file);
      const [type] = (await judgeLikeness(frame, job)).plausible.flatMap(
        (like) => named.filter((one) => one === like),
      );
      if (!type || type !== (agreed ?? type)) return null;
      agreed = type;
    } catch (error) {
      if (!isFault(error) || error.code === 'cancelled') throw error;
    }
  }
  return agreed;
};

/** Whether `findMistyped` has pixels to look at. */
export const isUnsettled = (file: PlacedFile): boolean =>
  !file.retyped && suspectedTypes(file).length > 0;

/** Holds their pixels against the names of frames that pass for lights. Gives what it has settled. */
export const findMistyped = async <F extends PlacedFile>(
  files: readonly F[],
  job: Job,
): Promise<Map<F, Retyped>> => {
  const suspects = files.filter((file) => suspectedTypes(file).length > 0);
  const open = [...groupBy(suspects, seriesOf).values()].filter((series) =>
    series.some(isUnsettled),
  );
  const found = new Map<F, Retyped>();
  for (const [done, series] of open.entries()) {
    reportFrames(job, 'checking', done, open.length);
    await job.checkpoint();
    // A series that has shown itself to be lights stays so, whatever the sky does next.
    const type = series.some(({ retyped }) => retyped?.type === null)
      ? null
      : await judgeSeries(series, job);
    if (type !== undefined)
      for (const file of series) found.set(file, { type, byHand: false });
  }
  return found;
};
