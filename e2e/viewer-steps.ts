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

export const viewerOf = ({ page, disk, tap, see, control }) => {
  const picture = page.getByRole('img', { name: /^Picture of|的图像$/ });
  /** The part of the page that no control hides, and its middle. */
  const clear = async () => {
    const box = await page.getByTestId('clear').boundingBox();
    return { ...box, centre: [box.x + box.width / 2, box.y + box.height / 2] };
  };
  return {
    picture,
    clear,
    /** `around` counts from the middle of the clear part. */
    async pixels() {
      const [x, y] = (await clear()).centre;
      const top = (await picture.boundingBox()).y;
      const canvas = await readCanvas(picture);
      const around = (dx, dy) =>
        canvas.at(Math.round(x) + dx, Math.round(y - top) + dy);
      return { ...canvas, top, around };
    },
    async open(contents, name = 'light.fits') {
      await keepDrawings(page);
      await disk.put(name, contents);
      await disk.queuePick(name);
      await tap('Open FITS');
      await see(/Clipped high/);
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
    valueOf: async (name) =>
      Number((await control('tab', name).innerText()).split('\n')[1]),
    zoomIs: (percent) => control('button', `Zoom ${percent}%`).waitFor(),
  };
};
