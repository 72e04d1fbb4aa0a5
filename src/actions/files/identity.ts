import { isFault, isUnfinished } from '@/fits/fault';
import { createJob, reportFrames } from '@/imaging/job';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, recordsAt } from '@/stores/files.store';
import { untilLoaded } from '@/stores/loading.store';
import { masterRecords } from '@/stores/masters.store';
import { newId } from '@/stores/record-store';

import {
  mergeSettings,
  recallJudging,
  setJudgingAside,
} from './frame-settings';
import { heldFileIds, mastersOfFile, repointHolders } from './holders';
import type { SeenFile } from './identify';
import { identifyAt, isSameFrame } from './identify';

// The one place that ties records to files. A record is of a frame, and a
// place holds one frame: so a record follows its frame when that moves, and is
// marked as replaced when its place holds another.

const recordsKnownAs = fileRecords.index(
  ({ fingerprint, displayName }) => fingerprint ?? `/${displayName}`,
);

/** Format-1 records, which have only a name and a header to be known by. */
export const format1RecordsOf = (seen: SeenFile): FileRecord[] =>
  recordsKnownAs(`/${seen.displayName}`).filter((record) =>
    isSameFrame(record, seen),
  );

export interface Match {
  seen: SeenFile;
  /** The record of that frame, if it has one. */
  record: FileRecord | undefined;
}

const UNLISTED_AND_REPLACED = {
  accessState: 'stale',
  replaced: true,
  lastOpenedAt: null,
} as const;

const later = (a: string | null, b: string | null): string | null =>
  (a ?? '') > (b ?? '') ? a : b;

const hasSame = <T extends object>(a: T, b: Partial<T>): boolean =>
  (Object.keys(b) as (keyof T)[]).every((key) => a[key] === b[key]);

const isNews = (record: FileRecord): boolean => {
  const known = fileRecords.find(record.id);
  return !known || !hasSame(known, record);
};

const startRecord = (id: string, { fingerprint }: SeenFile) => ({
  id,
  lastOpenedAt: null,
  folderId: null,
  exportedTo: null,
  exportReplaced: false,
  ...recallJudging(id, fingerprint),
});

/**
 * Points each record at the place where its frame was seen, and makes records
 * for new frames. Another record of that place is merged into it or, if of
 * another frame, marked as replaced. Either way its Library row stays with the place.
 */
export const settle = (matches: Match[]): FileRecord[] => {
  const matched = new Set(matches.map(({ record }) => record?.id));
  const newIds = new Map<string, string>();
  const displaced: FileRecord[] = [];

  const settled = matches.map(({ seen, record }) => {
    const known = record && fileRecords.find(record.id);
    let next: FileRecord = {
      ...(known ?? startRecord(newId(), seen)),
      ...seen,
      info: known && hasSame(known.info, seen.info) ? known.info : seen.info,
      folder: seen.folder ?? (known?.uri === seen.uri ? known.folder : null),
      accessState: 'ok',
      replaced: false,
    };
    for (const other of recordsAt(seen.uri)) {
      if (matched.has(other.id)) continue;
      if (isSameFrame(other, seen)) {
        next = { ...next, ...mergeSettings(other, next) };
        next.folder ??= other.folder;
        newIds.set(other.id, next.id);
      } else {
        displaced.push({ ...other, ...UNLISTED_AND_REPLACED });
      }
      if (other.lastOpenedAt) next.folderId = other.folderId ?? next.folderId;
      next.lastOpenedAt = later(next.lastOpenedAt, other.lastOpenedAt);
    }
    return next;
  });

  fileRecords.put([...settled, ...displaced].filter(isNews));
  repointHolders(newIds);
  fileRecords.remove([...newIds.keys()]);
  return settled.map(({ id }) => fileRecords.find(id)!);
};

/** Faults that show a file to be no frame at all. One that is empty or cut short may still be arriving. */
export const holdsNoFrame = (error: unknown): boolean =>
  isFault(error, 'not-fits', 'compressed', 'no-image') && !isUnfinished(error);

export const needsRelink = (error: unknown): boolean =>
  isFault(error, 'moved', 'denied');

/** Whether its frame has left its place. Where iOS follows the file, so does the record. */
export const isLost = async (record: FileRecord): Promise<boolean> => {
  try {
    const seen = await identifyAt(record);
    if (!isSameFrame(record, seen)) return true;
    if (seen.uri !== record.uri) settle([{ seen, record }]);
    return false;
  } catch (error) {
    return needsRelink(error) || holdsNoFrame(error);
  }
};

