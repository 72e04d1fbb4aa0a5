import assert from 'node:assert/strict';

import { memoryFits } from '@testing/frames';
import { drawLight, FIELD, starField } from '@testing/star-frames';

import { i18n } from '@/i18n';

import { appTest, NARROWEST, SCREENS } from './app';
import { eventually } from './canvas';
import { assertNear, frameOf, viewerOf } from './viewer-steps';

/** The controls and words of the page that are cut, lie in an inset or cover one another. */
const findClashes = ({ page }, { left = 0, right = 0, bottom = 0 }) =>
  page.evaluate(`(() => {
    const isPart = (node) =>
      node.matches('[role=button], [role=switch], [role=tab], [role=slider]') ||
      [...node.childNodes].some((child) => child.nodeType === Node.TEXT_NODE);
    const figures = document.querySelector('[role=group]').getBoundingClientRect();
    const isLeftOut = ({ node, box }) => node.closest('[role=group]') === document.querySelector('[role=group]') && box.left > figures.right;
    const parts = [...document.querySelectorAll('#root *')]
      .filter((node) => isPart(node) && !node.closest('[aria-hidden=true]'))
      .map((node) => ({ node, box: node.getBoundingClientRect(), name: node.ariaLabel ?? node.textContent }))
      .filter((part) => !isLeftOut(part));
    const shared = (a, b) => Math.min(
      Math.min(a.right, b.right) - Math.max(a.left, b.left),
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top));
    const holds = (a, b) =>
      b.left > a.left - 1 && b.right < a.right + 1 && b.top > a.top - 1 && b.bottom < a.bottom + 1;
    const safe = { left: ${left}, top: 0, right: innerWidth - ${right}, bottom: innerHeight - ${bottom} };
    return parts.flatMap(({ node, box, name }, n) => [
      ...(holds(safe, box) ? [] : [name + ' is outside']),
      ...(node.scrollWidth > node.clientWidth + 1 && !node.closest('[role=heading], [role=status]') ? [name + ' is cut'] : []),
      ...(node.role && node.role !== 'heading' && Math.min(box.width, box.height) < 43.9 ? [name + ' is small'] : []),
      ...parts.slice(n + 1)
        .filter((other) => node.contains(other.node) ? !holds(box, other.box) : shared(box, other.box) > 1)
        .map((other) => name + ' meets ' + other.name),
    ]);
  })()`);

/** The last has the most to say: it is soft, in colour and clipped at both ends. */
const lights = () => {
  const stars = starField(1, 130, 3000);
  const cards = {
    ...{
      BAYERPAT: 'RGGB',
      EXPTIME: 300,
      GAIN: 100,
      'CCD-TEMP': -10.5,
      FILTER: 'L-eXtreme',
    },
    'DATE-OBS': '2026-08-12T21:00:00.123456',
  };
  return Object.fromEntries(
    [1.3, 1.3, 1.3, 2.8].map((sigma, seed) => {
      const counts = drawLight(stars, { seed, sigma }).map((count) =>
        Math.min(9000, Math.max(770, count)),
      );
      return [
        `Light_NGC7000_300.0s_Bin1_L-eXtreme_20260812-2100_000${seed}.fits`,
        memoryFits(FIELD, counts, { cards }).bytes,
      ];
    }),
  );
};

for (const [name, screen, insets, language] of [
  ['667×375', SCREENS.small, {}, 'en'],
  ['667×375', SCREENS.small, {}, 'zh'],
  [
    '800×360 over a home bar',
    { width: 800, height: 360 },
    { bottom: 24 },
    'en',
  ],
  [
    '844×390 between notches',
    SCREENS.phone,
    { left: 47, right: 47, bottom: 21 },
    'en',
  ],
  ['a narrow window', { width: 500, height: 820 }, {}, 'en'],
  ['the narrowest window', NARROWEST, { bottom: 20 }, 'en'],
]) {
  appTest(
    `nothing overlaps or is cut at ${name}, ${language}`,
    async (app) => {
      const t = i18n.getFixedT(language);
      const check = (state) =>
        eventually(async () =>
          assert.deepEqual(await findClashes(app, insets), [], state),
        );
      await viewerOf(app).openList(lights(), t('library.open'));
      for (let step = 0; step < 3; step++) await app.tap(t('viewer.step.next'));
      await app.see(t('stacking.verdict.soft'));
      await app.seePicture();
      await check('open');
      const panel = await app
        .control('group', t('viewer.controls'))
        .boundingBox();
      assert.ok(panel.height < screen.height / 3.5, `${panel.height}`);
      const figures = await app
        .control('group', t('viewer.figures.title'))
        .boundingBox();
      const warning = await app
        .text(new RegExp(t('viewer.clipped.low', { share: '' })))
        .boundingBox();
      assert.ok(warning.x < figures.x + figures.width, 'a warning is left out');
      await app.tap(t('viewer.reject'));
      await check('rejected');
      for (const name of ['viewer.night.graph', 'viewer.corners']) {
        await app.control('switch', t(name)).click();
        await check(name);
        await app.control('switch', t(name)).click();
      }
      await app.tap(t('viewer.fold'));
      await check('folded');
    },
    { screen, insets, locale: language },
  );
}

for (const [name, screen] of Object.entries({
  phone: SCREENS.phone,
  tablet: SCREENS.tablet,
})) {
  appTest(
    `at fit a frame takes the whole height or width, turned unless that is undone: ${name}`,
    async (app) => {
      const viewer = viewerOf(app);
      // Grey, with a white block in the top left corner.
      const valueAt = ({ x, y }) =>
        x < 200 && y < 200 ? 1 : x === 500 && y === 999 ? 0 : 0.5;
      await viewer.open(
        frameOf({ width: 1080, height: 1920 }, valueAt, {}, -32),
      );
      await app.tap('Reset');
      const shows = (across, down, white) =>
        eventually(async () => {
          const zoom = Math.min(screen.width / across, screen.height / down);
          const [x, y] = [across, down].map((side) => (zoom * side) / 2 - 2);
          const { around } = await viewer.pixels();
          for (const [dx, dy] of [
            [-1, -1],
            [1, -1],
            [-1, 1],
            [1, 1],
          ])
            assertNear(
              around(dx * x, dy * y)[0],
              dx === white && dy < 0 ? 255 : 128,
              1,
            );
        });
      await shows(1920, 1080, 1);
      await viewer.switchInMenu('Turn portrait frames');
      await shows(1080, 1920, -1);
    },
    { screen },
  );
}

appTest(
  'one tap on the picture hides everything, and another brings it back',
  async (app) => {
    const { page } = app;
    const viewer = viewerOf(app);
    await viewer.open(frameOf({ width: 300, height: 200 }, ({ x }) => x));
    await page.mouse.click(...viewer.centre);
    await eventually(async () =>
      assert.equal((await page.locator('body').innerText()).trim(), ''),
    );
    await page.mouse.click(...viewer.centre);
    await app.control('button', 'Reset').waitFor();
  },
);
