import {
  Camera,
  Data3DTexture,
  LinearFilter,
  PlaneGeometry,
  RedFormat,
  RingGeometry,
  Vector2,
  Vector3,
  Vector4,
  WebGLRenderTarget,
  type WebGLRenderer,
} from 'three';
import { toRadians } from '../../core/geo';
import { shorterWay, toWorld, worldKmAt } from '../../core/mercator';
import { BEAM_WIDTH_DEG, beamHeightKm, offsetFrom, RADAR_RANGE_KM } from '../../core/radar/beam';
import { layerKmOf, layersOf } from '../../core/radar/tileWindow';
import { momentOf, type RadarPicture, type RadarTile } from '../../state/radar/picture';
import type { MapController } from '../map/mapController';
import { blendedMaterial, discard, screenMesh, unculledMesh } from '../map/render/meshes';
import { byteTexture, replaceTexture, textureSlot } from '../map/render/textures';
import { flatnessOf } from '../map/view';
import { paletteFor } from './ramps';
import { sheetHeightKm, storminessOf } from './sampling';
import type { Section } from './section';
import { COLUMN_FRAGMENT } from './shaders/column';
import { CURTAIN_FRAGMENT, CURTAIN_VERTEX } from './shaders/curtain';
import { PLAN_CELLS, PLAN_FRAGMENT } from './shaders/plan';
import { SHEET_FRAGMENT, SHEET_VERTEX } from './shaders/sheet';
import { VOLUME_FRAGMENT } from './shaders/volume';

/** The light stands behind the viewer's left shoulder, so a storm reads from every side. */
const SUN = { fromBearingDeg: -108, heightDeg: 40 };

function volumeTexture({ codes, window }: RadarTile) {
  const texture = new Data3DTexture(codes, window.cells, window.cells, layersOf(window));
  texture.format = RedFormat;
  texture.minFilter = texture.magFilter = LinearFilter;
  texture.needsUpdate = true;
  return texture;
}

/** The height of a beam's edge above sea level, as a + b·km + c·km². */
function beamEdge({ site }: RadarPicture, tiltDeg: number): Vector3 {
  const slope = Math.tan(toRadians(tiltDeg));
  return new Vector3(
    site.altitudeM / 1000,
    slope,
    (beamHeightKm(100, tiltDeg) - 100 * slope) / 100 ** 2,
  );
}

/** Draws one radar picture on a map. */
export class RadarScene {
  private readonly planTarget = new WebGLRenderTarget(PLAN_CELLS, PLAN_CELLS, {
    depthBuffer: false,
  });
  private readonly uniforms;
  private readonly meshes;
  private picture: RadarPicture | null = null;
  private section: Section | null = null;
  private plannedBy: WebGLRenderer | null = null;

  constructor(private readonly map: MapController) {
    const uniforms = (this.uniforms = {
      ...map.stage.uniforms,
      site: { value: new Vector4() },
      sun: { value: new Vector3() },
      section: { value: new Vector4() },
      targetKm: { value: 0 },
      storminess: { value: 1 },
      blending: { value: 1 },
      palette: textureSlot(),
      plan: { value: this.planTarget.texture },
      wideWindow: { value: new Vector3() },
      nearWindow: { value: new Vector3() },
      wideCell: { value: new Vector2() },
      nearCell: { value: new Vector2() },
      ceiling: { value: new Vector3() },
      beamFloor: { value: new Vector3() },
      wideVolume: textureSlot(),
      nearVolume: textureSlot(),
      wideSheet: textureSlot(),
      nearSheet: textureSlot(),
    });
    const material = (vertexShader: string, fragmentShader: string) =>
      blendedMaterial({ vertexShader, fragmentShader, uniforms });
    this.meshes = {
      plan: screenMesh(PLAN_FRAGMENT, uniforms),
      column: screenMesh(COLUMN_FRAGMENT, uniforms),
      volume: screenMesh(VOLUME_FRAGMENT, uniforms),
      curtain: unculledMesh(
        new PlaneGeometry(1, 1, 16),
        material(CURTAIN_VERTEX, CURTAIN_FRAGMENT),
      ),
      sheet: unculledMesh(
        new RingGeometry(0, RADAR_RANGE_KM, 96, 24),
        material(SHEET_VERTEX, SHEET_FRAGMENT),
      ),
    };
  }

