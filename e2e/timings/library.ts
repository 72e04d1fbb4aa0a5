import { seedLibrary } from '../season';
import { putFrames, seconds } from './rig';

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

export const season = async (app) => {
  const light = { kind: 'light', width: 1080, height: 1920, pattern: 'GRBG' };
  app.disk.queuePick(...(await putFrames(app, light)));
  await app.tap('Open FITS');
  await app.seePicture();
  const few = await timeLibrary(app);
  await app.see(/^radius /);
  await seedLibrary(app, ROWS - 1);
  for (const [name, time] of Object.entries(await timeLibrary(app))) {
    const verdict = time < 1 ? '' : ' (**misses** 1 s)';
    console.log(
      `| ${name}, 10,000 measured lights in the Library | ${time.toFixed(2)} s${verdict}; with one, ${few[name].toFixed(2)} s | | |`,
    );
  }
};
