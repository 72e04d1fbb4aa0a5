// Times work through the screens in Chromium, beside the runner, on sizes that nothing was tuned to.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { namesIn, syntheticFiles } from '../tools/bench/frames';
import { openApp, stopBrowser } from './app';
import { addLights, chooseMasterFile, newProject } from './project-steps';

const SENSOR = { width: 4144, height: 2822, bitpix: 16, pattern: null };
const folder = mkdtempSync(join(tmpdir(), 'fieldstack-timings-'));

const putFrames = async ({ disk }, set) => {
  for (const file of syntheticFiles({ ...SENSOR, count: 1, ...set })) {
    const source = await file.open();
    const bytes = await source.read(0, source.size);
    writeFileSync(join(folder, file.name), bytes);
    await disk.put(file.name, bytes);
  }
  return namesIn({ count: 1, ...set });
};

const seconds = async (work) => {
  const start = performance.now();
  await work();
  return (performance.now() - start) / 1000;
};

const compare = async (name, onScreen, args) => {
  const run = () =>
    execFileSync(
      process.execPath,
      [resolve('tools/engine/run.js'), ...args, '--out', 'out.fit'],
      { cwd: folder },
    );
  const runner = Math.min(await seconds(run), await seconds(run));
  console.log(
    `| ${name} | ${onScreen.toFixed(2)} s | ${runner.toFixed(2)} s | ${(onScreen / runner).toFixed(1)}× |`,
  );
};

/** Playwright's own waits look ever less often, which would add to a time. */
const untilShown = ({ page }, words) =>
  page.waitForFunction(`${words}.test(document.body.textContent)`, null, {
    polling: 20,
  });

const master = async (app) => {
  const frames = await putFrames(app, { kind: 'dark', count: 15 });
  app.disk.queuePick(...frames);
  await app.goTo('Masters');
  await app.tap('New master');
  const checking = await seconds(async () => {
    await app.tap('Add files');
    await untilShown(app, /15 of 15 ticked/);
  });
  // The user takes a moment too, in which the thumbnails finish.
  await app.page.waitForTimeout(3000);
  const building = await seconds(async () => {
    await app.tap('Build');
    await untilShown(app, /Save/);
  });
  const args = ['master', '--type', 'dark', ...frames];
  await compare('Median master, 12 MP × 15: Build to result', building, args);
  await compare(
    'The same with adding and checking its frames',
    checking + building,
    args,
  );
};

const stack = async (app) => {
  const lights = await putFrames(app, { kind: 'light', count: 12 });
  const [dark] = await putFrames(app, { kind: 'masterDark', bitpix: -32 });
  const [flat] = await putFrames(app, { kind: 'masterFlat', bitpix: -32 });
  await newProject(app, 'Timing', lights);
  await chooseMasterFile(app, 'dark', dark);
  await chooseMasterFile(app, 'flat', flat);
  await app.page.waitForTimeout(3000);
  const stacking = await seconds(async () => {
    await app.tap('Start');
    await untilShown(app, /Unsaved/);
  });
  await compare('Stack, 12 MP × 12: Start to result', stacking, [
    'stack',
    '--dark',
    dark,
    '--flat',
    flat,
    ...lights,
  ]);
};

/** The gaps between the frames that the page draws during `gesture`. */
const printSmoothness = async ({ page }, name, gesture) => {
  await page.evaluate(`{
    window.drawn = [];
    const note = (time) => { drawn.push(time); requestAnimationFrame(note); };
    requestAnimationFrame(note);
  }`);
  await gesture();
  const times = await page.evaluate('drawn');
  const gaps = times
    .slice(1)
    .map((time, n) => time - times[n])
    .sort((a, b) => a - b);
  const [usual, longest] = [gaps[gaps.length >> 1], gaps.at(-1)].map(
    Math.round,
  );
  console.log(`| ${name} | ${usual} ms a frame, at most ${longest} | | |`);
};

const sliderDrag = async (app) => {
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

const longList = async (app) => {
  const lights = await putFrames(app, {
    kind: 'light',
    count: 500,
    width: 320,
    height: 200,
  });
  await newProject(app, 'Timing');
  const adding = await seconds(() => addLights(app, lights));
  console.log(`| Adding 500 lights | ${adding.toFixed(2)} s | | |`);
  await app.control('checkbox', `Include ${lights[0]}`).hover();
  await printSmoothness(app, 'Scrolling through them', async () => {
    for (let turn = 0; turn < 60; turn++) await app.page.mouse.wheel(0, 200);
  });
};

const main = async () => {
  console.log('| Job | Screens | Runner | Ratio |\n| --- | --- | --- | --- |');
  for (const job of [master, stack, sliderDrag, longList]) {
    const app = await openApp();
    await job(app);
    if (app.problems.length > 0) throw new Error(app.problems.join('\n'));
    await app.context.close();
  }
};

main().finally(async () => {
  await stopBrowser();
  rmSync(folder, { recursive: true });
});
