import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { frameFileOf, needsRelink } from '@/actions/files/files';
import { isUnsaved } from '@/actions/files/outputs';
import { saveMaster } from '@/actions/master-builder/draft';
import { relinkMaster, showMaster } from '@/actions/masters/masters';
import { findSuperseded } from '@/actions/masters/superseded';
import { showInViewer } from '@/actions/viewer/frame-list';
import { goBack } from '@/components/controls/BackButton';
import { RoundAction } from '@/components/controls/RoundAction';
import { useAttempt } from '@/components/jobs/use-attempt';
import { DotChip } from '@/components/layout/DotChip';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { FactsCard } from '@/components/masters/FactsCard';
import { FiguresCard } from '@/components/masters/FiguresCard';
import { LinkCard } from '@/components/masters/LinkCard';
import { titleFacts, troubleOf } from '@/components/masters/master-facts';
import { MasterTools } from '@/components/masters/MasterTools';
import { MasterUses } from '@/components/masters/MasterUses';
import { useFigures } from '@/components/masters/use-figures';
import { useMasters } from '@/components/masters/use-masters';
import { FramePicture } from '@/components/viewer/FramePicture';
import { joinFacts } from '@/helpers/format';
import { isDefaultName } from '@/imaging/masters/building/master-name';
import { fileRecords } from '@/stores/files.store';
import type { ListedMaster } from '@/stores/masters.store';

const MasterPage = ({
  master,
  masters,
  overBuilder,
}: {
  master: ListedMaster;
  masters: ListedMaster[];
  overBuilder: boolean;
}): ReactNode => {
  const { t } = useTranslation();
  const { failure, attempt, clearFailure } = useAttempt();
  const { fileRefId, type, name, file } = master;
  const [relinks, setRelinks] = useState(0);
  // Saving moves the file, and a relink may only grant it again.
  const version = `${file.uri} ${relinks}`;
  const { figures, making, fault } = useFigures(fileRefId, type, version);
  const pictured = useMemo(() => {
    const record = fileRecords.find(fileRefId);
    return record ? [frameFileOf(record)] : [];
  }, [fileRefId]);
  const unsaved = isUnsaved(file);
  const cleared = unsaved && needsRelink(fault);
  const trouble = troubleOf(t, file);
  const better = useMemo(
    () => findSuperseded(masters).get(master.id),
    [masters, master],
  );

  const relink = async (): Promise<void> => {
    if (await relinkMaster(master)) setRelinks(relinks + 1);
  };

  return (
    <Page
      title={
        isDefaultName(name, type, master.info)
          ? joinFacts(titleFacts(t, master))
          : name
      }
      onBack={goBack}
      tools={
        <>
          {trouble && (
            <View className="px-1.5">
              <DotChip {...trouble} />
            </View>
          )}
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
          {fault && !unsaved && (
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
      <View className="flex-1 gap-3 sm:flex-row">
        <View className="min-h-[40%] flex-1 justify-center sm:mb-3 overflow-hidden rounded-xl bg-black">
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
          className="grow-0 sm:w-60 md:w-72 lg:w-80"
          contentContainerClassName="gap-2 pb-3"
        >
          <LinkCard
            title={t('masters.detail.supersededBy')}
            links={better ? [better] : []}
            onOpen={showMaster}
          />
          {!fault && (
            <FiguresCard figures={figures} frameNoise={master.frameNoise} />
          )}
          <FactsCard master={master} making={making} />
          <MasterUses id={master.id} masters={masters} />
        </ScrollView>
      </View>
    </Page>
  );
};

export const MasterDetail = (): ReactNode => {
  const { t } = useTranslation();
  const { id, built } = useLocalSearchParams<{ id: string; built?: string }>();
  const masters = useMasters();
  const master = masters.find((one) => one.id === id);
  return master ? (
    <MasterPage
      key={id}
      master={master}
      masters={masters}
      overBuilder={built !== undefined}
    />
  ) : (
    <Page title={t('common.rail.masters')} onBack={goBack}>
      <EmptyState
        icon="layers-off-outline"
        message={t('masters.detail.gone')}
      />
    </Page>
  );
};
