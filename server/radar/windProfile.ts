/** The mean radial velocity of some gates that share a sector and a height. */
export interface WindSample {
  level: number;
  azimuthRad: number;
  velocityMs: number;
  weight: number;
}

// The variance of storm winds about the mean wind, (8 m/s)², over that of the mean wind, (25 m/s)².
const PRIOR_WEIGHT = 0.1;

/** The sums of a least-squares fit of v = east * sin(azimuth) + north * cos(azimuth). */
const NO_SAMPLES = { ss: PRIOR_WEIGHT, cc: PRIOR_WEIGHT, sc: 0, vs: 0, vc: 0, vv: 0 };
type Sums = typeof NO_SAMPLES;

const misfitOf = ({ ss, cc, sc, vs, vc, vv }: Sums) =>
  vv - (cc * vs ** 2 - 2 * sc * vs * vc + ss * vc ** 2) / (ss * cc - sc ** 2);

/** One uniform wind at each level, fitted to the samples so far and calm where there are none. */
export class WindProfile {
  private readonly levels = new Map<number, Sums>();

  private sumsWith(samples: readonly WindSample[], shiftMs: number): Map<number, Sums> {
    const changed = new Map<number, Sums>();
    for (const { level, azimuthRad, velocityMs, weight } of samples) {
      const sums = changed.get(level) ?? { ...(this.levels.get(level) ?? NO_SAMPLES) };
      const [sin, cos, ms] = [Math.sin(azimuthRad), Math.cos(azimuthRad), velocityMs + shiftMs];
      sums.ss += weight * sin * sin;
      sums.cc += weight * cos * cos;
      sums.sc += weight * sin * cos;
      sums.vs += weight * ms * sin;
      sums.vc += weight * ms * cos;
      sums.vv += weight * ms * ms;
      changed.set(level, sums);
    }
    return changed;
  }

  /** Takes the samples in with the one of these shifts that fits best, and gives that shift. */
  absorb(samples: readonly WindSample[], shiftsMs: readonly number[]): number {
    let best = { shiftMs: 0, misfit: Infinity, changed: new Map<number, Sums>() };
    for (const shiftMs of shiftsMs) {
      const changed = this.sumsWith(samples, shiftMs);
      let misfit = 0;
      changed.forEach((sums) => (misfit += misfitOf(sums)));
      if (misfit < best.misfit) best = { shiftMs, misfit, changed };
    }
    best.changed.forEach((sums, level) => this.levels.set(level, sums));
    return best.shiftMs;
  }
}
