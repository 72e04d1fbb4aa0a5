import assert from 'node:assert/strict';

import type {
  FileAccess,
  FileLocation,
  OwnFolder,
} from '@/services/file-access';

import {
  assertFault,
  assertSameBytes,
  patterned,
  READING_CONTRACT,
} from './reading-contract';

/** An implementation, with the user's side of its disk and dialogs. An unanswered dialog is dismissed. */
export interface Device {
  readonly files: FileAccess;
  put(path: string, bytes: Uint8Array): unknown;
  read(path: string): Uint8Array | Promise<Uint8Array>;
  remove(path: string): unknown;
  deny(path: string): unknown;
  queuePick(...paths: string[]): unknown;
  queueFolderPick(path: string): unknown;
  queueSave(path?: string): unknown;
  queueSaveToFullDisk(): unknown;
  fillDisk(): unknown;
  clearTemporary(): unknown;
  relaunch(): unknown;
  ownFileCount(): number | Promise<number>;
}

const FRAME = patterned(5760);
const AWKWARD_NAMES = [
  '猎户座 🔭.fits',
  "M31's [L] 100% #2 ^&+.FIT",
  '50%25 %zz %2F.fts',
];

export const contentsOf = async ({ files }: Device, location: FileLocation) => {
  const source = await files.open(location);
  return source.read(0, source.size).finally(() => source.close());
};

export const pickNew = async (device: Device, path: string, bytes = FRAME) => {
  await device.put(path, bytes);
  device.queuePick(path);
  return (await device.files.pickFiles({ multiple: false }))[0]!;
};

/** Picks the folder that has been queued. */
export const pickFolderFiles = async ({ files }: Device) =>
  (await files.listFolder((await files.pickFolder())!)).locate();

export const writeOutput = async (
  { files }: Device,
  folder: OwnFolder = 'temporary',
  name = 'stack.fits',
) => {
  const output = await files.createOutput(name, folder);
  await output.write(0, FRAME);
  return output.finish();
};

const namesOf = (locations: FileLocation[]) =>
  Array.from(locations, ({ displayName }) => displayName);

type Case = (device: Device) => Promise<void>;

const reading = Object.entries(READING_CONTRACT).map(
  ([name, check]): [string, Case] => [
    name,
    (device) =>
      check(async (bytes) => {
        const location = await pickNew(device, 'frame.fits', bytes);
        return {
          open: () => device.files.open(location),
          remove: () => device.remove('frame.fits'),
        };
      }),
  ],
);

