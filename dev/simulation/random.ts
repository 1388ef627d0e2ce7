/** A seeded pseudo-random generator (a 32-bit linear congruential one), for repeatable runs. */
export class Random {
  private state: number;

  constructor(seed: number) {
    this.state = Math.imul(seed, 0x9e3779b1) >>> 0;
  }

  /** Uniform in (0, 1). */
  nextUniform(): number {
    this.state = (Math.imul(this.state, 1_664_525) + 1_013_904_223) >>> 0;
    return (this.state + 0.5) / 2 ** 32;
  }

  nextInRange(min: number, max: number): number {
    return min + this.nextUniform() * (max - min);
  }

  /** Standard normal, by the Box-Muller transform. */
  nextGaussian(): number {
    const magnitude = Math.sqrt(-2 * Math.log(this.nextUniform()));
    return magnitude * Math.cos(2 * Math.PI * this.nextUniform());
  }

  /** Advances a zero-mean Gauss-Markov process by one second. */
  nextCorrelated(previous: number, standardDeviation: number, timeConstantS: number): number {
    const decay = Math.exp(-1 / timeConstantS);
    return previous * decay + standardDeviation * Math.sqrt(1 - decay ** 2) * this.nextGaussian();
  }
}
