import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createProject, deleteProject } from '@/actions/project/project';
import { RoundAction } from '@/components/controls/RoundAction';
import { useAttempt } from '@/components/jobs/use-attempt';
import { EmptyState } from '@/components/layout/EmptyState';
import { InlineMessage } from '@/components/layout/InlineMessage';
import { Page } from '@/components/layout/Page';
import { ProjectRow } from '@/components/project/ProjectRow';
import { formatMoment } from '@/helpers/format';
import { projectRecords } from '@/stores/project.store';

export const Stacks = (): ReactNode => {
  const { t } = useTranslation();
  const { failure, attempt, clearFailure } = useAttempt();
  const byId = projectRecords.use((records) => records.byId);
  const projects = useMemo(
    () =>
      Object.values(byId).sort(
        (a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt),
      ),
    [byId],
  );
  const create = (): Promise<void> => {
    const [day] = formatMoment(new Date().toISOString()).split(' ');
    return createProject(t('projects.defaultName', { day }));
  };

  return (
    <Page
      title={t('common.rail.stacks')}
      actions={
        <RoundAction icon="plus" label={t('projects.new')} onPress={create} />
      }
    >
      {failure && <InlineMessage phrase={failure} onDismiss={clearFailure} />}
      {projects.length === 0 ? (
        <EmptyState
          icon="layers-triple-outline"
          message={t('projects.empty')}
          note={t('projects.emptyNote')}
        />
      ) : (
        <FlashList
          data={projects}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => (
            <ProjectRow
              project={item}
              onDelete={() => attempt(() => deleteProject(item))}
            />
          )}
        />
      )}
    </Page>
  );
};
