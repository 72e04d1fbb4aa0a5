import { execFileSync } from 'node:child_process';

import { keepDrawings } from '../canvas';
import { printSmoothness, putFrames } from './rig';

export const sliderDrag = async (app) => {
  const { page, disk, tap, see, control } = app;
  disk.queuePick(...(await putFrames(app, { kind: 'light', pattern: 'RGGB' })));
  await tap('Open FITS');
  await see(/Clipped high/);
  await control('tab', 'Gamma').click();
  const { x, y, width, height } = await control(
    'slider',
    'Gamma',
  ).boundingBox();
  await page.mouse.move(x + 0.2 * width, y + height / 2);
  await page.mouse.down();
  await printSmoothness(app, 'Dragging Gamma on 12 MP Bayer', () =>
    page.mouse.move(x + 0.8 * width, y + height / 2, { steps: 60 }),
  );
};

const STEPS = 200;
/** How long a user looks at each frame. */
const LOOK_MS = 700;

// From the key's press until the canvas holds other pixels, drawing included.
const WATCH_STEP = `{
  const gl = document.querySelector('[aria-label^="Picture of"] canvas').getContext('webgl2');
  const patch = () => {
    const bytes = new Uint8Array(4 * 64);
    gl.readPixels(420, 220, 8, 8, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
    return bytes.join();
  };
  const before = patch();
  window.stepped = new Promise((resolve) =>
    addEventListener('keydown', ({ timeStamp }) => {
      const look = () => setTimeout(() =>
        patch() === before ? requestAnimationFrame(look) : resolve(performance.now() - timeStamp));
      requestAnimationFrame(look);
    }, { once: true, capture: true }));
  null;
}`;

/** The resident megabytes of the page, its workers and the graphics process, with no collection forced. */
const residentMb = async ({ context }) => {
  const session = await context.browser().newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const ids = processInfo
    .filter(({ type }) => /renderer|GPU/.test(type))
    .map(({ id }) => id);
  const kilobytes = execFileSync('ps', [
    '-o',
    'rss=',
    '-p',
    ids.join(),
  ]).toString();
  return Math.round(
    kilobytes
      .trim()
      .split(/\s+/)
      .reduce((sum, it) => sum + Number(it), 0) / 1024,
  );
};

/** To and fro over more frames than the Viewer holds. */
const walk = (name, zoomedIn) => async (app) => {
  const { page, disk, tap, see, control } = app;
  const set = {
    kind: 'light',
    pattern: 'RGGB',
    width: 6248,
    height: 4176,
    count: 8,
  };
  const lights = await putFrames(app, set);
  // Putting the frames on the disk leaves a gigabyte of garbage.
  await app.relaunch();
  await page.requestGC();
  await keepDrawings(page);
  disk.queuePick(...lights);
  await tap('Open FITS');
  await tap(lights[0]);
  await see(/Clipped high/);
  if (zoomedIn) {
    await tap(/^Zoom/);
    await control('button', 'Zoom 100%').waitFor();
  }
  const [times, memory] = [[], []];
  for (let step = 0; step < STEPS; step++) {
    await page.waitForTimeout(LOOK_MS);
    await page.evaluate(WATCH_STEP);
    const isForward = Math.floor(step / (set.count - 1)) % 2 === 0;
    await page.keyboard.press(isForward ? 'ArrowRight' : 'ArrowLeft');
    times.push(await page.evaluate('stepped'));
    if (step % 40 === 39) memory.push(await residentMb(app));
  }
  times.sort((a, b) => a - b);
  const [usual, slow] = [0.5, 0.95].map((share) =>
    Math.round(times[share * STEPS]),
  );
  console.log(
    `| A step to a neighbour, 26 MP Bayer ${name} | ${usual} ms, 95% within ${slow} | | |`,
  );
  console.log(
    `| Memory after every 40 of ${STEPS} such steps | ${memory.join(', ')} MB | | |`,
  );
};

export const steps = walk('at fit', false);
export const stepsZoomedIn = walk('at 100%', true);
