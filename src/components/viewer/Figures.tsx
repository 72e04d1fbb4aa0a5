import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useFigures } from '@/actions/figures/measuring';
import { DotChip } from '@/components/layout/DotChip';
import { Words } from '@/components/layout/Words';
import {
  formatLevel,
  formatNumber,
  formatPercent,
  formatRadius,
} from '@/helpers/format';
import { usePhrase } from '@/i18n/use-phrase';
import { medianOf } from '@/imaging/preview/distribution';
import type { LightFigures } from '@/imaging/stars/figures';
import type { Tick } from '@/stores/frame-list.store';

import type { Preview } from './canvas/preview-cache';

interface FiguresProps {
  preview: Preview;
  fileId: string;
  verdict: Tick['verdict'];
}

/** Hot pixels and the cores of bright stars stay below this share. */
const MUCH_CLIPPED = 0.001;
const LEAST_SHOWN = 0.00001;
const NOT_YET = '…';

const STAR_FIGURES = {
  radius: ({ hfr }: LightFigures) => formatRadius(hfr),
  stars: ({ count }: LightFigures) => String(count),
  elongation: ({ elongation }: LightFigures) => formatNumber(elongation),
  noise: ({ noise }: LightFigures) => formatLevel(noise ?? NaN),
};

const formatShare = (share: number): string =>
  share > 0 && share < LEAST_SHOWN
    ? `<${formatPercent(LEAST_SHOWN, 3)}`
    : formatPercent(share, share < 0.01 ? 3 : 1);

const Figure = ({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactNode => (
  <View
    accessible
    aria-label={`${label} ${value}`}
    className="flex-row flex-wrap justify-between gap-x-2"
  >
    <Words kind="caption" tone="dim">
      {label}
    </Words>
    <Words kind="caption" className="grow text-right font-medium">
      {value}
    </Words>
  </View>
);

/** What has been measured of the frame in view. The verdict comes last, so that no figure moves between frames. */
export const Figures = ({
  preview: { channels, isSampled, range, clipping },
  fileId,
  verdict,
}: FiguresProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const figures = useFigures(fileId);
  const medians = channels.map((channel) => formatLevel(medianOf(channel)));
  return (
    <ScrollView
      role="group"
      aria-label={t('viewer.figures.title')}
      className="shrink grow-0 rounded-xl bg-card/90"
      contentContainerClassName="px-2.5 py-1.5"
    >
      {figures !== null &&
        (Object.keys(STAR_FIGURES) as (keyof typeof STAR_FIGURES)[]).map(
          (name) => (
            <Figure
              key={name}
              label={t(`viewer.figures.${name}`)}
              value={figures ? STAR_FIGURES[name](figures) : NOT_YET}
            />
          ),
        )}
      <Figure
        label={t(`viewer.figures.${medians.length > 1 ? 'medians' : 'median'}`)}
        value={(isSampled ? '≈ ' : '') + medians.join(' / ')}
      />
      <Figure
        label={t('viewer.figures.range')}
        value={
          clipping
            ? [range.min, range.max].map(formatLevel).join(' / ')
            : NOT_YET
        }
      />
      <View className="min-h-8">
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
          <Words kind="caption" tone="dim">
            {t('viewer.clipped.counting')}
          </Words>
        )}
      </View>
      {verdict && (
        <View className="mt-1 border-t border-outline pt-1">
          <DotChip label={say(verdict.label)} tone={verdict.tone} />
          {verdict.reason && verdict.tone !== 'good' && (
            <Words kind="caption" tone={verdict.tone}>
              {say(verdict.reason)}
            </Words>
          )}
        </View>
      )}
    </ScrollView>
  );
};
