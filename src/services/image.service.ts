import type { SkImage } from '@shopify/react-native-skia';
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import type { Thumbnail } from '@/imaging/preview/thumbnail';

/** An image of opaque RGBA `pixels`, which must fill their buffer: phones copy all of it. */
export const imageFromPixels = (
  pixels: Uint8Array,
  width: number,
  height: number,
): SkImage => {
  const data = Skia.Data.fromBytes(pixels);
  const image = Skia.Image.MakeImage(
    {
      width,
      height,
      colorType: ColorType.RGBA_8888,
      alphaType: AlphaType.Opaque,
    },
    data,
    4 * width,
  );
  data.dispose();
  if (!image) throw new Error(`No memory for a ${width}×${height} picture`);
  return image;
};

/** A PNG that a plain Image can show, since a browser has too few WebGL contexts for a canvas a row. */
export const toImageUri = ({ pixels, width, height }: Thumbnail): string => {
  const image = imageFromPixels(pixels, width, height);
  const encoded = image.encodeToBase64();
  image.dispose();
  return `data:image/png;base64,${encoded}`;
};
