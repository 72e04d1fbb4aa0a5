import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ProjectEditor } from '@/components/project/ProjectEditor';
import { useBusy } from '@/stores/jobs.store';
import { useProjectRecord } from '@/stores/project.store';

import { StackFailure, StackProgress } from './StackProgress';

/** The project's state picks the screen, so that one left mid-run is found as it now is. */
export const Project = (): ReactNode => {
  const { id } = useLocalSearchParams<{ id: string }>();
  const project = useProjectRecord(id);
  const running = useBusy(id);
  if (!project) return <Redirect href="/stacks" />;
  if (running) return <StackProgress project={project} />;
  if (project.status === 'failed') return <StackFailure project={project} />;
  return <ProjectEditor key={id} project={project} />;
};
