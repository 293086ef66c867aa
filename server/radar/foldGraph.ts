import FlatQueue from 'flatqueue';

interface Border {
  a: number;
  b: number;
  /** How many pairs of gates face each other across it; 0 once it is merged away. */
  weight: number;
  /** The weighted sum of a's velocity less b's, in whole folds. */
  step: number;
}

// A step of half a fold could go either way, as it does across a tornado: those wait till last.
function surenessOf({ weight, step }: Border): number {
  const clearness = 1.01 - 2 * Math.abs(step / weight - Math.round(step / weight));
  return weight * clearness * clearness;
}

// A whole storm must not hang on a few noisy gates.
const neededSureness = (gates: number) => Math.min(6, Math.sqrt(gates) / 8);

/** Patches of velocity and their borders, which say by how many folds neighbours differ. */
export class FoldGraph {
  private readonly borders: (Map<number, Border> | undefined)[];
  private readonly queue = new FlatQueue<Border>();
  private readonly joins: [patch: number, into: number, folds: number][] = [];
  private latest: Border | undefined;

  /** `sizes` holds each patch's count of gates. */
  constructor(private readonly sizes: Int32Array) {
    this.borders = Array.from({ length: sizes.length });
  }

  addBorder(a: number, b: number, weight: number, step: number): Border {
    let border = this.latest;
    if (!border || border.a !== a || border.b !== b) border = this.borders[a]?.get(b);
    if (!border) {
      border = { a, b, weight: 0, step: 0 };
      (this.borders[a] ??= new Map()).set(b, border);
      (this.borders[b] ??= new Map()).set(a, border);
    }
    border.weight += weight;
    border.step += border.a === a ? step : -step;
    return (this.latest = border);
  }

  private enqueue(border: Border): void {
    this.queue.push(border, -surenessOf(border));
  }

  private joinAcross(border: Border): void {
    const { a, b } = border;
    if (surenessOf(border) < neededSureness(Math.min(this.sizes[a]!, this.sizes[b]!))) return;
    const into = this.borders[a]!.size >= this.borders[b]!.size ? a : b;
    const patch = a + b - into;
    const folds = Math.round(border.step / border.weight) * (into === a ? 1 : -1);
    this.joins.push([patch, into, folds]);
    this.sizes[into]! += this.sizes[patch]!;
    this.borders[patch]!.forEach((old, other) => {
      this.borders[other]!.delete(patch);
      if (other !== into) {
        const step = (old.a === patch ? old.step : -old.step) + folds * old.weight;
        this.enqueue(this.addBorder(into, other, old.weight, step));
      }
      old.weight = 0;
    });
    this.borders[patch] = undefined;
  }

  /**
   * Joins patches across the surest border first. Gives each patch its group, and its folds
   * relative to the group.
   */
  merge(): { groups: Int32Array; folds: Int32Array } {
    // Most patches are specks inside another, whose turn makes no difference.
    for (const borders of this.borders) {
      if (borders?.size === 1) this.joinAcross(borders.values().next().value!);
    }
    this.borders.forEach((borders, patch) =>
      borders?.forEach((border) => border.a === patch && this.enqueue(border)),
    );
    while (this.queue.length) {
      const queuedAs = -this.queue.peekValue()!;
      const border = this.queue.pop()!;
      if (border.weight && surenessOf(border) === queuedAs) this.joinAcross(border);
    }

    const groups = new Int32Array(this.sizes.length).map((_, patch) => patch);
    const folds = new Int32Array(this.sizes.length);
    for (const [patch, into, shift] of this.joins.reverse()) {
      groups[patch] = groups[into]!;
      folds[patch] = folds[into]! + shift;
    }
    return { groups, folds };
  }
}
