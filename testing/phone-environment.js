const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');

let canvasKit;

/** React Native's environment, with the CanvasKit on which Skia's Jest setup draws. */
module.exports = class extends require(testEnvironment) {
  timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
    const { setTimeout } = this.global;
    this.global.setTimeout = (...call) =>
      this.timers[this.timers.push(setTimeout(...call)) - 1];
  }

  // The Viewer frees its pictures a while after it closes, which may be after the last test.
  async teardown() {
    this.timers.forEach(clearTimeout);
    await super.teardown();
  }
};
