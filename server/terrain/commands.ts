import { InvalidArgumentError, Option } from 'commander';
import { FINE_ZOOMS } from '../../core/map/fineTile';
import { wholeNumberBetween } from '../platform/commandInput';
import type { CommandKit } from '../platform/feature';
import { area as areaSchema } from '../platform/settings';
import { downloadPack, importPack, type Area } from './pack';
import { removePack } from './store';

const CONTIGUOUS_US: Area = { south: 24, west: -125, north: 50, east: -66 };

function area(text: string): Area {
  const { data, error } = areaSchema.safeParse(text);
  if (data) return data;
  throw new InvalidArgumentError(`It ${error.issues[0]?.message}.`);
}

export function addTerrainCommands({ program, withContext, printJson }: CommandKit): void {
  const terrain = program.command('terrain').description('manage the finer elevation pack');

  terrain
    .command('download')
    .description('fetch AWS Terrain Tiles; run it again to resume or to add an area')
    .addOption(
      new Option('--area <south,west,north,east>', 'in degrees')
        .argParser(area)
        .default(CONTIGUOUS_US, 'the contiguous US'),
    )
    .option(
      '--max-zoom <z>',
      'the finest zoom; 9 is about 240 m',
      wholeNumberBetween(FINE_ZOOMS.min, FINE_ZOOMS.max),
      9,
    )
    .action((options: { area: Area; maxZoom: number }) =>
      withContext(async (ctx) => printJson(await downloadPack(ctx, options.area, options.maxZoom))),
    );

  terrain
    .command('import <folder>')
    .description('add Terrarium tiles from a folder of {z}/{x}/{y}.png')
    .action((folder: string) =>
      withContext(async (ctx) => printJson(await importPack(ctx, folder))),
    );

  terrain
    .command('remove')
    .description('delete the pack; the app goes back to its bundled ground')
    .action(() => withContext(async ({ db }) => printJson({ removed: await removePack(db) })));
}
