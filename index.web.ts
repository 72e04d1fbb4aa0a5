import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { renderRootComponent } from 'expo-router/build/renderRootComponent';

import { readAhead } from '@/services/rows.service.web';

// The browser fetches a season's records while CanvasKit loads.
['file:', 'figures:'].forEach(readAhead);

// Skia's modules need CanvasKit as they load, so the routes come after it.
void LoadSkiaWeb({ locateFile: (file: string) => `/${file}` }).then(() => {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  renderRootComponent(require('expo-router/build/qualified-entry').App);
});
