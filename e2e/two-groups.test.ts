import { times } from '@testing/calibration-sets';
import { createRig } from '@testing/spoiled-sets';

import { en } from '@/i18n/en';
import { zh } from '@/i18n/zh';

import { appTest, SCREENS } from './app';

const fill = (label, values) =>
  label.replace(/{{(\w+)}}/g, (_, slot) => values[slot]);

for (const [locale, { checks, common, masters }] of [
  ['en-US', en],
  ['zh-CN', zh],
]) {
  appTest(
    `one tap takes the other group of a set from Build all (${locale})`,
    async ({ tap, see, disk, goTo, page, text, control, shoot }) => {
      const { flat, bias, dew } = createRig(2);
      const { night, builder } = masters;
      const flats = times(12, (n) => flat({ alter: dew(n < 4 ? 0 : 0.1) }));
      for (const { name, bytes } of [...flats, ...times(3, () => bias())])
        await disk.put(`night/${name}`, bytes);

      await goTo(common.rail.masters);
      disk.queueFolderPick('night');
      await tap(night.title);
      const warning = fill(checks.twoGroups, { kept: 4, other: 8 });
      await see(warning);
      await shoot(`two-groups-${locale}-plan`);
      await text(warning).click();
      await see(fill(builder.ticked, { ticked: 4, total: 12 }));
      for (const [name, size] of Object.entries({
        narrow: { width: 500, height: 820 },
        ...SCREENS,
      })) {
        await page.setViewportSize(size);
        await page.waitForTimeout(600);
        await shoot(`two-groups-${locale}-${name}`);
      }
      await control(
        'radio',
        fill(builder.groups.take, { name: 'B', n: 8 }),
      ).click();
      await see(fill(builder.ticked, { ticked: 8, total: 12 }));
      await tap(builder.build);
      await see(new RegExp(fill(night.tally.built, { n: 2 })));
      await see(new RegExp(fill(night.framesLeftOut, { n: 4 })));
    },
    { locale },
  );
}
