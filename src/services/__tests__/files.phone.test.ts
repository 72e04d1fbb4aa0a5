import {
  contentsOf,
  FILE_CONTRACT,
  pickFolderFiles,
  pickNew,
  writeOutput,
} from '@testing/file-contract';
import { Phone } from '@testing/phone/phone';
import { USER_ROOT } from '@testing/phone/system';
import {
  assertFault,
  assertSameBytes,
  patterned,
} from '@testing/reading-contract';

test.each(Object.entries(FILE_CONTRACT))('%s', async (_, check) => {
  const phone = new Phone();
  await check(phone);
  expect(phone.system.openHandles).toBe(0);
  expect(phone.system.scopes).toEqual([]);
});

test('short reads are joined', async () => {
  const phone = new Phone({ longestRead: 999 });
  const location = await pickNew(phone, 'a.fits', patterned(5000));
  assertSameBytes(await contentsOf(phone, location), patterned(5000));
});

test('reads and writes larger than one native call are whole', async () => {
  const phone = new Phone();
  const bytes = patterned(9e6);
  const output = await phone.files.createOutput('a.fits', 'temporary');
  await output.write(0, bytes);
  assertSameBytes(await contentsOf(phone, await output.finish()), bytes);
});

test('a file that shrinks while open is truncated', async () => {
  const phone = new Phone();
  const source = await phone.files.open(await pickNew(phone, 'a.fits'));
  phone.stored('a.fits').bytes = patterned(10);
  await assertFault(source.read(0, 100), 'truncated');
});

test('a failing read is moved only if the file has gone', async () => {
  const phone = new Phone();
  const source = await phone.files.open(await pickNew(phone, 'card/a.fits'));
  phone.stored('card/a.fits').isUnplugged = true;
  await assertFault(source.read(0, 100), 'io');
  phone.remove('card/a.fits');
  await assertFault(source.read(0, 100), 'moved');
});

test('nothing native is touched after closing', async () => {
  const phone = new Phone();
  const source = await phone.files.open(await pickNew(phone, 'a.fits'));
  await source.close();
  await source.close();
  await assertFault(source.read(0, 1), 'io');
  expect(phone.system.openHandles).toBe(0);
});

test('a file that has left its picked folder is moved', async () => {
  const phone = new Phone();
  phone.put('night/a.fits', patterned(10));
  phone.put('night/b.fits', patterned(10));
  phone.queueFolderPick('night');
  const [first] = await pickFolderFiles(phone);
  phone.move('night/a.fits', 'elsewhere/a.fits');
  await assertFault(phone.files.open(first!), 'moved');
  expect(phone.system.scopes).toEqual([]);
});

test('a kept output outlasts the temporary folder and an update of the app', async () => {
  const phone = new Phone();
  const kept = await phone.files.keep(await writeOutput(phone));
  phone.clearTemporary();
  for (const path of phone.system.pathsUnder('/app/1/')) {
    phone.system.move(path, path.replace('/app/1/', '/app/2/'));
  }
  phone.system.container = '/app/2/';
  phone.relaunch();
  expect(await contentsOf(phone, kept)).toHaveLength(kept.sizeBytes);
});

test('an output is found if the app closed before its move was recorded', async () => {
  const phone = new Phone();
  const recorded = await writeOutput(phone);
  await phone.files.keep(recorded);
  phone.relaunch();
  await phone.files.releaseAllBut([recorded]);
  const kept = await phone.files.keep(recorded);
  expect(await contentsOf(phone, kept)).toHaveLength(recorded.sizeBytes);
});

test('an output that is renamed for saving while it is being opened still opens', async () => {
  const phone = new Phone();
  const output = await writeOutput(phone);
  const [source] = await Promise.all([
    phone.files.open(output),
    phone.files.save(output, 'another name'),
  ]);
  expect(source.size).toBe(output.sizeBytes);
});

test('an output cleared while it is written does not finish', async () => {
  const phone = new Phone();
  const output = await phone.files.createOutput('a.fits', 'temporary');
  phone.clearTemporary();
  await assertFault(output.finish(), 'disk-full');
});

test('sharing hands over the file itself, under its name', async () => {
  const phone = new Phone();
  const output = await writeOutput(phone, 'temporary', 'M42 [猎户] 50%');
  phone.queueSave();
  await phone.files.save(output, 'another name');
  await phone.files.share(output);
  await phone.files.share(await pickNew(phone, 'dark.fits'));

  expect(phone.system.shared).toEqual([
    expect.stringMatching(/\/M42 \[猎户\] 50%\.fits$/),
    `${USER_ROOT}dark.fits`,
  ]);
  expect(phone.ownFileCount()).toBe(1);
  expect(phone.system.scopes).toEqual([]);
});

test('without the module, a pick works until a relaunch and then needs picking again', async () => {
  const phone = new Phone({ hasModule: false });
  const location = await pickNew(phone, 'a.fits', patterned(10));
  await phone.files.releaseAllBut([location]);
  assertSameBytes(await contentsOf(phone, location), patterned(10));
  phone.queueSave();
  await phone.files.save(
    await phone.files.keep(await writeOutput(phone)),
    'b.fits',
  );
  expect(phone.read('b.fits')).toHaveLength(5760);

  phone.relaunch();
  await assertFault(phone.files.open(location), 'denied');
});

test.each([
  [{ freeMemory: 2e9 }, { bytes: 2e9, estimated: false }],
  [{ freeMemory: 0 }, { bytes: 2 ** 30, estimated: true }],
  [{ hasModule: false }, { bytes: 2 ** 30, estimated: true }],
])('free memory with %j is %j', async (settings, expected) => {
  new Phone(settings);
  expect(await require('@/services/memory.service').freeMemory()).toEqual(
    expected,
  );
});

test('a CSV is shared as UTF-8 under a safe name, and only the last one is kept', async () => {
  const { files, system } = new Phone();
  await files.shareCsv('old', 'x');
  await files.shareCsv('../猎户座 50% [L]', '\ufeff猎');
  await files.releaseAllBut([]);

  const path = `${system.container}Caches/lists/_猎户座 50% [L].csv`;
  expect([system.shared[1], ...system.disk.keys()]).toEqual([path, path]);
  expect(Buffer.from(system.disk.get(path).bytes).toString('hex')).toBe(
    'efbbbfe78c8e',
  );

  system.isDiskFull = true;
  await assertFault(files.shareCsv('new', 'x'), 'disk-full');
  expect([system.shared.length, system.openHandles]).toEqual([2, 0]);
});
