import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/helpers/theme';
import { colours } from '@/helpers/theme';

import { Words } from './Words';

interface DotChipProps {
  /** Says the state in words; the dot only repeats it. */
  label: string;
  tone: Tone;
}

export const DotChip = ({ label, tone }: DotChipProps): ReactNode => (
  <View className="shrink flex-row items-center gap-1.5">
    <Words kind="caption" className="shrink font-medium">
      {label}
    </Words>
    <View
      className="size-2 rounded-full"
      style={{ backgroundColor: colours[tone] }}
    />
  </View>
);
