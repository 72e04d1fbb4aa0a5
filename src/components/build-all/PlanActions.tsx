import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildSets } from '@/actions/build-all/building';
import type { ListedSet } from '@/actions/build-all/sets';
import { attempt } from '@/actions/jobs';
import { stackFolder } from '@/actions/library/stack-folder';
import { awaitsSaving, saveMasters, SAVING } from '@/actions/masters/saving';
import { goBack } from '@/components/controls/BackButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { CancelAction } from '@/components/jobs/CancelAction';
import { BUILD_ALL } from '@/stores/build-all.store';
import type { FolderRecord } from '@/stores/folders.store';
import { isWatched, useBusy, useJobStatus } from '@/stores/jobs.store';

interface PlanActionsProps {
  sets: ListedSet[];
  /** The folder whose lights come next. */
  toStack?: FolderRecord;
}

export const PlanActions = ({ sets, toStack }: PlanActionsProps): ReactNode => {
  const { t } = useTranslation();
  const busy = useBusy(BUILD_ALL);
  const saving = useJobStatus(SAVING);
  if (busy) return <CancelAction owner={BUILD_ALL} />;

  const canBuild = sets.some(({ ticked }) => ticked);
  const unsaved = sets
    .flatMap(({ master }) => master ?? [])
    .filter(awaitsSaving);
  const canSave = unsaved.length > 0 || saving !== undefined;
  const save = async (): Promise<void> => {
    const isSaved = await saveMasters(unsaved);
    if (isSaved && !canBuild && !toStack && isWatched(BUILD_ALL)) goBack();
  };
  return (
    <>
      {canSave && (
        <RoundAction
          icon="content-save-all"
          fill={canBuild || toStack ? 'raised' : 'go'}
          label={t('masters.saving.all')}
          progress={saving?.fraction}
          disabled={saving !== undefined}
          onPress={() => attempt(BUILD_ALL, save)}
        />
      )}
      {toStack && (
        <RoundAction
          icon="arrow-right"
          fill={canBuild ? 'raised' : 'go'}
          label={t(
            canBuild ? 'library.folder.skipMasters' : 'library.folder.stack',
          )}
          onPress={() => stackFolder(toStack)}
        />
      )}
      {(canBuild || !(canSave || toStack)) && (
        <RoundAction
          icon="layers-triple"
          label={t('masters.builder.build')}
          disabled={!canBuild || saving !== undefined}
          onPress={() => buildSets()}
        />
      )}
    </>
  );
};
