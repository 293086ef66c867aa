import { LRUCache } from 'lru-cache';
import { HOUR } from '../../../core/clock';
import { sum } from '../../../core/numbers';
import { MODELS, type ModelId } from '../../../core/weather';
import { fieldsOf, runStamp, type ModelFile } from '../../../server/providers/models/model';
import { noaaIndex } from '../../../server/providers/models/noaaIndex';
import { WEATHER_MODELS } from '../../../server/providers/models/registry';
import type { Answer } from '../../server/devFeature';
import { keyOf, sampleMessages, type SampleStep } from './fields';

/** Each finds the run's date and hour, and the step. */
const PATHS: Record<ModelId, RegExp> = {
  GFS: /gfs\.(\d{8})\/(\d\d).*\.f(\d{3})/,
  HRRR: /hrrr\.(\d{8}).*\.t(\d\d)z\.wrfsfcf(\d\d)/,
  ECMWF: /\/ifs\/.*(\d{8})(\d\d)0000-(\d+)h/,
  ICON: /\/r\/([\d-]{10})T(\d\d).*PT(\d{3})H/,
  NBM: /blend\.(\d{8})\/(\d\d).*\.f(\d{3})/,
  AIFS: /\/aifs-single\/.*(\d{8})(\d\d)0000-(\d+)h/,
  GDPS: /(\d{8})T(\d\d)Z_MSC_GDPS.*PT(\d{3})H/,
};

export interface NamedMessage {
  name: string;
  parts: Uint8Array[];
}

/** Answers for a model file or its index, given the file's messages. */
export function serveFile(
  file: ModelFile,
  runTime: number,
  messages: NamedMessage[],
  url: URL,
  range: string | null,
) {
  let end = 0;
  const placed = messages.map((message) => {
    const start = end;
    end += sum(message.parts.map(({ length }) => length));
    return { ...message, start, length: end - start };
  });
  if (url.href.endsWith(file.path)) {
    const asked = placed.find(({ start }) => range?.startsWith(`bytes=${start}-`) && file.index);
    return asked
      ? new Response(Buffer.concat(asked.parts), { status: 206 })
      : new Response(Buffer.concat(messages.flatMap(({ parts }) => parts)));
  }
  const { date, hour } = runStamp(runTime);
  const lines = placed.map(({ name, start, length }, i) =>
    file.index === noaaIndex
      ? `${i + 1}:${start}:d=${date}${hour}:${name}:`
      : JSON.stringify({
          date,
          levtype: 'sfc',
          param: name,
          _offset: start,
          _length: length,
        }),
  );
  return new Response(`${lines.join('\n')}\n`);
}

/** The step that a URL is about, its files, and the one that is asked for. */
export function findModelFile({ href }: URL) {
  for (const id of MODELS) {
    const [, date, hour, lead] = PATHS[id].exec(href) ?? [];
    if (!date) continue;
    const model = WEATHER_MODELS[id];
    const runTime = Date.parse(`${date.replace(/^(\d{4})(\d\d)/, '$1-$2-')}T${hour}:00Z`);
    const step = Number(lead);
    // AIFS's ground is in IFS's files, which are answered as IFS's.
    const fixed = step === 0 ? [...model.surface(runTime), ...(model.cells?.(runTime) ?? [])] : [];
    const files = model.steps(runTime).includes(step)
      ? [...model.files(runTime, step), ...fixed]
      : [];
    const matches = files.filter(
      ({ path, index }) => href.endsWith(path) || (index && href.endsWith(index.pathFor(path))),
    );
    const file: ModelFile | undefined = matches[0] && {
      ...matches[0],
      names: Object.assign({}, ...matches.map(({ names }) => names)),
    };
    return file && { sample: { model, runTime, step } satisfies SampleStep, files, file };
  }
  return undefined;
}

const recentSteps = new LRUCache<string, ReturnType<typeof sampleMessages>>({ max: 40 });
const recentFiles = new LRUCache<string, NonNullable<ReturnType<typeof findModelFile>>>({
  max: 40,
});

export const answerForModels: Answer = ({ url, headers, now }) => {
  const found = recentFiles.get(url.href) ?? findModelFile(url);
  if (!found) return undefined;
  recentFiles.set(url.href, found);
  const { sample, files, file } = found;
  if (now < sample.runTime + sample.model.earliestHours * HOUR) return undefined;

  const messages =
    recentSteps.get(keyOf(sample)) ??
    sampleMessages(
      sample,
      files.flatMap(({ names }) => fieldsOf(names).map(([field]) => field)),
    );
  recentSteps.set(keyOf(sample), messages);
  const named = fieldsOf(file.names).map(([field, name]) => ({
    name,
    parts: messages.get(field)!,
  }));
  return serveFile(file, sample.runTime, named, url, headers.get('Range'));
};
