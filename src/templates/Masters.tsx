import { useFocusEffect, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { chooseFolder } from '@/actions/build-all/choose-folder';
import { dropFinishedPlan, showBuildAll } from '@/actions/build-all/folder';
import { showBuilder } from '@/actions/master-builder/draft';
import { chooseMasterFile } from '@/actions/masters/choose-file';
import { checkMasters, showMaster } from '@/actions/masters/masters';
import { OptionBar } from '@/components/controls/OptionBar';
import { RoundAction } from '@/components/controls/RoundAction';
import { FRAME_GLYPHS } from '@/components/files/frame-glyphs';
import type { Attempt } from '@/components/jobs/use-attempt';
import { useAttempt } from '@/components/jobs/use-attempt';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { MasterList } from '@/components/masters/MasterList';
import { Unfinished } from '@/components/masters/Unfinished';
import { useMasters } from '@/components/masters/use-masters';
import type { MasterType } from '@/fits/frame-info';
import { MASTER_TYPES } from '@/fits/frame-info';
import { BUILD_ALL } from '@/stores/build-all.store';
import { useJobStatus } from '@/stores/jobs.store';
import { BUILDER } from '@/stores/master-builder.store';
import { masterRecords } from '@/stores/masters.store';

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
  const status = useJobStatus(BUILD_ALL);
  return (
    <RoundAction
      icon="folder-star-multiple"
      fill="raised"
      label={t('masters.night.title')}
      progress={status?.fraction}
      onPress={() => (status ? showBuildAll() : attempt(chooseFolder))}
    />
  );
};

export const Masters = (): ReactNode => {
  const { t } = useTranslation();
  const { failure, attempt, clearFailure } = useAttempt();
  const [filter, setFilter] = useState<MasterType | 'all'>('all');
  const [arrivedId, setArrivedId] = useState<string | null>(null);
  const masters = useMasters();
  const hasAny = masters.length > 0;
  const type = hasAny && filter !== 'all' ? filter : undefined;
  const shown = useMemo(
    () => masters.filter((master) => !type || master.type === type),
    [masters, type],
  );
  const isFocused = useIsFocused();
  useEffect(
    () =>
      masterRecords.watch((changes) => {
        const added = changes.find(({ before }) => !before)?.after;
        if (!added) return;
        setFilter((was) => (was === added.type ? was : 'all'));
        // A list that is being read is not scrolled away.
        if (!isFocused) setArrivedId(added.id);
      }),
    [isFocused],
  );
  useFocusEffect(
    useCallback(() => {
      void checkMasters();
      void dropFinishedPlan();
    }, []),
  );

  const chooseFile = async (): Promise<void> => {
    const id = await chooseMasterFile();
    if (!id) return;
    showMaster(id);
    setArrivedId(id);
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
        <MasterList masters={shown} type={type} arrivedId={arrivedId} />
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
