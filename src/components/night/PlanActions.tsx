import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { attempt } from '@/actions/jobs';
import { awaitsSaving, saveMasters, SAVING } from '@/actions/master-saving';
import { buildNight } from '@/actions/night-building';
import type { NightSet } from '@/actions/night-sets';
import { goBack } from '@/components/BackButton';
import { CancelAction } from '@/components/CancelAction';
import { RoundAction } from '@/components/RoundAction';
import { isWatched, useBusy, useJobStatus } from '@/stores/jobs.store';
import { NIGHT } from '@/stores/night.store';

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
