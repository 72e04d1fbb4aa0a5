import type { SkShader } from '@shopify/react-native-skia';
import { FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia';

import type { Texture } from '@/imaging/preview/texture';
import { imageFromPixels } from '@/services/image.service';

/** A texture that Skia holds. */
export interface Layer extends Omit<Texture, 'texels'> {
  codes: SkShader;
}

export const toLayer = ({ texels, ...place }: Texture): Layer => {
  const { width, height, channels } = place;
  const image = imageFromPixels(texels, width, height * channels);
  const codes = image.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Nearest,
    MipmapMode.None,
  );
  image.dispose();
  return { ...place, codes };
};

/** The UI thread may draw a layer for a moment after it has left the scene. */
export const GRACE_MS = 500;

/** Frees layers that have left the scene, sooner than the collectors of two threads would. */
export const releaseLayers = (layers: Layer[]): void => {
  if (layers.length > 0)
    setTimeout(() => layers.forEach(({ codes }) => codes.dispose()), GRACE_MS);
};
