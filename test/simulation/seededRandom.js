import sumBy from 'lodash/sumBy';
import { createRandom } from '../../dev/random';
import { deriveId } from '../../domain/ids';

/** The source of every choice and id in one run, so that a seed always gives the same run. */
export class SeededRandom {
  idCount = 0;

  constructor(seed) {
    this.seed = seed;
    this.getFraction = createRandom(seed);
  }

  createId = () => deriveId(`seed-${this.seed}`, String(this.idCount++));

  /** Returns an integer from 0 up to, but not including, `limit`. */
  getInteger(limit) {
    return Math.floor(this.getFraction() * limit);
  }

  getBoolean(probability) {
    return this.getFraction() < probability;
  }

  pickItem(items) {
    return items[this.getInteger(items.length)];
  }

  /** `choices` are pairs of a weight and a value. */
  pickWeighted(choices) {
    let remainder = this.getInteger(sumBy(choices, ([weight]) => weight));
    return choices.find(([weight]) => (remainder -= weight) < 0)[1];
  }
}
