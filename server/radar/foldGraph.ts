import FlatQueue from 'flatqueue';

interface Border {
  a: number;
  b: number;
  /** How many pairs of gates face each other across it; 0 once it is merged away. */
  weight: number;
  /** The weighted sum of a's velocity less b's, in whole folds. */
  step: number;
}

/** Patches of velocity and their borders, which say by how many folds neighbours differ. */
export class FoldGraph {
  private readonly borders: (Map<number, Border> | undefined)[];
  private latest: Border | undefined;

  constructor(private readonly patches: number) {
    this.borders = Array.from({ length: patches });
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

  /**
   * Joins patches across the surest border first. Gives each patch its group, and its folds
   * relative to the group.
   */
  merge(): { groups: Int32Array; folds: Int32Array } {
    // A step of half a fold could go either way, as it does across a tornado: those wait till last.
    const surenessOf = ({ weight, step }: Border) =>
      weight * (1.01 - 2 * Math.abs(step / weight - Math.round(step / weight))) ** 2;
    const queue = new FlatQueue<Border>();
    this.borders.forEach((borders, patch) =>
      borders?.forEach((border) => border.a === patch && queue.push(border, -surenessOf(border))),
    );

    const joins: [patch: number, into: number, folds: number][] = [];
    while (queue.length) {
      const queuedAs = -queue.peekValue()!;
      const border = queue.pop()!;
      if (!border.weight || surenessOf(border) !== queuedAs) continue;
      const isALarger = this.borders[border.a]!.size >= this.borders[border.b]!.size;
      const [into, patch] = isALarger ? [border.a, border.b] : [border.b, border.a];
      const folds = Math.round(border.step / border.weight) * (isALarger ? 1 : -1);
      joins.push([patch, into, folds]);
      for (const [other, old] of this.borders[patch]!) {
        this.borders[other]!.delete(patch);
        if (other !== into) {
          const step = (old.a === patch ? old.step : -old.step) + folds * old.weight;
          const joined = this.addBorder(into, other, old.weight, step);
          queue.push(joined, -surenessOf(joined));
        }
        old.weight = 0;
      }
      this.borders[patch] = undefined;
    }

    const groups = new Int32Array(this.patches).map((_, patch) => patch);
    const folds = new Int32Array(this.patches);
    for (const [patch, into, shift] of joins.reverse()) {
      groups[patch] = groups[into]!;
      folds[patch] = folds[into]! + shift;
    }
    return { groups, folds };
  }
}
