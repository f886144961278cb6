import fc from 'fast-check';
import {
  applyJsonMutation,
  createMutationArbitrary,
  INHERITED_KEYS,
  listFixedMutations,
  textArbitrary,
} from './jsonMutations';

/** Above Node's 16 KiB limit for the request line and headers. */
const OVERSIZED_TEXT = 'a'.repeat(17_000);

const urlTextArbitrary = fc.oneof(
  textArbitrary.map((text) => encodeURIComponent(text.toWellFormed()) || '%20'),
  fc.constantFrom(
    '%00',
    '%',
    '%ED%A0%80',
    '%C0%AF',
    '%2F',
    '-1',
    '1e999',
    '2147483648',
    OVERSIZED_TEXT,
  ),
);

const HEADER_VALUES = {
  authorization: [
    '',
    'Bearer',
    'Bearer \xff',
    'Basic !',
    ...['\0:\0', ':', '\xff'].map((text) => `Basic ${btoa(text)}`),
  ],
  'content-type': [
    '',
    ';',
    'text/plain',
    ...['utf-7', 'utf-16', 'x', '"'].map((charset) => `application/json; charset=${charset}`),
  ],
  'content-encoding': ['gzip', 'deflate', 'br', 'constructor'],
  'idempotency-key': ['\x80', '\t', 'a'.repeat(3000)],
  'x-forwarded-for': [
    '',
    'unknown',
    ',,',
    '::ffff:',
    '192.0.2.1:80',
    '[2001:db8::1]',
    'a'.repeat(9000),
  ],
  origin: ['null', '\xff'],
  cookie: [OVERSIZED_TEXT],
};

const headerMutations = Object.entries(HEADER_VALUES).flatMap(([name, values]) =>
  values.map((value) => ({ part: 'headers', name, value })),
);

/** Changes one path parameter, query parameter, header or body item of a valid request. */
export function createRequestMutationArbitrary({ params, query, body }) {
  const queryNames = Object.keys(query).flatMap((name) => [
    name,
    name,
    `${name}[]`,
    `${name}=1&${name}`,
  ]);
  const createUrlCase = (weight, part, names) => ({
    weight,
    arbitrary: fc.record({
      part: fc.constant(part),
      name: fc.constantFrom(...names),
      value: urlTextArbitrary,
    }),
  });
  return fc.oneof(
    { weight: body ? 10 : 1, arbitrary: createMutationArbitrary(body ?? {}) },
    { weight: 2, arbitrary: fc.constantFrom(...headerMutations) },
    createUrlCase(1 + queryNames.length, 'query', [...queryNames, ...INHERITED_KEYS.slice(0, 2)]),
    ...Object.keys(params).map((name) => createUrlCase(1, 'params', [name])),
  );
}

/** The mutations that a request gets whatever the seed. */
export function listFixedRequestMutations({ params, query, headers, body }) {
  const listUrlMutations = (part, values, texts) =>
    Object.keys(values).flatMap((name) => texts.map((value) => ({ part, name, value })));
  return [
    { type: 'pad' },
    ...(body ? listFixedMutations(body) : []),
    ...listUrlMutations('params', params, ['%00', '00000000-0000-0000-0000-000000000000']),
    ...listUrlMutations('query', query, ['%00', '9007199254740991']),
    ...headerMutations.filter(({ name }) => name in headers),
  ];
}

/** Returns the options of `http.request`, and the body's text. A `mutation` without `part` is the body's. */
export function serializeRequest(validRequest, mutation = undefined) {
  const request = structuredClone(validRequest);
  if (mutation?.part) {
    request[mutation.part] = { ...request[mutation.part], [mutation.name]: mutation.value };
  }
  const { method, path, params, query, token, headers, body } = request;
  const text = mutation?.type
    ? applyJsonMutation(body ?? {}, mutation)
    : (JSON.stringify(body) ?? '');
  const search = Object.entries(query).map((entry) => entry.join('='));
  return {
    method,
    path: `${path.replace(/:(\w+)/g, (_match, name) => params[name])}?${search.join('&')}`,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': Buffer.byteLength(text),
      ...headers,
    },
    text,
  };
}
