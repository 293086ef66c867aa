import { scoreStation } from '../../server/accuracy/scoreStation';
import { readOfficial, saveOfficial } from '../../server/accuracy/store';
import { readIssues } from '../../server/forecast/store';
import type { Queryable } from '../../server/platform/database';
import { forecastAfter, gridReply } from '../../server/providers/nws/grid';
import { NWS_COUNTRIES } from '../../server/providers/nws/points';
import { followedStations, type Station } from '../../server/stations/store';
import { answerOfficial, sampleGrid } from '../sample/officialForecast';
import type { DevFeature } from '../server/devFeature';

/** Puts an official forecast beside each of the station's past issues. */
export async function storePastOfficial(db: Queryable, station: Station): Promise<void> {
  const frozen = await readOfficial(db, station.id);
  for (const { issuedAt } of await readIssues(db, station.id, 'temp', 0)) {
    if (frozen.has(issuedAt)) continue;
    const forecast = forecastAfter(gridReply.parse(sampleGrid(station, issuedAt)), issuedAt);
    await saveOfficial(db, { stationId: station.id, issuedAt, ...forecast });
  }
}

export const accuracy: DevFeature = {
  answer: answerOfficial,
  async seed({ db, clock }) {
    for (const station of await followedStations(db, clock.now())) {
      if (NWS_COUNTRIES.includes(station.country ?? '')) await storePastOfficial(db, station);
      await scoreStation(db, station, clock.now());
    }
  },
};
