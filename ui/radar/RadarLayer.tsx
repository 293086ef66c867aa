import { useMemo, useState } from 'react';
import { distanceKm, roundCoordinate } from '../../core/geo';
import { fromWorld } from '../../core/mercator';
import { offsetFrom } from '../../core/radar/beam';
import { momentOf } from '../../state/radar/picture';
import { useRadarProduct } from '../../state/radar/product';
import type { RadarChoice } from '../../state/radar/useRadarLoop';
import { windowsFor } from '../../state/radar/windows';
import { useDebounced } from '../../state/useDebounced';
import { MapNotice } from '../map/MapNotice';
import { useMapView } from '../map/useMap';
import { SectionPen, SectionScale } from './CrossSection';
import { RadarEchoes } from './RadarEchoes';
import { RadarLegend } from './RadarLegend';
import { RadarPanel } from './RadarPanel';
import { RadarReadings } from './RadarReadings';
import { measure } from './section';
import { FIRST_TOOLS, sliceOf, type Tools } from './tools';
import { useTimelapse } from './useTimelapse';

/** Panned this far from its radar, the map asks for a nearer one. */
const HANDOVER_KM = 190;
/** The screen is taller than wide, so detail covers more than its width. */
const DETAIL_SPANS = 1.6;

interface Props {
  /** The radar to start with. A new object starts again from it. */
  start: RadarChoice;
  offsetMin: number;
}

export function RadarLayer({ start, offsetMin }: Props) {
  const { product } = useRadarProduct();
  const [tools, setTools] = useState(FIRST_TOOLS);
  const changeTools = (change: Partial<Tools>) => setTools((before) => ({ ...before, ...change }));
  const slice = useDebounced(
    useMemo(() => sliceOf(tools), [tools]),
    120,
  );

  const view = useDebounced(useMapView(150), 350);
  const center = fromWorld(view.camera);
  const section = tools.mode === 'section' ? tools.section : null;
  const detailed = section ? measure(section) : { middle: center, lengthKm: view.spanKm };
  const [choice, setChoice] = useState({ start, radar: start, view });
  const timelapse = useTimelapse({
    radar: choice.radar,
    product,
    slice,
    windowsAround: (site, isPlaying) =>
      windowsFor({
        ...offsetFrom(site, detailed.middle),
        spanKm: DETAIL_SPANS * detailed.lengthKm,
        isVolume: slice.kind === 'volume',
        isPlaying,
      }),
  });
  const { loop, picture, notice } = timelapse;

  if (choice.start !== start) setChoice({ start, radar: start, view });
  else if (loop && choice.view !== view && distanceKm(center, choice.radar) > HANDOVER_KM / 4) {
    const radar = { lat: roundCoordinate(center.lat), lon: roundCoordinate(center.lon) };
    if (!loop.site || distanceKm(center, loop.site) > HANDOVER_KM)
      setChoice({ start, radar, view });
  }

  return (
    <>
      <RadarEchoes picture={picture} section={section} />
      {picture && <RadarReadings picture={picture} />}
      {loop?.site && <RadarLegend moment={momentOf(picture?.slice ?? slice)} />}
      {notice && <MapNotice {...notice} />}
      {section && <SectionScale section={section} />}
      {tools.mode === 'section' && !section && (
        <SectionPen onDrawn={(drawn) => changeTools({ section: drawn })} />
      )}
      <RadarPanel timelapse={timelapse} offsetMin={offsetMin} tools={tools} onTools={changeTools} />
    </>
  );
}
