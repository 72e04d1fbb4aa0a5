import { useMemo, useState } from 'react';

import type { GroupPlan } from '@/actions/project/calibration';
import {
  fitLights,
  planGroups,
  planKeyOf,
  summariseGroups,
} from '@/actions/project/calibration';
import { checkPixels } from '@/actions/project/choice';
import type { ProjectSetup } from '@/actions/project/setup';
import type { JobResult } from '@/components/jobs/use-job';
import { useJobResult } from '@/components/jobs/use-job';
import type { CalibrationSummary } from '@/imaging/calibration/plan-lights';
import type { ProjectRecord } from '@/stores/project.store';

/** Asks the pixels what the choice of masters still needs. The answers arrive with the project's record. */
export const usePixelChecks = (
  { id, chosenMasters, fitDark }: ProjectRecord,
  { request, isChecked, usable, stale }: ProjectSetup,
): JobResult<void> => {
  const wanted =
    !isChecked && !usable.some(({ accessState }) => accessState === 'stale');
  // Ticks change as verdicts come in. They wait for the checks under way, whose findings then start the next.
  const key = JSON.stringify([
    wanted,
    chosenMasters,
    fitDark,
    stale.length,
    request.masters.map(({ key, lost }) => [key, lost]),
    Object.entries(request.findings).map(([light, found]) => [
      light,
      Object.keys(found).length,
    ]),
  ]);
  return useJobResult(
    key,
    wanted ? (job) => checkPixels(id, request, job) : undefined,
  );
};

/** What Start will compute. It is known once each group's first light is, and covers the others as they are measured. */
export const useCalibrationSummary = (
  project: ProjectRecord,
  setup: ProjectSetup,
): JobResult<CalibrationSummary> => {
  const { groups, fitDark, isChecked, usable } = setup;
  const checking = usePixelChecks(project, setup);
  const [known] = useState(() => new Map<string, GroupPlan>());
  const key = useMemo(
    () =>
      isChecked ? groups.map((group) => planKeyOf(group, fitDark)).join() : '',
    [groups, fitDark, isChecked],
  );
  const planning = useJobResult(
    key,
    key ? (job) => planGroups(setup, job, known) : undefined,
  );
  const plans = planning.result;
  useJobResult(
    plans ? `${planning.owner} ${usable.map(({ id }) => id).join()}` : '',
    plans && ((job) => fitLights(plans, groups, job)),
  );
  return {
    ...(isChecked ? planning : checking),
    result: plans && summariseGroups(plans, groups),
  };
};
