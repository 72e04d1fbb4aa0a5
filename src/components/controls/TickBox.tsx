import type { ReactNode } from 'react';

import { GlyphButton } from './GlyphButton';

interface TickBoxProps {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  disabled?: boolean;
}

export const TickBox = ({
  ticked,
  onChange,
  ...button
}: TickBoxProps): ReactNode => (
  <GlyphButton
    role="checkbox"
    aria-checked={ticked}
    icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    tone={ticked ? 'good' : 'dim'}
    onPress={() => onChange(!ticked)}
    className="self-stretch"
    {...button}
  />
);
