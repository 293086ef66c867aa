import { HOUR } from '../../core/clock';
import { scoreStation } from '../../server/accuracy/scoreStation';
import { saveOfficial, stationsToScore } from '../../server/accuracy/store';
import type { ArchiveSeries } from '../../server/forecast/backtest/archive';
import type { Queryable } from '../../server/platform/database';

/** Stores an archive's official forecasts beside the issues replayed from it, and scores both. */
export async function scoreArchive(db: Queryable, archive: readonly ArchiveSeries[], now: number) {
  for (const station of await stationsToScore(db, now)) {
    const officialOf = (name: string) =>
      archive.find((series) => series.station === station.id && series.name === name)?.official;
    for (const [issuedAt, temp] of officialOf('temp') ?? []) {
      const { start = 0, values = [] } = officialOf('precip')?.get(issuedAt) ?? {};
      const hours = Array.from(values, (mm, i) => ({
        from: start + (i - 1) * HOUR,
        to: start + i * HOUR,
        mm,
      }));
      const precip = hours.filter(({ mm }) => mm >= 0);
      await saveOfficial(db, { stationId: station.id, issuedAt, temp, precip });
    }
    await scoreStation(db, station, now);
  }
}
