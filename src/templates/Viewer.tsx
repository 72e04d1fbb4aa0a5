import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { frameFileOf, infoOf } from '@/actions/files';
import { EmptyState } from '@/components/EmptyState';
import { GlyphButton } from '@/components/GlyphButton';
import { InlineMessage } from '@/components/InlineMessage';
import { ResultSummary } from '@/components/result/ResultSummary';
import { ResultTools } from '@/components/result/ResultTools';
import { UnderDialog } from '@/components/UnderDialog';
import { useAttempt } from '@/components/use-attempt';
import { AdjustableFrame } from '@/components/viewer/AdjustableFrame';
import type { Preview } from '@/components/viewer/canvas/use-previews';
import { usePreviews } from '@/components/viewer/canvas/use-previews';
import { HeaderSheet } from '@/components/viewer/HeaderSheet';
import { Notices } from '@/components/viewer/Notices';
import type { TypedValue } from '@/components/viewer/panel/ValueDialog';
import { ValueDialog } from '@/components/viewer/panel/ValueDialog';
import { PatternDialog } from '@/components/viewer/PatternDialog';
import { Reading } from '@/components/viewer/Reading';
import { Refusal } from '@/components/viewer/Refusal';
import { TopBar } from '@/components/viewer/TopBar';
import type { FrameFile } from '@/fits/file';
import { formatLevel } from '@/helpers/format';
import type { Phrase } from '@/i18n/phrase';
import type { FileRecord } from '@/stores/files.store';
import { useFileRecord } from '@/stores/files.store';

const explainBlankPicture = ({ range, clipping }: Preview): Phrase | null => {
  if (!clipping || range.min < range.max) return null;
  return range.min === range.max
    ? { key: 'viewer.constant', values: { value: formatLevel(range.min) } }
    : { key: 'viewer.noValues' };
};

const FileViewer = ({ record }: { record: FileRecord }): ReactNode => {
  const { t } = useTranslation();
  const open = (): [FrameFile, string] => [frameFileOf(record), record.uri];
  const [[file, openedAt], setFile] = useState(open);
  const reopen = (): void => setFile(open());
  const { previews, fault, fail } = usePreviews([file]);
  // Saving a result moves it, which can cut short a read.
  const hasMoved = fault !== null && openedAt !== record.uri;
  if (hasMoved || file.patternByHand !== record.patternByHand) reopen();
  const preview = fault ? undefined : previews[0];
  const blankPicture = preview && explainBlankPicture(preview);
  const info = preview?.frame.info ?? infoOf(record);
  const { failure, attempt, clearFailure } = useAttempt();
  const [overlay, setOverlay] = useState<
    'header' | 'pattern' | TypedValue | null
  >(null);
  const close = (): void => setOverlay(null);

  return (
    <View className="flex-1 bg-black">
      <UnderDialog covered={overlay !== null}>
        <TopBar name={record.displayName} info={info}>
          <ResultTools file={record} attempt={attempt} />
          {info.channels === 1 && (
            <GlyphButton
              icon="checkerboard"
              label={t('viewer.pattern.title')}
              onPress={() => setOverlay('pattern')}
            />
          )}
          <GlyphButton
            icon="text-box-outline"
            label={t('viewer.header.title')}
            disabled={!preview}
            onPress={() => setOverlay('header')}
          />
        </TopBar>
        <View className="flex-1">
          {fault ? (
            <Refusal fileId={record.id} fault={fault} onRetry={reopen} />
          ) : preview ? (
            <AdjustableFrame
              fileId={record.id}
              preview={preview}
              onFault={fail}
              onType={setOverlay}
            />
          ) : (
            <Reading />
          )}
          <Notices>
            {failure && (
              <InlineMessage phrase={failure} onDismiss={clearFailure} />
            )}
            <ResultSummary file={record} />
            {blankPicture && (
              <InlineMessage tone="warn" phrase={blankPicture} />
            )}
          </Notices>
        </View>
      </UnderDialog>
      {overlay && typeof overlay === 'object' && (
        <ValueDialog {...overlay} onClose={close} />
      )}
      {overlay === 'pattern' && (
        <PatternDialog record={record} onClose={close} />
      )}
      {overlay === 'header' && preview && (
        <HeaderSheet cards={preview.frame.cards} onClose={close} />
      )}
    </View>
  );
};

export const Viewer = (): ReactNode => {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const record = useFileRecord(id);
  if (record) return <FileViewer key={id} record={record} />;
  return (
    <View className="flex-1 bg-black">
      <TopBar name="" />
      <EmptyState icon="image-off-outline" message={t('viewer.forgotten')} />
    </View>
  );
};
