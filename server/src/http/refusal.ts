import type { Problem } from '@food/core';

/** A request that is turned down, with a message fit to show. */
export class Refusal extends Error {
  readonly status: number;
  readonly problem: Problem;

  constructor(status: number, problem: Problem) {
    super(problem.message);
    this.status = status;
    this.problem = problem;
  }
}

export function notSignedIn(): Refusal {
  return new Refusal(401, { code: 'not_signed_in', message: 'Sign in to continue.' });
}

export function forbidden(message: string): Refusal {
  return new Refusal(403, { code: 'forbidden', message });
}

/** Also for what is hidden from the viewer, so that the two cannot be told apart. */
export function notFound(thing: string): Refusal {
  return new Refusal(404, { code: 'not_found', message: `This ${thing} is not available.` });
}

export function found<Row>(row: Row | null | undefined, thing: string): Row {
  if (row === null || row === undefined) throw notFound(thing);
  return row;
}

export function conflict(code: string, message: string, more?: Partial<Problem>): Refusal {
  return new Refusal(409, { code, message, ...more });
}

export function invalid(fields: Record<string, string>): Refusal {
  const message = Object.values(fields)[0] ?? 'Check the form.';
  return new Refusal(422, { code: 'invalid', message, fields });
}