/** What every FileAccess promises. */
export const FILE_CONTRACT: Record<string, Case> = {
  ...Object.fromEntries(reading),

  async 'a dismissed dialog is not a failure'(device) {
    const { files } = device;
    assert.equal((await files.pickFiles({ multiple: true })).length, 0);
    assert.equal(await files.pickFolder(), null);
    assert.equal(await files.pickSaveFolder(), null);
    assert.equal(await files.save(await writeOutput(device), 'a.fits'), null);
  },

  async 'a pick copies nothing and reopens after a relaunch, whatever its name'(
    device,
  ) {
    const picked = [];
    for (const name of AWKWARD_NAMES)
      picked.push(await pickNew(device, `夜 100%/${name}`));
    await device.relaunch();
    await device.files.releaseAllBut(picked);

    assert.deepEqual(namesOf(picked), AWKWARD_NAMES);
    for (const location of picked) {
      assert.equal(location.sizeBytes, FRAME.length);
      assert.equal(device.files.ownFolderOf(location), null);
      assertSameBytes(await contentsOf(device, location), FRAME);
    }
    assert.equal(await device.ownFileCount(), 0);
  },

  async 'a file has one address however it is picked, and its namesake another'(
    device,
  ) {
    const name = AWKWARD_NAMES[1];
    const dark = await pickNew(device, `darks/${name}`);
    const flat = await pickNew(device, `flats/${name}`, patterned(5760, 1));
    await device.relaunch();
    device.queuePick(`darks/${name}`);
    device.queueFolderPick('darks');

    assert.notEqual(flat.uri, dark.uri);
    assert.equal(
      (await device.files.pickFiles({ multiple: true }))[0]!.uri,
      dark.uri,
    );
    assert.equal((await pickFolderFiles(device))[0]!.uri, dark.uri);
  },

  async 'a folder gives the FITS files at any depth, in order, and they last'(
    device,
  ) {
    const frames = ['f2.fit', 'f10.fits.fz', `50% 暗场/${AWKWARD_NAMES[0]}`];
    const others = ['._f2.fit', 'log.txt.gz', '.thumbs/f3.fits'];
    for (const [seed, path] of [...frames, ...others].entries()) {
      await device.put(`night #1/${path}`, patterned(100, seed));
    }
    await device.put('night #1 again/f4.fits', FRAME);
    device.queueFolderPick('night #1');
    const found = await pickFolderFiles(device);
    await device.relaunch();
    await device.files.releaseAllBut(found);

    assert.deepEqual(namesOf(found), [
      'f2.fit',
      'f10.fits.fz',
      AWKWARD_NAMES[0],
    ]);
    assert.deepEqual(
      found.map(({ folder }) => folder),
      ['night #1', 'night #1', 'night #1/50% 暗场'],
    );
    for (const [seed, location] of found.entries()) {
      assert.equal(location.sizeBytes, 100);
      assertSameBytes(await contentsOf(device, location), patterned(100, seed));
    }
  },

  async 'a folder that is in use is listed after a relaunch, with what has come and gone'(
    device,
  ) {
    const night = AWKWARD_NAMES[1]!.replace('.FIT', '');
    const fresh = `50% 亮场/${AWKWARD_NAMES[2]}`;
    await device.put(`${night}/gone.fits`, FRAME);
    await device.put(`${night}/old.fits`, FRAME);
    device.queueFolderPick(night);
    const folder = (await device.files.pickFolder())!;
    await device.relaunch();
    await device.files.releaseAllBut([folder]);
    await device.remove(`${night}/gone.fits`);
    await device.put(`${night}/${fresh}`, patterned(100));
    const listing = await device.files.listFolder(folder);
    const [found, ...others] = await listing.locate([fresh]);

    assert.equal(listing.folder.displayName, night);
    assert.deepEqual(Array.from(listing.paths).sort(), [fresh, 'old.fits']);
    assert.deepEqual(
      [found!.path, found!.folder, found!.sizeBytes, others.length],
      [fresh, `${night}/50% 亮场`, 100, 0],
    );
    assertSameBytes(await contentsOf(device, found!), patterned(100));
    device.queueFolderPick(night);
    assert.equal((await device.files.pickFolder())!.uri, folder.uri);
  },

  async 'revoked access is denied'(device) {
    const location = await pickNew(device, 'frame.fits');
    await device.relaunch();
    await device.deny('frame.fits');
    await assertFault(device.files.open(location), 'denied');
  },

  async 'an output takes writes in any order and can be read back midway'(
    device,
  ) {
    const output = await device.files.createOutput('stack.fits', 'temporary');
    await output.write(2880, FRAME.subarray(2880));
    const midway = await output.readBack();
    assertSameBytes(await midway.read(2880, 2880), FRAME.subarray(2880));
    await midway.close();
    await output.write(0, FRAME.subarray(0, 2880));
    const location = await output.finish();

    assert.equal(location.sizeBytes, FRAME.length);
    assert.equal(device.files.ownFolderOf(location), 'temporary');
    assertSameBytes(await contentsOf(device, location), FRAME);
  },

  async 'outputs of any name stay apart, and inside their folder'(device) {
    const names = [
      ...AWKWARD_NAMES,
      AWKWARD_NAMES[0]!,
      '../"a/b"',
      '星'.repeat(300),
    ];
    const outputs = [];
    for (const name of names)
      outputs.push(await writeOutput(device, 'kept', name));

    assert.deepEqual(namesOf(outputs).slice(0, 5), [
      ...names.slice(0, 4),
      '__a_b_.fits',
    ]);
    assert.equal(await device.ownFileCount(), names.length);
    for (const output of outputs)
      assertSameBytes(await contentsOf(device, output), FRAME);
  },

  async 'a full disk is named, and discarding leaves no file'(device) {
    const output = await device.files.createOutput('stack.fits', 'temporary');
    await device.fillDisk();
    await assertFault(
      output.write(0, patterned(2 ** 21)).then(() => output.finish()),
      'disk-full',
    );
    await output.discard();
    assert.equal(await device.ownFileCount(), 0);
  },

  async 'an output that the system has cleared is moved'(device) {
    const location = await writeOutput(device);
    await device.clearTemporary();
    device.queueSave();
    await assertFault(device.files.open(location), 'moved');
    await assertFault(device.files.keep(location), 'moved');
    await assertFault(device.files.save(location, 'a.fits'), 'moved');
  },

  async 'a kept output survives a relaunch'(device) {
    const kept = await device.files.keep(
      await writeOutput(device, 'temporary', AWKWARD_NAMES[1]),
    );
    await device.relaunch();
    await device.files.releaseAllBut([kept]);

    assert.equal(device.files.ownFolderOf(kept), 'kept');
    assert.equal(await device.ownFileCount(), 1);
    assertSameBytes(await contentsOf(device, kept), FRAME);
  },

  async 'a failed save keeps the output, and the next one writes it under the suggested name'(
    device,
  ) {
    const location = await writeOutput(device);
    device.queueSaveToFullDisk();
    await assertFault(device.files.save(location, 'first.fits'), 'disk-full');
    device.queueSave();
    const saved = await device.files.save(location, '暗场 1/2 50%');

    assert.equal(saved?.displayName, '暗场 1_2 50%.fits');
    assertSameBytes(await device.read('暗场 1_2 50%.fits'), FRAME);
    await device.relaunch();
    assertSameBytes(
      await contentsOf(device, saved.location ?? location),
      FRAME,
    );
  },

  async 'saving over a longer file leaves none of it'(device) {
    await device.put('old.fits', patterned(9000, 1));
    device.queueSave('old.fits');
    await device.files.save(await writeOutput(device), 'old.fits');
    assertSameBytes(await device.read('old.fits'), FRAME);
  },

  async 'saving a file over itself loses nothing'(device) {
    const location = await pickNew(device, 'master.fits');
    device.queueSave('master.fits');
    assert.ok(await device.files.save(location, 'master.fits'));
    assertSameBytes(await device.read('master.fits'), FRAME);
    assert.equal(await device.ownFileCount(), 0);
  },

  async 'outputs saved to a folder replace no file, and reopen there after a relaunch'(
    device,
  ) {
    const place = '主帧 100% #1';
    const theirs = patterned(100, 1);
    await device.put(`${place}/Dark.FITS`, theirs);
    await device.put(`${place}/dark_2.fits`, theirs);
    device.queueFolderPick(place);
    const folder = (await device.files.pickSaveFolder())!;
    const saved = [];
    for (const name of ['dark', 'dark', ...AWKWARD_NAMES])
      saved.push((await folder.add(await writeOutput(device), name)).location!);
    await folder.close();
    await device.relaunch();
    await device.files.releaseAllBut(saved);

    assert.deepEqual(namesOf(saved), [
      'dark_3.fits',
      'dark_4.fits',
      ...AWKWARD_NAMES,
    ]);
    assertSameBytes(await device.read(`${place}/Dark.FITS`), theirs);
    assertSameBytes(await device.read(`${place}/dark_2.fits`), theirs);
    assert.equal(await device.ownFileCount(), 0);
    device.queueFolderPick(place);
    const found = await pickFolderFiles(device);
    for (const location of saved) {
      assertSameBytes(await contentsOf(device, location), FRAME);
      assert.ok(found.some(({ uri }) => uri === location.uri));
    }
  },

  async 'a failed save to a folder leaves no part of a file there, and keeps the output'(
    device,
  ) {
    const bytes = patterned(2 ** 18);
    const output = await device.files.createOutput('a.fits', 'temporary');
    await output.write(0, bytes);
    const location = await output.finish();
    await device.put('masters/old.fits', FRAME);
    device.queueFolderPick('masters');
    const folder = (await device.files.pickSaveFolder())!;
    await device.fillDisk();
    await assertFault(folder.add(location, 'dark'), 'disk-full');
    await folder.close();

    await assert.rejects(async () => device.read('masters/dark.fits'));
    assertSameBytes(await device.read('masters/old.fits'), FRAME);
    assertSameBytes(await contentsOf(device, location), bytes);
  },

  async 'a release spares what has no record yet'(device) {
    const picked = await pickNew(device, 'frame.fits');
    const finished = await writeOutput(device);
    const running = await device.files.createOutput('b.fits', 'temporary');
    await running.write(0, FRAME);
    await device.files.releaseAllBut([]);
    const all = [picked, finished, await running.finish()];
    await device.relaunch();

    for (const location of all)
      assertSameBytes(await contentsOf(device, location), FRAME);
  },

  async 'a release removes own files whose records are gone, and never a user’s file'(
    device,
  ) {
    const picked = await pickNew(device, 'frame.fits');
    const recorded = await writeOutput(device, 'kept');
    const dropped = await writeOutput(device);
    await device.files.releaseAllBut([picked, recorded]);
    assert.equal(await device.ownFileCount(), 2);
    await device.files.releaseAllBut([], [dropped]);

    assert.equal(await device.ownFileCount(), 0);
    assertSameBytes(await device.read('frame.fits'), FRAME);
  },

  async 'the release at launch removes what a killed job left'(device) {
    const output = await device.files.createOutput('a.fits', 'temporary');
    await output.write(0, FRAME);
    await device.relaunch();
    await device.files.releaseAllBut([]);
    assert.equal(await device.ownFileCount(), 0);
  },
};
