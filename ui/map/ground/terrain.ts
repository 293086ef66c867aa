import { PlaneGeometry, ShaderMaterial, Vector4 } from 'three';
import { FINE_RASTERS, type FineTile } from '../../../core/map/fineTile';
import { GROUND_RASTERS, type GroundRaster, type GroundTile } from '../../../core/map/groundTile';
import { fromWorld, tileAt, type WorldPoint } from '../../../core/mercator';
import { screenMesh, unculledMesh } from '../render/meshes';
import { sceneRect, type Stage } from '../render/stage';
import { byteTexture, mosaicTexture, replaceTexture, textureSlot } from '../render/textures';
import { SKY_FRAGMENT } from '../shaders/sky';
import { TERRAIN_FRAGMENT, TERRAIN_VERTEX } from '../shaders/terrain';
import { boundsOf, type TileRange } from '../tileRange';
import type { MapView } from '../view';
import { GRAIN_ZOOM, grainTexture } from './grain';
import { GroundLines } from './groundLines';
import { heightWithin, type Loaded } from './heightField';

const GRID_CELLS = 160;
const NOWHERE = new Vector4(1e6, 1e6, 1, 1);

/** A field coloured on the ground. Each tile is a 16-bit number a cell, from the north-west. */
export interface Drape extends Loaded<Uint8Array | null | undefined> {
  tileSize: number;
  /** From `paletteOf`. */
  palette: Uint8Array;
  scale: [low: number, high: number, power: number];
  opacity: number;
}

/** The sky, the ground and the lines on it. */
export class Terrain {
  readonly uniforms;
  private readonly lines;
  private readonly surface;
  private base: Loaded<GroundTile> | null = null;
  private fine: Loaded<FineTile | null> | null = null;
  private drapeRange: TileRange | undefined;

  constructor(stage: Stage) {
    const uniforms = (this.uniforms = {
      ...stage.uniforms,
      heights: textureSlot(),
      shade: textureSlot(),
      colour: textureSlot(),
      cover: textureSlot(),
      groundRect: { value: NOWHERE },
      grain: { value: grainTexture() },
      grainRect: { value: NOWHERE },
      fineHeights: textureSlot(),
      fineShade: textureSlot(),
      fineRect: { value: NOWHERE },
      drapeCodes: textureSlot(),
      drapePalette: textureSlot(),
      drapeRect: { value: NOWHERE },
      drapeScale: { value: [0, 1, 1] },
      drapeOpacity: { value: 0 },
    });
    this.lines = new GroundLines(uniforms);
    this.surface = unculledMesh(
      new PlaneGeometry(2, 2, GRID_CELLS, GRID_CELLS)
        .deleteAttribute('normal')
        .deleteAttribute('uv'),
      new ShaderMaterial({
        vertexShader: TERRAIN_VERTEX,
        fragmentShader: TERRAIN_FRAGMENT,
        uniforms,
      }),
    );
    this.surface.visible = false;
    const sky = screenMesh(SKY_FRAGMENT, uniforms);
    sky.material.depthTest = true;
    stage.ground.add(this.surface, sky, this.lines.group);
  }

  showBase(base: Loaded<GroundTile>): void {
    this.base = base;
    this.surface.visible = true;
    this.lines.show(base);
    for (const name of Object.keys(GROUND_RASTERS) as GroundRaster[]) {
      const rasters = base.tiles.map((tile) => tile[name]);
      replaceTexture(this.uniforms[name], mosaicTexture(base.range, GROUND_RASTERS[name], rasters));
    }
  }

  showFine(fine: Loaded<FineTile | null> | null): void {
    this.fine = fine;
    const textureOf = (name: keyof FineTile) =>
      fine &&
      mosaicTexture(
        fine.range,
        FINE_RASTERS[name],
        fine.tiles.map((tile) => tile?.[name]),
      );
    replaceTexture(this.uniforms.fineHeights, textureOf('heights'));
    replaceTexture(this.uniforms.fineShade, textureOf('shade'));
  }

  showDrape(drape: Drape | null): void {
    const { drapeCodes, drapePalette, drapeScale, drapeOpacity } = this.uniforms;
    this.drapeRange = drape?.range;
    replaceTexture(
      drapeCodes,
      drape && mosaicTexture(drape.range, { size: drape.tileSize, bytesPerSample: 2 }, drape.tiles),
    );
    replaceTexture(drapePalette, drape && byteTexture(drape.palette, 256, 4));
    drapeOpacity.value = drape?.opacity ?? 0;
    if (drape) drapeScale.value = drape.scale;
  }

  /** Metres above sea level, or null where no tile is loaded. */
  heightM(point: WorldPoint): number | null {
    return (
      (this.fine && heightWithin(this.fine, point)) ?? (this.base && heightWithin(this.base, point))
    );
  }

  /** Without the finer pack's ridges, which would shake a camera that rides over them. */
  broadHeightM(point: WorldPoint): number {
    return (this.base && heightWithin(this.base, point)) ?? 0;
  }

  look(view: MapView): void {
    const rectOf = (range?: TileRange) => (range ? sceneRect(view, boundsOf(range)) : NOWHERE);
    const ground = rectOf(this.base?.range);
    this.uniforms.groundRect.value = ground;
    this.uniforms.grainRect.value = rectOf({
      ...tileAt(fromWorld(view.camera), GRAIN_ZOOM),
      columns: 1,
      rows: 1,
    });
    this.uniforms.fineRect.value = rectOf(this.fine?.range);
    this.uniforms.drapeRect.value = rectOf(this.drapeRange);
    const { columns = 1, rows = 1 } = this.base?.range ?? {};
    this.lines.look(
      view.spanKm,
      new Vector4(ground.x, ground.y, ground.z / columns, ground.w / rows),
    );
  }
}
