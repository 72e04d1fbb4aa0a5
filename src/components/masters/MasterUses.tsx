import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showProject } from '@/actions/project/project';
import { projectsUsingMaster } from '@/actions/project/slots';
import type { ListedMaster } from '@/stores/masters.store';
import { projectRecords } from '@/stores/project.store';

import { LinkCard } from './LinkCard';

interface MasterUsesProps {
  id: string;
  masters: ListedMaster[];
}

export const MasterUses = ({ id, masters }: MasterUsesProps): ReactNode => {
  const { t } = useTranslation();
  const projects = projectRecords.use(({ byId }) => byId);
  const users = useMemo(
    () => projectsUsingMaster(id),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- It reads both stores itself.
    [id, masters, projects],
  );
  return (
    <LinkCard
      title={t('masters.detail.usedBy')}
      links={users}
      onOpen={showProject}
    />
  );
};
