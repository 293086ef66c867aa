import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { readCoopsSeries, readTideStations } from '../../server/providers/outdoors/coops';
import { readOutlookMap } from '../../server/providers/outdoors/cpc';
import { readSeaNormals } from '../../server/providers/outdoors/ersst';
import { readBuoyNames, readBuoyReports } from '../../server/providers/outdoors/ndbc';
import { readKp, readScales } from '../../server/providers/outdoors/swpc';
import { readBulletins } from '../../server/providers/outdoors/swpcBulletins';
import { readPoolSeries, readProjects } from '../../server/providers/outdoors/usace';

// Every file here is made up, in the provider's layout.
const json = (value: unknown) => Buffer.from(JSON.stringify(value));

test.for(
  [
    readCoopsSeries,
    readTideStations,
    readOutlookMap,
    readSeaNormals,
    readBuoyNames,
    readBuoyReports,
    readKp,
    readScales,
    readBulletins,
    readPoolSeries,
    readProjects,
  ].map((read) => ({ name: read.name, read })),
)('$name refuses anything that is not its file, in one line', ({ read }) => {
  const refuses = (text: string) => expect(() => read(Buffer.from(text))).toThrow(/^.+$/);
  ['', '[]', '{}', '[{"time_tag":"2026-', '{"error":{"message":"No data\\nfound"}}'].forEach(
    refuses,
  );
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string()), (text) => void refuses(text)),
    { numRuns: 30 },
  );
});

describe('NDBC', () => {
  const read = (...lines: string[]) => readBuoyReports(Buffer.from(lines.join('\r\n')));
  const HEADER = '#YY MM DD hh mm WVHT DPD MWD WTMP';

  test('missing-value marks are null, while 0 m and a direction of 99° are values', () => {
    const rows = read(
      HEADER,
      '2026 05 20 15 00 MM MM MM MM',
      '2026 05 20 14 00 99.00 99.00 999 999.0',
      '2026 05 20 13 00 -999 -999 -999 99.0',
      '2026 05 20 12 00 0.0 7 99 -0.5',
    );
    for (const row of rows.slice(0, 3))
      expect(row).toMatchObject({
        waveHeightM: null,
        periodS: null,
        waveFromDeg: null,
        waterTempC: null,
      });
    expect(rows[3]).toMatchObject({ waveHeightM: 0, waveFromDeg: 99, waterTempC: -0.5 });
  });

  test('columns are found by name, in any order', () => {
    const cells = Object.entries({
      YY: '2026',
      MM: '05',
      DD: '20',
      hh: '15',
      mm: '40',
      WVHT: '1.4',
      DPD: '9',
      WTMP: '12.5',
      NEW: '3',
    });
    fc.assert(
      fc.property(fc.shuffledSubarray(cells, { minLength: cells.length }), (shuffled) => {
        const rows = read(
          `#${shuffled.map(([name]) => name).join(' ')}`,
          shuffled.map(([, value]) => value).join('  '),
        );
        expect(rows).toMatchObject([
          { time: Date.parse('2026-05-20T15:40Z'), waveHeightM: 1.4, periodS: 9, waterTempC: 12.5 },
        ]);
      }),
    );
  });

  test('a row that lost a cell is dropped, and other units are refused', () => {
    expect(
      read(HEADER, '2026 05 20 15 00 1.0 7 90 12.0', '2026 05 20 14 00 7 90 12.0'),
    ).toHaveLength(1);
    expect(() =>
      read(HEADER, '#yr mo dy hr mn ft sec degT degF', '2026 05 20 15 00 3.0 7 90 40.0'),
    ).toThrow('units');
  });
});

test('a blank CO-OPS value is missing, not 0', () => {
  const predictions = ['', '0.000', '-999'].map((v, hour) => ({ t: `2026-05-20 0${hour}:00`, v }));
  expect(readCoopsSeries(json({ predictions }))).toEqual([
    { time: Date.parse('2026-05-20T01:00Z'), value: 0 },
  ]);
});

