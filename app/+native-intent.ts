import type { NativeIntent } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { announceLink } from '@/services/incoming.service';

/** On Android the router waits 150 ms for the link that started the app, and then goes on without it. */
const announceLateLink = async (routed: string): Promise<void> => {
  const url = await Linking.getInitialURL();
  if (url && url !== routed) announceLink({ url, isLaunch: true });
};

// A link from outside may bring files, but is never a route.
export const redirectSystemPath: NativeIntent['redirectSystemPath'] = ({
  path,
  initial,
}) => {
  if (initial && Platform.OS === 'android') void announceLateLink(path);
  if (path.startsWith('/')) return path;
  announceLink({ url: path, isLaunch: initial });
  return initial ? '/' : null;
};
