import minBy from 'lodash/minBy';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import sum from 'lodash/sum';

const STEP_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const INTERVAL_COUNT = 2;

export interface ValueAxis {
  min: number;
  max: number;
  ticks: number[];
}

/** Returns an axis with round ticks that covers zero and all `values`. */
export function calculateValueAxis(values: number[]): ValueAxis {
  const lowest = Math.min(0, ...values);
  const highest = Math.max(lowest < 0 ? 0 : INTERVAL_COUNT, ...values);
  const minimumStep = (highest - lowest) / INTERVAL_COUNT;
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minimumStep) ?? 10);
  const [firstIndex, lastIndex] = [Math.floor(lowest / step), Math.ceil(highest / step)];
  return {
    min: firstIndex * step,
    max: lastIndex * step,
    ticks: range(firstIndex, lastIndex + 1).map((index) => index * step),
  };
}

/** Returns whole percentages that sum to 100 (largest remainder). Negative values count as 0. */
export function calculateSharePercents(values: number[]): number[] {
  const positiveValues = values.map((value) => Math.max(value, 0));
  const total = sum(positiveValues);
  if (total === 0) {
    return positiveValues;
  }
  const shares = positiveValues.map((value) => ({ percent: (value * 100) / total }));
  const missingPoints = 100 - sum(shares.map(({ percent }) => Math.floor(percent)));
  const roundedUp = sortBy(shares, ({ percent }) => -(percent % 1)).slice(0, missingPoints);
  return shares.map((share) => Math.floor(share.percent) + (roundedUp.includes(share) ? 1 : 0));
}

/** Returns 0 for the minimum of `axis` and 1 for its maximum. */
export function getAxisFraction({ min, max }: ValueAxis, value: number): number {
  return (value - min) / (max - min);
}

/** Returns the index of the point whose center is nearest to `position`. */
export function findNearestIndex(
  pointCount: number,
  getCenter: (index: number) => number,
  position: number,
): number {
  return minBy(range(pointCount), (index) => Math.abs(getCenter(index) - position)) ?? 0;
}
