import type { ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_MS } from '@/helpers/double-tap';

/** Outlasts a dialog by a moment, so that the second half of a double tap on its button reaches nothing beneath. */
export const TapShield = ({ raised }: { raised: boolean }): ReactNode => {
  const [isUp, setIsUp] = useState(raised);
  if (raised && !isUp) setIsUp(true);
  useEffect(() => {
    if (raised || !isUp) return;
    const timer = setTimeout(() => setIsUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raised, isUp]);
  return isUp && <View collapsable={false} className="absolute inset-0" />;
};
