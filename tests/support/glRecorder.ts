import type { Page } from 'playwright-core';

export interface GlRecord {
  /** Each method that was called, with the constant asked for where that matters. */
  calls: string[];
  draws: number;
  /** Of textures and buffers. */
  peakBytes: number;
}

// Text, since a compiler would add helpers to a function that the page does not have.
const RECORDER = `{
  const gl = WebGL2RenderingContext.prototype;
  const nameOf = (value) => Object.keys(WebGL2RenderingContext).find((name) => gl[name] === value);
  const texelBytes = (format) => ({ [gl.R8]: 1, [gl.RG8]: 2 })[format] ?? 4;
  const record = (window.glRecord = { calls: new Set(), draws: 0, peakBytes: 0 });
  const bound = new Map();
  const sizes = new Map();
  let unit = 0;
  const allocate = (slot, bytes) => {
    sizes.set(bound.get(slot), bytes);
    record.peakBytes = Math.max(record.peakBytes, [...sizes.values()].reduce((a, b) => a + b));
  };
  const watchers = {
    getParameter: (name) => record.calls.add('getParameter ' + nameOf(name)),
    pixelStorei: (name, value) => value && record.calls.add('pixelStorei ' + nameOf(name)),
    texSubImage3D: (...all) => (all[10] === null || all[11]) && record.calls.add('texSubImage3D offset'),
    drawArrays: () => record.draws++,
    activeTexture: (to) => (unit = to),
    bindTexture: (target, texture) => bound.set(unit + ':' + target, texture),
    bindBuffer: (target, buffer) => bound.set(target, buffer),
    bufferData: (target, data) => allocate(target, data.byteLength),
    texImage2D: (target, _, format, w, h) => allocate(unit + ':' + target, w * h * texelBytes(format)),
    texStorage2D: (target, _, format, w, h) => allocate(unit + ':' + target, w * h * texelBytes(format)),
    texStorage3D: (target, _, format, w, h, d) => allocate(unit + ':' + target, w * h * d * texelBytes(format)),
    deleteTexture: (texture) => sizes.delete(texture),
    deleteBuffer: (buffer) => sizes.delete(buffer),
  };
  for (const [name, { value: method }] of Object.entries(Object.getOwnPropertyDescriptors(gl))) {
    if (typeof method !== 'function' || name === 'constructor') continue;
    gl[name] = function (...all) {
      record.calls.add(name);
      watchers[name]?.(...all);
      return method.apply(this, all);
    };
  }
}`;

export const recordGl = (page: Page) => page.addInitScript(RECORDER);

export const glRecordOf = (page: Page): Promise<GlRecord> =>
  page.evaluate('({ ...glRecord, calls: [...glRecord.calls] })');
