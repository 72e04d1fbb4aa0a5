import { hashOf } from '@/helpers/hash';
import type { ProjectRecord } from '@/stores/project.store';

import type { ProjectSetup } from './setup';
import { setupOf } from './setup';

/** Names all that a stack's pixels rest on. Frames go by their fingerprints, so a move or a save changes nothing. */
export const recipeKeyOf = (
  { alignment, combine, kappa, fitDark }: ProjectRecord,
  { groups }: ProjectSetup,
): string => {
  const lights = groups.flatMap(
    ({ lights, masters: { bias, dark, flat }, isBiasSpare, flatHoldsBias }) => {
      const calibration = [
        isBiasSpare ? null : bias?.key,
        dark && [dark.key, fitDark],
        flat && [flat.key, flatHoldsBias],
      ].join();
      return lights.map(({ key, info }) =>
        [key, info.bayerPattern, calibration].join(),
      );
    },
  );
  const options = [alignment, combine, combine === 'sigma' && kappa];
  return hashOf(new TextEncoder().encode([options, lights.sort()].join()));
};

/** Whether Start would now make another picture. Results before format 3 do not say what made them. */
export const isResultOlder = (
  project: ProjectRecord,
  setup?: ProjectSetup,
): boolean => {
  const key = project.result?.recipe?.key;
  return !!key && key !== recipeKeyOf(project, setup ?? setupOf(project));
};
