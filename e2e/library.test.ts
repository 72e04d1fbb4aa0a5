import assert from 'node:assert/strict';

import { memoryFits } from '@testing/frames';

import { appTest } from './app';

const EMPTY = 'No files yet. Open a FITS file to start.';
const tiny = (cards = {}) =>
  memoryFits({ width: 4, height: 2 }, [1, 2, 3, 4, 5, 6, 7, 8], { cards })
    .bytes;

appTest('acceptance 1: empty app', async ({ page, see, control }) => {
  await see(EMPTY);
  const rail = await page.getByRole('tablist').boundingBox();
  assert.deepEqual([rail.x, rail.width, rail.height], [0, 80, 390]);
  assert.equal(
    await control('tab', 'Library').getAttribute('aria-selected'),
    'true',
  );
  const grounds = await page.evaluate(() =>
    [...document.querySelectorAll('*')].map(
      (node) => getComputedStyle(node).backgroundColor,
    ),
  );
  const brightest = Math.max(
    ...grounds.flatMap((colour) =>
      colour.match(/\d+/g).slice(0, 3).map(Number),
    ),
  );
  assert.ok(brightest > 0 && brightest < 128, `brightest ground: ${brightest}`);
});

appTest(
  'several files get a row each, once, whatever they are called',
  async ({ disk, tap, see, control, relaunch }) => {
    const names = ['猎户座 🔭 "M42" 100%.fits', "it's #2?.fit"];
    for (const name of names) await disk.put(name, tiny({ EXPTIME: 30 }));
    await disk.put('photo.fits', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0));
    disk.queuePick(...names);
    await tap('Open FITS');
    await see('2 files added');
    await relaunch();
    disk.queuePick(...names, 'photo.fits');
    await tap('Open FITS');
    await see('photo.fits: Not a FITS file');
    for (const name of names)
      assert.equal(await control('button', name).count(), 1);
  },
);

appTest(
  'a swipe removes the row and never the file',
  async ({ page, disk, tap, see, control, relaunch }) => {
    const names = ['a.fits', 'b.fits'];
    for (const name of names) await disk.put(name, tiny());
    disk.queuePick(...names);
    await tap('Open FITS');
    for (const name of names) {
      await control('button', name).hover();
      const { x, y, width, height } = await control(
        'button',
        name,
      ).boundingBox();
      await page.mouse.move(x + width - 30, y + height / 2);
      await page.mouse.down();
      await page.mouse.move(x + width - 330, y + height / 2, { steps: 12 });
      await page.mouse.up();
      await control('button', name).waitFor({ state: 'detached' });
    }
    await see(EMPTY);
    await relaunch();
    await see(EMPTY);
    for (const name of names) assert.deepEqual(await disk.read(name), tiny());
  },
);
