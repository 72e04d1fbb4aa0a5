import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { profileFiles } from '@/imaging/masters/checking/profile';
import { reviewSet } from '@/imaging/masters/checking/review';

export const review = async (type, files, bias?) =>
  reviewSet(
    type,
    await profileFiles(files, createJob()),
    bias ? await inspectFrame(bias) : null,
    createJob(),
  );
