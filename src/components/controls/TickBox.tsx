import type { ReactNode } from 'react';

import { GlyphButton } from './GlyphButton';

interface TickBoxProps {
  label: string;
  ticked: boolean;
  onChange: (ticked: boolean) => void;
  disabled?: boolean;
  /** Grey, for a list in which ticked is the normal state. */
  quiet?: boolean;
}

export const TickBox = ({
  ticked,
  onChange,
  quiet,
  ...button
}: TickBoxProps): ReactNode => (
  <GlyphButton
    role="checkbox"
    aria-checked={ticked}
    icon={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
    tone={ticked && !quiet ? 'good' : 'dim'}
    onPress={() => onChange(!ticked)}
    className="self-stretch"
    {...button}
  />
);
