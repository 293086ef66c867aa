import { aimed, constrained } from '../../ui/map/camera';
import { viewOf } from '../../ui/map/view';

export const PHONE = { width: 390, height: 844, targetY: 400 };
export const NORMAN = { lat: 35.22, lon: -97.44 };

const LEVEL = { x: 0, y: 0, span: 1, bearingDeg: 0, pitchDeg: 0 };

export const viewAt = (aim) => viewOf(constrained(aimed(LEVEL, aim), PHONE), PHONE);
