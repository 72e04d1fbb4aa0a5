import assert from 'node:assert/strict';

import { memoryFits, readWhole } from '@testing/frames';
import { turnOver } from '@testing/lights';
import { MemoryFile } from '@testing/memory-file';

import { appTest } from './app';
import {
  chooseMasterFile,
  newProject,
  nightOnDisk,
  slowCombining,
  stack,
  twoNightsOnDisk,
} from './project-steps';

const ownFiles = async (disk) => (await disk.appStorage()).files;
const readSaved = async (disk, path) =>
  readWhole(new MemoryFile(path, await disk.read(path)));
const cardOf = ({ cards }, wanted) =>
  cards.find(({ key }) => key === wanted)?.value;

const save = async ({ disk, tap, see }, path?) => {
  disk.queueSave(path);
  await tap('Save');
  await see(/^Saved as /);
};

const shootNight = async (disk) => {
  const night = nightOnDisk(disk);
  return {
    lights: await night.lights(10),
    dark: await night.dark(),
    flat: await night.flat(),
  };
};

const fullStack = async (app, name, { lights, dark, flat }) => {
  await newProject(app, name, lights);
  await chooseMasterFile(app, 'dark', dark);
  await chooseMasterFile(app, 'flat', flat);
  await app.see('(light − dark) / flat');
  await app.tap('Start');
  await app.page.waitForFunction(() =>
    /Combining\s+100%\s+Frames\s+10\/10/.test(document.body.innerText),
  );
  await app.seePicture();
  await app.see('Unsaved');
  await save(app, `${name}.fits`);
};

const startSlowly = async (app) => {
  await newProject(
    app,
    'M 27',
    await nightOnDisk(app.disk, { height: 640 }).lights(6),
  );
  await app.see('No calibration');
  await slowCombining(app.page);
  await app.tap('Start');
  await app.see('Combining');
};

appTest('acceptance 9: full stack', async (app) => {
  await fullStack(app, 'M 27', await shootNight(app.disk));
  await app.see('Saved');
  await app.tap('Header');
  const row = app.page.getByText('NCOMBINE', { exact: true }).locator('..');
  assert.match(await row.innerText(), /^NCOMBINE\s+10\s/);

  const saved = await readSaved(app.disk, 'M 27.fits');
  assert.deepEqual(
    ['BITPIX', 'NCOMBINE', 'STACKMTH', 'CALIBDRK', 'CALIBFLT'].map((key) =>
      cardOf(saved, key),
    ),
    ['-32', '10', 'sigma', 'dark.fits', 'flat.fits'],
  );
  assert.deepEqual(await ownFiles(app.disk), []);
});

appTest(
  'two nights with moved dust go from their folder to a stack with no ring',
  async (app) => {
    const { disk, tap, see } = app;
    const rig = await twoNightsOnDisk(disk);
    disk.queueFolderPick('M 31');
    await tap('Open folder');
    await tap('Stack M 31');
    await see('4 to build');
    await tap('Build');
    await see('4 built');
    await tap('Stack');
    await see('2 flats, by night');
    await stack(app);
    await save(app, 'M 31.fits');
    const { planes, info } = await readSaved(disk, 'M 31.fits');
    assert.equal(info.combinedCount, 8);
    // Each is 8% deep in the lights that have it.
    for (const mote of [0, 1, 2])
      assert.ok(Math.abs(rig.ringIn(planes[0], mote)) < 0.005, `mote ${mote}`);
  },
);

appTest('acceptance 10: cancel', async (app) => {
  await startSlowly(app);
  assert.notDeepEqual(await ownFiles(app.disk), []);
  await app.control('button', 'Cancel').dblclick({ delay: 80 });
  await app.control('button', 'Start').waitFor();
  assert.deepEqual(await ownFiles(app.disk), []);
  await app.tap('Back');
  await app.see('Draft');
});

