import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { checkNight, chooseNight, relinkNight } from '@/actions/night';
import { lostFrames } from '@/actions/night-sets';
import { ActionButton } from '@/components/ActionButton';
import { goBack } from '@/components/BackButton';
import { EmptyState } from '@/components/EmptyState';
import { GlyphButton } from '@/components/GlyphButton';
import { InlineMessage } from '@/components/InlineMessage';
import { JobProgress } from '@/components/JobProgress';
import { LostFiles } from '@/components/masters/LostFiles';
import { PlanActions } from '@/components/night/PlanActions';
import { PlanGrid } from '@/components/night/PlanGrid';
import { PlanSummary } from '@/components/night/PlanSummary';
import { useNightSets } from '@/components/night/use-night-sets';
import { Page } from '@/components/Page';
import { useAttempt } from '@/components/use-attempt';
import { useWatch } from '@/components/use-job';
import { joinFacts } from '@/helpers/format';
import { useBusy } from '@/stores/jobs.store';
import { NIGHT, useNightRecord, usePlan } from '@/stores/night.store';

export const BuildAll = (): ReactNode => {
  const { t } = useTranslation();
  const night = useNightRecord();
  const sets = useNightSets();
  const { plan, refusals } = usePlan();
  const busy = useBusy(NIGHT);
  const { failure, attempt, clearFailure } = useAttempt(NIGHT);
  useWatch(NIGHT);
  const hasCards = sets.length > 0 || !!plan?.untyped.length;
  const choose = {
    icon: 'folder-open-outline',
    label: t('masters.night.choose'),
    disabled: busy,
    onPress: () => attempt(chooseNight),
  } as const;

  return (
    <Page
      title={joinFacts([
        t('masters.night.title'),
        (plan || !busy) && (night?.name ?? null),
      ])}
      onBack={goBack}
      tools={
        hasCards && (
          <>
            <PlanSummary sets={sets} />
            <GlyphButton {...choose} tone="dim" />
          </>
        )
      }
      actions={(hasCards || busy) && <PlanActions sets={sets} />}
    >
      {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
      {!busy && <LostFiles lost={lostFrames()} onRelink={relinkNight} />}
      {plan && refusals[0] && (
        <InlineMessage
          tone="warn"
          phrase={{
            key: 'masters.night.refused',
            values: { count: refusals.length, first: refusals[0] },
          }}
          onDismiss={() => usePlan.setState({ refusals: [] })}
        />
      )}
      {hasCards && <PlanGrid sets={sets} />}
      {!plan && busy && (
        <View className="w-full max-w-xl flex-1 justify-center self-center pb-10">
          <JobProgress owner={NIGHT} />
        </View>
      )}
      {!hasCards && !busy && (
        <EmptyState
          icon="folder-star-multiple-outline"
          message={t(plan ? 'masters.night.empty' : 'masters.night.unchecked')}
          note={t('masters.night.advice')}
        >
          <View className="flex-row gap-2">
            {!plan && night && (
              <ActionButton
                fill="go"
                label={t('masters.night.continue')}
                onPress={checkNight}
              />
            )}
            <ActionButton {...choose} />
          </View>
        </EmptyState>
      )}
    </Page>
  );
};
