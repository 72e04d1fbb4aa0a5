import { findText } from '@/fits/cards';
import { toFault } from '@/fits/fault';
import type { ByteSource } from '@/fits/file';
import type { OpenFrame } from '@/fits/frame';
import { withFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { bytesPerSample } from '@/fits/samples';
import { sameSize } from '@/fits/shape';
import { inBatches } from '@/helpers/batches';
import { hashOf } from '@/helpers/hash';
import type { Phrase } from '@/i18n/phrase';
import type { Job } from '@/imaging/job';
import { reportFrames } from '@/imaging/job';
import type { FileLocation } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';

/** Which frame was found where. */
export interface SeenFile extends FileLocation {
  info: FrameInfo;
  fingerprint: string;
  folder?: string;
}

// Fingerprints are stored, so what goes into one is part of the record format.
// Most cards are left out, since a plate solver rewrites a header in place.
const CARDS = ['DATE-OBS', 'EXPTIME', 'IMAGETYP', 'NCOMBINE'];
const HEIGHTS = [0.3, 0.5, 0.7];
const LONGEST_RUN = 1024;

const fingerprintOf = async ({
  source,
  cards,
  dataOffset,
  info: { width, height, channels, bitpix },
}: OpenFrame): Promise<string> => {
  const rowBytes = width * bytesPerSample(bitpix);
  const run = Math.min(rowBytes, LONGEST_RUN);
  // From the middle of each row: a stack's edges may be blank.
  const start = dataOffset + Math.floor((rowBytes - run) / 2);
  const pixels = await Promise.all(
    HEIGHTS.map((share) =>
      source.read(start + Math.floor(share * height) * rowBytes, run),
    ),
  );
  const stated = CARDS.map((key) => findText(cards, key));
  const header = [width, height, channels, bitpix, ...stated].join();
  return hashOf(new TextEncoder().encode(header), ...pixels);
};

const identify = async (
  frame: OpenFrame,
  { displayName, uri, bookmark }: FileLocation,
): Promise<SeenFile> => ({
  displayName,
  uri,
  bookmark,
  sizeBytes: frame.source.size,
  info: frame.info,
  fingerprint: await fingerprintOf(frame),
});

/** Of a file that is open, and stays so. */
export const identifyIn = (
  source: ByteSource,
  location: FileLocation,
): Promise<SeenFile> =>
  withFrame(
    {
      name: location.displayName,
      open: async () => ({
        size: source.size,
        read: (offset, length) => source.read(offset, length),
        close: async () => undefined,
      }),
    },
    (frame) => identify(frame, location),
  );

/** Changes no record. On iOS the file may turn out to be elsewhere. Throws a Fault. */
export const identifyAt = async (
  location: FileLocation & { folder?: string | null },
): Promise<SeenFile> => {
  let current: FileLocation = location;
  const seen = await withFrame(
    {
      name: location.displayName,
      open: () => files.open(location, (renewed) => (current = renewed)),
    },
    (frame) => identify(frame, current),
  );
  const { folder } = location;
  return folder && seen.uri === location.uri ? { ...seen, folder } : seen;
};

/** Format 1 took milliseconds, and a live stack's total, for one frame's seconds. */
const fitsExposure = (
  { exposureSec: was }: FrameInfo,
  is: FrameInfo,
): boolean =>
  was === null ||
  was === is.exposureSec ||
  was / 1000 === is.exposureSec ||
  (is.combinedCount ?? 1) > 1;

/** By what the older rules of format 1 read as today's do. They left more unknown. */
const fitsSummary = (was: FrameInfo, is: FrameInfo): boolean =>
  sameSize(was, is) &&
  was.bitpix === is.bitpix &&
  ((was.combinedCount ?? 1) <= 1 || is.combinedCount !== null) &&
  (was.dateObs === null
    ? fitsExposure(was, is)
    : (is.dateObs ?? '').startsWith(was.dateObs));

export const isSameFrame = (record: FileRecord, seen: SeenFile): boolean =>
  record.fingerprint === null
    ? fitsSummary(record.info, seen.info)
    : record.fingerprint === seen.fingerprint;

export interface RefusedFile {
  name: string;
  uri: string;
  cause: Phrase;
  /** Of a file that may still be being written: no look is worth it while it is smaller than this. */
  wholeAtBytes: number | null;
}

const refuse = (
  { displayName: name, uri }: FileLocation,
  error: unknown,
): RefusedFile => {
  const { phrase: cause, wholeAtBytes = null } = toFault(error);
  return { name, uri, cause, wholeAtBytes };
};

/** Each read waits on the device, so a few files are read together. */
const AT_ONCE = 8;

/** In the order given. */
export const identifyAll = async (
  locations: FileLocation[],
  job: Job,
): Promise<{ seenFiles: SeenFile[]; refused: RefusedFile[] }> => {
  const seenFiles: SeenFile[] = [];
  const refused: RefusedFile[] = [];
  const total = locations.length;
  let done = 0;
  for (const batch of inBatches(locations, AT_ONCE)) {
    for (const outcome of await Promise.allSettled(batch.map(identifyAt))) {
      const location = locations[done++]!;
      if (outcome.status === 'fulfilled') seenFiles.push(outcome.value);
      else refused.push(refuse(location, outcome.reason));
    }
    reportFrames(job, 'reading', done, total);
    await job.checkpoint();
  }
  return { seenFiles, refused };
};
