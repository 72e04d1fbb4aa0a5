import { Fault, isFault, toFault } from '@/fits/fault';
import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import type { FrameInfo } from '@/fits/frame-info';
import { withPatternByHand } from '@/fits/frame-info';
import type { Phrase } from '@/i18n/phrase';
import { createJob } from '@/imaging/job';
import type { FileLocation } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';
import { newId } from '@/stores/record-store';

export interface RefusedFile {
  name: string;
  cause: Phrase;
}

export interface Intake {
  records: FileRecord[];
  refused: RefusedFile[];
}

/** The header's summary, with a pattern set by hand applied. */
export const infoOf = ({ info, patternByHand }: FileRecord): FrameInfo =>
  withPatternByHand(info, patternByHand);

export const explainRefusal = ({ name, cause }: RefusedFile): Phrase => ({
  key: 'faults.inFile',
  values: { name, cause },
});

export const needsRelink = (error: unknown): boolean =>
  isFault(error, 'moved', 'denied');

/** The user's word that these frames are spoiled. Their files are not touched. */
export const setRejected = (ids: string[], rejected: boolean): void =>
  fileRecords.put(
    ...ids
      .flatMap((id) => fileRecords.find(id) ?? [])
      .map((record) => ({ ...record, rejected })),
  );

const setAccess = (
  id: string,
  accessState: FileRecord['accessState'],
): void => {
  if (fileRecords.find(id)?.accessState !== accessState)
    fileRecords.patch(id, { accessState });
};

/** A record's file for the pixel code. Every use keeps its access state true. */
export const frameFileOf = (record: FileRecord): FrameFile => {
  const { id, displayName, patternByHand } = record;
  return {
    name: displayName,
    patternByHand,
    async open() {
      const location = fileRecords.find(id) ?? record;
      let openedUri = location.uri;
      const noteLoss = (error: unknown): never => {
        // An output that was saved meanwhile has moved, and its record with it.
        if (needsRelink(error) && fileRecords.find(id)?.uri === openedUri)
          setAccess(id, 'stale');
        throw error;
      };
      const source = await files
        .open(location, ({ uri, bookmark, displayName }) => {
          openedUri = uri;
          fileRecords.patch(id, { uri, bookmark, displayName });
        })
        .catch(noteLoss);
      setAccess(id, 'ok');
      return {
        size: source.size,
        prefersLongReads: source.prefersLongReads,
        read: (offset, length) => source.read(offset, length).catch(noteLoss),
        close: () => source.close(),
      };
    },
  };
};

/** The header of a file that has no record, such as one just picked or just written. */
export const readInfoAt = async (location: FileLocation): Promise<FrameInfo> =>
  (
    await inspectFrame({
      name: location.displayName,
      open: () => files.open(location),
    })
  ).info;

/** Reads the header again, since a file can be replaced in place. Null if it opens. */
export const checkAccess = async (id: string): Promise<Fault | null> => {
  const record = fileRecords.find(id);
  if (!record) return new Fault('moved');
  try {
    const { info } = await inspectFrame({
      ...frameFileOf(record),
      patternByHand: null,
    });
    const changed = Object.entries(info).some(
      ([field, value]) => record.info[field as keyof FrameInfo] !== value,
    );
    if (changed) fileRecords.patch(id, { info });
    return null;
  } catch (error) {
    return toFault(error);
  }
};

type ReadFile = FileLocation & { info: FrameInfo };

// A file that is known keeps its record.
const putRecords = (read: ReadFile[]): FileRecord[] => {
  const byUri = new Map<string, FileRecord>();
  for (const known of fileRecords.all()) {
    if (!byUri.get(known.uri)?.lastOpenedAt) byUri.set(known.uri, known);
  }
  const records = new Map<string, FileRecord>();
  for (const file of read) {
    const known = byUri.get(file.uri) ?? {
      id: newId(),
      lastOpenedAt: null,
      patternByHand: null,
      rejected: false,
      folder: null,
      fingerprint: null,
      replaced: false,
    };
    records.set(file.uri, { ...known, ...file, accessState: 'ok' });
  }
  fileRecords.put(...records.values());
  return [...records.values()];
};

/** The record of one file, or a Fault that says why it cannot be opened. */
export const registerFile = async (
  location: FileLocation,
  info?: FrameInfo,
): Promise<FileRecord> =>
  putRecords([{ ...location, info: info ?? (await readInfoAt(location)) }])[0]!;

export const registerFiles = async (
  locations: FileLocation[],
): Promise<Intake> => {
  const job = createJob();
  const read: ReadFile[] = [];
  const refused: RefusedFile[] = [];
  for (const location of locations) {
    try {
      read.push({ ...location, info: await readInfoAt(location) });
    } catch (error) {
      refused.push({
        name: location.displayName,
        cause: toFault(error).phrase,
      });
    }
    await job.checkpoint();
  }
  return { records: putRecords(read), refused };
};
