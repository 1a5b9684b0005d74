import { isIPv4 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { readAccountSettings, type AccountSettings } from './account-settings';
import type { S3Settings } from './storage/store';

/** `phone` is `local`, opened to the local network by `npm run phone`. */
export type Mode = 'local' | 'phone' | 'production';

export interface Settings {
  mode: Mode;
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | null;
  /** The embedded database without a folder, for tests and the stand-in. */
  inMemory: { dump?: Blob } | null;
  rateLimits: boolean;
  tls: { certFile: string; keyFile: string } | null;
  /** The addresses whose `X-Forwarded-*` headers are believed. */
  proxies: string[];
  s3: S3Settings | null;
  account: AccountSettings;
  /** Where shared links lead. Without it, to the address that the request came to. */
  publicUrl: string | null;
  /** The phone builds that may open this server's links. */
  phoneApp: { id: string; iosTeamId: string | null; androidCertificates: string[] };
}

const PORT_RULE = 'a number from 0 to 65535';
const PROXY_RULE = 'the addresses or ranges of your proxies, such as 127.0.0.1 or 10.0.0.0/8';
const FINGERPRINT_RULE = 'SHA-256 fingerprints, each 32 pairs such as 14:6D:E9';
const FINGERPRINT = /^([\dA-F]{2}:){31}[\dA-F]{2}$/;

export const toggle = z.stringbool({ error: 'on or off' }).default(true);
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

const environment = {
  MODE: z.enum(['phone', 'production'], 'production, or unset').optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce
    .number(PORT_RULE)
    .int(PORT_RULE)
    .min(0, PORT_RULE)
    .max(65_535, PORT_RULE)
    .default(4000),
  DATA_DIR: z.string().default('.data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'an address such as postgres://user:password@host/database')
    .optional(),
  RATE_LIMITS: toggle,
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(/[\s,]+/))
    .refine((list) => list.every((entry) => proxy.safeParse(entry).success), PROXY_RULE)
    .default([]),
  S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'an http or https address' }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'an http or https address' }).optional(),
  APP_ID: z
    .string()
    .regex(/^[\w-]+(\.[\w-]+)+$/, 'an identifier such as com.example.food')
    .default('app.fooddiscovery'),
  IOS_TEAM_ID: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z\d]{10}$/, 'the ten letters and digits of an Apple team')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/[\s,]+/))
    .refine((list) => list.every((entry) => FINGERPRINT.test(entry)), FINGERPRINT_RULE)
    .default([]),
};
type Values = z.output<z.ZodObject<typeof environment>>;

/** An empty variable counts as unset. A wrong one is thrown, with its name. */
export function readVariables<Shape extends z.ZodRawShape>(
  shape: Shape,
  variables: NodeJS.ProcessEnv,
): z.output<z.ZodObject<Shape>> {
  const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim()]);
  const { success, data, error } = z
    .object(shape)
    .safeParse(Object.fromEntries(trimmed.filter(([, value]) => value)));
  if (success) return data;
  const lines = error.issues.map(({ path, message }) => `${String(path[0])} must be ${message}.`);
  throw new Error(lines.join('\n'));
}

/** Settings that work only together: all of them, or `null` when none is set. */
function together<Name extends keyof Values>(
  values: Values,
  names: Name[],
): Record<Name, string> | null {
  const missing = names.filter((name) => values[name] === undefined);
  const given = names.find((name) => !missing.includes(name));
  if (!given) return null;
  if (missing.length > 0) throw new Error(`${given} also needs ${missing.join(' and ')}.`);
  return values as Record<Name, string>;
}

function isLoopback(host: string): boolean {
  return host === 'localhost' || host === '::1' || (isIPv4(host) && host.startsWith('127.'));
}

/** A server is in production as soon as others can reach it, directly or through a proxy. */
function modeOf({ MODE, HOST, TRUST_PROXY }: Values): Mode {
  return MODE ?? (isLoopback(HOST) && TRUST_PROXY.length === 0 ? 'local' : 'production');
}

export function readSettings(variables: NodeJS.ProcessEnv): Settings {
  const values = readVariables(environment, variables);
  const mode = modeOf(values);
  const tls = together(values, ['TLS_CERT_FILE', 'TLS_KEY_FILE']);
  const s3 = together(values, [
    'S3_ENDPOINT',
    'S3_BUCKET',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
  return {
    mode,
    host: values.HOST,
    port: values.PORT,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL ?? null,
    inMemory: null,
    rateLimits: values.RATE_LIMITS,
    tls: tls && { certFile: tls.TLS_CERT_FILE, keyFile: tls.TLS_KEY_FILE },
    proxies: values.TRUST_PROXY,
    s3: s3 && {
      endpoint: s3.S3_ENDPOINT,
      region: values.S3_REGION,
      bucket: s3.S3_BUCKET,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
    },
    account: readAccountSettings(variables),
    publicUrl: values.PUBLIC_URL ? new URL(values.PUBLIC_URL).origin : null,
    phoneApp: {
      id: values.APP_ID,
      iosTeamId: values.IOS_TEAM_ID ?? null,
      androidCertificates: values.ANDROID_CERT_SHA256,
    },
  };
}

/** Throws, naming all that is missing, unless these settings are safe to serve with. */
export function checkFitToServe({ mode, databaseUrl, tls, proxies }: Settings): void {
  if (mode !== 'production') return;
  const missing = [
    !databaseUrl && '- PostgreSQL: set DATABASE_URL.',
    !tls &&
      proxies.length === 0 &&
      '- HTTPS: set TLS_CERT_FILE and TLS_KEY_FILE, or set TRUST_PROXY to the address of a proxy that provides it.',
  ].filter(Boolean);
  if (missing.length === 0) return;
  throw new Error(
    [
      'These settings let others reach the server, which means production mode. It still needs:',
      ...missing,
      'To try the app on a phone instead, use `npm run phone`.',
    ].join('\n'),
  );
}
