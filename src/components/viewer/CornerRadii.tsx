import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';
import { UNKNOWN } from '@/helpers/format';
import type { ZoneRadii } from '@/imaging/stars/zone-radii';
import { isSoftZone } from '@/imaging/stars/zone-radii';

/** Over the nine panes of Corners. `zones` lie as they do on the screen. */
export const CornerRadii = ({ zones }: { zones: ZoneRadii }): ReactNode => {
  const { t } = useTranslation();
  return (
    <View
      role="group"
      aria-label={t('viewer.cornerRadii')}
      pointerEvents="none"
      className="absolute inset-0"
    >
      {zones.map((radii, row) => (
        <View key={row} className="flex-1 flex-row">
          {radii.map((radius, column) => {
            const isSoft = isSoftZone(radius, zones);
            return (
              <View key={column} className="flex-1 items-start justify-end p-1">
                <Words
                  kind="strong"
                  tone={isSoft ? 'warn' : radius ? 'ink' : 'dim'}
                  className="overflow-hidden rounded-md bg-black/70 px-1.5"
                >
                  {(radius?.toFixed(2) ?? UNKNOWN) + (isSoft ? ' ▲' : '')}
                </Words>
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
};
