import assert from 'node:assert/strict';
import { join } from 'node:path';

import { fill, shown } from '@testing/preview';

import { makeCard } from '@/fits/cards';
import { formatHeader } from '@/fits/format-cards';

import { FRAMES, needsFrames } from '../tools/compare/peers';
import { appTest, SCREENS } from './app';
import { eventually, keepDrawings, readCanvas } from './canvas';
import { assertNear, frameOf, viewerOf } from './viewer-steps';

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

appTest('acceptance 2: open a file', async (app) => {
  const viewer = viewerOf(app);
  await viewer.open(monoLight());
  for (const words of ['3000×2000×1', '120 s', 'mono']) await app.see(words);
  await eventually(async () => {
    const { around } = await viewer.pixels();
    assertNear(around(6, 6)[0], 0.15 * 255, 4, 'sky');
    const histogram = await readCanvas(app.control('img', 'Histogram'));
    assert.ok(histogram.bytes.filter((byte) => byte > 100).length > 200);
  });
  const panel = await app.control('group', 'Image controls').boundingBox();
  assert.ok(panel.height <= 100, `${panel.height}`);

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
      const { around } = await viewer.pixels();
      assertNear(around(6, 6)[0], await expected(), 2);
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
  'canvas pixels follow both curves’ formulas within 1/255',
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

    const check = async (black, highlight, { gamma = 1, midtones }, gains) => {
      await app.tap('Reset');
      await viewer.type({
        Highlights: highlight,
        'Black point': black,
        ...(midtones ? { Midtones: midtones } : { Gamma: gamma }),
        ...(gains && { 'Red gain': gains[0], 'Blue gain': gains[2] }),
      });
      await eventually(async () => {
        const { around } = await viewer.pixels();
        const greys = new Set();
        fill(shape, ({ x, y, plane }) => {
          const level = around(8 * (x - 20) + 4, 8 * (y - 10) + 4)[plane];
          const stretch = { black, highlight, gamma };
          const value = valueAt({ x, y, plane });
          const v = shown(value, { min: 0, max: 1 }, stretch, gains?.[plane]);
          const expected = midtones
            ? ((midtones - 1) * v) / ((2 * midtones - 1) * v - midtones)
            : v;
          assertNear(level, 255 * expected, 1, `${x}, ${y}, plane ${plane}:`);
          greys.add(level);
        });
        assert.ok(greys.size > 200);
      });
    };
    await check(0.1, 0.9, { gamma: 2 }, [1.7, 1, 0.6]);
    await check(0.25, 0.251001, { gamma: 1 });
    await check(0.25, 0.251001, { gamma: 1.8 });
    await app.control('switch', 'Midtones curve').click();
    await check(0.1, 0.9, { midtones: 0.3 }, [1.7, 1, 0.6]);
    await check(0.25, 1, { midtones: 0.0005 });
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
    const { centre, height: room } = await viewer.clear();
    /** `left` and `top` are the upright frame's pixel at the centre of the canvas. */
    const showsAround = (left, top, zoom) =>
      eventually(async () => {
        const { around } = await viewer.pixels();
        for (let dy = -40; dy < 40; dy++) {
          for (let dx = -300; dx < 300; dx++) {
            const x = left + Math.floor(dx / zoom);
            const y = shape.height - 1 - (top + Math.floor(dy / zoom));
            assert.equal(around(dx, dy)[0], valueAt({ x, y }));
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
    await showsAround(1004, 610, 8);
    await page.mouse.dblclick(...centre, { delay: 30 });
    await viewer.zoomIs(Math.round(100 * (room / shape.height)));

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
      const { around } = await viewer.pixels();
      const colourAt = (dx, dy) =>
        [0, 1, 2].map((channel) => {
          const patch = fill(
            { width: 16, height: 16 },
            ({ x, y }) => around(dx + x, dy + y)[channel],
          );
          return patch.reduce((sum, level) => sum + level) / patch.length;
        });
      const sky = colourAt(42, -34);
      for (const level of sky) assertNear(level, 0.15 * 255, 6, 'sky');
      const [red, , blue] = colourAt(-19, -19);
      assert.ok(blue > red + 12 && blue > sky[2] + 25, `${red}, ${blue}`);
    });
  },
  needsFrames,
);

for (const [name, screen] of Object.entries(SCREENS)) {
  appTest(
    `at fit no control hides any of the frame, upright or turned: ${name}`,
    async (app) => {
      const viewer = viewerOf(app);
      const shape = { width: 1080, height: 1920 };
      // Grey, with a white block in the top left corner.
      const valueAt = ({ x, y }) =>
        x < 200 && y < 200 ? 1 : x === 500 && y === 999 ? 0 : 0.5;
      const cards = {
        EXPTIME: 300,
        GAIN: 100,
        'CCD-TEMP': -10.5,
        FILTER: 'L-eXtreme',
      };
      await viewer.open(frameOf(shape, valueAt, cards, -32));
      await app.tap('Reset');
      const shows = (across, down, [whiteX, whiteY]) =>
        eventually(async () => {
          const { width, height } = await viewer.clear();
          const zoom = Math.min(width / across, height / down);
          const { around } = await viewer.pixels();
          for (const [dx, dy] of [
            [-1, -1],
            [1, -1],
            [-1, 1],
            [1, 1],
          ]) {
            const [x, y] = [across, down].map((side) => (zoom * side) / 2);
            const [level] = around(dx * (x - 3), dy * (y - 3));
            assertNear(level, dx === whiteX && dy === whiteY ? 255 : 128, 1);
            assert.equal(around(dx * (x + 3), dy * (y - 3))[0], 0);
          }
        });
      await shows(1080, 1920, [-1, -1]);
      await app.control('switch', 'Turn portrait frames').click();
      await shows(1920, 1080, [1, -1]);

      const clear = await viewer.clear();
      const panel = await app.control('group', 'Image controls').boundingBox();
      const figures = await app.control('group', 'Figures').boundingBox();
      assert.ok(clear.y + clear.height <= panel.y);
      assert.ok(figures.x + figures.width <= clear.x);
      const bitpix = await app.text('-32').boundingBox();
      const tools = await app
        .control('switch', 'Turn portrait frames')
        .boundingBox();
      assert.ok(bitpix.x + bitpix.width <= tools.x, 'BITPIX is cut');

      await app.tap('Hide controls');
      await eventually(async () =>
        assert.ok((await viewer.clear()).height > clear.height + 90),
      );
      await shows(1920, 1080, [1, -1]);
      await app.tap('Show controls');
      await eventually(async () =>
        assert.deepEqual(await viewer.clear(), clear),
      );
      await shows(1920, 1080, [1, -1]);
    },
    { screen },
  );
}

appTest('a long press reads a pixel, upright or turned', async (app) => {
  const { page } = app;
  const viewer = viewerOf(app);
  // Opens at 800%. A value is 1000 × its row plus its column, both from 1 as FITS counts.
  const shape = { width: 12, height: 20 };
  const valueAt = ({ x, y }) => 1000 * (y + 1) + x + 1;
  await viewer.open(
    frameOf(shape, valueAt, { ROWORDER: 'BOTTOM-UP', BAYERPAT: 'RGGB' }),
  );
  const press = async (dx, dy, place, value) => {
    const [x, y] = (await viewer.clear()).centre;
    await page.mouse.move(x + dx, y + dy);
    await page.mouse.down();
    await app.see(place);
    await app.see(value);
    await page.mouse.up();
  };
  // The ninth pixel from the left in the eleventh row from the top, which is red.
  await press(20, 4, 'x 9, y 10', 'R 10009');
  await app.control('switch', 'Turn portrait frames').click();
  await press(-28, -20, 'x 4, y 7', 'B 7004');
  await app.tap('Dismiss');
  await app.text('B 7004').waitFor({ state: 'detached' });
});
