import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnsaved, shareFile } from '@/actions/files/outputs';
import { saveResult } from '@/actions/project/results';
import { ActionButton } from '@/components/controls/ActionButton';
import type { Attempt } from '@/components/jobs/use-attempt';
import type { FileRecord } from '@/stores/files.store';
import { useProjectOfResult } from '@/stores/project.store';

interface ResultToolsProps {
  file: FileRecord;
  attempt: Attempt['attempt'];
}

/** Save and Share, for a file that is a project's result. */
export const ResultTools = ({ file, attempt }: ResultToolsProps): ReactNode => {
  const { t } = useTranslation();
  const project = useProjectOfResult(file.id);
  if (!project) return null;
  return (
    <>
      <ActionButton
        label={t('common.save')}
        fill={isUnsaved(file) ? 'go' : 'raised'}
        onPress={() => attempt(() => saveResult(project))}
      />
      <ActionButton
        label={t('common.share')}
        onPress={() => attempt(() => shareFile(file.id))}
      />
    </>
  );
};
