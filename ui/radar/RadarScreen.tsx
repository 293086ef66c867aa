import { useEffect, useState } from 'react';
import type { Place } from '../../core/api/places';
import { useActivePlace, usePlaces } from '../../state/places';
import { usePreferences } from '../../state/preferences';
import { StormOverlay } from '../alerts/StormOverlay';
import { MapControls } from '../map/controls/MapControls';
import { MapGestures } from '../map/controls/MapGestures';
import { FineTerrain } from '../map/ground/FineTerrain';
import { TownLabels } from '../map/ground/TownLabels';
import { toggleLayer } from '../map/layers';
import { MapCanvas } from '../map/MapCanvas';
import { MarkerRoom } from '../map/pins';
import { PositionDot } from '../map/PositionDot';
import { SlotsProvider } from '../map/slots';
import { useMap } from '../map/useMap';
import { ModelLayers } from '../maps/ModelLayers';
import { ScreenFrame } from '../ScreenFrame';
import { RadarLayer } from './RadarLayer';
import { aimAt, useMapFocus, type Focus } from './useMapFocus';

/** A cell's dot, with a badge over or under it. */
const CELL_ROOM = { width: 20, height: 60 };

function FlyTo({ focus }: { focus: Focus }) {
  const map = useMap();
  const [first] = useState(focus);
  useEffect(() => {
    if (focus !== first) map.flyTo(aimAt(focus));
  }, [map, focus, first]);
  return null;
}

/** The layers from Settings until the user picks others. A linked storm turns radar on. */
function useLayers(focus: Focus) {
  const { defaultLayers } = usePreferences();
  const [picked, setPicked] = useState<{ layers: string[]; focus: Focus } | null>(null);
  const layers = picked?.layers ?? defaultLayers;
  const needsRadar = focus.isStorm && picked?.focus !== focus && !layers.includes('radar');
  return {
    layers: needsRadar ? toggleLayer(layers, 'radar') : layers,
    onLayers: (next: string[]) => setPicked({ layers: next, focus }),
  };
}

function WeatherMap({ place }: { place: Place }) {
  const [focus, recenter] = useMapFocus(place);
  const choice = useLayers(focus);
  const device = usePlaces().data?.find(({ isCurrent }) => isCurrent);
  return (
    <MapCanvas aim={aimAt(focus)} targetShare={0.41}>
      <SlotsProvider>
        <MapGestures />
        <FlyTo focus={focus} />
        <FineTerrain />
        <ModelLayers {...choice} place={place} />
        <TownLabels />
        {choice.layers.includes('radar') && (
          <RadarLayer start={focus} offsetMin={place.utcOffsetMin} />
        )}
        <MarkerRoom value={CELL_ROOM}>
          <StormOverlay place={place} around={focus} />
        </MarkerRoom>
        {!place.isCurrent && <PositionDot place={place} />}
        {device && <PositionDot place={device} />}
        <MapControls {...choice} onRecenter={recenter} />
      </SlotsProvider>
    </MapCanvas>
  );
}

export function RadarScreen() {
  const place = useActivePlace();
  return (
    <ScreenFrame title="Radar" scroll={false}>
      {place && <WeatherMap place={place} />}
    </ScreenFrame>
  );
}
