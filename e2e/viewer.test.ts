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
  await app.seePicture();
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
    await viewer.switchInMenu('Midtones curve');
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
    const { centre } = viewer;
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

    // Closed with the Viewer open, the app still has the place.
    await eventually(async () =>
      assert.match((await app.disk.appStorage()).records, /"centre":{"x":1004/),
    );
    await app.relaunch();
    await keepDrawings(page);
    await app.tap('light.fits');
    await viewer.zoomIs(800);
    await showsAround(1004, 610, 8);
    await page.mouse.dblclick(...centre, { delay: 30 });
    await viewer.zoomIs(
      Math.round(100 * (SCREENS.phone.height / shape.height)),
    );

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
      const sky = colourAt(75, -60);
      for (const level of sky) assertNear(level, 0.15 * 255, 6, 'sky');
      const [red, , blue] = colourAt(-28, -28);
      assert.ok(blue > red + 12 && blue > sky[2] + 25, `${red}, ${blue}`);
    });
  },
  needsFrames,
);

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
    const [x, y] = viewer.centre;
    await page.mouse.move(x + dx, y + dy);
    await page.mouse.down();
    await app.see(place);
    await app.see(value);
    await page.mouse.up();
  };
  await viewer.switchInMenu('Turn portrait frames');
  // The ninth pixel from the left in the eleventh row from the top, which is red.
  await press(20, 4, 'x 9, y 10', 'R 10009');
  await viewer.switchInMenu('Turn portrait frames');
  await press(-28, -20, 'x 4, y 7', 'B 7004');
  await app.tap('Dismiss');
  await app.text('B 7004').waitFor({ state: 'detached' });
});

appTest(
  'real frames keep a visible sky as it falls, and one saturated star is told',
  async (app) => {
    const viewer = viewerOf(app);
    const names = [0, 5].map((n) => `tres1-06${n}.fit`);
    await viewer.openList(
      Object.fromEntries(
        names.map((name) => [name, join(FRAMES, 'oscaar-tres1/light', name)]),
      ),
    );
    await app.see('Clipped high 0.002%');
    await app.tap('Next frame');
    await app.control('img', `Picture of ${names[1]}`).waitFor();
    await app.seePicture();
    const { around } = await viewer.pixels();
    const sky = fill(
      { width: 101, height: 101 },
      ({ x, y }) => around(x + 20, y + 20)[0],
    ).sort();
    assertNear(sky[sky.length >> 1], 0.15 * 255, 6, 'sky');
  },
  needsFrames,
);

appTest('a flat shows its dust out to the corners', async (app) => {
  const viewer = viewerOf(app);
  const shape = { width: 585, height: 390 };
  await viewer.open(
    frameOf(
      shape,
      ({ x, y, random }) =>
        30000 *
          (1 - 0.35 * (Math.hypot(x - 292, y - 195) / 351) ** 2) *
          (Math.hypot(x - 12, y - 12) < 5 ? 0.97 : 1) +
        20 * random.normal(),
      { IMAGETYP: 'Flat' },
    ),
  );
  await eventually(async () => {
    const { around } = await viewer.pixels();
    assertNear(around(0, 0)[0], 0.6 * 255, 6, 'middle');
    const [dust, clean] = [around(-280, -183)[0], around(280, -183)[0]];
    assert.ok(dust > 10 && clean - dust > 5, `${dust}, ${clean}`);
  });
});

for (const [how, shape, ROWORDER] of [
  ['upright', { width: 2048, height: 1200 }, 'TOP-DOWN'],
  ['bottom-up and turned', { width: 1200, height: 2048 }, 'BOTTOM-UP'],
]) {
  appTest(
    `Corners shows the true pixels of nine places, and stays on while stepping: ${how}`,
    async (app) => {
      const viewer = viewerOf(app);
      const valueAt = (n, { x, y }) => (37 * x + 101 * y + 50 * n) % 256;
      await viewer.openList(
        Object.fromEntries(
          [0, 1].map((n) => [
            `${n}.fits`,
            frameOf(shape, (at) => valueAt(n, at), { ROWORDER }),
          ]),
        ),
      );
      await app.seePicture();
      await app.tap('Reset');
      await app.control('switch', 'Corners').click();
      // Flipped and then turned, stored rows run down the screen and columns across it.
      const stored = (x, y) =>
        ROWORDER === 'TOP-DOWN' ? { x, y } : { x: y, y: x };
      const shows = (n) =>
        eventually(async () => {
          const box = await app.page.getByTestId('clear').boundingBox();
          const [width, height] = [box.width, box.height].map((side) =>
            Math.floor((side - 4) / 3),
          );
          const { at } = await viewer.pixels();
          fill({ width: 3, height: 3 }, ({ x: column, y: row }) => {
            const left = Math.floor((column * (2048 - width)) / 2);
            const top = Math.floor((row * (1200 - height)) / 2);
            for (const [dx, dy] of [
              [0, 0],
              [1, 1],
              [width - 1, height - 1],
            ])
              assert.equal(
                at(
                  box.x + column * (width + 2) + dx,
                  box.y + row * (height + 2) + dy,
                )[0],
                valueAt(n, stored(left + dx, top + dy)),
                `${column}, ${row}`,
              );
          });
        });
      await shows(0);
      await app.tap('Next frame');
      await shows(1);
      await app.tap('Hide controls');
      await app.control('button', 'Show controls').waitFor();
      await shows(1);
    },
  );
}

appTest(
  'the header sheet speaks Chinese, and shows a name in UTF-8',
  async ({ page, disk, tap, see, seePicture }) => {
    const bytes = Buffer.from(
      frameOf({ width: 8, height: 8 }, ({ x }) => x, {
        OBJECT: 'x'.repeat(12),
      }),
    );
    bytes.write('猎户星云', bytes.indexOf('xxx'));
    await disk.put('1.fits', bytes);
    disk.queuePick('1.fits');
    await tap('打开 FITS');
    await seePicture();
    await tap('文件头');
    await see('猎户星云');
    const spoken = await page.evaluate(
      `[...document.querySelectorAll('[aria-label]')].map((node) => node.ariaLabel)`,
    );
    assert.deepEqual(
      spoken.filter((words) => /[a-z]{5}/i.test(words)),
      [],
    );
  },
  { locale: 'zh-CN' },
);
