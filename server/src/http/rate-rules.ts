/**
 * What a limit is counted by. `account` is the address for a stranger or a made-up token. `password`
 * is that of the email's account, so that a new one starts afresh on every server.
 */
export type Counted = 'address' | 'account' | 'email' | 'password';

export interface RateRule {
  /** Matched against the method and the route's pattern, such as `PUT /v1/venues/:id/rating`. */
  routes: RegExp;
  per: Counted[];
  max: number;
  minutes: number;
  /** A request that succeeds is given back. */
  failuresOnly?: true;
}

const SIGN_IN = /^POST \/v1\/auth\/sign-in$/;
const RESET = /^POST \/v1\/auth\/password-reset$/;
const FILES = String.raw`(GET|HEAD) \/v1\/(media|tiles|map)\/`;

/**
 * A café shares one address, so whoever is signed in is counted by their own account, and wrong
 * passwords by the account that they were tried on. Limits on a whole address are wide.
 * The narrowest rule comes first: what it refuses does not count against the wider ones.
 */
export const RATE_RULES: RateRule[] = [
  { routes: SIGN_IN, per: ['address', 'password'], max: 10, minutes: 15, failuresOnly: true },
  { routes: SIGN_IN, per: ['password'], max: 100, minutes: 60, failuresOnly: true },
  { routes: RESET, per: ['email'], max: 1, minutes: 1 },
  { routes: RESET, per: ['email'], max: 5, minutes: 60 },
  { routes: /^POST \/v1\/auth\/email$/, per: ['account'], max: 10, minutes: 60 },
  { routes: /^POST \/v1\/auth\/email\/confirm$/, per: ['account'], max: 20, minutes: 60 },
  {
    routes: /^POST \/v1\/auth\/password-reset\/confirm$/,
    per: ['address', 'email'],
    max: 10,
    minutes: 15,
    failuresOnly: true,
  },
  { routes: / \/v1\/auth\/password$/, per: ['account'], max: 10, minutes: 15, failuresOnly: true },
  { routes: /^POST \/v1\/auth\/sign-up$/, per: ['address'], max: 500, minutes: 60 },
  { routes: / \/v1\/auth\//, per: ['address'], max: 600, minutes: 1 },
  { routes: / \/v1\/me\/export(\/archive)?$/, per: ['account'], max: 10, minutes: 60 },
  { routes: /^POST \/v1\/me\/lists\/.*import/, per: ['account'], max: 30, minutes: 5 },
  { routes: /^(GET|HEAD) \/(g|p)\//, per: ['address'], max: 600, minutes: 1 },
  { routes: /^POST \/v1\/uploads\/?$/, per: ['account'], max: 300, minutes: 60 },
  {
    routes: /^(POST|PUT|PATCH|DELETE) \/v1\/(?!auth\/|uploads)/,
    per: ['account'],
    max: 300,
    minutes: 1,
  },
  { routes: new RegExp(`^${FILES}`), per: ['address'], max: 12_000, minutes: 1 },
  {
    routes: new RegExp(String.raw`^(?!${FILES})\w+ \/v1\/(?!auth\/)`),
    per: ['account'],
    max: 1200,
    minutes: 1,
  },
];
