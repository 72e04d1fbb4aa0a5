import { printSmoothness, putFrames } from './rig';

export const sliderDrag = async (app) => {
  const { page, disk, tap, see, control } = app;
  disk.queuePick(...(await putFrames(app, { kind: 'light', pattern: 'RGGB' })));
  await tap('Open FITS');
  await see(/Clipped high/);
  await control('tab', 'Gamma').click();
  const { x, y, width, height } = await control(
    'slider',
    'Gamma',
  ).boundingBox();
  await page.mouse.move(x + 0.2 * width, y + height / 2);
  await page.mouse.down();
  await printSmoothness(app, 'Dragging Gamma on 12 MP Bayer', () =>
    page.mouse.move(x + 0.8 * width, y + height / 2, { steps: 60 }),
  );
};
