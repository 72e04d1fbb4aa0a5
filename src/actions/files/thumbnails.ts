import { withFrame } from '@/fits/frame';
import { createSerialQueue } from '@/imaging/basics/serial-queue';
import { createJob } from '@/imaging/job';
import { readThumbnail } from '@/imaging/preview/thumbnail';
import { toImageUri } from '@/services/image.service';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords } from '@/stores/files.store';

import { frameFileOf } from './files';

/** About 10 MB of encoded pictures. */
const MOST_KEPT = 800;

const kept = new Map<string, string>();
// One at a time: each takes the JavaScript thread, which the list needs too.
const inTurn = createSerialQueue();
const job = createJob();

/** Changes when the record's picture may have. */
export const thumbnailKey = (record: FileRecord): string =>
  JSON.stringify([
    record.id,
    record.uri,
    record.fingerprint,
    record.patternByHand,
  ]);

export const keptThumbnail = (key: string): string | undefined => kept.get(key);

const make = async (record: FileRecord): Promise<string> => {
  const key = thumbnailKey(record);
  const uri =
    kept.get(key) ??
    toImageUri(
      await withFrame(frameFileOf(record), (frame) =>
        readThumbnail(frame, job),
      ),
    );
  kept.delete(key);
  kept.set(key, uri);
  if (kept.size > MOST_KEPT) kept.delete(kept.keys().next().value!);
  return uri;
};

/**
 * Calls back with an image's URI, or null for a file that cannot be read.
 * The function returned withdraws the request, as when its row scrolls away.
 */
export const requestThumbnail = (
  fileId: string,
  onReady: (uri: string | null) => void,
): (() => void) => {
  let wanted = true;
  void inTurn(async () => {
    const record = fileRecords.find(fileId);
    if (!wanted || !record) return;
    const uri = await make(record).catch(() => null);
    if (wanted) onReady(uri);
  });
  return () => {
    wanted = false;
  };
};