  /** Puts the scene on the map, and returns how to take it off. */
  mount(): () => void {
    const { stage } = this.map;
    const { column, volume, curtain, sheet } = this.meshes;
    const prepare = (renderer: WebGLRenderer) => this.prepare(renderer);
    stage.weather.add(column, volume, curtain, sheet);
    stage.preparations.add(prepare);
    return () => {
      stage.preparations.delete(prepare);
      Object.values(this.meshes).forEach(discard);
      this.planTarget.dispose();
      this.show(null);
    };
  }

  show(picture: RadarPicture | null): void {
    const { uniforms, map } = this;
    const isVolume = picture?.slice.kind === 'volume';
    for (const name of ['wide', 'near'] as const) {
      const tile = picture?.[name];
      const { eastKm = 1e6, northKm = 1e6, cells = 1, cellKm = 1 } = tile?.window ?? {};
      const side = cells * cellKm;
      uniforms[`${name}Window`].value.set(eastKm - side / 2, northKm - side / 2, side);
      uniforms[`${name}Cell`].value.set(cellKm, layerKmOf({ cellKm }));
      if (tile?.codes === this.picture?.[name]?.codes) continue;
      replaceTexture(uniforms[`${name}Volume`], tile && isVolume ? volumeTexture(tile) : null);
      replaceTexture(
        uniforms[`${name}Sheet`],
        tile && !isVolume ? byteTexture(tile.codes, cells, 1) : null,
      );
    }
    const moment = picture && momentOf(picture.slice);
    replaceTexture(uniforms.palette, moment && byteTexture(paletteFor(moment), 256, 4));
    uniforms.blending.value = Number(moment === 'reflectivity');
    if (picture && isVolume) {
      const { tiltDeg, topTiltDeg } = picture.frame;
      uniforms.ceiling.value = beamEdge(picture, topTiltDeg + BEAM_WIDTH_DEG / 2);
      uniforms.beamFloor.value = beamEdge(picture, tiltDeg - BEAM_WIDTH_DEG / 2);
      uniforms.storminess.value = storminessOf(picture);
    } else if (picture) this.shapeSheet(picture);
    const isNextFrame = this.picture && picture?.frame.tileUrl !== this.picture.frame.tileUrl;
    map.frames.report(isNextFrame ? 'frame' : 'weather');
    this.picture = picture;
    this.plannedBy = null;
  }

  cut(section: Section | null): void {
    this.section = section;
    this.map.frames.report('weather');
  }

  private shapeSheet(picture: RadarPicture) {
    const points = this.meshes.sheet.geometry.getAttribute('position');
    for (let i = 0; i < points.count; i++) {
      points.setZ(i, sheetHeightKm(picture, Math.hypot(points.getX(i), points.getY(i))));
    }
    points.needsUpdate = true;
  }

  private prepare(renderer: WebGLRenderer) {
    const { section, uniforms, meshes } = this;
    const { view, base } = this.map.store.getState();
    // Echoes are placed by the ground's depth, so they wait for it.
    const picture = base && this.picture;
    const flatness = flatnessOf(view);
    const isVolume = picture?.slice.kind === 'volume';
    meshes.column.visible = isVolume && flatness > 0;
    meshes.volume.visible = isVolume && flatness < 1;
    meshes.curtain.visible = meshes.volume.visible && section !== null;
    meshes.sheet.visible = picture !== null && !isVolume;
    if (!picture) return;

    const site = toWorld(picture.site);
    uniforms.site.value.set(
      shorterWay(site.x - view.camera.x) * view.kmPerWorld,
      (view.camera.y - site.y) * view.kmPerWorld,
      worldKmAt(site.y) / view.kmPerWorld,
      Math.tan(toRadians(picture.site.lat)),
    );
    const bearing = toRadians(view.camera.bearingDeg + SUN.fromBearingDeg);
    uniforms.sun.value
      .set(Math.sin(bearing), Math.cos(bearing), Math.tan(toRadians(SUN.heightDeg)))
      .normalize();
    const from = offsetFrom(picture.site, section?.from ?? picture.site);
    const to = offsetFrom(picture.site, section?.to ?? picture.site);
    uniforms.section.value.set(from.eastKm, from.northKm, to.eastKm, to.northKm);
    uniforms.targetKm.value = view.groundKm;

    if (isVolume && this.plannedBy !== renderer) {
      this.plannedBy = renderer;
      renderer.setRenderTarget(this.planTarget);
      renderer.render(meshes.plan, new Camera());
    }
  }
}
