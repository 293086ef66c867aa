import { createServer } from 'node:http';
import { HOUR } from '../../core/clock';
import { findModelFile, serveFile } from '../../dev/sample/models/answer';
import { ingestModel } from '../../server/models/ingest';
import { WEATHER_MODELS } from '../../server/providers/models/registry';
import { startBackend } from '../support/backend';
import { readSample, readSampleJson } from '../support/samples';

export const expected = readSampleJson('models', 'expected.json');

export function recorded(name, index = 0) {
  const facts = expected.files[`${name}.grib2`][index];
  return {
    ...facts,
    bytes: readSample('models', `${name}.grib2`).subarray(
      facts.offset,
      facts.offset + facts.length,
    ),
  };
}

/** A backend whose model providers are one local HTTP server, which holds one step at a time. */
export async function startOnRecordings() {
  let served;
  const server = createServer(async (request, response) => {
    const url = new URL(request.url, 'http://localhost');
    const { file, sample } = findModelFile(url) ?? {};
    const messages = Object.entries(served.fields)
      .filter(([field]) => file?.names[field] && sample.runTime === served.runTime)
      .filter(([field]) => sample.step === served.step || field.startsWith('cell'))
      .map(([field, { bytes }]) => ({ name: file.names[field], parts: [bytes] }));
    if (!messages.length) return response.writeHead(404).end();
    const { range } = request.headers;
    const reply =
      served.answer?.(url, range) ?? serveFile(file, sample.runTime, messages, url, range);
    response.writeHead(reply.status).end(Buffer.from(await reply.arrayBuffer()));
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  const root = `http://127.0.0.1:${server.address().port}`;
  const names = ['GFS', 'HRRR', 'ECMWF', 'ICON', 'GDPS', 'NBM'];
  const settings = Object.fromEntries(names.map((name) => [`${name}_URLS`, root]));
  const onlyLocal = (url, options) =>
    String(url).startsWith(`${root}/`)
      ? fetch(url, options)
      : Promise.resolve(new Response('', { status: 404 }));
  const backend = await startBackend({ fetch: onlyLocal, settings, label: null });

  return {
    ...backend,
    /** Stores a run of one step, made of these messages, in place of all others. */
    async ingest(id, fields, answer?) {
      const [{ referenceTime, validTime }] = Object.values(fields);
      const runTime = Date.parse(referenceTime);
      const step = (Date.parse(validTime) - runTime) / HOUR;
      served = { fields, runTime, step, answer };
      backend.clock.set(runTime + WEATHER_MODELS[id].earliestHours * HOUR);
      await backend.ctx.db.run('truncate model_blocks, model_tiles');
      await ingestModel(backend.ctx, { ...WEATHER_MODELS[id], steps: () => [step] });
      return { runTime, step };
    },
    close: () => backend.close().finally(() => server.close()),
  };
}
