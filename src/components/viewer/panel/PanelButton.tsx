import type { ReactNode } from 'react';

import type { TappableProps } from '@/components/controls/Tappable';
import { Tappable } from '@/components/controls/Tappable';
import { Words } from '@/components/layout/Words';

interface PanelButtonProps extends TappableProps {
  /** What it shows, if not its label. */
  words?: string;
  fill?: keyof typeof FILLS;
}

const FILLS = { go: 'bg-go', raised: 'bg-raised', none: 'bg-transparent' };

/** The translucent card over the bottom of the picture. */
export const PANEL_CARD = 'rounded-2xl bg-card/80 p-1';

export const PanelButton = ({
  words,
  fill = 'none',
  className = '',
  ...tappable
}: PanelButtonProps): ReactNode => (
  <Tappable
    className={`items-center justify-center rounded-xl px-1 ${FILLS[fill]} ${className}`}
    {...tappable}
  >
    <Words
      kind="caption"
      tone={fill === 'none' ? 'dim' : 'ink'}
      maxFontSizeMultiplier={1.15}
      className="text-center font-medium"
    >
      {words ?? tappable.label}
    </Words>
  </Tappable>
);
