import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { planKeyOf } from '@/actions/project/calibration';
import { previewCalibration } from '@/actions/project/calibration-preview';
import { ActionButton } from '@/components/controls/ActionButton';
import { goBack } from '@/components/controls/BackButton';
import { OptionBar } from '@/components/controls/OptionBar';
import { FileName } from '@/components/files/FileName';
import { JobProgress } from '@/components/jobs/JobProgress';
import { useJobResult } from '@/components/jobs/use-job';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { SummaryCard } from '@/components/layout/SummaryCard';
import { Words } from '@/components/layout/Words';
import { GroupStepper } from '@/components/project/GroupStepper';
import { Remark } from '@/components/project/Remark';
import { usePixelChecks } from '@/components/project/use-calibration';
import { useSetup } from '@/components/project/use-setup';
import { FramePicture } from '@/components/viewer/FramePicture';
import { formatPercent } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import type { ProjectRecord } from '@/stores/project.store';
import { useProjectRecord } from '@/stores/project.store';

const SIDES = ['raw', 'calibrated'] as const;

const Preview = ({ project }: { project: ProjectRecord }): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const setup = useSetup(project);
  const { groups, isChecked } = setup;
  const checking = usePixelChecks(project, setup);
  const [place, setPlace] = useState(0);
  const [shown, setShown] = useState(1);
  const group = groups[place] ?? groups[0];
  const previewing = useJobResult(
    group && isChecked ? planKeyOf(group, setup.fitDark) : '',
    group && isChecked
      ? (job, signal) => previewCalibration(setup, group, job, signal)
      : undefined,
  );
  if (!group) return <Redirect href={`/project/${project.id}`} />;
  const { result } = previewing;
  const { failure, owner, retry } = isChecked ? previewing : checking;
  const light = group.lights[0]!.file;

  if (!result) {
    return (
      <Page title={t('projects.preview.title')} onBack={goBack}>
        <View className="w-full max-w-xl flex-1 justify-center self-center pb-10">
          <JobProgress owner={owner} />
          {failure && (
            <InlineMessage phrase={failure}>
              <ActionButton label={t('common.retry')} onPress={retry} />
            </InlineMessage>
          )}
        </View>
      </Page>
    );
  }

  const { plan, files, figures } = result;
  return (
    <Page
      title={t('projects.preview.title')}
      onBack={goBack}
      tools={
        <View className="w-[200px] sm:w-[272px]">
          <OptionBar
            label={t('projects.preview.shown')}
            options={SIDES.map((side, value) => ({
              value,
              label: t(`projects.preview.${side}`),
            }))}
            value={shown}
            onChange={setShown}
          />
        </View>
      }
    >
      <View className="flex-1 gap-3 pb-3 sm:flex-row">
        <View className="flex-1 overflow-hidden rounded-xl bg-black">
          <FramePicture
            files={files}
            shown={shown}
            label={t(`projects.preview.picture.${SIDES[shown]!}`, {
              name: light.displayName,
            })}
            onTap={() => setShown(1 - shown)}
          />
        </View>
        <ScrollView
          className="max-h-[45%] shrink-0 grow-0 sm:max-h-full sm:w-[272px]"
          contentContainerClassName="gap-2"
        >
          <GroupStepper groups={groups} group={group} onStep={setPlace} />
          <SummaryCard
            figures={[
              {
                label: t('projects.preview.hotPixels'),
                value: figures.map(({ hotPixels }) => hotPixels).join(' → '),
              },
              {
                label: t('projects.preview.pits'),
                value: figures.map(({ pits }) => pits).join(' → '),
              },
              {
                label: t('projects.preview.flatness'),
                value: figures
                  .map(({ flatness }) => formatPercent(flatness))
                  .join(' → '),
              },
            ]}
          >
            <Words kind="caption" tone="dim">
              {t('projects.preview.flatnessNote')}
            </Words>
          </SummaryCard>
          <View>
            <Words kind="strong">{say(plan.formula)}</Words>
            {[
              light.displayName,
              ...plan.used.flatMap((type) => group.masters[type]?.name ?? []),
            ].map((name, n) => (
              <FileName key={n} name={name} kind="caption" tone="dim" />
            ))}
          </View>
          {plan.warnings.map((phrase, index) => (
            <Remark key={index} phrase={phrase} tone="warn" />
          ))}
          {[...plan.notes, { key: 'projects.preview.hint' } as const].map(
            (phrase, index) => (
              <Remark key={index} phrase={phrase} tone="dim" />
            ),
          )}
        </ScrollView>
      </View>
    </Page>
  );
};

export const CalibrationPreview = (): ReactNode => {
  const project = useProjectRecord(useLocalSearchParams<{ id: string }>().id);
  return project ? <Preview project={project} /> : <Redirect href="/stacks" />;
};
