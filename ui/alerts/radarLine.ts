import type { Coverage } from '../../core/api/alerts';
import { formatAge } from '../../core/localTime';

/** "Oklahoma City radar (KTLX), 2 min ago" */
export function radarLineOf({ radar }: Coverage, now: number): string {
  if (!radar) return 'No radar in range';
  const age = radar.scannedAt ? formatAge(now - Date.parse(radar.scannedAt)) : 'no scan yet';
  return `${radar.name} radar (${radar.id}), ${age}`;
}
