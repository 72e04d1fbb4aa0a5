import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DotChip } from '@/components/DotChip';
import { Fact } from '@/components/viewer/Fact';
import { formatLevel, formatPercent } from '@/helpers/format';
import type { Distribution } from '@/imaging/preview/distribution';
import { medianOf } from '@/imaging/preview/distribution';
import type { Clipping } from '@/imaging/preview/full-pass';

interface FiguresProps {
  channels: Distribution[];
  /** Null until every pixel has been read. */
  clipping: Clipping | null;
}

/** Hot pixels and the cores of bright stars stay below this share. */
const MUCH_CLIPPED = 0.001;
const LEAST_SHOWN = 0.00001;

const formatShare = (share: number): string =>
  share > 0 && share < LEAST_SHOWN
    ? `<${formatPercent(LEAST_SHOWN, 3)}`
    : formatPercent(share, share < 0.01 ? 3 : 1);

export const Figures = ({ channels, clipping }: FiguresProps): ReactNode => {
  const { t } = useTranslation();
  const medians = channels.map((channel) => formatLevel(medianOf(channel)));
  return (
    <View className="flex-row flex-wrap gap-x-4 px-1 py-1">
      <Fact
        label={t(medians.length > 1 ? 'viewer.medians' : 'viewer.median')}
        value={medians.join(' / ')}
      />
      {clipping ? (
        (['low', 'high'] as const).map((end) => (
          <DotChip
            key={end}
            label={t(`viewer.clipped.${end}`, {
              share: formatShare(clipping[end]),
            })}
            tone={clipping[end] > MUCH_CLIPPED ? 'warn' : 'good'}
          />
        ))
      ) : (
        <DotChip label={t('viewer.clipped.counting')} tone="dim" />
      )}
    </View>
  );
};
