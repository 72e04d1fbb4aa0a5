import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isUnsaved, shareFile } from '@/actions/files/outputs';
import { saveResult } from '@/actions/project/results';
import type { Attempt } from '@/components/jobs/use-attempt';
import { PadButton } from '@/components/viewer/PadButton';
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
    <View className="grow flex-row gap-1">
      <PadButton
        icon="content-save-outline"
        label={t('common.save')}
        fill={isUnsaved(file) ? 'go' : 'raised'}
        onPress={() => attempt(() => saveResult(project))}
      />
      <PadButton
        icon="share-variant-outline"
        label={t('common.share')}
        onPress={() => attempt(() => shareFile(file.id))}
      />
    </View>
  );
};
