import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { ClipOp, PaintStyle, Skia } from '@shopify/react-native-skia';

import { colours } from '@/helpers/theme';
import type { Levels } from '@/imaging/preview/stretch';

import { areaInView, isCovered } from './area';
import type { Layer } from './layer';
import type { Point, View, Viewport } from './viewport';
import { centreOf } from './viewport';

// All in `float`: on a phone's GPU `half` has 11 bits. Codes cannot be
// interpolated byte by byte, so blending comes after the stretch.
const STRETCH = Skia.RuntimeEffect.Make(`
uniform shader codes;
uniform float2 size;
uniform float channels;
uniform float blended;
uniform float3 black;
uniform float3 slope;
uniform float midtones;
uniform float power;
uniform float brightness;

float codeAt(float2 texel) {
  float3 bytes = floor(float3(codes.eval(texel).rgb) * 255.0 + 0.5);
  return bytes.r + bytes.g * 256.0 + bytes.b * 65536.0;
}

float3 stretched(float2 pixel) {
  float2 texel = clamp(pixel, float2(0.0), size - 1.0) + 0.5;
  float3 code = float3(codeAt(texel));
  if (channels > 1.0) {
    code.g = codeAt(texel + float2(0.0, size.y));
    code.b = codeAt(texel + float2(0.0, 2.0 * size.y));
  }
  float3 level = saturate((code - black) * slope) * step(0.5, code);
  level = (1.0 - midtones) * level / (midtones * (1.0 - level) + (1.0 - midtones) * level);
  return brightness * pow(level, float3(power));
}

half4 main(float2 at) {
  if (blended == 0.0) return half4(half3(stretched(floor(at))), 1.0);
  float2 corner = floor(at - 0.5);
  float2 part = at - 0.5 - corner;
  float3 upper = mix(stretched(corner), stretched(corner + float2(1.0, 0.0)), part.x);
  float3 lower = mix(stretched(corner + float2(0.0, 1.0)), stretched(corner + 1.0), part.x);
  return half4(half3(mix(upper, lower, part.y)), 1.0);
}`)!;

const MARK_COLOUR = colours.good;
const MARK_REACH = 14;

/** A stretch, and the share of its brightness that reaches the screen. */
export type Shading = Levels & { brightness?: number };

export interface Scene {
  overview: Layer;
  /** Full-resolution pixels, drawn over the overview from the zoom `tilesFrom` up. */
  tiles: Layer[];
  tilesFrom: number;
  /** The first stored row is at the bottom. */
  flipped: boolean;
  /** The pixel of the upright frame that is being read. */
  marked: Point | null;
  viewport: Viewport;
  pixelRatio: number;
}

function drawLayer(
  canvas: SkCanvas,
  layer: Layer,
  { blacks, whites, midtones, gamma, brightness = 1 }: Shading,
  blended: boolean,
): void {
  'worklet';
  const { width, height, origin, unit } = layer;
  const shader = STRETCH.makeShaderWithChildren(
    [
      width,
      height,
      layer.channels,
      blended ? 1 : 0,
      ...blacks.map((black) => (black - origin) / unit + 1),
      ...blacks.map((black, channel) => unit / (whites[channel]! - black)),
      midtones,
      1 / gamma,
      brightness,
    ],
    [layer.codes],
  );
  const paint = Skia.Paint();
  // Smoothed edges would show as seams between tiles.
  paint.setAntiAlias(false);
  paint.setShader(shader);
  canvas.save();
  canvas.translate(layer.x, layer.y);
  canvas.scale(layer.step, layer.step);
  canvas.drawRect({ x: 0, y: 0, width, height }, paint);
  canvas.restore();
  paint.dispose();
  shader.dispose();
}

/** Four ticks that point at a pixel and leave it in view. */
function drawMark(canvas: SkCanvas, { x, y }: Point, zoom: number): void {
  'worklet';
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(MARK_COLOUR));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(1.5);
  canvas.translate(x + 0.5, y + 0.5);
  canvas.scale(1 / zoom, 1 / zoom);
  for (let tick = 0; tick < 4; tick++) {
    canvas.drawLine(zoom / 2 + 3, 0, zoom / 2 + MARK_REACH, 0, paint);
    canvas.rotate(90, 0, 0);
  }
  paint.dispose();
}

/** Records the frame as `view` and `levels` show it. No pixel is touched until the GPU plays it. */
export function drawFrame(
  scene: Scene,
  view: View,
  levels: Shading,
): SkPicture {
  'worklet';
  const { viewport, pixelRatio } = scene;
  const { zoom } = view;
  const onDevicePixel = (points: number) =>
    Math.round(points * pixelRatio) / pixelRatio;
  const centre = centreOf(viewport);
  const along = viewport.turned ? { x: -view.y, y: view.x } : view;

  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  canvas.translate(
    onDevicePixel(centre.x - along.x * zoom),
    onDevicePixel(centre.y - along.y * zoom),
  );
  if (viewport.turned) canvas.rotate(90, 0, 0);
  canvas.scale(zoom, zoom);
  canvas.save();
  if (scene.flipped) {
    canvas.translate(0, viewport.frame.height);
    canvas.scale(1, -1);
  }
  canvas.clipRect({ x: 0, y: 0, ...viewport.frame }, ClipOp.Intersect, false);
  const tiles = zoom >= scene.tilesFrom ? scene.tiles : [];
  if (!isCovered(areaInView(view, viewport, scene.flipped), tiles))
    drawLayer(canvas, scene.overview, levels, true);
  tiles.forEach((tile) => drawLayer(canvas, tile, levels, zoom < 1));
  canvas.restore();
  if (scene.marked) drawMark(canvas, scene.marked, zoom);
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
