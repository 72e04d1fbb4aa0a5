import assert from 'node:assert/strict';

import { readWhole } from '@testing/frames';
import { MemoryFile } from '@testing/memory-file';

import { findText } from '@/fits/cards';
import { i18n } from '@/i18n';

import { appTest, NARROWEST, SCREENS } from './app';

// Controls that are too small for a glove, have no name, or run off the side.
const FIND_BAD_CONTROLS = `[...document.querySelectorAll('button, input, [role=tab], [role=radio], [role=checkbox]')]
  .filter((node) => node.checkVisibility() && !node.closest('[aria-hidden=true]'))
  .filter((node) => {
    const { left, right, width, height } = node.getBoundingClientRect();
    return !node.ariaLabel || width < 43.5 || height < 43.5 || left < -1 || right > innerWidth + 1;
  })
  .map((node) => node.ariaLabel ?? node.outerHTML.slice(0, 200))`;

/** The README's walk. Its screenshots land in e2e/output. */
const firstNight = (size, language) => async (app) => {
  const { page, disk, tap, goTo, see, control } = app;
  const t = i18n.getFixedT(language);
  let step = 10;
  const look = async (name) => {
    // Thumbnails and fades.
    await page.waitForTimeout(500);
    await app.shoot(`${size}-${language}-${step++}-${name}`);
    assert.deepEqual(await page.evaluate(FIND_BAD_CONTROLS), [], name);
    assert.doesNotMatch(
      await page.locator('body').innerText(),
      /NaN|undefined|Infinity|{{/,
    );
  };
  const save = async (path) => {
    disk.queueSave(path);
    await tap(t('common.save'));
    await see(t('files.saved', { name: path }));
  };

  const name = t('library.sampleNight');
  // Five taps from the empty Library to a stack with its masters.
  await look('empty');
  await tap(t('library.samples'));
  await see('▲2');
  await look('library');
  await tap(t('library.folder.stackOf', { name }));
  await see(t('masters.night.tally.toBuild', { n: 3 }));
  await look('plan');
  await tap(t('masters.builder.build'));
  await see(t('masters.night.tally.built', { n: 3 }));
  await look('built');
  await tap(t('library.folder.stack'));
  await see('Simulated nebula');
  await see(/\(.+ − .+\) \/ /);
  await look('project');
  await tap(t('projects.start.label'));
  await app.seePicture();
  await look('result');
  await save('stack.fits');
  await tap(t('common.back'));
  await tap(t('common.back'));
  await disk.put('masters/notes.txt', Uint8Array.of(1));
  disk.queueFolderPick('masters');
  await tap(t('masters.saving.all'));
  await see(t('masters.saving.saved', { count: 3 }));
  await tap(t('common.back'));

  await tap(t('library.folder.menu', { name }));
  await look('folder-menu');
  await tap(t('common.close'));
  await control('switch', t('library.sift.label')).click();
  await look('doubtful');
  await tap('sample_light_4.fits');
  await app.seePicture();
  await look('viewer');
  await tap(t('common.back'));

  await goTo(t('common.rail.masters'));
  await look('masters');
  await tap(t('masters.new'));
  await tap(t('files.source.library'));
  await tap(`${t('common.type.flat')} ×5`);
  await look('from-library');
  await tap(t('files.fromLibrary.add', { count: 5 }));
  await see(t('masters.builder.ticked', { ticked: 5, total: 5 }));
  await look('builder');
  await page.getByRole('button', { name: t('masters.builder.bias') }).click();
  await look('bias-choice');
  await tap(t('common.close'));
  await tap(t('masters.builder.build'));
  await see(t('masters.figures.falloff'));
  await look('master');
  await save('flat.fits');

  await goTo(t('common.rail.stacks'));
  await look('stacks');
  await tap(t('projects.new'));
  await control('textbox', t('common.name')).fill('猎户座 🔭 "M42" 1/2 50%');
  await tap(t('common.done'));
  await look('new-project');
  await tap(t('common.back'));
  await goTo(t('common.rail.settings'));
  await look('settings');

  const { info, cards } = await readWhole(
    new MemoryFile('stack.fits', await disk.read('stack.fits')),
  );
  assert.deepEqual(
    [
      info.channels,
      info.combinedCount,
      findText(cards, 'CALIBDRK'),
      findText(cards, 'CALIBFLT'),
    ],
    [
      3,
      6,
      'master_dark_60s_gain100_-10C_FieldStack-simulated_2026-08-12.fits',
      'master_flat_UV-IR_0.2s_gain100_FieldStack-simulated_2026-08-12.fits',
    ],
  );
};

for (const [size, screen] of Object.entries(SCREENS)) {
  for (const locale of ['en', 'zh']) {
    appTest(
      `the sample night, from first launch to a saved stack: ${size}, ${locale}`,
      firstNight(size, locale),
      { screen, locale },
    );
  }
}

appTest(
  'the sample night in the narrowest window',
  firstNight('narrow', 'en'),
  { screen: NARROWEST, locale: 'en' },
);
