import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { accessOf } from '@/actions/files/checks';
import { isUnsaved } from '@/actions/files/outputs';
import { AccessChip } from '@/components/files/AccessChip';
import { DotChip } from '@/components/layout/DotChip';
import type { FileRecord } from '@/stores/files.store';

export const MasterChip = ({ file }: { file?: FileRecord }): ReactNode => {
  const { t } = useTranslation();
  const access = accessOf(file);
  if (access === 'cleared')
    return <DotChip label={t('masters.lost')} tone="bad" />;
  return file && access === 'ok' && isUnsaved(file) ? (
    <DotChip label={t('common.unsaved')} tone="warn" />
  ) : (
    <AccessChip state={access} />
  );
};