appTest('acceptance 12: airplane mode', async (app) => {
  const { disk, tap, see, context } = app;
  const large = { width: 3000, height: 2000 };
  const ramp = Float32Array.from({ length: 6e6 }, (_, i) => i % 5000);
  await disk.put(
    'large.fits',
    memoryFits(large, ramp, { cards: { EXPTIME: 120 } }).bytes,
  );

  const night = await shootNight(disk);

  // First offline, so that nothing has been fetched for it beforehand.
  await context.setOffline(true);
  disk.queuePick('large.fits');
  await tap('Open FITS');
  for (const words of ['3000×2000×1', '120 s', 'mono']) await see(words);
  await app.seePicture();
  await app.control('img', /^Histogram/).waitFor();
  await tap('Back');
  await fullStack(app, 'offline', night);

  await context.setOffline(false);
  await app.relaunch();
  await fullStack(app, 'online', night);
  assert.ok(
    Buffer.from(await disk.read('online.fits')).equals(
      await disk.read('offline.fits'),
    ),
  );
});

appTest(
  'a skipped light is named with the result, also after a relaunch',
  async (app) => {
    const { disk, tap, see } = app;
    const name = `猎户座 🌌 "M42"/it's 100%`;
    const night = nightOnDisk(disk);
    const mirrored = await night.light(
      'night/z_mirrored.fits',
      turnOver(night.counts(), 320),
    );
    await newProject(app, name, [...(await night.lights(3)), mirrored]);
    await chooseMasterFile(app, 'dark', await night.dark(`暗场 'x' 5%.fits`));
    await stack(app);

    await app.relaunch();
    await app.goTo('Stacks');
    await see('Done');
    await tap(name);
    await tap('Result');
    await see('3 lights stacked · 3 min · 1 skipped');
    await tap('Skipped lights');
    await see(/^z_mirrored\.fits: Its stars do not match the reference/);
    await save(app);
    const saved = await readSaved(disk, `猎户座 🌌 _M42__it's 100%.fits`);
    assert.equal(cardOf(saved, 'NCOMBINE'), '3');
    assert.equal(cardOf(saved, 'CALIBDRK'), `暗场 'x' 5%.fits`);
  },
);

appTest(
  'a run is found again after leaving it, and a relaunch interrupts it',
  async (app) => {
    const { disk, tap, see } = app;
    await startSlowly(app);
    await tap('Back');
    await see(/^Running · \d+%$/);
    assert.ok(await app.control('button', 'Delete M 27').isDisabled());
    await tap('M 27');
    await see('Combining');

    await app.relaunch();
    assert.deepEqual(await ownFiles(disk), []);
    await app.goTo('Stacks');
    await see('Failed');
    await tap('M 27');
    await see('Interrupted');
    await tap('Back to project');
    await stack(app);
    await see('6 lights stacked · 6 min');
  },
);

appTest('an unsaved result is never lost without a word', async (app) => {
  const { disk, tap, see, seePicture } = app;
  await newProject(app, 'M 27', await nightOnDisk(disk).lights(3));
  await see('No calibration');
  await app.control('button', 'Start').dblclick();
  await seePicture();
  const first = await ownFiles(disk);
  assert.equal(first.length, 1);
  disk.failSave('QuotaExceededError');
  await tap('Save');
  await see(/^Not enough storage/);
  await tap('Back');

  await tap('Start');
  await see('The last result is not saved');
  await tap('Cancel');
  await tap('Back');
  await tap('Delete M 27');
  disk.dismiss('save');
  await tap('Save it first');
  await tap('M 27');
  await see('Unsaved');
  assert.deepEqual(await ownFiles(disk), first);

  await disk.clearAppFiles();
  await tap('Back');
  await tap('M 27');
  await see('The system has cleared the unsaved result. Start the stack again');
  await stack(app);
  await tap('Back');
  await tap('Back');
  await tap('Delete M 27');
  disk.queueSave();
  await tap('Save it first');
  await see('Create a stack project');
  assert.equal(cardOf(await readSaved(disk, 'M 27.fits'), 'NCOMBINE'), '3');
  assert.equal((await disk.list()).length, 4);
});
