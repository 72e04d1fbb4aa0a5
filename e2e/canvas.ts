import assert from 'node:assert/strict';

/** Retries `check` until it passes, since a canvas tells no one when it has drawn. */
export const eventually = async (check) => {
  const deadline = Date.now() + 30_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 100));
    }
  }
};

/** Call before a canvas is made: WebGL otherwise forgets a picture once it is shown. */
export const keepDrawings = (page) =>
  page.evaluate(`{
    const getContext = HTMLCanvasElement.prototype.getContext;
    HTMLCanvasElement.prototype.getContext = function (kind, options) {
      return getContext.call(this, kind, { ...options, preserveDrawingBuffer: true });
    };
  }`);

/** The pixels of the canvas in `image` as the shader left them, with no colour management. */
export const readCanvas = async (image) => {
  const { width, height, base64 } = await image
    .locator('canvas')
    .evaluate((canvas) => {
      const gl = canvas.getContext('webgl2');
      const { width, height } = canvas;
      const bytes = new Uint8Array(4 * width * height);
      gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, bytes);
      return { width, height, base64: bytes.toBase64() };
    });
  const bytes = Buffer.from(base64, 'base64');
  const at = (x, y) => {
    assert.ok(x >= 0 && x < width && y >= 0 && y < height, `${x}, ${y}`);
    const start = 4 * ((height - 1 - Math.floor(y)) * width + Math.floor(x));
    return [...bytes.subarray(start, start + 3)];
  };
  return { width, height, bytes, at };
};
