import { readRecord } from '../formats/level2/record';
import { threadTask } from '../platform/threads';

export { readRecord };
export const readRecordTask = threadTask(__filename, readRecord);
