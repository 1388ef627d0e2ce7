import { formatOffer } from './offer';

it('formats a period of one unit', () => {
  expect(formatOffer({ price: '£19.99', periodUnit: 'year', periodCount: 1 })).toBe(
    '£19.99 a year',
  );
});

it('formats a period of several units', () => {
  expect(formatOffer({ price: '6,99 €', periodUnit: 'month', periodCount: 3 })).toBe(
    '6,99 € every 3 months',
  );
});
