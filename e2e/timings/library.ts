import { fillFolder, seedLibrary } from '../season';
import { frameOf } from '../viewer-steps';
import { printSmoothness, putFrames, seconds } from './rig';

const ROWS = 10_000;
const RUNS = 3;
const ROW = '[aria-label$=".fit"]';

/** Playwright's own waits look ever less often, and its roles walk the whole page. */
const untilVisible = ({ page }, selector) =>
  page.waitForFunction(
    `[...document.querySelectorAll('${selector}')].some((node) => node.checkVisibility({ visibilityProperty: true }))`,
    null,
    { polling: 'raf' },
  );

const stepsOf = (app) => ({
  async Launch() {
    const { origin } = new URL(app.page.url());
    await app.page.goto(origin, { waitUntil: 'commit' });
    await untilVisible(app, ROW);
  },
  async 'Opening a frame'() {
    await app.page.locator(ROW).first().dispatchEvent('click');
    await untilVisible(app, '[role=slider]');
  },
  async Back() {
    await app.page.locator('[aria-label=Back]').dispatchEvent('click');
    await untilVisible(app, ROW);
    await app.page.evaluate('new Promise(requestAnimationFrame)');
  },
});

/** The best time of each step. */
const timeLibrary = async (app) => {
  const best = {};
  for (let run = 0; run < RUNS; run++) {
    for (const [name, step] of Object.entries(stepsOf(app))) {
      best[name] = Math.min(best[name] ?? Infinity, await seconds(step));
      // The user takes a moment too, in which the pictures finish.
      await app.page.waitForTimeout(2000);
    }
  }
  return best;
};

const timeSeason = (inFolders) => async (app) => {
  const light = { kind: 'light', width: 1080, height: 1920, pattern: 'GRBG' };
  app.disk.queuePick(...(await putFrames(app, light)));
  await app.tap('Open FITS');
  await app.seePicture();
  const few = await timeLibrary(app);
  await app.see(/^[\d.]+ px$/);
  await seedLibrary(app, ROWS - 1, inFolders);
  for (const [name, time] of Object.entries(await timeLibrary(app))) {
    const verdict = time < 1 ? '' : ' (**misses** 1 s)';
    console.log(
      `| ${name}, 10,000 measured lights in ${inFolders ? '50 folders' : 'the Library'} | ${time.toFixed(2)} s${verdict}; with one, ${few[name].toFixed(2)} s | | |`,
    );
  }
};

export const season = timeSeason(false);
export const seasonInFolders = timeSeason(true);

/** Darks, which are not measured, so that listing is all that runs beside the steps. */
export const followedFolder = async (app) => {
  const { page, disk, tap } = app;
  const cards = { IMAGETYP: 'Dark', 'DATE-OBS': '2026-01-01T00:00:00' };
  const dark = frameOf({ width: 64, height: 48 }, (x, y) => (x * y) % 9, cards);
  // A browser takes about a minute to store 5,000 handles.
  app.context.setDefaultTimeout(300_000);
  for (const count of [100, 5000]) {
    const name = `night${count}`;
    await disk.put(`${name}/0.fit`, dark);
    await fillFolder(app, name, count);
    disk.queueFolderPick(name);
    await tap('Open folder');
    await tap(`0.fit${count > 100 ? ` (${name})` : ''}`);
    await app.seePicture();
    await page.waitForTimeout(2000);
    const title = `80 steps in a followed folder of ${count.toLocaleString('en')}`;
    await printSmoothness(app, title, async () => {
      for (let step = 0; step < 80; step++) {
        await page.keyboard.press('ArrowRight');
        await page.waitForTimeout(250);
      }
    });
    await app.relaunch();
  }
};
