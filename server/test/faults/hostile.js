import fc from 'fast-check';
import { z } from 'zod';

const WORDS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\u202e', 'İıßﬃ', '👩‍👩‍👧', '\r\nBcc: a@b.example'],
  ...["'", '"', '\\', '%', '_', '{', '&|!(:*', '<b>', '$1', '$&', 'a.'.repeat(45), '𝔸'.repeat(99)],
  ...['__proto__', 'constructor', 'null', 'true', '0', '-1', '1e21', '+03:00', 'Etc/GMT+12', 'utc'],
  ...['a@b.example', '@', '+90', 'FREQ=DAILY', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'],
];
const NUMBERS = [0, 1, -1, 1.5, 199, 2 ** 15, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e300];
const DAYS = [
  ...['0000-01-01', '0001-01-01', '0099-12-31', '1900-01-01', '1969-12-31', '2031-02-29'],
  ...['2031-03-12', '2031-03-13', '2032-02-29', '2199-12-31', '9999-12-31'],
];
const TIMES = ['T00:00:00Z', 'T23:59:59.9999999Z', 'T00:00:00+23:59', 'T23:00:00-23:59', 'T09:00Z'];

const word = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...WORDS) },
  fc.string({ unit: 'binary' }),
);
const number = fc.constantFrom(...NUMBERS);
const day = fc.constantFrom(...DAYS);
const instant = fc.tuple(day, fc.constantFrom(...TIMES)).map((parts) => parts.join(''));
const junk = fc.oneof(word, number, fc.jsonValue({ maxDepth: 2 }));

const sortKey = fc.oneof(word, number, instant);
const cursor = fc
  .oneof(sortKey, fc.tuple(sortKey, fc.uuid()))
  .map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

/** Odd values of the type that a JSON Schema asks for, so that many get past validation. */
function oddValue(schema, ids) {
  const of = (inner) => oddValue(inner, ids);
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(of));
  if (schema.enum || schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.items) return fc.array(of(schema.items), { maxLength: 3 });
  if (schema.properties)
    return fc.record(Object.fromEntries(fieldsOf(schema).map(([key, field]) => [key, of(field)])));
  if (schema.pattern?.includes('@')) return fc.oneof(word, fc.emailAddress());
  const byFormat = {
    uuid: fc.oneof(fc.constantFrom(...ids), fc.uuid()),
    date: day,
    'date-time': instant,
  };
  const byType = { integer: number, number, boolean: fc.boolean(), null: fc.constant(null) };
  return byFormat[schema.format] ?? byType[schema.type] ?? word;
}

const fieldsOf = (schema) =>
  (schema.oneOf ?? [schema]).flatMap(({ properties }) => Object.entries(properties));

/** Each field of a door's inputs, with its JSON Schema. */
export const fieldsAt = ({ inputs }) =>
  Object.entries(inputs)
    .filter(([, input]) => input)
    .flatMap(([part, input]) =>
      fieldsOf(z.toJSONSchema(input, { io: 'input' })).map(([key, schema]) => ({
        part,
        key,
        schema,
      })),
    );

/** `ids` are those of real things, of any kind. */
export const hostileValue = ({ key, schema }, ids) =>
  fc.oneof({ weight: 5, arbitrary: key === 'cursor' ? cursor : oddValue(schema, ids) }, junk);

const SYNTAX = [
  ...'<>"\';:,=\\\n\t(){}/-',
  '\r\n',
  '\r\n ',
  '=00',
  '&#0;',
  '&#xD800;',
  '=?utf-16?B?ANg=?=',
];

const damage = fc.oneof(
  fc.oneof(word, fc.constantFrom(...SYNTAX)).map((put) => () => put),
  fc.constantFrom(...SYNTAX, ...WORDS).map((put) => (piece) => piece + put),
  fc.constantFrom(0, 2, 3000).map((times) => (piece) => piece.repeat(times)),
  fc.constantFrom('0', '9', '99').map((digit) => (piece) => piece.replace(/\d/g, digit)),
);

/** The text with a few of its words and signs replaced, dropped or repeated. */
export function damaged(text) {
  const pieces = text.split(/\b/);
  return fc
    .array(fc.tuple(fc.noBias(fc.nat(pieces.length - 1)), damage), { minLength: 1, maxLength: 8 })
    .map((edits) =>
      edits.reduce((now, [at, edit]) => now.with(at, edit(pieces[at])), pieces).join(''),
    );
}
