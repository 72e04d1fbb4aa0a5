import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GlyphName } from './Glyph';
import { Glyph } from './Glyph';
import { Words } from './Words';

interface SummaryCardProps {
  title?: string;
  icon?: GlyphName;
  figures?: { label: string; value: string }[];
  children?: ReactNode;
}

export const SummaryCard = ({
  title,
  icon,
  figures = [],
  children,
}: SummaryCardProps): ReactNode => (
  <View className="gap-1.5 rounded-xl border border-outline p-3">
    {!!title && (
      <View className="flex-row items-center gap-2">
        {icon && <Glyph name={icon} size={20} />}
        <Words kind="heading" className="shrink">
          {title}
        </Words>
      </View>
    )}
    {figures.map(({ label, value }) => (
      <View key={label} className="flex-row justify-between gap-3">
        <Words tone="dim" className="max-w-[75%]">
          {label}
        </Words>
        <Words kind="strong" className="flex-1 text-right">
          {value}
        </Words>
      </View>
    ))}
    {children}
  </View>
);
