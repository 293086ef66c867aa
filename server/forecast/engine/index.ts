export { blend, freeze, stationTrust } from './blend';
export { HISTORY_DAYS } from './constants';
export { dayBand } from './day';
export { explainHour } from './explain';
export { isWet } from './rain';
export { tune } from './tune';
export * from './types';
export { screened, screenObserved, withoutFaults } from './screening';
