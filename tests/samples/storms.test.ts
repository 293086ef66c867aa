import { describe, expect, it } from 'vitest';
import { activeAlertsSchema, warningsIn } from '../../server/providers/nws/warnings';
import { runOps } from '../support/ops';
import { readSampleJson, samplePath } from '../support/samples';
import { expectCores, near } from './stormChecks';

const expected = readSampleJson('radar/expected.json');
const MOORE_1999 = 'archive/KTLX19990503_235621.gz';

describe('ops inspect radar', () => {
  const inspect = (...args: string[]) =>
    runOps(['inspect', 'radar', samplePath('radar', MOORE_1999), ...args]);

  it('prints the 1999 volume with its tornado and hail', async () => {
    const { sweeps, modelLabelled } = expected.volumes[MOORE_1999];
    const printed = await inspect(
      '--site',
      'ktlx',
      '--freezing-km',
      '3.81',
      '--minus20-km',
      '6.46',
    );
    expect(printed).toMatchObject({ site: 'KTLX', sweeps: sweeps.length });
    expect(printed.totalMs).toBeGreaterThan(printed.readMs);
    expect(near(printed.detections, 'rotation', modelLabelled.rotation[0], 3)).toMatchObject([
      { severity: 'high', maxHailMm: null },
    ]);
    expectCores(printed.detections, modelLabelled.hail.cores);
  });

  it('refuses heights in the wrong order', () =>
    expect(inspect('--freezing-km', '6', '--minus20-km', '4')).rejects.toThrow('must be above'));
});

it('reads the weather service’s recorded alerts', () => {
  const read = (name: string) =>
    warningsIn(activeAlertsSchema.parse(readSampleJson('observations', `nws_alerts_${name}.json`)));
  const { warnings, unreadable } = read('tornado_2021-12-10');
  expect(unreadable).toBe(0);
  expect(warnings).toMatchObject([
    { id: 'KSGF.SV.W.0166', event: 'Severe Thunderstorm Warning', sender: 'NWS Springfield MO' },
    { id: 'KSGF.TO.W.0031', event: 'Tornado Warning', endsAt: '2021-12-10T18:30:00-06:00' },
  ]);
  expect(warnings[0].outlines[0][0]).toEqual({ lat: 37.9, lon: -92.42 });
  for (const name of ['none', 'heat_2026-08-10'])
    expect(read(name)).toEqual({ warnings: [], unreadable: 0 });
});
