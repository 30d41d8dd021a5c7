import { createHash } from 'node:crypto';

export class SeededRandom {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** From 0 up to, but excluding, 1. */
  drawFraction() {
    this.drawCount += 1;
    const digest = createHash('sha256').update(`${this.seed}/${this.drawCount}`).digest();
    return digest.readUInt32BE() / 2 ** 32;
  }

  drawInteger(exclusiveMaximum: number) {
    return Math.floor(this.drawFraction() * exclusiveMaximum);
  }

  drawBoolean(trueProbability = 0.5) {
    return this.drawFraction() < trueProbability;
  }

  drawItem<Item>(items: readonly Item[]) {
    return items[this.drawInteger(items.length)];
  }
}
