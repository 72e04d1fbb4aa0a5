import type { CalibrationInput } from '@/actions/project/calibration';
import {
  fitLights,
  planFor,
  summariseFor,
} from '@/actions/project/calibration';
import type { ProjectSetup } from '@/actions/project/setup';
import type { JobResult } from '@/components/jobs/use-job';
import { useJobResult } from '@/components/jobs/use-job';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import type { Job } from '@/imaging/job';
import { warnOfDifferences } from '@/imaging/matching/match';

/** Runs `work` on a project's reference light and masters, and again whenever one of them changes. */
export const useCalibration = <T>(
  work: (input: CalibrationInput, job: Job, signal: AbortSignal) => Promise<T>,
  { usable, masters, fitDark }: ProjectSetup,
): JobResult<T> => {
  const [light] = usable;
  const lights = usable.map(({ info }) => info);
  const key = JSON.stringify([
    fitDark,
    // Ticking another light matters only if it changes what there is to warn of.
    masters.map(({ type, info, holdsBias }) => [
      type,
      holdsBias,
      warnOfDifferences(type, info, lights),
    ]),
    [light, ...masters.map(({ file }) => file)].map(
      (file) =>
        file && [
          file.id,
          file.info,
          file.fingerprint,
          file.accessState,
          file.patternByHand,
        ],
    ),
  ]);
  return useJobResult(
    key,
    light &&
      ((job, signal) => work({ light, lights, masters, fitDark }, job, signal)),
  );
};

/** What Start will compute. It is known once the reference light is, and covers the others as they are measured. */
export const useCalibrationSummary = (
  setup: ProjectSetup,
): JobResult<CalibrationSummary> => {
  const { usable } = setup;
  const planning = useCalibration(planFor, setup);
  const plan = planning.result;
  useJobResult(
    plan ? `${planning.owner} ${usable.map(({ id }) => id).join()}` : '',
    plan && ((job) => fitLights(plan, usable, job)),
  );
  return { ...planning, result: plan && summariseFor(plan, usable) };
};
