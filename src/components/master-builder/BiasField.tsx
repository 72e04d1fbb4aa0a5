import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Tappable } from '@/components/controls/Tappable';
import { FileName } from '@/components/files/FileName';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import { useBusy } from '@/stores/jobs.store';
import { BUILDER, useBuilder } from '@/stores/master-builder.store';
import { masterRecords } from '@/stores/masters.store';

import { usePlannedBias } from './use-open-set';

/** Heads a list of flats, which leaves the side panel room for the method and κ. */
export const BiasField = ({ onPress }: { onPress: () => void }): ReactNode => {
  const { t } = useTranslation();
  const biasId = useBuilder((state) => state.biasId);
  const planned = usePlannedBias();
  const chosen = masterRecords.use(({ byId }) => byId[biasId ?? '']?.name);
  const name = planned ?? chosen ?? t('common.none');
  return (
    <Tappable
      label={`${t('masters.builder.bias')}: ${name}`}
      disabled={useBusy(BUILDER)}
      onPress={onPress}
      className="mb-1.5 h-12 flex-row items-center gap-3 rounded-lg border border-raised bg-black pl-3 pr-2"
    >
      <Words tone="dim">{t('masters.builder.bias')}</Words>
      <FileName name={name} className="flex-1" />
      <Glyph name="chevron-down" tone="dim" />
    </Tappable>
  );
};
