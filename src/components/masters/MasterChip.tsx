import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnsaved } from '@/actions/outputs';
import { AccessChip } from '@/components/AccessChip';
import { DotChip } from '@/components/DotChip';
import type { FileRecord } from '@/stores/files.store';

export const MasterChip = ({ file }: { file?: FileRecord }): ReactNode => {
  const { t } = useTranslation();
  if (!file || !isUnsaved(file)) {
    return <AccessChip state={file?.accessState ?? 'stale'} />;
  }
  return file.accessState === 'ok' ? (
    <DotChip label={t('common.unsaved')} tone="warn" />
  ) : (
    <DotChip label={t('masters.lost')} tone="bad" />
  );
};
