import type { CalibrationInput } from '@/actions/calibration';
import type { ProjectSetup } from '@/actions/project-setup';
import type { JobResult } from '@/components/use-job';
import { useJobResult } from '@/components/use-job';
import type { Job } from '@/imaging/job';
import { warnOfDifferences } from '@/imaging/matching/match';

/** Runs `work` on a project's reference light and masters, and again whenever one of them changes. */
export const useCalibration = <T>(
  work: (input: CalibrationInput, job: Job, signal: AbortSignal) => Promise<T>,
  { usable, masters }: ProjectSetup,
): JobResult<T> => {
  const [light] = usable;
  const lights = usable.map(({ info }) => info);
  const key = JSON.stringify([
    // Ticking another light matters only if it changes what there is to warn of.
    masters.map(({ type, info }) => [
      type,
      warnOfDifferences(type, info, lights),
    ]),
    [light, ...masters.map(({ file }) => file)].map(
      (file) =>
        file && [file.id, file.info, file.accessState, file.patternByHand],
    ),
  ]);
  return useJobResult(
    key,
    light && ((job, signal) => work({ light, lights, masters }, job, signal)),
  );
};
