import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  makeSampleFrames,
  openFromPicker,
  relinkRecentsInFolder,
} from '@/actions/library';
import { ActionButton } from '@/components/ActionButton';
import { EmptyState } from '@/components/EmptyState';
import { ColumnHeadings } from '@/components/library/ColumnHeadings';
import { LibraryProblems } from '@/components/library/LibraryProblems';
import { RecentRow } from '@/components/library/RecentRow';
import { Page } from '@/components/Page';
import { RoundAction } from '@/components/RoundAction';
import { fileRecords } from '@/stores/files.store';
import { useJobStatus } from '@/stores/jobs.store';
import { LIBRARY, recentsOf } from '@/stores/library.store';

export const Library = (): ReactNode => {
  const { t } = useTranslation();
  const byId = fileRecords.use((records) => records.byId);
  const recents = useMemo(() => recentsOf(byId), [byId]);
  const samplesMade = useJobStatus(LIBRARY)?.fraction;

  return (
    <Page
      title={t('common.rail.library')}
      tools={
        recents.some(({ accessState }) => accessState === 'stale') && (
          <ActionButton
            icon="folder-search-outline"
            label={t('files.relinkFolder')}
            onPress={relinkRecentsInFolder}
          />
        )
      }
      actions={
        <>
          {recents.length === 0 && (
            <RoundAction
              icon="creation"
              fill="raised"
              label={t('library.samples')}
              progress={samplesMade}
              onPress={makeSampleFrames}
            />
          )}
          <RoundAction
            icon="folder-open"
            label={t('library.open')}
            onPress={openFromPicker}
          />
        </>
      }
    >
      <LibraryProblems />
      {recents.length === 0 ? (
        <EmptyState
          icon="telescope"
          message={t('library.empty')}
          note={t('library.samplesNote')}
        />
      ) : (
        <View className="flex-1 gap-1">
          <ColumnHeadings />
          <FlashList
            data={recents}
            keyExtractor={({ id }) => id}
            // The file just opened moves to the top, and should be seen there.
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => <RecentRow file={item} />}
          />
        </View>
      )}
    </Page>
  );
};
