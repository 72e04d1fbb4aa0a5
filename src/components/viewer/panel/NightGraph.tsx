import type { ReactNode } from 'react';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';
import type { NightFrame } from '@/components/viewer/use-night-frames';
import { isDoubtful } from '@/components/viewer/use-night-frames';
import { isLight } from '@/fits/frame-info';
import { formatCounts, UNKNOWN } from '@/helpers/format';
import { colours } from '@/helpers/theme';

import type { Series } from './NightPlot';
import { NightPlot, PLOT_MARGINS } from './NightPlot';
import { PANEL_CARD, PanelButton } from './PanelButton';

interface NightGraphProps {
  frames: NightFrame[];
  inView: NightFrame;
  onGo: (index: number) => void;
}

const OF_LIGHTS: Series[] = [
  {
    name: 'radius',
    colour: colours['channel-blue'],
    valueOf: ({ figures }) => figures?.hfr,
    format: (radius) => radius.toFixed(2),
  },
  {
    name: 'stars',
    colour: colours.ink,
    valueOf: ({ figures }) => figures?.count,
    format: (count) => count.toFixed(0),
  },
  {
    name: 'sky',
    colour: colours.dim,
    valueOf: ({ figures }) => figures?.sky,
    format: formatCounts,
  },
];
/** The builder's frames have a level, and neither stars nor a sky. */
const OF_CALIBRATION: Series[] = [
  { ...OF_LIGHTS[2]!, name: 'level', valueOf: ({ level }) => level },
];

/** Star radius, star count and sky through the night, with the doubtful and the rejected marked. */
export const NightGraph = ({
  frames: all,
  inView,
  onGo,
}: NightGraphProps): ReactNode => {
  const { t } = useTranslation();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [frames, series] = useMemo(
    () =>
      all.some(({ level }) => level !== undefined)
        ? [all, OF_CALIBRATION]
        : [all.filter(({ info }) => isLight(info)), OF_LIGHTS],
    [all],
  );
  const waiting = frames.filter(({ isWaiting }) => isWaiting).length;
  const rejected = frames.filter(({ ticked }) => !ticked).length;
  const doubtful = frames.filter(isDoubtful);
  const next =
    doubtful.find(({ index }) => index > inView.index) ??
    doubtful.find(({ index }) => index < inView.index);
  const tally =
    waiting > 0
      ? t('viewer.night.measuring', {
          done: frames.length - waiting,
          total: frames.length,
        })
      : rejected > 0
        ? t('viewer.night.rejected', { rejected })
        : frames.length === 0
          ? t('viewer.night.noLights')
          : doubtful.length === 0 &&
            frames.some(({ verdict }) => verdict) &&
            t('viewer.night.allGood');

  return (
    <View className={`h-[132px] flex-row gap-1 ${PANEL_CARD}`}>
      <View
        className="pl-2"
        style={{
          paddingTop: PLOT_MARGINS.top,
          paddingBottom: PLOT_MARGINS.bottom,
        }}
      >
        {series.map(({ name, colour, valueOf, format }) => {
          const value = valueOf(inView) ?? null;
          return (
            <View key={name} className="min-w-12 flex-1 justify-center">
              <Words
                kind="caption"
                maxFontSizeMultiplier={1}
                style={{ color: colour, lineHeight: 14 }}
              >
                {t(`viewer.night.${name}`)}
              </Words>
              <Words
                kind="caption"
                maxFontSizeMultiplier={1}
                className="font-semibold"
                style={{ lineHeight: 14 }}
              >
                {value === null ? UNKNOWN : format(value)}
              </Words>
            </View>
          );
        })}
      </View>
      <View
        accessible
        role="img"
        aria-label={t('viewer.night.graph')}
        className="flex-1"
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
      >
        {size.width > 0 && frames.length > 0 && (
          <NightPlot {...{ frames, series, inView, size, onGo }} />
        )}
      </View>
      <View className="w-[72px] justify-end gap-2">
        {tally && (
          <Words
            kind="caption"
            tone="dim"
            maxFontSizeMultiplier={1.15}
            className="text-center"
          >
            {tally}
          </Words>
        )}
        <PanelButton
          fill="raised"
          label={t('viewer.night.nextDoubtful')}
          disabled={!next}
          onPress={() => onGo(next!.index)}
        />
      </View>
    </View>
  );
};
