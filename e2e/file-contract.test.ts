import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import type { Device } from '@testing/file-contract';
import {
  contentsOf,
  FILE_CONTRACT,
  pickNew,
  writeOutput,
} from '@testing/file-contract';
import { buildSync } from 'esbuild';
import type { BrowserContext, Page } from 'playwright-core';
import { chromium } from 'playwright-core';

import { ownFolderOf } from '@/services/files/own-address';

import { findChromium } from './app';
import { fileDialogs, installFileDialogs } from './file-dialogs';

// The web's file service alone in a page, called from here.

const ADDRESS = 'http://localhost/';

const service = buildSync({
  entryPoints: ['src/services/files.service.web.ts'],
  bundle: true,
  write: false,
  globalName: 'service',
}).outputFiles[0].text;

const BRIDGE = `
  const objects = [service.files];
  const call = async (id, method, args) => {
    try {
      const value = await objects[id][method](...args.map((arg) => arg?.base64 === undefined ? arg : Uint8Array.fromBase64(arg.base64)));
      if (value instanceof Uint8Array) return { base64: new Uint8Array(value.buffer).toBase64() };
      const methods = Object.keys(value ?? {}).filter((key) => typeof value[key] === 'function');
      return methods.length ? { id: objects.push(value) - 1, methods, fields: JSON.parse(JSON.stringify(value)) } : { value };
    } catch (error) {
      return { fault: { code: error.code, phrase: error.phrase, message: error.message } };
    }
  };`;

const remote = (page: Page, id: number, methods: string[]) => {
  const invoke = async (method: string, args: unknown[]) => {
    const sent = args.map((arg) =>
      arg instanceof Uint8Array
        ? { base64: Buffer.from(arg).toString('base64') }
        : arg,
    );
    const answer = await page.evaluate(
      `call(${id}, '${method}', ${JSON.stringify(sent)})`,
    );
    if (answer.fault) throw Object.assign(new Error(), answer.fault);
    if ('base64' in answer)
      return new Uint8Array(Buffer.from(answer.base64, 'base64'));
    return answer.methods
      ? { ...answer.fields, ...remote(page, answer.id, answer.methods) }
      : answer.value;
  };
  return Object.fromEntries(
    methods.map((method) => [method, (...args) => invoke(method, args)]),
  );
};

const browser = chromium.launch({ executablePath: findChromium() });
after(async () => (await browser).close());

const openTab = async (context: BrowserContext) => {
  const page = await context.newPage();
  await page.goto(ADDRESS);
  const disk = fileDialogs(page);
  /** Makes handles answer as they do after a reload. */
  const askAgain = (answer: 'granted' | 'denied') =>
    page.evaluate(`{
      let state = 'prompt';
      window.prompts = 0;
      FileSystemHandle.prototype.queryPermission = async () => state;
      FileSystemHandle.prototype.requestPermission = async () => (prompts++, (state = '${answer}'));
    }`);
  const device: Device = {
    ...disk,
    files: {
      ...remote(page, 0, await page.evaluate('Object.keys(service.files)')),
      ownFolderOf,
    },
    deny: () => askAgain('denied'),
    queueSaveToFullDisk: () => disk.failSave('QuotaExceededError'),
    fillDisk: async () =>
      (await context.newCDPSession(page)).send(
        'Storage.overrideQuotaForOrigin',
        { origin: new URL(ADDRESS).origin, quotaSize: 100_000 },
      ),
    clearTemporary: disk.clearAppFiles,
    relaunch: () => page.reload(),
    ownFileCount: async () => (await disk.appStorage()).files.length,
  };
  return { page, device, askAgain };
};

const webTest = (
  name: string,
  body: (tab: Awaited<ReturnType<typeof openTab>>) => Promise<void>,
) =>
  test(`web files: ${name}`, async () => {
    const context = await (await browser).newContext();
    await context.route('**', (route) =>
      route.fulfill({
        contentType: 'text/html; charset=utf-8',
        body: `<script>${service}${BRIDGE}</script>`,
      }),
    );
    await installFileDialogs(context);
    await body(await openTab(context)).finally(() => context.close());
  });

for (const [name, check] of Object.entries(FILE_CONTRACT)) {
  webTest(name, ({ device }) => check(device));
}

