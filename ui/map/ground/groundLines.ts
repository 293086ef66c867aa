import { CustomBlending, Group, OneFactor, Vector4, ZeroFactor } from 'three';
import {
  LINE_EXTENT,
  LINE_KINDS,
  type GroundTile,
  type LineKind,
} from '../../../core/map/groundTile';
import { clamp } from '../../../core/numbers';
import { lineGeometry, placeOver, type Stroke } from '../render/lineGeometry';
import { blendedMaterial, unculledMesh, type ShadedMesh } from '../render/meshes';
import type { Stage } from '../render/stage';
import { LINE_FRAGMENT, LINE_VERTEX } from '../shaders/line';
import type { Loaded } from './heightField';

/** Width in points, and the width of view in km by which a kind has faded away. */
const STYLES: Record<LineKind, { width: number; goneAtKm: number }> = {
  county: { width: 0.8, goneAtKm: 1100 },
  river: { width: 1.3, goneAtKm: 4500 },
  minorRoad: { width: 0.8, goneAtKm: 330 },
  road: { width: 1.1, goneAtKm: 1100 },
  motorway: { width: 1.7, goneAtKm: 2200 },
  state: { width: 1.3, goneAtKm: 16000 },
  country: { width: 1.5, goneAtKm: Infinity },
};

function strokesOf(lines: Int16Array): Stroke[] {
  const strokes: Stroke[] = [];
  for (let i = 0; i < lines.length;) {
    const stroke: Stroke = { style: lines[i++]!, points: [] };
    for (let left = lines[i++]!, x = 0, y = 0; left > 0; left--) {
      stroke.points.push((x += lines[i++]!) / LINE_EXTENT, (y += lines[i++]!) / LINE_EXTENT);
    }
    strokes.push(stroke);
  }
  return strokes;
}

/** Rivers, roads and borders: one mesh for each tile in view. */
export class GroundLines {
  readonly group = new Group();
  private meshes = new Map<GroundTile, ShadedMesh>();
  private readonly colors = LINE_KINDS.map(() => new Vector4());
  private readonly widths = LINE_KINDS.map(() => 1);
  private readonly material;

  constructor(private readonly uniforms: Stage['uniforms']) {
    this.material = blendedMaterial({
      vertexShader: LINE_VERTEX,
      fragmentShader: LINE_FRAGMENT,
      uniforms: {
        ...uniforms,
        lineColors: { value: this.colors },
        lineWidths: { value: this.widths },
        dashPoints: { value: 0 },
      },
    });
    this.material.setValues({
      depthTest: true,
      blending: CustomBlending,
      blendSrc: OneFactor,
      blendSrcAlpha: ZeroFactor,
    });
  }

  show({ range, tiles }: Loaded<GroundTile>): void {
    const before = this.meshes;
    this.meshes = new Map();
    this.group.clear();
    tiles.forEach((tile, i) => {
      const { geometry } = before.get(tile) ?? this.meshes.get(tile) ?? {};
      const mesh = unculledMesh(
        geometry ?? lineGeometry(strokesOf(tile.lines), 1 / 64),
        this.material,
      );
      mesh.position.set(i % range.columns, Math.floor(i / range.columns), 0);
      this.meshes.set(tile, mesh);
      if (tile.lines.length) this.group.add(mesh);
    });
    before.forEach((mesh, tile) => this.meshes.has(tile) || mesh.geometry.dispose());
  }

  /** `firstTile` is where the range's north-western tile lies in the scene. */
  look(spanKm: number, firstTile: Vector4): void {
    placeOver(this.group, firstTile);
    LINE_KINDS.forEach((kind, i) => {
      const { width, goneAtKm } = STYLES[kind];
      this.widths[i] = width * clamp((120 / spanKm) ** 0.2, 0.6, 1.5);
      this.colors[i]!.copy(this.uniforms[`${kind}Color`].value).w *= clamp(
        2 - (2 * spanKm) / goneAtKm,
        0,
        1,
      );
    });
  }
}
