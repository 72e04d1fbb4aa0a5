import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';
import {
  formatCounts,
  formatNumber,
  formatPercent,
  UNKNOWN,
} from '@/helpers/format';
import type { Tone } from '@/helpers/theme';
import { usePhrase } from '@/i18n/use-phrase';
import { medianOf } from '@/imaging/preview/distribution';
import type { LightFigures } from '@/imaging/stars/figures';
import type { Side } from '@/imaging/stars/zone-radii';
import type { Tick } from '@/stores/frame-list.store';

import type { Preview } from './canvas/preview-cache';

interface FiguresProps {
  preview: Preview;
  /** Undefined while a light is measured, and null for any other frame. */
  figures: LightFigures | null | undefined;
  verdict: Tick['verdict'];
  softSide: Side | null;
}

/** Hot pixels and the cores of bright stars stay below this share. */
const MUCH_CLIPPED = 0.001;
const LEAST_SHARE = 0.00001;
/** So many of the brightest pixels can be equal by chance, and the darkest lie closer together still. */
const CHANCE_PIXELS = { high: 2, low: 20 };
const NOT_YET = '…';
const LINE = 'w-28';

const formatShare = (share: number): string =>
  share < LEAST_SHARE
    ? `<${formatPercent(LEAST_SHARE, 3)}`
    : formatPercent(share, share < MUCH_CLIPPED ? 3 : 1);

/** Each channel's median, and the frame's range once it is known. */
export const usePixelFacts = ({
  channels,
  isSampled,
  range,
  clipping,
}: Preview): string[] => {
  const { t } = useTranslation();
  const medians = channels.map((channel) => formatCounts(medianOf(channel)));
  return [
    t('viewer.figures.medians', {
      levels: (isSampled ? '≈ ' : '') + medians.join(' / '),
    }),
    ...(['min', 'max'] as const).map((end) =>
      t(`viewer.figures.${end}`, {
        level: clipping ? formatCounts(range[end]) : NOT_YET,
      }),
    ),
  ];
};

const Headline = ({
  label,
  value,
  unit,
}: Record<'label' | 'value' | 'unit', string>): ReactNode => (
  <View accessible aria-label={`${label} ${value} ${unit}`.trim()}>
    <Words kind="caption" tone="dim">
      {label}
    </Words>
    <View className="flex-row items-baseline gap-1">
      <Words
        kind="figure"
        maxFontSizeMultiplier={1}
        style={value.length > 4 && { fontSize: 150 / value.length }}
      >
        {value}
      </Words>
      <Words kind="caption" tone="dim">
        {unit}
      </Words>
    </View>
  </View>
);

const starFacts = (
  t: TFunction,
  { count, elongation, sky, noise }: LightFigures,
): string[] => [
  t('viewer.figures.stars', { count }),
  ...(elongation === null
    ? []
    : [t('viewer.figures.elongation', { ratio: formatNumber(elongation) })]),
  t('viewer.figures.sky', { level: formatCounts(sky ?? NaN) }),
  t('viewer.figures.noise', { level: formatCounts(noise ?? NaN) }),
];

/** What has been measured of the frame in view, the most telling first. */
export const Figures = ({
  preview,
  figures,
  verdict,
  softSide,
}: FiguresProps): ReactNode => {
  const { t } = useTranslation();
  const say = usePhrase();
  const { frame, channels, clipping } = preview;
  // A mono frame's median is its headline.
  const pixelFacts = usePixelFacts(preview).slice(channels.length > 1 ? 0 : 1);
  const facts = figures
    ? starFacts(t, figures)
    : figures === null
      ? pixelFacts
      : [];
  const pixels = frame.info.width * frame.info.height;
  const clipped = (isMuch: boolean): string[] =>
    (['high', 'low'] as const).flatMap((end) => {
      const share = clipping?.[end] ?? 0;
      return Math.round(share * pixels) > CHANCE_PIXELS[end] &&
        share > MUCH_CLIPPED === isMuch
        ? t(`viewer.clipped.${end}`, { share: formatShare(share) })
        : [];
    });
  // One side out of focus is not Good, however like the rest of its night the frame is.
  const shown: Tick['verdict'] =
    softSide && (verdict?.tone ?? 'good') === 'good'
      ? { label: { key: `viewer.soft.${softSide}` }, tone: 'warn' }
      : verdict;
  const lines = (tone: Tone, texts: string[]): ReactNode =>
    texts.map((text, n) => (
      <Words key={n} kind="caption" tone={tone} className={LINE}>
        {text}
      </Words>
    ));

  return (
    <View pointerEvents="none" className="flex-1">
      <View
        role="group"
        aria-label={t('viewer.figures.title')}
        // Lines with no room wrap into a second column, out of sight, so that none is cut through.
        className="max-h-full flex-wrap gap-x-4 overflow-hidden rounded-xl bg-black/70 px-1.5 py-1"
      >
        <View className={`${LINE} pb-1`}>
          {figures === null ? (
            <Headline
              label={t('viewer.figures.median')}
              value={formatCounts(medianOf(channels[channels.length >> 1]!))}
              unit=""
            />
          ) : (
            <Headline
              label={t('viewer.figures.radius')}
              value={figures ? (figures.hfr?.toFixed(2) ?? UNKNOWN) : NOT_YET}
              unit={figures?.hfr ? 'px' : ''}
            />
          )}
          {shown && (
            <Words
              kind="verdict"
              tone={shown.tone}
              maxFontSizeMultiplier={1.15}
            >
              {say(shown.label)}
            </Words>
          )}
          {shown?.reason &&
            shown.tone !== 'good' &&
            lines(shown.tone, [say(shown.reason)])}
        </View>
        {lines('warn', clipped(true))}
        {lines('dim', [...facts, ...clipped(false)])}
      </View>
    </View>
  );
};
