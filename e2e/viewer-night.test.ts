import assert from 'node:assert/strict';

import { memoryFits } from '@testing/frames';

import { i18n } from '@/i18n';
import { createSensor, expose } from '@/imaging/simulation/sensor';
import { createSky, renderSky } from '@/imaging/simulation/sky';

import { appTest, SCREENS } from './app';
import { eventually } from './canvas';
import { assertNear, frameOf, viewerOf } from './viewer-steps';

const COUNT = 48;
const SPOILED = new Map([
  [6, 'soft'],
  [15, 'trailed'],
  [26, 'cloud'],
  [27, 'cloud'],
  [37, 'soft'],
  [47, 'brightSky'],
]);
const nameOf = (index) =>
  `NGC7000_Light_60s_${String(index + 1).padStart(4, '0')}.fits`;

const shootNight = () => {
  const sensor = createSensor({
    seed: 5,
    width: 1080,
    height: 720,
    pattern: 'RGGB',
  });
  const sky = createSky(sensor, { seed: 6, stars: 500, nebula: true });
  const dimmed = (glows, by, wider = 1) =>
    glows.map((glow) => ({
      ...glow,
      sigma: wider * glow.sigma,
      peak: glow.peak.map((peak) => by * peak),
    }));
  const brighter = (by) => sky.background.map((level) => by * level);
  const weather = {
    soft: { stars: dimmed(sky.stars, 1 / 4, 2) },
    trailed: {
      stars: [-4, -2, 0, 2, 4].flatMap((off) =>
        dimmed(sky.stars, 1 / 5).map((star) => ({ ...star, x: star.x + off })),
      ),
    },
    cloud: {
      stars: dimmed(sky.stars, 0.25),
      nebula: dimmed(sky.nebula, 0.25),
      background: brighter(1.3),
    },
    brightSky: { background: brighter(6) },
  };
  return Object.fromEntries(
    Array.from({ length: COUNT }, (_, n) => {
      const seeing = 1 + 0.04 * Math.sin(n * 1.7) + 0.002 * n;
      const seen = {
        ...sky,
        stars: dimmed(sky.stars, seeing ** -2, seeing),
        background: brighter(1 - 0.001 * n),
        ...weather[SPOILED.get(n)],
      };
      const light = renderSky(sensor, seen, n / 4, (n * 5) % 3);
      const cards = {
        IMAGETYP: 'Light',
        EXPTIME: 60,
        GAIN: 100,
        'CCD-TEMP': -10,
        FILTER: 'L-Pro',
        'DATE-OBS': new Date(Date.UTC(2026, 7, 12, 21, n))
          .toISOString()
          .slice(0, 19),
      };
      const counts = expose(sensor, { seed: 100 + n, exposureSec: 60, light });
      return [nameOf(n), memoryFits(sensor, counts, { cards }).bytes];
    }),
  );
};
let night;

/** Its screenshots land in e2e/output. */
const judgeNight = (size, language) => async (app) => {
  const { page, see, tap, control } = app;
  const t = i18n.getFixedT(language);
  const viewer = viewerOf(app);
  const look = async (name) => {
    await app.seePicture();
    await page.waitForTimeout(600);
    await app.shoot(`night-${size}-${language}-${name}`);
  };
  await viewer.openList((night ??= shootNight()), t('library.open'));
  await see(t('stacking.verdict.good'));
  await look('first');

  await control('switch', t('viewer.night.graph')).click();
  await see(t('viewer.night.doubtful', { doubtful: SPOILED.size }));
  await look('graph');
  const plot = await control('img', t('viewer.night.graph')).boundingBox();
  const bands = await page.getByTestId('doubtful-frames').getAttribute('d');
  const found = [];
  for (const [, x] of bands.matchAll(/M([\d.]+)/g)) {
    // A glove misses by a little.
    await page.mouse.click(plot.x + Number(x) + 3, plot.y + plot.height / 2);
    const index = [...SPOILED.keys()][found.length];
    await see(`${index + 1} / ${COUNT}`);
    await see(t(`stacking.verdict.${SPOILED.get(index)}`));
    await tap(t('viewer.reject'));
    await see(t('viewer.rejected'));
    await look(`${index + 1}-${SPOILED.get(index)}`);
    const card = control('group', t('viewer.figures.title'));
    const name = t(`stacking.verdict.${SPOILED.get(index)}`);
    assert.equal((await card.innerText()).split(name).length, 2, 'said once');
    found.push(index);
  }
  // The last is at dawn, and does not dazzle.
  const { around } = await viewer.pixels();
  const dawn = Array.from({ length: 99 }, (_, x) => around(x + 100, 0)[1]);
  assert.ok(dawn.sort((a, b) => a - b)[49] < 100, `${dawn}`);
  assert.deepEqual(found, [...SPOILED.keys()]);
  await see(new RegExp(t('viewer.night.rejected', { rejected: SPOILED.size })));

  await app.relaunch();
  await tap(nameOf(0));
  for (let index = 0; index < COUNT; index++) {
    if (index > 0) await tap(t('viewer.step.next'));
    await see(`${index + 1} / ${COUNT}`);
    await see(t(SPOILED.has(index) ? 'viewer.keep' : 'viewer.reject'));
  }
};

