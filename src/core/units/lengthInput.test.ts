import { SETUP_RANGES } from '../anchor/anchorSetup';
import { formatLengthInput, parseLengthInput } from './lengthInput';

const RANGE = { min: 1, max: 500 };

test('converts typed feet to metres', () => {
  expect(parseLengthInput({ text: '100', units: 'imperial' }, RANGE, 'imperial').value).toBe(30.48);
});

test('rounds an unedited value for display', () => {
  expect(formatLengthInput({ valueM: 4.567 }, 'imperial')).toBe('15');
});

test('displays typed text unchanged', () => {
  expect(formatLengthInput({ text: '4,', units: 'metric' }, 'metric')).toBe('4,');
});

test('keeps a typed length when the units change', () => {
  const input = { text: '10', units: 'metric' } as const;

  expect(formatLengthInput(input, 'imperial')).toBe('32.8');
  expect(parseLengthInput(input, RANGE, 'imperial').value).toBe(10);
});

test('states the range in the displayed units', () => {
  const { error } = parseLengthInput({ text: '2000', units: 'imperial' }, RANGE, 'imperial');

  expect(error).toBe('Enter 3.3 to 1640 ft.');
});

describe.each(['metric', 'imperial'] as const)('in %s units', (units) => {
  test.each(Object.entries(SETUP_RANGES))('accepts the stated bounds of %s', (_, range) => {
    const { error } = parseLengthInput({ text: '99999', units }, range, units);
    const [lowerBound, upperBound] = error.match(/\d+(\.\d+)?/g);

    expect(parseLengthInput({ text: lowerBound, units }, range, units).error).toBeUndefined();
    expect(parseLengthInput({ text: upperBound, units }, range, units).error).toBeUndefined();
  });
});
