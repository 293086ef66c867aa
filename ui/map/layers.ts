import type { IconName } from '../Icon';

interface MapLayer {
  id: string;
  label: string;
  hint: string;
  icon: IconName;
  /** Only one layer of a group shows at a time. */
  group?: 'ramp' | 'model';
}

export const MAP_LAYERS: readonly MapLayer[] = [
  { id: 'radar', label: 'Radar', hint: 'Live storms in 3D', icon: 'radio', group: 'ramp' },
  {
    id: 'temperature',
    label: 'Temperature',
    hint: 'Model forecast',
    icon: 'thermometer',
    group: 'ramp',
  },
  {
    id: 'precipitation',
    label: 'Precipitation',
    hint: 'Model forecast',
    icon: 'rainy',
    group: 'ramp',
  },
  { id: 'clouds', label: 'Clouds', hint: 'Model forecast', icon: 'cloud', group: 'ramp' },
  {
    id: 'reflectivity',
    label: 'Simulated radar',
    hint: 'HRRR forecast',
    icon: 'thunderstorm',
    group: 'ramp',
  },
  { id: 'wind', label: 'Wind particles', hint: 'Over any layer', icon: 'wind' },
  { id: 'lightning', label: 'Lightning', hint: 'Seen by satellite', icon: 'flash' },
  { id: 'hrrr', label: 'HRRR', hint: 'US model, 18 hours', icon: 'grid', group: 'model' },
  { id: 'gfs', label: 'GFS', hint: 'World model, 16 days', icon: 'globe', group: 'model' },
];

const groupOf = (id: string) => MAP_LAYERS.find((layer) => layer.id === id)?.group;

const adding = (ids: readonly string[], id: string) => [
  ...ids.filter((other) => !groupOf(id) || groupOf(other) !== groupOf(id)),
  id,
];

/** A model is always given something to show, and only HRRR simulates radar. */
export function toggleLayer(ids: readonly string[], id: string): string[] {
  if (ids.includes(id)) return ids.filter((other) => other !== id);
  const next = adding(ids, id);
  if (id === 'reflectivity') return next.includes('gfs') ? adding(next, 'hrrr') : next;
  if (id === 'gfs' && next.includes('reflectivity')) return adding(next, 'precipitation');
  const hasForecast = next.some(
    (other) => other === 'wind' || (groupOf(other) === 'ramp' && other !== 'radar'),
  );
  return groupOf(id) === 'model' && !hasForecast ? adding(next, 'temperature') : next;
}
