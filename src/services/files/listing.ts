import { inBatches } from '@/helpers/batches';
import { createJob } from '@/imaging/job';
import type {
  FileLocation,
  FolderListing,
  Reference,
} from '@/services/file-access';

import { inNameOrder, isFitsName } from './names';

/** A folder is listed every few seconds while the user steps through it, so its names are sifted a little at a time. */
export const LISTING_SLICE_MS = 5;
export const SIFTED_AT_ONCE = 200;

const nameAt = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

/** `entries` are all the files in `folder`. `locate` gives null for one that has gone since. */
export const listingOf = async <T extends { path: string }>(
  folder: Reference,
  entries: T[],
  locate: (entries: T[]) => Promise<(FileLocation | null)[]>,
): Promise<FolderListing> => {
  const job = createJob({ timeSliceMs: LISTING_SLICE_MS });
  const frames: T[] = [];
  for (const batch of inBatches(entries, SIFTED_AT_ONCE)) {
    frames.push(...batch.filter(({ path }) => isFitsName(nameAt(path))));
    await job.checkpoint();
  }
  return {
    folder,
    paths: frames.map(({ path }) => path),
    async locate(paths) {
      const wanted = paths && new Set(paths);
      const asked = frames.filter(({ path }) => wanted?.has(path) ?? true);
      const located = await locate(asked);
      return inNameOrder(
        asked.flatMap(({ path }, n) => {
          const names = [folder.displayName, ...path.split('/').slice(0, -1)];
          const location = located[n];
          return location ? { ...location, path, folder: names.join('/') } : [];
        }),
      );
    },
  };
};
