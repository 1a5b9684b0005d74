import * as z from 'zod';
import { cancelDeletion, email, me, newcomer, newPassword, password, signedIn } from './auth';
import { route } from './route';
import { done } from './shapes';

export const DELETION_WORD = 'DELETE';
export const DELETION_WAIT_DAYS = 29;

export const APP_SCHEME = 'fooddiscovery';
/** The app's screen that a social sign-in comes back to, under its scheme or the web address. */
export const SOCIAL_RETURN_PATH = 'signed-in';
/** What that address carries as `error` when it has no `code`. */
export type SocialFailure = 'declined' | 'expired' | 'failed';

export const RESET_CODE_MINUTES = 15;

/** `GET` answers with a zip, so it is not among the JSON routes. */
export const DATA_ARCHIVE_PATH = '/me/export/archive';

const mailedCode = z
  .string('Enter the code.')
  .overwrite((value) => value.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z\d]{8}$/, 'Enter the 8 letters and digits from the email.');

const secret = z.string().regex(/^[\w-]{32,128}$/, 'Start signing in again.');

export const serviceInfo = z.object({
  providers: z.array(z.object({ id: z.string(), name: z.string() })),
  sendsMail: z.boolean(),
  termsUrl: z.string().nullable(),
  privacyUrl: z.string().nullable(),
  contactEmail: z.string().nullable(),
});
export type ServiceInfo = z.output<typeof serviceInfo>;

export const accountRoutes = {
  getService: route({
    method: 'GET',
    path: '/service',
    summary: "The ways to sign in, and the operator's terms, privacy page and contact",
    access: 'public',
    response: serviceInfo,
  }),
  changePassword: route({
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password, and end all other sign-ins',
    body: z.object({ currentPassword: password, newPassword }),
    response: done,
  }),
  requestPasswordReset: route({
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Mail a reset code. The answer is the same whether or not the email has an account',
    access: 'public',
    body: z.object({ email }),
    response: done,
  }),
  resetPassword: route({
    method: 'POST',
    path: '/auth/password-reset/confirm',
    summary: 'Set a new password with a mailed code, and end all sign-ins',
    access: 'public',
    body: z.object({ email, code: mailedCode, newPassword }),
    response: done,
  }),
  requestEmailCode: route({
    method: 'POST',
    path: '/auth/email',
    summary: "Mail a code to the account's address, or with the password to a new one",
    body: z.object({ email, password: password.optional() }),
    response: done,
  }),
  confirmEmail: route({
    method: 'POST',
    path: '/auth/email/confirm',
    summary: "Make the address that got this code the account's confirmed one",
    body: z.object({ code: mailedCode }),
    response: me,
  }),
  startSocialSignIn: route({
    method: 'POST',
    path: '/auth/social/start',
    summary: "The provider's page to open. It leads back to the app with a one-time `code`",
    access: 'public',
    body: z.object({
      provider: z.string().max(40),
      client: z.enum(['phone', 'web']),
      challenge: z
        .string()
        .regex(/^[\da-f]{64}$/, 'Start signing in again.')
        .describe('The SHA-256, in hex, of a `verifier` that the app keeps'),
    }),
    response: z.object({ url: z.string() }),
  }),
  finishSocialSignIn: route({
    method: 'POST',
    path: '/auth/social/finish',
    summary:
      'Trade the code for a token. A first sign-in gets 409 `handle_needed` without a handle, which is also the name unless one is given',
    access: 'public',
    body: newcomer
      .partial({ handle: true, displayName: true })
      .extend({ code: secret, verifier: secret, cancelDeletion }),
    response: signedIn,
  }),
  exportMyData: route({
    method: 'GET',
    path: '/me/export',
    summary: 'Everything stored about the signed-in account',
    response: z.record(z.string(), z.unknown()),
  }),
  requestDeletion: route({
    method: 'POST',
    path: '/me/deletion',
    summary: 'End all sign-ins, hide the account at once, and purge it after 29 days',
    body: z.object({ confirm: z.literal(DELETION_WORD, `Type ${DELETION_WORD} to confirm.`) }),
    response: done,
  }),
};
