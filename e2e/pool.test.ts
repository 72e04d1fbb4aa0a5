import assert from 'node:assert/strict';

import { appTest } from './app';
import { newProject, nightOnDisk, stack } from './project-steps';

const stackAndSave = async (app, name, lights) => {
  await newProject(app, name, lights);
  await stack(app);
  app.disk.queueSave(name);
  await app.tap('Save');
  await app.see(/^Saved as /);
  return app.disk.read(name);
};

appTest(
  'a stack is the same on Web Workers and where none can start',
  async (app) => {
    const lights = await nightOnDisk(app.disk).lights(4);
    await app.page.evaluate(`{
    window.answers = 0;
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (...message) {
      this.addEventListener('message', () => window.answers++, { once: true });
      post.apply(this, message);
    };
  }`);
    const onWorkers = await stackAndSave(app, 'workers.fits', lights);
    assert.ok((await app.page.evaluate('window.answers')) > 1);

    await app.relaunch();
    await app.page.evaluate(
      `window.Worker = function () { throw new Error('No workers'); }; null`,
    );
    assert.deepEqual(
      await stackAndSave(app, 'in-place.fits', lights),
      onWorkers,
    );
  },
);
