import { inspectFrame } from '@/fits/frame';
import { createJob } from '@/imaging/job';
import { profileFiles } from '@/imaging/masters/profile';
import { reviewSet } from '@/imaging/masters/review';

export const review = async (type, files, bias?) =>
  reviewSet(
    type,
    await profileFiles(files, createJob()),
    bias ? await inspectFrame(bias) : null,
    createJob(),
  );
