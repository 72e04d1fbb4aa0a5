import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Words } from '@/components/layout/Words';

interface FieldProps {
  label: string;
  note?: string;
  children: ReactNode;
}

/** A control with its label above it. */
export const Field = ({ label, note, children }: FieldProps): ReactNode => (
  <View className="gap-1">
    <Words kind="strong">{label}</Words>
    {children}
    {!!note && (
      <Words kind="caption" tone="dim">
        {note}
      </Words>
    )}
  </View>
);
