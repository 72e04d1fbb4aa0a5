import { keepDrawings, readCanvas } from './canvas';

export const viewerOf = ({ page, disk, tap, see, control }) => {
  const picture = page.getByRole('img', { name: /^Picture of/ });
  return {
    picture,
    pixels: () => readCanvas(picture),
    async open(contents, name = 'light.fits') {
      await keepDrawings(page);
      await disk.put(name, contents);
      await disk.queuePick(name);
      await tap('Open FITS');
      await see(/Clipped high/);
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
      Number((await control('tab', name).innerText()).split('\n').at(-1)),
    zoomIs: (percent) => control('button', `Zoom ${percent}%`).waitFor(),
  };
};
