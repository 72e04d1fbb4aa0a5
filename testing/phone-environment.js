const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { testEnvironment } = require('jest-expo/jest-preset');

let canvasKit;

/** React Native's environment, with the CanvasKit on which Skia's Jest setup draws. */
module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await (canvasKit ??= loadCanvasKit());
  }
};
