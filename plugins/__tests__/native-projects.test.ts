import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { FITS_EXTENSIONS } from '@/services/files/names';

// Generates both native projects in a copy, with no SDK, and reads what came out.

const ROOT = resolve(__dirname, '../..');
const project = mkdtempSync(join(tmpdir(), 'fieldstack-native-'));

const run = (script: string, args: string[], env = {}) =>
  execFileSync(
    process.execPath,
    [join(ROOT, 'node_modules/expo/bin', script), ...args],
    {
      cwd: project,
      encoding: 'utf8',
      stdio: 'pipe',
      env: {
        ...process.env,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        FIELDSTACK_DEV: '',
        ...env,
      },
    },
  );

const read = (path: string) => readFileSync(join(project, path), 'utf8');
const nameOf = ({ $ }) => $['android:name'].split('.').pop();

const permissionsIn = (manifest, isBlocked: boolean) =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
    .map(nameOf)
    .sort();

const autolinked = (platform: string) =>
  JSON.parse(run('autolinking', ['resolve', '--platform', platform, '--json']))
    .modules;

let manifest;
let application;
let activity;
let info;

beforeAll(async () => {
  for (const name of [
    'app.config.ts',
    'package.json',
    'assets',
    'plugins',
    'modules',
  ]) {
    cpSync(join(ROOT, name), join(project, name), { recursive: true });
  }
  symlinkSync(
    join(ROOT, 'node_modules'),
    join(project, 'node_modules'),
    'junction',
  );
  run('cli', ['prebuild', '--no-install', '--platform', 'all']);

  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
    join(project, 'android/app/src/main/AndroidManifest.xml'),
  ));
  [application] = manifest.application;
  [activity] = application.activity;
  info = plist.parse(read('ios/FieldStack/Info.plist'));
}, 180_000);

afterAll(() => rmSync(project, { recursive: true }));

