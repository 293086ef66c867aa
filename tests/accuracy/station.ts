import { storePastOfficial } from '../../dev/features/accuracy';
import { storePastWeeks } from '../../dev/sample/stations/pastWeeks';
import { scoreJob, scoreStationJob } from '../../server/accuracy/jobs';
import { followStations, saveRollCall, saveStations } from '../../server/stations/store';
import type { TestBackend } from '../support/backend';

export async function runScoring(backend: TestBackend) {
  await backend.runJob(scoreJob);
  await backend.drain(scoreStationJob);
}

/** A station beside the place, followed since 09 UTC that many days ago. */
export async function followSince(backend: TestBackend, place, { id, days, country = 'US' }) {
  const { db, clock } = backend.ctx;
  const station = {
    id,
    name: `${place.name} Airport`,
    lat: place.lat + 0.02,
    lon: place.lon,
    elevationM: place.elevationM,
    country,
  };
  await saveStations(db, [station]);
  await saveRollCall(db, new Map([[id, clock.now()]]), clock.now());
  await followStations(db, [id], clock.now());
  await storePastWeeks(backend.ctx, station, days);
  if (country === 'US') await storePastOfficial(db, station);
  await runScoring(backend);
  return station;
}
