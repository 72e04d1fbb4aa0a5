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

export const stack = async (app) => {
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
