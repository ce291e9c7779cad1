import fc from 'fast-check';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** Values at the limits of JSON, URLs, UTF-8 and PostgreSQL. Every input receives each of them. */
export const BOUNDARY_VALUES: unknown[] = [
  undefined,
  null,
  true,
  -1,
  1.5,
  2 ** 53,
  Number.MIN_VALUE,
  Number.MAX_VALUE,
  ['a', 'b'],
  { toString: 1 },
  '',
  '   ',
  'abc\0def',
  'abc\ud800def',
  '%00',
  '%E0%A4%A',
  "O'Brien \\ $1 %_",
  NIL_ID,
  `${NIL_ID}0`,
  '0000-01-01T00:00:00Z',
  '2026-02-30T00:00:00Z',
  `2026-01-01T00:00:00.${'9'.repeat(200)}Z`,
  '🚧'.repeat(1_000),
  'a'.repeat(20_000),
  'a'.repeat(70_000),
];

const timestampArbitrary = fc.date({ noInvalidDate: true }).map((date) => date.toISOString());

export const valueArbitrary = fc.oneof(
  fc.constantFrom(...BOUNDARY_VALUES),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary', maxLength: 100 }),
  fc.double(),
  fc.uuid(),
  timestampArbitrary,
);

const sortValueArbitrary = fc.oneof(
  fc.constantFrom('0000-01-01', '0001-01-01', '9999-12-31', '2026-02-30', '9999-12-31T23:59:59.9999999Z', 'infinity'),
  timestampArbitrary,
  timestampArbitrary.map((timestamp) => timestamp.slice(0, 10)),
  fc.string({ unit: 'binary-ascii' }),
);

/** Cursors that decode, so that their sort key reaches validation or SQL. */
export const cursorArbitrary = fc
  .tuple(sortValueArbitrary, fc.oneof(fc.uuid(), fc.constantFrom(NIL_ID, '', '\0', `${NIL_ID}|${NIL_ID}`)))
  .map((sortKey) => Buffer.from(sortKey.join('|')).toString('base64url'));

/** Replaces `removedCount` bytes, at a percentage of the body's length, with `insertedBytes`. */
export const corruptionArbitrary = fc.record({
  offsetPercent: fc.integer({ min: 0, max: 100 }),
  removedCount: fc.oneof(fc.nat(20), fc.constant(Infinity)),
  insertedBytes: fc.uint8Array({ maxLength: 20 }),
});

export const BODY_HEADERS: Record<string, string>[] = [
  { 'Content-Type': 'text/plain' },
  { 'Content-Type': 'application/json' },
  { 'Content-Type': 'application/json; charset=unknown' },
  { 'Content-Type': 'application/json; charset=utf-16' },
  { 'Content-Type': 'application/x-www-form-urlencoded' },
  { 'Content-Type': 'multipart/form-data' },
  { 'Content-Type': 'multipart/form-data; boundary=absent' },
  { 'Content-Type': ';;=' },
  { 'Content-Encoding': 'gzip' },
  { 'Content-Encoding': 'unknown' },
];
