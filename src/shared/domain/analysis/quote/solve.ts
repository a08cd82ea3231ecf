import type { Decimal } from '../../money';

/** A ten-thousandth of a cent. */
const CLOSE_ENOUGH = 1e-6;
const MAX_STEPS = 40;

/**
 * The input at which an unrounded amount reaches the target, by the secant method from two guesses.
 * The amount must only rise or only fall. A straight line takes one step, a loan's rate about six.
 */
export function solve(
  target: number,
  amountAt: (input: number) => Decimal,
  [first, second]: [number, number],
): number {
  const attempt = (input: number) => ({ input, miss: amountAt(input).minus(target).toNumber() });
  let previous = attempt(second);
  let latest = attempt(first);
  for (let step = 0; step < MAX_STEPS; step++) {
    if (Math.abs(latest.miss) < CLOSE_ENOUGH || latest.miss === previous.miss) break;
    const slope = (latest.miss - previous.miss) / (latest.input - previous.input);
    [previous, latest] = [latest, attempt(latest.input - latest.miss / slope)];
  }
  return latest.input;
}
