import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { FRAME_GLYPHS } from '@/components/files/frame-glyphs';
import { Dialog } from '@/components/layout/Dialog';
import { Glyph } from '@/components/layout/Glyph';
import { RowCard } from '@/components/layout/RowCard';
import { shootingFacts } from '@/components/masters/master-facts';
import { formatSize, joinFacts } from '@/helpers/format';
import { lacksFilter } from '@/imaging/masters/sorting/frame-sets';
import { folderLabel } from '@/imaging/masters/sorting/set-titles';
import type { SetOffer } from '@/stores/master-builder.store';

export const SetsDialog = ({ sets, answer }: SetOffer): ReactNode => {
  const { t } = useTranslation();
  const all = sets.flat();
  return (
    <Dialog
      title={t('masters.builder.sets.title', { count: sets.length })}
      onClose={() => answer(null)}
    >
      <ScrollView className="grow-0">
        {sets.map((set) => {
          const { id, info, folder } = set[0]!;
          const { imageType: type, offset, binning, dateObs } = info;
          return (
            <RowCard
              key={id}
              title={joinFacts([
                type
                  ? t(`common.type.${type}`)
                  : t('masters.builder.sets.untyped'),
                t('masters.frames', { count: set.length }),
              ])}
              detail={joinFacts([
                !type && info.target,
                (!type || lacksFilter(info)) && folderLabel(folder),
                shootingFacts(t, info, type),
                offset !== null &&
                  t('common.setting.offset', { value: offset }),
                formatSize(info),
                binning !== null &&
                  binning > 1 &&
                  t('common.setting.binning', { value: binning }),
                dateObs && dateObs.slice(0, 10),
              ])}
              picture={
                <Glyph
                  name={type ? FRAME_GLYPHS[type] : 'help'}
                  tone={type === 'light' ? 'dim' : 'ink'}
                />
              }
              end={<Glyph name="chevron-right" tone="dim" />}
              onPress={() => answer(set)}
            />
          );
        })}
        <ActionButton
          label={t('masters.builder.sets.takeAll', { count: all.length })}
          onPress={() => answer(all)}
        />
      </ScrollView>
    </Dialog>
  );
};
