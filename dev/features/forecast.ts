import { DAY } from '../../core/clock';
import { readTunings } from '../../server/forecast/store';
import { stationOf } from '../../server/stations/choice';
import { followStations, saveRollCall, saveStations } from '../../server/stations/store';
import { openForecastArchive } from '../replay/forecastArchive';
import { answerMetar } from '../sample/stations/answer';
import { ensureSampleStation, sampleStations } from '../sample/stations/network';
import { storePastWeeks } from '../sample/stations/pastWeeks';
import type { DevFeature } from '../server/devFeature';

export const forecast: DevFeature = {
  answer: answerMetar,

  async seed(ctx, places) {
    const { db } = ctx;
    const now = ctx.clock.now();
    places.forEach(ensureSampleStation);
    await saveStations(db, sampleStations());
    await saveRollCall(db, new Map(sampleStations().map(({ id }) => [id, now])), now);
    for (const place of places) {
      const station = (await stationOf(db, place))?.station;
      if (!station) continue;
      await followStations(db, [station.id], now);
      const tunedAt = (await readTunings(db, station.id, now))?.tunedAt ?? 0;
      if (tunedAt < now - DAY) await storePastWeeks(ctx, station);
    }
  },

  openRecording: async (path) =>
    /\.(csv|tsv|txt)(\.gz)?$/i.test(path) ? openForecastArchive(path) : undefined,
};
