import {
  contentsOf,
  pickFolderFiles,
  pickNew,
  writeOutput,
} from '@testing/file-contract';
import { documentUri } from '@testing/phone/android';
import { Phone } from '@testing/phone/phone';
import {
  assertFault,
  assertSameBytes,
  patterned,
} from '@testing/reading-contract';
import { Platform } from 'react-native';

const FRAME = patterned(10);

const putMany = (phone: Phone, folder: string, count: number) =>
  Array.from({ length: count }, (_, i) => {
    phone.put(`${folder}/${i}.fits`, FRAME);
    return `${folder}/${i}.fits`;
  });

const pickMany = (phone: Phone, folder: string, count: number) => {
  phone.queuePick(...putMany(phone, folder, count));
  return phone.files.pickFiles({ multiple: true });
};

test('a handed-over file is read in place', async () => {
  const phone = new Phone();
  phone.put('猎户座 100%.fits', FRAME);
  const [location] = await phone.files.receive(
    phone.handOver('猎户座 100%.fits'),
    true,
  );

  expect(location).toMatchObject({
    displayName: '猎户座 100%.fits',
    sizeBytes: 10,
  });
  assertSameBytes(await contentsOf(phone, location!), FRAME);
  expect(phone.ownFileCount()).toBe(0);
});

test('other links bring no files', async () => {
  const phone = new Phone();
  const links = [
    'fieldstack://settings',
    'https://example.org/a.fits',
    '%',
    '',
  ];
  expect(
    await Promise.all(links.map((link) => phone.files.receive(link, false))),
  ).toEqual(links.map(() => []));
});

test('a file’s reference tells the folder that it was picked with, if any', async () => {
  const phone = new Phone();
  phone.put('夜 100%/lights/a#1.fits', FRAME);
  phone.queueFolderPick('夜 100%');
  const folder = (await phone.files.pickFolder())!;
  const [found] = await (await phone.files.listFolder(folder)).locate();

  expect(phone.files.folderBehind(found!)).toEqual(folder);
  expect(phone.files.folderBehind(await pickNew(phone, 'b.fits'))).toBeNull();
});

const iosTests = () => {
  test('a stale bookmark is renewed once, with the file’s new name', async () => {
    const phone = new Phone();
    const location = await pickNew(phone, 'a.fits');
    const onRenewed = jest.fn();
    await (await phone.files.open(location, onRenewed)).close();
    expect(onRenewed).not.toHaveBeenCalled();

    phone.move('a.fits', 'sorted/b.fits');
    await (await phone.files.open(location, onRenewed)).close();
    const [renewed] = onRenewed.mock.calls[0];
    await (await phone.files.open(renewed, onRenewed)).close();

    expect(onRenewed).toHaveBeenCalledTimes(1);
    expect(renewed).toMatchObject({
      displayName: 'b.fits',
      uri: 'file:///var/mobile/Files/sorted/b.fits',
    });
    expect(renewed.bookmark).not.toBe(location.bookmark);
  });

  test('a folder’s open files share a scope, which lasts until the last is closed and follows a move', async () => {
    const phone = new Phone();
    putMany(phone, 'night/lights', 2);
    putMany(phone, 'night', 1);
    phone.queueFolderPick('night');
    const found = await pickFolderFiles(phone);
    const [first, ...rest] = await Promise.all(
      found.map((location) => phone.files.open(location)),
    );
    const scope = ['/var/mobile/Files/night/'];
    expect(phone.system.scopes).toEqual(scope);
    for (const source of [...rest, ...rest]) await source.close();
    expect(phone.system.scopes).toEqual(scope);

    phone.moveFolder('night', 'M 27');
    assertSameBytes(await contentsOf(phone, found[1]!), FRAME);
    await first!.close();
    expect(phone.system.scopes).toEqual([]);
  });

  test('a file in Recently Deleted is moved', async () => {
    const phone = new Phone();
    const location = await pickNew(phone, 'a.fits');
    phone.move('a.fits', '.Trash/a.fits');
    await assertFault(phone.files.open(location), 'moved');
    expect(phone.system.scopes).toEqual([]);
  });

  test('files handed over link by link arrive together, once, and last', async () => {
    const phone = new Phone();
    const links = putMany(phone, 'night', 3).map((path) =>
      phone.handOver(path),
    );
    const batches = await Promise.all(
      links.map((link) => phone.files.receive(link, false)),
    );
    phone.relaunch();

    expect(batches.map(({ length }) => length)).toEqual([3, 0, 0]);
    assertSameBytes(await contentsOf(phone, batches[0]![2]!), FRAME);
  });

  test('what AirDrop puts in the Inbox is the user’s, and is never removed', async () => {
    const phone = new Phone();
    const path = '/app/1/Documents/Inbox/a.fits';
    phone.system.disk.set(path, { bytes: FRAME });
    const [location] = await phone.files.receive(phone.handOver(path), false);
    await phone.files.releaseAllBut([], [location!]);

    expect(phone.files.ownFolderOf(location!)).toBeNull();
    expect(phone.system.disk.has(path)).toBe(true);
  });

  test('kept outputs are left out of backups', async () => {
    const phone = new Phone();
    await phone.files.keep(await writeOutput(phone));
    await writeOutput(phone, 'kept');
    const { system } = phone;
    expect(
      system.excludedFromBackup.flatMap((folder) => system.pathsUnder(folder)),
    ).toHaveLength(2);
  });
};

