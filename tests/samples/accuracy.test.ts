import { expect, test } from 'vitest';
import { sum } from '../../core/numbers';
import { createHttpClient } from '../../server/platform/httpClient';
import { fetchOfficial } from '../../server/providers/nws/grid';
import { findGridCell } from '../../server/providers/nws/points';
import { readSample } from '../support/samples';

const RECORDED = {
  '/points/61.2,-149.9': 'nws_points_anchorage.json',
  '/points/51.5074,-0.1278': 'nws_points_london_404.json',
  '/gridpoints/AER/143,236': 'nws_gridpoint_BMX_2024-02-23.json',
};

test('real NWS replies go through the client', async () => {
  const settings = {
    NWS_URL: 'https://nws.test',
    METAR_URL: 'https://metar.test',
    PROVIDER_TIMEOUT_MS: 60_000,
  };
  async function answer(url) {
    const file = RECORDED[new URL(url).pathname];
    return new Response(readSample('observations', file), {
      status: file.includes('404') ? 404 : 200,
    });
  }
  const http = createHttpClient(settings, answer, { now: () => 0 }, new AbortController().signal);
  const ctx = { http, settings };
  expect(await findGridCell(ctx, { lat: 51.50741, lon: -0.12779 })).toBeNull();
  const cell = await findGridCell(ctx, { lat: 61.2, lon: -149.9 });
  const { temp, precip } = await fetchOfficial(ctx, cell, Date.parse('2024-02-23T12:30Z'));

  const fahrenheit = temp.values.map((celsius) => Math.round(celsius * 1.8 + 32));
  expect(fahrenheit.slice(0, 5)).toEqual([57, 58, 58, 58, 62]);
  expect([fahrenheit.length, fahrenheit.includes(NaN)]).toEqual([192, false]);
  expect(precip[0].from).toBe(Date.parse('2024-02-23T18:00Z'));
  expect(sum(precip.map(({ mm }) => mm)) / 25.4).toBeCloseTo(1.11);
});
