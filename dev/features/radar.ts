import { openRadarRecording } from '../replay/radarRecording';
import { answerRadarBuckets } from '../sample/radar/buckets';
import { seedRadarNear } from '../sample/radar/seed';
import type { DevFeature } from '../server/devFeature';

export const radar: DevFeature = {
  answer: answerRadarBuckets,
  async seed(ctx, [place]) {
    if (place) await seedRadarNear(ctx, place);
  },
  openRecording: openRadarRecording,
};
