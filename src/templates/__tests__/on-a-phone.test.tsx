import 'react-native-css-interop/dist/runtime/components';

import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

import { memoryFits } from '@testing/frames';
import { files } from '@testing/memory-files';
import { freshInstall, renderApp, seePicture } from '@testing/render-app';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  TextInput,
} from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import ts from 'typescript';

import { colours } from '@/helpers/theme';

// What a browser cannot show: these screens run with the phone's own stylesheet.

jest.mock('@/services/files.service', () => require('@testing/memory-files'));

const sheet = JSON.parse(
  execFileSync(process.execPath, ['testing/native-styles.js'], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  }),
);

/** The words of each string that can end up in a class name attribute. */
const classesIn = (path: string) => {
  const found: string[] = [];
  const visit = (node, isClass) => {
    if (ts.isJsxAttribute(node))
      isClass = /[cC]lassName$/.test(node.name.getText());
    if (
      isClass &&
      (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node))
    )
      found.push(...node.text.split(/\s+/).filter(Boolean));
    node.forEachChild((child) =>
      visit(
        child,
        isClass &&
          child !== node.condition &&
          child !== node.argumentExpression,
      ),
    );
  };
  visit(
    ts.createSourceFile(
      path,
      readFileSync(path, 'utf8'),
      ts.ScriptTarget.Latest,
      true,
    ),
    false,
  );
  return found;
};

const press = (name) => fireEvent.press(screen.getByRole('button', { name }));

beforeAll(() => injectData(sheet));
beforeEach(freshInstall);
afterEach(() => jest.restoreAllMocks());

test('every class has a style, and none needs the remount that variables and animations cause', () => {
  const used = new Set(
    readdirSync('src', { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.tsx') && !path.includes('__tests__'))
      .flatMap((path) => classesIn(`src/${path}`)),
  );
  const isPlain = (rule) =>
    rule?.n.every(({ d }) => d?.length > 0) &&
    !(rule.variables || rule.animation || rule.container) &&
    // Browser prefixes are dropped, and no loss.
    (rule.warnings ?? []).every(({ property }) => property.startsWith('-'));

  expect(used.size).toBeGreaterThan(100);
  expect([...used].filter((name) => !isPlain(sheet.rules[name]))).toEqual([]);
});

test('a button is large enough for a thumb, and dims while it is held', async () => {
  await renderApp();
  const button = () => screen.getByRole('button', { name: 'Open FITS' });
  expect(button()).toHaveStyle({ minHeight: 44, minWidth: 44, opacity: 1 });
  fireEvent(button(), 'pressIn');
  expect(button().props.style.opacity).toBeCloseTo(0.7);
});

test('the keyboard lifts the app until the field and its error are clear', async () => {
  await renderApp('/settings');
  expect(screen.getByLabelText('Default gamma')).toHaveStyle({
    height: 48,
    color: colours.ink,
  });
  const lift = () =>
    -screen.getByTestId('lifted').props.style.transform[0].translateY;
  let fieldTop = 280;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureInWindow: (done) => done(400, fieldTop - lift(), 200, 48),
  });
  const keyboard = (change) =>
    act(() =>
      DeviceEventEmitter.emit(
        `keyboard${Platform.OS === 'ios' ? 'Will' : 'Did'}${change}`,
        {
          endCoordinates: { screenY: 170 },
        },
      ),
    );

  keyboard('Show');
  expect(fieldTop + 48 - lift()).toBe(170 - 24);
  fieldTop = 190;
  keyboard('Show');
  expect(fieldTop + 48 - lift()).toBe(170 - 24);
  keyboard('Hide');
  expect(lift()).toBe(0);
});

test('a refusal is spoken', async () => {
  files.put('notes.fits', new Uint8Array(3000));
  files.queuePick('notes.fits');
  await renderApp();
  press('Open FITS');
  await screen.findByText('notes.fits: Not a FITS file');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'notes.fits: Not a FITS file',
  );
});

test('the Viewer draws with no warning, and gives its pictures back', async () => {
  const layers = require('@/components/viewer/canvas/layer');
  const made = jest.spyOn(layers, 'toLayer');
  const released = jest.spyOn(layers, 'releaseLayers');
  const complaints = ['log', 'warn', 'error'].map((kind) =>
    jest.spyOn(console, kind),
  );
  files.put('a.fits', memoryFits({ width: 2, height: 2 }, [1, 2, 3, 4]).bytes);
  files.queuePick('a.fits');
  await renderApp();
  press('Open FITS');
  await seePicture();
  const [first, full] = made.mock.results.map(({ value }) => value);
  expect(released.mock.calls.flat(2)).toEqual([first]);

  press('Back');
  expect(released.mock.calls.flat(2)).toEqual([first, full]);
  expect(
    complaints
      .flatMap(({ mock }) => mock.calls)
      .filter(([text]) => !/not wrapped in act/.test(text)),
  ).toEqual([]);
});
