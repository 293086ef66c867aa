export { blend, freeze, stationTrust } from './blend';
export { HISTORY_DAYS } from './constants';
export { dayBand } from './day';
export { explainHour } from './explain';
export { valueAt } from './maths';
export { isWet } from './rain';
export { soundObservations, tune } from './tune';
export * from './types';
export { screened, screenObserved } from './screening';
