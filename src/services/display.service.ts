import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { setBackgroundColorAsync } from 'expo-system-ui';

import { colours } from '@/helpers/theme';

/** Landscape, on black: nothing light may show behind a turning or opening screen. */
export const prepareDisplay = (): void => {
  void setBackgroundColorAsync(colours.black);
  // Desktop browsers and tablets in split view refuse the lock, which does no harm.
  lockAsync(OrientationLock.LANDSCAPE).catch(() => {});
};
