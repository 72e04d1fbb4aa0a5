import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { askTypeOf } from '@/actions/build-all/folder';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { DotChip } from '@/components/layout/DotChip';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { shootingFacts } from '@/components/masters/master-facts';
import { joinFacts } from '@/helpers/format';
import type { PlanFile } from '@/stores/build-all.store';
import { usePlan } from '@/stores/build-all.store';

/** Frames that join the plan once the user says what they are. */
export const UntypedCard = ({ files }: { files: PlanFile[] }): ReactNode => {
  const { t } = useTranslation();
  const running = usePlan(({ run }) => run !== null);
  const { record, info, folder } = files[0]!;
  return (
    <RowCard
      className="grow"
      title={folder?.split('/').pop() ?? record.displayName}
      detail={joinFacts([
        t('masters.frames', { count: files.length }),
        shootingFacts(t, info, null),
      ])}
      before={
        <View className="w-11 items-center">
          <Glyph name="help" tone="dim" />
        </View>
      }
      picture={<FrameThumbnail fileId={record.id} size={40} />}
      chip={<DotChip label={t('masters.night.chooseType')} tone="warn" />}
      spoken={[t('masters.night.chooseType')]}
      onPress={running ? undefined : () => askTypeOf(files)}
    />
  );
};
