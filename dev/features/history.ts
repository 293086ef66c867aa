import { answerHistory } from '../sample/history';
import type { DevFeature } from '../server/devFeature';

export const history: DevFeature = { answer: answerHistory };
