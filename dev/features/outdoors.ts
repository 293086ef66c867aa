import { answerOutdoors } from '../sample/outdoors/answer';
import type { DevFeature } from '../server/devFeature';

export const outdoors: DevFeature = { answer: answerOutdoors };
