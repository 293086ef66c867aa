import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import { Option } from 'commander';
import { DateTime } from 'luxon';
import { systemClock, toIso } from '../../core/clock';
import { readQuestion } from '../../core/translate/phraseReader';
import type { Context } from '../platform/context';
import type { CommandKit } from '../platform/feature';
import { hubFileParts } from '../providers/modelHub';
import { installModel, PART_BYTES, type ModelSource } from './install';
import { lookUpPlace } from './placeLookup';
import { deleteModel, readModel } from './store';

type InstallOptions = Partial<
  Record<'hub' | 'revision' | 'file' | 'name' | 'licence' | 'sha256', string>
>;

const DEFAULT_MODEL = {
  name: 'SmolLM2 1.7B Instruct',
  licence: 'Apache-2.0',
  hub: 'HuggingFaceTB/SmolLM2-1.7B-Instruct-GGUF/smollm2-1.7b-instruct-q4_k_m.gguf',
  revision: '2d4a76a30b4af41ecd395c35725ac11688d4cfe4',
  sha256: 'decd2598bc2c8ed08c19adc3c8fdd461ee19ed5708679d1c54ef54a5a30d4f33',
};

/** Opens the file only once a part is wanted, so that a failure reaches whoever reads. */
async function* fileParts(path: string): AsyncGenerator<Buffer> {
  yield* createReadStream(path, { highWaterMark: PART_BYTES });
}

function sourceOf(ctx: Context, given: InstallOptions): ModelSource {
  const {
    file,
    hub = '',
    revision = 'main',
    name,
    licence,
    sha256,
  } = given.file || given.hub ? given : { ...DEFAULT_MODEL, ...given };
  if (!licence) throw new Error('Give the model’s --licence. It must allow use in a paid app.');
  const parts = file ? fileParts(file) : hubFileParts(ctx, hub, revision, PART_BYTES);
  return { name: name ?? basename(file ?? hub, '.gguf'), licence, sha256, parts };
}

export function translateCommands({ program, withContext, printJson }: CommandKit): void {
  program
    .command('translate <text...>')
    .description('print the query that the phrase reader makes of a question')
    .option('--now <iso>', 'the present time')
    .action((words: string[], { now = toIso(systemClock.now()) }: { now?: string }) => {
      const today = DateTime.fromISO(now, { zone: 'UTC' }).toISODate();
      if (!today) throw new Error(`“${now}” is not a time such as 2026-05-20T15:00:00Z.`);
      console.log(readQuestion(words.join(' '), today, lookUpPlace).query);
    });

  async function printModel({ db }: Context) {
    const model = await readModel(db);
    printJson(model && { ...model, parts: model.parts.length });
  }

  const model = program.command('language-model').description('the model that phones download');
  model
    .command('install')
    .description(`install a GGUF file; with no options, ${DEFAULT_MODEL.name} from the model hub`)
    .option('--hub <owner/repository/file>', 'a file of the model hub')
    .option('--revision <name>', 'its branch or commit')
    .addOption(new Option('--file <path>', 'a file on this machine').conflicts(['hub', 'revision']))
    .option('--name <name>', 'the name that users see')
    .option('--licence <name>', 'its licence, which users see')
    .option('--sha256 <checksum>', 'refuse a file that has another checksum')
    .action((options: InstallOptions) =>
      withContext(async (ctx) => {
        await installModel(ctx.db, sourceOf(ctx, options));
        await printModel(ctx);
      }),
    );
  model
    .command('show')
    .description('print the installed model')
    .action(() => withContext(printModel));
  model
    .command('remove')
    .description('stop offering it; phones keep their copies')
    .action(() => withContext(async ({ db }) => printJson({ removed: await deleteModel(db) })));
}
