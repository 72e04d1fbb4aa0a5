import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FileRecord } from '@/stores/files.store';

import { DotChip } from './DotChip';

export const AccessChip = ({
  state,
}: {
  state: FileRecord['accessState'];
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <DotChip
      label={t(`files.access.${state}`)}
      tone={state === 'ok' ? 'good' : 'bad'}
    />
  );
};
