import { useIsFocused } from 'expo-router';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';

import { isResultOlder } from '@/actions/project/recipe';
import { setupOf } from '@/actions/project/setup';
import { describeOptions } from '@/components/project/StackOptions';
import { joinFacts } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';
import { masterRecords } from '@/stores/masters.store';
import type { ProjectRecord } from '@/stores/project.store';

/** For screens other than the project's own. One that is out of view works nothing out. */
export const useIsResultOlder = (project?: ProjectRecord): boolean => {
  const isFocused = useIsFocused();
  const masters = masterRecords.use(({ byId }) => byId);
  return useMemo(
    () =>
      isFocused &&
      !!project?.result?.recipe &&
      isResultOlder(project, setupOf(project, undefined, masters)),
    [isFocused, project, masters],
  );
};

/** Says that the result is older, and what made it. */
export const explainOlder = (
  t: TFunction,
  { result }: ProjectRecord,
): Phrase[] => {
  if (!result?.recipe) return [];
  const madeOf = joinFacts([
    t('projects.count', { count: result.stacked }),
    result.recipe.target,
    result.recipe.filter,
    result.recipe.masters.join(', ') || t('calibration.none'),
    describeOptions(t, result.recipe),
  ]);
  return [{ key: 'projects.result.madeOf', values: { madeOf } }];
};