const androidTests = () => {
  test.each([
    [29, 90],
    [34, 400],
  ])(
    'on API %d, large picks leave %d older files their grants',
    async (apiLevel, count) => {
      const phone = new Phone({ apiLevel });
      const older = await pickMany(phone, 'old', count);
      const newer = await pickMany(phone, 'new', 300);
      assertSameBytes(await contentsOf(phone, newer[299]!), FRAME);
      const single = await pickNew(phone, 'single.fits', FRAME);
      phone.relaunch();

      for (const location of [...older, single])
        assertSameBytes(await contentsOf(phone, location), FRAME);
      await assertFault(phone.files.open(newer[0]!), 'denied');
    },
  );

  test('a full table of grants takes no more', async () => {
    const grants = Array.from({ length: 128 }, (_, i) =>
      documentUri(`${i}.fits`),
    );
    const phone = new Phone({ apiLevel: 29, grants: [...grants] });
    await pickNew(phone, 'a.fits');
    expect(phone.system.grants).toEqual(grants);
  });

  test('a folder costs one grant, which goes with its last record', async () => {
    const phone = new Phone();
    putMany(phone, 'night', 600);
    phone.queueFolderPick('night');
    const folder = (await phone.files.pickFolder())!;
    const found = await (await phone.files.listFolder(folder)).locate();
    await phone.files.releaseAllBut([folder, ...found]);
    await phone.files.releaseAllBut(found.slice(-1));
    await phone.files.releaseAllBut([folder]);
    expect(phone.system.grants).toHaveLength(1);
    await phone.files.releaseAllBut([]);
    expect(phone.system.grants).toEqual([]);
  });

  test('a pick too large for grants does not cost its files their folder’s grant', async () => {
    const phone = new Phone({ apiLevel: 29 });
    putMany(phone, 'night', 200);
    phone.queueFolderPick('night');
    await phone.files.releaseAllBut(await pickFolderFiles(phone));
    const again = await pickMany(phone, 'night', 200);
    await phone.files.releaseAllBut(again);
    phone.relaunch();
    assertSameBytes(await contentsOf(phone, again[0]!), FRAME);
  });

  test('a release between a second pick and its record keeps the new grant', async () => {
    const phone = new Phone();
    const recorded = await pickNew(phone, 'night/a.fits', FRAME);
    phone.queueFolderPick('night');
    const [again] = await pickFolderFiles(phone);
    await phone.files.releaseAllBut([recorded]);
    phone.relaunch();
    assertSameBytes(await contentsOf(phone, again!), FRAME);
  });

  test.each([true, false])(
    'a saved file has a location only with a lasting grant (%s)',
    async (lasts) => {
      const phone = new Phone();
      phone.system.saves.push({ offersNoGrant: !lasts });
      const saved = await phone.files.save(await writeOutput(phone), 'a.fits');
      expect(saved?.location?.uri).toBe(
        lasts ? documentUri('a.fits') : undefined,
      );
    },
  );

  test('the share sheet brings several files, once, and no text', async () => {
    const phone = new Phone();
    const uris = putMany(phone, 'night', 2).map((path) => phone.handOver(path));
    phone.system.sharePayloads = [...uris, 'some words'].map((value) => ({
      value,
    }));
    const found = await phone.files.receive('fieldstack://expo-sharing', false);

    expect(found.map(({ uri }) => uri)).toEqual(uris);
    expect(
      await phone.files.receive('fieldstack://expo-sharing', false),
    ).toEqual([]);
    phone.relaunch();
    await assertFault(phone.files.open(found[0]!), 'denied');
  });

  test('a start from Recents does not open the old link again', async () => {
    const phone = new Phone({ isFromRecents: true });
    phone.put('a.fits', FRAME);
    const link = phone.handOver('a.fits');
    expect(await phone.files.receive(link, true)).toEqual([]);
    expect(await phone.files.receive(link, false)).toHaveLength(1);
  });

  test('a file that is only streamed is refused with that cause', async () => {
    const phone = new Phone();
    const location = await pickNew(phone, 'a.fits');
    phone.system.pipes.add(location.uri);
    await expect(phone.files.open(location)).rejects.toMatchObject({
      phrase: { key: 'files.notSeekable' },
    });
    expect(phone.system.openHandles).toBe(0);
  });
};

describe(Platform.OS, Platform.OS === 'ios' ? iosTests : androidTests);
