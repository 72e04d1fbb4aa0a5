import assert from 'node:assert/strict';

import { fill } from '@testing/preview';

import { encodeRawFile } from '@/imaging/simulation/raw-file';

import { keepDrawings, readCanvas } from './canvas';

export const frameOf = (shape, valueAt, cards = {}, bitpix = 16) =>
  encodeRawFile({ channels: 1, ...shape }, fill(shape, valueAt), cards, bitpix);

export const assertNear = (actual, expected, tolerance, what = '') =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${what} ${actual}, not ${expected}`,
  );

export const viewerOf = ({ page, disk, tap, see, seePicture, control }) => {
  const picture = page.getByRole('img', { name: /^Picture of|的图像$/ });
  const { width, height } = page.viewportSize();
  const centre = [Math.round(width / 2), Math.round(height / 2)];
  return {
    picture,
    centre,
    /** `around` counts from the middle of the screen. */
    async pixels() {
      const canvas = await readCanvas(picture);
      const around = (dx, dy) => canvas.at(centre[0] + dx, centre[1] + dy);
      return { ...canvas, around };
    },
    async switchInMenu(name) {
      await tap('More options');
      await control('switch', name).click();
    },
    async open(contents, name = 'light.fits') {
      await keepDrawings(page);
      await disk.put(name, contents);
      await disk.queuePick(name);
      await tap('Open FITS');
      await seePicture();
    },
    /** Lists `files`, given by name, in the Library and opens the first. */
    async openList(files, openFits = 'Open FITS') {
      await keepDrawings(page);
      const names = Object.keys(files);
      for (const name of names) await disk.put(name, files[name]);
      disk.queuePick(...names);
      await tap(openFits);
      await tap(names[0]);
      await see(`1 / ${names.length}`);
      await picture.locator('canvas').waitFor();
    },
    async type(values) {
      for (const [name, value] of Object.entries(values)) {
        await control('tab', name).click();
        await tap(`Type ${name}`);
        await control('textbox', name).fill(String(value));
        await tap('Done');
      }
    },
    async valueOf(name) {
      await control('tab', name).click();
      return parseFloat(await control('button', `Type ${name}`).innerText());
    },
    zoomIs: (percent) => control('button', `Zoom ${percent}%`).waitFor(),
  };
};
