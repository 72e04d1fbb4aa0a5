import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { chooseFolder } from '@/actions/build-all/choose-folder';
import {
  checkFolder,
  refreshPlan,
  relinkPlan,
} from '@/actions/build-all/folder';
import { lostFrames } from '@/actions/build-all/sets';
import { countRefused } from '@/actions/files/refusals';
import { PlanActions } from '@/components/build-all/PlanActions';
import { PlanGrid } from '@/components/build-all/PlanGrid';
import { PlanSummary } from '@/components/build-all/PlanSummary';
import { useSets } from '@/components/build-all/use-sets';
import { ActionButton } from '@/components/controls/ActionButton';
import { goBack } from '@/components/controls/BackButton';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { useOnReturn } from '@/components/files/use-on-return';
import { JobProgress } from '@/components/jobs/JobProgress';
import { useAttempt } from '@/components/jobs/use-attempt';
import { useWatch } from '@/components/jobs/use-job';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { useIsNarrow } from '@/components/layout/use-is-narrow';
import { LostFiles } from '@/components/masters/LostFiles';
import { joinFacts } from '@/helpers/format';
import {
  BUILD_ALL,
  useBuildAllRecord,
  usePlan,
} from '@/stores/build-all.store';
import { rowsOfFolder, useListedFolder } from '@/stores/folders.store';
import { isLight } from '@/stores/frame-kinds';
import { useBusy } from '@/stores/jobs.store';

export const BuildAll = (): ReactNode => {
  const { t } = useTranslation();
  const buildAll = useBuildAllRecord();
  const sets = useSets();
  const { plan, refusals } = usePlan();
  const busy = useBusy(BUILD_ALL);
  const { failure, attempt, clearFailure } = useAttempt(BUILD_ALL);
  useWatch(BUILD_ALL);
  useOnReturn(refreshPlan);
  const hasCards =
    sets.length > 0 || !!plan?.untyped.length || !!plan?.calledLights.length;
  const isNarrow = useIsNarrow();
  const folder = useListedFolder(buildAll?.folderId);
  const toStack =
    folder && rowsOfFolder(folder.id).some(isLight) ? folder : undefined;
  const choose = {
    icon: 'folder-open-outline',
    label: t('masters.night.choose'),
    disabled: busy,
    onPress: () => attempt(chooseFolder),
  } as const;

  return (
    <Page
      title={joinFacts([
        t('masters.night.title'),
        (plan || !busy) && (buildAll?.name ?? null),
      ])}
      onBack={goBack}
      tools={
        hasCards && (
          <>
            {!isNarrow && (
              <PlanSummary
                sets={sets}
                className="max-w-[50%] px-1.5 text-right"
              />
            )}
            <GlyphButton {...choose} tone="dim" />
          </>
        )
      }
      actions={
        (hasCards || busy || toStack) && <PlanActions {...{ sets, toStack }} />
      }
    >
      {hasCards && isNarrow && <PlanSummary sets={sets} />}
      {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
      {!busy && <LostFiles lost={lostFrames()} onRelink={relinkPlan} />}
      {plan && refusals[0] && (
        <InlineMessage
          tone="warn"
          phrase={{
            key: 'masters.night.refused',
            values: { count: countRefused(refusals), first: refusals[0] },
          }}
          onDismiss={() => usePlan.setState({ refusals: [] })}
        />
      )}
      {hasCards && <PlanGrid sets={sets} />}
      {!plan && busy && (
        <View className="w-full max-w-xl flex-1 justify-center self-center pb-10">
          <JobProgress owner={BUILD_ALL} />
        </View>
      )}
      {!hasCards && !busy && (
        <EmptyState
          icon="folder-star-multiple-outline"
          message={t(plan ? 'masters.night.empty' : 'masters.night.unchecked')}
          note={t('masters.night.advice')}
        >
          <View className="flex-row gap-2">
            {!plan && buildAll && (
              <ActionButton
                fill="go"
                label={t('masters.night.continue')}
                onPress={checkFolder}
              />
            )}
            <ActionButton {...choose} />
          </View>
        </EmptyState>
      )}
    </Page>
  );
};
