import type { ExpoWebGLRenderingContext } from 'expo-gl';
import { Camera, DepthTexture, WebGLRenderer, WebGLRenderTarget, type Scene } from 'three';
import type { Size } from '../camera';
import { COMPOSITE_FRAGMENT } from '../shaders/screen';
import { discard, screenMesh } from './meshes';
import type { Stage } from './stage';
import { textureSlot } from './textures';

/** Pixels per point. More would cost battery without showing. */
const SHARPEST = { ground: 2.5, weather: 2 };
/** A full frame slower than the first turns sharpness off, and one within the second back on. */
const [FROZEN_MS, BRISK_MS] = [1200, 40];

export interface Redraw {
  /** The share of the full resolution to draw each picture at, or null to keep it. */
  ground: number | null;
  weather: number | null;
  /** How much of the earlier weather picture still shows. */
  fade: number;
}

/** three wants a canvas, which a phone lacks. The GL view sizes its own surface. */
const absentCanvas = () =>
  ({
    width: 1,
    height: 1,
    style: {},
    addEventListener() {},
    removeEventListener() {},
  }) as unknown as HTMLCanvasElement;

/** Keeps ground and weather as separate pictures, so that a new radar frame redraws only one. */
export class Renderer {
  private readonly three: WebGLRenderer;
  private readonly camera = new Camera();
  private isStruggling = false;
  private readonly ground = new WebGLRenderTarget(1, 1, { depthTexture: new DepthTexture(1, 1) });
  private weather = new WebGLRenderTarget(1, 1, { depthBuffer: false });
  private earlierWeather = this.weather.clone();
  private readonly pictures = {
    ground: { value: this.ground.texture },
    weather: textureSlot(),
    earlierWeather: textureSlot(),
    fade: { value: 0 },
    flatness: { value: 0 },
  };
  private readonly composite = screenMesh(COMPOSITE_FRAGMENT, this.pictures);

  constructor(
    private readonly gl: ExpoWebGLRenderingContext,
    private readonly stage: Stage,
  ) {
    this.three = new WebGLRenderer({ canvas: absentCanvas(), context: gl });
    this.three.autoClear = false;
    this.three.sortObjects = false;
    this.three.setClearColor(0, 0);
  }

  /** A GPU so weak that it would freeze the screen gets one pixel a point, even at rest. */
  noteDrawTime(ms: number): void {
    this.isStruggling = ms > (this.isStruggling ? BRISK_MS : FROZEN_MS);
  }

  /** Keeps the weather now on screen, to fade out under the next. */
  holdWeather(): void {
    [this.weather, this.earlierWeather] = [this.earlierWeather, this.weather];
  }

  draw(size: Size, redraw: Redraw): void {
    const { gl, three, stage, pictures } = this;
    // A phone runs GL on another thread. Waiting for it lets slow frames show as late ones.
    gl.flushEXP?.();
    const native = gl.drawingBufferWidth / size.width;

    const drawInto = (target: WebGLRenderTarget, scene: Scene, sharpest: number, share: number) => {
      const density = Math.min(native, this.isStruggling ? 1 : sharpest) * share;
      target.setSize(Math.ceil(size.width * density), Math.ceil(size.height * density));
      stage.uniforms.pixelsPerPoint.value = density;
      three.setRenderTarget(target);
      three.clear();
      three.render(scene, this.camera);
    };
    if (redraw.ground) drawInto(this.ground, stage.ground, SHARPEST.ground, redraw.ground);
    if (redraw.weather) {
      stage.uniforms.groundDepth.value = this.ground.depthTexture;
      stage.preparations.forEach((prepare) => prepare(three));
      drawInto(this.weather, stage.weather, SHARPEST.weather, redraw.weather);
    }

    pictures.weather.value = this.weather.texture;
    pictures.earlierWeather.value = (redraw.fade ? this.earlierWeather : this.weather).texture;
    pictures.fade.value = redraw.fade;
    pictures.flatness.value = stage.uniforms.flatness.value;
    stage.uniforms.pixelsPerPoint.value = native;
    three.setRenderTarget(null);
    three.setViewport(0, 0, gl.drawingBufferWidth, gl.drawingBufferHeight);
    three.render(this.composite, this.camera);
    three.render(stage.overlay, this.camera);
    gl.endFrameEXP();
  }

  dispose(): void {
    discard(this.composite);
    [this.ground, this.weather, this.earlierWeather, this.three].forEach((part) => part.dispose());
  }
}
