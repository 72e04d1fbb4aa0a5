import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { useIsNarrow } from '@/components/layout/use-is-narrow';
import { Words } from '@/components/layout/Words';

const DESTINATIONS = [
  { route: 'index', name: 'library', icon: 'image-multiple' },
  { route: 'stacks', name: 'stacks', icon: 'layers-triple' },
  { route: 'masters', name: 'masters', icon: 'camera-iris' },
  { route: 'settings', name: 'settings', icon: 'cog' },
] as const;

/** In a narrow window it runs along the bottom, which leaves lists the whole width. */
export const Rail = ({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode => {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View
      className="bg-card"
      style={{
        paddingLeft: insets.left,
        paddingTop: isNarrow ? 0 : insets.top,
        paddingBottom: insets.bottom,
      }}
    >
      <View
        role="tablist"
        className={isNarrow ? 'flex-row' : 'w-20 flex-1 justify-center'}
      >
        {DESTINATIONS.map(({ route, name, icon }) => {
          const active = state.routes[state.index]?.name === route;
          const tone = active ? 'good' : 'dim';
          const label = t(`common.rail.${name}`);
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={active}
              label={label}
              onPress={() => navigation.navigate(route)}
              className={`items-center justify-center gap-0.5 ${isNarrow ? 'h-16 flex-1' : 'h-20 shrink'}`}
            >
              <View
                className={`rounded-full px-3 py-0.5 ${active ? 'bg-raised' : 'bg-card'}`}
              >
                <Glyph name={icon} size={28} tone={tone} />
              </View>
              <Words kind="caption" tone={tone} numberOfLines={1}>
                {label}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};
