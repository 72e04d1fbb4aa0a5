import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/controls/BackButton';
import { FileName } from '@/components/files/FileName';
import { Words } from '@/components/layout/Words';
import type { FrameInfo } from '@/fits/frame-info';
import {
  formatColour,
  formatExposure,
  formatNumber,
  formatShape,
  formatTemperature,
  UNKNOWN,
} from '@/helpers/format';

import { Fact } from './Fact';

interface TopBarProps {
  name: string;
  info?: FrameInfo;
  /** Controls, at the end of the bar. */
  children?: ReactNode;
}

const InfoStrip = ({ info }: { info: FrameInfo }): ReactNode => {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-x-3">
      <Fact value={formatShape(info)} />
      <Fact value={formatColour(t, info)} />
      <Fact
        label={info.exposureSec === null && t('viewer.info.exposure')}
        value={formatExposure(info.exposureSec)}
      />
      <Fact label={t('viewer.info.gain')} value={formatNumber(info.gain)} />
      <Fact
        label={info.ccdTempC === null && t('viewer.info.temperature')}
        value={formatTemperature(info.ccdTempC)}
      />
      <Fact label={t('viewer.info.filter')} value={info.filter ?? UNKNOWN} />
      <Fact label="BITPIX" value={String(info.bitpix)} />
    </View>
  );
};

export const TopBar = ({ name, info, children }: TopBarProps): ReactNode => {
  const { top, right, left } = useSafeAreaInsets();
  return (
    <View
      className="bg-card"
      style={{ paddingTop: top, paddingRight: right, paddingLeft: left }}
    >
      <View className="min-h-12 flex-row items-center gap-1 px-1.5">
        <BackButton />
        <View className="flex-1 pr-1">
          <View className="flex-row items-center gap-3">
            <View
              accessible
              role="heading"
              aria-label={name}
              className="min-w-0 shrink"
            >
              <FileName name={name} />
            </View>
            {!!info?.dateObs && (
              <Words
                kind="caption"
                tone="dim"
                numberOfLines={1}
                className="max-w-[60%] shrink-0"
              >
                {info.dateObs}
              </Words>
            )}
          </View>
          {info && <InfoStrip info={info} />}
        </View>
        {children}
      </View>
    </View>
  );
};
