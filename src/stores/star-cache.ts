import { hashOf } from '@/helpers/hash';
import { createJob } from '@/imaging/job';
import type { LightFigures } from '@/imaging/stars/figures';
import type { PackedStars } from '@/imaging/stars/packed-stars';
import { cache } from '@/services/cache.service';

import type { RecordChange } from './record-store';

// A light's stars take 5 KB, too much for a season's records, so each light has
// a cache file: a seal, and then the stars.

const SEAL_BYTES = 16;

const nameOf = (fileId: string): string => `${fileId}.stars`;

/** Ties stars to the figures that were found with them, and shows a file that is cut short. */
const sealOf = (figures: LightFigures, stars: Uint8Array): Uint8Array => {
  const text = new TextEncoder();
  const found = text.encode(`${figures.fingerprint} ${figures.pattern}`);
  return text.encode(hashOf(found, stars).padEnd(SEAL_BYTES));
};

/** Stars that cannot be kept are only searched for again. */
export const keepStars = (
  fileId: string,
  figures: LightFigures,
  { buffer, byteOffset, byteLength }: PackedStars,
): Promise<void> => {
  const stars = new Uint8Array(buffer, byteOffset, byteLength);
  const bytes = new Uint8Array(SEAL_BYTES + byteLength);
  bytes.set(sealOf(figures, stars));
  bytes.set(stars, SEAL_BYTES);
  return cache.write(nameOf(fileId), bytes).catch(() => {});
};

/** The stars that were found with these figures, if they are still kept. */
export const recallStars = async (
  fileId: string,
  figures: LightFigures,
): Promise<PackedStars | undefined> => {
  const bytes = await cache.read(nameOf(fileId)).catch(() => undefined);
  if (!bytes) return undefined;
  const stars = bytes.slice(SEAL_BYTES);
  return sealOf(figures, stars).every((byte, n) => byte === bytes[n])
    ? new Float32Array(stars.buffer)
    : undefined;
};

/** Hears of the changes to lights' figures. */
export const dropStars = async (
  changes: RecordChange<{ id: string }>[],
): Promise<void> => {
  const job = createJob({ timeSliceMs: 5 });
  for (const { before, after } of changes) {
    if (after) continue;
    await cache.remove(nameOf(before!.id)).catch(() => {});
    await job.checkpoint();
  }
};
