import assert from 'node:assert/strict';

import { appTest } from './app';
import { newProject, nightOnDisk, stack } from './project-steps';

const ONE_CORE = /^Only one processor core/;

const stackAndSave = async (app, name, lights) => {
  await newProject(app, name, lights);
  await stack(app);
  app.disk.queueSave(name);
  await app.tap('Save');
  await app.see(/^Saved as /);
  await app.tap('Back');
  await app.tap('Back');
  return app.disk.read(name);
};

appTest(
  'a stack is the same on Web Workers and where none can start, which is said until they can',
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
    await app.goTo('Settings');
    await app.see('Memory guard');
    assert.equal(await app.text(ONE_CORE).count(), 0);

    await app.relaunch();
    await app.page.evaluate(
      `window.RealWorker = Worker; window.Worker = function () { throw new Error('No workers'); }; null`,
    );
    assert.deepEqual(
      await stackAndSave(app, 'in-place.fits', lights),
      onWorkers,
    );
    await app.goTo('Settings');
    await app.see(ONE_CORE);
    await app.see(/Cause: No workers$/);
    await app.shoot('settings-one-core');

    await app.page.evaluate('window.Worker = RealWorker; null');
    await stackAndSave(app, 'again.fits', lights);
    await app.goTo('Settings');
    await app.see('Memory guard');
    assert.equal(await app.text(ONE_CORE).count(), 0);
  },
);
