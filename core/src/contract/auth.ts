import * as z from 'zod';
import { usableTimeZone } from '../timeZones';
import { ROLES } from '../kinds';
import { TEXT_LIMITS } from '../limits';
import { dietary, handle, line, tasteProfile } from './fields';
import { route } from './route';
import { done, person } from './shapes';

const EMAIL_RULE = 'Enter an email address, such as name@example.com.';
export const email = z
  .string(EMAIL_RULE)
  .overwrite((value) => value.normalize('NFKC').trim().toLowerCase())
  .max(254, EMAIL_RULE)
  .regex(/^[^\s@,;<>"\p{C}]+@[^\s@,;<>".\p{C}]+(\.[^\s@,;<>".\p{C}]+)+$/u, EMAIL_RULE);

/** Keyboards compose accents in different ways, so a password is normalised, but never trimmed. */
export const password = z
  .string('Enter a password.')
  .normalize('NFKC')
  .min(1, 'Enter a password.')
  .max(TEXT_LIMITS.password.max, `Use at most ${TEXT_LIMITS.password.max} characters.`);

export const newPassword = password.min(
  TEXT_LIMITS.password.min,
  `Use at least ${TEXT_LIMITS.password.min} characters.`,
);

/** What every new account states, however it signs in. */
export const newcomer = z.object({
  handle,
  displayName: line(TEXT_LIMITS.displayName),
  timeZone: z
    .string()
    .overwrite(usableTimeZone)
    .default('UTC')
    .describe('A name such as Europe/Lisbon, or an offset. Anything else counts as UTC'),
});

export const me = person.extend({
  email: z.string().nullable(),
  emailConfirmed: z.boolean().default(false),
  bio: z.string(),
  role: z.enum(ROLES),
  points: z.number(),
  pointsToday: z.number().describe("Counted against today's cap"),
  timeZone: z.string(),
  hasPassword: z.boolean(),
  homeCity: z.object({ id: z.string(), name: z.string() }).nullable(),
  taste: tasteProfile.nullable(),
});
export type Me = z.output<typeof me>;

export const signedIn = z.object({ token: z.string(), user: me });
export type SignedIn = z.output<typeof signedIn>;

/** Without it, signing in to an account that awaits deletion answers 409 `deletion_pending`. */
export const cancelDeletion = z.boolean().default(false);

export const authRoutes = {
  signUp: route({
    method: 'POST',
    path: '/auth/sign-up',
    summary: "Create an account, which accepts the operator's terms",
    access: 'public',
    body: newcomer.extend({ email, password: newPassword }),
    response: signedIn,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in by email',
    access: 'public',
    body: z.object({ email, password, cancelDeletion }),
    response: signedIn,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this sign-in',
    response: done,
  }),
  getMe: route({ method: 'GET', path: '/me', summary: 'The signed-in account', response: me }),
  saveTaste: route({
    method: 'PUT',
    path: '/me/taste',
    summary: 'Save the taste profile',
    body: tasteProfile.extend({
      knownDietary: dietary
        .optional()
        .describe('The needs that the form opened with. Any added elsewhere since then are kept'),
    }),
    response: me,
  }),
};
