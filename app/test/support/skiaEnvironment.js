const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

let canvasKit;

/** Gives Skia's mock a real CanvasKit, so that the signature pad exports real PNGs. */
module.exports = class SkiaEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    canvasKit ??= await startCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
