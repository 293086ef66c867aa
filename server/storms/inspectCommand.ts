import { toIso } from '../../core/clock';
import { roundTo } from '../../core/numbers';
import { numberBetween, wholeNumberBetween } from '../platform/commandInput';
import type { CommandKit } from '../platform/feature';
import { inspectRecording } from '../radar/inspect';
import { detectStorms } from './detect';
import { ISOTHERM_GAP_KM, seasonalIsotherms, type Isotherms } from './isotherms';

interface Options extends Partial<Isotherms> {
  site?: string;
  repeat: number;
}

/** One height alone implies the other. */
function givenIsotherms({ freezingKm, minus20Km }: Options): Isotherms | null {
  if (minus20Km === undefined) {
    return freezingKm === undefined
      ? null
      : { freezingKm, minus20Km: freezingKm + ISOTHERM_GAP_KM };
  }
  freezingKm ??= minus20Km - ISOTHERM_GAP_KM;
  if (minus20Km <= freezingKm) throw new Error('--minus20-km must be above --freezing-km.');
  return { freezingKm, minus20Km };
}

async function inspectRadar(path: string, options: Options) {
  const given = givenIsotherms(options);
  const { volume, summary } = await inspectRecording(path, {
    siteId: options.site,
    repeat: options.repeat,
  });
  const isotherms = given ?? seasonalIsotherms(volume.site.lat, volume.sweeps[0]?.time ?? 0);
  const runs = Array.from({ length: options.repeat }, () => {
    const start = performance.now();
    return { detections: detectStorms({ volume, isotherms }), ms: performance.now() - start };
  });
  const detectMs = roundTo(Math.min(...runs.map(({ ms }) => ms)), 1);
  return {
    ...summary,
    totalMs: roundTo(summary.totalMs + detectMs, 1),
    detectMs,
    isotherms: { ...isotherms, source: given ? 'given' : 'seasonal' },
    detections: runs[0]?.detections.map((found) => ({ ...found, seenAt: toIso(found.seenAt) })),
  };
}

export function addInspectRadar({ inspect, printJson }: CommandKit): void {
  inspect
    .command('radar')
    .description('read a Level II volume, cut its tiles, and find hail and rotation')
    .argument('<path>', 'an archive file, or a folder of chunks')
    .option('--site <id>', 'the radar, for an old file that does not name it')
    .option(
      '--freezing-km <height>',
      '0 °C above sea level; seasonal by default',
      numberBetween(-5, 10),
    )
    .option('--minus20-km <height>', '-20 °C above sea level', numberBetween(0, 15))
    .option(
      '--repeat <count>',
      'give the best times of this many runs',
      wholeNumberBetween(1, 100),
      1,
    )
    .action(async (path: string, options: Options) => printJson(await inspectRadar(path, options)));
}