const recordHere = (seen: SeenFile): FileRecord | undefined =>
  recordsAt(seen.uri).find((record) => isSameFrame(record, seen));

/**
 * Gives each file a record that has lost that frame, if there is one. A
 * frame that is still in its old place has been copied, and so has none.
 */
export const matchLost = async (
  seenFiles: SeenFile[],
  job = createJob(),
): Promise<Match[]> => {
  const lostOf = new Map<string, FileRecord[]>();
  const taken = new Set<string>();
  const lostAmong = async (records: FileRecord[]): Promise<FileRecord[]> => {
    const lost: FileRecord[] = [];
    for (const record of records) {
      if (await isLost(record)) lost.push(record);
      await job.checkpoint();
    }
    return lost;
  };

  const matches: Match[] = [];
  for (const seen of seenFiles) {
    const { fingerprint, displayName, uri } = seen;
    if (!lostOf.has(fingerprint))
      lostOf.set(fingerprint, await lostAmong(recordsKnownAs(fingerprint)));
    const lost = [
      ...lostOf.get(fingerprint)!,
      ...(await lostAmong(
        // With no time stamp, a name and a header fit another night's frame just as well.
        format1RecordsOf(seen).filter(({ info }) => info.dateObs !== null),
      )),
    ].filter(({ id }) => !taken.has(id));
    const record =
      lost.find((record) => record.uri === uri) ??
      lost.find((record) => record.displayName === displayName) ??
      lost[0];
    if (record) taken.add(record.id);
    const [done, total] = [matches.push({ seen, record }), seenFiles.length];
    reportFrames(job, 'checking', done, total);
  }
  return matches;
};

/** The one record of each file that the user has brought, whether it is known, moved or new. */
export const admit = async (
  seenFiles: SeenFile[],
  job = createJob(),
): Promise<FileRecord[]> => {
  await untilLoaded();
  const unique = [
    ...new Map(seenFiles.map((seen) => [seen.uri, seen])).values(),
  ];
  const unknown = unique.filter((seen) => !recordHere(seen));
  // On iOS the frame that used to be in such a place may be followed elsewhere.
  for (const record of unknown.flatMap(({ uri }) => recordsAt(uri)))
    await isLost(record);
  const moved = new Map(
    (await matchLost(unknown, job)).map(({ seen, record }) => [seen, record]),
  );
  return settle(
    unique.map((seen) => ({
      seen,
      record: recordHere(seen) ?? moved.get(seen),
    })),
  );
};

/** Makes a record, with its places in lists and projects, stand for another frame, with that frame's own settings. */
export const changeFrame = async (
  id: string,
  seen: SeenFile,
): Promise<void> => {
  await untilLoaded();
  const moved = (await matchLost([seen]))[0]?.record;
  const record = fileRecords.find(id);
  if (!record) return;
  if (!isSameFrame(record, seen)) {
    // The old frame may only have been renamed, and finds its settings if it turns up.
    setJudgingAside([record]);
    const { fingerprint } = seen;
    fileRecords.patch(id, { ...recallJudging(id, fingerprint), fingerprint });
    masterRecords.put(
      mastersOfFile(id).map(({ frameNoise, madeOf, ...master }) => ({
        ...master,
        sourceCount: seen.info.combinedCount,
        holdsBias: false,
        foundBiasFree: false,
      })),
    );
    if (moved) fileRecords.patch(moved.id, { uri: seen.uri });
  }
  settle([{ seen, record }]);
};

export const markReplaced = (id: string): void => {
  if (fileRecords.find(id)?.replaced === false)
    fileRecords.patch(id, { accessState: 'stale', replaced: true });
};

/** The record keeps its frame, which the file may hold again. */
export const markShort = (id: string, sizeBytes: number): void => {
  const record = fileRecords.find(id);
  const short = { accessState: 'short', sizeBytes } as const;
  if (record?.replaced === false && !hasSame(record, short))
    fileRecords.patch(id, short);
};

/**
 * Brings a record up to date with what its file holds. False if that is another
 * frame while a master or a project counts on this one: it is then marked as replaced.
 */
export const reconcile = async (
  record: FileRecord,
  seen: SeenFile,
): Promise<boolean> => {
  if (isSameFrame(record, seen)) settle([{ seen, record }]);
  else if (!heldFileIds().has(record.id)) await changeFrame(record.id, seen);
  else {
    if (record.lastOpenedAt) await admit([seen]);
    markReplaced(record.id);
    return false;
  }
  return true;
};
