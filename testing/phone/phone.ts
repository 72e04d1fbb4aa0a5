import { Platform } from 'react-native';

import type { FileAccess } from '@/services/file-access';

import type { Device } from '../file-contract';
import { androidModule, androidPicker, handOverOnAndroid } from './android';
import { fakeFileSystem } from './file-system';
import { handOverOnIos, iosModule, iosPicker } from './ios';
import { pathOf, System, USER_ROOT } from './system';

const PICKER_NATIVE_SIDE =
  '../../node_modules/@react-native-documents/picker/lib/module/spec/NativeDocumentPicker';
const FILE_SYSTEM_NATIVE_SIDE =
  '../../node_modules/expo-file-system/src/ExpoFileSystem';
const isIos = Platform.OS === 'ios';

const fakeSharing = (system: System) => ({
  async shareAsync(uri: string) {
    if (!uri.startsWith('file:'))
      throw new Error('Only local file URLs are supported');
    const path = pathOf(uri);
    const isReadable = [system.container, ...system.scopes].some((scope) =>
      path.startsWith(scope),
    );
    if (!isReadable)
      throw new Error('You don’t have access to the provided file');
    system.shared.push(path);
  },
  getSharedPayloads: () => system.sharePayloads,
  clearSharedPayloads: () => (system.sharePayloads = []),
});

/** The phone's own file service, on the platform of the running Jest preset. */
export class Phone implements Device {
  readonly system = new System(Platform.OS);
  files!: FileAccess;

  constructor(settings: Partial<System> = {}) {
    Object.assign(this.system, settings);
    this.relaunch();
  }

  /** Modules that are required after this belong to the new launch. */
  relaunch() {
    const { system } = this;
    system.quitApp();
    const module = isIos ? iosModule(system) : androidModule(system);
    jest.resetModules();
    jest.doMock(FILE_SYSTEM_NATIVE_SIDE, () => fakeFileSystem(system));
    jest.doMock(PICKER_NATIVE_SIDE, () => ({
      NativeDocumentPicker: isIos ? iosPicker(system) : androidPicker(system),
    }));
    jest.doMock('expo-sharing', () => fakeSharing(system));
    jest.doMock('@/services/files/phone/device-module', () => ({
      deviceModule: () => (system.hasModule ? module : null),
    }));
    Object.defineProperty(require('react-native').Platform, 'Version', {
      get: () => system.apiLevel,
    });
    this.files = require('@/services/files.service').files;
  }

  /** Gives the link that the app is then opened with. */
  handOver(path: string) {
    return (isIos ? handOverOnIos : handOverOnAndroid)(
      this.system,
      path.startsWith('/') ? path : USER_ROOT + path,
    );
  }

  stored(path: string) {
    return this.system.disk.get(USER_ROOT + path)!;
  }

  put(path: string, bytes: Uint8Array) {
    this.system.disk.set(USER_ROOT + path, { bytes });
  }

  read(path: string) {
    return this.stored(path).bytes;
  }

  move(from: string, to: string) {
    this.system.move(USER_ROOT + from, USER_ROOT + to);
  }

  moveFolder(from: string, to: string) {
    this.system.moveFolder(`${USER_ROOT}${from}/`, `${USER_ROOT}${to}/`);
  }

  remove(path: string) {
    this.system.disk.delete(USER_ROOT + path);
  }

  deny(path: string) {
    this.system.denied.add(USER_ROOT + path);
  }

  queuePick(...paths: string[]) {
    this.system.picks.push(paths);
  }

  queueFolderPick(path: string) {
    this.system.folderPicks.push(path);
  }

  queueSave(path?: string) {
    this.system.saves.push({ path });
  }

  queueSaveToFullDisk() {
    this.system.saves.push({ isFull: true });
  }

  fillDisk() {
    this.system.isDiskFull = true;
  }

  clearTemporary() {
    this.system.removeUnder(`${this.system.container}Caches/`);
  }

  ownFileCount() {
    return this.system.pathsUnder(this.system.container).length;
  }
}
