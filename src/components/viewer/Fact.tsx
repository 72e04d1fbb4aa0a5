import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';

interface FactProps {
  /** Left out where the value's unit says what it is. */
  label?: string | false;
  value: string;
}

export const Fact = ({ label, value }: FactProps): ReactNode => (
  <View className="flex-row gap-1">
    {!!label && (
      <Words kind="caption" tone="dim">
        {label}
      </Words>
    )}
    <Words kind="caption" className="font-medium">
      {value}
    </Words>
  </View>
);
