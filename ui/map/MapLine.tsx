import { useEffect } from 'react';
import { Vector4 } from 'three';
import type { LatLon } from '../../core/geo';
import { LINE_KINDS } from '../../core/map/groundTile';
import { shorterWay, toWorld } from '../../core/mercator';
import { rgbaOf } from './ramp';
import { lineGeometry, placeOver } from './render/lineGeometry';
import { blendedMaterial, discard, unculledMesh } from './render/meshes';
import { sceneRect } from './render/stage';
import { LINE_FRAGMENT, LINE_VERTEX } from './shaders/line';
import { useMap } from './useMap';

/** The line's own unit of length, in world units: about 4 km. */
const UNIT = 1e-4;
const DASH_POINTS = 10;

interface Props {
  points: readonly LatLon[];
  /** #RRGGBB or #RRGGBBAA. */
  color: string;
  width?: number;
  dashed?: boolean;
  /** Joins the last point to the first. */
  closed?: boolean;
}

/** A line that follows the ground and shows through the weather, such as a track or an outline. */
export function MapLine({ points, color, width = 2, dashed = false, closed = false }: Props) {
  const map = useMap();
  // Compared by value, so that a caller's fresh array does not rebuild the line.
  const pathText = JSON.stringify([...points, ...(closed ? points.slice(0, 1) : [])].map(toWorld));

  useEffect(() => {
    const path = JSON.parse(pathText) as { x: number; y: number }[];
    const [start] = path;
    if (!start) return;
    const offsets = path.flatMap(({ x, y }) => [
      shorterWay(x - start.x) / UNIT,
      (y - start.y) / UNIT,
    ]);
    const mesh = unculledMesh(
      lineGeometry([{ style: 0, points: offsets }], 1),
      blendedMaterial({
        vertexShader: LINE_VERTEX,
        fragmentShader: LINE_FRAGMENT,
        uniforms: {
          ...map.terrain.uniforms,
          lineColors: { value: LINE_KINDS.map(() => new Vector4(...rgbaOf(color))) },
          lineWidths: { value: LINE_KINDS.map(() => width) },
          dashPoints: { value: dashed ? DASH_POINTS : 0 },
        },
      }),
    );
    const bounds = { west: start.x, north: start.y, east: start.x + UNIT, south: start.y + UNIT };
    mesh.onBeforeRender = () => {
      placeOver(mesh, sceneRect(map.view, bounds));
      mesh.updateMatrixWorld();
    };
    map.stage.overlay.add(mesh);
    map.frames.report('overlay');
    return () => {
      discard(mesh);
      map.frames.report('overlay');
    };
  }, [map, pathText, color, width, dashed]);
  return null;
}
