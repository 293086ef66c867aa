import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MINUTE } from '../../core/clock';
import { fromWorld, toWorld } from '../../core/mercator';
import { pointAt } from '../../core/radar/beam';
import { codeOfValue, NO_ECHO, UNSEEN } from '../../core/radar/codes';
import { cellIndexAt, tileBytes, WHOLE_RANGE } from '../../core/radar/tileWindow';
import { unitsFor } from '../../core/units';
import { RadarTile } from '../../state/radar/picture';
import { windowsFor } from '../../state/radar/windows';
import { project, unproject } from '../../ui/map/view';
import { radarNotice } from '../../ui/radar/radarNotices';
import { readingsAt } from '../../ui/radar/readings';
import { isBehindStorm, pickInAir } from '../../ui/radar/sampling';
import { kmBehind } from '../../ui/radar/section';
import { viewAt } from './views';

const site = { id: 'KTLX', name: 'Oklahoma City, OK', lat: 35.33, lon: -97.28, altitudeM: 400 };
const metric = unitsFor({ units: 'metric' });
const CORE = { eastKm: 101, northKm: 1 };
const center = pointAt(site, CORE);

/** Clear air north of the radar, unseen air south of it, and one cell of 60 dBZ at 8 to 9 km. */
function volume() {
  const layer = 256 * 256;
  const codes = new Uint8Array(20 * layer).map((_, i) =>
    i % layer < layer / 2 ? UNSEEN : NO_ECHO,
  );
  codes[8 * layer + cellIndexAt(WHOLE_RANGE, CORE)] = codeOfValue('reflectivity', 60);
  return { site, slice: { kind: 'volume' }, wide: new RadarTile(WHOLE_RANGE, codes), near: null };
}

it('counts a town as behind a storm only if the storm hides it and is not over it', () => {
  const picture = volume();
  const view = viewAt({ center, spanKm: 60, pitchDeg: 70 });
  const behind = fromWorld(unproject(view, project(view, toWorld(center), 8.5), 0));
  const beside = { ...behind, lon: behind.lon + 0.1 };
  const hidden = () => [behind, beside, center].map((at) => isBehindStorm(picture, view, at, 0));
  expect(hidden()).toEqual([true, false, false]);
  picture.wide.codes.fill(codeOfValue('reflectivity', 35), 0, 256 * 256);
  expect(hidden()).toEqual([false, false, false]);
});

it('measures what lies behind a section from whichever side the camera is on', () => {
  const [south, north] = [-40, 10].map((northKm) => pointAt(site, { eastKm: 5, northKm }));
  const section = { from: site, to: pointAt(site, { eastKm: 30, northKm: 0 }) };
  expect(kmBehind(section, south, north)).toBeCloseTo(10);
  expect(kmBehind(section, north, south)).toBeCloseTo(40);
  expect(kmBehind(section, north, north)).toBeCloseTo(-10);
});

