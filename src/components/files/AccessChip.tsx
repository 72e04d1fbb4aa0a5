import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Access } from '@/actions/files/checks';
import { DotChip } from '@/components/layout/DotChip';

export const AccessChip = ({ state }: { state: Access }): ReactNode => {
  const { t } = useTranslation();
  return (
    <DotChip
      label={t(`files.access.${state}`)}
      tone={state === 'ok' ? 'good' : 'bad'}
    />
  );
};