for (const [size, language, locale] of [
  ['phone', 'en', 'en-US'],
  ['phone', 'zh', 'zh-CN'],
  ['small', 'en', 'en-US'],
  ['tablet', 'zh', 'zh-CN'],
]) {
  appTest(
    `six spoiled lights of 48 are found from the graph and rejected: ${size}, ${language}`,
    judgeNight(size, language),
    { screen: SCREENS[size], locale },
  );
}

const SHAPE = { width: 1600, height: 1000 };
/** Each frame is 10 counts above the one before, and every pixel differs from its neighbours. */
const valueAt = (n, { x, y }) =>
  y === 0 && x < 2 ? 255 * x : 40 + 10 * n + ((7 * x + 13 * y) % 32);
const stairs = (count) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, n) => [
      `${n + 1}.fits`,
      frameOf(SHAPE, (at) => valueAt(n, at), { EXPTIME: 30 }),
    ]),
  );

appTest(
  'buttons, arrow keys, swipes and play go through the list',
  async (app) => {
    const { page, see, tap, control } = app;
    const viewer = viewerOf(app);
    await viewer.openList(stairs(4));
    assert.ok(await control('button', 'Previous frame').isDisabled());
    await tap('Next frame');
    await see('2 / 4');
    await page.keyboard.press('ArrowRight');
    await see('3 / 4');
    await page.keyboard.press('ArrowLeft');
    await see('2 / 4');

    const [x, y] = viewer.centre;
    const swipe = async (by) => {
      await page.mouse.move(x, y);
      await page.mouse.down();
      await page.mouse.move(x + by, y + 10, { steps: 5 });
      await page.mouse.up();
    };
    await swipe(-120);
    await see('3 / 4');
    await swipe(120);
    await see('2 / 4');
    await tap(/^Zoom/);
    await viewer.zoomIs(100);
    await swipe(-120);
    await page.waitForTimeout(500);
    await see('2 / 4');

    await tap('Play');
    for (const at of [4, 1])
      await page.waitForFunction(
        `document.body.innerText.includes('${at} / 4')`,
      );
    await tap('Pause');
    const paused = await app.text(/^\d \/ 4$/).innerText();
    await page.waitForTimeout(1000);
    assert.equal(await app.text(/^\d \/ 4$/).innerText(), paused);
  },
);

