import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/controls/BackButton';
import { FileName } from '@/components/files/FileName';
import { Words } from '@/components/layout/Words';
import type { FrameInfo } from '@/fits/frame-info';
import {
  formatCaptured,
  formatColour,
  formatExposure,
  formatNumber,
  formatShape,
  formatTemperature,
  UNKNOWN,
} from '@/helpers/format';

interface TopBarProps {
  name: string;
  info?: FrameInfo;
  /** Controls, at the end of the bar. */
  children?: ReactNode;
}

/** What the header states, and nothing for what it does not. */
const InfoStrip = ({ info }: { info: FrameInfo }): ReactNode => {
  const { t } = useTranslation();
  const facts = [
    formatShape(info),
    formatColour(t, info),
    formatExposure(info.exposureSec),
    info.gain !== null &&
      t('common.setting.gain', { value: formatNumber(info.gain) }),
    formatTemperature(info.ccdTempC),
    info.filter,
    `BITPIX ${info.bitpix}`,
  ].filter((fact) => fact && fact !== UNKNOWN);
  return (
    <View className="flex-row flex-wrap gap-x-2.5">
      {facts.map((fact, n) => (
        <Words key={n} kind="caption" tone="dim">
          {fact}
        </Words>
      ))}
    </View>
  );
};

export const TopBar = ({ name, info, children }: TopBarProps): ReactNode => {
  const { top, right, left } = useSafeAreaInsets();
  return (
    <View
      className="bg-black/70"
      style={{ paddingTop: top, paddingRight: right, paddingLeft: left }}
    >
      <View className="min-h-11 flex-row items-center px-1">
        <BackButton />
        <View className="flex-1 p-1 sm:py-0">
          <View className="sm:flex-row sm:items-center sm:gap-2.5">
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
                className="shrink-0 sm:max-w-[60%]"
              >
                {formatCaptured(info.dateObs)}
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
