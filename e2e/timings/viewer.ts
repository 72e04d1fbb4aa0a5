import { execFileSync } from 'node:child_process';

import { keepDrawings } from '../canvas';
import { printSmoothness, putFrames } from './rig';

export const sliderDrag = async (app) => {
  const { page, disk, tap, control, seePicture } = app;
  disk.queuePick(...(await putFrames(app, { kind: 'light', pattern: 'RGGB' })));
  await tap('Open FITS');
  await seePicture();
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

// From the key's press to each change of the canvas, drawing included.
const WATCH_STEPS = `{
  const gl = document.querySelector('[aria-label^="Picture of"] canvas').getContext('webgl2');
  const patch = () => {
    const bytes = new Uint8Array(4 * 64);
    gl.readPixels(420, 220, 8, 8, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
    return bytes.join();
  };
  let [before, pressedAt] = [patch(), 0];
  window.changes = [];
  addEventListener('keydown', ({ timeStamp }) => {
    pressedAt = timeStamp;
    changes.push([]);
  }, { capture: true });
  const look = () => setTimeout(() => {
    const now = patch();
    if (now !== before) changes.at(-1)?.push(performance.now() - pressedAt);
    before = now;
    requestAnimationFrame(look);
  });
  look();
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

/** To and fro over more frames than the Viewer holds. Close up, a step ends only when its true pixels show. */
const walk = (name, closeUp?) => async (app) => {
  const { page, disk, tap, seePicture } = app;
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
  const idle = await residentMb(app);
  await keepDrawings(page);
  disk.queuePick(...lights);
  await tap('Open FITS');
  await tap(lights[0]);
  await seePicture();
  await closeUp?.(app);
  await page.waitForTimeout(3 * LOOK_MS);
  await page.evaluate(WATCH_STEPS);
  const memory = [];
  for (let step = 0; step < STEPS; step++) {
    const isForward = Math.floor(step / (set.count - 1)) % 2 === 0;
    await page.keyboard.press(isForward ? 'ArrowRight' : 'ArrowLeft');
    await page.waitForFunction('changes.at(-1).length > 0', null, {
      polling: 50,
    });
    await page.waitForTimeout(LOOK_MS);
    if (step % 40 === 39) memory.push((await residentMb(app)) - idle);
  }
  const times = (await page.evaluate('changes'))
    .map((changes) => changes.at(closeUp ? -1 : 0))
    .sort((a, b) => a - b);
  const [usual, slow] = [0.5, 0.95].map((share) =>
    Math.round(times[share * STEPS]),
  );
  console.log(
    `| A step to a neighbour, 26 MP Bayer ${name} | ${usual} ms, 95% within ${slow} | | |`,
  );
  console.log(
    `| Memory after every 40 of ${STEPS} such steps | ${memory.join(', ')} MB over the ${idle} of an empty Library | | |`,
  );
};

export const steps = walk('at fit');
export const stepsZoomedIn = walk('at 100%', ({ tap }) => tap(/^Zoom/));
export const stepsInCorners = walk('in Corners', ({ control }) =>
  control('switch', 'Corners').click(),
);
