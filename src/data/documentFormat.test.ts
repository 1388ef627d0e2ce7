import { z } from 'zod';

import { parseDocument, serializeDocument } from './documentFormat';

const firstFormat = { schema: z.object({ depth: z.number() }) };
const thirdFormat = {
  schema: z.object({ depthM: z.number(), note: z.string() }),
  migrations: [({ depth }) => ({ depthM: depth }), (data) => ({ ...data, note: '' })],
};

test('an old document passes through each later migration in order', () => {
  const text = serializeDocument(firstFormat, { depth: 5 });

  expect(parseDocument(thirdFormat, text)).toEqual({ depthM: 5, note: '' });
});

test('a current document is not migrated', () => {
  const value = { depthM: 5, note: 'Mud' };

  expect(parseDocument(thirdFormat, serializeDocument(thirdFormat, value))).toEqual(value);
});

test('a document from a newer release is rejected', () => {
  const text = serializeDocument(thirdFormat, { depthM: 5, note: '' });

  expect(() => parseDocument(firstFormat, text)).toThrow('version 3 is newer');
});

test('a format with an encoder stores the encoded value', () => {
  const format = { schema: z.string().transform(Number), encode: String };

  expect(serializeDocument(format, 5)).toBe('{"version":1,"data":"5"}');
});

test.each(['', '{"version":1,"da', '{"depth":5}', '{"version":1,"data":{"depth":"5"}}'])(
  'the corrupt text %p is rejected',
  (text) => {
    expect(() => parseDocument(firstFormat, text)).toThrow();
  },
);
