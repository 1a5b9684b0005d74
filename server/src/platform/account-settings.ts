import { createPrivateKey, type KeyObject } from 'node:crypto';
import { z } from 'zod';

/** Apple has no fixed client secret: each one is signed with this key. */
export interface AppleKey {
  teamId: string;
  keyId: string;
  privateKey: KeyObject;
}

export interface Provider {
  id: string;
  name: string;
  issuer: URL;
  clientId: string;
  credential: string | AppleKey;
  /** This server as browsers reach it. */
  publicUrl: string;
}

export interface AccountSettings {
  termsUrl: string | null;
  privacyUrl: string | null;
  contactEmail: string | null;
  mail: { smtpUrl: string; from: string } | null;
  providers: Provider[];
}

type Variables = NodeJS.ProcessEnv;

const text = z.string();
const webUrl = z.url({ protocol: /^https?$/, error: 'an http or https address' });
const smtpUrl = z.url({ protocol: /^smtps?$/, error: 'an smtp or smtps address' });
const secureUrl = webUrl.regex(
  /^https:|^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?(\/|$)/,
  'an https address, unless it is on this machine',
);

function optional(variables: Variables, name: string, shape: z.ZodType<string>): string | null {
  const value = variables[name]?.trim();
  if (!value) return null;
  const { error } = shape.safeParse(value);
  if (error) throw new Error(`${name} must be ${error.issues[0]?.message}.`);
  return value;
}

function required(variables: Variables, name: string, shape: z.ZodType<string> = text): string {
  const value = optional(variables, name, shape);
  if (value === null) throw new Error(`${name} is not set.`);
  return value;
}

/** The text of Apple's `.p8` file. A file of settings holds it on one line, with `\n` for a break. */
function readAppleKey(pem: string): KeyObject {
  try {
    const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // The message below says more to an operator than OpenSSL's does.
  }
  throw new Error('OIDC_APPLE_PRIVATE_KEY must be the text of the .p8 file from Apple.');
}

/** A code must not cross a network in the clear, unless the operator's address says otherwise. */
function requiringTls(address: string): string {
  const url = new URL(address);
  const onThisMachine = ['localhost', '127.0.0.1', '[::1]'].includes(url.hostname);
  if (!onThisMachine && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

function readProvider(variables: Variables, id: string): Provider {
  const prefix = `OIDC_${id.toUpperCase()}_`;
  const setting = (name: string): string => required(variables, prefix + name);
  return {
    id,
    name: optional(variables, `${prefix}NAME`, text) ?? id.replace(/^./, (c) => c.toUpperCase()),
    issuer: new URL(required(variables, `${prefix}ISSUER`, secureUrl)),
    clientId: setting('CLIENT_ID'),
    credential:
      id === 'apple'
        ? {
            teamId: setting('TEAM_ID'),
            keyId: setting('KEY_ID'),
            privateKey: readAppleKey(setting('PRIVATE_KEY')),
          }
        : setting('CLIENT_SECRET'),
    publicUrl: new URL(required(variables, 'PUBLIC_URL', webUrl)).origin,
  };
}

export function readAccountSettings(variables: Variables): AccountSettings {
  const smtp = optional(variables, 'SMTP_URL', smtpUrl);
  const providerIds = variables.OIDC_PROVIDERS?.toLowerCase().match(/\w+/g) ?? [];
  return {
    termsUrl: optional(variables, 'TERMS_URL', webUrl),
    privacyUrl: optional(variables, 'PRIVACY_URL', webUrl),
    contactEmail: optional(variables, 'CONTACT_EMAIL', z.email('an email address')),
    mail: smtp ? { smtpUrl: requiringTls(smtp), from: required(variables, 'MAIL_FROM') } : null,
    providers: [...new Set(providerIds)].map((id) => readProvider(variables, id)),
  };
}
