import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showMaster } from '@/actions/masters/masters';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { useFileCheck } from '@/components/files/use-file-check';
import { RowCard } from '@/components/layout/RowCard';
import { Words } from '@/components/layout/Words';
import { formatSize, joinFacts } from '@/helpers/format';
import { useFileRecord } from '@/stores/files.store';
import type { MasterRecord } from '@/stores/masters.store';

import { dayOf, shootingFacts } from './master-facts';
import { MasterChip } from './MasterChip';

export const MasterRow = ({ master }: { master: MasterRecord }): ReactNode => {
  const { t } = useTranslation();
  const { id, name, type, sourceCount: count } = master;
  const file = useFileRecord(master.fileRefId);
  useFileCheck(master.fileRefId);
  return (
    <RowCard
      title={name}
      detail={joinFacts([
        t(`common.type.${type}`),
        count !== null && t('masters.frames', { count }),
        file ? formatSize(file.info) : null,
        file ? shootingFacts(t, file.info, type) : null,
      ])}
      picture={<FrameThumbnail fileId={master.fileRefId} />}
      status={
        <View className="items-end">
          <MasterChip file={file} />
          {file && (
            <Words kind="caption" tone="dim">
              {dayOf(master, file.info)}
            </Words>
          )}
        </View>
      }
      onPress={() => showMaster(id)}
    />
  );
};
