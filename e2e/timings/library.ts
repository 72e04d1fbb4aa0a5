import { seedLibrary } from '../season';
import { putFrames, seconds } from './rig';

const ROWS = 10_000;
const FIRST_ROW = '[aria-label$=".fit"]';

/** Playwright's own waits look ever less often, and its roles walk the whole page. */
const untilVisible = ({ page }, selector) =>
  page.waitForFunction(
    `document.querySelector('${selector}')?.checkVisibility({ visibilityProperty: true })`,
    null,
    { polling: 'raf' },
  );

const timeLibrary = async (app) => {
  const { page } = app;
  const launch = await seconds(async () => {
    await page.goto(new URL(page.url()).origin, { waitUntil: 'commit' });
    await untilVisible(app, FIRST_ROW);
  });
  // The user takes a moment too, in which the thumbnails finish.
  await page.waitForTimeout(2000);
  const open = await seconds(async () => {
    await page.locator(FIRST_ROW).first().dispatchEvent('click');
    await untilVisible(app, '[role=slider]');
  });
  await page.waitForTimeout(2000);
  const back = await seconds(async () => {
    await page.locator('[aria-label=Back]').dispatchEvent('click');
    await untilVisible(app, FIRST_ROW);
    await page.evaluate('new Promise(requestAnimationFrame)');
  });
  return { Launch: launch, 'Opening a frame': open, Back: back };
};

export const season = async (app) => {
  const light = { kind: 'light', width: 1080, height: 1920, pattern: 'GRBG' };
  app.disk.queuePick(...(await putFrames(app, light)));
  await app.tap('Open FITS');
  await app.see(/Clipped high/);
  const few = await timeLibrary(app);
  await seedLibrary(app, ROWS - 1);
  const many = await timeLibrary(app);
  for (const [name, time] of Object.entries(many)) {
    const verdict = time < 1 ? '' : ' (**misses** 1 s)';
    console.log(
      `| ${name}, 10,000 Library rows | ${time.toFixed(2)} s${verdict} | | ${(time / few[name]).toFixed(1)}× one row's |`,
    );
  }
};
