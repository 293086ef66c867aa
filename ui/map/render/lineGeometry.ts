import { BufferAttribute, BufferGeometry, type Object3D, type Vector4 } from 'three';

export interface Stroke {
  /** An index into the material's colours and widths. */
  style: number;
  /** x, y, x, y… */
  points: number[];
}

/** Drops repeated points, and adds more where a straight line would cut through hills. */
function resampled(points: number[], maxStep: number): number[] {
  const result = points.slice(0, 2);
  for (let i = 2; i < points.length; i += 2) {
    const x = points[i - 2]!;
    const y = points[i - 1]!;
    const dx = points[i]! - x;
    const dy = points[i + 1]! - y;
    const steps = Math.ceil(Math.hypot(dx, dy) / maxStep);
    for (let step = 1; step <= steps; step++) {
      result.push(x + (dx * step) / steps, y + (dy * step) / steps);
    }
  }
  return result.length > 2 ? result : [];
}

/** Two vertices for each point, which shaders/line.ts moves apart. */
export function lineGeometry(strokes: Stroke[], maxStep: number): BufferGeometry {
  const paths = strokes.map(({ points }) => resampled(points, maxStep));
  const vertices = paths.reduce((count, path) => count + path.length, 0);
  const positions = new Float32Array(3 * vertices);
  const courses = new Float32Array(4 * vertices);
  const triangles: number[] = [];
  let vertex = 0;

  paths.forEach((path, index) => {
    let length = 0;
    for (let i = 0; i < path.length; i += 2) {
      const before = Math.max(i - 2, 0);
      const after = Math.min(i, path.length - 4);
      const inX = path[before + 2]! - path[before]!;
      const inY = path[before + 3]! - path[before + 1]!;
      const outX = path[after + 2]! - path[after]!;
      const outY = path[after + 3]! - path[after + 1]!;
      const inLength = Math.hypot(inX, inY);
      // Slightly unequal weights leave a direction even where a line doubles back.
      const outLength = 1.01 * Math.hypot(outX, outY);
      if (i) {
        length += inLength;
        triangles.push(vertex - 2, vertex - 1, vertex, vertex - 1, vertex + 1, vertex);
      }
      for (let side = -1; side <= 1; side += 2, vertex++) {
        positions[3 * vertex] = path[i]!;
        positions[3 * vertex + 1] = path[i + 1]!;
        positions[3 * vertex + 2] = strokes[index]!.style;
        courses[4 * vertex] = inX / inLength + outX / outLength;
        courses[4 * vertex + 1] = inY / inLength + outY / outLength;
        courses[4 * vertex + 2] = side;
        courses[4 * vertex + 3] = length;
      }
    }
  });

  return new BufferGeometry()
    .setAttribute('position', new BufferAttribute(positions, 3))
    .setAttribute('course', new BufferAttribute(courses, 4))
    .setIndex(triangles);
}

/** Lays an object's unit square over a rectangle of the scene. */
export function placeOver(object: Object3D, rect: Vector4): void {
  object.position.set(rect.x, rect.y, 0);
  object.scale.set(rect.z, rect.w, 1);
}
