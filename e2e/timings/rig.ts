import { execFileSync } from 'node:child_process';
import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { namesIn, syntheticFiles } from '../../tools/bench/frames';

const SENSOR = { width: 4144, height: 2822, bitpix: 16, pattern: null };
export const folder = mkdtempSync(join(tmpdir(), 'fieldstack-timings-'));

export const putFrames = async ({ disk }, set) => {
  for (const file of syntheticFiles({ ...SENSOR, count: 1, ...set })) {
    const source = await file.open();
    const bytes = await source.read(0, source.size);
    writeFileSync(join(folder, file.name), bytes);
    await disk.put(file.name, bytes);
  }
  return namesIn({ count: 1, ...set });
};

export const seconds = async (work) => {
  const start = performance.now();
  await work();
  return (performance.now() - start) / 1000;
};

export const compare = async (name, onScreen, args) => {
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
export const untilShown = ({ page }, words) =>
  page.waitForFunction(`${words}.test(document.body.textContent)`, null, {
    polling: 20,
  });

/** The gaps between the frames that the page draws during `gesture`. */
export const printSmoothness = async ({ page }, name, gesture) => {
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
