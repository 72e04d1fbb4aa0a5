import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { ClipOp, PaintStyle, Skia } from '@shopify/react-native-skia';

import { colours } from '@/helpers/theme';
import type { Levels } from '@/imaging/preview/stretch';

import type { Pane } from './area';
import { areaInView, isCovered, overlaps } from './area';
import type { Layer } from './layer';
import type { Point, View, Viewport } from './viewport';
import { centreOf, confine } from './viewport';

const NEAREST = 'float3 level = levelAt(floor(at));';
// Codes cannot be interpolated byte by byte, so the shader blends what it has decoded.
const BLENDED = `
  float2 corner = floor(at - 0.5);
  float2 part = at - 0.5 - corner;
  float3 level = mix(
    mix(levelAt(corner), levelAt(corner + float2(1.0, 0.0)), part.x),
    mix(levelAt(corner + float2(0.0, 1.0)), levelAt(corner + 1.0), part.x),
    part.y);`;
const MONO = 'float3(codeAt(texel))';
const COLOUR = `float3(
    codeAt(texel),
    codeAt(texel + float2(0.0, size.y)),
    codeAt(texel + float2(0.0, 2.0 * size.y)))`;

// All in `float`: on a phone's GPU `half` has 11 bits.
const stretchShader = (code: string, sampling: string) =>
  Skia.RuntimeEffect.Make(`
uniform shader codes;
uniform float2 size;
uniform float3 black;
uniform float3 slope;
uniform float midtones;
uniform float power;

float codeAt(float2 texel) {
  float3 bytes = floor(float3(codes.eval(texel).rgb) * 255.0 + 0.5);
  return bytes.r + bytes.g * 256.0 + bytes.b * 65536.0;
}

float3 levelAt(float2 pixel) {
  float2 texel = clamp(pixel, float2(0.0), size - 1.0) + 0.5;
  float3 code = ${code};
  return saturate((code - black) * slope) * step(0.5, code);
}

half4 main(float2 at) {
  ${sampling}
  level = (1.0 - midtones) * level / (midtones * (1.0 - level) + (1.0 - midtones) * level);
  return half4(half3(pow(level, float3(power))), 1.0);
}`)!;

/** One for each case, since a software renderer pays for both sides of a branch. */
const SHADERS = [MONO, COLOUR].map((code) =>
  [NEAREST, BLENDED].map((sampling) => stretchShader(code, sampling)),
);

const MARK_COLOUR = colours.good;
const MARK_REACH = 14;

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
  /** In Corners, its nine panes, which take the place of the one view. */
  corners: Pane[] | null;
  pixelRatio: number;
}

function drawLayer(
  canvas: SkCanvas,
  layer: Layer,
  { blacks, whites, midtones, gamma }: Levels,
  blended: boolean,
): void {
  'worklet';
  const { width, height, origin, unit } = layer;
  const effect = SHADERS[Number(layer.channels > 1)]![Number(blended)]!;
  const shader = effect.makeShaderWithChildren(
    [
      width,
      height,
      ...blacks.map((black) => (black - origin) / unit + 1),
      ...blacks.map((black, channel) => unit / (whites[channel]! - black)),
      midtones,
      1 / gamma,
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

function drawPane(
  canvas: SkCanvas,
  scene: Scene,
  { x, y, viewport, view }: Pane,
  levels: Levels,
): void {
  'worklet';
  const { pixelRatio, flipped } = scene;
  const { width, height, frame, turned } = viewport;
  const { zoom } = view;
  const onDevicePixel = (points: number) =>
    Math.round(points * pixelRatio) / pixelRatio;
  const centre = centreOf(viewport);
  const along = turned ? { x: -view.y, y: view.x } : view;

  canvas.save();
  canvas.clipRect({ x, y, width, height }, ClipOp.Intersect, false);
  canvas.translate(
    onDevicePixel(x + centre.x - along.x * zoom),
    onDevicePixel(y + centre.y - along.y * zoom),
  );
  if (turned) canvas.rotate(90, 0, 0);
  canvas.scale(zoom, zoom);
  canvas.save();
  if (flipped) {
    canvas.translate(0, frame.height);
    canvas.scale(1, -1);
  }
  canvas.clipRect({ x: 0, y: 0, ...frame }, ClipOp.Intersect, false);
  const area = areaInView(view, viewport, flipped);
  const tiles =
    zoom >= scene.tilesFrom
      ? scene.tiles.filter((it) => overlaps(it, area))
      : [];
  if (!isCovered(area, tiles)) drawLayer(canvas, scene.overview, levels, true);
  tiles.forEach((tile) => drawLayer(canvas, tile, levels, zoom < 1));
  canvas.restore();
  if (scene.marked) drawMark(canvas, scene.marked, zoom);
  canvas.restore();
}

/** Records the frame as `view` and `levels` show it. No pixel is touched until the GPU plays it. */
export function drawFrame(scene: Scene, view: View, levels: Levels): SkPicture {
  'worklet';
  const { viewport, corners } = scene;
  const recorder = Skia.PictureRecorder();
  const canvas = recorder.beginRecording();
  const whole = { x: 0, y: 0, viewport, view: confine(view, viewport) };
  (corners ?? [whole]).forEach((pane) => drawPane(canvas, scene, pane, levels));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}
