import { ingestModels } from '../../server/models/ingest';
import { answerForModels } from '../sample/models/answer';
import type { DevFeature } from '../server/devFeature';

export const models: DevFeature = { answer: answerForModels, seed: ingestModels };
