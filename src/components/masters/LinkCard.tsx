import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tappable } from '@/components/controls/Tappable';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

interface LinkCardProps {
  title: string;
  links: { id: string; name: string }[];
  onOpen: (id: string) => void;
}

/** Other masters, or projects, each a tap away. With none there is no card. */
export const LinkCard = ({ title, links, onOpen }: LinkCardProps): ReactNode =>
  links.length > 0 && (
    <View className="rounded-xl border border-outline pl-3 pr-1.5 pt-2.5">
      <Words tone="dim">{title}</Words>
      {links.map(({ id, name }) => (
        <Tappable
          key={id}
          label={name}
          accessibilityHint={title}
          onPress={() => onOpen(id)}
          className="flex-row items-center gap-1.5 py-1.5"
        >
          <Words kind="strong" className="flex-1">
            {name}
          </Words>
          <Glyph name="chevron-right" tone="dim" />
        </Tappable>
      ))}
    </View>
  );
