import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { buildNight } from '@/actions/build-all/building';
import type { NightSet } from '@/actions/build-all/sets';
import { attempt } from '@/actions/jobs';
import { awaitsSaving, saveMasters, SAVING } from '@/actions/masters/saving';
import { goBack } from '@/components/controls/BackButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { CancelAction } from '@/components/jobs/CancelAction';
import { NIGHT } from '@/stores/build-all.store';
import { isWatched, useBusy, useJobStatus } from '@/stores/jobs.store';

export const PlanActions = ({ sets }: { sets: NightSet[] }): ReactNode => {
  const { t } = useTranslation();
  const busy = useBusy(NIGHT);
  const saving = useJobStatus(SAVING);
  if (busy) return <CancelAction owner={NIGHT} />;

  const canBuild = sets.some(({ ticked }) => ticked);
  const unsaved = sets
    .flatMap(({ master }) => master ?? [])
    .filter(awaitsSaving);
  const canSave = unsaved.length > 0 || saving !== undefined;
  const save = async (): Promise<void> => {
    if ((await saveMasters(unsaved)) && !canBuild && isWatched(NIGHT)) goBack();
  };
  return (
    <>
      {canSave && (
        <RoundAction
          icon="content-save-all"
          fill={canBuild ? 'raised' : 'go'}
          label={t('masters.saving.all')}
          progress={saving?.fraction}
          disabled={saving !== undefined}
          onPress={() => attempt(NIGHT, save)}
        />
      )}
      {(canBuild || !canSave) && (
        <RoundAction
          icon="layers-triple"
          label={t('masters.builder.build')}
          disabled={!canBuild || saving !== undefined}
          onPress={() => buildNight()}
        />
      )}
    </>
  );
};
