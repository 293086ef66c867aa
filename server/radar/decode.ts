import PQueue from 'p-queue';
import { MAX_VOLUME_BYTES, type Level2Record } from '../formats/level2/container';
import { refuseTooManyRays } from '../formats/level2/messages';
import { readRecord, type RecordContent } from '../formats/level2/record';
import type { Threads } from '../platform/threads';
import { shadowOf, skylineOf } from './blockage';
import { buildSweepTask } from './buildSweep';
import { gatherCuts, type Cut } from './cuts';
import { findDeepEcho } from './deepEcho';
import type { PackedSweep } from './packedSweep';
import { buffersOf, readRecordTask } from './recordTask';
import { locateSite } from './sites';

// A volume never queues more than this, so a live sweep does not wait behind all of an old one.
const TASKS_AT_ONCE = 8;
// Old radars give measured angles only, which differ this much between two turns at one tilt.
const SECOND_TURN_DEG = 0.35;

export async function readRecords(
  threads: Threads,
  records: readonly Level2Record[],
): Promise<RecordContent[]> {
  let inflatedBytes = 0;
  let rays = 0;
  return new PQueue({ concurrency: TASKS_AT_ONCE }).addAll(
    records.map((record) => async () => {
      refuseTooManyRays(rays);
      if (inflatedBytes > MAX_VOLUME_BYTES) {
        const limitMb = MAX_VOLUME_BYTES / 2 ** 20;
        throw new Error(`The radar file is refused: it inflates past ${limitMb} MB.`);
      }
      // With nothing to inflate, reading costs less than the copy to a thread would.
      const content = await (record.isCompressed
        ? threads.run(readRecordTask, record)
        : readRecord(record));
      inflatedBytes += content.inflatedBytes;
      for (const run of content.runs) rays += run.rays.length;
      return content;
    }),
  );
}

export const planAmong = (contents: readonly RecordContent[]): number[] | undefined =>
  contents.find(({ plannedTiltsDeg }) => plannedTiltsDeg.length)?.plannedTiltsDeg;

export interface ReadVolume {
  cuts: Cut[];
  plannedTiltsDeg: number[];
  /** One sentence for each record that was left out. */
  faults: string[];
}

export async function readCuts(
  threads: Threads,
  records: readonly Level2Record[],
): Promise<ReadVolume> {
  const contents = await readRecords(threads, records);
  const plannedTiltsDeg = planAmong(contents) ?? [];
  return {
    cuts: gatherCuts(
      contents.flatMap(({ runs }) => runs),
      plannedTiltsDeg,
    ),
    plannedTiltsDeg,
    faults: contents.flatMap(({ fault }, index) => (fault ? `Record ${index + 1} ${fault}.` : [])),
  };
}

type Turn = { number: number; tiltDeg: number; hasVelocity: boolean };

/** Low tilts are scanned once for reflectivity and polarimetry, then again for velocity. */
const isSecondTurn = (cut: Cut, before: Turn) =>
  cut.number === before.number + 1 &&
  Math.abs(cut.tiltDeg - before.tiltDeg) < SECOND_TURN_DEG &&
  cut.runs.every(({ moments }) => moments.VEL && !(moments.RHO && before.hasVelocity));

/**
 * Uses the cuts up: their gates move to other threads. `stored` is the sweep just before them,
 * when they continue a volume.
 */
export async function buildSweeps(
  threads: Threads,
  volumeStart: number,
  cuts: readonly Cut[],
  stored?: PackedSweep,
): Promise<PackedSweep[]> {
  const run = cuts[0]?.runs[0];
  const site = run?.siteId ? locateSite(run.siteId, run.antenna) : undefined;
  const skyline = site && (await skylineOf(threads, site));
  const queue = new PQueue({ concurrency: TASKS_AT_ONCE });
  const lacksPolarimetry = cuts.every(({ runs }) => !runs[0]?.moments.RHO) && !stored;
  const deepEcho = lacksPolarimetry && cuts.length > 1 ? findDeepEcho(cuts) : undefined;
  let before = stored && {
    number: stored.cut,
    tiltDeg: stored.tiltDeg,
    hasVelocity: stored.velocity !== null,
    sweep: Promise.resolve(stored),
  };
  return Promise.all(
    cuts.map((cut) => {
      const shadow = skyline && shadowOf(skyline, cut.tiltDeg);
      const build = (firstTurn?: PackedSweep) =>
        queue.add(
          () =>
            threads.run(
              buildSweepTask,
              { volumeStart, cut, firstTurn, deepEcho, shadow },
              buffersOf(cut.runs),
            ),
          {
            priority: -cut.number,
          },
        );
      const sweep = before && isSecondTurn(cut, before) ? before.sweep.then(build) : build();
      const hasVelocity = cut.runs.some(({ moments }) => moments.VEL);
      before = { number: cut.number, tiltDeg: cut.tiltDeg, hasVelocity, sweep };
      return sweep;
    }),
  );
}
