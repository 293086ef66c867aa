import { afterEach, expect, it, vi } from 'vitest';
import { FrameLoop } from '../../ui/map/render/frameLoop';

afterEach(() => vi.unstubAllGlobals());

function startLoop() {
  let time = 0;
  let waiting = null;
  vi.stubGlobal('requestAnimationFrame', (callback) => (waiting = callback));
  vi.stubGlobal('cancelAnimationFrame', () => (waiting = null));
  const draws = [];
  const loop = new FrameLoop(() => ({ width: 1, height: 1 }), 200);
  loop.drawWith({
    draw: (_size, redraw) => draws.push(redraw),
    holdWeather() {},
    noteDrawTime() {},
  });
  function run(frames, frameMs, change?) {
    while (frames--) {
      if (change) loop.report(change);
      const callback = waiting;
      waiting = null;
      callback?.(time);
      time += frameMs;
    }
  }
  run(1, 16);
  return { loop, draws, run, isAsleep: () => waiting === null };
}

it('draws once and then sleeps', () => {
  const { draws, run, isAsleep } = startLoop();
  run(100, 16);
  expect(draws).toEqual([{ ground: 1, weather: 1, fade: 0 }]);
  expect(isAsleep()).toBe(true);
});

it('keeps full resolution while moving frames are on time', () => {
  const { draws, run } = startLoop();
  run(30, 16, 'camera');
  run(1, 200, 'camera');
  run(30, 16, 'camera');
  expect(draws.every(({ ground }) => ground === 1)).toBe(true);
});

it('lowers the resolution while frames run late, and draws one sharp frame at rest', () => {
  const { draws, run, isAsleep } = startLoop();
  run(5, 80, 'camera');
  expect(draws.map(({ ground }) => ground)).toEqual([1, 1, 1, 0.7, 0.5, 0.35]);
  run(50, 16);
  expect(draws.slice(6)).toEqual([{ ground: 1, weather: 1, fade: 0 }]);
  expect(isAsleep()).toBe(true);
});

it('fades a radar frame in without drawing the ground again', () => {
  const { draws, run } = startLoop();
  run(1, 100, 'frame');
  run(50, 100);
  expect(draws.slice(1)).toEqual([
    { ground: null, weather: 1, fade: 1 },
    { ground: null, weather: null, fade: 0.5 },
    { ground: null, weather: null, fade: 0 },
  ]);
});

it('coarsens a timelapse that the device cannot keep up with, until it stops', () => {
  const { draws, run } = startLoop();
  run(4, 600, 'frame');
  expect(draws.at(-1)).toMatchObject({ ground: null, weather: 0.5 });
  run(200, 16);
  expect(draws.at(-1)).toEqual({ ground: null, weather: 1, fade: 0 });
});

it('draws nothing while hidden', () => {
  const { loop, draws, run } = startLoop();
  loop.report('camera');
  loop.drawWith(null);
  run(10, 16, 'frame');
  expect(draws).toHaveLength(1);
});
