import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';

import type { Tone } from '@/helpers/theme';
import { colours } from '@/helpers/theme';

export type GlyphName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
  name: GlyphName;
  size?: number;
  tone?: Tone;
}

/** Decoration: the control or text beside it carries the name. */
export const Glyph = ({
  name,
  size = 22,
  tone = 'ink',
}: GlyphProps): ReactNode => (
  <MaterialCommunityIcons
    aria-hidden
    name={name}
    size={size}
    color={colours[tone]}
  />
);
