import { useCallback } from 'react';

import { checkProjectFiles } from '@/actions/project/access';
import { useOnReturn } from '@/components/files/use-on-return';

export const useFileChecks = (projectId: string): void =>
  useOnReturn(
    useCallback((signal) => checkProjectFiles(projectId, signal), [projectId]),
  );