describe('Android', () => {
  test('asks only to vibrate, and blocks what libraries would add', () => {
    expect(permissionsIn(manifest, false)).toEqual(['VIBRATE']);

    const fromLibraries = autolinked('android')
      .flatMap(({ projects = [] }) => projects)
      .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap(
        (path) =>
          readFileSync(path, 'utf8').match(/(?<=android\.permission\.)\w+/g) ??
          [],
      );
    expect(fromLibraries).toContain('INTERNET');
    expect([...permissionsIn(manifest, true), 'VIBRATE']).toEqual(
      expect.arrayContaining(fromLibraries),
    );
  });

  test('a development build may reach Metro', () => {
    const config = JSON.parse(
      run('cli', ['config', '--type', 'introspect', '--json'], {
        FIELDSTACK_DEV: '1',
      }),
    );
    expect(config.android.permissions).toContain('android.permission.INTERNET');
    expect(config.android.blockedPermissions).not.toContain(
      'android.permission.INTERNET',
    );
  });

  test('gives records room under the name that AsyncStorage reads', () => {
    const [, name] = /getPropertyOfDefault\('(\w+_in_MB)'/.exec(
      read(
        'node_modules/@react-native-async-storage/async-storage/android/config.gradle',
      ),
    );
    expect(read('android/gradle.properties')).toContain(`\n${name}=512`);
  });

  test('keeps records out of backups and transfers', () => {
    expect(application.$['android:allowBackup']).toBe('false');
    const resource = application.$['android:dataExtractionRules'].slice(1);
    const rules = read(`android/app/src/main/res/${resource}.xml`);
    expect(rules).toMatch(/<device-transfer>.*<exclude domain="database"/s);
  });

  test.each(['VIEW', 'SEND', 'SEND_MULTIPLE'])(
    'takes FITS files by %s',
    (action) => {
      const types = activity['intent-filter']
        .filter((filter) => nameOf(filter.action[0]) === action)
        .flatMap(({ data }) => data.map(({ $ }) => $['android:mimeType']));
      expect(types).toEqual(
        expect.arrayContaining([
          'application/fits',
          'application/octet-stream',
        ]),
      );
    },
  );

  test('is told of shared files, in the one running activity', () => {
    expect(read('android/app/src/main/res/values/strings.xml')).toMatch(
      /"share_into_scheme"[^>]*>fieldstack</,
    );
    expect(activity.$['android:launchMode']).toBe('singleTask');
  });

  test('has no light bar under the navigation buttons', () => {
    expect(read('android/app/src/main/res/values/styles.xml')).toMatch(
      /"android:enforceNavigationBarContrast"[^>]*>false</,
    );
  });

  test('is landscape, either way up', () => {
    expect(activity.$['android:screenOrientation']).toBe('sensorLandscape');
  });

  test('asks Android 16 to keep to that on a tablet', () => {
    expect(activity.property).toEqual([
      {
        $: {
          'android:name':
            'android.window.PROPERTY_COMPAT_ALLOW_RESTRICTED_RESIZABILITY',
          'android:value': 'true',
        },
      },
    ]);
  });

  test('is not restarted when its window is turned or resized', () => {
    expect(activity.$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining([
        'orientation',
        'screenSize',
        'screenLayout',
        'smallestScreenSize',
      ]),
    );
  });
});

describe('iOS', () => {
  test('starts in a scene, as the iOS 27 SDK demands', () => {
    expect(JSON.stringify(info.UIApplicationSceneManifest)).toContain(
      'EXExpoAppSceneDelegate',
    );
    expect(read('ios/FieldStack/AppDelegate.swift')).not.toContain('UIWindow(');
  });

  test('opens FITS files in place', () => {
    const [type] = info.UTImportedTypeDeclarations;
    expect(type.UTTypeTagSpecification['public.filename-extension']).toEqual(
      FITS_EXTENSIONS,
    );
    expect(info.CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      type.UTTypeIdentifier,
    ]);
    expect(info.LSSupportsOpeningDocumentsInPlace).toBe(true);
  });

  test('asks for no permission and keeps records out of backups', () => {
    expect(
      Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ).toEqual([]);
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('is dark and landscape, on iPad too', () => {
    const landscape = [
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ];
    expect(info.UISupportedInterfaceOrientations).toEqual(landscape);
    expect(info['UISupportedInterfaceOrientations~ipad'] ?? landscape).toEqual(
      landscape,
    );
    expect(info.UIRequiresFullScreen).toBe(true);
    expect(info.UIUserInterfaceStyle).toBe('Dark');
  });
});

describe('the local module', () => {
  const local = (platform: string) =>
    JSON.stringify(
      autolinked(platform).find(
        ({ packageName }) => packageName === 'fieldstack-device',
      ),
    );

  test('is autolinked on both platforms', () => {
    expect(local('android')).toContain(
      'app.fieldstack.device.FieldStackDeviceModule',
    );
    expect(local('apple')).toMatch(
      /"podName":"FieldStackDevice".*FieldStackDeviceModule.*IncomingFilesSubscriber/,
    );
  });

  test.each([
    ['IosModule', 'ios/FieldStackDeviceModule.swift'],
    [
      'AndroidModule',
      'android/src/main/java/app/fieldstack/device/FieldStackDeviceModule.kt',
    ],
  ])('defines each function of %s', (side, path) => {
    const types = readFileSync(
      join(ROOT, 'src/services/files/phone/device-module.ts'),
      'utf8',
    );
    const declared = ['ReadingModule', side].flatMap((name) =>
      types
        .split(`interface ${name}`)[1]
        .split('\n}')[0]
        .match(/(?<=^ {2})\w+(?=\()/gm),
    );
    const defined = read(`modules/fieldstack-device/${path}`).match(
      /(?<=AsyncFunction\S*\(")\w+/g,
    );
    expect(defined.sort()).toEqual(declared.sort());
  });
});
