import assert from 'node:assert/strict';

import { appTest, SCREENS } from './app';
import {
  addLights,
  chooseMasterFile,
  newProject,
  nightOnDisk,
} from './project-steps';

const startIsDisabled = ({ control }) =>
  control('button', 'Start').isDisabled();
const slotText = async ({ control }, type) =>
  (await control('button', `Master ${type}`).innerText()).replace(/\s+/g, ' ');

appTest('acceptance 8: start rules', async (app) => {
  const { disk, see, control } = app;
  const [first, second] = await nightOnDisk(disk).lights(2);
  const smaller = nightOnDisk(disk, { width: 160, height: 120 });
  await newProject(app, 'M 27', [first]);
  assert.ok(await startIsDisabled(app));

  await addLights(app, [await smaller.light('small.fits', smaller.counts())]);
  await see(
    'No 2 included lights match. Size mismatch: 160×120, the reference is 320×240',
  );
  assert.ok(await startIsDisabled(app));

  await addLights(app, [second]);
  await see(/^small\.fits will be skipped\. Size mismatch/);
  await see('No calibration');
  assert.ok(!(await startIsDisabled(app)));
  await control('checkbox', 'Include light_2.fits').click();
  await see(/^No 2 included lights match/);
  await control('checkbox', 'Include light_2.fits').click();

  await chooseMasterFile(app, 'dark', await smaller.dark());
  await see(
    'Calibration size mismatch: the dark is 160×120, the frames are 320×240',
  );
  assert.ok(await startIsDisabled(app));
});

appTest(
  'masters are ranked with reasons, and the best fills its slot',
  async (app) => {
    const { disk, page, tap, see } = app;
    const night = nightOnDisk(disk);
    const lights = await night.lights(2);
    await newProject(app, 'First', lights);
    assert.match(
      await slotText(app, 'dark'),
      /No match Shoot with 60 s · gain 100 · -10 °C/,
    );
    for (const path of [
      await night.dark('gain.fits', { GAIN: 0 }),
      await night.dark('right.fits'),
      await nightOnDisk(disk, { width: 160 }).dark('narrow.fits'),
      await night.dark('nameless.fits', { INSTRUME: '' }),
      await night.dark('warm.fits', { 'CCD-TEMP': -2 }),
    ])
      await chooseMasterFile(app, 'dark', path);
    await see('The dark differs from the lights: 8 °C warmer');
    assert.ok(!(await startIsDisabled(app)));
    await tap('Back');

    await newProject(app, 'Second', lights);
    await see('light − dark');
    assert.match(await slotText(app, 'dark'), /Matches · auto right/);
    await tap('Master dark');
    const rows = await page
      .getByRole('dialog')
      .getByRole('button')
      .filter({ hasText: '20 frames' })
      .allInnerTexts();
    assert.deepEqual(
      rows
        .map((row) => row.split('\n'))
        .map((lines) => [lines[1], lines.at(-1)]),
      [
        ['right', 'Matches'],
        ['nameless', 'Camera unknown'],
        ['warm', '8 °C warmer'],
        ['gain', 'Gain 0, lights are 100'],
        ['narrow', 'Different size'],
      ],
    );

    await tap('None');
    await app.relaunch();
    await app.goTo('Stacks');
    await tap('Second');
    await see('No calibration');
  },
);

appTest(
  'with no match the builder is offered, and its master goes into the slot though it differs',
  async (app) => {
    const { disk, tap, see } = app;
    const night = nightOnDisk(disk);
    await newProject(app, 'M 27', await night.lights(2));
    await tap('Build a master dark');
    await see('Master builder');
    disk.queuePick(...(await night.darks(3, { 'CCD-TEMP': -2 })));
    await tap('Add files');
    await tap('Build');
    disk.queueSave();
    await tap('Save');
    await see('light − dark');
    assert.match(await slotText(app, 'dark'), /Nearest · auto master_dark_60s/);
    await see('The dark differs from the lights: 8 °C warmer');
  },
);

appTest(
  'the calibration preview shows one light before and after',
  async (app) => {
    const { disk, page, tap, see, text, control } = app;
    const night = nightOnDisk(disk);
    await newProject(app, 'M 27', await night.lights(1));
    await chooseMasterFile(app, 'dark', await night.dark());
    await chooseMasterFile(app, 'flat', await night.flat());
    await tap('Preview calibration');

    const pair = async (label) =>
      (await text(label).locator('..').innerText()).match(/\d+/g).map(Number);
    // The simulated sensor has 60 hot pixels, and vignetting.
    const [hotBefore, hotAfter] = await pair('Hot pixels');
    assert.ok(
      hotBefore >= 50 && hotAfter < hotBefore / 4,
      `${hotBefore} → ${hotAfter}`,
    );
    const [flatBefore, flatAfter] = await pair('Corners ÷ centre');
    assert.ok(
      flatBefore < 90 && Math.abs(flatAfter - 100) <= 1,
      `${flatBefore} → ${flatAfter}`,
    );

    const calibrated = control('img', 'light_1.fits, calibrated');
    const after = await calibrated.screenshot();
    await calibrated.click();
    const before = await control('img', 'light_1.fits, raw').screenshot();
    assert.ok(!before.equals(after));

    await tap('Back');
    await see('Lights');
    await page.waitForTimeout(500);
    assert.deepEqual((await disk.appStorage()).files, []);
  },
);

