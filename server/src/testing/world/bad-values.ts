import fc from 'fast-check';

/** JSON text that `JSON.stringify` cannot write, to be put in place of a value. */
class Raw {
  constructor(readonly source: string) {}
  toString() {
    return this.source;
  }
}

export function toJson(body: unknown) {
  const sources: string[] = [];
  const marked = JSON.stringify(body, (_key, value: unknown) =>
    value instanceof Raw ? `raw-source-${sources.push(value.source)}` : value,
  );
  return marked.replace(/"raw-source-(\d+)"/g, (_, place: string) => sources[+place - 1] ?? '');
}

const DEPTH = 20_000;

/** No field of any body takes one of these. */
export const NEVER_IN_A_BODY = {
  'a NUL': 'a\u0000b',
  'a lone surrogate': 'a\ud83db',
  'a huge number': 1e300,
  'a number beyond all': new Raw('-1e999'),
  'a long text': 'x'.repeat(100_000),
  'a long list': Array<number>(20_000).fill(0),
  'deep nesting': new Raw('['.repeat(DEPTH) + ']'.repeat(DEPTH)),
};

/** Nor does any query parameter take one of these. */
export const NEVER_IN_A_QUERY = {
  'a NUL': 'a\u0000b',
  'a long text': 'x'.repeat(5000),
  'a long number': '9'.repeat(5000),
  'a long list': Array<string>(400).fill('x'),
};

/** As they stand in an address. None names a record. */
export const BAD_SEGMENTS = [
  ...['0', '-1', '1e999', 'null', 'undefined', '__proto__', '%00', '%', '%ED%A0%BD', '%FF', '%20'],
  ...["'", '..%2F..%2Fhealth', '%7B%7D', 'A'.repeat(22), 'x'.repeat(5000)],
  '00000000-0000-0000-0000-000000000000',
  '00000000-0000-0000-0000-00000000000g',
  '00000000-0000-0000-0000-000000000000%0A',
];

/** Whole bodies that are no JSON object. */
export const BAD_BODIES = ['[]', 'null', '1', '"text"', '{', '{"a":}', '\u0000', '['.repeat(DEPTH)];

const IMPOSSIBLE_DAYS = ['2027-02-29', '2027-04-31', '2027-13-01', '0000-01-01', '9999-12-31'];
const IMPOSSIBLE_TIMES = ['T24:00:01Z', 'T12:60:00Z', 'T12:00:00+99:00', 'T12:00:00+23:59', 'T12'];

/** Values that look like this one and that no calendar or table has. */
export function impossibleLike(value: unknown) {
  if (typeof value !== 'string') return [];
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return IMPOSSIBLE_DAYS;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) {
    return [
      ...IMPOSSIBLE_DAYS.map((day) => `${day}T12:00:00Z`),
      ...IMPOSSIBLE_TIMES.map((time) => `2150-01-01${time}`),
    ];
  }
  return /^[\da-f-]{36}$/.test(value) ? [value.slice(1), `${value}0`, `{${value}}`, ''] : [];
}

/** Pieces that mean something to SQL, its bindings, a text query, JSON, HTML or JavaScript. */
const oddText = fc
  .array(
    fc.oneof(
      fc.constantFrom('?', ':name', '$1', "'", '"', '\\', '%', '&', '|', '!', '(', ':*', '{', ','),
      fc.constantFrom('__proto__', 'constructor', '<b>', '\r\n', ' ', 'icu', 'or', 'NULL', 'ﷺ'),
      fc.string({ unit: 'binary', maxLength: 4 }),
    ),
    { maxLength: 5 },
  )
  .map((pieces) => pieces.join(''));

const oddNumber = fc.oneof(
  fc.constantFrom(0, -0, -1, 0.004, 0.014, 5e-324, 1e-200, 90, -180, 500, 2 ** 31, 2 ** 53),
  fc.double({ min: -200, max: 200 }),
);

const edgeDay = fc.constantFrom('1900-01-01', '2199-12-31', '2028-02-29');
const edgeTime = fc.constantFrom('T00:00:00+15:59', 'T23:59:59.9999999999-15:59', 'T12:00Z');

function sameKindAs(value: unknown): fc.Arbitrary<unknown> {
  if (typeof value === 'number') return oddNumber;
  if (Array.isArray(value)) return fc.array(fc.constantFrom<unknown>(...(value as unknown[])));
  if (typeof value !== 'string') return fc.constantFrom(true, false, {});
  if (/^\d{4}-\d\d-\d\d$/.test(value)) return edgeDay;
  if (/^\d{4}-\d\d-\d\dT/.test(value)) return fc.tuple(edgeDay, edgeTime).map((at) => at.join(''));
  return /^[\da-f-]{36}$/.test(value) ? fc.uuid() : oddText;
}

/** Mostly of the value's own kind, so that many pass the schema and reach the database. */
export const oddInPlaceOf = (value: unknown) =>
  fc.oneof(
    { weight: 4, arbitrary: sameKindAs(value) },
    { weight: 1, arbitrary: fc.constantFrom(null, undefined, '') },
    { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
  );
