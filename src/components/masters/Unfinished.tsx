import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { dropNight, showNight } from '@/actions/build-all/folder';
import { awaitsSaving, saveMasters, SAVING } from '@/actions/masters/saving';
import { ActionButton } from '@/components/controls/ActionButton';
import type { Attempt } from '@/components/jobs/use-attempt';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { NIGHT, useNightRecord } from '@/stores/build-all.store';
import { fileRecords } from '@/stores/files.store';
import { useBusy } from '@/stores/jobs.store';
import { listMasters, masterRecords } from '@/stores/masters.store';

/** Over the list of masters: a night that is part built, and masters that wait to be saved. */
export const Unfinished = ({
  attempt,
}: Pick<Attempt, 'attempt'>): ReactNode => {
  const { t } = useTranslation();
  const night = useNightRecord();
  const building = useBusy(NIGHT);
  const saving = useBusy(SAVING);
  const unsaved = listMasters(
    fileRecords.use(({ byId }) => byId),
    masterRecords.use(({ byId }) => byId),
  ).filter(awaitsSaving);
  if (building) return null;
  return (
    <>
      {!!night?.toBuild && (
        <InlineMessage
          tone="dim"
          phrase={{
            key: 'masters.night.unfinished',
            values: { name: night.name, count: night.toBuild },
          }}
          onDismiss={dropNight}
        >
          <ActionButton
            fill="go"
            label={t('masters.night.continue')}
            onPress={showNight}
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
            fill={night?.toBuild ? 'raised' : 'go'}
            label={t('masters.saving.all')}
            disabled={saving}
            onPress={() => attempt(() => saveMasters(unsaved))}
          />
        </InlineMessage>
      )}
    </>
  );
};
