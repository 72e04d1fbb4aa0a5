import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dropPlan, showBuildAll } from '@/actions/build-all/folder';
import { awaitsSaving, saveMasters, SAVING } from '@/actions/masters/saving';
import { ActionButton } from '@/components/controls/ActionButton';
import type { Attempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { BUILD_ALL, useBuildAllRecord } from '@/stores/build-all.store';
import { useBusy } from '@/stores/jobs.store';

import { useMasters } from './use-masters';

/** Over the list of masters: an unfinished Build all, and masters that wait to be saved. */
export const Unfinished = ({
  attempt,
}: Pick<Attempt, 'attempt'>): ReactNode => {
  const { t } = useTranslation();
  const buildAll = useBuildAllRecord();
  const building = useBusy(BUILD_ALL);
  const saving = useBusy(SAVING);
  const unsaved = useMasters().filter(awaitsSaving);
  if (building) return null;
  return (
    <>
      {!!buildAll?.toBuild && (
        <InlineMessage
          tone="dim"
          phrase={{
            key: 'masters.night.unfinished',
            values: { name: buildAll.name, count: buildAll.toBuild },
          }}
          onDismiss={dropPlan}
        >
          <ActionButton
            fill="go"
            label={t('masters.night.continue')}
            onPress={showBuildAll}
          />
        </InlineMessage>
      )}
      {(unsaved.length > 1 || saving) && (
        <InlineMessage
          tone="warn"
          phrase={{
            key: 'masters.saving.waiting',
            values: { count: unsaved.length },
          }}
        >
          <ActionButton
            icon="content-save-all"
            fill={buildAll?.toBuild ? 'raised' : 'go'}
            label={t('masters.saving.all')}
            disabled={saving}
            onPress={() => attempt(() => saveMasters(unsaved))}
          />
        </InlineMessage>
      )}
    </>
  );
};
