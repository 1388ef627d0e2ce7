import { gpx } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';

import { createSession, createTrackFix } from '../../../test/support/sessionFixtures';
import { getGpxFileName, GpxWriter } from './gpxWriter';

function buildGpx({ name = '', note = '', fixes = [createTrackFix(0, 5), createTrackFix(10, 6)] }) {
  const writer = new GpxWriter(createSession({ notes: { name, note } }));
  writer.appendFixes(fixes);
  return writer.buildDocument();
}

function parseTrack(text) {
  return gpx(new DOMParser().parseFromString(text, 'text/xml')).features[0];
}

test.each([
  '</name></trk><trk><name>x',
  'Fish &amp; chips & "peas"',
  '<![CDATA[x]]> <!-- y --> <?z?>',
  'Île d’Houat ⚓ 🌊',
  '0',
])('the name and note %p read back unchanged', (text) => {
  const { properties } = parseTrack(buildGpx({ name: text, note: text }));

  expect(properties).toMatchObject({ name: text, desc: text });
});

test('characters that XML cannot hold become spaces', () => {
  const { properties } = parseTrack(buildGpx({ note: 'a\u0000b\u001Bc\uD83Cd\uFFFFe\nf' }));

  expect(properties.desc).toBe('a b c d e\nf');
});

test('a long time without a fix starts a new segment', () => {
  const fixes = [0, 10, 1000, 1010, 1020].map((elapsedS) => createTrackFix(elapsedS, 5));

  const { geometry } = parseTrack(buildGpx({ fixes }));

  expect(geometry.coordinates.map((segment) => segment.length)).toEqual([2, 3]);
});

test.each([
  [{ lat: 1e-7, lon: 0 }, 'lat="0.000000" lon="0.000000"'],
  [{ lat: -17, lon: 179.9999999 }, 'lat="-17.000000" lon="-180.000000"'],
])('the position %p is written within the ranges of GPX', (position, expectedAttributes) => {
  expect(buildGpx({ fixes: [createTrackFix(0, 0, position)] })).toContain(expectedAttributes);
});

test.each([
  ['', 'anchor-watch-2027-03-05.gpx'],
  ['Île d’Houat', 'anchor-watch-2027-03-05-ile-d-houat.gpx'],
  ['../../a\\b:c\u0000.exe', 'anchor-watch-2027-03-05-a-b-c-exe.gpx'],
  ['錨地', 'anchor-watch-2027-03-05.gpx'],
])('the name %p gives the file name %p', (name, expectedFileName) => {
  const summary = { startedAt: new Date(2027, 2, 5, 23).getTime() };

  expect(getGpxFileName(createSession({ summary, notes: { name, note: '' } }))).toBe(
    expectedFileName,
  );
});
