import {
  BufferAttribute,
  BufferGeometry,
  DoubleSide,
  Mesh,
  ShaderMaterial,
  type IUniform,
} from 'three';
import { SCREEN_VERTEX } from '../shaders/screen';

export type ShadedMesh = Mesh<BufferGeometry, ShaderMaterial>;

export interface Shading {
  vertexShader: string;
  /** Writes colour already multiplied by its alpha. */
  fragmentShader: string;
  uniforms: Record<string, IUniform>;
}

export const blendedMaterial = (shading: Shading) =>
  new ShaderMaterial({
    ...shading,
    side: DoubleSide,
    transparent: true,
    premultipliedAlpha: true,
    depthTest: false,
    depthWrite: false,
  });

/** Vertex shaders place everything, so three cannot tell what is in view. */
export function unculledMesh(geometry: BufferGeometry, material: ShaderMaterial): ShadedMesh {
  const mesh = new Mesh(geometry, material);
  mesh.frustumCulled = false;
  return mesh;
}

/** One triangle that runs a fragment shader for every pixel. */
export function screenMesh(fragmentShader: string, uniforms: Shading['uniforms']): ShadedMesh {
  const corners = new BufferAttribute(Float32Array.of(-1, -1, 0, 3, -1, 0, -1, 3, 0), 3);
  return unculledMesh(
    new BufferGeometry().setAttribute('position', corners),
    blendedMaterial({ vertexShader: SCREEN_VERTEX, fragmentShader, uniforms }),
  );
}

export function discard(mesh: ShadedMesh): void {
  mesh.removeFromParent();
  mesh.geometry.dispose();
  mesh.material.dispose();
}
