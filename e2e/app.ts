import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { createServer } from 'node:http';
import { delimiter, extname, join } from 'node:path';
import { after, test } from 'node:test';

import { chromium } from 'playwright-core';

import { fileDialogs, installFileDialogs } from './file-dialogs';

export const SCREENS = {
  small: { width: 667, height: 375 },
  phone: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
};

/** The least that an iPad's window can be made. */
export const NARROWEST = { width: 375, height: 820 };

const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.css': 'text/css',
  '.wasm': 'application/wasm',
};

const serveWebBuild = async () => {
  assert.ok(existsSync('dist/index.html'), 'Run "npm run build:web" first');
  const server = createServer((request, response) => {
    const asked = join(
      'dist',
      new URL(request.url, 'http://localhost').pathname,
    );
    const path = statSync(asked, { throwIfNoEntry: false })?.isFile()
      ? asked
      : 'dist/index.html';
    response.setHeader(
      'content-type',
      TYPES[extname(path)] ?? 'application/octet-stream',
    );
    response.end(readFileSync(path));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return server;
};

// The shell is Chromium without its windows, which take seconds to make for each test.
export const findChromium = () =>
  process.env.CHROMIUM ??
  ['chromium-headless-shell', 'chromium']
    .flatMap((name) =>
      process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
    )
    .find(existsSync);

let started;
const start = () =>
  (started ??= Promise.all([
    serveWebBuild(),
    chromium.launch({ executablePath: findChromium() }),
  ]));

export const stopBrowser = async () => {
  if (!started) return;
  const [server, browser] = await started;
  started = undefined;
  await browser.close();
  server.close();
};

/** A fresh install of the web build. `problems` gathers errors and outside requests. */
export const openApp = async ({
  screen = SCREENS.phone,
  locale = 'en-US',
  deviceScaleFactor = 1,
  insets = null,
} = {}) => {
  const [server, browser] = await start();
  const origin = `http://127.0.0.1:${server.address().port}`;
  const context = await browser.newContext({
    viewport: screen,
    locale,
    deviceScaleFactor,
  });
  context.setDefaultTimeout(60_000);
  const problems = [];
  await context.route(
    (url) => url.origin !== origin,
    (route) => {
      problems.push(`Outside request: ${route.request().url()}`);
      return route.abort();
    },
  );
  await installFileDialogs(context);
  const page = await context.newPage();
  if (insets) {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on(
    'console',
    (message) => message.type() === 'error' && problems.push(message.text()),
  );

  const ready = () => page.getByRole('button').first().waitFor();
  await page.goto(origin);
  await ready();

  const control = (role, name) => page.getByRole(role, { name, exact: true });
  const text = (words) =>
    page.getByText(words, { exact: true }).filter({ visible: true });
  return {
    page,
    context,
    problems,
    disk: fileDialogs(page),
    control,
    /** Visible text; a string has to match whole. */
    text,
    see: (words) => text(words).first().waitFor(),
    /** Waits until the Viewer has read every pixel of its frame. */
    seePicture: () =>
      page.locator('[role=img][aria-busy=false]:visible').waitFor(),
    tap: (name) => control('button', name).first().click(),
    goTo: (destination) => control('tab', destination).click(),
    /** Closes the app and starts it again. */
    async relaunch() {
      await page.goto(origin);
      await ready();
    },
    shoot: (name) => page.screenshot({ path: `e2e/output/${name}.png` }),
  };
};

let stopsAtEnd = false;

/** A test on a fresh install, which also fails on any page error or outside request. */
export const appTest = (name, body, { skip = false, ...options } = {}) => {
  if (!stopsAtEnd) after(stopBrowser);
  stopsAtEnd = true;
  test(name, { skip }, async () => {
    const app = await openApp(options);
    try {
      await body(app);
    } catch (error) {
      await app.shoot(`failed-${name.replace(/\W+/g, '-')}`);
      console.error(...app.problems);
      throw error;
    } finally {
      await app.context.close();
    }
    assert.deepEqual(app.problems, []);
  });
};