webTest(
  'files opened together after a reload share one permission prompt',
  async ({ page, device, askAgain }) => {
    const picked = [
      await pickNew(device, 'a.fits'),
      await pickNew(device, 'b.fits'),
    ];
    await device.relaunch();
    await askAgain('granted');
    await Promise.all(picked.map((location) => contentsOf(device, location)));
    assert.equal(await page.evaluate('prompts'), 1);
  },
);

webTest('a folder that has been deleted is moved', async ({ device }) => {
  await pickNew(device, 'night/a.fits');
  device.queueFolderPick('night');
  const folder = await device.files.pickFolder();
  await device.remove('night');
  await assert.rejects(device.files.listFolder(folder), { code: 'moved' });
});

webTest(
  'with no handles, a folder gives the files that were chosen with it',
  async ({ page, device }) => {
    await page.evaluate(`{
      delete window.showOpenFilePicker;
      HTMLInputElement.prototype.click = function () {
        const files = ['night/lights/a.fits', 'night/.old/b.fits'].map((path) =>
          Object.defineProperty(new File(['12345'], path.split('/').pop()), 'webkitRelativePath', { value: path }));
        Object.defineProperty(this, 'files', { value: files });
        this.dispatchEvent(new Event('change'));
      };
      null;
    }`);
    const folder = await device.files.pickFolder();
    const found = await (await device.files.listFolder(folder)).locate();
    assert.equal(folder.isSnapshot, true);
    assert.deepEqual(
      found.map(({ folder, path }) => [folder, path]),
      [['night/lights', 'lights/a.fits']],
    );
    assert.equal((await contentsOf(device, found[0])).length, 5);
  },
);

webTest(
  'a second tab does not release the first one’s output',
  async ({ page, device }) => {
    const output = await writeOutput(device);
    await (await openTab(page.context())).device.files.releaseAllBut([]);
    assert.equal((await contentsOf(device, output)).length, output.sizeBytes);
  },
);

webTest(
  'a tab that is closed during a save to a folder leaves no file under the name',
  async ({ page, device }) => {
    const output = await writeOutput(device);
    await device.put('masters/old.fits', new Uint8Array(1));
    const save = async () => {
      device.queueFolderPick('masters');
      return (await device.files.pickSaveFolder()).add(output, 'dark');
    };
    const names = async () =>
      (await fileDialogs(page).list()).map(({ path }) => path);
    await page.evaluate(`void (Blob.prototype.stream = () =>
      new ReadableStream({ pull: () => void (window.isWriting = true) }, { highWaterMark: 0 }))`);
    const killed = assert.rejects(save());
    await page.waitForFunction('window.isWriting');
    await device.relaunch();
    await killed;
    assert.ok(!(await names()).includes('masters/dark.fits'));

    await save();
    assert.deepEqual(await names(), ['masters/dark.fits', 'masters/old.fits']);
  },
);

webTest(
  'a browser that cannot rename saves to a folder all the same',
  async ({ page, device }) => {
    const output = await writeOutput(device);
    await device.put('masters/dark.fits', new Uint8Array(1));
    await page.evaluate('delete FileSystemFileHandle.prototype.move');
    device.queueFolderPick('masters');
    await (await device.files.pickSaveFolder()).add(output, 'dark');
    assert.deepEqual(
      (await fileDialogs(page).list()).map(({ size }) => size).sort(),
      [1, output.sizeBytes],
    );
  },
);

webTest(
  'a browser that cannot share says so and keeps the output',
  async ({ page, device }) => {
    await page.evaluate('navigator.canShare = () => false');
    const output = await writeOutput(device);
    await assert.rejects(device.files.share(output), {
      phrase: { key: 'files.cannotShare' },
    });
    assert.equal(await device.ownFileCount(), 1);
  },
);

webTest(
  'with no save dialog, saving is a download',
  async ({ page, device }) => {
    await page.evaluate('delete window.showOpenFilePicker');
    const output = await writeOutput(device);
    const [download, saved] = await Promise.all([
      page.waitForEvent('download'),
      device.files.save(output, 'M31'),
    ]);
    assert.equal(download.suggestedFilename(), 'M31.fits');
    assert.equal(saved.location, null);
  },
);