describe('a tap', () => {
  const picture = volume();
  const view = viewAt({ center, spanKm: 60, pitchDeg: 70 });
  const onCore = project(view, toWorld(center), 8.5);

  it('meets a core in the air, not the ground behind it', () => {
    const hit = pickInAir(picture, null, view, onCore, () => 400);
    expect(Object.fromEntries(readingsAt(picture, hit, metric))).toEqual({
      Reflectivity: '60 dBZ, extreme',
      Height: expect.stringMatching(/^8\.\d km$/),
      'Echo top': '9 km',
    });
  });

  it('does not take the highest beam for the top of a storm', () => {
    const cutOff = volume();
    cutOff.wide.codes.fill(UNSEEN, 9 * 256 * 256);
    expect(readingsAt(cutOff, center, metric)).toContainEqual(['Echo top', '9 km or more']);
  });

  it('does not reach through a mountain', () => {
    const ridge = ({ lat }) => (lat < center.lat - 0.02 ? 10_000 : 400);
    expect(pickInAir(picture, null, view, onCore, ridge)).toBeNull();
  });

  it('tells clear air from air that no beam reached', () => {
    const strongestAt = (northKm) =>
      readingsAt(picture, pointAt(site, { eastKm: 0, northKm }), metric)[0][1];
    expect([50, -50, 300].map(strongestAt)).toEqual(['No echo', 'Not seen', 'Not seen']);
  });

  it('says how high the unseen air over the ground reaches', () => {
    const shaded = volume();
    shaded.wide.codes.fill(UNSEEN, 0, 4 * 256 * 256);
    const floorOver = (groundKm) =>
      Object.fromEntries(readingsAt(shaded, center, metric, groundKm))['Not seen below'];
    expect([0.4, 3].map(floorOver)).toEqual(['4 km', undefined]);
  });

  it('gives velocity and beam height in the user’s units', () => {
    const codes = new Uint8Array(256 * 256).fill(codeOfValue('velocity', -20));
    const tilt = {
      site,
      frame: { tiltDeg: 0.5 },
      slice: { kind: 'tilt', moment: 'velocity' },
      wide: new RadarTile(WHOLE_RANGE, codes),
    };
    // 0.4 km of antenna, 0.88 km of tilt and 0.6 km of the Earth's curve.
    expect(readingsAt(tilt, center, unitsFor({ units: 'imperial' }))).toEqual([
      ['Velocity', '45 mph toward'],
      ['Beam height', '6,200 ft'],
    ]);
  });
});

it('always loads the whole range, and keeps a loop and its still under 60 MB', () => {
  const km = (min, max) => fc.integer({ min, max });
  const views = fc.record({
    eastKm: km(-400, 400),
    northKm: km(-400, 400),
    spanKm: km(8, 900),
    isVolume: fc.boolean(),
  });
  fc.assert(
    fc.property(views, (view) => {
      const [loop, still] = [true, false].map((isPlaying) => {
        const { wide, near } = windowsFor({ ...view, isPlaying });
        expect(wide.cells * wide.cellKm).toBe(512);
        return tileBytes(wide, view.isVolume) + (near ? tileBytes(near, view.isVolume) : 0);
      });
      expect(24 * loop + still).toBeLessThan(60e6);
    }),
  );
});

describe('the notice over the radar', () => {
  const scanTime = '2026-05-20T15:00:00Z';
  const live = { state: 'live', site, silentSite: null, newestScanTime: scanTime };
  const noticeFor = (loop, minutesLater = 3, rest = {}) =>
    radarNotice({
      loop: { ...live, ...loop },
      frame: { scanTime, missing: null },
      isGap: false,
      isOnline: true,
      error: null,
      now: Date.parse(scanTime) + minutesLater * MINUTE,
      ...rest,
    });

  it('is absent over a live picture', () => expect(noticeFor({})).toBeNull());

  it('calls a kept answer old once it is, whatever it said when it came', () =>
    expect(noticeFor({}, 40)).toMatchObject({
      title: 'Radar KTLX is silent',
      detail: expect.stringContaining('40 min ago'),
    }));

  it('gives the age of the picture when offline', () =>
    expect(noticeFor({}, 12, { isOnline: false })).toMatchObject({
      title: 'No connection',
      detail: 'This scan is from 12 min ago.',
    }));

  it('names the radar that stands in for a silent one', () =>
    expect(noticeFor({ silentSite: { id: 'KVNX' } })).toMatchObject({
      title: 'Radar KVNX is silent',
      detail: 'Showing KTLX, Oklahoma City, OK.',
    }));

  it('never lets a gap or an uncovered place look like calm weather', () => {
    expect(noticeFor({}, 3, { isGap: true, frame: undefined }).title).toBe('No scan at this time');
    expect(noticeFor({ state: 'uncovered', site: null }).title).toContain('not covered here');
  });
});
