import { router } from 'expo-router';
import type { LatLon } from '../../core/geo';

export function openOnMap({ lat, lon, cellId }: LatLon & { cellId?: string }): void {
  router.navigate({ pathname: '/radar', params: { lat, lon, cell: cellId } });
}
