// Page code is kept as text, since tsx adds helpers to functions that a page lacks.
const GROW_LIBRARY = `async (count, inFolders) => {
  const result = (request) => new Promise((resolve, reject) => {
    request.onsuccess = request.oncomplete = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
  const inStore = async (database, name) =>
    (await result(indexedDB.open(database))).transaction(name, 'readwrite').objectStore(name);
  const rows = () => inStore('fieldstack-records', 'rows');
  const handles = () => inStore('fieldstack-references', 'handles');

  const row = await result((await rows()).get(IDBKeyRange.bound('file:', 'file;')));
  const { version, record } = JSON.parse(row);
  const measured = JSON.parse((await result((await rows()).get('figures:' + record.id))) ?? 'null');
  const handle = await result((await handles()).get(record.uri));
  const copies = Array.from({ length: count }, (_, n) => {
    const displayName = 'Light_NGC7000_10.0s_Bin1_gain100_' + (n + 1) + '.fits';
    const lastOpenedAt = new Date(Date.parse(record.lastOpenedAt) - 1000 - n).toISOString();
    const dateObs = new Date(Date.UTC(2026, 0, 1 + Math.floor(n / 200), 21, n % 200)).toISOString();
    return { ...record, info: { ...record.info, dateObs }, id: 'season' + n, folderId: inFolders ? 'night' + Math.floor(n / 200) : null, displayName, uri: 'handle:' + displayName + '/season', lastOpenedAt };
  });

  const references = await handles();
  copies.forEach(({ uri }) => references.put(handle, uri));
  await result(references.transaction);
  const records = await rows();
  copies.forEach((record) => records.put(JSON.stringify({ version, record }), 'file:' + record.id));
  for (let n = 0; inFolders && n < count; n += 200) {
    const { folderId: id, lastOpenedAt: openedAt } = copies[n];
    const folder = { id, name: id, reference: null, openedAt, folded: false, passedOver: [] };
    records.put(JSON.stringify({ version, record: folder }), 'folder:' + id);
  }
  for (let n = 0; measured && n < count; n += 64) {
    const lines = copies.slice(n, n + 64).map(({ id }) => JSON.stringify({ version, record: { ...measured.record, id } }));
    records.put(lines.join('\\n'), 'figures:season' + n);
  }
  await result(records.transaction);
}`;

/**
 * Adds `count` rows to a Library that lists one file, each a copy of it that
 * opens, in nights of 200 and measured if it is. They show after a relaunch.
 */
export const seedLibrary = ({ page }, count: number, inFolders = false) =>
  page.evaluate(`(${GROW_LIBRARY})(${count}, ${inFolders})`);

const FILL_FOLDER = `async (name, count) => {
  const folder = await (await (await navigator.storage.getDirectory()).getDirectoryHandle('users-disk')).getDirectoryHandle(name);
  const model = await (await (await folder.getFileHandle('0.fit')).getFile()).bytes();
  const at = new TextDecoder('latin1').decode(model.subarray(0, 2880)).indexOf('2026-01-01T');
  for (let n = 1; n < count; n++) {
    model.set(new TextEncoder().encode(new Date(Date.UTC(2026, 0, 1, 0, 0, 5 * n)).toISOString().slice(0, 19)), at);
    const stream = await (await folder.getFileHandle(n + '.fit', { create: true })).createWritable();
    await stream.write(model);
    await stream.close();
  }
}`;

/** Copies a folder's 0.fit, dated 2026-01-01, until it has `count` frames five seconds apart. */
export const fillFolder = ({ page }, name: string, count: number) =>
  page.evaluate(`(${FILL_FOLDER})('${name}', ${count})`);
