import type { ReactNode } from 'react';

import type { TappableProps } from '@/components/controls/Tappable';
import { Tappable } from '@/components/controls/Tappable';
import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { Tone } from '@/helpers/theme';

interface ToolButtonProps extends TappableProps {
  icon: GlyphName;
  /** Shown where the window has room for it. */
  text?: string;
  tone?: Tone;
  /** It stands out, and keeps its text in any window. */
  isKey?: boolean;
}

/** A button on a title's line, which has to leave the title its room. */
export const ToolButton = ({
  icon,
  text,
  tone = 'dim',
  isKey = false,
  ...tappable
}: ToolButtonProps): ReactNode => (
  <Tappable
    className={`flex-row items-center justify-center gap-1.5 rounded-lg px-2.5 ${isKey ? 'bg-raised' : 'bg-transparent'}`}
    {...tappable}
  >
    <Glyph
      name={icon}
      size={20}
      tone={isKey && tone === 'dim' ? 'ink' : tone}
    />
    <Words
      kind="strong"
      tone={isKey ? 'ink' : tone}
      className={isKey ? 'flex' : 'hidden md:flex'}
    >
      {text ?? tappable.label}
    </Words>
  </Tappable>
);
