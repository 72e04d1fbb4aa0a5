import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListedSet } from '@/actions/build-all/sets';
import { FrameThumbnail } from '@/components/files/FrameThumbnail';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { StateChip } from '@/components/layout/StateChip';
import { Words } from '@/components/layout/Words';
import { joinFacts } from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { FEWEST_FRAMES } from '@/imaging/masters/limits';

/** Stands for the sets of one type that are too small for a master, such as a ladder of exposures. */
export const SmallSetsCard = ({
  sets,
  onUnfold,
}: {
  sets: ListedSet[];
  onUnfold: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { type, files } = sets[0]!.planned;
  const reason = t('masters.night.smallSets.reason', { fewest: FEWEST_FRAMES });
  return (
    <RowCard
      className="grow"
      wraps
      title={joinFacts([
        t(`common.type.${type}`),
        t('masters.night.smallSets.title', { n: sets.length }),
      ])}
      detail={reason}
      before={
        <View className="w-11 items-center">
          <Glyph name="chevron-right" tone="dim" />
        </View>
      }
      picture={<FrameThumbnail fileId={files[0]!.record.id} size={40} />}
      chip={<StateChip label={t('masters.night.tooFew')} tone="warn" />}
      onPress={onUnfold}
    >
      <Words kind="caption" tone="dim" numberOfLines={1}>
        {joinFacts(sets.map(({ planned }) => planned.title.map(say).join(' ')))}
      </Words>
    </RowCard>
  );
};
