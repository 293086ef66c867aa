import { floats } from './maths';

/** Weighted least squares with an independent normal prior on each coefficient. */
export class Ridge {
  private readonly size: number;
  /** The upper triangle of the normal equations, with their right side as a last column. */
  private readonly system: Float64Array;

  constructor(priors: readonly (readonly [mean: number, deviation: number])[]) {
    const size = (this.size = priors.length);
    this.system = floats(size * (size + 1));
    priors.forEach((prior, i) => {
      const precision = 1 / (prior[1] * prior[1]);
      this.system[i * (size + 1) + i] = precision;
      this.system[i * (size + 1) + size] = prior[0] * precision;
    });
  }

  /** `weight` is one over the variance of this case's target. */
  add(features: Float64Array, target: number, weight: number): void {
    const { size, system } = this;
    for (let i = 0; i < size; i++) {
      const scaled = features[i]! * weight;
      if (scaled === 0) continue;
      const row = i * (size + 1);
      for (let j = i; j < size; j++) system[row + j]! += scaled * features[j]!;
      system[row + size]! += scaled * target;
    }
  }

  /** Call once. The priors make the system positive definite, so it needs no pivoting. */
  solve(): number[] {
    const { size, system } = this;
    const width = size + 1;
    for (let pivot = 0; pivot < size; pivot++) {
      for (let i = pivot + 1; i < size; i++) {
        const factor = system[pivot * width + i]! / system[pivot * width + pivot]!;
        for (let j = i; j < width; j++)
          system[i * width + j]! -= factor * system[pivot * width + j]!;
      }
    }
    const solution = new Array<number>(size).fill(0);
    for (let i = size - 1; i >= 0; i--) {
      let rest = system[i * width + size]!;
      for (let j = i + 1; j < size; j++) rest -= system[i * width + j]! * solution[j]!;
      solution[i] = rest / system[i * width + i]!;
    }
    return solution;
  }
}

export function dot(features: Float64Array, coefficients: readonly number[]): number {
  let total = 0;
  for (let i = 0; i < coefficients.length; i++) total += features[i]! * coefficients[i]!;
  return total;
}
