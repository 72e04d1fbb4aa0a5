import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { frameFileOf, needsRelink } from '@/actions/files/files';
import { isUnsaved } from '@/actions/files/outputs';
import { saveMaster } from '@/actions/master-builder/draft';
import { relinkMaster } from '@/actions/masters/masters';
import { showInViewer } from '@/actions/viewer/frame-list';
import { goBack } from '@/components/controls/BackButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { useAttempt } from '@/components/jobs/use-attempt';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { FactsCard } from '@/components/masters/FactsCard';
import { FiguresCard } from '@/components/masters/FiguresCard';
import { MasterChip } from '@/components/masters/MasterChip';
import { MasterTools } from '@/components/masters/MasterTools';
import { useFigures } from '@/components/masters/use-figures';
import { FramePicture } from '@/components/viewer/FramePicture';
import { fileRecords, useFileRecord } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';
import { masterRecords } from '@/stores/masters.store';

const MasterPage = ({
  master,
  overBuilder,
}: {
  master: MasterRecord;
  overBuilder: boolean;
}): ReactNode => {
  const { t } = useTranslation();
  const { failure, attempt, clearFailure } = useAttempt();
  const { fileRefId, type, name } = master;
  const file = useFileRecord(fileRefId);
  const [relinks, setRelinks] = useState(0);
  // Saving moves the file, and a relink may only grant it again.
  const version = `${file?.uri} ${relinks}`;
  const { figures, fault } = useFigures(fileRefId, type, version);
  const pictured = useMemo(() => {
    const record = fileRecords.find(fileRefId);
    return record ? [frameFileOf(record)] : [];
  }, [fileRefId]);
  const unsaved = file !== undefined && isUnsaved(file);
  const cleared = unsaved && needsRelink(fault);

  const relink = async (): Promise<void> => {
    if (await relinkMaster(master)) setRelinks(relinks + 1);
  };

  return (
    <Page
      title={name}
      onBack={goBack}
      tools={
        <>
          <View className="px-1.5">
            <MasterChip file={file} />
          </View>
          <MasterTools master={master} inReach={!fault} attempt={attempt} />
        </>
      }
      actions={
        <>
          {!fault && (
            <RoundAction
              icon="eye-outline"
              fill={unsaved ? 'raised' : 'go'}
              label={t('masters.detail.view')}
              onPress={() => showInViewer(fileRefId)}
            />
          )}
          {unsaved && !cleared && (
            <RoundAction
              icon="content-save"
              label={t('common.save')}
              onPress={() => attempt(() => saveMaster(master, overBuilder))}
            />
          )}
          {fault && file && !unsaved && (
            <RoundAction
              icon="link-variant"
              label={t('files.relink')}
              onPress={() => attempt(relink)}
            />
          )}
        </>
      }
    >
      {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
      <View className="flex-1 flex-row gap-3">
        <View className="mb-3 flex-1 justify-center overflow-hidden rounded-xl bg-black">
          {fault ? (
            <View className="p-3">
              <InlineMessage
                phrase={
                  cleared ? { key: 'masters.detail.cleared' } : fault.phrase
                }
              />
            </View>
          ) : (
            <FramePicture
              key={version}
              files={pictured}
              label={t('masters.detail.picture', { name })}
            />
          )}
        </View>
        <ScrollView
          className="w-56 grow-0 lg:w-80"
          contentContainerClassName="gap-2 pb-3"
        >
          {!fault && (
            <FiguresCard figures={figures} frameNoise={master.frameNoise} />
          )}
          {file && <FactsCard master={master} file={file} />}
        </ScrollView>
      </View>
    </Page>
  );
};

export const MasterDetail = (): ReactNode => {
  const { t } = useTranslation();
  const { id, built } = useLocalSearchParams<{ id: string; built?: string }>();
  const master = masterRecords.use(({ byId }) => byId[id]);
  return master ? (
    <MasterPage key={id} master={master} overBuilder={built !== undefined} />
  ) : (
    <Page title={t('common.rail.masters')} onBack={goBack}>
      <EmptyState
        icon="layers-off-outline"
        message={t('masters.detail.gone')}
      />
    </Page>
  );
};
