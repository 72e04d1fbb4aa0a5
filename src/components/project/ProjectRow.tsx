import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { accessOf } from '@/actions/files/checks';
import { isUnsaved } from '@/actions/files/outputs';
import { renameProject, showProject } from '@/actions/project/project';
import { GlyphButton } from '@/components/controls/GlyphButton';
import { AccessChip } from '@/components/files/AccessChip';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { useFileCheck } from '@/components/files/use-file-check';
import { DotChip } from '@/components/layout/DotChip';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { Words } from '@/components/layout/Words';
import {
  formatDay,
  formatPercent,
  joinFacts,
  joinWhole,
} from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { useFileRecord } from '@/stores/files.store';
import { useJobStatus } from '@/stores/jobs.store';
import type { ProjectRecord } from '@/stores/project.store';

import { useIsResultOlder } from './result/use-older';

const TONES = {
  draft: 'dim',
  running: 'warn',
  done: 'good',
  failed: 'bad',
} as const;

interface ProjectRowProps {
  project: ProjectRecord;
  onDelete: () => Promise<void>;
}

export const ProjectRow = ({
  project,
  onDelete,
}: ProjectRowProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { id, name, lights, error, updatedAt } = project;
  const isOlder = useIsResultOlder(project);
  const status =
    isOlder && project.status === 'done' ? 'draft' : project.status;
  const job = useJobStatus(id);
  const progress =
    job && status === 'running' ? formatPercent(job.fraction) : null;
  const resultFile = useFileRecord(project.result?.fileRefId);
  useFileCheck(resultFile?.id);
  const access = resultFile ? accessOf(resultFile) : 'ok';
  const result = access === 'ok' ? resultFile : undefined;
  const unsaved = !!result && isUnsaved(result);
  const cover = result?.id ?? lights[0]?.fileRefId;

  return (
    <RowCard
      title={name}
      detail={joinWhole([
        project.result
          ? t('projects.result.stacked', { stacked: project.result.stacked })
          : t('projects.count', {
              count: lights.filter(({ aside, included }) => included || !aside)
                .length,
            }),
        isOlder && t('projects.result.older'),
        formatDay(new Date(updatedAt)),
      ])}
      picture={
        cover ? (
          <FrameThumbnail fileId={cover} size={44} />
        ) : (
          <View className="size-11 items-center justify-center rounded-md bg-black">
            <Glyph name="layers-triple-outline" tone="dim" />
          </View>
        )
      }
      status={
        <>
          <DotChip
            label={joinFacts([t(`projects.status.${status}`), progress])}
            tone={TONES[status]}
          />
          {unsaved && <DotChip label={t('common.unsaved')} tone="warn" />}
          {access !== 'ok' && <AccessChip state={access} />}
        </>
      }
      spoken={[
        t(`projects.status.${status}`),
        unsaved && t('common.unsaved'),
        access !== 'ok' && t(`files.access.${access}`),
      ]}
      after={
        <>
          <GlyphButton
            icon="pencil-outline"
            tone="dim"
            label={t('projects.renameNamed', { name })}
            onPress={() => renameProject(project)}
          />
          <GlyphButton
            icon="trash-can-outline"
            tone="dim"
            label={t('projects.deleteNamed', { name })}
            disabled={status === 'running'}
            onPress={onDelete}
          />
        </>
      }
      onPress={() => showProject(id)}
    >
      {status === 'failed' && error && (
        <Words kind="caption" tone="bad" numberOfLines={1}>
          {say(error)}
        </Words>
      )}
    </RowCard>
  );
};
