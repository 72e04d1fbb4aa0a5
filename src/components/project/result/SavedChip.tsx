import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { isUnsaved } from '@/actions/files/outputs';
import { AccessChip } from '@/components/files/AccessChip';
import { DotChip } from '@/components/layout/DotChip';
import type { FileRecord } from '@/stores/files.store';

export const SavedChip = ({ file }: { file: FileRecord }): ReactNode => {
  const { t } = useTranslation();
  const access = accessOf(file);
  if (access !== 'ok') return <AccessChip state={access} />;
  if (isUnsaved(file))
    return <DotChip label={t('common.unsaved')} tone="warn" />;
  return <DotChip label={t('projects.result.saved')} tone="good" />;
};
