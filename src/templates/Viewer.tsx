import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { useAttempt } from '@/components/jobs/use-attempt';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { UnderDialog } from '@/components/layout/UnderDialog';
import { ResultSummary } from '@/components/project/result/ResultSummary';
import { ResultTools } from '@/components/project/result/ResultTools';
import { FrameStage } from '@/components/viewer/FrameStage';
import { HeaderSheet } from '@/components/viewer/HeaderSheet';
import type { TypedValue } from '@/components/viewer/panel/ValueDialog';
import { ValueDialog } from '@/components/viewer/panel/ValueDialog';
import { PatternDialog } from '@/components/viewer/PatternDialog';
import { Reading } from '@/components/viewer/Reading';
import { TopBar } from '@/components/viewer/TopBar';
import { useArrowKeys } from '@/components/viewer/use-arrow-keys';
import { useNewFrames } from '@/components/viewer/use-new-frames';
import { useViewedList } from '@/components/viewer/use-viewed-list';
import { ViewerMenu } from '@/components/viewer/ViewerMenu';
import type { FileRecord } from '@/stores/files.store';
import { fileRecords, infoOf } from '@/stores/files.store';
import type { FrameList } from '@/stores/frame-list.store';
import { useFrameList } from '@/stores/frame-list.store';
import { useIsLoading } from '@/stores/loading.store';

type Overlay = 'header' | 'menu' | 'pattern' | TypedValue | null;

const ListViewer = ({
  records,
  openedId,
  ticks,
  folderId,
}: Omit<FrameList, 'fileIds'> & { records: FileRecord[] }): ReactNode => {
  const { t } = useTranslation();
  const list = useViewedList(records, openedId);
  const { record, stepping } = list;
  const shown = list.isReading ? null : list.shown;
  const info = shown?.preview.frame.info ?? infoOf(record);
  const { failure, attempt, clearFailure } = useAttempt();
  const [overlay, setOverlay] = useState<Overlay>(null);
  const open = (next: Overlay): void => {
    stepping.setPlaying(false);
    setOverlay(next);
  };
  const close = (): void => setOverlay(null);
  useNewFrames(list, folderId, overlay !== null);
  useArrowKeys(overlay ? null : stepping.step);

  const topBar = (
    <TopBar name={record.displayName} info={info}>
      <GlyphButton
        icon="text-box-outline"
        label={t('viewer.header.title')}
        disabled={!shown}
        onPress={() => open('header')}
      />
      <GlyphButton
        icon="dots-vertical"
        label={t('viewer.menu')}
        disabled={!shown}
        onPress={() => open('menu')}
      />
    </TopBar>
  );
  return (
    <View className="flex-1 bg-black">
      <UnderDialog covered={overlay !== null}>
        <FrameStage
          {...{ records, ticks, list, topBar }}
          tools={<ResultTools file={record} attempt={attempt} />}
          onType={open}
        >
          {failure && (
            <InlineMessage phrase={failure} onDismiss={clearFailure} />
          )}
          <ResultSummary file={record} />
        </FrameStage>
      </UnderDialog>
      {overlay && typeof overlay === 'object' && (
        <ValueDialog {...overlay} onClose={close} />
      )}
      {overlay === 'menu' && shown && (
        <ViewerMenu
          info={info}
          control={shown.control}
          onPattern={() => open('pattern')}
          onClose={close}
        />
      )}
      {overlay === 'pattern' && (
        <PatternDialog {...{ record, records }} onClose={close} />
      )}
      {overlay === 'header' && shown && (
        <HeaderSheet preview={shown.preview} onClose={close} />
      )}
    </View>
  );
};

const Visit = ({ fileIds, ...list }: FrameList): ReactNode => {
  const { t } = useTranslation();
  const records = fileRecords.use(
    useShallow(({ byId }) => fileIds.flatMap((each) => byId[each] ?? [])),
  );
  const isLoading = useIsLoading();
  if (records.length > 0) return <ListViewer {...list} records={records} />;
  if (isLoading) return <Reading />;
  return (
    <View className="flex-1 bg-black">
      <TopBar name="" />
      <EmptyState icon="image-off-outline" message={t('viewer.forgotten')} />
    </View>
  );
};

export const Viewer = (): ReactNode => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const asked = useFrameList((state) => state.list);
  // A reloaded web page has no list behind it.
  const list =
    asked?.openedId === id ? asked : { id, openedId: id, fileIds: [id] };
  return <Visit key={list.id} {...list} />;
};
