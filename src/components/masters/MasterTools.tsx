import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removeMaster, renameMaster } from '@/actions/masters';
import { shareFile } from '@/actions/outputs';
import { goBack } from '@/components/BackButton';
import { GlyphButton } from '@/components/GlyphButton';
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
