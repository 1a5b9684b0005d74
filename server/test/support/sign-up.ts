import { api, fromValues } from '@food/core';

export const PASSWORD = 'correct horse battery';

let count = 0;

/**
 * A new diner with the client that `clientFor` makes from their token. `taste` is six values, or
 * `null` for one who has not set it.
 */
export async function signUp(
  clientFor,
  { taste = [3, 3, 3, 3, 3, 3], cuisines = ['thai'], dietary = [], ...given } = {},
) {
  count += 1;
  const handle = given.handle ?? `diner_${count}`;
  const body = {
    handle,
    email: `${handle}@example.com`,
    password: PASSWORD,
    displayName: `Diner ${count}`,
    timeZone: 'UTC',
    ...given,
  };
  const { token, user } = await clientFor(null).call(api.signUp, { body });
  const client = clientFor(token);
  if (taste) {
    await client.call(api.saveTaste, { body: { ...fromValues(taste), cuisines, dietary } });
  }
  return { ...client, ...body, id: user.id, handle: user.handle, email: user.email };
}
