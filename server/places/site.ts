import zoneAt from '@photostructure/tz-lookup';
import { roundCoordinate, type LatLon } from '../../core/geo';
import type { Site } from './store';

export function siteAt(point: LatLon): Site {
  const lat = roundCoordinate(point.lat);
  const lon = roundCoordinate(point.lon);
  return { name: `${lat}, ${lon}`, lat, lon, timeZone: zoneAt(lat, lon), elevationM: 0 };
}
