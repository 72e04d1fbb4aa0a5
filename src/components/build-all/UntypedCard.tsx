import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { askTypeOf } from '@/actions/build-all/folder';
import { FRAME_GLYPHS } from '@/components/files/frame-glyphs';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { StateChip } from '@/components/layout/StateChip';
import { shootingFacts } from '@/components/masters/master-facts';
import { joinFacts } from '@/helpers/format';
import type { PlanFile } from '@/stores/build-all.store';
import { usePlan } from '@/stores/build-all.store';

import { couldMakeMaster } from './set-words';

/** Frames that join the plan once the user says what they are. Called lights, they stay here, so that it can be taken back. */
export const UntypedCard = ({ files }: { files: PlanFile[] }): ReactNode => {
  const { t } = useTranslation();
  const running = usePlan(({ run }) => run !== null);
  const { record, info, folder, retyped } = files[0]!;
  const isLight = retyped?.type === 'light';
  const state = t(isLight ? 'common.type.light' : 'masters.night.chooseType');
  return (
    <RowCard
      className="grow"
      title={info.target ?? folder?.split('/').pop() ?? record.displayName}
      detail={joinFacts([
        t('masters.frames', { count: files.length }),
        shootingFacts(t, info, null),
      ])}
      before={
        <View className="w-11 items-center">
          <Glyph name={isLight ? FRAME_GLYPHS.light : 'help'} tone="dim" />
        </View>
      }
      picture={<FrameThumbnail fileId={record.id} size={40} />}
      chip={
        <StateChip
          label={state}
          tone={!isLight && couldMakeMaster(files) ? 'warn' : 'dim'}
        />
      }
      spoken={[state]}
      onPress={running ? undefined : () => askTypeOf(files)}
    />
  );
};
