import type { ReactNode } from 'react';

import type { TappableProps } from '@/components/controls/Tappable';
import { Tappable } from '@/components/controls/Tappable';
import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';

interface PadButtonProps extends TappableProps {
  icon: GlyphName;
  /** Makes it a switch. */
  isOn?: boolean;
  fill?: 'go' | 'raised';
}

export const PAD_KEY = 'items-center justify-center rounded-xl border';
export const PAD_FILL = {
  go: 'border-go bg-go',
  raised: 'border-outline/60 bg-card/85',
};

/** An icon over its name, two to a row of the Viewer's pad. */
export const PadButton = ({
  icon,
  isOn,
  fill = 'raised',
  ...tappable
}: PadButtonProps): ReactNode => (
  <Tappable
    {...(isOn !== undefined && { role: 'switch', 'aria-checked': isOn })}
    className={`grow basis-14 py-1 ${PAD_KEY} ${PAD_FILL[isOn ? 'go' : fill]}`}
    {...tappable}
  >
    <Glyph name={icon} size={22} />
    <Words kind="caption" maxFontSizeMultiplier={1.15} className="font-medium">
      {tappable.label}
    </Words>
  </Tappable>
);
