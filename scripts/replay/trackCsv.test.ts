import { parseTrackCsv } from './trackCsv';

// The browser build is an ES module, which Jest does not load. The Node build has the same source.
jest.mock('csv-parse/browser/esm/sync', () => jest.requireActual('csv-parse/sync'));

const HEADER = 't_ms,lat,lon,accuracy_m';
const ROW = '1800000000000,50.5,-4.25,5';

it.each([
  ['a clean file', `${HEADER}\n${ROW}\n`],
  ['an empty accuracy', `${HEADER}\n1800000000000,50.5,-4.25,`],
  ['a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['semicolons and decimal commas', 't_ms;lat;lon;accuracy_m\n1800000000000;50,5;-4,25;5'],
  ['tabs', 't_ms\tlat\tlon\taccuracy_m\n1800000000000\t50.5\t-4.25\t'],
  ['a title and empty rows', `Cove "A" night\n\n${HEADER}\n,,,\n${ROW}\n\n`],
  [
    'reordered, extra and capitalised columns',
    'Lon, Lat ,Note,T_MS,Accuracy_m\n-4.25,50.5,,1800000000000,5',
  ],
  ['thousands separators', `${HEADER}\n"1,800,000,000,000",50.5,-4.25,5`],
])('reads %s', (_name, text) => {
  expect(parseTrackCsv(text)).toEqual([
    { t: 1_800_000_000_000, lat: 50.5, lon: -4.25, accuracyM: 5 },
  ]);
});

it.each([
  [ROW, 'Line 1: expected the header'],
  [HEADER, 'no fixes'],
  ['t_ms,lat,accuracy_m\n1,2,3', 'Line 1: the header needs exactly one lon column'],
  [`Title\n${HEADER}\n\n1,n/a,3,5`, 'Line 4: lat "n/a" is not a plain number'],
  [`${HEADER}\n1,505,3,5`, 'Line 2: lat "505" is out of range'],
  [`${HEADER}\n1.8E+12,50,3,5`, 'Line 2: t_ms "1.8E+12" is rounded'],
  [`${HEADER}\n2,50,3,5\n1,50,3,5`, 'Line 3: t_ms "1" is before the previous row'],
  [`${HEADER}\n1,50,5,-4,25,5`, 'got 6 on line 2'],
])('rejects %j', (text, expectedMessage) => {
  expect(() => parseTrackCsv(text)).toThrow(expectedMessage);
});
