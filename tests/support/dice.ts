import { seeded } from "./matches";

/** Choices that come out the same for the same seed. */
export class Dice {
  private readonly roll: () => number;

  constructor(seed: number) {
    // Small seeds would all begin with small numbers.
    this.roll = seeded((seed * 1_103_515_245) % 2_147_483_647);
  }

  chance(share: number) {
    return this.roll() < share;
  }

  within(low: number, high: number) {
    return low + (high - low) * this.roll();
  }

  any<T>(items: readonly T[]) {
    return items[Math.floor(this.within(0, items.length))]!;
  }

  weighted<T>(items: readonly T[], weightOf: (item: T) => number) {
    let left = this.roll() * items.reduce((sum, item) => sum + weightOf(item), 0);
    return items.find((item) => (left -= weightOf(item)) < 0) ?? items.at(-1)!;
  }
}
