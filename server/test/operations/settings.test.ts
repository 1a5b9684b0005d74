import { describe, expect, test } from 'vitest';
import { checkFitToServe, readSettings } from '../../src/platform/settings';

const DATABASE_URL = 'postgres://app@127.0.0.1/food';

describe('settings', () => {
  test.each([
    [{}, 'local'],
    [{ HOST: 'localhost' }, 'local'],
    [{ HOST: '::1' }, 'local'],
    [{ HOST: '127.0.0.2' }, 'local'],
    [{ HOST: '', DATABASE_URL }, 'local'],
    [{ HOST: '0.0.0.0' }, 'production'],
    [{ HOST: '::' }, 'production'],
    [{ HOST: '127.example.com' }, 'production'],
    [{ TRUST_PROXY: '127.0.0.1' }, 'production'],
    [{ MODE: 'production' }, 'production'],
    [{ HOST: '0.0.0.0', MODE: 'phone' }, 'phone'],
  ])('%o is %s mode', (variables, mode) => {
    expect(readSettings(variables).mode).toBe(mode);
  });

  test('production names each thing that it lacks, and only those', () => {
    const check = (variables) => () =>
      checkFitToServe(readSettings({ HOST: '0.0.0.0', ...variables }));
    expect(check({})).toThrow(/DATABASE_URL[^]*TLS_CERT_FILE/);
    expect(check({ DATABASE_URL })).toThrow(/needs:\n- HTTPS/);
    expect(check({ TRUST_PROXY: '10.0.0.0/8, ::1' })).toThrow(/DATABASE_URL\.\nTo try/);
    expect(check({ DATABASE_URL, TRUST_PROXY: '10.0.0.0/8' })).not.toThrow();
    expect(check({ DATABASE_URL, TLS_CERT_FILE: 'c', TLS_KEY_FILE: 'k' })).not.toThrow();
  });

  test.each([
    [{ PORT: 'http' }, 'PORT must be a number from 0 to 65535.'],
    [{ RATE_LIMITS: 'some' }, 'RATE_LIMITS must be on or off.'],
    [{ DATABASE_URL: 'mysql://root:secret@db' }, /^DATABASE_URL must be an address(?!.*secret)/],
    [{ TRUST_PROXY: 'true' }, /^TRUST_PROXY must be the addresses/],
    [{ MODE: 'local' }, 'MODE must be production, or unset.'],
    [{ TLS_KEY_FILE: 'key.pem' }, 'TLS_KEY_FILE also needs TLS_CERT_FILE.'],
    [{ S3_BUCKET: 'media' }, /^S3_BUCKET also needs S3_ENDPOINT/],
  ])('%o is refused by name', (variables, message) => {
    expect(() => readSettings(variables)).toThrow(message);
  });
});
