import { readFileSync } from 'node:fs';

import { contentsOf, writeOutput } from '@testing/file-contract';
import { Phone } from '@testing/phone/phone';
import { nameOf, USER_ROOT } from '@testing/phone/system';
import { assertSameBytes } from '@testing/reading-contract';
import { Platform } from 'react-native';

const prepare = async (settings) => {
  const phone = new Phone(settings);
  phone.put('masters/notes.txt', Uint8Array.of(1));
  const output = await writeOutput(phone, 'kept');
  return {
    phone,
    bytes: await contentsOf(phone, output),
    names: () =>
      phone.system.pathsUnder(`${USER_ROOT}masters/`).map(nameOf).sort(),
    async save(...wanted) {
      phone.queueFolderPick('masters');
      const folder = await phone.files.pickSaveFolder();
      const saved = [];
      for (const name of wanted) saved.push(await folder.add(output, name));
      await folder.close();
      return saved;
    },
  };
};

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'killed before change %i of saving two files, the app leaves each whole or not at all, and tidies up next time',
  async (fatal) => {
    const { phone, bytes, names, save } = await prepare();
    let changes = 0;
    await new Promise((killed, fail) => {
      phone.system.beforeChange = async () => {
        if (++changes === fatal) await new Promise(() => killed());
      };
      save('bias', 'dark').then(() => fail(new Error('Not killed')), fail);
    });
    const left = names().filter((name) => name.endsWith('.fits'));
    expect(left).toEqual(fatal > 4 ? ['bias.fits'] : []);

    phone.relaunch();
    await save(...(fatal > 4 ? ['dark'] : ['bias', 'dark']));
    expect(names()).toEqual(['bias.fits', 'dark.fits', 'notes.txt']);
    assertSameBytes(phone.read('masters/bias.fits'), bytes);
    assertSameBytes(phone.read('masters/dark.fits'), bytes);
  },
);

test('a name that another app takes during the copy stays that app’s', async () => {
  const { phone, names, save } = await prepare();
  phone.system.beforeChange = async () =>
    phone.put('masters/Dark.fits', Uint8Array.of(2));
  await save('dark');
  expect(names()).toEqual(['Dark.fits', 'dark_2.fits', 'notes.txt']);
});

test('a save that fails leaves nothing', async () => {
  const { phone, names, save } = await prepare();
  phone.fillDisk();
  await expect(save('dark')).rejects.toMatchObject({ code: 'disk-full' });
  expect(names()).toEqual(['notes.txt']);
});

if (Platform.OS === 'ios') {
  test('the local module coordinates every change that it makes to a file', () => {
    const swift = readFileSync(
      'modules/fieldstack-device/ios/FieldStackDeviceModule.swift',
      'utf8',
    );
    expect(swift.match(/\.(copy|move|remove)Item\(/g)).toHaveLength(3);
    expect(swift).toMatch(/coordinateWriting\(to,.*copyItem/);
    expect(swift).toMatch(/coordinateWriting\(url,.*removeItem/);
    expect(swift).toMatch(/options: \.forMoving[^}]*moveItem/);
  });
} else {
  test('a folder is listed once for each file saved, and once before', async () => {
    const { phone, save } = await prepare();
    await save('a', 'b', 'c');
    expect(phone.system.listings).toBe(4);
  });

  test.each(['unsupported', 'fails afterwards'])(
    'where renaming is "%s", each file is saved once all the same',
    async (renaming) => {
      const { phone, bytes, names, save } = await prepare({ renaming });
      const saved = await save('bias', 'dark');
      expect(names()).toEqual(['bias.fits', 'dark.fits', 'notes.txt']);
      for (const { location } of saved)
        assertSameBytes(await contentsOf(phone, location), bytes);
    },
  );
}