appTest(
  'moved lights block Start by name until they are relinked or unticked',
  async (app) => {
    const { disk, tap, see, control } = app;
    await newProject(app, 'M 27', await nightOnDisk(disk).lights(4));
    await see('No calibration');
    for (const n of [2, 3, 4])
      await disk.move(`night/light_${n}.fits`, `card/light_${n}.fits`);
    await tap('Back');
    await tap('M 27');
    await see('light_2.fits and 2 more: File no longer accessible – relink');
    assert.ok(await startIsDisabled(app));

    disk.queuePick('card/light_2.fits');
    await tap('Relink');
    await control('checkbox', 'Include light_3.fits').click();
    await see('light_4.fits: File no longer accessible – relink');
    disk.queueFolderPick('card');
    await tap('Relink folder');
    await see('2 files relinked');
    await see('No calibration');
    assert.ok(!(await startIsDisabled(app)));
  },
);

appTest(
  'a dark of another exposure is fitted, unless that is turned off',
  async (app) => {
    const { disk, tap, see, text, control } = app;
    const night = nightOnDisk(disk);
    await newProject(app, 'M 27', await night.lights(4));
    await chooseMasterFile(
      app,
      'dark',
      await night.dark('long.fits', { EXPTIME: 120 }),
    );
    await see('light − dark · hot pixels × 0.50');
    await chooseMasterFile(app, 'bias', await night.bias());
    await see('light − bias − 0.50 × (dark − bias)');

    // Folded, the warnings leave all three slots in view.
    const [flat, folded] = await Promise.all(
      ['Master flat', 'Before you start'].map((name) =>
        control('button', name).boundingBox(),
      ),
    );
    assert.ok(flat.y + flat.height <= folded.y);
    await tap('Before you start');
    await see(/^The dark does not fit these lights: .* 50% strength/);
    await tap('Close');

    const pitsAfter = async () => {
      await tap('Preview calibration');
      const figures = await text('Black pits').locator('..').innerText();
      await tap('Back');
      return Number(/\d+$/.exec(figures)[0]);
    };
    assert.ok((await pitsAfter()) < 15);
    await tap('Master dark');
    await control('checkbox', 'Fit the dark to each light').click();
    await tap('Close');
    await see('light − dark · the bias is not needed');
    assert.ok((await pitsAfter()) > 50);
  },
);

appTest('the Viewer’s Reject and Keep are a project’s ticks', async (app) => {
  const { disk, page, tap, see, control } = app;
  const night = nightOnDisk(disk);
  const clouded = await night.light(
    'night/light_5.fits',
    night.counts(0, 0, (sky) => sky.map((value) => 750 + value / 4)),
  );
  await newProject(app, 'M 27', [...(await night.lights(4)), clouded]);
  await see('4 of 5');
  await tap('light_4.fits');
  await see('4 / 5');
  await tap('Reject');
  await page.keyboard.press('ArrowRight');
  await see('5 / 5');
  await tap('Keep');
  await tap('Back');
  assert.deepEqual(
    await Promise.all(
      [4, 5].map((n) =>
        control('checkbox', `Include light_${n}.fits`).isChecked(),
      ),
    ),
    [false, true],
  );
});

appTest('a double tap on the name’s Done opens no slot', async (app) => {
  const { page, tap, see, control } = app;
  await app.goTo('Stacks');
  await tap('New project');
  const { x, y, width, height } = await control('button', 'Done').boundingBox();
  // Timed in the page, since a busy machine would make two taps of it.
  await page.evaluate(`new Promise((resolve) => {
    const tap = () => document.elementFromPoint(${x + width / 2}, ${y + height - 4}).click();
    const drawn = new MutationObserver(() => {
      if (!document.querySelector('[aria-label="Master bias"]')) return;
      drawn.disconnect();
      setTimeout(() => resolve(tap()));
    });
    drawn.observe(document.body, { childList: true, subtree: true });
    tap();
  })`);
  await see('Include at least 2 lights');
  assert.equal(await page.getByRole('dialog').count(), 0);
});

for (const screen of [SCREENS.small, { width: 500, height: 820 }])
  appTest(
    `at ${screen.width} px two targets, seven filters, a name and a warning are in view whole`,
    async (app) => {
      const { disk, tap, see, text, control } = app;
      const night = nightOnDisk(disk);
      const filters = ['L', 'L', 'R', 'G', 'B', 'Ha', 'OIII', 'SII'];
      const nameOf = (n) => `Light_M33_60.0s_Bin1_gain100_-10.0C_000${n}.fits`;
      for (const [n, FILTER] of filters.entries())
        await night.light(`M33/${nameOf(n)}`, night.counts(n, 0), {
          FILTER,
          OBJECT: 'M33',
        });
      disk.queuePick(
        await night.light('M33/other.fits', night.counts(0, 1), {
          OBJECT: 'M45',
        }),
      );
      await tap('Open FITS');
      await app.seePicture();
      await tap('Back');
      await newProject(app, 'M33');
      disk.queueFolderPick('M33');
      await tap('Add folder');
      await chooseMasterFile(
        app,
        'dark',
        await night.dark('loud.fits', { GAIN: 300 }),
      );
      for (const words of ['Files', 'Folder', 'Library', /^\d\.\d\d\spx$/])
        await see(words);

      for (const part of [
        control('radio', 'SII'),
        text(nameOf(0)),
        text('The dark differs from the lights: Gain 300, lights are 100'),
      ]) {
        const shown = await part.evaluate(
          (element) =>
            new Promise((resolve) =>
              new IntersectionObserver(([{ intersectionRatio }]) =>
                resolve(
                  (intersectionRatio * element.clientWidth) /
                    element.scrollWidth,
                ),
              ).observe(element),
            ),
        );
        assert.ok(shown > 0.99, `${part}: ${shown}`);
      }
    },
    { screen },
  );
