import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { View } from 'react-native';

export const GraphCard = ({
  className = '',
  ...view
}: ViewProps): ReactNode => (
  <View
    accessible
    role="img"
    className={`min-w-0 shrink rounded-lg border border-outline bg-black/60 ${className}`}
    {...view}
  />
);
