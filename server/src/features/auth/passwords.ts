import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's defaults: 19 MiB and two passes. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long without a stored hash, so that timing does not show which emails have accounts. */
export async function passwordMatches(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, password);
  await hashPassword(password);
  return false;
}
