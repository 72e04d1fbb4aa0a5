import type { ReactNode } from 'react';

import type { Tone } from '@/helpers/theme';

import { DotChip } from './DotChip';
import { Words } from './Words';

/** A state in plain words. Only trouble gets a dot. */
export const StateChip = ({
  label,
  tone,
}: {
  label: string;
  tone: Tone;
}): ReactNode =>
  tone === 'warn' || tone === 'bad' ? (
    <DotChip label={label} tone={tone} />
  ) : (
    <Words kind="caption" tone={tone === 'ink' ? tone : 'dim'}>
      {label}
    </Words>
  );