appTest(
  'a step keeps the place and a plain stretch, and never shows black',
  async (app) => {
    const { page, tap, seePicture } = app;
    const viewer = viewerOf(app);
    await viewer.openList(stairs(6));
    await seePicture();
    await tap('Reset');
    const [x, y] = viewer.centre;
    await page.mouse.move(x + 60, y - 40);
    await page.mouse.wheel(0, -3000);
    await viewer.zoomIs(800);
    const row = async () => {
      const { around } = await viewer.pixels();
      return Array.from({ length: 30 }, (_, i) => around(8 * i, 0)[0]);
    };
    const first = await eventually(async () => {
      const levels = await row();
      levels
        .slice(1)
        .forEach((level, i) => assert.equal((level - levels[i] + 32) % 32, 7));
      return levels;
    });

    await page.evaluate(`{
    window.darkest = 255;
    const watch = () => {
      const gl = document.querySelector('[aria-label^="Picture of"] canvas')?.getContext('webgl2');
      const pixel = new Uint8Array(4);
      gl?.readPixels(400, 200, 1, 1, gl.RGBA, gl.UNSIGNED_BYTE, pixel);
      darkest = Math.min(darkest, pixel[0]);
      requestAnimationFrame(watch);
    };
    watch();
  }`);
    // Faster than the neighbours can be read ahead.
    for (const [steps, n] of [
      [1, 1],
      [4, 5],
    ]) {
      for (let step = 0; step < steps; step++)
        await page.keyboard.press('ArrowRight');
      await eventually(async () =>
        assert.deepEqual(
          await row(),
          first.map((level) => level + 10 * n),
        ),
      );
    }
    assert.ok((await page.evaluate('darkest')) >= 40);

    // The frames that were passed have kept nothing.
    await tap('Back');
    await tap('2.fits');
    await seePicture();
    await eventually(async () => {
      const { around } = await viewer.pixels();
      assertNear(around(0, 0)[0], 0.15 * 255, 25);
      assert.equal(around(-320, 0)[0], 0);
    });
    assert.notEqual(await viewer.valueOf('Black point'), 0);
  },
);

appTest('a frame that has moved can be stepped past', async (app) => {
  const { tap, see, disk, control } = app;
  const viewer = viewerOf(app);
  await viewer.openList(stairs(4));
  await disk.remove('4.fits');
  const next = await control('button', 'Next frame').boundingBox();
  for (let step = 0; step < 3; step++) await tap('Next frame');
  await see('File no longer accessible – relink');
  assert.deepEqual(await control('button', 'Next frame').boundingBox(), next);
  await app.shoot('night-moved');
  await tap('Previous frame');
  await control('img', 'Picture of 3.fits').waitFor();
});

appTest(
  'the graph has a scale, times and the star count, and leaves out calibration frames',
  async (app) => {
    const darks = [1, 2, 3].map((n) => [
      `dark${n}.fits`,
      frameOf(SHAPE, (at) => valueAt(n, at), {
        IMAGETYP: 'Dark',
        'DATE-OBS': '2026-08-13T05:55:00',
      }),
    ]);
    const lights = Object.entries((night ??= shootNight())).slice(0, 4);
    await viewerOf(app).openList(Object.fromEntries([...lights, ...darks]));
    await app.control('switch', 'Night graph').click();
    await app.see('None doubtful');
    await app.see('Stars');
    const labels = (await app.control('img', 'Night graph').innerText()).split(
      '\n',
    );
    assert.deepEqual(labels.slice(6), ['21:00', '21:01', '21:02', '21:03']);
    const radius = parseFloat(
      (await app.control('group', 'Figures').innerText()).split('\n')[1],
    );
    assert.ok(labels[0] > radius && radius > labels[1], `${labels}`);
  },
);

appTest(
  'Back brings the row of the last frame into view, and leaves one that is',
  async (app) => {
    const { page, tap, see, control } = app;
    const name = (n) => `${n}.fits`;
    await viewerOf(app).openList(
      Object.fromEntries(
        Array.from({ length: 20 }, (_, n) => [
          name(n + 1),
          frameOf({ width: 9, height: 9 }, ({ x }) => x + n),
        ]),
      ),
    );
    for (let step = 1; step < 18; step++)
      await page.keyboard.press('ArrowRight');
    await see('18 / 20');
    await tap('Back');
    const row = () => control('button', name(18)).boundingBox();
    await eventually(async () => {
      const now = await row();
      assert.ok(
        now.y > 60 && now.y + now.height <= SCREENS.phone.height,
        `${now.y}`,
      );
    });
    await page.waitForTimeout(500);
    const box = await row();
    await tap(name(17));
    await see('17 / 20');
    await tap('Back');
    await page.waitForTimeout(500);
    assert.deepEqual(await row(), box);
  },
);
