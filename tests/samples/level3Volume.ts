import { gunzipSync } from 'node:zlib';
import { buildSweep } from '../../server/radar/buildSweep';
import { filteredSweep } from '../../server/radar/filteredSweep';
import type { Volume } from '../../server/radar/sweep';
import { readSample, readSampleJson } from '../support/samples';

export const LEVEL3_INDEX = 'level3-neutral/KTLX20130520_201643.json';

const degreesApart = (a: number, b: number) => 180 - Math.abs(Math.abs(a - b) - 180);

/** The six tilts of the 2013 Moore scan, through the real filter. Its velocity comes unfolded. */
export function level3Volume(): Volume {
  const { fields, data, site, lat, lon, altitudeM, time } = readSampleJson('radar', LEVEL3_INDEX);
  const bytes = gunzipSync(readSample('radar/level3-neutral', data));
  const volumeStart = Date.parse(time);

  /** Each product has its own azimuths, so each is laid on the velocity's. */
  function momentOn(azimuths: number[], field: any) {
    const rays = azimuths.map((azimuth) => {
      const gaps = field.azimuthsDeg.map((own: number) => degreesApart(own, azimuth));
      const start = field.byteOffset + gaps.indexOf(Math.min(...gaps)) * field.gates;
      return bytes.subarray(start, start + field.gates);
    });
    return [field.moment, { ...field, bits: 8, codes: Buffer.concat(rays) }];
  }

  const velocities = fields.filter((field: any) => field.moment === 'VEL');
  const sweeps = velocities.map(({ azimuthsDeg, elevationDeg }: any, index: number) => {
    const run: any = {
      spacingDeg: 1,
      rays: azimuthsDeg.map((azimuthDeg: number) => ({ azimuthDeg, elevationDeg, nyquistMs: 64 })),
      moments: Object.fromEntries(
        fields
          .filter((field: any) => field.elevationDeg === elevationDeg)
          .map((field: any) => momentOn(azimuthsDeg, field)),
      ),
    };
    const cut = {
      number: index + 1,
      runs: [run],
      tiltDeg: elevationDeg,
      time: volumeStart,
      hasEnded: true,
      endsVolume: false,
    };
    return filteredSweep(buildSweep({ volumeStart, cut }));
  });
  return { site: { id: site, name: site, lat, lon, altitudeM }, sweeps };
}
