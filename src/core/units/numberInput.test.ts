import * as fc from 'fast-check';

import { parseBearing, parseNumber } from './numberInput';

describe('parseNumber', () => {
  test.each([
    ['4.5', 4.5],
    ['4,5', 4.5],
    [' 4.5 ', 4.5],
    ['4.', 4],
    [',5', 0.5],
    ['0,125', 0.125],
    ['007', 7],
  ])('reads %j as %d', (text, value) => {
    expect(parseNumber(text)).toEqual({ value });
  });

  test.each([
    ['', 'Enter a number.'],
    ['  ', 'Enter a number.'],
    ['-3', 'Can’t be negative.'],
    ['1,200', 'Too many decimals.'],
    ['4.5.1', 'Use figures only.'],
    ['4 5', 'Use figures only.'],
    ['1e3', 'Use figures only.'],
    ['0x10', 'Use figures only.'],
    ['Infinity', 'Use figures only.'],
  ])('rejects %j', (text, error) => {
    expect(parseNumber(text)).toEqual({ error });
  });

  test('reads a decimal comma like a decimal point', () => {
    const property = fc.property(fc.nat(100_000), (hundredths) => {
      const text = (hundredths / 100).toFixed(2);
      expect(parseNumber(text.replace('.', ','))).toEqual({ value: Number(text) });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('parseBearing', () => {
  test.each(['45', '045', '045°', '045°T', '45 t', '45,0'])('reads %j as 45', (text) => {
    expect(parseBearing(text)).toEqual({ value: 45 });
  });

  test.each(['', '-1', '361', 'NE', '045°M'])('rejects %j', (text) => {
    expect(parseBearing(text)).toEqual({ error: 'Enter 0 to 360°.' });
  });
});
