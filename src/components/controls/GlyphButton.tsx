import type { ReactNode } from 'react';

import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import type { Tone } from '@/helpers/theme';

import type { TappableProps } from './Tappable';
import { Tappable } from './Tappable';

interface GlyphButtonProps extends TappableProps {
  icon: GlyphName;
  tone?: Tone;
}

export const GlyphButton = ({
  icon,
  tone,
  className = '',
  ...tappable
}: GlyphButtonProps): ReactNode => (
  <Tappable
    className={`items-center justify-center rounded-lg ${className}`}
    {...tappable}
  >
    <Glyph name={icon} size={24} tone={tone} />
  </Tappable>
);
