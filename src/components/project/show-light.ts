import { useMemo } from 'react';

import { includeLight } from '@/actions/project/lights';
import { showInViewer } from '@/actions/viewer/frame-list';
import type { ProjectRecord } from '@/stores/project.store';
import { useProjectRecord } from '@/stores/project.store';

import { useSetup } from './use-setup';

/** Opens the Viewer on a project's lights, where Reject and Keep are their ticks. */
export const showLight = (project: ProjectRecord, fileId: string): void =>
  showInViewer(
    fileId,
    project.lights
      .filter(
        (light) => !light.aside || light.included || light.fileRefId === fileId,
      )
      .map(({ fileRefId }) => fileRefId),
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
