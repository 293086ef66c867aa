import { answerForLightning } from '../sample/lightning';
import type { DevFeature } from '../server/devFeature';

export const maps: DevFeature = { answer: answerForLightning };
