import type { ReactNode } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { chooseBias, chooseBiasFile } from '@/actions/builder';
import { flatInfos } from '@/actions/builder-review';
import { listMasters } from '@/actions/project-setup';
import { ActionButton } from '@/components/ActionButton';
import { Dialog } from '@/components/Dialog';
import { FRAME_GLYPHS } from '@/components/frame-glyphs';
import { Glyph } from '@/components/Glyph';
import { RowCard } from '@/components/RowCard';
import { Words } from '@/components/Words';
import { joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { rankForFlats } from '@/imaging/matching/rank';
import { useBuilder } from '@/stores/builder.store';

export const BiasDialog = ({ onClose }: { onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { frames, biasId } = useBuilder.getState();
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
        {ranked.map(({ master, fit, reasons }) => (
          <RowCard
            key={master.id}
            title={master.name}
            detail={joinFacts([
              t(`common.type.${master.type}`),
              ...reasons.map(say),
            ])}
            picture={<Glyph name={FRAME_GLYPHS[master.type]} />}
            status={master.id === biasId && <Glyph name="check" tone="good" />}
            onPress={
              fit === 'other-size'
                ? undefined
                : closing(() => chooseBias(master.id))
            }
          />
        ))}
        {ranked.length === 0 && (
          <Words tone="dim">{t('masters.builder.noBiasYet')}</Words>
        )}
      </ScrollView>
      <View className="flex-row flex-wrap justify-end gap-2">
        <ActionButton
          label={t('masters.builder.none')}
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
