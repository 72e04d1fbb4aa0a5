import { FlashList } from '@shopify/flash-list';
import { useFocusEffect } from 'expo-router';
import type { ReactNode } from 'react';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showBuilder } from '@/actions/builder';
import { chooseMasterFile } from '@/actions/master-files';
import { checkMasters, showMaster } from '@/actions/masters';
import { chooseNight, dropFinishedNight, showNight } from '@/actions/night';
import { EmptyState } from '@/components/EmptyState';
import { FRAME_GLYPHS } from '@/components/frame-glyphs';
import { InlineMessage } from '@/components/InlineMessage';
import { MasterRow } from '@/components/masters/MasterRow';
import { Unfinished } from '@/components/masters/Unfinished';
import { OptionBar } from '@/components/OptionBar';
import { Page } from '@/components/Page';
import { RoundAction } from '@/components/RoundAction';
import type { Attempt } from '@/components/use-attempt';
import { useAttempt } from '@/components/use-attempt';
import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { BUILDER } from '@/stores/builder.store';
import { useJobStatus } from '@/stores/jobs.store';
import { masterRecords } from '@/stores/masters.store';
import { NIGHT } from '@/stores/night.store';

const NewMaster = ({ type }: { type?: MasterType }): ReactNode => {
  const { t } = useTranslation();
  const status = useJobStatus(BUILDER);
  return (
    <RoundAction
      icon={status ? 'layers-triple' : 'plus'}
      label={status ? t(`common.stage.${status.stage}`) : t('masters.new')}
      progress={status?.fraction}
      onPress={() => showBuilder({ type })}
    />
  );
};

const BuildAllAction = ({ attempt }: Pick<Attempt, 'attempt'>): ReactNode => {
  const { t } = useTranslation();
  const status = useJobStatus(NIGHT);
  return (
    <RoundAction
      icon="folder-star-multiple"
      fill="raised"
      label={t('masters.night.title')}
      progress={status?.fraction}
      onPress={() => (status ? showNight() : attempt(chooseNight))}
    />
  );
};

export const Masters = (): ReactNode => {
  const { t } = useTranslation();
  const { failure, attempt, clearFailure } = useAttempt();
  const [filter, setFilter] = useState<MasterType | 'all'>('all');
  const byId = masterRecords.use((records) => records.byId);
  const hasAny = Object.keys(byId).length > 0;
  const type = hasAny && filter !== 'all' ? filter : undefined;
  const shown = useMemo(
    () =>
      Object.values(byId)
        .filter((master) => !type || master.type === type)
        .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    [byId, type],
  );
  useFocusEffect(
    useCallback(() => {
      void checkMasters();
      void dropFinishedNight();
    }, []),
  );

  const chooseFile = async (): Promise<void> => {
    const id = await chooseMasterFile();
    if (!id) return;
    setFilter('all');
    showMaster(id);
  };

  return (
    <Page
      title={t('common.rail.masters')}
      tools={
        hasAny && (
          <OptionBar
            label={t('masters.filter')}
            options={[
              { value: 'all' as const, label: t('masters.all') },
              ...MASTER_TYPES.map((value) => ({
                value,
                label: t(`common.type.${value}`),
              })),
            ]}
            value={filter}
            onChange={setFilter}
          />
        )
      }
      actions={
        <>
          <RoundAction
            icon="file-import-outline"
            fill="raised"
            label={t('masters.choose')}
            onPress={() => attempt(chooseFile)}
          />
          <BuildAllAction attempt={attempt} />
          <NewMaster type={type} />
        </>
      }
    >
      {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
      <Unfinished attempt={attempt} />
      {shown.length > 0 ? (
        <FlashList
          data={shown}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <MasterRow master={item} />}
        />
      ) : (
        <EmptyState
          icon={type ? FRAME_GLYPHS[type] : 'layers-triple-outline'}
          message={
            type
              ? t('masters.noneOfType', { type: t(`checks.types.${type}`) })
              : t('masters.empty')
          }
          note={t(
            type ? `masters.builder.advice.${type}` : 'masters.emptyNote',
          )}
        />
      )}
    </Page>
  );
};
