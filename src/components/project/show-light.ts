import { useMemo } from 'react';

import { showInViewer } from '@/actions/frame-list';
import { includeLight } from '@/actions/lights';
import type { ProjectRecord } from '@/stores/projects.store';
import { useProjectRecord } from '@/stores/projects.store';

import { useSetup } from './use-setup';

/** Opens the Viewer on a project's lights, where Reject and Keep are their ticks. */
export const showLight = (project: ProjectRecord, fileId: string): void =>
  showInViewer(
    fileId,
    project.lights.map(({ fileRefId }) => fileRefId),
    {
      useTicks() {
        const { included } = useSetup(useProjectRecord(project.id) ?? project);
        return useMemo(() => {
          const ticked = new Set(included.map(({ id }) => id));
          return (id) => ({ ticked: ticked.has(id) });
        }, [included]);
      },
      setTicked: (id, ticked) => includeLight(project.id, id, ticked),
    },
  );
