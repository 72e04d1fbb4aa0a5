import assert from 'node:assert/strict';

import { memoryFits } from '@testing/frames';

import { appTest } from './app';

const STALE = 'relink needed';

const frame = (minute: number, width = 300, height = 200) =>
  memoryFits(
    { width, height },
    new Float32Array(width * height).map((_, i) => 1000 + (i % 997)),
    { cards: { EXPTIME: 120, 'DATE-OBS': `2025-01-01T22:0${minute}:00` } },
  ).bytes;

const inViewer = async ({ page, see }, size = '300×200×1') => {
  await page.waitForURL(/\/viewer\//);
  await see(new RegExp(size));
};

const openOne = async (app, path: string, bytes: Uint8Array, size?: string) => {
  await app.disk.put(path, bytes);
  app.disk.queuePick(path);
  await app.tap('Open FITS');
  await inViewer(app, size);
};

appTest('acceptance 4: no copy on import', async (app) => {
  await openOne(app, 'night/M31.fits', frame(0, 3000, 2000), '3000×2000×1');
  await app.relaunch();
  await app.tap('M31.fits');
  await inViewer(app, '3000×2000×1');

  const { records, ...elsewhere } = await app.disk.appStorage();
  assert.deepEqual(elsewhere, {
    files: [],
    databaseValues: ['FileSystemFileHandle'],
    caches: [],
  });
  assert.match(records, /M31\.fits/);
  assert.ok(
    records.length < 2880,
    'the records are smaller than one FITS block',
  );
});

appTest('acceptance 5: stale file', async (app) => {
  const { page, disk, tap, see, text, control, relaunch } = app;
  await openOne(app, 'night/M31.fits', frame(0));
  const viewerUrl = page.url();
  await disk.move('night/M31.fits', 'sorted/M31.fits');
  await relaunch();

  await tap('M31.fits');
  await see(STALE);
  await see('M31.fits: File no longer accessible – relink');
  disk.queuePick('sorted/M31.fits');
  await tap('Relink');
  await inViewer(app);
  assert.equal(page.url(), viewerUrl, 'the record is the same one');

  await relaunch();
  await see('M31.fits');
  assert.equal(await control('button', 'M31.fits').count(), 1);
  assert.equal(await text(STALE).count(), 0);
  const { files, databaseValues } = await disk.appStorage();
  assert.deepEqual([files, databaseValues], [[], ['FileSystemFileHandle']]);
});

appTest('relinking to another frame asks first', async (app) => {
  const { disk, tap, see, relaunch } = app;
  await openOne(app, 'M31.fits', frame(0));
  await disk.put('M33.fits', frame(1));
  await disk.remove('M31.fits');
  await relaunch();

  await tap('M31.fits');
  disk.queuePick('M33.fits');
  await tap('Relink');
  await see('This looks like another frame');
  await tap('Cancel');
  await see(STALE);
});

appTest('one folder pick relinks every lost file in it', async (app) => {
  const { disk, tap, see, text, relaunch } = app;
  const names = ['a.fits', '猎户座 🔭.fits', "50% 'L' #1.fit"];
  for (const [i, name] of names.entries())
    await disk.put(`card/${name}`, frame(i));
  disk.queuePick(...names.map((name) => `card/${name}`));
  await tap('Open FITS');
  await see('3 files added');
  for (const name of names)
    await disk.move(`card/${name}`, `archive/lights/${name}`);
  await relaunch();

  await tap('a.fits');
  disk.queueFolderPick('archive');
  await tap('Relink folder');
  await see('3 files relinked');
  await relaunch();
  await see('a.fits');
  assert.equal(await text(STALE).count(), 0);
  await tap(names[2]);
  await inViewer(app);
});

appTest(
  'a browser without file handles opens a file, and asks for it again after a reload',
  async (app) => {
    const { page, context, tap, see, relaunch } = app;
    await context.addInitScript('delete window.showOpenFilePicker');
    await relaunch();
    const choose = async (button: string) => {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        tap(button),
      ]);
      await chooser.setFiles({
        name: 'M31.fits',
        mimeType: '',
        buffer: Buffer.from(frame(0)),
      });
      await inViewer(app);
    };

    await choose('Open FITS');
    await relaunch();
    await tap('M31.fits');
    await see(STALE);
    await choose('Relink');
    const { files, databaseValues } = await app.disk.appStorage();
    assert.deepEqual([files, databaseValues], [[], []]);
  },
);
