import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { GlyphName } from './Glyph';
import { Glyph } from './Glyph';
import { Words } from './Words';

interface EmptyStateProps {
  icon: GlyphName;
  message: string;
  note?: string;
  children?: ReactNode;
}

export const EmptyState = ({
  icon,
  message,
  note,
  children,
}: EmptyStateProps): ReactNode => (
  <ScrollView
    className="flex-1"
    contentContainerClassName="grow items-center justify-center gap-3 p-2"
  >
    <Glyph name={icon} size={48} tone="dim" />
    <Words kind="heading" className="text-center">
      {message}
    </Words>
    {children}
    {!!note && (
      <Words kind="caption" tone="dim" className="max-w-md text-center">
        {note}
      </Words>
    )}
  </ScrollView>
);
