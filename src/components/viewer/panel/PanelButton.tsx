import type { ReactNode } from 'react';

import type { TappableProps } from '@/components/controls/Tappable';
import { Tappable } from '@/components/controls/Tappable';
import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { Fill } from '@/helpers/theme';
import { FILL_CLASS } from '@/helpers/theme';

interface PanelButtonProps extends TappableProps {
  /** What it shows, if not its label. A switch names the state that it is in. */
  words?: string;
  icon?: GlyphName;
  fill?: Fill;
}

export const PanelButton = ({
  words,
  icon,
  fill = 'raised',
  ...tappable
}: PanelButtonProps): ReactNode => (
  <Tappable
    className={`grow items-center justify-center rounded-lg px-0.5 ${FILL_CLASS[fill]}`}
    {...tappable}
  >
    {icon && <Glyph name={icon} size={16} tone="dim" />}
    <Words kind="caption" className="text-center font-medium">
      {words ?? tappable.label}
    </Words>
  </Tappable>
);
