/** Seeded choices (mulberry32), so that a seed names one sequence of actions and faults. */
export class Random {
  constructor(private state: number) {}

  getFraction(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let value = Math.imul(this.state ^ (this.state >>> 15), 1 | this.state);
    value = (value + Math.imul(value ^ (value >>> 7), 61 | value)) ^ value;
    return ((value ^ (value >>> 14)) >>> 0) / 2 ** 32;
  }

  /** From 0 up to, but not including, `limit`. */
  getInteger(limit: number): number {
    return Math.floor(this.getFraction() * limit);
  }

  isHit(probability: number): boolean {
    return this.getFraction() < probability;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.getInteger(items.length)];
  }

  pickWeighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries(weights) as [Name, number][];
    return this.pickItem(entries.flatMap(([name, weight]) => Array<Name>(weight).fill(name)))!;
  }

  /** An independent sequence, whose use does not depend on how concurrent work interleaves. */
  fork(): Random {
    return new Random(this.getInteger(2 ** 32));
  }
}
