const startCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const { TestEnvironment } = require('jest-environment-node');

const machineZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

let canvasKit;

/**
 * Gives Skia's mock a real CanvasKit, so that the signature pad exports real PNGs. A test file's
 * `timeZone` option moves the phone, which a test cannot do from inside its sandbox.
 */
module.exports = class SkiaEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone;
  }

  async teardown() {
    if (this.timeZone) process.env.TZ = machineZone;
    await super.teardown();
  }

  async setup() {
    await super.setup();
    if (this.timeZone) process.env.TZ = this.timeZone;
    canvasKit ??= await startCanvasKit();
    this.global.CanvasKit = canvasKit;
  }
};
