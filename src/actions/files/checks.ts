import { inBatches } from '@/helpers/batches';
import { createSerialQueue } from '@/imaging/basics/serial-queue';
import { createJob } from '@/imaging/job';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';

import { checkAccess } from './files';
import { identifyAll, isSameFrame } from './identify';
import { settle } from './identity';
import { isUnsaved } from './outputs';

export type Access = 'ok' | 'short' | 'stale' | 'replaced' | 'cleared';

/** What a row says of its file. The system may clear an output that was never saved. */
export const accessOf = (record: FileRecord | undefined): Access => {
  if (!record) return 'stale';
  if (record.accessState !== 'stale') return record.accessState;
  if (record.replaced) return 'replaced';
  return isUnsaved(record) ? 'cleared' : 'stale';
};

const inTurn = createSerialQueue();

/** Checks a file soon. The function returned withdraws that, as when its row scrolls away. */
export const requestCheck = (id: string): (() => void) => {
  let wanted = true;
  void inTurn(async () => wanted && checkAccess(id));
  return () => {
    wanted = false;
  };
};

/** Checks files that a builder has sampled. True if one has been mended, cut or lost since. */
export const isAnyOutdated = async (
  sampled: { id: string; wasRead: boolean }[],
  signal?: AbortSignal,
): Promise<boolean> => {
  const job = createJob();
  for (const { id, wasRead } of sampled) {
    const opens = !(await checkAccess(id));
    await job.checkpoint();
    if (signal?.aborted) break;
    if (opens !== wasRead) return true;
  }
  return false;
};

/** One change to the records for each so many files, since each redraws the lists. */
const REFRESHED_AT_ONCE = 128;

/** Reads the headers of format-1 records again, under today's rules. A file out of reach waits for its next use. */
export const refreshSummaries = async (): Promise<void> => {
  const job = createJob();
  const isOld = (record: FileRecord | undefined): record is FileRecord =>
    record?.fingerprint === null && record.accessState === 'ok';
  const old = fileRecords.all().filter(isOld);
  for (const batch of inBatches(old, REFRESHED_AT_ONCE)) {
    const ids = new Map(batch.map(({ uri, id }) => [uri, id]));
    const { seenFiles } = await identifyAll(batch, job);
    settle(
      seenFiles.flatMap((seen) => {
        const record = fileRecords.find(ids.get(seen.uri) ?? null);
        return isOld(record) &&
          record.uri === seen.uri &&
          isSameFrame(record, seen)
          ? { seen, record }
          : [];
      }),
    );
  }
};
