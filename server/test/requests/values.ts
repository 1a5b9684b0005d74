import fc from 'fast-check';
import { z } from 'zod';

/** Text and numbers at the edges of what JSON, PostgreSQL and our parsers take. */
const AWKWARD = [
  ...[null, true, false, 0, -1, 0.5, 2 ** 31, -(2 ** 31) - 1, 2 ** 53, 1e308, -1e308, 5e-324],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'review with a lone \udc00 half in it',
    '\u200b',
    '\ufdfa'.repeat(100),
  ],
  ...["'", '"', '\\', '%', '_', '{', '$1', 'a & | ! (:*', '..', '../a', 'NaN', 'Infinity', '1e999'],
  ...['__proto__', 'constructor', '👨‍👩‍👧‍👦'.repeat(100), `e${'\u0301'.repeat(1500)}`, 'x'.repeat(5000)],
  ...[
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    '0000-01-01',
    '9999-12-31',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...[[], [null], [[]], ['\0'], Array(300).fill('thai'), {}, { length: 1e9 }, { toString: 1 }],
];

function text({ minLength = 1, maxLength = 40 }) {
  const lengths = (min) => ({
    minLength: Math.min(min, maxLength),
    maxLength: Math.min(maxLength, 40),
  });
  return fc.oneof(
    fc.stringMatching(/^[a-z]{3,12}$/),
    fc.string({ ...lengths(25), unit: 'grapheme-ascii' }),
    fc.string({ ...lengths(minLength), unit: 'grapheme' }),
  );
}

function number({ type, minimum = -1000, maximum = 1000 }) {
  const range = { min: minimum, max: maximum };
  return type === 'integer' ? fc.integer(range) : fc.double({ ...range, noNaN: true });
}

const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());

function fromJsonSchema(schema, name, known) {
  const invented = invent(schema, name, known);
  const real = schema.type === 'array' || schema.anyOf ? [] : known(name, schema);
  if (real.length === 0) return invented;
  return fc.oneof(
    { arbitrary: fc.constantFrom(...real), weight: 6 },
    { arbitrary: invented, weight: 1 },
  );
}

function invent(schema, name, known) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map((choice) => fromJsonSchema(choice, name, known)));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  if ('const' in schema) return fc.constant(schema.const);
  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {}).map(([key, field]) => [
        key,
        fromJsonSchema(field, key, known),
      ]);
      const requiredKeys = schema.required ?? [];
      const record = (list) =>
        fc.record(Object.fromEntries(list), { requiredKeys, noNullPrototype: true });
      return fc.oneof(record(fields.filter(([key]) => requiredKeys.includes(key))), record(fields));
    }
    case 'array': {
      const minLength = schema.minItems ?? 0;
      return fc.array(fromJsonSchema(schema.items, name, known), {
        minLength,
        maxLength: minLength + 2,
      });
    }
    case 'integer':
    case 'number':
      return number(schema);
    case 'boolean':
      return fc.boolean();
    case 'string':
      if (schema.format === 'date-time') return instant;
      if (schema.format === 'date') return instant.map((time) => time.slice(0, 10));
      return /uid$/.test(schema.format) ? fc.uuid() : text(schema);
    default:
      return fc.constant(null);
  }
}

/** Values that fit a schema. `known(field, jsonSchema)` offers real ones, such as ids that exist. */
export function fitting(schema, known) {
  if (!schema) return fc.constant(undefined);
  return fromJsonSchema(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '', known);
}

/** Copies of a value, each with one part, at any depth, replaced by each awkward value. */
export function spoilings(value) {
  if (typeof value !== 'object' || value === null) return AWKWARD;
  const inside = Object.entries(value).flatMap(([key, part]) =>
    spoilings(part).map((spoilt) => Object.assign(structuredClone(value), { [key]: spoilt })),
  );
  return [...AWKWARD, ...inside];
}

/** A real cursor with each part of its keyset spoilt. */
export function forgeries(cursor) {
  const keyset = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  return spoilings(keyset).map((forged) =>
    Buffer.from(JSON.stringify(forged)).toString('base64url'),
  );
}

/** Bodies that are not the JSON that they claim to be, or are too large or deep. */
export const BROKEN_BODIES = [
  '{"text":',
  '{"__proto__":{"role":"moderator"}}',
  '{"stars":1e999}',
  Buffer.from([0x7b, 0x22, 0xff, 0xfe, 0x22, 0x7d]),
  `${'['.repeat(100_000)}${']'.repeat(100_000)}`,
  `{"text":${'{"a":'.repeat(30_000)}1${'}'.repeat(30_001)}`,
  JSON.stringify({ text: 'x'.repeat(300_000) }),
];
