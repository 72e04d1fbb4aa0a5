import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { leaveBiasToPlan } from '@/actions/build-all/open-set';
import { chooseBias, chooseBiasFile } from '@/actions/master-builder/draft';
import { flatInfos } from '@/actions/master-builder/review';
import { ActionButton } from '@/components/controls/ActionButton';
import { Dialog } from '@/components/layout/Dialog';
import { Words } from '@/components/layout/Words';
import { RankedMasterRow } from '@/components/masters/RankedMasterRow';
import { rankForFlats } from '@/imaging/matching/rank';
import { useBuilder } from '@/stores/master-builder.store';
import { listMasters } from '@/stores/masters.store';

export const BiasDialog = ({ onClose }: { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const { frames, biasId, biasByUser, setKey } = useBuilder.getState();
  const [ranked] = useState(() =>
    rankForFlats(listMasters(), flatInfos(frames)),
  );
  const closing = (choose: () => Promise<void>) => (): Promise<void> => {
    onClose();
    return choose();
  };

  return (
    <Dialog title={t('masters.builder.bias')} onClose={onClose}>
      <ScrollView className="grow-0">
        {ranked.map((match) => (
          <RankedMasterRow
            key={match.master.id}
            match={match}
            judged={frames.length > 0}
            chosen={match.master.id === biasId}
            onPress={closing(() => chooseBias(match.master.id))}
          />
        ))}
        {ranked.length === 0 && (
          <Words tone="dim">{t('masters.builder.noBiasYet')}</Words>
        )}
      </ScrollView>
      <View className="flex-row flex-wrap justify-end gap-2">
        {setKey && biasByUser && (
          <ActionButton
            label={t('masters.night.asPlanned')}
            onPress={closing(() => leaveBiasToPlan(setKey))}
          />
        )}
        <ActionButton
          label={t('common.none')}
          onPress={closing(() => chooseBias(null))}
        />
        <ActionButton
          icon="file-import-outline"
          label={t('masters.choose')}
          onPress={closing(chooseBiasFile)}
        />
      </View>
    </Dialog>
  );
};
