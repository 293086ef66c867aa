import { isOffline } from '../../core/api/client';
import { SILENT_AFTER_MS, type RadarFrame, type RadarLoop } from '../../core/api/radar';
import { formatAge } from '../../core/localTime';
import type { MapNoticeProps } from '../map/MapNotice';

export interface RadarCondition {
  loop: RadarLoop | undefined;
  /** The frame on screen. */
  frame: RadarFrame | undefined;
  isGap: boolean;
  isOnline: boolean;
  error: Error | null;
  now: number;
  retry(): void;
}

/** The one thing that the user most needs to know about the picture, if any. */
export function radarNotice(condition: RadarCondition): MapNoticeProps | null {
  const { loop, frame, error, now } = condition;
  const ageOf = (time: string) => formatAge(now - Date.parse(time));

  if (error || !condition.isOnline) {
    const shown = frame
      ? `This scan is from ${ageOf(frame.scanTime)}.`
      : 'Radar needs the internet.';
    return {
      kind: 'caution',
      icon: 'cloud-offline',
      title: 'No connection',
      detail: error && !isOffline(error) ? error.message : shown,
      action: { label: 'Try again', onPress: condition.retry },
    };
  }
  if (!loop) return { kind: 'loading', title: 'Loading radar…' };
  const { state, site, silentSite, newestScanTime } = loop;
  if (state === 'uncovered' || !site) {
    return { title: 'Radar: not covered here', detail: 'No US radar reaches this area.' };
  }
  if (state === 'loading') return { kind: 'loading', title: `Loading radar ${site.id}…` };
  if (state === 'stale' || (newestScanTime && now - Date.parse(newestScanTime) > SILENT_AFTER_MS)) {
    const last = newestScanTime ? `Its last scan was ${ageOf(newestScanTime)}. ` : '';
    return {
      kind: 'caution',
      title: `Radar ${site.id} is silent`,
      detail: `${last}Storms may be out there unseen.`,
    };
  }
  if (condition.isGap) return { kind: 'caution', title: 'No scan at this time' };
  if (!frame) return { kind: 'loading', title: 'Loading radar…' };
  if (frame.missing)
    return { kind: 'caution', title: 'Part of this scan is missing', detail: frame.missing };
  if (silentSite)
    return {
      title: `Radar ${silentSite.id} is silent`,
      detail: `Showing ${site.id}, ${site.name}.`,
    };
  return null;
}