describe('SWPC', () => {
  const message = (product_id: string, issue_datetime: string, serial: number, body: string) => ({
    product_id,
    issue_datetime,
    message: `Serial Number: ${serial}\r\n\r\n${body}`,
  });
  const watch = (level: number) =>
    `WATCH: Geomagnetic Storm Category G${level} Predicted\nDec 31:  None (Below G1)   Jan 01:  G${level} (Any)   Jan 02:  None (Below G1)`;
  const older = message('A50F', '2026-12-30 10:00:00.000', 7, watch(3));
  const newer = message('A20F', '2026-12-31 10:00:00.000', 90, watch(1));

  test('the newest watch replaces the others, and runs into the new year', () => {
    expect(readBulletins(json([older, newer]))).toMatchObject([
      { scale: 'G1', until: Date.parse('2027-01-02') },
    ]);
  });

  test('a cancelled watch does not bring the one before it back', () => {
    const cancel = message(
      'A20F',
      '2026-12-31 12:00:00.000',
      91,
      'CANCEL WATCH: Geomagnetic Storm Category G1 Predicted\nCancel Serial Number: 90',
    );
    expect(readBulletins(json([cancel, newer, older]))).toEqual([]);
  });

  test('Kp 0 stays, and a mark or a blank is null', () => {
    const rows = ['0.00', '-999', '', null].map((kp, i) => [`2026-05-2${i} 00:00:00`, kp]);
    expect(readKp(json([['time_tag', 'Kp'], ...rows])).map(({ kp }) => kp)).toEqual([
      0,
      null,
      null,
      null,
    ]);
  });
});

describe('Corps of Engineers', () => {
  const series = (
    tsid: string,
    label: string,
    unit: string,
    latest_value: number | null,
    hour = 10,
  ) => ({
    tsid,
    label,
    unit,
    latest_value,
    latest_time: `2026-05-20T${hour}:00:00Z`,
  });
  const project = (timeseries: unknown, geometry: unknown = { coordinates: [-96.25, 36.15] }) => ({
    geometry,
    properties: {
      provider: 'SWT',
      code: 'KEYS',
      public_name: 'Keystone Lake',
      state: 'OK',
      timeseries,
    },
  });

  test('takes the freshest pool series, never a tailwater or a forecast', () => {
    const listed = [
      series('KEYS.Elev.Inst.1Hour.0.Raw', 'Elevation', 'ft', 700),
      series('KEYS.Elev.Inst.1Hour.0.Rev', 'Elevation', 'ft', 1000, 11),
      series('KEYS-Tailwater.Elev.Inst.1Hour.0.Rev', 'Elevation', 'ft', 640, 12),
      series('KEYS.Elev.Inst.1Hour.0.CWMS-Forecast', 'Elevation', 'ft', 730, 23),
      series('KEYS.Flow-Out', 'Outflow', 'cfs', 0),
      series('KEYS.Flow-In', 'Inflow', 'cfs', -901),
      series('KEYS.Stor', 'Storage', '%', 80),
    ];
    expect(
      readProjects(json([project(listed), project(null), project(listed, null)])),
    ).toMatchObject([
      {
        name: 'Keystone Lake, OK',
        lat: 36.15,
        gauges: {
          elevation: { latest: { value: 304.8 } },
          release: { latest: { value: 0 } },
          inflow: { latest: null },
          storage: { latest: null },
        },
      },
    ]);
  });

  test.for([
    [500, 'Storage'],
    [20, 'Conservation storage'],
  ] as const)(
    '500 acre-feet of conservation and %i of flood storage are called "%s"',
    ([flood, label]) => {
      const [{ storageLabel, gauges }] = readProjects(
        json([
          project([
            series('a', 'Conservation Storage', 'ac-ft', 500),
            series('b', 'Flood Storage', 'ac-ft', flood),
          ]),
        ]),
      );
      expect([storageLabel, Math.round(gauges.storage.latest.value)]).toEqual([label, 616_741]);
    },
  );

  test('a series in another measure’s unit is refused', () => {
    expect(() => readPoolSeries(json({ unit: 'cfs', values: [] }), 'elevation')).toThrow('"cfs"');
  });
});

describe('CPC', () => {
  const layer = (attributes: object, more = {}) =>
    json({
      ...more,
      features: [
        {
          attributes: {
            fcst_date: Date.parse('2026-11-19'),
            valid_seas: 'JFM 2027',
            cat: 'Above',
            prob: 40,
            ...attributes,
          },
        },
      ],
    });

  test.for([
    ['JFM 2027', '2027-01-01'],
    ['MJJ 2027', '2027-05-01'],
    ['DJF 2026-2027', '2026-12-01'],
    ['DJF 2027', '2026-12-01'],
  ])('%s starts on %s', ([valid_seas, from]) => {
    expect(readOutlookMap(layer({ valid_seas }))).toMatchObject({ from, issuedOn: '2026-11-19' });
  });

  test('a first page, an unknown category and a chance as a fraction are refused', () => {
    expect(() => readOutlookMap(layer({}, { exceededTransferLimit: true }))).toThrow('first page');
    expect(() => readOutlookMap(layer({ cat: 'Warm' }))).toThrow('cat');
    expect(() => readOutlookMap(layer({ prob: 0.4 }))).toThrow('0.4%');
  });
});
