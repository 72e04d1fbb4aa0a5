import type { SkShader } from '@shopify/react-native-skia';
import { FilterMode, MipmapMode, TileMode } from '@shopify/react-native-skia';

import type { Texture } from '@/imaging/preview/texture';
import { imageFromPixels } from '@/services/image.service';

/** A texture that Skia holds. */
export interface Layer extends Omit<Texture, 'texels'> {
  codes: SkShader;
}

/**
 * A layer is never disposed of: the UI thread may still be drawing it, so it
 * goes when the last picture that uses it is collected.
 */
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
