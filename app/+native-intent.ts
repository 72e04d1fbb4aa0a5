import type { NativeIntent } from 'expo-router';

import { announceLink } from '@/services/incoming.service';

// A link from outside may bring files, but is never a route.
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({
  path,
  initial,
}) => {
  if (path.startsWith('/')) return path;
  announceLink({ url: path, isLaunch: initial });
  return initial ? '/' : null;
};
