import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { leaveFailure } from '@/actions/project/stacking';
import { ActionButton } from '@/components/controls/ActionButton';
import { goBack } from '@/components/controls/BackButton';
import { CancelAction } from '@/components/jobs/CancelAction';
import { JobProgress } from '@/components/jobs/JobProgress';
import { useWatch } from '@/components/jobs/use-job';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { Words } from '@/components/layout/Words';
import { describeOptions } from '@/components/project/StackOptions';
import type { ProjectRecord } from '@/stores/project.store';

export const StackProgress = ({
  project,
}: {
  project: ProjectRecord;
}): ReactNode => {
  const { t } = useTranslation();
  useWatch(project.id);
  return (
    <Page
      title={project.name}
      onBack={goBack}
      actions={
        project.status === 'running' ? (
          <CancelAction owner={project.id} />
        ) : (
          <View />
        )
      }
    >
      <ScrollView contentContainerClassName="w-full max-w-xl grow justify-center gap-3 self-center pb-10">
        <Words tone="dim">{describeOptions(t, project)}</Words>
        <JobProgress owner={project.id} />
        <Words kind="caption" tone="dim">
          {t('projects.progress.note')}
        </Words>
      </ScrollView>
    </Page>
  );
};

export const StackFailure = ({
  project,
}: {
  project: ProjectRecord;
}): ReactNode => {
  const { t } = useTranslation();
  const { name, error } = project;
  return (
    <Page title={name} onBack={goBack}>
      <EmptyState
        icon="layers-off-outline"
        message={t('projects.progress.failed')}
      >
        {error && (
          <View className="w-full max-w-lg">
            <InlineMessage phrase={error} />
          </View>
        )}
        <ActionButton
          icon="arrow-left"
          fill="go"
          label={t('projects.progress.back')}
          onPress={() => leaveFailure(project)}
        />
      </EmptyState>
    </Page>
  );
};
