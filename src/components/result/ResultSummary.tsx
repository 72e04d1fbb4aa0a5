import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GlyphButton } from '@/components/GlyphButton';
import { Remark } from '@/components/project/Remark';
import { Words } from '@/components/Words';
import { joinFacts } from '@/helpers/format';
import type { FileRecord } from '@/stores/files.store';
import { useProjectOfResult } from '@/stores/projects.store';

import { SavedChip } from './SavedChip';

/** What went into a project's result, what did not and why, and whether it is saved. */
export const ResultSummary = ({ file }: { file: FileRecord }): ReactNode => {
  const { t } = useTranslation();
  const result = useProjectOfResult(file.id)?.result;
  const [listed, setListed] = useState(true);
  if (!result) return null;
  const { stacked, skipped } = result;
  const anySkipped = skipped.length > 0;
  return (
    <View
      className={`max-w-full self-start rounded-lg bg-card/90 ${anySkipped ? '' : 'py-1.5 pr-3'}`}
    >
      <View className="flex-row items-center gap-3 pl-3">
        <Words kind="caption" className="mr-auto shrink">
          {joinFacts([
            t('projects.result.stacked', { stacked }),
            anySkipped &&
              t('projects.result.skipped', { skipped: skipped.length }),
          ])}
        </Words>
        <SavedChip file={file} />
        {anySkipped && (
          <GlyphButton
            icon={listed ? 'chevron-up' : 'chevron-down'}
            label={t('projects.result.skippedList')}
            aria-expanded={listed}
            onPress={() => setListed(!listed)}
            className="-ml-3"
          />
        )}
      </View>
      {anySkipped && listed && (
        <ScrollView
          className="max-h-24 w-96 max-w-full"
          contentContainerClassName="gap-1 px-3 pb-2"
        >
          {skipped.map(({ fileRefId, name, reason }) => (
            <Remark
              key={fileRefId}
              tone="warn"
              phrase={{ key: 'faults.inFile', values: { name, cause: reason } }}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
};
