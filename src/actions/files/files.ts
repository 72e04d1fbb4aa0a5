import { Fault, isUnfinished, toFault } from '@/fits/fault';
import type { ByteSource, FrameFile } from '@/fits/file';
import { createJob } from '@/imaging/job';
import type { FileLocation } from '@/services/file-access';
import { files } from '@/services/files.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';

import { ensureRoomFor } from './housekeeping';
import type { RefusedFile } from './identify';
import { identifyAll, identifyAt, identifyIn } from './identify';
import {
  admit,
  holdsNoFrame,
  markReplaced,
  markShort,
  needsRelink,
  reconcile,
} from './identity';
import { outlastingSaves } from './saves';

export { needsRelink };

export interface Intake {
  records: FileRecord[];
  refused: RefusedFile[];
}

/** A browser that only waits for a tap has not lost the file. */
export const isLoss = (error: unknown): boolean =>
  needsRelink(error) && toFault(error).phrase.key !== 'files.needsTap';

/**
 * A record's file for the pixel code. Every use keeps the record true: the
 * first open checks which frame the file holds, and later ones its size.
 */
export const frameFileOf = (record: FileRecord): FrameFile => {
  const { id } = record;
  let { patternByHand } = record;
  let confirmed: FileRecord | undefined;

  const confirm = async (source: ByteSource, uri: string): Promise<void> => {
    // An output that was saved meanwhile has moved, and its record with it.
    const recordHere = (): FileRecord | undefined =>
      fileRecords.find(id)?.uri === uri ? fileRecords.find(id) : undefined;
    const before = recordHere();
    if (!before || (before === confirmed && before.sizeBytes === source.size))
      return;
    const seen = await identifyIn(source, before).catch((error: unknown) => {
      if (holdsNoFrame(error) && recordHere()) markReplaced(id);
      if (isUnfinished(error) && recordHere()) markShort(id, source.size);
      throw error;
    });
    const current = recordHere();
    if (!current) return;
    const { displayName, bookmark } = current;
    if (!(await reconcile(current, { ...seen, displayName, bookmark })))
      throw new Fault('moved', { key: 'files.replaced' });
    confirmed = fileRecords.find(id);
    if (confirmed && confirmed.fingerprint !== record.fingerprint)
      ({ patternByHand } = confirmed);
  };

  const open = async (): Promise<ByteSource> => {
    const location = fileRecords.find(id) ?? record;
    let openedUri = location.uri;
    const noteLoss = (error: unknown): never => {
      const current = fileRecords.find(id);
      if (
        isLoss(error) &&
        current?.uri === openedUri &&
        current.accessState !== 'stale'
      )
        fileRecords.patch(id, { accessState: 'stale' });
      throw error;
    };
    const source = await files
      .open(location, ({ uri, bookmark, displayName }) => {
        openedUri = uri;
        fileRecords.patch(id, { uri, bookmark, displayName });
      })
      .catch(noteLoss);
    await confirm(source, openedUri).catch(async (error: unknown) => {
      await source.close();
      noteLoss(error);
    });
    return {
      size: source.size,
      prefersLongReads: source.prefersLongReads,
      read: (offset, length) => source.read(offset, length).catch(noteLoss),
      close: () => source.close(),
    };
  };

  return {
    name: record.displayName,
    get patternByHand() {
      return patternByHand;
    },
    open: outlastingSaves(id, open),
  };
};

/** Looks at the file again, since it can be moved or replaced at any time. Null if it opens. */
export const checkAccess = async (id: string): Promise<Fault | null> => {
  const record = fileRecords.find(id);
  if (!record) return new Fault('moved');
  try {
    await (await frameFileOf(record).open()).close();
    return null;
  } catch (error) {
    return Object.assign(toFault(error), { fileName: record.displayName });
  }
};

/** The record of one file, or a Fault that says why it cannot be opened. */
export const registerFile = async (
  location: FileLocation,
): Promise<FileRecord> => {
  ensureRoomFor([location]);
  const seen = await identifyAt(location);
  return (await admit([seen]))[0]!;
};

/** Throws a Fault, before any file is read, if they are more than the app holds. */
export const registerFiles = async (
  locations: FileLocation[],
  job = createJob(),
): Promise<Intake> => {
  ensureRoomFor(locations);
  const { seenFiles, refused } = await identifyAll(locations, job);
  return { records: await admit(seenFiles, job), refused };
};
