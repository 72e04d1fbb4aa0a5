import { addLights, chooseMasterFile, newProject } from '../project-steps';
import {
  compare,
  printSmoothness,
  putFrames,
  seconds,
  untilShown,
} from './rig';

export const master = async (app) => {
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

const FIGURES_STORED = `new Promise((resolve) => {
  indexedDB.open('fieldstack-records').onsuccess = ({ target }) => {
    const rows = target.result.transaction('rows').objectStore('rows').getAll(IDBKeyRange.bound('figures:', 'figures;'));
    rows.onsuccess = () => resolve(rows.result.flatMap((row) => row.split('\\n')).length);
  };
})`;

const COUNT_LIGHTS_READ = `{
  const slice = Blob.prototype.slice;
  Blob.prototype.slice = function (start, end) {
    if (this.name?.startsWith('light')) lightsRead += (end - start) / this.size;
    return slice.call(this, start, end);
  };
  window.lightsRead = 0;
}`;

/** The runner's time always includes measuring the lights, which the app starts as they are added. */
const timeStack = (afterRelaunch) => async (app) => {
  const lights = await putFrames(app, { kind: 'light', count: 12 });
  const [dark] = await putFrames(app, { kind: 'masterDark', bitpix: -32 });
  const [flat] = await putFrames(app, { kind: 'masterFlat', bitpix: -32 });
  await newProject(app, 'Timing', lights);
  await chooseMasterFile(app, 'dark', dark);
  await chooseMasterFile(app, 'flat', flat);
  if (afterRelaunch) {
    while ((await app.page.evaluate(FIGURES_STORED)) < lights.length)
      await app.page.waitForTimeout(500);
    await app.relaunch();
    await app.goTo('Stacks');
    await app.tap('Timing');
  }
  await app.page.waitForTimeout(3000);
  await app.page.evaluate(COUNT_LIGHTS_READ);
  const stacking = await seconds(async () => {
    await app.tap('Start');
    await untilShown(app, /Unsaved/);
  });
  const name = `Stack, 12 MP × 12${afterRelaunch ? ', after a relaunch' : ''}`;
  await compare(`${name}: Start to result`, stacking, [
    'stack',
    '--dark',
    dark,
    '--flat',
    flat,
    ...lights,
  ]);
  const timesRead = (await app.page.evaluate('lightsRead')) / lights.length;
  console.log(
    `| Its lights, read after Start | ${timesRead.toFixed(2)} times their size | | |`,
  );
};

export const stack = timeStack(false);
export const stackAfterRelaunch = timeStack(true);

export const longList = async (app) => {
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
