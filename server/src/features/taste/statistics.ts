export function mean(numbers: readonly number[]): number {
  return numbers.reduce((sum, each) => sum + each, 0) / numbers.length;
}

function centred(numbers: readonly number[]): number[] {
  const middle = mean(numbers);
  return numbers.map((each) => each - middle);
}

function dot(one: readonly number[], other: readonly number[]): number {
  return one.reduce((sum, each, at) => sum + each * (other[at] ?? 0), 0);
}

/** Below this a sum of squares is rounding dust. */
const DUST = 1e-9;

/** What a straight line on `known` leaves unexplained. */
function residuals(numbers: readonly number[], known: readonly number[]): number[] {
  const [ys, xs] = [centred(numbers), centred(known)];
  const slope = dot(xs, xs) < DUST ? 0 : dot(xs, ys) / dot(xs, xs);
  return ys.map((each, at) => each - slope * (xs[at] ?? 0));
}

/** Student's t for `effect` rising with `cause`, apart from what `known` explains. 0 if either is flat. */
export function risesWith(
  effect: readonly number[],
  cause: readonly number[],
  known: readonly number[] = cause.map(() => 0),
): number {
  const [ys, xs] = [residuals(effect, known), residuals(cause, known)];
  if (dot(xs, xs) < DUST || dot(ys, ys) < DUST) return 0;
  const correlation = dot(xs, ys) / Math.sqrt(dot(xs, xs) * dot(ys, ys));
  return correlation * Math.sqrt((effect.length - 3) / Math.max(1 - correlation ** 2, DUST));
}
