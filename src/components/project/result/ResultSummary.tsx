import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { GlyphButton } from '@/components/controls/GlyphButton';
import { Words } from '@/components/layout/Words';
import { Remark } from '@/components/project/Remark';
import { formatTotal, joinFacts } from '@/helpers/format';
import type { LabelKey, Phrase } from '@/i18n/phrase';
import { skipHeading } from '@/imaging/stack/skip-heading';
import type { FileRecord } from '@/stores/files.store';
import type { ProjectRecord } from '@/stores/project.store';
import { useProjectOfResult } from '@/stores/project.store';

import { SavedChip } from './SavedChip';
import { useIsResultOlder } from './use-older';

type Skipped = NonNullable<ProjectRecord['result']>['skipped'];

/** One line for each kind of reason. Each light's own figures are in its row of the project. */
const groupByReason = (skipped: Skipped): Phrase[] => {
  const groups = new Map<LabelKey, Skipped>();
  for (const light of skipped) {
    const heading = skipHeading(light.reason);
    if (!groups.has(heading)) groups.set(heading, []);
    groups.get(heading)!.push(light);
  }
  return [...groups].map(([key, lights]): Phrase => {
    const { name, reason } = lights[0]!;
    return lights.length === 1
      ? { key: 'faults.inFile', values: { name, cause: reason } }
      : {
          key: 'projects.result.skippedGroup',
          values: { heading: { key }, lights: lights.length, name, reason },
        };
  });
};

/** What went into a project's result, what did not and why, and whether it is saved. */
export const ResultSummary = ({ file }: { file: FileRecord }): ReactNode => {
  const { t } = useTranslation();
  const project = useProjectOfResult(file.id);
  const isOlder = useIsResultOlder(project);
  const [listed, setListed] = useState(false);
  if (!project?.result) return null;
  const { stacked, exposureSec, skipped } = project.result;
  const anySkipped = skipped.length > 0;
  return (
    <View
      className={`max-w-full self-center rounded-xl bg-card/85 ${anySkipped ? '' : 'py-1.5 pr-3'}`}
    >
      <View className="flex-row flex-wrap items-center gap-x-3 pl-3 sm:flex-nowrap">
        <Words kind="caption" className="mr-auto shrink">
          {joinFacts([
            isOlder && t('projects.result.older'),
            t('projects.result.stacked', { stacked }),
            exposureSec !== null && formatTotal(t, exposureSec),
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
          {groupByReason(skipped).map((phrase, index) => (
            <Remark key={index} tone="warn" phrase={phrase} />
          ))}
        </ScrollView>
      )}
    </View>
  );
};
