import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { shareFile } from '@/actions/files/outputs';
import { renameMaster } from '@/actions/masters/masters';
import { removeMaster } from '@/actions/masters/remove';
import { goBack } from '@/components/controls/BackButton';
import { GlyphButton } from '@/components/controls/GlyphButton';
import type { MasterRecord } from '@/stores/masters.store';

interface MasterToolsProps {
  master: MasterRecord;
  inReach: boolean;
  attempt(work: () => Promise<unknown>): Promise<void>;
}

export const MasterTools = ({
  master,
  inReach,
  attempt,
}: MasterToolsProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <>
      <GlyphButton
        icon="pencil-outline"
        label={t('common.rename')}
        onPress={() => renameMaster(master)}
      />
      <GlyphButton
        icon="share-variant"
        label={t('common.share')}
        disabled={!inReach}
        onPress={() => attempt(() => shareFile(master.fileRefId))}
      />
      <GlyphButton
        icon="trash-can-outline"
        label={t('common.remove')}
        onPress={async () => (await removeMaster(master)) && goBack()}
      />
    </>
  );
};
