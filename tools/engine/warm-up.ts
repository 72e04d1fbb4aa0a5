import type { FrameFile } from '@/fits/file';
import { inspectFrame } from '@/fits/frame';
import { bytesPerSample } from '@/fits/samples';
import { createStripLoader } from '@/imaging/combine/load-strip';
import type { CombineRequest } from '@/imaging/combine/request';
import { COMBINE_STRIP } from '@/imaging/combine/strip';
import type { Job } from '@/imaging/job';

/** Enough for V8 to optimise a kernel. */
const SAMPLES = 600_000;
const ANY_SKY = { levels: [0], noise: [1] };

/**
 * Has each worker compile the kernel that a bias or dark will need if it keeps
 * all its frames, while the main thread checks them. The rows are thrown away.
 */
export const warmUp = async (
  files: FrameFile[],
  { method, kappa }: Pick<CombineRequest, 'method' | 'kappa'>,
  job: Job,
): Promise<void> => {
  if (job.pool.threads === 1 || !files[0]) return;
  const frame = await inspectFrame(files[0]);
  const { width, height } = frame.info;
  // Each a pixel further on: code that has met only equal samples is compiled again.
  const step = bytesPerSample(frame.info.bitpix);
  const inputs = files.map((_, k) => ({
    frame: { ...frame, dataOffset: frame.dataOffset + step * k },
  }));
  const count = Math.min(
    height >> 1,
    Math.ceil(SAMPLES / (width * files.length)),
  );
  const strip = await createStripLoader(
    { inputs, method, kappa, background: ANY_SKY, cards: [] },
    job,
  )({ plane: 0, first: 0, count }, (length) => new Uint8Array(length));
  const load = async (): Promise<typeof strip> => structuredClone(strip);
  void Promise.allSettled(
    Array.from({ length: job.pool.threads }, () =>
      job.pool.run(COMBINE_STRIP, load, job.checkpoint),
    ),
  );
};
