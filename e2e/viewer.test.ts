import assert from 'node:assert/strict';
import { join } from 'node:path';

import { fill, shown } from '@testing/preview';

import { makeCard } from '@/fits/cards';
import { formatHeader } from '@/fits/format-cards';
import { encodeRawFile } from '@/imaging/simulation/raw-file';

import { FRAMES, needsFrames } from '../tools/compare/peers';
import { appTest, SCREENS } from './app';
import { eventually, keepDrawings, readCanvas } from './canvas';
import { viewerOf } from './viewer-steps';

const frameOf = (shape, valueAt, cards = {}, bitpix = 16) =>
  encodeRawFile({ channels: 1, ...shape }, fill(shape, valueAt), cards, bitpix);

let starField;
const monoLight = () =>
  (starField ??= frameOf(
    { width: 3000, height: 2000 },
    ({ x, y, random }) =>
      x % 100 < 8 && y % 100 < 8
        ? 20 * x
        : 8000 + x / 10 + 400 * random.uniform(),
    { EXPTIME: 120 },
  ));

const assertNear = (actual, expected, tolerance, what = '') =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${what} ${actual}, not ${expected}`,
  );

appTest('acceptance 2: open a file', async (app) => {
  const viewer = viewerOf(app);
  await viewer.open(monoLight());
  for (const words of ['3000×2000×1', '120 s', 'mono']) await app.see(words);
  await eventually(async () => {
    const { at, width, height } = await viewer.pixels();
    assertNear(at(width / 2 + 10, height / 2 + 10)[0], 0.15 * 255, 4, 'sky');
    const histogram = await readCanvas(app.control('img', 'Histogram'));
    assert.ok(histogram.bytes.filter((byte) => byte > 100).length > 200);
  });
  const panel = await app.control('group', 'Image controls').boundingBox();
  const { y } = await viewer.picture.boundingBox();
  assert.ok(panel.y - y >= SCREENS.phone.height / 2);

  await app.tap('Header');
  await app.see('EXPTIME');
});

appTest('acceptance 3: preview adjustments', async (app) => {
  const { page, control } = app;
  const viewer = viewerOf(app);
  await viewer.open(monoLight());
  const marker = async () =>
    (await page.getByTestId('black-marker').boundingBox()).width;
  const skyIs = (expected) =>
    eventually(async () => {
      const { at, width, height } = await viewer.pixels();
      assertNear(at(width / 2 + 10, height / 2 + 10)[0], await expected(), 2);
    });
  // The sky there is 8356, in a frame of 0–58140.
  const byFormula = async () =>
    255 *
    shown(
      8356,
      { min: 0, max: 58140 },
      {
        black: await viewer.valueOf('Black point'),
        highlight: await viewer.valueOf('Highlights'),
        gamma: await viewer.valueOf('Gamma'),
      },
    );

  await control('tab', 'Gamma').click();
  const track = await control('slider', 'Gamma').boundingBox();
  await page.mouse.move(track.x + track.width / 2, track.y + 22);
  await page.mouse.down();
  await page.mouse.move(track.x + track.width, track.y + 22, { steps: 3 });
  await page.mouse.up();
  assert.equal(await viewer.valueOf('Gamma'), 5);
  await skyIs(byFormula);

  const markerBefore = await marker();
  await viewer.type({ Gamma: 2, 'Black point': 0.1 });
  await skyIs(byFormula);
  assert.ok((await marker()) < markerBefore - 3);

  await app.relaunch();
  await keepDrawings(page);
  await app.tap('light.fits');
  await app.see(/Clipped high/);
  assert.equal(await viewer.valueOf('Gamma'), 2);
  assert.equal(await viewer.valueOf('Black point'), 0.1);
  await skyIs(byFormula);
});

appTest('acceptance 6: compressed file', async ({ disk, tap, see }) => {
  const header = (cards) =>
    formatHeader(
      Object.entries(cards).map(([key, value]) => makeCard(key, value)),
    );
  const tileCompressed = Buffer.concat([
    header({ SIMPLE: true, BITPIX: 16, NAXIS: 0, EXTEND: true }),
    header({
      ...{ XTENSION: 'BINTABLE', BITPIX: 8, NAXIS: 2, NAXIS1: 8, NAXIS2: 30 },
      ...{ PCOUNT: 900, GCOUNT: 1, TFIELDS: 1, TFORM1: '1PB(30)' },
      ...{ TTYPE1: 'COMPRESSED_DATA', ZIMAGE: true, ZCMPTYPE: 'RICE_1' },
      ...{ ZBITPIX: 16, ZNAXIS: 2, ZNAXIS1: 40, ZNAXIS2: 30 },
    }),
    new Uint8Array(2880),
  ]);
  await disk.put('packed.fits', tileCompressed);
  await disk.queuePick('packed.fits');
  await tap('Open FITS');
  await see(/Unsupported FITS \(compressed\)/);

  await disk.put(
    'plain.fits',
    frameOf({ width: 8, height: 8 }, ({ x }) => x),
  );
  await disk.queuePick('plain.fits');
  await tap('Open FITS');
  await see('8×8×1');
});

appTest(
  'canvas pixels follow the stretch formula within 1/255',
  async (app) => {
    const viewer = viewerOf(app);
    // Small enough to open at 800%. Its top half crosses 0.250–0.251 in 400 steps.
    const shape = { width: 40, height: 20, channels: 3 };
    const valueAt = ({ x, y, plane }) =>
      Math.fround(
        y < 10
          ? 0.24995 + (40 * y + x + plane / 3) * 2.8e-6
          : ((40 * (y - 10) + x) / 399) ** (1 + plane),
      );
    await viewer.open(frameOf(shape, valueAt, {}, -32));

    const check = async (black, highlight, gamma, gains) => {
      await app.tap('Reset');
      await viewer.type({
        Highlights: highlight,
        'Black point': black,
        Gamma: gamma,
        ...(gains && { 'Red gain': gains[0], 'Blue gain': gains[2] }),
      });
      await eventually(async () => {
        const { at, width, height } = await viewer.pixels();
        const greys = new Set();
        fill(shape, ({ x, y, plane }) => {
          const level = at(
            width / 2 + 8 * (x - 20) + 4,
            height / 2 + 8 * (y - 10) + 4,
          )[plane];
          const stretch = { black, highlight, gamma };
          const value = valueAt({ x, y, plane });
          const expected = shown(
            value,
            { min: 0, max: 1 },
            stretch,
            gains?.[plane],
          );
          assertNear(level, 255 * expected, 1, `${x}, ${y}, plane ${plane}:`);
          greys.add(level);
        });
        assert.ok(greys.size > 200);
      });
    };
    await check(0.1, 0.9, 2, [1.7, 1, 0.6]);
    await check(0.25, 0.251001, 1);
    await check(0.25, 0.251001, 1.8);
  },
);

appTest(
  'a large frame shows its true pixels as sharp squares at 800%',
  async (app) => {
    const { page, control } = app;
    const viewer = viewerOf(app);
    const shape = { width: 2048, height: 1200 };
    // Each pixel tells where it is stored, and differs from its neighbours.
    const valueAt = ({ x, y }) => (37 * x + 101 * y) % 256;
    await viewer.open(frameOf(shape, valueAt, { ROWORDER: 'BOTTOM-UP' }));
    await app.tap('Reset');
    const box = await viewer.picture.boundingBox();
    const centre = [box.x + box.width / 2, box.y + box.height / 2];
    /** `left` and `top` are the upright frame's pixel at the centre of the canvas. */
    const showsAround = (left, top, zoom) =>
      eventually(async () => {
        const { at, width, height } = await viewer.pixels();
        for (let dy = -40; dy < 40; dy++) {
          for (let dx = -300; dx < 300; dx++) {
            const x = left + Math.floor(dx / zoom);
            const y = shape.height - 1 - (top + Math.floor(dy / zoom));
            assert.equal(
              at(width / 2 + dx, height / 2 + dy)[0],
              valueAt({ x, y }),
            );
          }
        }
      });

    await page.mouse.dblclick(...centre, { delay: 30 });
    await viewer.zoomIs(100);
    await showsAround(1024, 600, 1);

    await page.mouse.wheel(0, -2000);
    await viewer.zoomIs(800);
    await showsAround(1024, 600, 8);

    await page.mouse.down();
    // The first move only shows that this is a drag.
    await page.mouse.move(centre[0] + 24, centre[1]);
    await page.mouse.move(centre[0] + 184, centre[1] - 80, { steps: 4 });
    for (let rest = 0; rest < 3; rest++) {
      await page.waitForTimeout(120);
      await page.mouse.move(centre[0] + 184, centre[1] - 80);
    }
    await page.mouse.up();
    await showsAround(1004, 610, 8);

    await app.tap('Back');
    await app.tap('light.fits');
    await viewer.zoomIs(800);
    await page.mouse.dblclick(...centre, { delay: 30 });
    await viewer.zoomIs(Math.round(100 * (box.height / shape.height)));

    const touches = await app.context.newCDPSession(page);
    const pinch = (type, ...reaches) =>
      touches.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: reaches.map((reach, id) => ({
          id,
          x: centre[0] + reach,
          y: centre[1],
        })),
      });
    await pinch('touchStart', -4, 4);
    for (let reach = 8; reach < 300; reach *= 1.3)
      await pinch('touchMove', -reach, reach);
    await pinch('touchEnd');
    await control('button', /^Zoom [1-8]\d\d%$/).waitFor();
  },
);

appTest(
  'the Dumbbell opens in colour on a neutral sky',
  async (app) => {
    const viewer = viewerOf(app);
    await viewer.open(join(FRAMES, 'als-m27/Light_1069.fits'));
    await eventually(async () => {
      const { at, width, height } = await viewer.pixels();
      const colourAt = (dx, dy) =>
        [0, 1, 2].map((channel) => {
          const patch = fill(
            { width: 16, height: 16 },
            ({ x, y }) => at(width / 2 + dx + x, height / 2 + dy + y)[channel],
          );
          return patch.reduce((sum, level) => sum + level) / patch.length;
        });
      const sky = colourAt(60, -40);
      for (const level of sky) assertNear(level, 0.15 * 255, 6, 'sky');
      const [red, , blue] = colourAt(-24, -24);
      assert.ok(blue > red + 12 && blue > sky[2] + 25, `${red}, ${blue}`);
    });
  },
  needsFrames,
);
