import { useMemo } from 'react';
import {
  listMapRuns,
  MAP_MODELS,
  MAX_MAP_ZOOM,
  type MapModel,
  type MapRun,
} from '../../core/api/maps';
import type { Place } from '../../core/api/places';
import { MINUTE, SECOND } from '../../core/clock';
import type { LatLon } from '../../core/geo';
import { fromWorld } from '../../core/mercator';
import type { MapField } from '../../core/models/fields';
import { cellAt, positionOf } from '../../core/models/grid';
import { useOnline } from '../../state/connection';
import { useModelFrame } from '../../state/maps/useModelFrame';
import { useEndpoint } from '../../state/useEndpoint';
import type { LayerChoice } from '../map/controls/LayerMenu';
import { toggleLayer } from '../map/layers';
import { MapNotice } from '../map/MapNotice';
import { tilesOf, type TileRange } from '../map/tileRange';
import { useFrameTimer } from '../map/useFrameTimer';
import { useMapActive, useMapState, useTileRange } from '../map/useMap';
import { FieldColors } from './FieldColors';
import { MOST_TILES, type FieldLayer } from './fieldLayers';
import { ForecastPanel } from './ForecastPanel';
import { modelNotice } from './notices';
import { useForecastHours } from './useForecastHours';
import { WindLayer } from './WindLayer';

const reaches = (run: MapRun | undefined, point: LatLon) =>
  !!run && !!cellAt(run.grid, positionOf(run.grid, point));

function useCovers(model: MapModel, colored: MapField | undefined, hasWind: boolean) {
  const zooms = { minZoom: 0, maxZoom: MAX_MAP_ZOOM[model] };
  const colorRange = useTileRange({ ...zooms, maxTiles: MOST_TILES.colors });
  const windRange = useTileRange({ ...zooms, maxTiles: MOST_TILES.wind });
  return useMemo(() => {
    const cover = (field: MapField, range: TileRange) => ({ field, range, ids: tilesOf(range) });
    return [
      ...(colored ? [cover(colored, colorRange)] : []),
      ...(hasWind ? [cover('windU', windRange), cover('windV', windRange)] : []),
    ];
  }, [colored, hasWind, colorRange, windRange]);
}

interface Props extends LayerChoice {
  place: Place;
  layer: FieldLayer | undefined;
}

/** A model's colours and wind, at one hour of one run. */
export function ForecastLayers({ place, layer, layers, onLayers }: Props) {
  const isActive = useMapActive();
  const runs = useEndpoint(
    listMapRuns,
    { params: { id: place.id } },
    {
      enabled: isActive,
      refetchInterval: ({ state: { data } }) =>
        data?.length && data.every(({ isWhole }) => isWhole) ? 5 * MINUTE : 15 * SECOND,
    },
  );
  const runOf = (wanted: MapModel) => runs.data?.find((each) => each.model === wanted);
  const model =
    MAP_MODELS.find((each) => layers.includes(each.toLowerCase())) ??
    (layer?.field === 'reflectivity' || reaches(runOf('HRRR'), place) ? 'HRRR' : 'GFS');
  const chooseModel = (next: MapModel) =>
    next !== model && onLayers(toggleLayer(layers, next.toLowerCase()));
  const run = runOf(model);

  const hasWind = layers.includes('wind');
  // Radar has the playback panel, and the wind over it is that of the present.
  const isOverRadar = !layer && layers.includes('radar');
  const mainField = layer?.field ?? 'windU';
  const timeline = useForecastHours(run, mainField, isOverRadar);
  const { hours, index, ahead } = timeline;
  const covers = useCovers(model, layer?.field, hasWind);
  const { frame, isReady, error, retry } = useModelFrame(run, hours[index], covers, ahead);
  useFrameTimer(timeline.isPlaying && isReady && isActive ? index : null, () =>
    timeline.goTo(index + 1),
  );

  const hasFrame = !!frame?.fields[mainField];
  const notice = modelNotice({
    model,
    run: runs.data && (hours.length ? run : null),
    isCovered: useMapState(({ view }) => reaches(run, fromWorld(view.camera))),
    hasFrame,
    now: timeline.now,
    isOnline: useOnline(),
    error: error ?? runs.error,
    retry: () => void runs.refetch().then(() => retry()),
    showGfs: () => chooseModel('GFS'),
  });
  return (
    <>
      {frame && hasWind && <WindLayer frame={frame} />}
      {frame && layer && <FieldColors layer={layer} frame={frame} />}
      {notice && <MapNotice {...notice} />}
      {run && !isOverRadar && (
        <ForecastPanel
          run={run}
          layer={layer}
          timeline={timeline}
          heldFrame={error && hasFrame ? frame : null}
          isLoading={!isReady && !error}
          onModel={chooseModel}
        />
      )}
    </>
  );
}
