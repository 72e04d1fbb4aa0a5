import type { ReactNode } from 'react';

import type { GlyphName } from '@/components/layout/Glyph';
import { Glyph } from '@/components/layout/Glyph';
import { Words } from '@/components/layout/Words';
import type { Fill } from '@/helpers/theme';
import { FILL_CLASS } from '@/helpers/theme';

import type { TappableProps } from './Tappable';
import { Tappable } from './Tappable';

interface ActionButtonProps extends TappableProps {
  icon?: GlyphName;
  fill?: Fill;
}

export const ActionButton = ({
  icon,
  fill = 'raised',
  className = '',
  ...tappable
}: ActionButtonProps): ReactNode => (
  <Tappable
    className={`flex-row items-center justify-center gap-2 rounded-lg px-3 ${FILL_CLASS[fill]} ${className}`}
    {...tappable}
  >
    {icon && <Glyph name={icon} size={20} />}
    <Words kind="strong" className="shrink">
      {tappable.label}
    </Words>
  </Tappable>
);
